import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Tappable from "../../../components/Tappable.js";
import { srmFromEbc, swatchHex } from "../../../domain/colour.js";
import { fermentableShares } from "../../../domain/recipeFigures.js";
import { findById, indexOfId } from "../../../domain/records.js";
import { selectFigures } from "../../../stores/editorSelectors.js";
import { colours } from "../../../theme.js";
import {
  formatNumber,
  formatPercent,
  joinDetails,
} from "../../../utils/format.js";
import LiveText from "../LiveText.js";
import { useEditor, useEditorActions } from "../session.js";
import IngredientLine from "./IngredientLine.js";

const weightText = ({ weightPct }) => `${formatPercent(weightPct)} do peso`;

const contributionText = ({ points, pointsPct, colourPct }) =>
  joinDetails(
    `${formatNumber(points)} pts`,
    `${formatPercent(pointsPct, 0)} da OG`,
    `${formatPercent(colourPct, 0)} da cor`,
  );

const Shares = memo(function Shares({ id }) {
  const { openSheet } = useEditorActions();
  const worded = (textOf) => (state) => {
    const index = indexOfId(state.recipe.fermentables, id);
    return index < 0
      ? ""
      : textOf(fermentableShares(selectFigures(state), index));
  };
  return (
    <View style={styles.shares}>
      <Tappable
        accessibilityHint="Muda a proporção, mantendo a OG"
        onPress={() => openSheet({ type: "target", kind: "share", id })}
      >
        <View style={styles.pill}>
          <LiveText size="detail" tone="control" select={worded(weightText)} />
        </View>
      </Tappable>
      <LiveText
        size="detail"
        tone="quiet"
        select={worded(contributionText)}
        style={styles.contribution}
      />
    </View>
  );
});

function FermentableLine({ id }) {
  const item = useEditor((state) => findById(state.recipe.fermentables, id));
  if (!item) return null;
  return (
    <IngredientLine
      kind="fermentable"
      item={item}
      stripeHex={swatchHex(srmFromEbc(item.ebc))}
    >
      <Shares id={id} />
    </IngredientLine>
  );
}

export default memo(FermentableLine);

const styles = StyleSheet.create({
  shares: { flexDirection: "row", alignItems: "center", gap: 8 },
  pill: {
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: colours.tint,
  },
  contribution: { flex: 1 },
});
