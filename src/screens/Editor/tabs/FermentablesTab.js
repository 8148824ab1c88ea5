import {
  selectEquipment,
  selectFigures,
} from "../../../stores/editorSelectors.js";
import {
  formatPercent,
  formatTyped,
  joinDetails,
} from "../../../utils/format.js";
import { roundTo } from "../../../utils/rounding.js";
import FermentableLine from "./FermentableLine.js";
import IngredientList from "./IngredientList.js";
import ListTotals from "./ListTotals.js";

const EMPTY = {
  icon: "barley",
  title: "Nenhum fermentável ainda",
  text: "Comece pelo malte base. Para 20 L, de 4 a 5 kg é um bom ponto de partida.",
};

const selectTotals = (state) =>
  joinDetails(
    `Total ${formatTyped(roundTo(selectFigures(state).totalKg, 3))} kg`,
    `eficiência ${formatPercent(selectEquipment(state)?.efficiencyPct)}`,
  );

const renderLine = ({ item }) => <FermentableLine id={item} />;

const Totals = () => (
  <ListTotals select={selectTotals} targets={["og", "colour"]} />
);

export default function FermentablesTab() {
  return (
    <IngredientList
      kind="fermentable"
      list="fermentables"
      plural="fermentáveis"
      renderLine={renderLine}
      Footer={Totals}
      empty={EMPTY}
    />
  );
}
