import { StyleSheet, View } from "react-native";

/** Children on one line, pushed to its ends; with `wraps`, on more when text is large. */
export default function Row({ wraps, style, ...props }) {
  return <View {...props} style={[styles.row, wraps && styles.wraps, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  wraps: { flexWrap: "wrap" },
});
