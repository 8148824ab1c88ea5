import { boolean, mixed, object, string } from "yup";
import { EQUIPMENT_LABELS } from "../constants/labels.js";
import { LIMITS, MAX_NAME_CHARACTERS, optional } from "../constants/limits.js";
import { formatTyped } from "../utils/format.js";
import { tidyName } from "../utils/text.js";
import { isFlameOff, isKettleHop } from "./bitterness.js";
import { parseNumber } from "./parseNumber.js";

/** The equipment choice that opens the inline profile form. */
export const NEW_PROFILE = "new";

const nameField = () =>
  string()
    .transform(tidyName)
    .required("Informe um nome")
    .test(
      "length",
      `Use no máximo ${MAX_NAME_CHARACTERS} caracteres`,
      (name) => Array.from(name).length <= MAX_NAME_CHARACTERS,
    );

// Valid text casts to its number; invalid text stays text, and fails the test.
const numberField = (limit) =>
  mixed()
    .nullable()
    .meta({ limit })
    .transform((text) => {
      if (typeof text !== "string") return text;
      const { value, error } = parseNumber(text, limit);
      return error ? text : value;
    })
    .test(
      "number",
      (value, { createError }) =>
        typeof value !== "string" ||
        createError({ message: parseNumber(value, limit).error }),
    );

const numberFields = (...keys) =>
  Object.fromEntries(keys.map((key) => [key, numberField(LIMITS[key])]));

// A field that the form hides must not block saving with its leftover text.
const onlyWhen = (key, isShown, field) =>
  field.when(key, ([value], shown) =>
    isShown({ [key]: value }) ? shown : mixed().nullable().strip(),
  );

export const equipmentSchema = object({
  name: nameField(),
  ...numberFields(...Object.keys(EQUIPMENT_LABELS)),
});

export const recipeSchema = object({
  name: nameField(),
  batchL: numberField(LIMITS.batchL),
  boilMin: numberField(LIMITS.minutes),
  equipmentId: string().required("Escolha um equipamento"),
  profile: onlyWhen(
    "equipmentId",
    ({ equipmentId }) => equipmentId === NEW_PROFILE,
    equipmentSchema,
  ),
});

export const fermentableSchema = object({
  name: nameField(),
  ...numberFields("kg", "potentialPct", "ebc"),
});

export const hopSchema = object({
  name: nameField(),
  use: string(),
  ...numberFields("grams", "alphaPct"),
  minutes: onlyWhen("use", isKettleHop, numberField(LIMITS.minutes)),
  tempC: onlyWhen("use", isFlameOff, numberField(optional(LIMITS.tempC))),
});

export const yeastSchema = object({
  name: nameField(),
  ...numberFields("attenuationPct"),
});

export const calibrationSchema = object({
  savesAsNew: boolean(),
  name: onlyWhen("savesAsNew", ({ savesAsNew }) => savesAsNew, nameField()),
});

/** The limit of a schema's numeric field, such as "profile.deadSpaceL". */
export const limitOfField = (schema, path) =>
  path
    .split(".")
    .reduce((parent, key) => parent.fields[key], schema)
    .meta()?.limit;

const numberKeys = (schema) =>
  Object.keys(schema.fields).filter((key) => limitOfField(schema, key));

/** A record as a form holds it, with its numbers as text. */
export function toFormValues(schema, record) {
  const texts = numberKeys(schema).map((key) => [
    key,
    formatTyped(record[key]),
  ]);
  return { ...record, ...Object.fromEntries(texts) };
}

/**
 * A half-typed form as a record to preview. An invalid number gives way to the
 * one in `saved`; with none there, there is nothing to preview.
 */
export function toDraft(schema, formValues, saved) {
  const draft = { ...schema.cast(formValues, { assert: false }) };
  for (const key of numberKeys(schema)) {
    if (typeof draft[key] !== "string") continue;
    if (!saved) return null;
    draft[key] = saved[key];
  }
  return draft;
}
