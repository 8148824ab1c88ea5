import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Children side by side, in equal widths. */
export default function Columns({ children }) {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 12 },
  column: { flex: 1 },
});
