import assert from "node:assert/strict";
import { test } from "node:test";
import { brewLog, malt, profile } from "../../../dev/records.js";
import {
  B,
  PROFILE,
  dryExtract,
  plus,
  readings,
  steeped,
  sugar,
} from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import { calibration } from "../brewDay/calibration.js";
import { contradictions } from "../brewDay/contradictions.js";
import { fullKettleDeviations } from "../brewDay/deviations.js";
import {
  asBrixReading,
  readingAsTaken,
  withGravityScale,
  withReading,
} from "../brewDay/instruments.js";
import { brewPlan } from "../brewDay/plan.js";
import { brewResults, extractSplit } from "../brewDay/results.js";

const plan = brewPlan(B, PROFILE);
const LOW_YIELD = readings(27, 1.035, 22.5, 1.042, 20);

test("the plan for B", () => {
  assertRoundsTo(plan.readings.preBoilSG, "1.039");
  assertRoundsTo(
    brewPlan({ ...B, boilMin: 90 }, PROFILE).readings.preBoilSG,
    "1.037",
  );
  assertClose(plan.yieldPct, 86.25);
  assertClose(plan.efficiencyPct, 78.75);
  assert.equal(plan.fitsProfile, true);
});

test("B's profile doesn't fit a 5 L batch", () => {
  const small = brewPlan({ ...B, batchL: 5 }, PROFILE);
  assertClose(small.yieldPct, 120);
  assert.equal(small.fitsProfile, false);
});

test("B read close to plan", () => {
  const log = readings(27, 1.039, 23, 1.046, 21, 1.011);
  const { mashYield, efficiency, abv } = brewResults(log, plan);
  assertRoundsTo(mashYield.pct, "85.7");
  assertRoundsTo(efficiency.pct, "78.6");
  assertRoundsTo(abv.pct, "4.6");
  assert.deepEqual(fullKettleDeviations(log, plan), {
    volumePct: null,
    gravityPct: null,
  });
  assert.deepEqual(contradictions(log, plan), []);
});

test("kettle sugar isn't credited to the mash", () => {
  const { efficiency } = brewResults(
    readings(null, null, 23, 1.063, 21),
    brewPlan(plus(B, sugar(1)), PROFILE),
  );
  assertRoundsTo(efficiency.pct, "79.1");
  assertRoundsTo(efficiency.withSugarsPct, "107.7");
});

test("a result that can't be had says why", () => {
  const full = readings(27, 0.998, 23, 1.046, null, 1.05);
  const { mashYield, efficiency, abv } = brewResults(full, plan);
  assert.deepEqual(mashYield, { pct: null, reason: "negative" });
  assert.deepEqual(efficiency, {
    pct: null,
    reason: "missing",
    missing: ["fermenterL"],
  });
  assert.deepEqual(abv, { pct: null, reason: "fgAboveOg" });

  const reasonWith = (only) =>
    brewResults(full, brewPlan({ ...B, fermentables: [only] }, PROFILE))
      .mashYield.reason;
  assert.equal(reasonWith(dryExtract(3)), "nothingMashed");
  assert.equal(reasonWith(malt("Casca de arroz", 1, 0, 0)), "noPotential");
});

test("the 5% check compares litres and gravity points, and ignores one point", () => {
  const deviations = (...args) => fullKettleDeviations(readings(...args), plan);
  assertRoundsTo(deviations(27, 1.035).gravityPct, "-10.8");
  assertClose(deviations(null, 1).gravityPct, -100);
  assert.equal(deviations(28.35, null).volumePct, null);
  assertRoundsTo(deviations(28.4, null).volumePct, "5.2");

  const weak = brewPlan(
    { ...B, fermentables: [malt("Pilsen", 1, 80, 3.5)] },
    PROFILE,
  );
  assert.equal(
    fullKettleDeviations(readings(27, 1.009), weak).gravityPct,
    null,
  );
});

