import { memo } from "react";
import CheckRow from "../../../components/CheckRow.js";
import Pills from "../../../components/Pills.js";
import {
  readingAsTaken,
  withGravityScale,
  withReading,
} from "../../../domain/brewDay/instruments.js";
import { useCollection } from "../../../hooks/useStores.js";
import { useEditor } from "../session.js";
import { READING_NAMES } from "./readingNames.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const SCALES = [
  [false, "SG"],
  [true, "°Brix"],
];

const useIsReadWith = (instrument, field) =>
  useEditor(
    (state) =>
      readingAsTaken(selectBrewLog(state), field).instrument === instrument,
  );

/** Hydrometer or refractometer. A reading already typed is converted. */
export function GravityScale({ field }) {
  const { brixFactor } = useCollection("settings");
  const editLog = useEditLog();
  return (
    <Pills
      label={`Escala: ${READING_NAMES[field]}`}
      hidesLabel
      options={SCALES}
      value={useIsReadWith("refractometer", field)}
      onChange={(isBrix) =>
        editLog((log) =>
          withGravityScale(log, field, isBrix ? brixFactor : null),
        )
      }
    />
  );
}

/** Says that the typed value was read hot, so it stays as typed and its correction changes. */
export const HeatCheck = memo(function HeatCheck({ field, label, instrument }) {
  const editLog = useEditLog();
  const setIsHot = (isHot) =>
    editLog((log) =>
      withReading(log, field, {
        instrument: isHot ? instrument : "plain",
        value: readingAsTaken(log, field).value,
      }),
    );
  return (
    <CheckRow
      size="detail"
      label={label}
      aria-label={`${label}: ${READING_NAMES[field]}`}
      isChecked={useIsReadWith(instrument, field)}
      onChange={setIsHot}
    />
  );
});
