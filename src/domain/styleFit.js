import { clamp, roundTo } from "../utils/rounding.js";

/** The part of the bar that the style's range takes. */
export const RANGE_SPAN = { start: 0.25, end: 0.75 };
// A value just outside must also look outside.
const OUTSIDE_GAP = 0.03;

/** A figure against a style's range, as displayed: its verdict and its place on the bar (0–1). */
export function styleFit(value, range, decimals) {
  if (value === null) return { verdict: null, position: null };
  const [shown, min, max] = [value, ...range].map((n) => roundTo(n, decimals));
  const { start, end } = RANGE_SPAN;
  const position = start + ((shown - min) / (max - min)) * (end - start);

  if (shown < min) {
    return {
      verdict: "below",
      position: clamp(position, 0, start - OUTSIDE_GAP),
    };
  }
  if (shown > max) {
    return {
      verdict: "above",
      position: clamp(position, end + OUTSIDE_GAP, 1),
    };
  }
  return { verdict: "inside", position };
}
