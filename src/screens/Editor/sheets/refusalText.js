import {
  DECIMALS,
  formatGravity,
  formatNumber,
  formatTyped,
  withUnit,
} from "../../../utils/format.js";
import { ceilTo, floorTo } from "../../../utils/rounding.js";

const REASONS = {
  noGrist: () =>
    "A conta precisa de um equipamento e de ao menos um fermentável.",
  needsSecondFermentable: () => "Para manter a OG é preciso um segundo malte.",
  noKettleHops: () => "Adicione um lúpulo na panela: dry hop não dá amargor.",
  noBitteringHops: () =>
    "Não há lúpulo de fervura. Adicione um, ou mude todos os da panela.",
  noEffect: () =>
    "O que pode mudar não altera este número. Confira o alfa, a cor ou o potencial.",
  otherHops: ({ othersIbu }) =>
    `Os outros lúpulos sozinhos já dão ${formatNumber(othersIbu)} IBU.`,
  limit: ({ stop: { name, bound, limit } }) =>
    `“${name}” ${bound === "min" ? "ficaria abaixo" : "passaria"} de ${formatTyped(limit[bound])} ${limit.unit}.`,
};

// Rounded inwards, so that either end can be typed and reached.
function reachText(reach, limit, shown) {
  const decimals = limit.isGravity ? DECIMALS.gravity : DECIMALS.figure;
  const min = ceilTo(Math.max(shown(reach.min), limit.min), decimals);
  const max = floorTo(Math.min(shown(reach.max), limit.max), decimals);
  const format = (value) =>
    limit.isGravity
      ? formatGravity(value)
      : withUnit(formatNumber(value), limit.unit);
  if (min > max) return "";
  return max === limit.max
    ? ` O mínimo possível é ${format(min)}.`
    : ` Dá para ir de ${format(min)} a ${format(max)}.`;
}

/** Why a solver refused, and what can be reached within the target's `limit`. */
export const refusalText = (refusal, limit, shown = (value) => value) =>
  REASONS[refusal.reason](refusal) +
  (refusal.reach ? reachText(refusal.reach, limit, shown) : "");
