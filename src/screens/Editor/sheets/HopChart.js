import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "../../../components/AppText.js";
import Row from "../../../components/Row.js";
import { hopTempC, isFlameOff } from "../../../domain/bitterness.js";
import { hopCurve } from "../../../domain/hopCurve.js";
import { sharePct } from "../../../domain/recipeFigures.js";
import { findById } from "../../../domain/records.js";
import { selectPreview } from "../../../stores/editorSelectors.js";
import { colours, markerStyle } from "../../../theme.js";
import { formatNumber, formatTyped } from "../../../utils/format.js";
import { useEditor } from "../session.js";

const HEIGHT = 72;
const MARKER = 14;
// The plot is 100 × 100, stretched to its box; strokes must not stretch with it.
const STROKE = { fill: "none", vectorEffect: "non-scaling-stroke" };

/** The previewed addition's IBU against time, beside the same hop boiling. */
export default function HopChart({ hopId }) {
  const { recipe, figures } = useEditor(selectPreview);
  const hop = findById(recipe.hops, hopId);
  if (!hop || figures.og === null) return null;

  const { axisMin, ibus, boilingIbus, ibu, boilingIbu } = hopCurve(
    hop,
    figures.og,
    recipe.batchL,
  );
  const heightPct = (value) =>
    sharePct(value, boilingIbus[boilingIbus.length - 1] * 1.04) ?? 0;
  const path = (values) =>
    `M${values.map((value, step) => `${((100 * step) / (values.length - 1)).toFixed(1)} ${(100 - heightPct(value)).toFixed(1)}`).join("L")}`;

  const own = `${formatNumber(ibu)} IBU a ${formatTyped(hopTempC(hop))} °C`;
  const boiling = `${formatNumber(boilingIbu)} IBU na fervura`;
  const comparison = isFlameOff(hop) ? `, contra ${boiling}` : "";

  return (
    <View
      accessible
      role="img"
      aria-label={`Amargor ao longo do tempo: em ${hop.minutes} min, ${own}${comparison}`}
      style={styles.chart}
    >
      <Row wraps>
        <AppText size="detail" tone="control" strong tabular>
          {own}
        </AppText>
        {isFlameOff(hop) && (
          <AppText
            size="detail"
            tone="quiet"
            tabular
          >{`tracejado: ${boiling}`}</AppText>
        )}
      </Row>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Path
            d={path(boilingIbus)}
            stroke={colours.quiet}
            strokeDasharray="4 4"
            {...STROKE}
          />
          <Path
            d={path(ibus)}
            stroke={colours.accent}
            strokeWidth={2.5}
            {...STROKE}
          />
        </Svg>
        <View
          testID="hop-marker"
          style={[
            styles.marker,
            {
              left: `${sharePct(hop.minutes, axisMin)}%`,
              bottom: `${heightPct(ibu)}%`,
            },
          ]}
        />
      </View>
      <Row>
        <AppText size="caption" tone="quiet">
          0
        </AppText>
        <AppText size="caption" tone="quiet">
          {axisMin} min
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  plot: { borderBottomWidth: 1, borderColor: colours.border },
  marker: {
    ...markerStyle(MARKER, colours.control),
    marginBottom: -MARKER / 2,
  },
});
