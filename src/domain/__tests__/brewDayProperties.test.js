import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { hop, malt, profile, recipe } from "../../../dev/records.js";
import { readings } from "../../../test/fixtures/recipes.js";
import { assertClose } from "../../../test/support/assertions.js";
import { decimal, forAll } from "../../../test/support/properties.js";
import { calibration } from "../brewDay/calibration.js";
import { followRemedy, wortAtTransfer } from "../brewDay/corrections.js";
import { fullKettleDeviations } from "../brewDay/deviations.js";
import { brewPlan } from "../brewDay/plan.js";
import {
  OUTLOOKS,
  postBoilOutlook,
  preBoilOutlook,
} from "../brewDay/remedies.js";
import { brewResults } from "../brewDay/results.js";

/** An all-grain brew on a feasible plan, with its figures by separate arithmetic. */
const anyBrew = fc
  .record({
    batchL: decimal(5, 1000),
    boilMin: decimal(20, 120, 0),
    kgPerL: decimal(0.1, 0.45, 2),
    efficiencyPct: decimal(40, 75),
    boilOffPart: decimal(0.05, 0.3, 2),
    lossPart: decimal(0, 0.1, 2),
    hopAbsLpkg: decimal(0, 10),
  })
  .map(
    ({
      batchL,
      boilMin,
      kgPerL,
      efficiencyPct,
      boilOffPart,
      lossPart,
      hopAbsLpkg,
    }) => {
      const lossL = batchL * lossPart;
      const equipment = profile({
        efficiencyPct,
        boilOffLph: batchL * boilOffPart,
        deadSpaceL: lossL,
        fermenterLossL: lossL,
        hopAbsLpkg,
      });
      const brew = recipe("Puro malte", {
        batchL,
        boilMin,
        fermentables: [malt("Pilsen", batchL * kgPerL, 80, 4)],
        hops: [hop("Saaz", batchL * 3, 4, "boil", 20)],
      });
      const leftInKettleL = lossL + batchL * 0.003 * hopAbsLpkg;
      const postBoilL = batchL + lossL + leftInKettleL;
      const preBoilL = postBoilL + (equipment.boilOffLph * boilMin) / 60;
      const points = (kgPerL * 0.8 * 384 * efficiencyPct) / 100;
      const endOfBoil = (litres, pointLitres) => ({
        postBoilL: litres,
        postBoilSG: 1 + pointLitres / litres / 1000,
        fermenterL: litres - leftInKettleL,
      });
      const logAt = (pointLitres) => ({
        ...readings(preBoilL, 1 + pointLitres / preBoilL / 1000),
        ...endOfBoil(postBoilL, pointLitres),
      });
      return {
        brew,
        equipment,
        plan: brewPlan(brew, equipment),
        postBoilL,
        points,
        endOfBoil,
        logAt,
      };
    },
  );

test("a brew exactly on plan reports what was expected and changes nothing", () => {
  forAll(anyBrew, ({ brew, equipment, plan, postBoilL, points, logAt }) => {
    const brewLog = logAt(points * postBoilL);
    const { mashYield, efficiency } = brewResults(brewLog, plan);
    assertClose(mashYield.pct, plan.yieldPct);
    assertClose(
      mashYield.pct,
      (equipment.efficiencyPct * postBoilL) / brew.batchL,
    );
    assertClose(efficiency.pct, plan.efficiencyPct);
    assert.deepEqual(fullKettleDeviations(brewLog, plan), {
      volumePct: null,
      gravityPct: null,
    });
    assert.deepEqual(preBoilOutlook(brewLog, plan).remedies, []);
    assert.equal(postBoilOutlook(brewLog, plan).offPlanPct, null);
    const { boilOffLph, deadSpaceL, efficiencyPct } = equipment;
    assert.deepEqual(calibration({ ...brew, brewLog }, equipment), {
      boilOffLph,
      deadSpaceL,
      efficiencyPct,
    });
  });
});

test("following any remedy lands on the OG and leaves the calibration as it was", () => {
  const followed = new Set();
  forAll(anyBrew, decimal(0.8, 1.08, 3), (day, luck) => {
    const { brew, equipment, plan, postBoilL, points } = day;
    const pointLitres = points * postBoilL * luck;
    const untouched = day.logAt(pointLitres);
    const expected = calibration({ ...brew, brewLog: untouched }, equipment);

    for (const [stage, outlookOf] of Object.entries(OUTLOOKS)) {
      for (const { kind, amount } of outlookOf(untouched, plan).remedies) {
        followed.add(`${stage} ${kind}`);
        const { extraMin = 0, sugarG = 0, waterL = 0 } = { [kind]: amount };
        const after = day.endOfBoil(
          postBoilL + waterL - (equipment.boilOffLph * extraMin) / 60,
          pointLitres + sugarG * 0.384,
        );
        const recorded = followRemedy(untouched, stage, kind, amount);
        const readAgain = { ...recorded, ...after };
        const notReadAgain = { ...recorded, fermenterL: after.fermenterL };

        for (const brewLog of stage === "postBoil"
          ? [readAgain, notReadAgain]
          : [readAgain]) {
          assertClose(wortAtTransfer(brewLog).sg, 1 + points / 1000);
          const calibrated = calibration({ ...brew, brewLog }, equipment);
          for (const [field, value] of Object.entries(expected)) {
            // Float noise may tip the last of two decimals.
            assert.ok(Math.abs(calibrated[field] - value) < 0.011, field);
          }
        }
      }
    }
  });
  assert.equal(followed.size, 5);
});
