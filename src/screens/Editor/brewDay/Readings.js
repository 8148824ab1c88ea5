import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import LiveNumberField from "../../../components/LiveNumberField.js";
import { LIMITS, optional } from "../../../constants/limits.js";
import {
  volumeShiftL,
  wortAtTransfer,
} from "../../../domain/brewDay/corrections.js";
import {
  HYDROMETER_CALIBRATION_C,
  asBrixReading,
  readingAsTaken,
  withBrixFactor,
  withReading,
} from "../../../domain/brewDay/instruments.js";
import { useStores } from "../../../hooks/useStores.js";
import { selectFigures, selectPlan } from "../../../stores/editorSelectors.js";
import {
  formatGravity,
  formatLitres,
  formatNumber,
} from "../../../utils/format.js";
import { useEditor } from "../session.js";
import { HeatCheck } from "./InstrumentChoices.js";
import { READING_NAMES } from "./readingNames.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const LITRES = optional(LIMITS.measuredL);
const SG = optional(LIMITS.sg);
const WORT_SG = { ...SG, alternative: "ou troque para °Brix" };
const BRIX = optional(LIMITS.brix);
const SAMPLE_TEMP = optional(LIMITS.sampleTempC);

function selectPlanned(state, field) {
  const plan = selectPlan(state);
  if (field === "measuredFG") return selectFigures(state).fg;
  if (!plan) return null;
  const isShifted = field === "postBoilL" || field === "fermenterL";
  return isShifted
    ? plan.readings[field] + volumeShiftL(selectBrewLog(state), plan)
    : plan.readings[field];
}

// What an end-of-boil reading counts as, if it predates a remedy.
function selectCarried(state, field) {
  const brewLog = selectBrewLog(state);
  const { litres, sg } = wortAtTransfer(brewLog);
  const carried = { postBoilL: litres, postBoilSG: sg }[field];
  return carried !== brewLog[field] && carried;
}

function useReading(field) {
  const taken = useEditor(
    useShallow((state) => readingAsTaken(selectBrewLog(state), field)),
  );
  const corrected = useEditor((state) => selectBrewLog(state)[field]);
  const planned = useEditor((state) => selectPlanned(state, field));
  const editLog = useEditLog();

  const setter = (key) => (value, gesture) =>
    editLog(
      (log) => withReading(log, field, { ...taken, [key]: value }),
      gesture,
    );
  return { field, taken, corrected, planned, setter };
}

function ReadingField({ reading, format, plannedNote = "", ...props }) {
  const { field, taken, corrected, planned, setter } = reading;
  const carried = useEditor((state) => selectCarried(state, field));
  const lines = [
    corrected !== taken.value && `corrigido ${format(corrected)}`,
    carried && `após a adição ${format(carried)}`,
    `previsto ${format(planned)}${plannedNote}`,
  ];
  return (
    <LiveNumberField
      {...props}
      aria-label={READING_NAMES[field]}
      help={lines.filter(Boolean).join("\n")}
      value={taken.value}
      onChange={setter("value")}
    />
  );
}

export function VolumeReading({ field }) {
  const reading = useReading(field);
  return (
    <View>
      <ReadingField
        reading={reading}
        label="Volume"
        limit={LITRES}
        format={formatLitres}
      />
      <HeatCheck field={field} label="Medido a quente" instrument="hotVolume" />
    </View>
  );
}

export function GravityReading({ field }) {
  const { settings } = useStores();
  const editLog = useEditLog();
  const reading = useReading(field);
  const { taken, planned, setter } = reading;
  const isBrix = taken.instrument === "refractometer";

  function setFactor(brixFactor, gesture) {
    editLog((log) => withBrixFactor(log, brixFactor), gesture);
    settings.getState().change({ brixFactor });
  }

  return (
    <View>
      <ReadingField
        reading={reading}
        label="Densidade"
        limit={isBrix ? BRIX : WORT_SG}
        format={formatGravity}
        plannedNote={
          isBrix && planned
            ? ` (${formatNumber(asBrixReading(planned, taken.factor).value)}\u00a0°Brix)`
            : ""
        }
      />
      {isBrix ? (
        <View style={styles.factor}>
          <LiveNumberField
            label="Fator"
            aria-label={`Fator do refratômetro: ${READING_NAMES[field]}`}
            help="Do seu refratômetro."
            limit={LIMITS.brixFactor}
            value={taken.factor}
            onChange={setFactor}
          />
        </View>
      ) : (
        <HeatCheck
          field={field}
          label="Amostra quente"
          instrument="warmHydrometer"
        />
      )}
      {taken.instrument === "warmHydrometer" && (
        <LiveNumberField
          label="Temperatura"
          aria-label={`Temperatura da amostra: ${READING_NAMES[field]}`}
          help={`Densímetro aferido a ${HYDROMETER_CALIBRATION_C}\u00a0°C.`}
          limit={SAMPLE_TEMP}
          value={taken.tempC ?? null}
          onChange={setter("tempC")}
        />
      )}
    </View>
  );
}

/** In SG only: alcohol throws a refractometer off. */
export function FinalGravityReading() {
  return (
    <ReadingField
      reading={useReading("measuredFG")}
      label="FG medida"
      limit={SG}
      format={formatGravity}
    />
  );
}

const styles = StyleSheet.create({ factor: { marginTop: 8 } });
