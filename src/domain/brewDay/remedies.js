import { clamp, roundTo } from "../../utils/rounding.js";
import { pointsFromSg, sgFromPoints } from "../gravity.js";
import { boiledOffL } from "../volumes.js";
import { contradictions } from "./contradictions.js";
import {
  CORRECTION_KINDS,
  SUGAR_POINT_LITRES_PER_G,
  doneAt,
  totalDone,
  wortAtTransfer,
} from "./corrections.js";
import {
  gravityOffPlanPct,
  isExtractInEarly,
  isWithinAPoint,
  offPlanPct,
} from "./deviations.js";

// Past these a remedy would spoil the beer.
const MAX_EXTRA_BOIL_MIN = 60;
const MAX_SUGAR_FRACTION = 0.15;

function remediesFor({ pointLitres, litres }, canBoil, brewLog, plan) {
  const litresAtTarget = pointLitres / plan.targetPoints;
  if (litresAtTarget > litres) {
    return [
      {
        kind: "waterL",
        amount: litresAtTarget - litres,
        finalL: litresAtTarget,
      },
    ];
  }

  const remedies = [];
  const extraMin = (litres - litresAtTarget) / boiledOffL(plan.boilOffLph, 1);
  const allExtraMin = roundTo(extraMin + totalDone(brewLog, "extraMin"), 0);
  if (canBoil && litresAtTarget > 0 && allExtraMin <= MAX_EXTRA_BOIL_MIN) {
    remedies.push({
      kind: "extraMin",
      amount: extraMin,
      finalL: litresAtTarget,
    });
  }

  const targetPointLitres = plan.targetPoints * litres;
  const sugarG = (targetPointLitres - pointLitres) / SUGAR_POINT_LITRES_PER_G;
  const allSugarG = sugarG + totalDone(brewLog, "sugarG");
  if (
    allSugarG * SUGAR_POINT_LITRES_PER_G <=
    MAX_SUGAR_FRACTION * targetPointLitres
  ) {
    remedies.push({ kind: "sugarG", amount: sugarG, finalL: litres });
  }
  return remedies;
}

// No advice is drawn from a reading that one of these puts in doubt.
const DOUBTS = {
  preBoil: ["yieldAbove100"],
  postBoil: [
    "extractGained",
    "extractLost",
    "postBoilAboveGrain",
    "postBoilBelowSugar",
  ],
};

function outlook(wort, stage, brewLog, plan) {
  const points = wort.pointLitres / wort.litres;
  const isOnTarget = isWithinAPoint(points, plan.targetPoints);
  const isLow = !isOnTarget && points < plan.targetPoints;
  const isOpen =
    !isOnTarget &&
    !contradictions(brewLog, plan).some((name) => DOUBTS[stage].includes(name));
  const remedies = isOpen
    ? remediesFor(wort, stage === "preBoil", brewLog, plan)
    : [];
  const done = doneAt(brewLog, stage);

  return {
    sg: sgFromPoints(points),
    og: sgFromPoints(points + plan.fermenterPoints),
    litres: wort.litres,
    isOnTarget,
    // The next stage has been read, so it is too late to follow a remedy.
    isPast: brewLog[stage === "preBoil" ? "postBoilSG" : "measuredFG"] !== null,
    isBeyondRemedy: isOpen && isLow && remedies.length === 0,
    // The brew went as planned, and falls short only by the sugar in the losses.
    isLowFromLosses:
      isLow &&
      offPlanPct(wort.litres, plan.readings.postBoilL) === null &&
      (points >= plan.onPlanPoints ||
        isWithinAPoint(points, plan.onPlanPoints)),
    remedies: remedies
      .map((remedy) => ({
        ...remedy,
        measuredOut: roundTo(
          remedy.amount,
          CORRECTION_KINDS[remedy.kind].decimals,
        ),
      }))
      .filter(
        ({ kind, measuredOut }) =>
          measuredOut > 0 &&
          measuredOut + done[kind] <= CORRECTION_KINDS[kind].limit.max,
      ),
  };
}

/** Where the full kettle is heading, with what was done since, and how to hit the target. */
export function preBoilOutlook(brewLog, plan) {
  const { preBoilL, preBoilSG } = brewLog;
  // Extract that is already in must not count twice, and plain water needs no reading.
  const assumesPlan =
    isExtractInEarly(brewLog, plan) || plan.preBoilPoints === 0;
  if (
    preBoilL === null ||
    (preBoilSG === null && !assumesPlan) ||
    plan.targetPoints === 0
  )
    return null;
  const grainPoints = assumesPlan
    ? plan.preBoilPoints
    : pointsFromSg(preBoilSG);

  const { extraMin, sugarG, waterL } = doneAt(brewLog, "preBoil");
  const litres =
    preBoilL + waterL - boiledOffL(plan.boilOffLph, plan.boilMin + extraMin);
  const pointLitres =
    grainPoints * preBoilL +
    plan.kettlePointLitres +
    sugarG * SUGAR_POINT_LITRES_PER_G;
  if (litres <= 0 || pointLitres < 0) return null;
  return outlook({ pointLitres, litres }, "preBoil", brewLog, plan);
}

/** The same after the boil. `offPlanPct` is set only past the 5% tolerance. */
export function postBoilOutlook(brewLog, plan) {
  const { litres, sg } = wortAtTransfer(brewLog);
  if (!litres || sg === null || plan.targetPoints === 0) return null;

  const points = pointsFromSg(sg);
  // Anywhere between the wort on plan and the target is no cause for alarm.
  const nearestPlanned = clamp(points, plan.onPlanPoints, plan.targetPoints);
  return {
    ...outlook(
      { pointLitres: points * litres, litres },
      "postBoil",
      brewLog,
      plan,
    ),
    offPlanPct: gravityOffPlanPct(points, nearestPlanned),
  };
}

export const OUTLOOKS = { preBoil: preBoilOutlook, postBoil: postBoilOutlook };
