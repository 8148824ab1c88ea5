import { LIMITS, optional } from "../../constants/limits.js";
import { roundTo } from "../../utils/rounding.js";
import { POINT_LITRES_PER_KG, pointsFromSg, sgFromPoints } from "../gravity.js";
import { boiledOffL } from "../volumes.js";

/** What a brewer can do to a wort, and how finely it is measured out. */
export const CORRECTION_KINDS = {
  extraMin: { limit: optional(LIMITS.minutes), decimals: 0 },
  sugarG: { limit: optional(LIMITS.sugarG), decimals: 0 },
  waterL: { limit: optional(LIMITS.waterL), decimals: 1 },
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

/** How far extra boiling and added water have moved the planned volumes. */
export const volumeShiftL = (brewLog, plan) =>
  totalDone(brewLog, "waterL") -
  boiledOffL(plan.boilOffLph, totalDone(brewLog, "extraMin"));

/**
 * The end-of-boil readings, each with the sugar and water that it already
 * reflects, and `carried` past the rest. A reading predates a remedy while it is
 * nearer to what was read before than to what the remedy should give, so the
 * results are the same whether or not the brewer measures again.
 */
function endOfBoil(brewLog) {
  const { sugarG, waterL } = doneAt(brewLog, "postBoil");
  const readBefore = brewLog.corrections?.postBoil?.readBefore;

  function judge(field, carry) {
    const value = brewLog[field];
    const before = readBefore?.[field];
    const current = { value, sugarG, waterL, carried: value };
    if (value === null || !before?.value) return current;

    const since = {
      sugarG: Math.max(0, sugarG - before.sugarG),
      waterL: Math.max(0, waterL - before.waterL),
    };
    const predates =
      since.sugarG + since.waterL > 0 &&
      Math.abs(value - before.value) <
        Math.abs(value - carry(before.value, since));
    return predates
      ? { ...before, value, carried: carry(value, since) }
      : current;
  }

  const postBoilL = judge(
    "postBoilL",
    (litres, since) => litres + since.waterL,
  );
  const postBoilSG = judge("postBoilSG", (sg, since) => {
    const finalL =
      postBoilL.carried ?? readBefore.postBoilL.value + since.waterL;
    const pointLitres =
      pointsFromSg(sg) * (finalL - since.waterL) +
      since.sugarG * SUGAR_POINT_LITRES_PER_G;
    return sgFromPoints(pointLitres / finalL);
  });
  return { postBoilL, postBoilSG };
}

/** The wort that goes to the transfer: `{ litres, sg }`, each null if unread. */
export function wortAtTransfer(brewLog) {
  const { postBoilL, postBoilSG } = endOfBoil(brewLog);
  return { litres: postBoilL.carried, sg: postBoilSG.carried };
}

function withStage(brewLog, stage, amounts, isNewRemedy) {
  const done = { ...brewLog.corrections?.[stage], ...amounts };
  if (isNewRemedy && stage === "postBoil") {
    done.readBefore = Object.fromEntries(
      Object.entries(endOfBoil(brewLog)).map(
        ([field, { carried, ...reading }]) => [field, reading],
      ),
    );
  }
  return { ...brewLog, corrections: { ...brewLog.corrections, [stage]: done } };
}

/** Sets the amount of a correction; null strikes it out. */
export function withCorrection(brewLog, stage, kind, amount) {
  const isNewRemedy = brewLog.corrections?.[stage]?.[kind] === undefined;
  return withStage(brewLog, stage, { [kind]: amount }, isNewRemedy);
}

/** Records that a remedy was followed, on top of what was already done. */
export function followRemedy(brewLog, stage, kind, amount) {
  // Only sheds the float noise of the sum.
  const total = roundTo(doneAt(brewLog, stage)[kind] + amount, 9);
  return withStage(brewLog, stage, { [kind]: total }, true);
}
