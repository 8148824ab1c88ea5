// Walks through every screen and sheet. Each tour calls `look(name)` at each stop.
import { hop, malt, profile, recipe } from "../../dev/records.js";
import { SAMPLES } from "../../dev/samples.js";
import { C, readings } from "../fixtures/recipes.js";

const SUB_TABS = [
  "Fermentáveis",
  "Lúpulos",
  "Levedura",
  "Água e volumes",
  "Estilo",
  "Brassagem",
];

const longName = (start) =>
  `${start} de uma edição muito especial, guardada para o aniversário da cervejaria da rua`.slice(
    0,
    80,
  );

const HUGE = recipe(longName("Stout"), {
  styleId: "20C",
  batchL: 1,
  boilMin: 240,
  fermentables: [
    malt(longName("Malte"), 999.999, 100, 3000),
    malt("W".repeat(80), 1000, 100, 3000, { type: "sugar" }),
  ],
  hops: [
    hop(longName("Lúpulo"), 9999.9, 30, "whirlpool", 240, { tempC: 99.5 }),
  ],
  yeast: { name: longName("Levedura"), attenuationPct: 99.5 },
  brewLog: readings(5000, 1.2, 0.1, 0.99, 5000, 1.2),
});
const HUGE_PROFILE = profile({
  name: longName("Panela"),
  efficiencyPct: 100,
  boilOffLph: 500,
  deadSpaceL: 500,
  mashRatioLpkg: 10,
  hopAbsLpkg: 20,
});

async function lookAtSubTabs(brewer, look) {
  for (const tab of SUB_TABS) {
    await brewer.tab(tab);
    await look(tab);
  }
}

async function lookAndCancel(brewer, look, name) {
  await look(name);
  await brewer.tap("Cancelar");
}

export const TOURS = {
  async empty(brewer, look) {
    await brewer.start();
    await brewer.sees("Nenhuma receita ainda");
    await look("recipes");
    await brewer.tab("Equipamentos");
    await look("equipment");
    await brewer.tab("Receitas");
    await brewer.tap("Nova receita");
    await brewer.tap("Salvar");
    await look("new recipe in error");
    await brewer.fill({
      "Nome da receita": "Primeira",
      "Nome do equipamento": "Panela",
    });
    await brewer.tap("Salvar");
    await lookAtSubTabs(brewer, look);
    for (const tab of SUB_TABS.slice(0, 3)) {
      await brewer.tab(tab);
      await brewer.add({});
      await lookAndCancel(brewer, look, `${tab} sheet in error`);
    }
  },

  async editor(brewer, look) {
    await brewer.edit(SAMPLES.recipes[0]);
    await lookAtSubTabs(brewer, look);
    await brewer.tap(/Ferva mais/);
    await brewer.radio("°Brix").last().tap();
    await brewer.fill({
      "Volume pós-fervura": "21",
      "Densidade pós-fervura": "13,2",
    });
    await look("end of boil");
    await brewer.fill({ "Volume no fermentador": "19", "FG medida": "1011" });
    await look("afterwards");
    await brewer.tap("Calibrar equipamento");
    await lookAndCancel(brewer, look, "calibration");
    await brewer.tab("Lúpulos");
    await brewer.tapRow("Citra");
    await brewer.fill({ "Alfa-ácido": "11", Temperatura: "92" });
    await look("hop sheet");
    await brewer.tap("Salvar");
    await brewer.tap("Adicionar");
    await lookAndCancel(brewer, look, "suggestions");
    for (const [figure, target] of Object.entries({
      og: "1062",
      ibu: "8",
      colour: "25",
    })) {
      await brewer.id(`summary-${figure}`).tap();
      await brewer.type(brewer.id("target-value"), target);
      await lookAndCancel(brewer, look, `${figure} target`);
    }
    await brewer.tap(/Alterar dados/);
    await brewer.type("Volume do lote", "5");
    await brewer.choose("Escalar receita");
    await look("scaling");
  },

  async lists(brewer, look) {
    await brewer.start(SAMPLES);
    await brewer.tap("Mais opções de Pilsen de Domingo");
    await look("recipes and menu");
    await brewer.tap("Excluir");
    await lookAndCancel(brewer, look, "delete");
    await brewer.tab("Estilos");
    await look("styles");
    await brewer.type("Buscar estilo", "zzz");
    await look("no results");
    await brewer.type("Buscar estilo", "catharina");
    await brewer.tapRow("Catharina Sour");
    await look("style");
    await brewer.tap("Voltar");
    await brewer.tab("Equipamentos");
    await look("equipment");
    await brewer.tapRow("Panela 30 L");
    await lookAndCancel(brewer, look, "profile");
    await brewer.tap("Menu de ajustes");
    await look("settings");
  },

  async extremes(brewer, look) {
    await brewer.start({
      recipes: [HUGE, { ...C, equipmentId: "gone" }, { id: "damaged" }],
      equipment: [HUGE_PROFILE],
    });
    await brewer.sees("Receita C");
    await look("recipes");
    await brewer.tapRow("Receita C");
    await look("missing profile");
    await brewer.tap("Voltar");
    await brewer.tapRow(HUGE.name);
    await lookAtSubTabs(brewer, look);
    await brewer.tap(/Alterar dados/);
    await lookAndCancel(brewer, look, "details");
    await brewer.id("summary-og").tap();
    await brewer.type(brewer.id("target-value"), "1200");
    await look("target");
    await brewer.startWithItems({ "mosteiro:recipes": "{" });
    await brewer.sees("Nada foi apagado");
    await look("unreadable");
  },
};
