import { LIMITS } from "../../../constants/limits.js";
import { colourIn, srmFromEbc } from "../../../domain/colour.js";
import { fermentableShares } from "../../../domain/recipeFigures.js";
import { findById, indexOfId } from "../../../domain/records.js";
import {
  mainColourSource,
  solveColour,
  solveOg,
  solveWeightShare,
} from "../../../domain/targets/gristTargets.js";
import { solveIbu } from "../../../domain/targets/hopTargets.js";

/**
 * What the target sheet asks for each figure. `solve` takes the recipe, its
 * profile, the target and the `choice`; `shown` puts a solver's figure in the
 * unit on screen.
 */
export const TARGETS = {
  og: {
    title: "Ajustar OG",
    describe: ({ figures }) => ({
      label: "OG desejada",
      help: "Os fermentáveis mudam juntos, na mesma proporção.",
      limit: LIMITS.targetOg,
      current: figures.og,
      solve: solveOg,
    }),
  },
  ibu: {
    title: "Ajustar IBU",
    describe: ({ figures }) => ({
      label: "IBU desejado",
      limit: LIMITS.targetIbu,
      current: figures.ibu,
      list: "hops",
      choice: "bittering",
      options: [
        ["bittering", "Só os de amargor"],
        ["kettle", "Todos da panela"],
      ],
      solve: solveIbu,
    }),
  },
  colour: {
    title: "Ajustar cor",
    describe: ({ recipe: { fermentables }, figures, colourUnit }) => ({
      label: "Cor desejada",
      help: "Um fermentável muda, e os outros compensam para manter a OG.",
      limit: colourUnit === "EBC" ? LIMITS.ebc : LIMITS.targetSrm,
      current: figures.srm,
      shown: (srm) => colourIn(colourUnit, srm),
      choice: mainColourSource(fermentables)?.id,
      options: fermentables.map(({ id, name }) => [id, name]),
      solve: (recipe, equipment, colour, id) =>
        solveColour(
          recipe,
          equipment,
          colourUnit === "EBC" ? srmFromEbc(colour) : colour,
          id,
        ),
    }),
  },
  share: {
    title: "Ajustar proporção",
    describe: ({ recipe: { fermentables }, figures, id }) => ({
      label: `Parte de ${findById(fermentables, id).name} no peso`,
      help: "A OG fica igual, e os outros mantêm a proporção entre si.",
      limit: LIMITS.sharePct,
      current: fermentableShares(figures, indexOfId(fermentables, id))
        .weightPct,
      choice: id,
      solve: solveWeightShare,
    }),
  },
};
