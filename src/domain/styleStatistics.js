import {
  DECIMALS,
  formatGravity,
  formatNumber,
  formatPercent,
} from "../utils/format.js";
import { colourIn } from "./colour.js";

/**
 * A style's five ranges, each with the recipe's value if `figures` are given,
 * and colour in the brewer's unit. Empty when they vary with the base style.
 */
export function styleStatistics(style, colourUnit, figures) {
  if (!style.og) return [];
  const gravity = { decimals: DECIMALS.gravity, format: formatGravity };
  const plain = { decimals: DECIMALS.figure, format: formatNumber };
  return [
    { key: "og", label: "OG", ...gravity },
    { key: "fg", label: "FG", ...gravity },
    { key: "ibu", label: "IBU", ...plain },
    { key: "srm", label: colourUnit, ...plain },
    { key: "abv", label: "ABV", ...plain, format: formatPercent },
  ].map((statistic) => {
    const { key } = statistic;
    const convert = (value) =>
      key === "srm" ? colourIn(colourUnit, value) : value;
    return {
      ...statistic,
      range: style[key].map(convert),
      value: convert(figures?.[key] ?? null),
    };
  });
}

export const rangeText = ({ range, format }) =>
  `${format(range[0])} a ${format(range[1])}`;

export const typicalSrm = ({ srm }) => (srm ? (srm[0] + srm[1]) / 2 : null);
