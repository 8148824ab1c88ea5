import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import { FIXED_LINE_FONT_SCALE, colours, markerStyle } from "../../../theme.js";

const CAPPED = { maxFontSizeMultiplier: FIXED_LINE_FONT_SCALE };
const MARKER = 14;

/** BU:GU, its place between malt and hops, and that place in a word. */
export default function BalanceGauge({ label, value, change, note, position }) {
  return (
    <View accessible style={styles.line}>
      <AppText size="detail" tone="quiet" {...CAPPED}>
        {label}
      </AppText>
      <AppText strong tabular testID="summary-bugu" {...CAPPED}>
        {value}
      </AppText>
      {change !== "" && (
        <AppText size="caption" tone="control" strong tabular {...CAPPED}>
          {change}
        </AppText>
      )}
      <View style={styles.gauge}>
        {BANDS}
        {position !== null && (
          <View style={[styles.marker, { left: `${position * 100}%` }]} />
        )}
      </View>
      <AppText
        size="detail"
        testID="summary-balance"
        style={styles.word}
        {...CAPPED}
      >
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 6,
    paddingTop: 6,
  },
  gauge: {
    flex: 1,
    height: MARKER,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    marginHorizontal: MARKER / 2,
  },
  band: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.accentContainer,
  },
  marker: markerStyle(MARKER, colours.control),
  word: { minWidth: 80, textAlign: "right" },
});

// Built once, so that React skips them on every keystroke.
const BANDS = [1, 2, 3, 4].map((band) => (
  <View key={band} style={styles.band} />
));
