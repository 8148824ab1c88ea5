import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Row from "../../components/Row.js";

/**
 * Parts of a whole, each `{ label, amount, text, colour }`. The legend is the
 * bar's text equivalent.
 */
export default function StackedBar({ title, parts }) {
  return (
    <View style={styles.chart}>
      <AppText role="heading" size="name" strong>
        {title}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ label, amount, colour }) => (
          <View
            key={label}
            style={{ flexGrow: amount, backgroundColor: colour }}
          />
        ))}
      </View>
      {parts.map(({ label, text, colour }) => (
        <Row key={label} accessible>
          <View style={[styles.key, { backgroundColor: colour }]} />
          <AppText style={styles.label}>{label}</AppText>
          <AppText strong tabular>
            {text}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8, marginTop: 4 },
  bar: {
    height: 18,
    flexDirection: "row",
    gap: 1,
    borderRadius: 6,
    overflow: "hidden",
  },
  key: { width: 12, height: 12, borderRadius: 3 },
  label: { flex: 1 },
});
