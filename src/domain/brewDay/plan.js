import { DECIMALS } from "../../utils/format.js";
import { roundTo } from "../../utils/rounding.js";
import { extraction, gristAt, sgFromPoints } from "../gravity.js";
import { sharePct } from "../recipeFigures.js";
import { recipeVolumes } from "../volumes.js";

export const isAbove100 = (pct) =>
  pct !== null && roundTo(pct, DECIMALS.figure) > 100;

/**
 * Whether a yield or an efficiency claims more extract than the grain holds.
 * Both divide by the mashed potential alone, so steeped grain can honestly
 * take them past 100%.
 */
export const exceedsGrain = (pct, { mashPointLitres, steepPointLitres }) =>
  pct !== null &&
  isAbove100((pct * mashPointLitres) / (mashPointLitres + steepPointLitres));

/**
 * What brew day should look like; null without a profile or a batch. Grain is
 * in the wort at the full-kettle reading, sugar and extract go in after it,
 * and fruit goes into the fermenter.
 */
export function brewPlan(recipe, equipment) {
  const volumes = recipeVolumes(recipe, equipment);
  if (!volumes) return null;
  const { batchL, preBoilL, postBoilL, fermenterL } = volumes;

  const [mash, steep, kettle, fermenter] = [
    "mash",
    "steep",
    "kettle",
    "fermenter",
  ].map((stage) => {
    const grist = gristAt(stage, recipe.fermentables);
    const extracted =
      grist.pointLitres * extraction(stage, equipment.efficiencyPct);
    return { ...grist, points: extracted / batchL };
  });

  const grainPoints = mash.points + steep.points;
  const preBoilPoints = (grainPoints * postBoilL) / preBoilL;
  const targetPoints = grainPoints + kettle.points;
  const potentials = {
    mashPointLitres: mash.pointLitres,
    steepPointLitres: steep.pointLitres,
    kettlePointLitres: kettle.pointLitres,
  };
  const yieldPct = sharePct(grainPoints * postBoilL, mash.pointLitres);
  const plannedSg = (points) =>
    recipe.fermentables.length > 0 ? sgFromPoints(points) : null;

  return {
    ...potentials,
    hasMash: mash.kg > 0,
    steepPoints: steep.points,
    fermenterPoints: fermenter.points,
    preBoilPoints,
    targetPoints,
    // Below the target when there is sugar, since it also sweetens the losses.
    onPlanPoints: grainPoints + kettle.pointLitres / postBoilL,
    boilMin: recipe.boilMin,
    boilOffLph: equipment.boilOffLph,
    hopAbsorbedL: volumes.hopAbsorbedL,
    readings: {
      preBoilL,
      preBoilSG: plannedSg(preBoilPoints),
      postBoilL,
      postBoilSG: plannedSg(targetPoints),
      fermenterL,
    },
    yieldPct,
    efficiencyPct: sharePct(grainPoints * fermenterL, mash.pointLitres),
    fitsProfile: !exceedsGrain(yieldPct, potentials),
  };
}
