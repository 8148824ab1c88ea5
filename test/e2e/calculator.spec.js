import { expect } from "@playwright/test";
import { malt, profile } from "../../dev/records.js";
import { BELGIAN_ALE, PALE_ALE } from "../fixtures/publishedRecipes.js";
import { B, C } from "../fixtures/recipes.js";
import { test } from "./brewer.js";

const typed = (number) => String(number).replace(".", ",");
const CHOICES = {
  grain: "Malte",
  sugar: "Açúcar",
  boil: "Fervura",
  whirlpool: "Whirlpool",
  dryhop: "Dry hop",
};

async function typeIn(brewer, { recipe, equipment }) {
  await brewer.fill({
    "Nome da receita": recipe.name,
    "Volume do lote": typed(recipe.batchL),
    "Nome do equipamento": equipment.name,
    Eficiência: typed(equipment.efficiencyPct),
  });
  await brewer.tap("Salvar");
  for (const { name, kg, potentialPct, ebc, type } of recipe.fermentables) {
    await brewer.add(
      {
        Nome: name,
        Quantidade: typed(kg),
        Potencial: typed(potentialPct),
        Cor: typed(ebc),
      },
      CHOICES[type],
    );
  }
  await brewer.tab("Lúpulos");
  for (const { name, grams, alphaPct, use, minutes, tempC } of recipe.hops) {
    const timing = {
      boil: { "Tempo de fervura": typed(minutes) },
      whirlpool: {
        "Tempo de repouso": typed(minutes),
        Temperatura: typed(tempC),
      },
    };
    await brewer.add(
      {
        Nome: name,
        Quantidade: typed(grams),
        "Alfa-ácido": typed(alphaPct),
        ...timing[use],
      },
      CHOICES[use],
    );
  }
  await brewer.tab("Levedura");
  await brewer.add({
    Nome: recipe.yeast.name,
    Atenuação: typed(recipe.yeast.attenuationPct),
  });
}

test("two published recipes, typed in by a new user, are there after a restart", async ({
  brewer,
  page,
}) => {
  await brewer.start();
  await brewer.tap("Nova receita");
  await typeIn(brewer, PALE_ALE);
  await brewer.seesHeader({
    og: "1.040",
    fg: "1.008",
    abv: "4,2%",
    ibu: "29,9",
    colour: "7,7",
  });

  await brewer.tap("Voltar");
  await brewer.tap("Nova receita");
  await brewer.choose("Novo equipamento");
  await typeIn(brewer, BELGIAN_ALE);

  await page.reload();
  await brewer.sees("21 L · 1.040 · 29,9 IBU · 7,7 EBC");
  await brewer.tapRow("Belgian Ale");
  await brewer.seesHeader({
    og: "1.070",
    fg: "1.014",
    abv: "7,3%",
    ibu: "16,2",
    colour: "32,8",
  });
});

test("the header and every row follow each keystroke in a row", async ({
  brewer,
  page,
}) => {
  await brewer.edit(C);
  await brewer.type("Quilos de Pilsen", "5");
  await brewer.seesHeader({ og: "1.060" });
  await page.keyboard.type(",");
  await expect(brewer.field("Quilos de Pilsen")).toHaveValue("5,");
  await page.keyboard.type("8");
  await brewer.seesHeader({ og: "1.069" });
  await brewer.sees("3,3% do peso");

  await brewer.tap("Aumentar Crystal");
  await expect(brewer.field("Quilos de Crystal")).toHaveValue("0,25");
});

test("5000 kg is refused and doesn't leave 500 behind", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B);
  await brewer.type("Quilos de Pilsen", "5000");
  await brewer.sees("Use de 0,001 a 1000 kg");
  await brewer.seesHeader({ og: "1.046" });
  await expect(brewer.button("Desfazer")).toBeDisabled();
  await page.reload();
  expect((await brewer.stored("recipes"))[0].fermentables).toEqual(
    B.fermentables,
  );
});

