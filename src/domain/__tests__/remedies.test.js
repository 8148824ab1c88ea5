import assert from "node:assert/strict";
import { test } from "node:test";
import { profile } from "../../../dev/records.js";
import {
  B,
  PROFILE,
  dryExtract,
  fruit,
  plus,
  readings,
  steeped,
  sugar,
} from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import { contradictions } from "../brewDay/contradictions.js";
import {
  followRemedy,
  withCorrection,
  wortAtTransfer,
} from "../brewDay/corrections.js";
import { fullKettleDeviations } from "../brewDay/deviations.js";
import { brewPlan } from "../brewDay/plan.js";
import { postBoilOutlook, preBoilOutlook } from "../brewDay/remedies.js";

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
    assert.equal(postBoilOutlook(log, plan).offPlanPct, null);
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
  const { litres, sg } = wortAtTransfer(again);
  assertClose(litres, 25);
  assertClose(sg, 1 + (0.05 * 24) / 25);
});

test("no remedy is drawn from a reading in doubt", () => {
  assert.deepEqual(offers(preBoilOutlook(readings(27, 1.093), planB)), {});
  assert.deepEqual(
    offers(postBoilOutlook(readings(27, 1.039, 23, 1.064), planB)),
    {},
  );
});

test("extract that went in early doesn't count twice beside steeped grain", () => {
  const plan = brewPlan(
    { ...B, fermentables: [dryExtract(3), steeped(0.3)] },
    PROFILE,
  );
  // 1094.4 ÷ 23 + 2.13 points
  assertRoundsTo(preBoilOutlook(readings(27, 1.042), plan).og, "1.050");
  assert.equal(
    fullKettleDeviations(readings(27, 1.042), plan).gravityPct,
    null,
  );
});

test("a short, weak mash isn't put down to the sugar in the losses", () => {
  const plan = brewPlan(plus(B, sugar(1)), PROFILE);
  assert.equal(
    preBoilOutlook(readings(24, 1.036), plan).isLowFromLosses,
    false,
  );
});

test("a touched-up reading still predates its remedy, and a new one doesn't", () => {
  for (const record of [followRemedy, withCorrection]) {
    const diluted = record(
      readings(27, 1.039, 20, 1.053),
      "postBoil",
      "waterL",
      3,
    );
    const touchedUp = wortAtTransfer({
      ...diluted,
      postBoilL: 19.2,
      postBoilSG: 1.054,
    });
    assertClose(touchedUp.litres, 22.2);
    assertClose(touchedUp.sg, 1 + (0.054 * 19.2) / 22.2);
    assert.deepEqual(
      wortAtTransfer({ ...diluted, postBoilL: 22.8, postBoilSG: 1.047 }),
      { litres: 22.8, sg: 1.047 },
    );
  }
});
