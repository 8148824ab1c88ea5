import { expect } from "@playwright/test";
import { LARGE_IPA } from "../fixtures/publishedRecipes.js";
import { B, C, PROFILE } from "../fixtures/recipes.js";
import { test } from "./brewer.js";

async function askFor(brewer, opener, target) {
  await opener.tap();
  await expect(brewer.id("target-value")).toBeFocused();
  await brewer.id("target-value").pressSequentially(target, { delay: 30 });
}

const expectAmounts = (inputs, texts) =>
  expect
    .poll(() => inputs.evaluateAll((nodes) => nodes.map(({ value }) => value)))
    .toEqual(texts);

test("an OG target previews its side effects, and is one step to undo and redo", async ({
  brewer,
}) => {
  await brewer.edit({ ...C, fgOverride: 1.01 });
  await askFor(brewer, brewer.id("summary-og"), "1060");
  await brewer.seesHeader({
    og: "1.060",
    fg: "1.010",
    ibu: "41,2",
    colour: "22,6",
  });
  await brewer.sees("→ 4,978 kg");
  await brewer.checkbox(/Limpar a FG manual/).tap();
  await brewer.tap("Aplicar");
  await expectAmounts(brewer.id("fermentable-kg"), ["4,978", "0,249"]);

  await brewer.tap("Desfazer");
  await brewer.seesHeader({ og: "1.048", fg: "1.010" });
  await brewer.tap("Refazer");
  await brewer.seesHeader({ og: "1.060", fg: "1.015" });
});

test("an IBU target spares the aroma hops, or says why it can't", async ({
  brewer,
}) => {
  await brewer.edit(C, "Lúpulos");
  await askFor(brewer, brewer.button("Ajustar IBU"), "8");
  await brewer.sees("já dão 10,6 IBU");
  await expect(brewer.button("Aplicar")).toBeDisabled();
  await brewer.choose("Todos da panela");
  await brewer.seesHeader({ ibu: /^(7,9|8,0)$/ });

  await brewer.choose("Só os de amargor");
  await brewer.type(brewer.id("target-value"), "35");
  await brewer.tap("Aplicar");
  await expectAmounts(brewer.id("hop-grams"), ["20,8", "50"]);
});

test("a colour target, in the leading unit, and a share both hold the OG", async ({
  brewer,
}) => {
  await brewer.edit(C, null, { settings: { colourUnit: "SRM" } });
  // 30 EBC
  await askFor(brewer, brewer.id("summary-colour"), "15,228");
  await brewer.tap("Aplicar");
  await expectAmounts(brewer.id("fermentable-kg"), ["3,796", "0,421"]);
  await brewer.tap("Desfazer");

  await askFor(brewer, brewer.button("4,8% do peso"), "10");
  await brewer.tap("Aplicar");
  await expectAmounts(brewer.id("fermentable-kg"), ["3,795", "0,422"]);
});

test("one malt can't change colour", async ({ brewer }) => {
  await brewer.edit(B);
  await askFor(brewer, brewer.button("Ajustar cor"), "20");
  await brewer.sees("segundo malte");
  await brewer.seesHeader({ colour: "6,2" });
});

test("a new batch size keeps the amounts unless the brewer scales", async ({
  brewer,
}) => {
  await brewer.edit(C);
  await brewer.tap(/Alterar dados/);
  await brewer.type("Volume do lote", "5");
  await brewer.sees("não combina com este lote");
  await brewer.type("Volume do lote", "40");
  await brewer.seesHeader({ og: "1.024" });
  await brewer.choose("Escalar receita");
  await brewer.tap("Salvar");
  await brewer.seesHeader({ og: "1.048", ibu: "45,8" });
  await expectAmounts(brewer.id("fermentable-kg"), ["8", "0,4"]);
});

test("a 250 L IPA comes down to 20 L, 1.062 and 55 IBU in nine taps", async ({
  brewer,
  page,
}) => {
  await brewer.edit(LARGE_IPA.recipe, "Lúpulos", {
    equipment: [LARGE_IPA.equipment, PROFILE],
  });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("touchstart", () => (window.taps += 1), true);
  });

  await brewer.tap(/Alterar dados/);
  await brewer.type("Volume do lote", "20");
  await brewer.choose("Escalar receita");
  await brewer.choose(PROFILE.name);
  await brewer.tap("Salvar");
  await askFor(brewer, brewer.id("summary-og"), "1062");
  await brewer.tap("Aplicar");
  await askFor(brewer, brewer.id("summary-ibu"), "55");
  await brewer.tap("Aplicar");

  // 0.1 g of this hop is 0.14 IBU.
  await brewer.seesHeader({ og: "1.062", ibu: /^(54,9|55,0|55,1)$/ });
  await brewer.sees("20 L · 60 min · Panela 30 L");
  await expect(brewer.field("Gramas de Simcoe")).toHaveValue("40");
  expect(await page.evaluate(() => window.taps)).toBe(9);
});

test("a new bag of hops: one tap keeps the IBU", async ({ brewer }) => {
  await brewer.edit(C, "Lúpulos");
  await brewer.tapRow("Magnum");
  await brewer.type("Alfa-ácido", "8");
  await brewer.seesHeader({ ibu: "38,8" });
  await brewer.tap("Usar 37,5 g para manter o IBU");
  await brewer.tap("Salvar");
  await brewer.seesHeader({ ibu: "45,8" });
});

test("the hop chart's marker follows the fields", async ({ brewer }) => {
  await brewer.edit(C, "Lúpulos");
  await brewer.sees(
    "Fervura 35,2 IBU · após a fervura 10,6 IBU",
    "Aroma 2,5 g/L",
  );
  await brewer.tapRow("Citra");
  await brewer.sees("10,6 IBU a 80 °C");
  const place = () =>
    brewer
      .id("hop-marker")
      .evaluate((node) => [node.offsetLeft, node.offsetTop]);
  const [left, top] = await place();

  await brewer.fill({ "Tempo de repouso": "40", Temperatura: "95" });
  const [laterLeft, hotterTop] = await place();
  expect(laterLeft).toBeGreaterThan(left);
  expect(hotterTop).toBeLessThan(top);
});

test("a typed number and a removal are one step each", async ({ brewer }) => {
  await brewer.edit(C);
  await brewer.type("Quilos de Pilsen", "5,125");
  await brewer.tapRow("Crystal");
  await brewer.tap("Excluir");
  await expectAmounts(brewer.id("fermentable-kg"), ["5,125"]);
  await brewer.tap("Desfazer");
  await expectAmounts(brewer.id("fermentable-kg"), ["5,125", "0,2"]);
  await brewer.tap("Desfazer");
  await expectAmounts(brewer.id("fermentable-kg"), ["4", "0,2"]);
});
