import { expect } from "@playwright/test";
import {
  B,
  C,
  PROFILE,
  dryExtract,
  fruit,
  plus,
  readings,
  sugar,
} from "../fixtures/recipes.js";
import { test } from "./brewer.js";

const FIELDS = [
  "Volume pré-fervura",
  "Densidade pré-fervura",
  "Volume pós-fervura",
  "Densidade pós-fervura",
  "Volume no fermentador",
  "FG medida",
];

const read = (brewer, texts) =>
  brewer.fill(
    Object.fromEntries(texts.map((text, index) => [FIELDS[index], text])),
  );

test("a low-yield day in °Brix, with a restart, ends in a calibrated profile", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B, "Brassagem");
  await brewer.radio("°Brix").first().tap();
  await brewer.type(/^Fator.*pré-fervura/, "1,03");
  // 9 °Brix ÷ 1.03 = 8.738 °P = 34.82 points; × 27 L = 940.2 point-litres.
  await read(brewer, ["27", "9,0"]);
  await brewer.sees("corrigido 1.035");
  await expect(brewer.id("full-kettle-hint")).toContainText(
    "a OG fica em 1.041",
  );
  await expect(brewer.id("mash-yield")).toHaveText("76,5%");
  await brewer.sees("Ferva mais 39 min");
  await brewer.tap(/311 g de açúcar/);
  await brewer.type("Açúcar adicionado", "300");

  await page.reload();
  await brewer.tapRow(B.name);
  await brewer.tab("Brassagem");
  await expect(brewer.field("Densidade pré-fervura")).toHaveValue("9");
  await expect(brewer.field("Açúcar adicionado")).toHaveValue("300");
  expect((await brewer.stored("recipes"))[0].brewLog.preBoilSG).toBeCloseTo(
    1.03482,
    5,
  );
  expect((await brewer.stored("settings")).brixFactor).toBe(1.03);

  // 11.7 °Brix is 45.69 points, of which the sugar gave 115.2 ÷ 23 = 5.01.
  await brewer.fill({
    "Volume pós-fervura": "23",
    "Densidade pós-fervura": "11,7",
    "Volume no fermentador": "20,5",
    "FG medida": "1,010",
  });
  await expect(brewer.id("equipment-efficiency")).toHaveText("67,9%");
  await expect(brewer.id("actual-abv")).toHaveText("4,7%");
  await expect(brewer.id("contradiction")).toHaveCount(0);
  await brewer.sees("Para onde foi o extrato", "8,3%");

  await brewer.tap("Calibrar equipamento");
  await brewer.sees("→ 64,8%", "→ 2,5 L");
  await brewer.tap("Salvar");
  await brewer.seesHeader({ og: "1.046" });
  await expect
    .poll(() => brewer.stored("equipment"))
    .toEqual([
      PROFILE,
      {
        ...PROFILE,
        id: expect.any(String),
        name: "Panela 30 L (calibrado)",
        efficiencyPct: 64.81,
        deadSpaceL: 2.5,
      },
    ]);
});

test("updating the present profile first says how many recipes move", async ({
  brewer,
}) => {
  const brewed = { ...B, brewLog: readings(27, 1.035, 22.5, 1.042, 20) };
  await brewer.edit(brewed, "Brassagem", { recipes: [brewed, C] });
  await brewer.tap("Calibrar equipamento");
  await brewer.choose("Atualizar o atual");
  await brewer.sees("2 receitas serão recalculadas");
  await brewer.tap("Salvar");
  await brewer.sees("Equipamento atualizado");
  await brewer.seesHeader({ og: "1.040" });
});

for (const [name, recipe, texts, remark] of [
  [
    "an extract-only recipe",
    { ...B, fermentables: [dryExtract(3)] },
    ["27", "1,000", "23", "1048", "21", "1012"],
    "Não se aplica",
  ],
  [
    "kettle sugar",
    plus(B, sugar(1)),
    ["27", "1039", "23", "1063", "21", "1012"],
    "107,7% contando açúcares e extratos",
  ],
  [
    "a fruited sour",
    plus(B, fruit(3)),
    ["27", "1039", "23", "1046", "21", "1008"],
    "o resto entra no fermentador",
  ],
]) {
  test(`${name}, brewed on plan, raises no alarm`, async ({ brewer }) => {
    await brewer.edit(recipe, "Brassagem");
    await read(brewer, texts);
    await brewer.sees(remark, "Calibrar equipamento");
    await expect(brewer.id(/hint|contradiction/)).toHaveCount(0);
  });
}

test("hot readings show their correction", async ({ brewer }) => {
  await brewer.edit(B, "Brassagem");
  await read(brewer, ["28", "1,024"]);
  await brewer.checkbox(/^Medido a quente.*pré/).tap();
  await brewer.checkbox(/^Amostra quente.*pré/).tap();
  await brewer.type(/^Temperatura da amostra/, "60");
  await brewer.sees("corrigido 26,9 L", "corrigido 1.040");
  await expect(brewer.id("full-kettle-hint")).toHaveCount(0);
});

test("impossible readings are named, kept, and calibrate nothing", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B, "Brassagem");
  await read(brewer, ["27", "1050", "23", "1046", "25", "1050"]);
  await brewer.sees(
    "Rendimento acima de 100%",
    "O extrato diminuiu",
    "Mais mosto no fermentador",
    "FG acima da OG",
  );
  await expect(brewer.id("mash-yield")).toHaveText("109,9%");
  await expect(brewer.button("Calibrar equipamento")).toHaveCount(0);

  await brewer.type("FG medida", "");
  await page.reload();
  expect((await brewer.stored("recipes"))[0].brewLog).toEqual(
    readings(27, 1.05, 23, 1.046, 25, null),
  );
});

test("sugar that no remedy offered can be recorded, and explains the gain", async ({
  brewer,
}) => {
  await brewer.edit(
    { ...B, brewLog: readings(27, 1.03, 23, 1.043) },
    "Brassagem",
  );
  await brewer.sees("O extrato aumentou");
  await brewer.tap("Registrar outra correção");
  await brewer.type("Açúcar adicionado", "450");
  await expect(brewer.id("contradiction")).toHaveCount(0);
});

test("a remedy after the boil carries the reading, whatever its scale", async ({
  brewer,
}) => {
  await brewer.edit(
    { ...B, brewLog: readings(27, 1.039, 20, 1.053) },
    "Brassagem",
  );
  await brewer.tap(/3,0 L de água/);
  await brewer.radio("°Brix").last().tap();
  await expect(brewer.field("Densidade pós-fervura")).toHaveValue("13,6");
  await brewer.sees("após a adição 1.046", "após a adição 23,0 L");
  await expect(brewer.button(/Fiz isso/)).toHaveCount(0);
});
