import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import { exceedsGrain, isAbove100 } from "../../../domain/brewDay/plan.js";
import { brewResults } from "../../../domain/brewDay/results.js";
import { selectFigures, selectPlan } from "../../../stores/editorSelectors.js";
import { DASH, formatPercent } from "../../../utils/format.js";
import { useEditor } from "../session.js";
import { listReadings } from "./readingNames.js";
import { selectBrewLog } from "./useBrewLog.js";

const RESULTS = {
  mashYield: {
    testID: "mash-yield",
    label: "Rendimento da mostura",
    meaning: "Quanto do potencial do malte chegou à panela.",
    selectExpected: (state) => selectPlan(state)?.yieldPct ?? null,
  },
  efficiency: {
    testID: "equipment-efficiency",
    label: "Eficiência do equipamento",
    meaning: "Quanto do potencial do malte chegou ao fermentador.",
    selectExpected: (state) => selectPlan(state)?.efficiencyPct ?? null,
  },
  abv: {
    testID: "actual-abv",
    label: "ABV real",
    meaning: "O álcool, pela queda da densidade desde o fim da fervura.",
    selectExpected: (state) => selectFigures(state).abv,
  },
};

const REASONS = {
  nothingMashed: "Não se aplica: nada vai à mostura.",
  noPotential: "O que vai à mostura tem potencial zero.",
  negative: "A conta dá negativo: confira a densidade.",
  fgAboveOg: "Sem álcool a calcular com essa FG.",
};

function noteOn(name, { pct, withSugarsPct }, plan) {
  if (name === "abv")
    return plan.fermenterPoints > 0
      ? "Não conta o que entrou no fermentador."
      : "";
  if (withSugarsPct)
    return `${formatPercent(withSugarsPct)} contando açúcares e extratos`;
  return isAbove100(pct) && !exceedsGrain(pct, plan)
    ? "Passa de 100% por incluir os grãos em infusão."
    : "";
}

function resultTexts(name, brewLog, plan) {
  if (!plan)
    return { value: DASH, note: "Depende do equipamento e do volume do lote." };
  const result = brewResults(brewLog, plan)[name];
  if (result.missing) {
    return {
      value: "dados insuficientes",
      note: `Falta medir: ${listReadings(result.missing)}.`,
    };
  }
  return {
    value: formatPercent(result.pct),
    isFigure: result.pct !== null,
    note: REASONS[result.reason] ?? noteOn(name, result, plan),
  };
}

/** "mashYield", "efficiency" or "abv": what was measured, beside what was expected. */
export default function Result({ name }) {
  const { testID, label, meaning, selectExpected } = RESULTS[name];
  const expectedPct = useEditor(selectExpected);
  const { value, isFigure, note } = useEditor(
    useShallow((state) =>
      resultTexts(name, selectBrewLog(state), selectPlan(state)),
    ),
  );

  return (
    <Card accessible>
      <AppText strong>{label}</AppText>
      <View style={styles.figures}>
        <AppText
          testID={testID}
          size={isFigure ? "figure" : "name"}
          tone={isFigure ? "text" : "quiet"}
          strong={isFigure}
          tabular
        >
          {value}
        </AppText>
        {expectedPct !== null && (
          <AppText tone="quiet">previsto {formatPercent(expectedPct)}</AppText>
        )}
      </View>
      {note !== "" && <AppText size="detail">{note}</AppText>}
      <AppText size="detail" tone="quiet">
        {meaning}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    minHeight: 30,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
