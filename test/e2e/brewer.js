import { test as base, expect } from "@playwright/test";
import { storedItems } from "../../dev/records.js";
import { PROFILE } from "../fixtures/recipes.js";
import { servePreview } from "../support/previewServer.js";

/** The app as a brewer uses it: by taps and keys, on what is visible. */
function brewerOn(page, url) {
  const shown = (locator) => locator.filter({ visible: true });
  const control = (role) => (name) =>
    shown(page.getByRole(role, { name, exact: true }));

  const brewer = {
    button: control("button"),
    radio: control("radio"),
    checkbox: control("checkbox"),
    field: control("textbox"),
    text: (text) => shown(page.getByText(text)),
    id: (testId) => shown(page.getByTestId(testId)),

    tap: (name) => brewer.button(name).last().tap(),
    choose: (name) => brewer.radio(name).tap(),
    tab: (name) => control("tab")(name).tap(),
    tapRow: (name) =>
      shown(page.getByText(name, { exact: true }))
        .first()
        .tap(),

    /** One tap, then the keys: a numeric field selects its own content. */
    async type(field, text) {
      const input = field.tap ? field : brewer.field(field);
      await input.blur();
      await input.tap();
      if ((await input.getAttribute("inputmode")) !== "decimal")
        await input.selectText();
      await expect
        .poll(() =>
          input.evaluate(
            (node) =>
              node.selectionEnd - node.selectionStart === node.value.length,
          ),
        )
        .toBe(true);
      await (text === ""
        ? page.keyboard.press("Backspace")
        : page.keyboard.type(text));
    },

    async swipeLeft(rowName) {
      const { y } = await brewer.text(rowName).boundingBox();
      const device = await page.context().newCDPSession(page);
      const touch = (type, ...xs) =>
        device.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: xs.map((x) => ({ x, y: y + 10 })),
        });
      await touch("touchStart", 280);
      for (let x = 270; x >= 100; x -= 10) await touch("touchMove", x);
      // A finger lifted in motion flings, and Chromium spends the next tap on stopping it.
      await page.waitForTimeout(200);
      await touch("touchEnd");
    },

    async fill(textsByField) {
      for (const [field, text] of Object.entries(textsByField))
        await brewer.type(field, text);
    },

    async add(textsByField, ...choices) {
      await brewer.tap("Adicionar");
      for (const choice of choices) await brewer.choose(choice);
      await brewer.fill(textsByField);
      await brewer.tap("Salvar");
    },

    async sees(...texts) {
      for (const text of texts)
        await expect(brewer.text(text).first()).toBeVisible();
    },

    async seesHeader(textsByFigure) {
      for (const [figure, text] of Object.entries(textsByFigure)) {
        await expect(brewer.id(`summary-${figure}`)).toHaveText(text);
      }
    },

    async startWithItems(items) {
      await page.goto(`${url}metadata.json`);
      await page.evaluate(
        (stored) => void Object.assign(localStorage, stored),
        items,
      );
      await page.goto(url);
    },

    start: (collections = {}) =>
      brewer.startWithItems(storedItems(collections)),

    async edit(recipe, tab, collections) {
      await brewer.start({
        recipes: [recipe],
        equipment: [PROFILE],
        ...collections,
      });
      await brewer.tapRow(recipe.name);
      if (tab) await brewer.tab(tab);
    },

    storedText: (name) =>
      page.evaluate((key) => localStorage.getItem(key), `mosteiro:${name}`),
    stored: async (name) => JSON.parse(await brewer.storedText(name))?.data,
  };
  return brewer;
}

export const test = base.extend({
  previewUrl: [
    // Playwright reads a fixture's needs from this pattern, even an empty one.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],

  // Every test also fails on a page error, and on any request but the app's own files.
  async brewer({ page, previewUrl }, provide) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("request", (request) => {
      const path = request.url().replace(previewUrl, "/");
      const isOwnFile =
        /^\/($|_expo\/|assets\/|favicon\.ico$|metadata\.json$)/.test(path);
      if (!isOwnFile || request.method() !== "GET") faults.push(request.url());
    });
    await provide(brewerOn(page, previewUrl));
    expect(faults).toEqual([]);
  },
});
