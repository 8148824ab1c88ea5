import { abvPct } from "../fermentation.js";
import { pointsFromSg } from "../gravity.js";
import { sharePct } from "../recipeFigures.js";
import {
  SUGAR_POINT_LITRES_PER_G,
  totalDone,
  volumeShiftL,
  wortAtTransfer,
} from "./corrections.js";

/**
 * The extract that the readings show, each figure null where one is missing.
 * Net figures leave out sugar and extract, which the mash didn't make.
 */
export function measuredExtract(brewLog, plan) {
  const { preBoilL, preBoilSG } = brewLog;
  const transfer = wortAtTransfer(brewLog);
  const addedPointLitres =
    plan.kettlePointLitres +
    totalDone(brewLog, "sugarG") * SUGAR_POINT_LITRES_PER_G;
  const postBoilL =
    transfer.litres ?? plan.readings.postBoilL + volumeShiftL(brewLog, plan);
  const netPoints =
    transfer.sg === null || postBoilL <= 0
      ? null
      : pointsFromSg(transfer.sg) - addedPointLitres / postBoilL;

  return {
    transfer,
    addedPointLitres,
    netPoints,
    preBoilPointLitres:
      preBoilL === null || preBoilSG === null
        ? null
        : pointsFromSg(preBoilSG) * preBoilL,
    netPointLitres:
      netPoints === null || transfer.litres === null
        ? null
        : netPoints * transfer.litres,
  };
}

const noResult = (reason, details) => ({ pct: null, reason, ...details });

function lacking(brewLog, ...fields) {
  const missing = fields.filter((field) => brewLog[field] === null);
  return missing.length > 0 ? noResult("missing", { missing }) : null;
}

function withoutMash(plan) {
  if (!plan.hasMash) return noResult("nothingMashed");
  return plan.mashPointLitres > 0 ? null : noResult("noPotential");
}

const ofPotential = (pointLitres, plan) =>
  pointLitres < 0
    ? noResult("negative")
    : { pct: sharePct(pointLitres, plan.mashPointLitres) };

function equipmentEfficiency({ fermenterL }, extract, plan) {
  if (extract.netPoints === null)
    return noResult("missing", { missing: ["postBoilL"] });
  const net = ofPotential(extract.netPoints * fermenterL, plan);
  if (extract.addedPointLitres === 0) return net;
  const gross = ofPotential(
    pointsFromSg(extract.transfer.sg) * fermenterL,
    plan,
  );
  return { ...net, withSugarsPct: gross.pct };
}

function actualAbv(og, fg) {
  const pct = abvPct(og, fg);
  return pct === null ? noResult("fgAboveOg") : { pct };
}

/** Each result is `{ pct }`, or a null `pct` with its `reason`. */
export function brewResults(brewLog, plan) {
  const extract = measuredExtract(brewLog, plan);
  return {
    mashYield:
      withoutMash(plan) ??
      lacking(brewLog, "preBoilL", "preBoilSG") ??
      ofPotential(extract.preBoilPointLitres, plan),
    efficiency:
      withoutMash(plan) ??
      lacking(brewLog, "postBoilSG", "fermenterL") ??
      equipmentEfficiency(brewLog, extract, plan),
    abv:
      lacking(brewLog, "postBoilSG", "measuredFG") ??
      actualAbv(extract.transfer.sg, brewLog.measuredFG),
  };
}

/** Where the mashed potential ended up; null unless the three parts add up. */
export function extractSplit(brewLog, plan) {
  const { netPoints, netPointLitres } = measuredExtract(brewLog, plan);
  if (
    withoutMash(plan) ||
    netPointLitres === null ||
    brewLog.fermenterL === null
  )
    return null;

  const wortPct = sharePct(netPointLitres, plan.mashPointLitres);
  if (wortPct < 0 || wortPct > 100) return null;
  const fermenterPct = sharePct(
    netPoints * brewLog.fermenterL,
    plan.mashPointLitres,
  );
  return {
    grainPct: 100 - wortPct,
    kettlePct: Math.max(0, wortPct - fermenterPct),
    fermenterPct,
  };
}
