import { useKeepAwake } from "expo-keep-awake";
import Columns from "../../../components/Columns.js";
import FieldScroll from "../../../components/FieldScroll.js";
import { selectPlan } from "../../../stores/editorSelectors.js";
import { useEditor } from "../session.js";
import Afterwards from "./Afterwards.js";
import Contradictions from "./Contradictions.js";
import CorrectionsDone from "./CorrectionsDone.js";
import { GravityScale } from "./InstrumentChoices.js";
import Outlook from "./Outlook.js";
import {
  FinalGravityReading,
  GravityReading,
  VolumeReading,
} from "./Readings.js";
import Result from "./Result.js";
import Stage from "./Stage.js";

function fullKettleHelp(plan) {
  const beforeSugar =
    plan?.kettlePointLitres > 0 ? " e de juntar açúcar ou extrato" : "";
  return `Meça antes de ferver${beforeSugar}.`;
}

function endOfBoilHelp(plan) {
  const beforeFruit =
    plan?.fermenterPoints > 0 ? ", sem o que entra no fermentador" : "";
  return `A última leitura antes de transferir${beforeFruit}.`;
}

function KettleStage({ stage, title, help, children }) {
  return (
    <Stage
      title={title}
      help={help}
      control={<GravityScale field={`${stage}SG`} />}
    >
      <Columns>
        <VolumeReading field={`${stage}L`} />
        <GravityReading field={`${stage}SG`} />
      </Columns>
      <Contradictions stage={stage} />
      <Outlook stage={stage} />
      <CorrectionsDone stage={stage} />
      {children}
    </Stage>
  );
}

/** The six readings in brewing order. Each other part shows only when it has something to say. */
export default function BrewDayTab() {
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const plan = useEditor(selectPlan);

  return (
    <FieldScroll>
      <KettleStage
        stage="preBoil"
        title="Panela cheia"
        help={fullKettleHelp(plan)}
      >
        <Result name="mashYield" />
      </KettleStage>
      <KettleStage
        stage="postBoil"
        title="Fim da fervura"
        help={endOfBoilHelp(plan)}
      />
      <Stage title="Fermentador">
        <VolumeReading field="fermenterL" />
        <Contradictions stage="fermenter" />
        <Result name="efficiency" />
        <Afterwards />
      </Stage>
      <Stage title="Fim da fermentação">
        <FinalGravityReading />
        <Contradictions stage="fermented" />
        <Result name="abv" />
      </Stage>
    </FieldScroll>
  );
}
