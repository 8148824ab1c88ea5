// What a stored record must look like to be opened. These run on every recipe at
// start-up, where the forms' yup schemas would be too slow, and they ignore the
// forms' limits, so that a record outlives a change of limits.
import {
  EQUIPMENT_LABELS,
  FERMENTABLE_TYPES,
  HOP_FORMS,
  HOP_USES,
} from "../constants/labels.js";
import { CORRECTION_KINDS } from "../domain/brewDay/corrections.js";
import { INSTRUMENTS } from "../domain/brewDay/instruments.js";
import { EMPTY_BREW_LOG } from "../domain/records.js";

export const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const text = (value) => typeof value === "string";
const flag = (value) => typeof value === "boolean";
const amount = (value) => Number.isFinite(value) && value >= 0;
const oneOf = (options) => (value) => options.includes(value);
const orNull = (check) => (value) => value === null || check(value);
const optional = (check) => (value) => value == null || check(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);

function shape(fields) {
  const keys = Object.keys(fields);
  return (value) =>
    isObject(value) && keys.every((key) => fields[key](value[key]));
}

const each = (source, check) =>
  Object.fromEntries(Object.keys(source).map((key) => [key, check]));

const TRAITS = {
  fermentable: {
    name: text,
    potentialPct: amount,
    ebc: amount,
    type: oneOf(Object.keys(FERMENTABLE_TYPES)),
    mashed: flag,
    fermentability: optional(oneOf(["full", "none"])),
  },
  hop: {
    name: text,
    alphaPct: amount,
    form: oneOf(Object.keys(HOP_FORMS)),
    use: oneOf(Object.keys(HOP_USES)),
    minutes: amount,
    tempC: optional(amount),
  },
  yeast: { name: text, attenuationPct: amount },
};

const takenFields = shape({
  instrument: oneOf(INSTRUMENTS),
  value: orNull(amount),
  tempC: optional(amount),
});
const takenReading = (taken) =>
  takenFields(taken) &&
  (taken.instrument !== "refractometer" || taken.factor > 0);

const earlierReading = shape({
  value: orNull(amount),
  sugarG: amount,
  waterL: amount,
});
const stageCorrections = optional(
  shape({
    ...each(CORRECTION_KINDS, optional(amount)),
    readBefore: optional(
      shape({ postBoilL: earlierReading, postBoilSG: earlierReading }),
    ),
  }),
);

export const isRecipe = shape({
  id: text,
  name: text,
  styleId: optional(text),
  equipmentId: optional(text),
  batchL: amount,
  boilMin: amount,
  fermentables: listOf(shape({ id: text, kg: amount, ...TRAITS.fermentable })),
  hops: listOf(shape({ id: text, grams: amount, ...TRAITS.hop })),
  yeast: orNull(shape(TRAITS.yeast)),
  fgOverride: orNull(amount),
  brewLog: shape({
    ...each(EMPTY_BREW_LOG, orNull(amount)),
    asTaken: optional(shape(each(EMPTY_BREW_LOG, optional(takenReading)))),
    corrections: optional(
      shape({ preBoil: stageCorrections, postBoil: stageCorrections }),
    ),
  }),
  createdAt: text,
  updatedAt: text,
});

export const isEquipment = shape({
  id: text,
  name: text,
  ...each(EQUIPMENT_LABELS, amount),
});

const historyEntries = Object.entries(TRAITS).map(([kind, traits]) =>
  shape({ kind: oneOf([kind]), ...traits }),
);
export const isHistoryEntry = (entry) =>
  historyEntries.some((check) => check(entry));
