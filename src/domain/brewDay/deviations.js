import { DECIMALS } from "../../utils/format.js";
import { roundTo } from "../../utils/rounding.js";
import { pointsFromSg } from "../gravity.js";
import { sharePct } from "../recipeFigures.js";

const TOLERANCE_PCT = 5;

/** Judged on the gravities as displayed. */
export const isWithinAPoint = (points, otherPoints) =>
  Math.abs(roundTo(points, 0) - roundTo(otherPoints, 0)) <= 1;

/** The signed gap, or null while it is within the tolerance. */
export function offPlanPct(measured, planned) {
  const gapPct = sharePct(measured - planned, planned);
  return roundTo(Math.abs(gapPct), DECIMALS.figure) > TOLERANCE_PCT
    ? gapPct
    : null;
}

// In points: on SG itself, plain water would be within 5% of most worts.
export const gravityOffPlanPct = (points, plannedPoints) =>
  isWithinAPoint(points, plannedPoints)
    ? null
    : offPlanPct(points, plannedPoints);

/** With no mash, more gravity than any steeped grain holds is extract that went in before the reading. */
export const isExtractInEarly = ({ preBoilL, preBoilSG }, plan) =>
  !plan.hasMash &&
  plan.kettlePointLitres > 0 &&
  preBoilSG !== null &&
  pointsFromSg(preBoilSG) * (preBoilL ?? plan.readings.preBoilL) >
    plan.steepPointLitres;

/** How far each full-kettle reading is past the 5% tolerance; null if it isn't. */
export function fullKettleDeviations(brewLog, plan) {
  const { preBoilL, preBoilSG } = brewLog;
  const isComparable = preBoilSG !== null && !isExtractInEarly(brewLog, plan);
  return {
    volumePct:
      preBoilL === null ? null : offPlanPct(preBoilL, plan.readings.preBoilL),
    gravityPct: isComparable
      ? gravityOffPlanPct(pointsFromSg(preBoilSG), plan.preBoilPoints)
      : null,
  };
}
