import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { hop, malt, profile } from "../../../dev/records.js";
import {
  B,
  C,
  PROFILE,
  hopped,
  plus,
  sugar,
} from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import {
  anyBatchL,
  anyProfile,
  anyRecipe,
  decimal,
  forAll,
} from "../../../test/support/properties.js";
import { recipeFigures } from "../recipeFigures.js";
import { weighable } from "../targets/amounts.js";
import {
  mainColourSource,
  solveColour,
  solveOg,
  solveWeightShare,
} from "../targets/gristTargets.js";
import { gramsKeepingIbu, solveIbu } from "../targets/hopTargets.js";
import { scaleRecipe } from "../targets/scaling.js";

const [pilsen, crystal] = C.fermentables;
const kilos = ({ fermentables }) => fermentables.map(({ kg }) => kg);
const grams = ({ hops }) => hops.map((addition) => addition.grams);

test("OG 1.060 on C", () => {
  const solved = weighable(solveOg(C, PROFILE, 1.06).recipe, C);
  assert.deepEqual(kilos(solved), [4.978, 0.249]);
  assertRoundsTo(recipeFigures(solved, PROFILE).ibu, "41.2");
  assertRoundsTo(recipeFigures(solved, PROFILE).ebc, "22.6");
});

test("35 IBU on C leaves the whirlpool alone; half the IBU through all hops halves both", () => {
  assert.deepEqual(
    grams(weighable(solveIbu(C, PROFILE, 35, "bittering").recipe, C)),
    [20.8, 50],
  );
  assert.deepEqual(
    grams(weighable(solveIbu(C, PROFILE, 22.9, "kettle").recipe, C)),
    [15, 25],
  );
});

test("8 IBU on C is out of reach of the bittering hops", () => {
  const { refusal } = solveIbu(C, PROFILE, 8, "bittering");
  assert.equal(refusal.reason, "otherHops");
  assertRoundsTo(refusal.othersIbu, "10.6");
});

test("30 EBC on C, through the crystal", () => {
  assert.equal(mainColourSource(C.fermentables), crystal);
  assert.deepEqual(
    kilos(weighable(solveColour(C, PROFILE, 30 / 1.97, crystal.id).recipe, C)),
    [3.796, 0.421],
  );
});

test("the colour source is a darker malt even when the base gives more colour", () => {
  const vienna = malt("Viena", 0.3, 80, 9);
  assert.equal(mainColourSource([pilsen, vienna]), vienna);
});

test("the crystal at 10% of C", () => {
  assert.deepEqual(
    kilos(weighable(solveWeightShare(C, PROFILE, 10, crystal.id).recipe, C)),
    [3.795, 0.422],
  );
});

test("the share of something with no potential moves nothing else", () => {
  const hulls = malt("Casca de arroz", 0.2, 0, 0);
  const brew = plus(B, hulls);
  assert.deepEqual(
    kilos(
      weighable(solveWeightShare(brew, PROFILE, 20, hulls.id).recipe, brew),
    ),
    [4, 1],
  );
});

test("a weaker bag of hops", () => {
  const gramsFor = (changes) =>
    gramsKeepingIbu(C.hops[0], { ...C.hops[0], ...changes });
  assert.equal(gramsFor({ alphaPct: 8 }), 37.5);
  assert.equal(gramsFor({ alphaPct: 8, form: "leaf" }), 41.7);
  assert.equal(gramsFor({ alphaPct: 0 }), null);
});

test("scaling C to 40 L doubles everything, dry hops too", () => {
  const brew = hopped(C, hop("Mosaic", 60, 12, "dryhop", 0));
  const scaled = weighable(
    scaleRecipe(brew, PROFILE, 40, PROFILE).recipe,
    brew,
  );
  assert.deepEqual(
    [kilos(scaled), grams(scaled)],
    [
      [8, 0.4],
      [60, 100, 120],
    ],
  );
});

test("scaling to a 60% profile leaves the sugar alone", () => {
  const [brew, weaker] = [plus(B, sugar(0.5)), profile({ efficiencyPct: 60 })];
  const scaled = weighable(scaleRecipe(brew, PROFILE, 20, weaker).recipe, brew);
  assert.deepEqual(kilos(scaled), [5, 0.5]);
  assertRoundsTo(recipeFigures(scaled, weaker).og, "1.056");
});

