import { LIMITS, isWithin } from "../constants/limits.js";
import { ceilTo, floorTo, roundTo } from "../utils/rounding.js";

// [amounts up to here, move by this much]
const LADDERS = {
  kg: [
    [0.1, 0.01],
    [1, 0.05],
    [10, 0.1],
    [50, 0.5],
    [200, 1],
    [Infinity, 5],
  ],
  grams: [
    [5, 0.5],
    [50, 1],
    [200, 5],
    [1000, 10],
    [Infinity, 50],
  ],
  attenuationPct: [[Infinity, 1]],
};

/** The next round amount up (1) or down (-1); the same one at its limit. */
export function stepAmount(amount, direction, field) {
  const isUp = direction > 0;
  // A boundary belongs to the rung being entered, so that + then − returns.
  const [, step] = LADDERS[field].find(([upTo]) =>
    isUp ? amount < upTo : amount <= upTo,
  );
  const rung = (isUp ? floorTo : ceilTo)(amount / step, 0) + direction;
  const next = roundTo(rung * step, 3);
  return isWithin(next, LIMITS[field]) ? next : amount;
}
