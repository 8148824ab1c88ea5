import {
  formatGravity,
  formatLitres,
  formatPercent,
} from "../../../utils/format.js";

const gapText = (what, pct) =>
  pct !== null &&
  `${what} ${formatPercent(Math.abs(pct))} ${pct < 0 ? "abaixo" : "acima"} do previsto.`;

const sentences = (...parts) => parts.filter(Boolean).join(" ");

export const deviationsText = ({ volumePct = null, gravityPct = null }) =>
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
      "A diferença vem do açúcar ou do extrato que fica nas perdas.",
    isBeyondRemedy &&
      "Corrigir tudo pediria fervura ou açúcar demais; é melhor aceitar uma cerveja mais leve.",
    outlook.isPast && pastRemediesText(outlook.remedies),
  );
}

const REMEDIES = {
  extraMin: {
    verb: "Ferva",
    what: (minutes) => `mais ${minutes} min`,
    how: "Antes de pôr os lúpulos.",
  },
  sugarG: {
    verb: "Junte",
    what: (grams) => `${grams} g de açúcar`,
    how: "Dissolvido e fervido.",
  },
  waterL: {
    verb: "Junte",
    what: (litres) => `${formatLitres(litres)} de água`,
    how: "Fervida e sem cloro.",
  },
};

/** What to do, and a line on how it is done and ends. */
export function remedyTexts({ kind, measuredOut, finalL }) {
  const { verb, what, how } = REMEDIES[kind];
  return [
    `${verb} ${what(measuredOut)}`,
    `${how}\nTermina com ${formatLitres(finalL)}.`,
  ];
}

function pastRemediesText(remedies) {
  const options = remedies.map(
    ({ kind, measuredOut }) =>
      REMEDIES[kind].what(measuredOut) +
      (kind === "extraMin" ? " de fervura" : ""),
  );
  return options.length > 0 && `A correção teria sido ${options.join(" ou ")}.`;
}
