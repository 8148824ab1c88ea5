import assert from "node:assert/strict";
import { test } from "node:test";
import { hop, malt, profile } from "../../../dev/records.js";
import {
  B,
  PROFILE,
  fruit,
  hopped,
  plus,
  steeped,
  sugar,
} from "../../../test/fixtures/recipes.js";
import { assertClose } from "../../../test/support/assertions.js";
import {
  anyProfile,
  anyRecipe,
  forAll,
} from "../../../test/support/properties.js";
import { recipeVolumes } from "../volumes.js";

function assertVolumes(brew, expected, equipment = PROFILE) {
  const volumes = recipeVolumes(brew, equipment);
  for (const [name, litres] of Object.entries(expected))
    assertClose(volumes[name], litres);
}

test("recipe B", () => {
  assertVolumes(B, {
    postBoilL: 23,
    preBoilL: 27,
    mashWaterL: 12,
    spargeWaterL: 19,
    totalWaterL: 31,
    fermenterL: 21,
  });
});

test("only what is mashed takes mash water, and only grain absorbs", () => {
  assertVolumes(plus(B, malt("Aveia", 0.5, 70, 2, { type: "adjunct" })), {
    mashWaterL: 13.5,
    totalWaterL: 31.5,
  });
  assertVolumes(plus(B, steeped(0.5)), { mashWaterL: 12, totalWaterL: 31.5 });
  assertVolumes(plus(B, fruit(2), sugar(1, { mashed: true })), {
    mashWaterL: 12,
    totalWaterL: 31,
  });
});

test("only kettle hops absorb wort", () => {
  const brew = hopped(
    B,
    hop("Magnum", 100, 10, "boil", 60),
    hop("Citra", 200, 12, "dryhop", 0),
  );
  assertVolumes(brew, { postBoilL: 23.7 }, profile({ hopAbsLpkg: 7 }));
});

test("mash water beyond the total leaves no sparge, and names the excess", () => {
  const heavy = { ...B, fermentables: [malt("Pilsen", 10, 80, 3.5)] };
  const thinMash = profile({ mashRatioLpkg: 4 });
  assertVolumes(
    heavy,
    { mashWaterL: 40, totalWaterL: 37, spargeWaterL: 0, excessMashWaterL: 3 },
    thinMash,
  );
  assert.equal(recipeVolumes(heavy, thinMash).hasSparge, false);
});

test("the losses take any total water down to the batch", () => {
  forAll(anyRecipe, anyProfile, (brew, equipment) => {
    const v = recipeVolumes(brew, equipment);
    const lostL =
      v.grainAbsorbedL +
      v.boilOffL +
      v.hopAbsorbedL +
      v.deadSpaceL +
      v.fermenterLossL;
    assertClose(v.totalWaterL - lostL, brew.batchL);
    assertClose(
      v.mashWaterL + v.spargeWaterL - v.excessMashWaterL,
      v.totalWaterL,
    );
  });
});
