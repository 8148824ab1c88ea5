import { entryStage, extraction } from "../gravity.js";
import {
  FERMENTABLE_AMOUNTS,
  HOP_AMOUNTS,
  amountLine,
  settleAt,
} from "./line.js";

// From nothing at zero litres, so that t is the batch size.
function lineByBatch(recipe, amounts, perLitreOf) {
  const { list, field } = amounts;
  const perLitre = new Map();
  const emptied = recipe[list].map((item) => {
    const empty = { ...item, [field]: 0 };
    perLitre.set(empty, perLitreOf(item));
    return empty;
  });
  return amountLine({ [list]: emptied }, amounts, (item) => perLitre.get(item));
}

/**
 * The recipe for another batch size and profile. Each fermentable keeps its
 * points and each hop its g/L, which holds the OG and so the IBU.
 */
export function scaleRecipe(recipe, fromEquipment, batchL, toEquipment) {
  const grist = lineByBatch(recipe, FERMENTABLE_AMOUNTS, (item) => {
    const [before, after] = [fromEquipment, toEquipment].map(
      ({ efficiencyPct }) => extraction(entryStage(item), efficiencyPct),
    );
    return (item.kg / recipe.batchL) * (before / after);
  });
  const hops = lineByBatch(
    recipe,
    HOP_AMOUNTS,
    ({ grams }) => grams / recipe.batchL,
  );

  const line = {
    at: (litres) => ({
      ...recipe,
      ...grist.at(litres),
      ...hops.at(litres),
      batchL: litres,
    }),
    low: grist.low.t > hops.low.t ? grist.low : hops.low,
    high: grist.high.t < hops.high.t ? grist.high : hops.high,
  };
  return settleAt(line, batchL, (litres) => litres);
}
