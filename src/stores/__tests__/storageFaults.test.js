import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { storedItems } from "../../../dev/records.js";
import { B, PROFILE } from "../../../test/fixtures/recipes.js";
import { SEED } from "../../../test/support/properties.js";
import { settle, startStores } from "../../../test/support/startStores.js";

// Each edit stamps a rising number on one collection.
const STAMPS = {
  recipes: {
    write: (state, stamp) => state.update({ ...B, stamp }),
    read: ([recipe]) => recipe.stamp,
  },
  equipment: {
    write: (state, stamp) => state.save({ ...PROFILE, stamp }),
    read: ([profile]) => profile.stamp,
  },
  settings: {
    write: (state, stamp) => state.change({ stamp }),
    read: ({ stamp }) => stamp,
  },
  history: {
    write: (state, stamp) =>
      state.remember("yeast", { name: "Ale", attenuationPct: 75, stamp }),
    read: ([entry]) => entry?.stamp,
  },
};
const NAMES = Object.keys(STAMPS);

/** A phone whose writes hang until a step lands or fails them, in any order. */
async function startPhone(timers) {
  const items = storedItems({ recipes: [B], equipment: [PROFILE] });
  const succeeded = Object.fromEntries(NAMES.map((name) => [name, 0]));
  let edited = { ...succeeded };
  let lastStamp = 0;
  let pending = [];

  const storage = {
    getItem: async (key) => items[key] ?? null,
    setItem: (key, text) =>
      new Promise((resolve, reject) =>
        pending.push({ key, text, resolve, reject }),
      ),
  };
  const takeWrite = (pick) => pending.splice(pick % pending.length, 1)[0];
  let app = await startStores(storage);

  const phone = {
    edit(pick) {
      const name = NAMES[pick % NAMES.length];
      lastStamp += 1;
      edited[name] = lastStamp;
      STAMPS[name].write(app[name].getState(), lastStamp);
    },
    wait: (pick) => timers.tick(pick * 100),
    background: () => app.flush(),
    fail: (pick) => takeWrite(pick)?.reject(new Error("disk full")),
    land(pick) {
      const write = takeWrite(pick);
      if (!write) return;
      const name = write.key.replace("mosteiro:", "");
      items[write.key] = write.text;
      succeeded[name] = Math.max(
        succeeded[name],
        STAMPS[name].read(JSON.parse(write.text).data),
      );
      write.resolve();
    },
    async restart(_pick, expected = succeeded) {
      // The killed app's timer and writes never complete.
      timers.tick(500);
      pending = [];
      app = await startStores(storage);
      for (const name of NAMES) {
        assert.equal(
          STAMPS[name].read(app[name].getState().data) ?? 0,
          expected[name],
          name,
        );
      }
      edited = { ...succeeded };
    },
    async landAll() {
      while (pending.length > 0) {
        phone.land(pending.length - 1);
        await settle();
      }
      return edited;
    },
  };
  return phone;
}

const anyStep = fc.tuple(
  fc.constantFrom(
    "edit",
    "edit",
    "edit",
    "wait",
    "wait",
    "background",
    "land",
    "land",
    "fail",
    "restart",
  ),
  fc.nat(7),
);

test("1,000 runs of edits, faults and restarts lose nothing that was saved or could be", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 10, maxLength: 40 }),
    fc.constantFrom("edit", "background"),
    async (steps, lastStep) => {
      const phone = await startPhone(t.mock.timers);
      for (const [step, pick] of steps) {
        await phone[step](pick);
        await settle();
      }
      // From here on writes work, so no edit at all may be lost.
      phone[lastStep](steps.length);
      phone.wait(5);
      await phone.restart(0, await phone.landAll());
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
