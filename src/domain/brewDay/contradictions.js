import { DECIMALS } from "../../utils/format.js";
import { roundTo } from "../../utils/rounding.js";
import { sharePct } from "../recipeFigures.js";
import { totalDone } from "./corrections.js";
import { exceedsGrain } from "./plan.js";
import { brewResults, measuredExtract } from "./results.js";

// Boiling keeps all extract, so a gap past both of these is a misreading.
const EXTRACT_TOLERANCE = { fraction: 0.1, points: 2 };

function extractGapPointLitres({
  preBoilPointLitres,
  netPointLitres,
  transfer,
}) {
  if (preBoilPointLitres === null || netPointLitres === null) return 0;
  const gap = netPointLitres - preBoilPointLitres;
  const allowed = Math.max(
    EXTRACT_TOLERANCE.fraction * preBoilPointLitres,
    EXTRACT_TOLERANCE.points * transfer.litres,
  );
  return Math.abs(gap) > allowed ? gap : 0;
}

/** Names each way in which the readings can't all be true. */
export function contradictions(brewLog, plan) {
  const extract = measuredExtract(brewLog, plan);
  const { mashYield, efficiency, abv } = brewResults(brewLog, plan);
  const gap = plan.hasMash ? extractGapPointLitres(extract) : 0;
  const { litres } = extract.transfer;
  const shown = (value) => roundTo(value, DECIMALS.figure);
  const postBoilYieldPct = sharePct(
    extract.netPointLitres,
    plan.mashPointLitres,
  );

  const found = {
    yieldAbove100: exceedsGrain(mashYield.pct, plan),
    preBoilBelowWater: mashYield.reason === "negative",
    volumeGrew:
      plan.hasMash &&
      plan.boilMin > 0 &&
      litres !== null &&
      brewLog.preBoilL !== null &&
      shown(litres) > shown(brewLog.preBoilL + totalDone(brewLog, "waterL")),
    extractGained: gap > 0,
    extractLost: gap < 0,
    postBoilAboveGrain:
      mashYield.pct === null && exceedsGrain(postBoilYieldPct, plan),
    postBoilBelowSugar: plan.hasMash && extract.netPoints < 0,
    efficiencyAbove100: exceedsGrain(efficiency.pct, plan),
    fermenterAboveKettle:
      litres !== null &&
      brewLog.fermenterL !== null &&
      shown(brewLog.fermenterL) > shown(litres),
    fgAboveOg: abv.reason === "fgAboveOg",
  };
  return Object.keys(found).filter((name) => found[name]);
}
