import { LIMITS } from "../../constants/limits.js";
import { clamp } from "../../utils/rounding.js";

const FLOAT_NOISE = 1e-12;

export const FERMENTABLE_AMOUNTS = {
  list: "fermentables",
  field: "kg",
  decimals: 3,
};
export const HOP_AMOUNTS = { list: "hops", field: "grams", decimals: 1 };

/**
 * Every target moves some amounts along a straight line: amount + slope × t.
 * `low` and `high` are the ends within the amounts' limits, each with the
 * ingredient that stops it there.
 */
export function amountLine(recipe, { list, field }, slopeOf) {
  const limit = LIMITS[field];
  let low = { t: -Infinity };
  let high = { t: Infinity };

  for (const item of recipe[list]) {
    const slope = slopeOf(item);
    if (slope === 0) continue;
    const [down, up] = (slope > 0 ? ["min", "max"] : ["max", "min"]).map(
      (bound) => ({
        t: (limit[bound] - item[field]) / slope,
        stop: { name: item.name, bound, limit },
      }),
    );
    if (down.t > low.t) low = down;
    if (up.t < high.t) high = up;
  }

  const moved = (item, t) => {
    const amount = item[field] + slopeOf(item) * t;
    return amount === item[field]
      ? item
      : { ...item, [field]: clamp(amount, limit.min, limit.max) };
  };
  const at = (t) => ({
    ...recipe,
    [list]: recipe[list].map((item) => moved(item, t)),
  });
  return { at, low, high };
}

export const refuse = (reason, details) => ({
  refusal: { reason, ...details },
});

/**
 * The recipe at `t`, or a refusal naming the ingredient in the way and the
 * `reach` of the figure, which `figureAt` gives for each end of the line.
 */
export function settleAt(line, t, figureAt) {
  const { low, high } = line;
  const slack = FLOAT_NOISE * (high.t - low.t);
  if (t >= low.t - slack && t <= high.t + slack) return { recipe: line.at(t) };

  const ends = [figureAt(low.t), figureAt(high.t)];
  return refuse("limit", {
    stop: (t < low.t ? low : high).stop,
    reach:
      low.t <= high.t
        ? { min: Math.min(...ends), max: Math.max(...ends) }
        : null,
  });
}

/**
 * Finds where `measure`, which must be linear along the line, equals `wanted`.
 * Measuring both ends with the forward formulas spares us their inverses.
 */
export function solveAlong(line, { measure, wanted, figure = measure }) {
  const { at, low, high } = line;
  if (!(Number.isFinite(low.t) && low.t < high.t)) return refuse("noEffect");

  const atLow = measure(at(low.t));
  const rise = measure(at(high.t)) - atLow;
  if (Math.abs(rise) <= FLOAT_NOISE * Math.abs(atLow))
    return refuse("noEffect");

  const t = low.t + ((wanted - atLow) / rise) * (high.t - low.t);
  return settleAt(line, t, (end) => figure(at(end)));
}
