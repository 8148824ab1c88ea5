import { StyleSheet } from "react-native";
import { colours } from "../theme.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

export default function IconAction({
  icon,
  label,
  size,
  color,
  disabled,
  onPress,
}) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={size} color={disabled ? colours.border : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ action: { alignItems: "center" } });
