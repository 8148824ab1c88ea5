import { bignessFactor, hopIbu } from "./bitterness.js";
import { ebcFromSrm, maltColourUnits, srmFromMcu } from "./colour.js";
import {
  ASSUMED_ATTENUATION_PCT,
  abvPct,
  unfermentedFraction,
} from "./fermentation.js";
import { gravityPoints, sgFromPoints } from "./gravity.js";

const unknownFigures = ({ fermentables, hops }) => ({
  og: null,
  fg: null,
  abv: null,
  ibu: null,
  srm: null,
  ebc: null,
  buGu: null,
  points: null,
  mcu: null,
  boilIbu: null,
  afterBoilIbu: null,
  totalKg: fermentables.reduce((sum, { kg }) => sum + kg, 0),
  fermentables: fermentables.map(({ kg }) => ({ kg, points: null, mcu: null })),
  hopIbus: hops.map(() => null),
});

/**
 * The recipe's planned figures, unrounded; null where one can't be computed.
 * `fermentables` and `hopIbus` follow the order of the recipe's lists.
 */
export function recipeFigures(recipe, equipment) {
  const { batchL } = recipe;
  if (!equipment || !(batchL > 0) || recipe.fermentables.length === 0) {
    return unknownFigures(recipe);
  }
  const attenuationPct =
    recipe.yeast?.attenuationPct ?? ASSUMED_ATTENUATION_PCT;

  let totalKg = 0;
  let points = 0;
  let finalPoints = 0;
  let mcu = 0;
  const fermentables = recipe.fermentables.map((item) => {
    const own = {
      kg: item.kg,
      points: gravityPoints(item, equipment.efficiencyPct, batchL),
      mcu: maltColourUnits(item, batchL),
    };
    totalKg += own.kg;
    points += own.points;
    finalPoints += own.points * unfermentedFraction(item, attenuationPct);
    mcu += own.mcu;
    return own;
  });

  const og = sgFromPoints(points);
  const bigness = bignessFactor(og);
  let boilIbu = 0;
  let afterBoilIbu = 0;
  const hopIbus = recipe.hops.map((hop) => {
    const ownIbu = hopIbu(hop, bigness, batchL);
    if (hop.use === "boil") boilIbu += ownIbu;
    else afterBoilIbu += ownIbu;
    return ownIbu;
  });

  const fg = recipe.fgOverride ?? sgFromPoints(finalPoints);
  const ibu = boilIbu + afterBoilIbu;
  const srm = srmFromMcu(mcu);
  return {
    og,
    fg,
    abv: abvPct(og, fg),
    ibu,
    srm,
    ebc: ebcFromSrm(srm),
    buGu: points > 0 ? ibu / points : null,
    points,
    mcu,
    boilIbu,
    afterBoilIbu,
    totalKg,
    fermentables,
    hopIbus,
  };
}

export const sharePct = (part, whole) =>
  whole > 0 ? (part / whole) * 100 : null;

/** What the fermentable at `index` gives, against the whole grist. */
export function fermentableShares(figures, index) {
  const { kg, points, mcu } = figures.fermentables[index];
  return {
    points,
    weightPct: sharePct(kg, figures.totalKg),
    pointsPct: sharePct(points, figures.points),
    colourPct: sharePct(mcu, figures.mcu),
  };
}
