import assert from "node:assert/strict";
import { test } from "node:test";
import { storedItems } from "../../../dev/records.js";
import { B, PROFILE, plus, sugar } from "../../../test/fixtures/recipes.js";
import { createMemoryStorage } from "../../../test/standIns/memoryStorage.js";
import { assertRoundsTo } from "../../../test/support/assertions.js";
import { startStores } from "../../../test/support/startStores.js";
import { selectPreview } from "../editorSelectors.js";
import { createEditorSession } from "../editorSession.js";

async function openEditor(recipe = B) {
  const app = await startStores(
    createMemoryStorage(
      storedItems({ recipes: [recipe], equipment: [PROFILE] }),
    ),
  );
  const { getState } = createEditorSession(app, recipe.id);
  return {
    app,
    state: getState,
    stored: () => app.recipes.getState().data[0],
    setBatch: (batchL, gesture) =>
      getState().edit((brew) => ({ ...brew, batchL }), gesture),
  };
}

test("one number's keystrokes are one step, and a new edit ends redo", async () => {
  const { state, stored, setBatch } = await openEditor();
  const gesture = {};
  for (const litres of [1, 12, 125]) setBatch(litres, gesture);
  setBatch(30);

  const seen = ["undo", "undo", "undo", "redo"].map((action) => {
    state()[action]();
    return stored().batchL;
  });
  assert.deepEqual(seen, [125, 20, 20, 125]);
  setBatch(40);
  assert.deepEqual(state().future, []);
});

test("typing that ends where it began takes no step and keeps redo", async () => {
  const { state, setBatch } = await openEditor();
  setBatch(30);
  state().undo();
  const gesture = {};
  for (const litres of [5, 50, 500, 20]) setBatch(litres, gesture);
  assert.deepEqual([state().past.length, state().future.length], [0, 1]);
});

test("a draft is previewed, but neither saved nor undoable until applied", async () => {
  const manual = { ...B, fgOverride: 1.01 };
  const { state, stored } = await openEditor(manual);
  state().setDraft({ recipe: plus(manual, sugar(1)) });
  assertRoundsTo(selectPreview(state()).figures.og, "1.065");
  assert.deepEqual([stored(), state().past], [manual, []]);

  state().setClearsManualFg(true);
  state().applyDraft();
  assert.deepEqual(
    [stored().fermentables.length, stored().fgOverride, state().past.length],
    [2, null, 1],
  );
});

test("a calibration of the profile can be undone and redone", async () => {
  const { app, state } = await openEditor();
  const efficiencyPct = () => app.equipment.getState().data[0].efficiencyPct;
  state().updateProfile({ ...PROFILE, efficiencyPct: 65 });
  state().undo();
  assert.equal(efficiencyPct(), 75);
  state().redo();
  assert.equal(efficiencyPct(), 65);
});
