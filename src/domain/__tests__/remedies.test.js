import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { hop, malt, profile, recipe } from "../../../dev/records.js";
import {
  B,
  PROFILE,
  dryExtract,
  fruit,
  plus,
  readings,
  sugar,
} from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import { decimal, forAll } from "../../../test/support/properties.js";
import { calibration } from "../brewDay/calibration.js";
import { contradictions } from "../brewDay/contradictions.js";
import {
  followRemedy,
  withCorrection,
  wortAtTransfer,
} from "../brewDay/corrections.js";
import { fullKettleDeviations } from "../brewDay/deviations.js";
import { brewPlan } from "../brewDay/plan.js";
import { postBoilOutlook, preBoilOutlook } from "../brewDay/remedies.js";
import { brewResults } from "../brewDay/results.js";

const planB = brewPlan(B, PROFILE);
const offers = ({ remedies }) =>
  Object.fromEntries(
    remedies.map(({ kind, measuredOut }) => [kind, measuredOut]),
  );

test("a weak full kettle is boiled longer or sugared", () => {
  const outlook = preBoilOutlook(readings(27, 1.035), planB);
  assertRoundsTo(outlook.og, "1.041");
  assert.deepEqual(offers(outlook), { extraMin: 37, sugarG: 299 });
  assertRoundsTo(outlook.remedies[0].finalL, "20.5");
  assert.equal(outlook.isLowFromLosses, false);
});

test("a strong full kettle is diluted", () => {
  const outlook = preBoilOutlook(readings(27, 1.043), planB);
  assertRoundsTo(outlook.og, "1.050");
  assert.deepEqual(offers(outlook), { waterL: 2.2 });
});

test("after the boil the same balance gives sugar or water", () => {
  // (46.08 − 42) × 22.5 ÷ 0.384, and 23 × (50 ÷ 46.08 − 1)
  assert.deepEqual(
    offers(postBoilOutlook(readings(null, null, 22.5, 1.042), planB)),
    { sugarG: 239 },
  );
  assert.deepEqual(
    offers(postBoilOutlook(readings(null, null, 23, 1.05), planB)),
    { waterL: 2 },
  );
});

test("no remedy within a point, and none that would spoil the beer", () => {
  assert.deepEqual(offers(preBoilOutlook(readings(27, 1.039), planB)), {});
  const hopeless = preBoilOutlook(readings(27, 1.025), planB);
  assert.deepEqual([offers(hopeless), hopeless.isBeyondRemedy], [{}, true]);
  // 891 point-litres: 55 minutes, but sugar would be 15.9% of the extract.
  assert.deepEqual(offers(preBoilOutlook(readings(27, 1.033), planB)), {
    extraMin: 55,
  });
  const noBoilOff = brewPlan(B, profile({ boilOffLph: 0 }));
  assert.deepEqual(
    Object.keys(offers(preBoilOutlook(readings(23, 1.042), noBoilOff))),
    ["sugarG"],
  );
});

test("a kettle that would boil dry has no forecast", () => {
  assert.equal(preBoilOutlook(readings(4, 1.04), planB), null);
});

test("sugar left in the losses is named, and the mash isn't blamed", () => {
  const outlook = preBoilOutlook(
    readings(27, 1 + (0.04608 * 23) / 27),
    brewPlan(plus(B, sugar(1)), PROFILE),
  );
  assertRoundsTo(outlook.og, "1.063");
  assert.equal(offers(outlook).sugarG, 150);
  assert.equal(outlook.isLowFromLosses, true);
});

test("the kettle's target leaves out the fruit", () => {
  const plan = brewPlan(plus(B, fruit(3)), PROFILE);
  const outlook = preBoilOutlook(readings(27, 1.039), plan);
  assertRoundsTo(plan.readings.postBoilSG, "1.046");
  assert.equal(outlook.isOnTarget, true);
  assertClose(outlook.og, 1 + ((39 * 27) / 23 + 5.76) / 1000);
});

test("an extract brew on plan raises no alarm, even with the extract in early", () => {
  const plan = brewPlan({ ...B, fermentables: [dryExtract(3)] }, PROFILE);
  for (const preBoilSG of [1, 1.041]) {
    // 1094.4 point-litres in 23 L
    const log = readings(27, preBoilSG, 23, 1.048, 21, 1.012);
    assertRoundsTo(preBoilOutlook(log, plan).og, "1.048");
    assert.equal(fullKettleDeviations(log, plan).gravityPct, null);
    assert.equal(postBoilOutlook(log, plan).isOffPlan, false);
    assert.deepEqual(contradictions(log, plan), []);
  }
});

test("a remedy only partly followed leaves the rest to do", () => {
  const followed = followRemedy(readings(27, 1.035), "preBoil", "sugarG", 299);
  assert.deepEqual(offers(preBoilOutlook(followed, planB)), {});
  assert.equal(
    offers(
      preBoilOutlook(withCorrection(followed, "preBoil", "sugarG", 100), planB),
    ).sugarG,
    199,
  );
});

test("a second remedy after the boil doesn't count the first one twice", () => {
  const diluted = followRemedy(
    readings(null, null, 20, 1.06),
    "postBoil",
    "waterL",
    4,
  );
  const again = followRemedy(
    { ...diluted, postBoilSG: 1.05 },
    "postBoil",
    "waterL",
    1,
  );
  const { litres, sg } = wortAtTransfer(again, planB);
  assertClose(litres, 25);
  assertClose(sg, 1 + (0.05 * 24) / 25);
});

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
    assert.equal(postBoilOutlook(brewLog, plan).isOffPlan, false);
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

    for (const [stage, outlookOf] of Object.entries({
      preBoil: preBoilOutlook,
      postBoil: postBoilOutlook,
    })) {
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
          assertClose(wortAtTransfer(brewLog, plan).sg, 1 + points / 1000);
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

test("no remedy is drawn from a yield above 100%", () => {
  assert.deepEqual(offers(preBoilOutlook(readings(27, 1.093), planB)), {});
});
