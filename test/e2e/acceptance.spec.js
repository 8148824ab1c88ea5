import { expect } from "@playwright/test";
import { hop, malt } from "../../dev/records.js";
import { B, C, PROFILE, hopped, readings } from "../fixtures/recipes.js";
import { test } from "./brewer.js";

// 4.34 kg × 0.8 × 384 × 0.75 ÷ 20 L = 50.0 points
const AT_1050 = { ...B, fermentables: [malt("Pilsen", 4.34, 80, 3.5)] };

test("1–4: from an empty start, through the profile, to gravity and colour", async ({
  brewer,
}) => {
  await brewer.start();
  await brewer.sees("Nenhuma receita ainda");

  await brewer.tap("Nova receita");
  await brewer.type("Nome da receita", "Primeira");
  await brewer.tap("Salvar");
  await brewer.sees("Informe um nome");
  await expect(brewer.field("Nome do equipamento")).toBeFocused();
  await brewer.fill({ "Nome do equipamento": "Panela", Eficiência: "75" });
  await brewer.tap("Salvar");
  await brewer.seesHeader({ og: "—", balance: "—" });

  await brewer.add({
    Nome: "Pilsen",
    Quantidade: "4",
    Potencial: "80",
    Cor: "3,5",
  });
  await brewer.seesHeader({
    og: "1.046",
    fg: "1.012",
    abv: "4,5%",
    colour: "6,2",
  });
  await brewer.sees("100,0% do peso", "100% da OG", "estimado");
  await expect(brewer.id("beer-colour")).toHaveAttribute("fill", "#FFCA5A");

  await brewer.add({
    Nome: "Crystal",
    Quantidade: "0,2",
    Potencial: "74",
    Cor: "300",
  });
  await brewer.seesHeader({ colour: "19,4" });
  await expect(brewer.id("beer-colour")).toHaveAttribute("fill", "#DE7C00");
  await expect
    .poll(async () => (await brewer.stored("recipes"))?.[0].fermentables.length)
    .toBe(2);
});

test("5: ABV", async ({ brewer }) => {
  await brewer.edit(AT_1050, "Levedura");
  await brewer.add({ Nome: "US-05", Atenuação: "76" });
  await brewer.seesHeader({ og: "1.050", fg: "1.012", abv: "5,0%" });
});

test("6: half the alpha is half the IBU", async ({ brewer }) => {
  await brewer.edit(hopped(B, C.hops[0]), "Lúpulos");
  await brewer.sees(/^35,8 IBU$/);
  await brewer.tapRow("Magnum");
  await brewer.type("Alfa-ácido", "5");
  await brewer.tap("Salvar");
  await brewer.sees(/^17,9 IBU$/);
});

test("7: a cooler whirlpool gives less, and a dry hop nothing", async ({
  brewer,
}) => {
  await brewer.edit(
    hopped(B, hop("Citra", 50, 12, "whirlpool", 20, { tempC: 90 })),
    "Lúpulos",
  );
  await brewer.sees(/^21,7 IBU$/);
  await brewer.tapRow("Citra");
  await brewer.type("Temperatura", "70");
  await brewer.tap("Salvar");
  await brewer.add(
    { Nome: "Mosaic", Quantidade: "80", "Alfa-ácido": "12" },
    "Dry hop",
  );
  await brewer.sees(/^5,4 IBU$/, /^0,0 IBU$/);
});

test("8: balance", async ({ brewer }) => {
  // Tinseth's 0.231 × 10% × 21.7 g ÷ 20 L
  await brewer.edit(hopped(AT_1050, hop("Magnum", 21.7, 10, "boil", 60)));
  await brewer.seesHeader({
    ibu: "25,0",
    bugu: "0,50",
    balance: "equilibrada",
  });
});

test("9: an IBU above the style turns its bar amber, with the marker outside", async ({
  brewer,
  page,
}) => {
  await brewer.edit({ ...C, styleId: "21A" }, "Estilo");
  await expect(brewer.id("range-ibu")).toHaveAttribute("fill", "#51CF66");
  await brewer.tab("Lúpulos");
  await brewer.type("Gramas de Magnum", "900");
  await brewer.tab("Estilo");

  await expect(brewer.id("range-ibu")).toHaveAttribute("fill", "#FAB005");
  await expect(page.getByRole("img", { name: /^IBU .*: acima/ })).toBeVisible();
  const range = await brewer.id("range-ibu").boundingBox();
  await expect
    .poll(async () => (await brewer.id("marker-ibu").boundingBox()).x)
    .toBeGreaterThan(range.x + range.width);
  await expect(brewer.id("marker-ibu")).toBeInViewport({ ratio: 0.99 });
});

test("10: without the fermenter's volume there is a yield but no efficiency", async ({
  brewer,
}) => {
  await brewer.edit(
    { ...B, brewLog: readings(27, 1.039, 23, 1.046, null, 1.011) },
    "Brassagem",
  );
  await expect(brewer.id("mash-yield")).toHaveText("85,7%");
  await expect(brewer.id("equipment-efficiency")).toHaveText(
    "dados insuficientes",
  );
  await brewer.sees("Falta medir: volume no fermentador.");

  await brewer.type("Volume no fermentador", "21");
  await expect(brewer.id("equipment-efficiency")).toHaveText("78,6%");
  await expect(brewer.id("actual-abv")).toHaveText("4,6%");
  await expect(brewer.id("full-kettle-hint")).toHaveCount(0);
});

test("11: a recipe swiped and deleted stays gone", async ({ brewer, page }) => {
  await brewer.start({ recipes: [B], equipment: [PROFILE] });
  await brewer.swipeLeft(B.name);
  await brewer.tap("Excluir");
  await brewer.sees("Excluir esta receita?");
  await brewer.tap("Excluir");
  await brewer.sees("Nenhuma receita ainda");
  await page.reload();
  await brewer.sees("Nenhuma receita ainda");
});

test("12: the guide works with the network cut", async ({
  brewer,
  context,
}) => {
  await brewer.start();
  await brewer.sees("Nenhuma receita ainda");
  await context.setOffline(true);
  await brewer.tab("Estilos");
  await brewer.type("Buscar estilo", "IPA");
  await brewer.tapRow("American IPA");
  await brewer.sees(
    "1.056 a 1.070",
    "Sensação na boca",
    /O lúpulo/,
    "não o texto oficial",
  );
});
