import { isWithin } from "../constants/limits.js";
import { formatNumber, formatTyped, withUnit } from "../utils/format.js";
import { potentialPctFromPpg } from "./gravity.js";

const MAX_CHARACTERS = 40;
// Anything smaller would reopen in exponent notation.
const SMALLEST_NON_ZERO = 0.000001;

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const GROUPED = [
  { shape: /^[1-9]\d{0,2}(\.\d{3})+,\d*$/, mark: /\./g },
  { shape: /^[1-9]\d{0,2}(,\d{3})+\.\d*$/, mark: /,/g },
  { shape: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, mark: / /g },
];
// Other apps give a malt's potential as a gravity, 1.001 to 1.046.
const POTENTIAL_AS_GRAVITY = /^1[.,]?0(0[1-9]|[1-3]\d|4[0-6])$/;
const GRAVITY_WITHOUT_POINT = /^\d{2,4}$/;

function withoutUnit(text, unit) {
  const hasUnit = unit && text.toLowerCase().endsWith(unit.toLowerCase());
  return (hasUnit && text.slice(0, -unit.length).trim()) || text;
}

function withoutGrouping(text) {
  const grouping = GROUPED.find(({ shape }) => shape.test(text));
  return grouping ? text.replace(grouping.mark, "") : text;
}

function rangeMessage(limit) {
  const range = `${formatTyped(limit.min, limit)} a ${formatTyped(limit.max, limit)}`;
  const message = `Use de ${limit.isGravity ? range : withUnit(range, limit.unit)}`;
  return limit.alternative ? `${message}, ${limit.alternative}` : message;
}

/**
 * Reads a field's text against its limit: `{ value }` or `{ error }`.
 * `isUnfinished` marks an error that more typing could cure, as "0" on the way
 * to "0,5".
 */
export function parseNumber(typed, limit) {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_CHARACTERS) return { error: "Número longo demais" };
  const text = withoutUnit(trimmed.normalize("NFKC"), limit.unit);

  if (text === "" && limit.isOptional) return { value: null };
  if (/^[.,]?$/.test(text)) {
    return { error: "Informe um número", isUnfinished: true };
  }
  if (/^[-−][\d.,]+$/.test(text)) return { error: rangeMessage(limit) };
  if (limit.groupsThousands && POINT_OR_THOUSANDS.test(text)) {
    const readings = `${text.replace(".", "")} ou ${formatTyped(Number(text))}`;
    return { error: `O ponto deixa dúvida: digite ${readings}` };
  }

  const digits = withoutGrouping(text);
  if (/[^\d.,]/.test(digits)) return { error: "Use só números e vírgula" };
  if (!PLAIN.test(digits)) return { error: "Use só uma vírgula ou um ponto" };

  const number = Number(digits.replace(",", "."));
  const value =
    limit.isGravity && GRAVITY_WITHOUT_POINT.test(digits)
      ? number / 1000
      : number;

  if (limit.isPotential && POTENTIAL_AS_GRAVITY.test(digits)) {
    const pct = formatNumber(potentialPctFromPpg(Number(digits.slice(-2))));
    return { error: `Isso está em SG: em porcentagem, digite ${pct}` };
  }
  if (!isWithin(value, limit)) {
    return { error: rangeMessage(limit), isUnfinished: value < limit.min };
  }
  if (limit.isWhole && !Number.isInteger(value)) {
    return { error: "Use um número inteiro" };
  }
  if (value > 0 && value < SMALLEST_NON_ZERO) {
    return { error: "Número pequeno demais" };
  }
  return { value };
}
