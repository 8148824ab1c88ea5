import { useShallow } from "zustand/react/shallow";
import ActionButton from "../../../components/ActionButton.js";
import { calibration } from "../../../domain/brewDay/calibration.js";
import { extractSplit } from "../../../domain/brewDay/results.js";
import {
  selectContradictions,
  selectEquipment,
  selectPlan,
} from "../../../stores/editorSelectors.js";
import { colours } from "../../../theme.js";
import { formatPercent } from "../../../utils/format.js";
import { useEditor, useEditorActions } from "../session.js";
import StackedBar from "../StackedBar.js";
import { selectBrewLog } from "./useBrewLog.js";

const DESTINATIONS = [
  ["grainPct", "Ficou no bagaço", colours.spentGrain],
  ["kettlePct", "Ficou na panela", colours.trub],
  ["fermenterPct", "Chegou ao fermentador", colours.beer],
];

function selectSplit(state) {
  const plan = selectPlan(state);
  // A wrong FG says nothing about the wort.
  const isCredible = selectContradictions(state).every(
    (name) => name === "fgAboveOg",
  );
  return plan && isCredible ? extractSplit(selectBrewLog(state), plan) : null;
}

/** Where the extract went, and the offer to teach it to the profile. */
export default function Afterwards() {
  const split = useEditor(useShallow(selectSplit));
  const canCalibrate = useEditor(
    (state) => calibration(state.recipe, selectEquipment(state)) !== null,
  );
  const { openSheet } = useEditorActions();
  return (
    <>
      {split && (
        <StackedBar
          title="Para onde foi o extrato"
          parts={DESTINATIONS.map(([key, label, colour]) => ({
            label,
            colour,
            amount: split[key],
            text: formatPercent(split[key]),
          }))}
        />
      )}
      {canCalibrate && (
        <ActionButton
          outlined
          label="Calibrar equipamento"
          onPress={() => openSheet({ type: "calibration" })}
        />
      )}
    </>
  );
}
