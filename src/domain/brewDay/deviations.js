import { DECIMALS } from "../../utils/format.js";
import { roundTo } from "../../utils/rounding.js";
import { pointsFromSg } from "../gravity.js";
import { sharePct } from "../recipeFigures.js";

const TOLERANCE_PCT = 5;

/** Judged on the gravities as displayed. */
export const isWithinAPoint = (points, otherPoints) =>
  Math.abs(roundTo(points, 0) - roundTo(otherPoints, 0)) <= 1;

// The signed gap, or null while it is within the tolerance.
function offPlanPct(measured, planned) {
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

/** How far each full-kettle reading is past the 5% tolerance; null if it isn't. */
export const fullKettleDeviations = ({ preBoilL, preBoilSG }, plan) => ({
  volumePct:
    preBoilL === null ? null : offPlanPct(preBoilL, plan.readings.preBoilL),
  gravityPct:
    preBoilSG === null
      ? null
      : gravityOffPlanPct(pointsFromSg(preBoilSG), plan.preBoilPoints),
});
