import { LIMITS, isWithin } from "../../constants/limits.js";
import { roundTo } from "../../utils/rounding.js";
import { bitteringHops, hopIbu, isKettleHop } from "../bitterness.js";
import { recipeFigures } from "../recipeFigures.js";
import { HOP_AMOUNTS, amountLine, refuse, solveAlong } from "./line.js";

/** Scales the "bittering" hops, or all the "kettle" ones, in proportion. */
export function solveIbu(recipe, equipment, ibu, scope) {
  const measure = (tried) => recipeFigures(tried, equipment).ibu;
  if (measure(recipe) === null) return refuse("noGrist");

  const kettleHops = recipe.hops.filter(isKettleHop);
  if (kettleHops.length === 0) return refuse("noKettleHops");
  const changing =
    scope === "bittering" ? bitteringHops(recipe.hops) : kettleHops;
  if (changing.length === 0) return refuse("noBitteringHops");

  const line = amountLine(recipe, HOP_AMOUNTS, (hop) =>
    changing.includes(hop) ? hop.grams : 0,
  );
  const solution = solveAlong(line, { measure, wanted: ibu });
  if (solution.refusal?.reason !== "limit") return solution;

  const others = recipe.hops.filter((hop) => !changing.includes(hop));
  const othersIbu = measure({ ...recipe, hops: others });
  return othersIbu > ibu
    ? refuse("otherHops", { othersIbu, reach: solution.refusal.reach })
    : solution;
}

/** The grams at which the `edited` hop gives the IBU of the `saved` one; null if none can. */
export function gramsKeepingIbu(saved, edited) {
  // The wort and the batch are the same for both, and cancel out.
  const grams = roundTo(
    hopIbu(saved, 1, 1) / hopIbu({ ...edited, grams: 1 }, 1, 1),
    HOP_AMOUNTS.decimals,
  );
  return isWithin(grams, LIMITS.grams) ? grams : null;
}
