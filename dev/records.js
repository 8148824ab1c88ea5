// Short ways to write records with exactly the fields that format 1 requires.

let lastId = 0;
const nextId = (prefix) => `${prefix}-${(lastId += 1)}`;

export const malt = (name, kg, potentialPct, ebc, more) => ({
  id: nextId("fermentable"),
  name,
  kg,
  potentialPct,
  ebc,
  type: "grain",
  mashed: true,
  ...more,
});

export const hop = (name, grams, alphaPct, use, minutes, more) => ({
  id: nextId("hop"),
  name,
  grams,
  alphaPct,
  form: "pellet",
  use,
  minutes,
  tempC: null,
  ...more,
});

export const brewLog = (readings) => ({
  preBoilL: null,
  preBoilSG: null,
  postBoilL: null,
  postBoilSG: null,
  fermenterL: null,
  measuredFG: null,
  ...readings,
});

export const profile = (more) => ({
  id: "kettle",
  name: "Panela 30 L",
  efficiencyPct: 75,
  boilOffLph: 4,
  deadSpaceL: 2,
  fermenterLossL: 1,
  grainAbsLpkg: 1,
  mashRatioLpkg: 3,
  hopAbsLpkg: 0,
  ...more,
});

export const recipe = (name, more) => ({
  id: nextId("recipe"),
  name,
  styleId: null,
  equipmentId: "kettle",
  batchL: 20,
  boilMin: 60,
  fermentables: [],
  hops: [],
  yeast: null,
  fgOverride: null,
  brewLog: brewLog(),
  createdAt: "2026-01-01T12:00:00.000Z",
  updatedAt: "2026-01-01T12:00:00.000Z",
  ...more,
});

/** Collections as the storage holds them, by key. */
export const storedItems = (collections) =>
  Object.fromEntries(
    Object.entries(collections).map(([name, data]) => [
      `mosteiro:${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