test("a solver says why it refuses", () => {
  const reasons = {
    needsSecondFermentable: solveColour(B, PROFILE, 10, pilsen.id),
    noGrist: solveOg({ ...B, fermentables: [] }, PROFILE, 1.05),
    noEffect: solveIbu(
      hopped(B, hop("Velho", 30, 0, "boil", 60)),
      PROFILE,
      30,
      "bittering",
    ),
    noKettleHops: solveIbu(
      hopped(B, hop("Citra", 30, 12, "dryhop", 0)),
      PROFILE,
      30,
      "kettle",
    ),
    noBitteringHops: solveIbu(hopped(B, C.hops[1]), PROFILE, 30, "bittering"),
    limit: solveWeightShare(C, PROFILE, 100, crystal.id),
  };
  for (const [reason, { refusal }] of Object.entries(reasons))
    assert.equal(refusal.reason, reason);
});

test("a refusal at a limit names the ingredient and what can be reached", () => {
  const { stop, reach } = solveOg(
    { ...B, batchL: 2000 },
    PROFILE,
    1.15,
  ).refusal;
  assert.deepEqual([stop.name, stop.bound], ["Pilsen", "max"]);
  assertClose(reach.max, 1 + (1000 * 0.8 * 384 * 0.75) / 2000 / 1000);
});

/** Over the valid range a solver lands, within the limits, or refuses; both must occur. */
function landsOrRefuses(anyTarget, solve, assertLanded) {
  const outcomes = { landed: 0, refused: 0 };
  forAll(anyRecipe, anyProfile, anyTarget, (brew, equipment, target) => {
    const { recipe: solved, refusal } = solve(brew, equipment, target);
    outcomes[refusal ? "refused" : "landed"] += 1;
    if (refusal) return assert.equal(solved, undefined);

    const rounded = weighable(solved, brew);
    assert.ok(kilos(rounded).every((kg) => kg >= 0.001 && kg <= 1000));
    assert.ok(grams(rounded).every((g) => g >= 0.1 && g <= 10000));
    const [before, after] = [brew, solved].map((each) =>
      recipeFigures(each, equipment),
    );
    assertLanded({ brew, solved, before, after, target });
  });
  assert.ok(
    outcomes.landed > 50 && outcomes.refused > 0,
    JSON.stringify(outcomes),
  );
}

const assertSameProportions = (before, after) =>
  after.forEach((kg, index) =>
    assertClose(kg / before[index], after[0] / before[0]),
  );

test("any OG target lands with the proportions kept, or is refused", () => {
  landsOrRefuses(
    decimal(1.001, 1.2, 3),
    solveOg,
    ({ brew, solved, after, target }) => {
      assertClose(after.og, target);
      assertSameProportions(kilos(brew), kilos(solved));
    },
  );
});

for (const [scope, isHeld] of [
  ["bittering", ({ use }) => use !== "boil"],
  ["kettle", ({ use }) => use === "dryhop"],
]) {
  test(`any IBU target through the ${scope} hops lands with the rest held, or is refused`, () => {
    const solve = (...args) => solveIbu(...args, scope);
    landsOrRefuses(
      decimal(0, 150),
      solve,
      ({ brew, solved, after, target }) => {
        assertClose(after.ibu, target);
        assert.deepEqual(solved.hops.filter(isHeld), brew.hops.filter(isHeld));
        assert.deepEqual(solved.fermentables, brew.fermentables);
      },
    );
  });
}

for (const [name, solver, figureOf] of [
  ["colour", solveColour, ({ after }) => after.srm],
  [
    "share",
    solveWeightShare,
    ({ solved, after }) => (100 * kilos(solved)[0]) / after.totalKg,
  ],
]) {
  test(`any ${name} target lands with the OG and the others' proportions held, or is refused`, () => {
    const solve = (brew, ...args) =>
      solver(brew, ...args, brew.fermentables[0].id);
    landsOrRefuses(decimal(0, 100), solve, (landed) => {
      assertClose(figureOf(landed), landed.target);
      assertClose(landed.after.points, landed.before.points);
      assertSameProportions(
        kilos(landed.brew).slice(1),
        kilos(landed.solved).slice(1),
      );
    });
  });
}

test("any scaling holds OG, IBU and each hop's g/L, or is refused", () => {
  const solve = (brew, equipment, target) =>
    scaleRecipe(brew, equipment, ...target);
  landsOrRefuses(
    fc.tuple(anyBatchL, anyProfile),
    solve,
    ({ brew, solved, before, target }) => {
      const [batchL, equipment] = target;
      const after = recipeFigures(solved, equipment);
      assertClose(after.points, before.points);
      assertClose(after.ibu, before.ibu);
      grams(solved).forEach((g, index) =>
        assertClose(g / batchL, grams(brew)[index] / brew.batchL),
      );
    },
  );
});
