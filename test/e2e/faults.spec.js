import { expect } from "@playwright/test";
import { B } from "../fixtures/recipes.js";
import { test } from "./brewer.js";

const storedKg = async (brewer) =>
  (await brewer.stored("recipes"))[0].fermentables[0].kg;

test("an edit still waiting for its autosave is written when the page closes", async ({
  brewer,
  page,
  context,
  previewUrl,
}) => {
  await brewer.edit(B);
  await brewer.type("Quilos de Pilsen", "5");
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(previewUrl);
  await expect(reopened.getByText("20 L · 1.058")).toBeVisible();
});

test("a failed write shows the toast, and any later edit saves it", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.isDiskFull = true;
    Storage.prototype.setItem = function (...args) {
      if (window.isDiskFull) throw new Error("disk full");
      setItem.apply(this, args);
    };
  });
  await brewer.type("Quilos de Pilsen", "5");
  await brewer.sees("Não foi possível salvar");
  await brewer.seesHeader({ og: "1.058" });
  expect(await page.evaluate(() => window.crashReporter.breadcrumbs)).toEqual([
    "storage write failed",
  ]);

  await page.evaluate(() => (window.isDiskFull = false));
  await brewer.tap("Voltar");
  await brewer.tap("Menu de ajustes");
  await brewer.choose("SRM");
  await expect.poll(() => storedKg(brewer)).toBe(5);
});

test("cut-off data never looks like a fresh install, and starting over keeps it", async ({
  brewer,
  page,
}) => {
  const cutOff = '{"version":1,"data":[{"name":"Minha IP';
  await brewer.startWithItems({ "mosteiro:recipes": cutOff });
  await brewer.tap("Tentar de novo");
  await brewer.sees("Receitas: o conteúdo está danificado.");
  expect(await brewer.storedText("recipes")).toBe(cutOff);

  await brewer.tap("Começar do zero");
  await brewer.tap("Recomeçar");
  await brewer.sees("Nenhuma receita ainda");
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    cutOff,
  );
});

test("a recipe with a missing profile and an unknown style opens, and asks for a profile", async ({
  brewer,
}) => {
  await brewer.edit({ ...B, equipmentId: "gone", styleId: "99Z" });
  for (const tab of ["Água e volumes", "Brassagem", "Estilo"])
    await brewer.tab(tab);
  await brewer.sees("Escolha um estilo");
  await brewer.seesHeader({ og: "—" });
  await brewer.tap("Escolher equipamento");
  await brewer.tap("Salvar");
  await brewer.sees("60 min · Panela 30 L");
  await brewer.seesHeader({ og: "1.046" });
});

test("a render error shows the recovery screen, is reported and loses no edit", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B);
  await brewer.seesHeader({ og: "1.046" });
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    window.isBroken = true;
    // eslint-disable-next-line no-extend-native
    Number.prototype.toFixed = function (digits) {
      if (window.isBroken && Number(this) === 1.058) throw new Error("broken");
      return toFixed.call(this, digits);
    };
  });
  await brewer.type("Quilos de Pilsen", "5");
  await brewer.sees("Algo deu errado");
  expect(await storedKg(brewer)).toBe(5);
  expect(
    await page.evaluate(() => window.crashReporter.reports[0].meta),
  ).toEqual({ where: "render" });

  await page.evaluate(() => (window.isBroken = false));
  await brewer.tap("Tentar de novo");
  await brewer.sees("20 L · 1.058");
});

test("from 1.8 MB new and duplicated recipes are refused, and edits still save", async ({
  brewer,
}) => {
  await brewer.edit({ ...B, ballast: "x".repeat(1_800_000) });
  await brewer.type("Quilos de Pilsen", "5");
  await expect.poll(() => storedKg(brewer)).toBe(5);
  await brewer.tap("Voltar");

  for (const taps of [["Nova receita"], [/^Mais opções/, "Duplicar"]]) {
    for (const name of taps) await brewer.tap(name);
    await brewer.sees("Sem espaço para mais receitas");
    await brewer.tap("Entendi");
  }
  await expect(brewer.button(/^Mais opções/)).toHaveCount(1);
});
