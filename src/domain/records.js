import { MAX_NAME_CHARACTERS } from "../constants/limits.js";

export const EMPTY_BREW_LOG = {
  preBoilL: null,
  preBoilSG: null,
  postBoilL: null,
  postBoilSG: null,
  fermenterL: null,
  measuredFG: null,
};

export const hasReadings = (brewLog) =>
  Object.keys(EMPTY_BREW_LOG).some((field) => brewLog[field] !== null);

export const TYPICAL_BATCH = { batchL: 20, boilMin: 60 };

export const TYPICAL_EQUIPMENT = {
  name: "",
  efficiencyPct: 70,
  boilOffLph: 3,
  deadSpaceL: 1,
  fermenterLossL: 1,
  grainAbsLpkg: 1,
  mashRatioLpkg: 3,
  hopAbsLpkg: 5,
};

export const blankRecipe = (details, id, nowIso) => ({
  id,
  styleId: null,
  ...details,
  fermentables: [],
  hops: [],
  yeast: null,
  fgOverride: null,
  brewLog: { ...EMPTY_BREW_LOG },
  createdAt: nowIso,
  updatedAt: nowIso,
});

/** "IPA (cópia)", then "IPA (cópia 2)", cut to fit the limit on names. */
export function derivedName(name, tag, siblings) {
  const stem = Array.from(
    name.replace(new RegExp(` \\(${tag}( \\d+)?\\)$`), ""),
  );
  const taken = new Set(siblings.map((sibling) => sibling.name));
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ` (${tag})` : ` (${tag} ${number})`;
    const start = stem.slice(0, MAX_NAME_CHARACTERS - suffix.length).join("");
    const candidate = start.trimEnd() + suffix;
    if (!taken.has(candidate)) return candidate;
  }
}

export function copyOfRecipe(recipe, siblings, newId, nowIso) {
  const withNewId = (item) => ({ ...item, id: newId() });
  return {
    ...withNewId(recipe),
    name: derivedName(recipe.name, "cópia", siblings),
    fermentables: recipe.fermentables.map(withNewId),
    hops: recipe.hops.map(withNewId),
    yeast: recipe.yeast && { ...recipe.yeast },
    brewLog: { ...EMPTY_BREW_LOG },
    createdAt: nowIso,
    updatedAt: nowIso,
  };
}

export const findById = (records, id) =>
  records.find((record) => record.id === id) ?? null;

export const indexOfId = (records, id) =>
  records.findIndex((record) => record.id === id);

/** Replaces the record with the same id, or appends it. */
export function putRecord(records, record) {
  const index = indexOfId(records, record.id);
  const next = records.slice();
  next[index < 0 ? next.length : index] = record;
  return next;
}

export const dropRecord = (records, id) =>
  records.filter((record) => record.id !== id);

export const recipesUsing = (recipes, equipmentId) =>
  recipes.filter((recipe) => recipe.equipmentId === equipmentId);

// ISO dates sort as text.
export const lastEditedFirst = (recipes) =>
  [...recipes].sort(
    (a, b) => (a.updatedAt < b.updatedAt) - (a.updatedAt > b.updatedAt),
  );
