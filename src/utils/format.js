import { roundTo } from "./rounding.js";

export const DASH = "—";

/** Decimals shown. Boundaries are judged on the same rounding. */
export const DECIMALS = { gravity: 3, figure: 1, buGu: 2 };

const withComma = (text) => text.replace(".", ",");

const toFixed = (value, decimals) =>
  Number.isFinite(value) ? roundTo(value, decimals).toFixed(decimals) : DASH;

export const formatGravity = (sg) => toFixed(sg, DECIMALS.gravity);

export const formatNumber = (value, decimals = DECIMALS.figure) =>
  withComma(toFixed(value, decimals));

export function withUnit(text, unit) {
  if (text === DASH || !unit) return text;
  return unit === "%" ? `${text}%` : `${text} ${unit}`;
}

export const formatPercent = (pct, decimals) =>
  withUnit(formatNumber(pct, decimals), "%");

export const formatLitres = (litres) => withUnit(formatNumber(litres), "L");

/** A value the brewer typed, with every digit it had. */
export function formatTyped(value, { isGravity = false } = {}) {
  if (value == null) return "";
  if (!isGravity) return withComma(String(value));
  const padded = formatGravity(value);
  return Number(padded) === value ? padded : String(value);
}

/** How far a shown figure moves, such as "+13,1"; empty when it doesn't. */
export function formatChange(before, after, decimals, format) {
  if (before === null || after === null) return "";
  const change = roundTo(after, decimals) - roundTo(before, decimals);
  if (change === 0) return "";
  return `${change > 0 ? "+" : "−"}${format(Math.abs(change), decimals)}`;
}

export const formatCount = (count, singular, plural) =>
  `${count} ${count === 1 ? singular : plural}`;

export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");
