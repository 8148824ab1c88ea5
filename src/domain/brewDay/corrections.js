import { LIMITS } from "../../constants/limits.js";
import { roundTo } from "../../utils/rounding.js";
import { POINT_LITRES_PER_KG, pointsFromSg, sgFromPoints } from "../gravity.js";

/** What a brewer can do to a wort, and how finely it is measured out. */
export const CORRECTION_KINDS = {
  extraMin: { limit: LIMITS.minutes, decimals: 0 },
  sugarG: { limit: LIMITS.sugarG, decimals: 0 },
  waterL: { limit: LIMITS.waterL, decimals: 1 },
};

export const SUGAR_POINT_LITRES_PER_G = POINT_LITRES_PER_KG / 1000;

/** What was done after the "preBoil" or the "postBoil" reading. */
export function doneAt(brewLog, stage) {
  const done = brewLog.corrections?.[stage];
  return {
    extraMin: done?.extraMin ?? 0,
    sugarG: done?.sugarG ?? 0,
    waterL: done?.waterL ?? 0,
  };
}

export const totalDone = (brewLog, kind) =>
  doneAt(brewLog, "preBoil")[kind] + doneAt(brewLog, "postBoil")[kind];

const withStage = (brewLog, stage, changes) => ({
  ...brewLog,
  corrections: {
    ...brewLog.corrections,
    [stage]: { ...brewLog.corrections?.[stage], ...changes },
  },
});

/** Sets the amount of a correction; null strikes it out. */
export const withCorrection = (brewLog, stage, kind, amount) =>
  withStage(brewLog, stage, { [kind]: amount });

/**
 * An end-of-boil reading, with the sugar and water it already reflects. One
 * that hasn't changed since a remedy was followed predates that remedy.
 */
function takenWith(brewLog, field) {
  const earlier = brewLog.corrections?.postBoil?.readBefore?.[field];
  if (earlier && earlier.value === brewLog[field]) return earlier;
  const { sugarG, waterL } = doneAt(brewLog, "postBoil");
  return { value: brewLog[field], sugarG, waterL };
}

/** Records that a remedy was followed, on top of what was already done. */
export function followRemedy(brewLog, stage, kind, amount) {
  return withStage(brewLog, stage, {
    // Only sheds the float noise of the sum.
    [kind]: roundTo(doneAt(brewLog, stage)[kind] + amount, 9),
    ...(stage === "postBoil" && {
      readBefore: {
        postBoilL: takenWith(brewLog, "postBoilL"),
        postBoilSG: takenWith(brewLog, "postBoilSG"),
      },
    }),
  });
}

/**
 * The wort that goes to the transfer: `{ litres, sg }`, each null if unread.
 * Readings that predate a remedy are carried past it, so the results are the
 * same whether or not the brewer measures again.
 */
export function wortAtTransfer(brewLog, plan) {
  const done = doneAt(brewLog, "postBoil");
  const since = (field, kind) =>
    Math.max(0, done[kind] - takenWith(brewLog, field)[kind]);

  const litres =
    brewLog.postBoilL === null
      ? null
      : brewLog.postBoilL + since("postBoilL", "waterL");
  const waterL = since("postBoilSG", "waterL");
  const sugarG = since("postBoilSG", "sugarG");
  if (brewLog.postBoilSG === null || waterL + sugarG === 0) {
    return { litres, sg: brewLog.postBoilSG };
  }

  const finalL = litres ?? plan.readings.postBoilL + waterL;
  const pointLitres =
    pointsFromSg(brewLog.postBoilSG) * (finalL - waterL) +
    sugarG * SUGAR_POINT_LITRES_PER_G;
  return { litres, sg: sgFromPoints(pointLitres / finalL) };
}