test("instruments store the corrected value and reopen as typed", () => {
  for (const [field, taken, corrected] of [
    [
      "preBoilSG",
      { instrument: "refractometer", value: 12, factor: 1.04 },
      "1.046",
    ],
    [
      "preBoilSG",
      { instrument: "warmHydrometer", value: 1.04, tempC: 40 },
      "1.046",
    ],
    [
      "postBoilSG",
      { instrument: "warmHydrometer", value: 1.024, tempC: 60 },
      "1.040",
    ],
    [
      "postBoilSG",
      { instrument: "warmHydrometer", value: 1.024, tempC: null },
      "1.024000",
    ],
    ["preBoilL", { instrument: "hotVolume", value: 25 }, "24.000"],
    ["preBoilL", { instrument: "plain", value: 25 }, "25.000"],
  ]) {
    const log = withReading(brewLog(), field, taken);
    assertRoundsTo(log[field], corrected);
    assert.deepEqual(readingAsTaken(log, field), taken);
  }
});

test("switching to °Brix shows the same wort", () => {
  // 1.040 is 10.0 °P.
  assert.equal(asBrixReading(1.04, 1.04).value, 10.4);
  assert.equal(asBrixReading(null, 1.04).value, null);
});

test("°Brix survives a trip through SG, and an SG typed under °Brix stays that SG", () => {
  const toSg = (value) =>
    withGravityScale(
      withReading(brewLog(), "preBoilSG", {
        instrument: "refractometer",
        value,
        factor: 1.04,
      }),
      "preBoilSG",
      null,
    );
  assert.equal(
    readingAsTaken(withGravityScale(toSg(9.2), "preBoilSG", 1.04), "preBoilSG")
      .value,
    9.2,
  );
  assert.equal(toSg(1.035).preBoilSG, 1.035);
});

test("where the extract went", () => {
  const { fermenterPct, kettlePct, grainPct } = extractSplit(LOW_YIELD, plan);
  assertRoundsTo(fermenterPct, "68.4");
  assertRoundsTo(kettlePct, "8.5");
  assertRoundsTo(grainPct, "23.1");
});

test("readings that can't all be true are named, and calibrate nothing", () => {
  for (const [log, name] of [
    [readings(27, 1.05), "yieldAbove100"],
    [readings(27, 1.039, 28, 1.038), "volumeGrew"],
    [readings(27, 0.995), "preBoilBelowWater"],
    [readings(27, 1.039, 23, 1.046, 24), "fermenterAboveKettle"],
    [readings(27, 1.035, 23, 1.046), "extractGained"],
    [readings(27, 1.039, 23, 1.04), "extractLost"],
    [readings(null, null, 23, 1.056), "postBoilAboveGrain"],
    [readings(null, null, null, 1.06, 21), "efficiencyAbove100"],
    [readings(27, 1.039, 23, 1.046, 21, 1.05), "fgAboveOg"],
  ]) {
    assert.deepEqual(contradictions(log, plan), [name]);
    assert.equal(calibration({ ...B, brewLog: log }, PROFILE), null);
  }
});

test("a yield above 100% is shown, never clamped", () => {
  assertClose(
    brewResults(readings(27, 1.05), plan).mashYield.pct,
    (100 * 50 * 27) / 1228.8,
  );
});

test("steeped grain that lifts the yield past 100% is no misreading", () => {
  const partial = brewPlan(
    { ...B, fermentables: [malt("Pilsen", 1, 80, 3.5), steeped(1)] },
    PROFILE,
  );
  // (307.2 × 0.75 + 284.16 × 0.5) × 23 ÷ 20 ÷ 307.2
  assertRoundsTo(partial.yieldPct, "139.4");
  assert.equal(partial.fitsProfile, true);
  assert.deepEqual(contradictions(readings(27, 1.016), partial), []);
});

test("a low-yield brew calibrates the profile", () => {
  assert.deepEqual(calibration({ ...B, brewLog: LOW_YIELD }, PROFILE), {
    boilOffLph: 4.5,
    deadSpaceL: 2.5,
    efficiencyPct: 65.45,
  });
});

test("calibration leaves out a figure that is missing or out of limits", () => {
  assert.equal(calibration(B, PROFILE), null);
  assert.deepEqual(
    calibration({ ...B, brewLog: readings(27, null, 22) }, PROFILE),
    { boilOffLph: 5 },
  );
  assert.deepEqual(
    calibration(
      { ...B, boilMin: 0, brewLog: readings(23, null, 22, null, 21) },
      profile(),
    ),
    { deadSpaceL: 1 },
  );
});
