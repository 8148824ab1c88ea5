import { useState } from "react";
import LiveNumberField from "../../../components/LiveNumberField.js";
import TextAction from "../../../components/TextAction.js";
import {
  CORRECTION_KINDS,
  withCorrection,
} from "../../../domain/brewDay/corrections.js";
import { OUTLOOKS } from "../../../domain/brewDay/remedies.js";
import {
  selectContradictions,
  selectPlan,
} from "../../../stores/editorSelectors.js";
import { useEditor } from "../session.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const LABELS = {
  extraMin: "Fervura a mais",
  sugarG: "Açúcar adicionado",
  waterL: "Água adicionada",
};
const KINDS = {
  preBoil: ["extraMin", "sugarG", "waterL"],
  postBoil: ["sugarG", "waterL"],
};
// What an unrecorded addition to the kettle looks like.
const SIGNS_OF_ADDITION = ["volumeGrew", "extractGained"];

function mayNeedRecording(state, stage) {
  const plan = selectPlan(state);
  const outlook = plan && OUTLOOKS[stage](selectBrewLog(state), plan);
  const hasSigns = selectContradictions(state).some((name) =>
    SIGNS_OF_ADDITION.includes(name),
  );
  return hasSigns ? stage === "preBoil" : outlook?.isOnTarget === false;
}

/** What was done to the wort, as amounts that can be corrected or cleared. */
export default function CorrectionsDone({ stage }) {
  const done = useEditor((state) => selectBrewLog(state).corrections?.[stage]);
  const offersRecording = useEditor((state) => mayNeedRecording(state, stage));
  const editLog = useEditLog();
  // Fields that stay even while empty: those asked for, and one being retyped.
  const [opened, setOpened] = useState([]);
  const shown = KINDS[stage].filter(
    (kind) => opened.includes(kind) || done?.[kind] != null,
  );

  function setAmount(kind, amount, gesture) {
    setOpened(shown);
    editLog((log) => withCorrection(log, stage, kind, amount), gesture);
  }

  return (
    <>
      {shown.map((kind) => (
        <LiveNumberField
          key={kind}
          label={LABELS[kind]}
          help="O que você fez de fato. Em branco, nada."
          limit={CORRECTION_KINDS[kind].limit}
          value={done?.[kind] ?? null}
          onChange={(amount, gesture) => setAmount(kind, amount, gesture)}
        />
      ))}
      {offersRecording && shown.length < KINDS[stage].length && (
        <TextAction
          label="Registrar outra correção"
          onPress={() => setOpened(KINDS[stage])}
        />
      )}
    </>
  );
}
