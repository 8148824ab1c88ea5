import { balanceLabel } from "../../../domain/balance.js";
import { colourIn, otherColourUnit } from "../../../domain/colour.js";
import { platoFromSg } from "../../../domain/gravity.js";
import {
  DASH,
  DECIMALS,
  formatChange,
  formatGravity,
  formatNumber,
  formatPercent,
} from "../../../utils/format.js";

function fgNote({ fgOverride, yeast }) {
  if (fgOverride !== null) return "manual";
  return yeast ? "" : "estimado";
}

/** The header's texts: each previewed figure, its note, and its change from the `saved` one. */
export function summaryCells({ recipe, figures }, saved, colourUnit) {
  const cell = (id, label, valueOf, format, decimals) => ({
    id,
    label,
    value: format(valueOf(figures), decimals),
    change: formatChange(valueOf(saved), valueOf(figures), decimals, format),
  });
  const noted = (text) => ({ note: figures.og === null ? "" : text });
  const otherUnit = otherColourUnit(colourUnit);

  return {
    og: {
      ...cell("og", "OG", ({ og }) => og, formatGravity, DECIMALS.gravity),
      ...noted(`${formatNumber(platoFromSg(figures.og))} °P`),
    },
    fg: {
      ...cell("fg", "FG", ({ fg }) => fg, formatGravity, DECIMALS.gravity),
      ...noted(fgNote(recipe)),
    },
    abv: {
      ...cell("abv", "ABV", ({ abv }) => abv, formatPercent, DECIMALS.figure),
      ...noted(figures.abv === null ? "FG > OG" : ""),
    },
    ibu: cell("ibu", "IBU", ({ ibu }) => ibu, formatNumber, DECIMALS.figure),
    colour: {
      ...cell(
        "colour",
        colourUnit,
        ({ srm }) => colourIn(colourUnit, srm),
        formatNumber,
        DECIMALS.figure,
      ),
      ...noted(
        `${formatNumber(colourIn(otherUnit, figures.srm))} ${otherUnit}`,
      ),
    },
    buGu: {
      ...cell("bugu", "BU:GU", ({ buGu }) => buGu, formatNumber, DECIMALS.buGu),
      note: balanceLabel(figures.buGu) ?? DASH,
    },
  };
}
