import { clamp } from "../utils/rounding.js";

const BOILING_C = 100;
export const ASSUMED_STAND_C = 80;
const HALVING_STEP_C = 10;
const LEAF_FACTOR = 0.9;
const BITTERING_FROM_MIN = 30;

export const isKettleHop = ({ use }) => use !== "dryhop";
export const isFlameOff = ({ use }) => use === "late" || use === "whirlpool";

// Tinseth: utilisation = bigness factor × boil time factor.
export const bignessFactor = (sg) => 1.65 * 0.000125 ** (sg - 1);
const boilTimeFactor = (minutes) => (1 - Math.exp(-0.04 * minutes)) / 4.15;

/** The temperature at which a kettle hop steeps. */
export const hopTempC = (hop) =>
  isFlameOff(hop) ? (hop.tempC ?? ASSUMED_STAND_C) : BOILING_C;

// The late-hop model: utilisation halves for every 10 °C below the boil.
const temperatureFactor = (tempC) =>
  clamp(2 ** ((tempC - BOILING_C) / HALVING_STEP_C), 0, 1);

/** `bigness` is the wort's `bignessFactor`, which all its hops share. */
export function hopIbu(hop, bigness, batchL) {
  if (!isKettleHop(hop)) return 0;
  const utilisation =
    bigness *
    boilTimeFactor(hop.minutes) *
    (isFlameOff(hop) ? temperatureFactor(hopTempC(hop)) : 1) *
    (hop.form === "leaf" ? LEAF_FACTOR : 1);
  return (utilisation * (hop.alphaPct / 100) * hop.grams * 1000) / batchL;
}

/** Boil additions of 30 minutes or more; failing those, the longest. */
export function bitteringHops(hops) {
  const boiled = hops.filter(({ use }) => use === "boil");
  const longestMin = Math.max(...boiled.map(({ minutes }) => minutes));
  const fromMin = Math.min(BITTERING_FROM_MIN, longestMin);
  return boiled.filter(({ minutes }) => minutes >= fromMin);
}

/** Hops that boil briefly or not at all, in the kettle and in the fermenter. */
export function aromaGramsPerLitre({ hops, batchL }) {
  if (!(batchL > 0)) return { total: null, kettle: null, dryHop: null };
  const dose = { total: 0, kettle: 0, dryHop: 0 };
  for (const hop of hops) {
    if (hop.use === "boil" && hop.minutes >= BITTERING_FROM_MIN) continue;
    dose.total += hop.grams / batchL;
    dose[isKettleHop(hop) ? "kettle" : "dryHop"] += hop.grams / batchL;
  }
  return dose;
}

/** "longerThanBoil", "neverBoils", "neverStands" or null. */
export function hopTimingDoubt({ use, minutes }, boilMin) {
  if (use !== "boil")
    return isFlameOff({ use }) && minutes === 0 ? "neverStands" : null;
  if (minutes > boilMin) return "longerThanBoil";
  return minutes === 0 ? "neverBoils" : null;
}
