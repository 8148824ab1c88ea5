import {
  formatGravity,
  formatLitres,
  formatPercent,
} from "../../../utils/format.js";

const gapText = (what, pct) =>
  pct !== null &&
  `${what} ${formatPercent(Math.abs(pct))} ${pct < 0 ? "abaixo" : "acima"} do previsto.`;

const sentences = (...parts) => parts.filter(Boolean).join(" ");

export const deviationsText = ({ volumePct, gravityPct }) =>
  sentences(gapText("Volume", volumePct), gapText("Densidade", gravityPct));

export function outlookText(outlook, plan, targetOg) {
  const { sg, og, litres, isOnTarget, isLowFromLosses, isBeyondRemedy } =
    outlook;
  const verdict = isOnTarget
    ? ": no alvo."
    : `. O alvo é ${formatGravity(targetOg)}.`;
  return sentences(
    `Assim a OG fica em ${formatGravity(og)}, com ${formatLitres(litres)}${verdict}`,
    plan.fermenterPoints > 0 &&
      `Na panela são ${formatGravity(sg)}; o resto entra no fermentador.`,
    isLowFromLosses &&
      "Tudo saiu como previsto: a diferença é o açúcar ou o extrato que fica nas perdas.",
    isBeyondRemedy &&
      "Corrigir tudo pediria fervura ou açúcar demais; é melhor aceitar uma cerveja mais leve.",
  );
}

const REMEDIES = {
  extraMin: (minutes, ending) => [
    `Ferva mais ${minutes} min`,
    `Antes de pôr os lúpulos. ${ending}`,
  ],
  sugarG: (grams, ending) => [`Junte ${grams} g de açúcar`, ending],
  waterL: (litres, ending) => [`Junte ${formatLitres(litres)} de água`, ending],
};

/** What to do, and a line on how it ends. */
export const remedyTexts = ({ kind, measuredOut, finalL }) =>
  REMEDIES[kind](measuredOut, `Termina com ${formatLitres(finalL)}.`);
