import * as fc from "fast-check";
import { hop, malt, profile, recipe } from "../../dev/records.js";

export const SEED = 1516;

/** Checks a seeded property: the arbitraries, then the assertions. */
export const forAll = (...args) =>
  fc.assert(fc.property(...args), { seed: SEED, numRuns: 500 });

/** A number that a brewer could type. */
export const decimal = (min, max, decimals = 1) =>
  fc
    .integer({
      min: Math.round(min * 10 ** decimals),
      max: Math.round(max * 10 ** decimals),
    })
    .map((scaled) => scaled / 10 ** decimals);

// Half from the kitchen, half from anywhere within the limits.
const usualOrAny = (min, usualMax, max, decimals) =>
  fc.oneof(decimal(min, usualMax, decimals), decimal(min, max, decimals));

const anyFermentable = fc
  .tuple(
    usualOrAny(0.001, 6, 1000, 3),
    decimal(0, 100),
    usualOrAny(0, 20, 3000),
    fc.record({
      type: fc.constantFrom("grain", "extract", "sugar", "adjunct"),
      mashed: fc.boolean(),
    }),
  )
  .map((values) => malt("Malte", ...values));

export const anyHop = fc
  .tuple(
    usualOrAny(0.1, 100, 10000),
    decimal(0, 30),
    fc.constantFrom("boil", "late", "whirlpool", "dryhop"),
    decimal(0, 240, 0),
    fc.record({
      form: fc.constantFrom("pellet", "leaf"),
      tempC: fc.option(decimal(50, 100)),
    }),
  )
  .map((values) => hop("Lúpulo", ...values));

export const anyProfile = fc
  .record({
    efficiencyPct: decimal(1, 100),
    boilOffLph: usualOrAny(0, 6, 500),
    deadSpaceL: usualOrAny(0, 4, 500),
    fermenterLossL: usualOrAny(0, 3, 500),
    grainAbsLpkg: decimal(0, 5),
    mashRatioLpkg: decimal(1, 10),
    hopAbsLpkg: decimal(0, 20),
  })
  .map(profile);

export const anyBatchL = usualOrAny(1, 60, 2000);

export const anyRecipe = fc
  .record({
    batchL: anyBatchL,
    boilMin: decimal(0, 240, 0),
    fermentables: fc.array(anyFermentable, { minLength: 1, maxLength: 5 }),
    hops: fc.array(anyHop, { maxLength: 5 }),
    yeast: fc.option(
      decimal(0, 100).map((attenuationPct) => ({
        name: "Ale",
        attenuationPct,
      })),
    ),
  })
  .map((values) => recipe("Receita", values));
