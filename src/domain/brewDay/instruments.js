import { LIMITS, isWithin } from "../../constants/limits.js";
import { DECIMALS } from "../../utils/format.js";
import { clamp, roundTo } from "../../utils/rounding.js";
import { platoFromSg, sgFromPlato } from "../gravity.js";

export const DEFAULT_BRIX_FACTOR = 1.04;
export const HYDROMETER_CALIBRATION_C = 20;
const COOLED_FRACTION = 0.96;
const WORT_GRAVITIES = ["preBoilSG", "postBoilSG"];

// Kell's 1975 equation for water at one atmosphere.
const waterKgPerM3 = (tempC) =>
  (999.83952 +
    16.945176 * tempC -
    7.9870401e-3 * tempC ** 2 -
    46.170461e-6 * tempC ** 3 +
    105.56302e-9 * tempC ** 4 -
    280.54253e-12 * tempC ** 5) /
  (1 + 16.87985e-3 * tempC);

const CORRECTIONS = {
  plain: ({ value }) => value,
  hotVolume: ({ value }) => value * COOLED_FRACTION,
  refractometer: ({ value, factor }) => sgFromPlato(value / factor),
  warmHydrometer: ({ value, tempC }) =>
    value *
    (waterKgPerM3(HYDROMETER_CALIBRATION_C) /
      waterKgPerM3(tempC ?? HYDROMETER_CALIBRATION_C)),
};

export const INSTRUMENTS = Object.keys(CORRECTIONS);

/** A reading as the brewer took it: `{ instrument, value, factor?, tempC? }`. */
export const readingAsTaken = (brewLog, field) =>
  brewLog.asTaken?.[field] ?? { instrument: "plain", value: brewLog[field] };

/** Stores the corrected value in `field`, and what was typed beside it. */
export function withReading(brewLog, field, taken) {
  const { asTaken: previous, ...log } = brewLog;
  const asTaken = { ...previous, [field]: taken };
  if (taken.instrument === "plain") delete asTaken[field];
  return {
    ...log,
    [field]: taken.value === null ? null : CORRECTIONS[taken.instrument](taken),
    ...(Object.keys(asTaken).length > 0 && { asTaken }),
  };
}

/** The same wort as a refractometer would show it. */
export function asBrixReading(sg, factor) {
  const { min, max } = LIMITS.brix;
  const value =
    sg && clamp(roundTo(platoFromSg(sg) * factor, DECIMALS.figure), min, max);
  return { instrument: "refractometer", value, factor };
}

// One more decimal than shown, so that switching back gives the same °Brix.
function asSgReading(sg, typed) {
  const wasSgAllAlong = typed !== null && isWithin(typed, LIMITS.sg);
  return {
    instrument: "plain",
    value: wasSgAllAlong ? typed : sg && roundTo(sg, DECIMALS.gravity + 1),
  };
}

/**
 * Converts a wort gravity to °Brix at this factor, or with null back to SG. The
 * other wort gravity, while still unread, takes the same instrument.
 */
export const withGravityScale = (brewLog, field, brixFactor) =>
  WORT_GRAVITIES.filter(
    (each) => each === field || brewLog[each] === null,
  ).reduce(
    (log, each) =>
      withReading(
        log,
        each,
        brixFactor
          ? asBrixReading(log[each], brixFactor)
          : asSgReading(log[each], readingAsTaken(log, each).value),
      ),
    brewLog,
  );

/** A brew day has one refractometer, so its factor serves every reading in °Brix. */
export const withBrixFactor = (brewLog, factor) =>
  WORT_GRAVITIES.reduce((log, field) => {
    const taken = readingAsTaken(log, field);
    return taken.instrument === "refractometer"
      ? withReading(log, field, { ...taken, factor })
      : log;
  }, brewLog);
