// 86.25 may be held as 86.2499…; the nudge lets such halves round up.
const FLOAT_NUDGE = 1e-9;

export function roundTo(value, decimals) {
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0.
  return Math.round(value * scale + FLOAT_NUDGE) / scale + 0;
}

export function ceilTo(value, decimals) {
  const scale = 10 ** decimals;
  return Math.ceil(value * scale - FLOAT_NUDGE) / scale + 0;
}

export const floorTo = (value, decimals) => 0 - ceilTo(-value, decimals);

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
