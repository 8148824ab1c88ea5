import { StyleSheet } from "react-native";
import { colours } from "../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

export default function CheckRow({
  label,
  size,
  isChecked,
  onChange,
  ...props
}) {
  return (
    <Tappable
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={20}
        color={isChecked ? colours.control : colours.quiet}
      />
      <AppText size={size} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1 },
});
