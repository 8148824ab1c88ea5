import { MAX_HISTORY_PER_KIND } from "../constants/limits.js";
import { foldText, searchOver } from "../utils/text.js";

/** Puts an ingredient, less its amount, first; it replaces its namesake. */
export function rememberIngredient(history, kind, ingredient) {
  const { id, kg, grams, ...traits } = ingredient;
  const name = foldText(traits.name);
  const sameKind = history.filter(
    (entry) => entry.kind === kind && foldText(entry.name) !== name,
  );
  return [
    { kind, ...traits },
    ...sameKind.slice(0, MAX_HISTORY_PER_KIND - 1),
    ...history.filter((entry) => entry.kind !== kind),
  ];
}

export const historySearch = (history, kind) =>
  searchOver(
    history.filter((entry) => entry.kind === kind),
    (entry) => entry.name,
  );
