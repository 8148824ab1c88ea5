import { mcuFromSrm } from "../colour.js";
import { fermentableShares, recipeFigures } from "../recipeFigures.js";
import { FERMENTABLE_AMOUNTS, amountLine, refuse, solveAlong } from "./line.js";

/** Scales all fermentables, in proportion. */
export function solveOg(recipe, equipment, og) {
  if (recipeFigures(recipe, equipment).og === null) return refuse("noGrist");
  return solveAlong(
    amountLine(recipe, FERMENTABLE_AMOUNTS, ({ kg }) => kg),
    {
      measure: (tried) => recipeFigures(tried, equipment).og,
      wanted: og,
    },
  );
}

// One fermentable gains exactly the points that the others, in proportion, lose.
function solveHoldingOg(recipe, equipment, id, { measure, wanted, figure }) {
  const figures = recipeFigures(recipe, equipment);
  if (figures.og === null) return refuse("noGrist");
  if (recipe.fermentables.length < 2) return refuse("needsSecondFermentable");

  const index = recipe.fermentables.findIndex((item) => item.id === id);
  const ownPoints = figures.fermentables[index].points;
  const otherPoints = figures.points - ownPoints;
  const line = amountLine(
    recipe,
    FERMENTABLE_AMOUNTS,
    (item) => item.kg * (item.id === id ? otherPoints : -ownPoints),
  );
  return solveAlong(line, {
    measure: (tried) => measure(recipeFigures(tried, equipment), index),
    wanted,
    figure: (tried) => figure(recipeFigures(tried, equipment), index),
  });
}

export const solveColour = (recipe, equipment, srm, fermentableId) =>
  solveHoldingOg(recipe, equipment, fermentableId, {
    measure: (figures) => figures.mcu,
    wanted: mcuFromSrm(srm),
    figure: (figures) => figures.srm,
  });

export const solveWeightShare = (recipe, equipment, weightPct, fermentableId) =>
  solveHoldingOg(recipe, equipment, fermentableId, {
    // The share is a ratio; the kilos by which it is missed are linear.
    measure: (figures, index) =>
      figures.fermentables[index].kg - (figures.totalKg * weightPct) / 100,
    wanted: 0,
    figure: (figures, index) => fermentableShares(figures, index).weightPct,
  });

/** Of those darker than the grist's average, the one that gives the most colour. */
export function mainColourSource(fermentables) {
  const colourOf = ({ kg, ebc }) => kg * ebc;
  const sum = (valueOf) =>
    fermentables.reduce((total, item) => total + valueOf(item), 0);
  const averageEbc = sum(colourOf) / sum(({ kg }) => kg);
  const darker = fermentables.filter(({ ebc }) => ebc > averageEbc);
  darker.sort((a, b) => colourOf(b) - colourOf(a));
  return darker[0] ?? fermentables[0] ?? null;
}
