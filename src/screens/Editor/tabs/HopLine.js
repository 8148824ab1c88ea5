import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Row from "../../../components/Row.js";
import { hopTimingDoubt } from "../../../domain/bitterness.js";
import { sharePct } from "../../../domain/recipeFigures.js";
import { findById, indexOfId } from "../../../domain/records.js";
import { selectFigures } from "../../../stores/editorSelectors.js";
import { colours } from "../../../theme.js";
import { formatNumber } from "../../../utils/format.js";
import { hopUseText } from "../ingredientTexts.js";
import LiveText from "../LiveText.js";
import { useEditor } from "../session.js";
import IngredientLine from "./IngredientLine.js";

const DOUBTS = {
  longerThanBoil: (boilMin) => `Tempo maior que a fervura, de ${boilMin} min.`,
  neverStands: () =>
    "Com 0 min não há amargor. Informe o tempo no mosto quente.",
  neverBoils: () =>
    "Com 0 min não há amargor. Para o fogo apagado, use “Tardia”.",
};

const ibuOf = (state, id) =>
  selectFigures(state).hopIbus[indexOfId(state.recipe.hops, id)];

function IbuShare({ id }) {
  const pct = useEditor((state) =>
    Math.round(sharePct(ibuOf(state, id), selectFigures(state).ibu)),
  );
  return (
    <View style={styles.track}>
      <View style={[styles.share, { width: `${pct}%` }]} />
    </View>
  );
}

function HopLine({ id }) {
  const hop = useEditor((state) => findById(state.recipe.hops, id));
  const boilMin = useEditor((state) => state.recipe.boilMin);
  if (!hop) return null;
  const doubt = hopTimingDoubt(hop, boilMin);

  return (
    <IngredientLine kind="hop" item={hop}>
      <Row style={styles.figures}>
        <AppText size="detail" tone="quiet" style={styles.use}>
          {hopUseText(hop)}
        </AppText>
        <IbuShare id={id} />
        <LiveText
          size="detail"
          strong
          select={(state) => `${formatNumber(ibuOf(state, id))} IBU`}
          style={styles.ibu}
        />
      </Row>
      {doubt && (
        <AppText size="detail" tone="amber" style={styles.doubt}>
          {DOUBTS[doubt](boilMin)}
        </AppText>
      )}
    </IngredientLine>
  );
}

export default memo(HopLine);

const styles = StyleSheet.create({
  figures: { paddingVertical: 10, columnGap: 8 },
  use: { flex: 1 },
  track: {
    width: "18%",
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.tint,
  },
  share: { height: 6, borderRadius: 3, backgroundColor: colours.accent },
  ibu: { minWidth: 56, textAlign: "right" },
  doubt: { marginTop: -4, marginBottom: 10 },
});
