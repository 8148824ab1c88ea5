import { LIMITS } from "../../constants/limits.js";
import { roundTo } from "../../utils/rounding.js";
import { FERMENTABLE_AMOUNTS, HOP_AMOUNTS } from "./line.js";

const AMOUNTS = [FERMENTABLE_AMOUNTS, HOP_AMOUNTS];
const UNMOVED = 1e-9;

/** Rounds solved amounts to what a scale weighs; the others stay as typed. */
export function weighable(solved, original) {
  const lists = AMOUNTS.map(({ list, field, decimals }) => [
    list,
    solved[list].map((item, index) => {
      const before = original[list][index];
      return Math.abs(item[field] - before[field]) < UNMOVED
        ? before
        : { ...item, [field]: roundTo(item[field], decimals) };
    }),
  ]);
  return { ...solved, ...Object.fromEntries(lists) };
}

/** Each amount of the named lists, before and after. */
export const amountChanges = (original, solved, lists) =>
  AMOUNTS.filter(({ list }) => lists.includes(list)).flatMap(
    ({ list, field }) =>
      original[list].map((item, index) => ({
        key: `${list}-${index}`,
        name: item.name,
        unit: LIMITS[field].unit,
        before: item[field],
        after: solved[list][index][field],
      })),
  );
