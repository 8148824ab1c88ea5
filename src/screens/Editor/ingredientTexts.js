import {
  FERMENTABLE_TYPES,
  HOP_FORMS,
  HOP_USES,
} from "../../constants/labels.js";
import { hopTempC, isKettleHop } from "../../domain/bitterness.js";
import { entryStage } from "../../domain/gravity.js";
import { formatTyped, joinDetails } from "../../utils/format.js";

const STAGE_NOTES = { steep: "em infusão", fermenter: "no fermentador" };
const FERMENTABILITY_NOTES = { full: "fermenta tudo", none: "não fermenta" };

/** The line of figures under each kind of ingredient's name. */
export const TRAITS_TEXT = {
  fermentable: (item) =>
    joinDetails(
      `Potencial ${formatTyped(item.potentialPct)}%`,
      `${formatTyped(item.ebc)} EBC`,
      item.type !== "grain" && FERMENTABLE_TYPES[item.type].toLowerCase(),
      STAGE_NOTES[entryStage(item)],
      FERMENTABILITY_NOTES[item.fermentability],
    ),
  hop: ({ alphaPct, form }) =>
    joinDetails(
      `Alfa ${formatTyped(alphaPct)}%`,
      HOP_FORMS[form].toLowerCase(),
    ),
  yeast: ({ attenuationPct }) => `Atenuação ${formatTyped(attenuationPct)}%`,
};

export const hopUseText = (hop) =>
  isKettleHop(hop)
    ? joinDetails(
        HOP_USES[hop.use],
        `${hop.minutes} min`,
        `${formatTyped(hopTempC(hop))} °C`,
      )
    : HOP_USES[hop.use];
