import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import { storedItems } from "../../../dev/records.js";
import FORMAT_1 from "../../../test/fixtures/format-1.json" with { type: "json" };
import { B, C, PROFILE } from "../../../test/fixtures/recipes.js";
import { createMemoryStorage } from "../../../test/standIns/memoryStorage.js";
import { settle, startStores } from "../../../test/support/startStores.js";

const RECIPES = "mosteiro:recipes";

beforeEach(() => mock.timers.enable({ apis: ["setTimeout"] }));
afterEach(() => mock.timers.reset());

const wait = (ms) => {
  mock.timers.tick(ms);
  return settle();
};
const storageWith = (recipes) =>
  createMemoryStorage(storedItems({ recipes, equipment: [PROFILE] }));
const storedRecipes = (storage) => JSON.parse(storage.items[RECIPES]).data;
const rename = (app, name) => app.recipes.getState().update({ ...B, name });

test("format 1 opens whole, and is written back whole", async () => {
  const texts = Object.entries(FORMAT_1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const storage = createMemoryStorage(Object.fromEntries(texts));
  const app = await startStores(storage);

  storage.items = {};
  for (const [key, { data }] of Object.entries(FORMAT_1)) {
    const store = app[key.replace("mosteiro:", "")];
    assert.deepEqual(store.getState().data, data);
    store.setState({ data: structuredClone(store.getState().data) });
    await wait(500);
    assert.deepEqual(JSON.parse(storage.items[key]), FORMAT_1[key]);
  }
});

test("a fresh install writes nothing until something is edited", async () => {
  const storage = createMemoryStorage();
  (await startStores(storage)).flush();
  await wait(500);
  assert.deepEqual(storage.items, {});
});

test("an edit is saved 500 ms after the last one, or at once on a flush", async () => {
  const storage = storageWith([B]);
  const app = await startStores(storage);
  rename(app, "Um");
  await wait(400);
  rename(app, "Dois");
  await wait(499);
  assert.equal(storedRecipes(storage)[0].name, B.name);
  await wait(1);
  assert.equal(storedRecipes(storage)[0].name, "Dois");

  rename(app, "Três");
  app.flush();
  assert.equal(storedRecipes(storage)[0].name, "Três");
});

test("a failed write is told, and the next edit to any collection retries it", async () => {
  const storage = storageWith([B]);
  const app = await startStores(storage);
  storage.rejectsWrites = true;
  rename(app, "Nova");
  await wait(500);
  assert.deepEqual(app.failures, [{ isTooLarge: false }]);
  assert.deepEqual(app.crashReporter.breadcrumbs, ["storage write failed"]);
  assert.deepEqual(app.crashReporter.reports, []);

  storage.rejectsWrites = false;
  app.settings.getState().change({ colourUnit: "SRM" });
  await wait(500);
  assert.equal(storedRecipes(storage)[0].name, "Nova");
});

for (const [fault, text] of [
  ["garbled", '{"version":1,"data":[{"id":"a","na'],
  ["garbled", ""],
  ["garbled", "null"],
  ["garbled", '{"version":1,"data":{}}'],
  ["newerFormat", '{"version":2,"data":[]}'],
]) {
  test(`'${text}' is ${fault}, and starting over keeps it under another key`, async () => {
    const storage = storageWith([]);
    storage.items[RECIPES] = text;
    const app = await startStores(storage);
    assert.deepEqual(app.startup.getState().faults, [
      { collection: "recipes", fault },
    ]);

    storage.rejectsWrites = true;
    await app.startup.getState().startOver();
    storage.rejectsWrites = false;
    app.flush();
    assert.equal(app.startup.getState().status, "unreadable");
    assert.equal(storage.items[RECIPES], text);

    await app.startup.getState().startOver();
    const copyKey = Object.keys(storage.items).find((key) =>
      key.startsWith(`${RECIPES}:unreadable:`),
    );
    assert.equal(storage.items[copyKey], text);
    assert.equal(app.startup.getState().status, "ready");
    assert.deepEqual(app.equipment.getState().data, [PROFILE]);
  });
}

test("a key that can't be read is never written, and can be tried again", async () => {
  const storage = storageWith([B]);
  const before = { ...storage.items };
  storage.rejectsReads = true;
  const app = await startStores(storage);
  await app.startup.getState().startOver();
  app.flush();
  assert.equal(app.startup.getState().status, "unreadable");
  assert.deepEqual(storage.items, before);

  storage.rejectsReads = false;
  await app.startup.getState().load();
  assert.deepEqual(app.recipes.getState().data, [B]);
});

test("a key that fails alone and then reads as empty, as on iOS, is still unread", async () => {
  const storage = storageWith([B]);
  const { getItem } = storage;
  storage.getItem = async (key) => {
    if (key !== RECIPES || !storage.items[key]) return getItem(key);
    delete storage.items[key];
    throw new Error("file unreadable");
  };
  const app = await startStores(storage);
  await app.startup.getState().load();
  assert.deepEqual(app.startup.getState().faults, [
    { collection: "recipes", fault: "readFailed" },
  ]);
});

test("damaged records don't hide the others, and survive later saves", async () => {
  const damaged = [
    null,
    7,
    { ...C, hops: "none" },
    { ...C, fermentables: [{ kg: "4" }] },
    { ...B, name: "Gêmea" },
  ];
  const storage = storageWith([B, ...damaged]);
  const app = await startStores(storage);
  assert.deepEqual(app.recipes.getState().data, [B]);

  app.recipes.getState().remove(B.id);
  await wait(500);
  assert.deepEqual(storedRecipes(storage), damaged);
});

test("new recipes stop at 1.8 MB and writes at 1.9 MB, counted in bytes", async () => {
  const twoByteText = (bytes) => "ç".repeat(bytes / 2);
  const storage = storageWith([B]);
  const app = await startStores(storage);

  rename(app, twoByteText(1_790_000));
  assert.equal(app.hasRoomForRecipe(), true);
  rename(app, twoByteText(1_800_000));
  assert.equal(app.hasRoomForRecipe(), false);
  await wait(500);
  assert.deepEqual(app.failures, []);

  rename(app, twoByteText(1_900_000));
  await wait(500);
  assert.deepEqual(app.failures, [{ isTooLarge: true }]);
  assert.equal(storedRecipes(storage)[0].name.length, 900_000);
});
