import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { decimal, forAll } from "../../../test/support/properties.js";
import { LIMITS, optional } from "../../constants/limits.js";
import { formatTyped } from "../../utils/format.js";
import { stepAmount } from "../amountSteps.js";
import { hopSchema, recipeSchema, toDraft } from "../formSchemas.js";
import { parseNumber } from "../parseNumber.js";

const anyLimit = fc.constantFrom(...Object.values(LIMITS));

test("numbers read as they were meant", () => {
  for (const [field, value, ...texts] of [
    [
      "kg",
      4.5,
      "4,5",
      "4.5",
      " 4,5 ",
      "4.500",
      "4,500",
      "04,5",
      "4,5 kg",
      "4,5KG",
      "\u00a04,5\n",
      "４，５",
    ],
    ["kg", 0.5, ",5", ".5"],
    ["kg", 4, "4,", "4."],
    ["grams", 1200.5, "1.200,5", "1,200.5", "1 200,5", "1\u00a0200,5 g"],
    ["grams", 0.2, "0.200"],
    ["grams", 1.2, "1,200", "1.2"],
    ["sg", 1.048, "1.048", "1,048", "1048"],
    ["sg", 0.998, "0,998", "998", "0998"],
    ["minutes", 60, "60,0", "60 min"],
    ["alphaPct", 12.5, "12,5%"],
    ["tempC", 80, "80 °C", "80℃"],
  ]) {
    for (const text of texts)
      assert.deepEqual(parseNumber(text, LIMITS[field]), { value }, text);
  }
});

test("bad numbers get a message that names the cause or the limit", () => {
  for (const [field, message, ...texts] of [
    ["kg", "Use só uma vírgula ou um ponto", "4,5,1", "4..5", "4,5.1"],
    [
      "kg",
      "Use só números e vírgula",
      "1e3",
      "4kg5",
      "500 g",
      "NaN",
      "Infinity",
      "0x10",
      "4 5",
      "1/2",
    ],
    ["kg", "Use de 0,001 a 1000 kg", "5000", "0", "-1"],
    ["kg", "Informe um número", "", " ", ","],
    ["kg", "Número longo demais", "1".repeat(100000)],
    ["sg", "Use de 0.990 a 1.200", "1.3", "48", "10480", "12,5"],
    [
      "potentialPct",
      "Isso está em SG: em porcentagem, digite 80,4",
      "1.037",
      "1,037",
      "1037",
    ],
    ["alphaPct", "Use de 0 a 30%", "31"],
    ["minutes", "Use um número inteiro", "7,5"],
    ["batchL", "O ponto deixa dúvida: digite 1200 ou 1,2", "1.200"],
    ["grams", "O ponto deixa dúvida: digite 1200 ou 1,2", "1.200", "1.200 g"],
    ["ebc", "O ponto deixa dúvida: digite 1200 ou 1,2", "1.200"],
  ]) {
    for (const text of texts)
      assert.equal(parseNumber(text, LIMITS[field]).error, message);
  }
});

test("a cleared optional field is null", () => {
  assert.deepEqual(parseNumber(" ", optional(LIMITS.tempC)), { value: null });
});

test("any text gives a value within the limit, or a message", () => {
  const keypadText = fc.string({ unit: fc.constantFrom(..."0123456789.,- ") });
  forAll(
    fc.oneof(keypadText, fc.string({ unit: "binary" })),
    anyLimit,
    (text, limit) => {
      const { value, error } = parseNumber(text, limit);
      assert.ok(
        error ? value === undefined : value >= limit.min && value <= limit.max,
      );
    },
  );
});

test("any valid value reopens as text that reads back the same", () => {
  const anyValue = anyLimit.chain((limit) =>
    fc.tuple(
      fc.constant(limit),
      decimal(limit.min, limit.max, limit.isWhole ? 0 : 3),
    ),
  );
  forAll(anyValue, ([limit, value]) => {
    const looksLikeGravity = limit.isPotential && value > 1 && value <= 1.046;
    fc.pre(!looksLikeGravity);
    assert.deepEqual(parseNumber(formatTyped(value, limit), limit), { value });
  });
});

test("− and + take a step that suits the amount, within the limits", () => {
  for (const [field, amount, down, up] of [
    ["kg", 4, 3.9, 4.1],
    ["kg", 0.25, 0.2, 0.3],
    ["kg", 1, 0.95, 1.1],
    ["kg", 2.733, 2.7, 2.8],
    ["kg", 0.01, 0.01, 0.02],
    ["kg", 1000, 995, 1000],
    ["grams", 30, 29, 31],
    ["grams", 320, 310, 330],
  ]) {
    assert.deepEqual(
      [stepAmount(amount, -1, field), stepAmount(amount, 1, field)],
      [down, up],
    );
  }
});

const typedHop = {
  name: " Citra ",
  use: "whirlpool",
  grams: "50",
  alphaPct: "12,5",
  minutes: "20",
  tempC: "",
};

test("a form's text becomes a record", () => {
  assert.deepEqual(hopSchema.validateSync(typedHop), {
    name: "Citra",
    use: "whirlpool",
    grams: 50,
    alphaPct: 12.5,
    minutes: 20,
    tempC: null,
  });
});

test("a hidden field's leftover text doesn't block saving", () => {
  const leftovers = { ...typedHop, minutes: "x", tempC: "500" };
  assert.equal(hopSchema.isValidSync(leftovers), false);
  assert.equal(hopSchema.isValidSync({ ...leftovers, use: "dryhop" }), true);
});

test("a draft keeps the saved number where the typed one is invalid", () => {
  const halfTyped = { ...typedHop, name: "", grams: "" };
  assert.equal(toDraft(hopSchema, halfTyped, { grams: 30 }).grams, 30);
  assert.equal(toDraft(hopSchema, halfTyped, null), null);
});

test("a name is 1 to 80 characters, and stays text", () => {
  const nameOf = (name) =>
    recipeSchema.validateSync({
      name,
      batchL: "20",
      boilMin: "60",
      equipmentId: "kettle",
    }).name;
  assert.equal(nameOf("<b>IPA</b> ${path} 007"), "<b>IPA</b> ${path} 007");
  assert.equal(nameOf("Ko\u0308lsch\nda casa"), "Kölsch da casa");
  assert.equal(nameOf("🍺".repeat(80)), "🍺".repeat(80));
  assert.throws(() => nameOf("  "), /Informe um nome/);
  assert.throws(() => nameOf("a".repeat(81)), /no máximo 80/);
});