test("a sheet previews its draft, blocks bad input, and cancelling restores", async ({
  brewer,
}) => {
  await brewer.edit(C, "Lúpulos");
  await brewer.tapRow("Magnum");
  await brewer.type("Quantidade", "60");
  await brewer.seesHeader({ ibu: "81,0" });
  await brewer.sees("+35,2");

  await brewer.type("Quantidade", "1.200");
  await brewer.tap("Salvar");
  await brewer.sees("digite 1200 ou 1,2");
  await brewer.tap("Voltar");
  await brewer.tap("Continuar");
  await expect(brewer.field("Quantidade")).toHaveValue("1.200");

  await brewer.type("Quantidade", "60");
  await brewer.tap("Cancelar");
  await brewer.seesHeader({ ibu: "45,8" });
});

test("a past entry fills in everything but the amount", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B);
  await brewer.add(
    { Nome: "Açúcar", Quantidade: "1", Potencial: "100", Cor: "0" },
    "Açúcar",
    "Fermenta tudo",
  );
  await brewer.seesHeader({ og: "1.065", fg: "1.012" });

  await brewer.tap("Adicionar");
  await brewer.type("Nome", "ACU");
  await brewer.tap(/^Açúcar Potencial 100%/);
  await expect(brewer.field("Quantidade")).toBeFocused();
  await expect(brewer.field("Quantidade")).toHaveValue("");
  await page.keyboard.type("1");
  await brewer.tap("Salvar");
  await brewer.seesHeader({ og: "1.084", fg: "1.012" });
});

test("a manual FG is labelled, explained when above the OG, and cleared", async ({
  brewer,
}) => {
  await brewer.edit(B, "Levedura");
  await brewer.type("FG manual", "1008");
  await brewer.seesHeader({ fg: "1.008", abv: "5,0%" });
  await brewer.sees(/^manual$/);
  await brewer.type("FG manual", "1,05");
  await brewer.seesHeader({ abv: "—" });
  await brewer.sees("A FG está acima da OG.");
  await brewer.tap("Limpar FG manual");
  await brewer.seesHeader({ fg: "1.012" });
  await expect(brewer.field("FG manual")).toHaveValue("");
});

test("the volumes, and a mash that leaves no sparge", async ({ brewer }) => {
  await brewer.edit(B, "Água e volumes", {
    equipment: [profile({ mashRatioLpkg: 4 })],
  });
  await brewer.sees("16,0 L", "15,0 L", "31,0 L", "27,0 L", "23,0 L");
  await brewer.tab("Fermentáveis");
  await brewer.type("Quilos de Pilsen", "10");
  await brewer.tab("Água e volumes");
  await brewer.sees("sem lavagem", "3,0 L além");
});

test("a new ingredient comes into view at the end of a long list", async ({
  brewer,
}) => {
  await brewer.edit(PALE_ALE.recipe, "Lúpulos");
  await brewer.add(
    { Nome: "Sabro", Quantidade: "20", "Alfa-ácido": "14" },
    "Dry hop",
  );
  await expect(brewer.field("Gramas de Sabro")).toBeInViewport();
});

test("the 101st fermentable is refused", async ({ brewer }) => {
  await brewer.edit({
    ...B,
    fermentables: Array.from({ length: 100 }, () =>
      malt("Pilsen", 0.04, 80, 3.5),
    ),
  });
  await brewer.tap("Adicionar");
  await brewer.sees("até 100 fermentáveis");
});

test("when a keyboard takes the height, the header and the focused field stay in view", async ({
  brewer,
  page,
}) => {
  await brewer.edit(C, "Lúpulos");
  await brewer.tapRow("Citra");
  await brewer.type("Temperatura", "90");
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(brewer.field("Temperatura")).toBeInViewport({ ratio: 1 });
  await expect(brewer.id("summary-ibu")).toBeInViewport({ ratio: 1 });
  await page.keyboard.type("0");
  await expect(brewer.text("Use de 50 a 100 °C")).toBeInViewport({ ratio: 1 });
});
