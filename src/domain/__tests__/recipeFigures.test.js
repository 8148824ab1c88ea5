import assert from "node:assert/strict";
import { test } from "node:test";
import { hop, malt, profile, recipe } from "../../../dev/records.js";
import {
  B,
  C,
  PROFILE,
  fruit,
  hopped,
  lactose,
  plus,
  steeped,
  sugar,
} from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import {
  anyProfile,
  anyRecipe,
  forAll,
} from "../../../test/support/properties.js";
import { readTable } from "../../../test/support/tables.js";
import { balanceLabel } from "../balance.js";
import { swatchHex } from "../colour.js";
import { platoFromSg, sgFromPlato } from "../gravity.js";
import { fermentableShares, recipeFigures } from "../recipeFigures.js";

const HEADER = ["og", "fg", "abv", "ibu", "srm", "ebc", "buGu"];
const figuresOf = (brew) => recipeFigures(brew, PROFILE);
const addedPoints = (item, equipment = PROFILE) =>
  recipeFigures(plus(B, item), equipment).fermentables[1].points;

test("recipe B", () => {
  const { points, og, fg, abv, ebc } = figuresOf(B);
  assertClose(points, 46.08);
  assertRoundsTo(og, "1.046");
  assertRoundsTo(fg, "1.012");
  assertRoundsTo(abv, "4.5");
  assertRoundsTo(ebc, "6.2");
});

test("recipe C", () => {
  const { og, ebc, srm, ibu, boilIbu, afterBoilIbu } = figuresOf(C);
  assertRoundsTo(og, "1.048");
  assertRoundsTo(ebc, "19.4");
  assertRoundsTo(srm, "9.9");
  assertRoundsTo(boilIbu, "35.2");
  assertRoundsTo(afterBoilIbu, "10.6");
  assertRoundsTo(ibu, "45.8");
});

test("each kind of fermentable gives up its own part of its potential", () => {
  assertClose(addedPoints(sugar(1)), 19.2);
  assertClose(
    addedPoints(sugar(1, { mashed: true }), profile({ efficiencyPct: 50 })),
    19.2,
  );
  assertRoundsTo(addedPoints(steeped(0.5)), "3.55");
  assertClose(addedPoints(fruit(2)), (2 * 0.1 * 384) / 20);
  assertClose(
    addedPoints(fruit(2, { mashed: true })),
    (2 * 0.1 * 384 * 0.75) / 20,
  );
});

test("shares of weight, points and colour differ", () => {
  const ofSugar = fermentableShares(figuresOf(plus(B, sugar(1))), 1);
  assertClose(ofSugar.weightPct, 20);
  assertRoundsTo(ofSugar.pointsPct, "29");
  assertClose(
    fermentableShares(figuresOf(C), 1).colourPct,
    (100 * 60) / (60 + 14),
  );
});

test("sugar and lactose follow the yeast unless marked", () => {
  const fgWith = (item) => figuresOf(plus(B, item)).fg;
  assertRoundsTo(fgWith(sugar(1)), "1.016");
  assertRoundsTo(fgWith(sugar(1, { fermentability: "full" })), "1.012");
  assertRoundsTo(fgWith(lactose(0.5)), "1.013");
  assertRoundsTo(fgWith(lactose(0.5, { fermentability: "none" })), "1.019");
});

test("a manual FG sets the ABV, and gives none above the OG", () => {
  assertClose(figuresOf({ ...B, fgOverride: 1.01 }).abv, 0.03608 * 131.25);
  assert.equal(figuresOf({ ...B, fgOverride: 1.05 }).abv, null);
});

test("an empty grist, a zero batch or a missing profile leaves every figure null", () => {
  for (const figures of [
    figuresOf({ ...C, fermentables: [], fgOverride: 1.01 }),
    figuresOf({ ...C, batchL: 0 }),
    recipeFigures(C, null),
  ]) {
    for (const name of HEADER) assert.equal(figures[name], null);
    assert.deepEqual(figures.hopIbus, [null, null]);
  }
});

test("zero points leave BU:GU and the shares of points null", () => {
  const hulls = { ...B, fermentables: [malt("Casca de arroz", 1, 0, 0)] };
  const figures = figuresOf(hopped(hulls, hop("Magnum", 10, 10, "boil", 60)));
  assert.equal(figures.og, 1);
  assert.equal(figures.buGu, null);
  assert.equal(fermentableShares(figures, 0).pointsPct, null);
});

test("balance is judged as displayed", () => {
  for (const [buGu, label] of [
    [0.394, "maltada"],
    [20 / ((1.05 - 1) * 1000), "equilibrada"],
    [0.594, "equilibrada"],
    [0.595, "lupulada"],
    [0.804, "lupulada"],
    [0.805, "muito amarga"],
    [null, null],
  ]) {
    assert.equal(balanceLabel(buGu), label);
  }
});

test("degrees Plato", () => {
  assertRoundsTo(sgFromPlato(12), "1.048");
  assertRoundsTo(platoFromSg(1.04), "10.0");
});

test("the swatch stops at the ends of the SRM table", () => {
  assert.deepEqual([0, 9.9, 500].map(swatchHex), [
    "#FFE699",
    "#DE7C00",
    "#36080A",
  ]);
});

test("21 published recipes are within a point of the OG that their tool gave", () => {
  const [, ...rows] = readTable("peer-gravities.tsv");
  assert.equal(rows.length, 21);
  for (const [name, , , toolOg, batchL, efficiencyPct, grist] of rows) {
    const fermentables = grist.split(", ").map((item) => {
      const [kg, potentialPct, type, mashing] = item.split(" ");
      return malt(name, Number(kg), Number(potentialPct), 0, {
        type,
        mashed: mashing === "mashed",
      });
    });
    const { og } = recipeFigures(
      recipe(name, { batchL: Number(batchL), fermentables }),
      profile({ efficiencyPct: Number(efficiencyPct) }),
    );
    assert.ok(Math.abs(og - Number(toolOg)) <= 0.001, `${name}: ${og}`);
  }
});

test("every valid recipe has finite figures, and shares that add up", () => {
  forAll(anyRecipe, anyProfile, (brew, equipment) => {
    const figures = recipeFigures(brew, equipment);
    const known = HEADER.filter(
      (name) => name !== "buGu" || figures.points > 0,
    );
    for (const name of known) {
      assert.ok(Number.isFinite(figures[name]) && figures[name] >= 0, name);
    }
    assert.ok(figures.fg >= 1 && figures.fg <= figures.og);
    const weightPct = brew.fermentables.reduce(
      (sum, _, index) => sum + fermentableShares(figures, index).weightPct,
      0,
    );
    assertClose(weightPct, 100);
  });
});

test("more malt never lowers gravity or colour, nor raises bitterness", () => {
  forAll(anyRecipe, anyProfile, (brew, equipment) => {
    const before = recipeFigures(brew, equipment);
    const after = recipeFigures(
      plus(brew, malt("Munique", 1, 78, 20)),
      equipment,
    );
    assert.ok(
      after.og > before.og && after.ebc > before.ebc && after.ibu <= before.ibu,
    );
  });
});
