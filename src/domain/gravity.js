// Pure sucrose, in points per pound per gallon and per kilo per litre.
const SUCROSE_PPG = 46;
export const POINT_LITRES_PER_KG = 384;
const STEEPED_EXTRACTION = 0.5;

export const potentialPctFromPpg = (ppg) => (ppg / SUCROSE_PPG) * 100;

export const pointsFromSg = (sg) => (sg - 1) * 1000;
export const sgFromPoints = (points) => 1 + points / 1000;

/** Where a fermentable enters the brew: "mash", "steep", "kettle" or "fermenter". */
export function entryStage({ type, mashed }) {
  if (type === "sugar" || type === "extract") return "kettle";
  if (mashed) return "mash";
  return type === "grain" ? "steep" : "fermenter";
}

/** The part of its potential that a fermentable gives up at each stage. */
export function extraction(stage, efficiencyPct) {
  if (stage === "mash") return efficiencyPct / 100;
  return stage === "steep" ? STEEPED_EXTRACTION : 1;
}

const potentialPointLitres = ({ kg, potentialPct }) =>
  kg * (potentialPct / 100) * POINT_LITRES_PER_KG;

export const gravityPoints = (fermentable, efficiencyPct, batchL) =>
  (potentialPointLitres(fermentable) *
    extraction(entryStage(fermentable), efficiencyPct)) /
  batchL;

/** Weight and potential of the fermentables that enter at one stage. */
export function gristAt(stage, fermentables) {
  const total = { kg: 0, pointLitres: 0 };
  for (const fermentable of fermentables) {
    if (entryStage(fermentable) !== stage) continue;
    total.kg += fermentable.kg;
    total.pointLitres += potentialPointLitres(fermentable);
  }
  return total;
}

// SG = 1 + °P ÷ (258.6 − 227.1 × °P ÷ 258.2), and its exact inverse.
const PLATO_BASE = 258.6;
const PLATO_SLOPE = 227.1 / 258.2;

export const sgFromPlato = (plato) =>
  1 + plato / (PLATO_BASE - PLATO_SLOPE * plato);

export const platoFromSg = (sg) =>
  (PLATO_BASE * (sg - 1)) / (1 + PLATO_SLOPE * (sg - 1));
