import { DECIMALS } from "../utils/format.js";
import { clamp, roundTo } from "../utils/rounding.js";

// Four equal bands, which meet at the labels' boundaries.
const GAUGE = { min: 0.2, max: 1 };

export function balanceLabel(buGu) {
  if (buGu === null) return null;
  const shown = roundTo(buGu, DECIMALS.buGu);
  if (shown < 0.4) return "maltada";
  if (shown < 0.6) return "equilibrada";
  return shown <= 0.8 ? "lupulada" : "muito amarga";
}

/** From 0 (all malt) to 1 (all hops). */
export const balancePosition = (buGu) =>
  buGu === null
    ? null
    : clamp((buGu - GAUGE.min) / (GAUGE.max - GAUGE.min), 0, 1);
