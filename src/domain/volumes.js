import { DECIMALS } from "../utils/format.js";
import { roundTo } from "../utils/rounding.js";
import { isKettleHop } from "./bitterness.js";
import { gristAt } from "./gravity.js";

export const boiledOffL = (boilOffLph, minutes) => (boilOffLph * minutes) / 60;

/** Every volume from the tap to the batch; null without a profile or a batch. */
export function recipeVolumes(recipe, equipment) {
  const { batchL, boilMin, fermentables, hops } = recipe;
  if (!equipment || !(batchL > 0)) return null;
  const { fermenterLossL, deadSpaceL } = equipment;

  const mashedKg = gristAt("mash", fermentables).kg;
  const grainKg = mashedKg + gristAt("steep", fermentables).kg;
  const kettleHopKg =
    hops.filter(isKettleHop).reduce((sum, { grams }) => sum + grams, 0) / 1000;

  const hopAbsorbedL = kettleHopKg * equipment.hopAbsLpkg;
  const grainAbsorbedL = grainKg * equipment.grainAbsLpkg;
  const boilOffL = boiledOffL(equipment.boilOffLph, boilMin);

  const fermenterL = batchL + fermenterLossL;
  const postBoilL = fermenterL + deadSpaceL + hopAbsorbedL;
  const preBoilL = postBoilL + boilOffL;
  const totalWaterL = preBoilL + grainAbsorbedL;
  const mashWaterL = mashedKg * equipment.mashRatioLpkg;
  const spargeWaterL = Math.max(0, totalWaterL - mashWaterL);

  return {
    mashWaterL,
    spargeWaterL,
    hasSparge: roundTo(spargeWaterL, DECIMALS.figure) > 0,
    excessMashWaterL: Math.max(0, mashWaterL - totalWaterL),
    totalWaterL,
    grainAbsorbedL,
    preBoilL,
    boilOffL,
    postBoilL,
    hopAbsorbedL,
    deadSpaceL,
    fermenterL,
    fermenterLossL,
    batchL,
  };
}
