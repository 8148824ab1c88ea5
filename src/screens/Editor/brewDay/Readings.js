import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import CheckRow from "../../../components/CheckRow.js";
import LiveNumberField from "../../../components/LiveNumberField.js";
import Pills from "../../../components/Pills.js";
import { LIMITS, optional } from "../../../constants/limits.js";
import {
  HYDROMETER_CALIBRATION_C,
  asBrixReading,
  readingAsTaken,
  withGravityScale,
  withReading,
} from "../../../domain/brewDay/instruments.js";
import { useCollection, useStores } from "../../../hooks/useStores.js";
import { selectFigures, selectPlan } from "../../../stores/editorSelectors.js";
import {
  formatGravity,
  formatLitres,
  formatNumber,
} from "../../../utils/format.js";
import { useEditor } from "../session.js";
import { READING_NAMES } from "./readingNames.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const LITRES = optional(LIMITS.measuredL);
const SG = optional(LIMITS.sg);
const BRIX = optional(LIMITS.brix);
const SAMPLE_TEMP = optional(LIMITS.sampleTempC);

const SCALES = [
  [false, "SG"],
  [true, "°Brix"],
];

function useReading(field) {
  const taken = useEditor(
    useShallow((state) => readingAsTaken(selectBrewLog(state), field)),
  );
  const corrected = useEditor((state) => selectBrewLog(state)[field]);
  const planned = useEditor((state) =>
    field === "measuredFG"
      ? selectFigures(state).fg
      : selectPlan(state)?.readings[field],
  );
  const editLog = useEditLog();
  const replace = (reading, gesture) =>
    editLog((log) => withReading(log, field, reading), gesture);
  const setter = (key) => (value, gesture) =>
    replace({ ...taken, [key]: value }, gesture);
  return { field, taken, corrected, planned, replace, setter };
}

function ReadingField({ reading, format, plannedNote = "", ...props }) {
  const { field, taken, corrected, planned, setter } = reading;
  const isCorrected = taken.instrument !== "plain" && corrected !== null;
  return (
    <LiveNumberField
      {...props}
      aria-label={READING_NAMES[field]}
      help={`${isCorrected ? `corrigido ${format(corrected)}\n` : ""}previsto ${format(planned)}${plannedNote}`}
      value={taken.value}
      onChange={setter("value")}
    />
  );
}

function InstrumentCheck({
  reading: { field, taken, replace },
  label,
  instrument,
}) {
  return (
    <CheckRow
      size="detail"
      label={label}
      aria-label={`${label}: ${READING_NAMES[field]}`}
      isChecked={taken.instrument === instrument}
      onChange={(isOn) =>
        replace({ instrument: isOn ? instrument : "plain", value: taken.value })
      }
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
      <InstrumentCheck
        reading={reading}
        label="Lido quente"
        instrument="hotVolume"
      />
    </View>
  );
}

export function GravityReading({ field }) {
  const { settings } = useStores();
  const reading = useReading(field);
  const { taken, planned, setter } = reading;
  const isBrix = taken.instrument === "refractometer";

  function setFactor(brixFactor, gesture) {
    setter("factor")(brixFactor, gesture);
    settings.getState().change({ brixFactor });
  }

  return (
    <View>
      <ReadingField
        reading={reading}
        label="Densidade"
        limit={isBrix ? BRIX : SG}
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
        <InstrumentCheck
          reading={reading}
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

/** Hydrometer or refractometer. A reading already typed is converted. */
export function GravityScale({ field }) {
  const { taken } = useReading(field);
  const editLog = useEditLog();
  const { brixFactor } = useCollection("settings");
  return (
    <Pills
      label={`Escala: ${READING_NAMES[field]}`}
      hidesLabel
      options={SCALES}
      value={taken.instrument === "refractometer"}
      onChange={(isBrix) =>
        editLog((log) =>
          withGravityScale(log, field, isBrix ? brixFactor : null),
        )
      }
    />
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
