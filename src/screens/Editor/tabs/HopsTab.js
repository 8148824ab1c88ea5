import { aromaGramsPerLitre } from "../../../domain/bitterness.js";
import { selectFigures } from "../../../stores/editorSelectors.js";
import { formatNumber, joinDetails } from "../../../utils/format.js";
import HopLine from "./HopLine.js";
import IngredientList from "./IngredientList.js";
import ListTotals from "./ListTotals.js";

const EMPTY = {
  icon: "hops",
  title: "Nenhum lúpulo ainda",
  text: "No começo da fervura, o lúpulo dá amargor. No fim, ou com o fogo apagado, dá aroma.",
};

function selectTotals(state) {
  const { boilIbu, afterBoilIbu } = selectFigures(state);
  const { total, kettle, dryHop } = aromaGramsPerLitre(state.recipe);
  const bitterness = joinDetails(
    `Fervura ${formatNumber(boilIbu)} IBU`,
    `após a fervura ${formatNumber(afterBoilIbu)} IBU`,
  );
  if (!total) return bitterness;

  const parts =
    kettle > 0 && dryHop > 0
      ? [
          `panela ${formatNumber(kettle)} g/L`,
          `dry hop ${formatNumber(dryHop)} g/L`,
        ]
      : [];
  return `${bitterness}\n${joinDetails(`Aroma ${formatNumber(total)} g/L`, ...parts)}`;
}

const renderLine = ({ item }) => <HopLine id={item} />;

const Totals = () => <ListTotals select={selectTotals} targets={["ibu"]} />;

export default function HopsTab() {
  return (
    <IngredientList
      kind="hop"
      list="hops"
      plural="lúpulos"
      renderLine={renderLine}
      Footer={Totals}
      empty={EMPTY}
    />
  );
}
