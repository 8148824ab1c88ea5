import { StyleSheet } from "react-native";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

export default function TextAction({ label, ...props }) {
  return (
    <Tappable {...props} style={styles.action}>
      <AppText strong tone="control">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ action: { flexShrink: 1 } });
