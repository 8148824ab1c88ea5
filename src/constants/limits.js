/**
 * What each numeric field accepts. `groupsThousands` marks the units in which
 * "1.200" could be a thousand and two hundred as well as one point two.
 */
const litres = (min, max) => ({ min, max, unit: "L", groupsThousands: true });
const grams = (min, max) => ({ min, max, unit: "g", groupsThousands: true });
const percent = (min, max) => ({ min, max, unit: "%" });
const litresPerKg = (min, max) => ({ min, max, unit: "L/kg" });
const sg = { min: 0.99, max: 1.2, unit: "SG", isGravity: true };

export const LIMITS = {
  batchL: litres(1, 2000),
  minutes: { min: 0, max: 240, unit: "min", isWhole: true },
  sg,

  kg: { min: 0.001, max: 1000, unit: "kg" },
  potentialPct: { ...percent(0, 100), isPotential: true },
  ebc: { min: 0, max: 3000, unit: "EBC", groupsThousands: true },
  grams: grams(0.1, 10000),
  alphaPct: percent(0, 30),
  tempC: { min: 50, max: 100, unit: "°C" },
  attenuationPct: percent(0, 100),

  efficiencyPct: percent(1, 100),
  boilOffLph: { ...litres(0, 500), unit: "L/h" },
  deadSpaceL: litres(0, 500),
  fermenterLossL: litres(0, 500),
  grainAbsLpkg: litresPerKg(0, 5),
  mashRatioLpkg: litresPerKg(1, 10),
  hopAbsLpkg: litresPerKg(0, 20),

  measuredL: litres(0.1, 5000),
  brix: { min: 0, max: 45, unit: "°Brix" },
  brixFactor: { min: 0.8, max: 1.2, unit: "" },
  sampleTempC: { min: 0, max: 100, unit: "°C" },
  sugarG: grams(0, 500000),
  waterL: litres(0, 5000),

  targetOg: { ...sg, min: 1.001 },
  targetIbu: { min: 0, max: 1000, unit: "IBU" },
  targetSrm: { min: 0, max: 1500, unit: "SRM", groupsThousands: true },
  sharePct: percent(0, 100),
};

export const optional = (limit) => ({ ...limit, isOptional: true });

export const isWithin = (value, { min, max }) => value >= min && value <= max;

export const MAX_NAME_CHARACTERS = 80;
export const MAX_INGREDIENTS_PER_LIST = 100;
export const MAX_HISTORY_PER_KIND = 200;
