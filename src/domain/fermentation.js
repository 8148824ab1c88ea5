export const ASSUMED_ATTENUATION_PCT = 75;
const ABV_PCT_PER_SG = 131.25;

export const canMarkFermentability = ({ type }) =>
  type === "sugar" || type === "adjunct";

/** The part of a fermentable's points that is still there at the FG. */
export function unfermentedFraction(fermentable, attenuationPct) {
  if (fermentable.fermentability && canMarkFermentability(fermentable)) {
    return fermentable.fermentability === "full" ? 0 : 1;
  }
  return 1 - attenuationPct / 100;
}

/** Null when the FG is above the OG. */
export const abvPct = (og, fg) => (fg > og ? null : (og - fg) * ABV_PCT_PER_SG);
