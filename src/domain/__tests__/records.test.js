import assert from "node:assert/strict";
import { test } from "node:test";
import { randomUUID } from "node:crypto";
import { hop, malt } from "../../../dev/records.js";
import { C, readings } from "../../../test/fixtures/recipes.js";
import { historySearch, rememberIngredient } from "../ingredientHistory.js";
import { INGREDIENTS } from "../ingredients.js";
import { copyOfRecipe, derivedName } from "../records.js";

test("a copy shares nothing with its original", () => {
  const original = {
    ...C,
    yeast: { name: "Ale", attenuationPct: 80 },
    brewLog: readings(27, 1.04),
  };
  const now = "2027-01-01T00:00:00.000Z";
  const copy = copyOfRecipe(original, [original], randomUUID, now);
  const idsOf = (brew) =>
    [brew, ...brew.fermentables, ...brew.hops].map(({ id }) => id);

  assert.equal(new Set([...idsOf(original), ...idsOf(copy)]).size, 10);
  assert.notEqual(copy.yeast, original.yeast);
  assert.deepEqual(copy.brewLog, readings(null, null));
  assert.deepEqual(
    [copy.name, copy.createdAt, copy.updatedAt],
    ["Receita C (cópia)", now, now],
  );
});

test("a copy's name is its own, and fits in 80 characters", () => {
  assert.equal(
    derivedName("IPA (cópia)", "cópia", [{ name: "IPA (cópia)" }]),
    "IPA (cópia 2)",
  );
  assert.equal(
    derivedName("a".repeat(80), "cópia", []),
    `${"a".repeat(72)} (cópia)`,
  );
  assert.equal(
    derivedName("🍺".repeat(80), "cópia", []),
    `${"🍺".repeat(72)} (cópia)`,
  );
});

test("a fermentable drops the choices that its type doesn't have", () => {
  const { tidy } = INGREDIENTS.fermentable;
  assert.deepEqual(
    tidy({ type: "grain", mashed: true, fermentability: "full" }),
    { type: "grain", mashed: true },
  );
  assert.deepEqual(
    tidy({ type: "sugar", mashed: true, fermentability: null }),
    { type: "sugar", mashed: false },
  );
});

test("past entries are found whatever the case and accents, without their amount", () => {
  let history = rememberIngredient(
    [],
    "fermentable",
    malt("Açúcar Cândi", 1, 78, 2),
  );
  history = rememberIngredient(
    history,
    "fermentable",
    malt("açúcar cândi", 2, 80, 3),
  );
  history = rememberIngredient(
    history,
    "hop",
    hop("Candidato", 10, 5, "boil", 60),
  );
  assert.deepEqual(historySearch(history, "fermentable")(" CANDI  acu"), [
    {
      kind: "fermentable",
      name: "açúcar cândi",
      potentialPct: 80,
      ebc: 3,
      type: "grain",
      mashed: true,
    },
  ]);
});

test("the history keeps the latest 200 of each kind", () => {
  let history = rememberIngredient([], "yeast", {
    name: "Lager",
    attenuationPct: 80,
  });
  for (let number = 1; number <= 250; number += 1) {
    history = rememberIngredient(
      history,
      "hop",
      hop(`Lote ${number}`, 10, 5, "boil", 60),
    );
  }
  assert.equal(history.length, 201);
  assert.deepEqual(
    [0, 199, 200].map((index) => history[index].name),
    ["Lote 250", "Lote 51", "Lager"],
  );
});
