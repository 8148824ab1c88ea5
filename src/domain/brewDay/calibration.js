import { LIMITS, isWithin } from "../../constants/limits.js";
import { roundTo } from "../../utils/rounding.js";
import { sharePct } from "../recipeFigures.js";
import { boiledOffL, recipeVolumes } from "../volumes.js";
import { contradictions } from "./contradictions.js";
import { totalDone } from "./corrections.js";
import { brewPlan } from "./plan.js";
import { measuredExtract } from "./results.js";

const PROFILE_DECIMALS = 2;

function measuredBoilOffLph(brewLog, postBoilL, boilMin) {
  if (brewLog.preBoilL === null || postBoilL === null) return null;
  const lostL = brewLog.preBoilL + totalDone(brewLog, "waterL") - postBoilL;
  return lostL / boiledOffL(1, boilMin + totalDone(brewLog, "extraMin"));
}

const measuredDeadSpaceL = ({ fermenterL }, postBoilL, hopAbsorbedL) =>
  fermenterL === null || postBoilL === null
    ? null
    : postBoilL - fermenterL - hopAbsorbedL;

// The efficiency at which `profile` plans the extract that was measured.
function measuredEfficiencyPct(recipe, profile, pointLitres, plan) {
  if (pointLitres === null) return null;
  const grainPoints = pointLitres / recipeVolumes(recipe, profile).postBoilL;
  return sharePct(
    (grainPoints - plan.steepPoints) * recipe.batchL,
    plan.mashPointLitres,
  );
}

/**
 * The profile figures that this brew measured, without those missing or out of
 * limits. Null when there is none, or the readings can't all be true.
 */
export function calibration(recipe, equipment) {
  const { brewLog } = recipe;
  const plan = brewPlan(recipe, equipment);
  if (!plan || contradictions(brewLog, plan).length > 0) return null;
  const { transfer, netPointLitres, preBoilPointLitres } = measuredExtract(
    brewLog,
    plan,
  );

  const figures = {};
  const offer = (field, measured) => {
    if (measured === null) return;
    const rounded = roundTo(measured, PROFILE_DECIMALS);
    if (!isWithin(rounded, LIMITS[field])) return;
    const isUnchanged =
      roundTo(measured - equipment[field], PROFILE_DECIMALS) === 0;
    figures[field] = isUnchanged ? equipment[field] : rounded;
  };

  offer(
    "boilOffLph",
    measuredBoilOffLph(brewLog, transfer.litres, recipe.boilMin),
  );
  offer(
    "deadSpaceL",
    measuredDeadSpaceL(brewLog, transfer.litres, plan.hopAbsorbedL),
  );
  offer(
    "efficiencyPct",
    measuredEfficiencyPct(
      recipe,
      { ...equipment, ...figures },
      netPointLitres ?? preBoilPointLitres,
      plan,
    ),
  );
  return Object.keys(figures).length > 0 ? figures : null;
}
