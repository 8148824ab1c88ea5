import { Pressable, StyleSheet } from "react-native";
import { sizes } from "../theme.js";

/** A thumb-sized control that shows when it is pressed. */
export default function Tappable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.down]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: "center",
  },
  down: { opacity: 0.55 },
});
