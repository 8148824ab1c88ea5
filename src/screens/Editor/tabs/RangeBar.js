import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import AppText from "../../../components/AppText.js";
import Row from "../../../components/Row.js";
import { RANGE_SPAN, styleFit } from "../../../domain/styleFit.js";
import { rangeText } from "../../../domain/styleStatistics.js";
import { colours, markerStyle } from "../../../theme.js";

const VERDICTS = {
  inside: { word: "dentro", tone: "good", fill: colours.goodBar },
  below: { word: "abaixo", tone: "amber", fill: colours.amberBar },
  above: { word: "acima", tone: "amber", fill: colours.amberBar },
};
const NO_VERDICT = { word: "sem valor", tone: "quiet", fill: colours.border };

const BAR = 8;
const MARKER = 18;
const asPercent = (fraction) => `${fraction * 100}%`;

function Marker({ position, testID }) {
  const shown = useSharedValue(0.5);
  useEffect(() => shown.set(withTiming(position)), [shown, position]);
  const placed = useAnimatedStyle(() => ({ left: `${shown.get() * 100}%` }));
  return <Animated.View testID={testID} style={[styles.marker, placed]} />;
}

/** One figure against its style's range. */
export default function RangeBar({ statistic }) {
  const { key, label, value, range, decimals, format } = statistic;
  const { verdict, position } = styleFit(value, range, decimals);
  const { word, tone, fill } = VERDICTS[verdict] ?? NO_VERDICT;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${format(value)}: ${word}. Faixa de ${rangeText(statistic)}`}
    >
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <AppText size="name" strong tabular style={styles.value}>
          {format(value)}
        </AppText>
        <AppText size="detail" tone={tone} strong>
          {word}
        </AppText>
      </Row>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR}>
          <Rect
            width="100%"
            height={BAR}
            rx={BAR / 2}
            fill={colours.hairline}
          />
          <Rect
            testID={`range-${key}`}
            x={asPercent(RANGE_SPAN.start)}
            width={asPercent(RANGE_SPAN.end - RANGE_SPAN.start)}
            height={BAR}
            rx={BAR / 2}
            fill={fill}
          />
        </Svg>
        {position !== null && (
          <Marker position={position} testID={`marker-${key}`} />
        )}
      </View>
      <View style={styles.ends}>
        {range.map((end) => (
          <AppText key={end} size="detail" tone="quiet" style={styles.end}>
            {format(end)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 32 },
  value: { flex: 1 },
  bar: { height: MARKER + 4, justifyContent: "center" },
  marker: markerStyle(MARKER, colours.text),
  ends: { flexDirection: "row" },
  // Centred in each half, which is where the range begins and ends.
  end: { flex: 1, textAlign: "center" },
});
