import assert from "node:assert/strict";
import { test } from "node:test";
import { hop } from "../../../dev/records.js";
import { B, C, PROFILE, hopped } from "../../../test/fixtures/recipes.js";
import {
  assertClose,
  assertRoundsTo,
} from "../../../test/support/assertions.js";
import { anyHop, forAll } from "../../../test/support/properties.js";
import { readTable } from "../../../test/support/tables.js";
import {
  aromaGramsPerLitre,
  bignessFactor,
  bitteringHops,
  hopIbu,
  hopTimingDoubt,
} from "../bitterness.js";
import { hopCurve } from "../hopCurve.js";
import { recipeFigures } from "../recipeFigures.js";

const ibuOnB = (addition) => recipeFigures(hopped(B, addition), PROFILE).ibu;

test("utilisation matches Tinseth's table, as printed in Palmer's How to Brew", () => {
  const [[, ...gravities], ...rows] = readTable("tinseth.tsv");
  assert.equal(rows.length * gravities.length, 190);
  for (const [minutes, ...cells] of rows) {
    cells.forEach((cell, column) => {
      // 1 mg of alpha acid per litre, so the IBU is the utilisation.
      const oneMgPerLitre = hop("Tabela", 1, 10, "boil", Number(minutes));
      assertRoundsTo(
        hopIbu(oneMgPerLitre, bignessFactor(Number(gravities[column])), 100),
        cell,
      );
    });
  }
});

test("a boil addition", () => {
  assertRoundsTo(ibuOnB(hop("Magnum", 30, 10, "boil", 60)), "35.8");
  assertRoundsTo(ibuOnB(hop("Magnum", 30, 5, "boil", 60)), "17.9");
  assertRoundsTo(
    ibuOnB(hop("Magnum", 30, 10, "boil", 60, { form: "leaf" })),
    "32.3",
  );
  assertRoundsTo(
    ibuOnB(hop("Magnum", 30, 10, "boil", 60, { tempC: 70 })),
    "35.8",
  );
});

test("late and whirlpool additions follow their temperature, 80 °C if none", () => {
  for (const use of ["late", "whirlpool"]) {
    assertRoundsTo(
      ibuOnB(hop("Citra", 50, 12, use, 20, { tempC: 90 })),
      "21.7",
    );
    assertRoundsTo(ibuOnB(hop("Citra", 50, 12, use, 20)), "10.9");
    assertRoundsTo(ibuOnB(hop("Citra", 50, 12, use, 20, { tempC: 70 })), "5.4");
  }
});

test("any addition gives 0.9 as leaf, nothing as a dry hop and most when boiled", () => {
  forAll(anyHop, (addition) => {
    assertClose(
      ibuOnB({ ...addition, form: "leaf" }),
      0.9 * ibuOnB({ ...addition, form: "pellet" }),
    );
    assert.equal(ibuOnB({ ...addition, use: "dryhop" }), 0);
    assert.ok(ibuOnB(addition) <= ibuOnB({ ...addition, use: "boil" }));
  });
});

test("bittering hops boil for 30 minutes or more, or else the longest", () => {
  const [at60, at30, at20, at5] = [60, 30, 20, 5].map((minutes) =>
    hop("Saaz", 10, 4, "boil", minutes),
  );
  const stand = hop("Citra", 10, 12, "whirlpool", 45);
  assert.deepEqual(bitteringHops([at60, at30, at20, stand]), [at60, at30]);
  assert.deepEqual(bitteringHops([at5, at20, stand]), [at20]);
  assert.deepEqual(bitteringHops([stand]), []);
});

test("aroma hops in g/L", () => {
  assert.deepEqual(
    aromaGramsPerLitre(hopped(C, hop("Mosaic", 80, 12, "dryhop", 0))),
    {
      total: 6.5,
      kettle: 2.5,
      dryHop: 4,
    },
  );
});

test("a boil time that can't be right is named", () => {
  assert.equal(
    hopTimingDoubt({ use: "boil", minutes: 90 }, 60),
    "longerThanBoil",
  );
  assert.equal(hopTimingDoubt({ use: "boil", minutes: 0 }, 60), "neverBoils");
  assert.equal(hopTimingDoubt({ use: "late", minutes: 0 }, 60), "neverStands");
  assert.equal(hopTimingDoubt({ use: "boil", minutes: 60 }, 60), null);
  assert.equal(hopTimingDoubt({ use: "whirlpool", minutes: 90 }, 60), null);
});

test("the curve at 80 °C is a quarter of the boiling one", () => {
  const curve = hopCurve(hop("Citra", 50, 12, "whirlpool", 20), 1.04608, 20);
  assert.equal(curve.axisMin, 60);
  assertRoundsTo(curve.ibu, "10.9");
  // Twice the alpha acid of the 35.8 IBU addition.
  assertRoundsTo(curve.boilingIbus[24] / 2, "35.8");
  curve.ibus.forEach((ibu, step) =>
    assertClose(ibu * 4, curve.boilingIbus[step]),
  );
  assert.equal(
    hopCurve(hop("Citra", 50, 12, "boil", 75), 1.05, 20).axisMin,
    90,
  );
});
