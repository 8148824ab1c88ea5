import { canMarkFermentability } from "./fermentation.js";
import { entryStage } from "./gravity.js";
import { dropRecord, findById, putRecord } from "./records.js";

export const TYPICAL_HOP_MINUTES = {
  boil: 60,
  late: 10,
  whirlpool: 20,
  dryhop: 0,
};

const keptInList = (list) => ({
  find: (recipe, id) => findById(recipe[list], id),
  put: (recipe, item) => ({ ...recipe, [list]: putRecord(recipe[list], item) }),
  drop: (recipe, id) => ({ ...recipe, [list]: dropRecord(recipe[list], id) }),
});

/**
 * How each kind of ingredient sits in a recipe. `tidy` makes a record of a
 * form's values, without the choices that don't apply to it.
 */
export const INGREDIENTS = {
  fermentable: {
    ...keptInList("fermentables"),
    amountField: "kg",
    blank: { name: "", type: "grain", mashed: true, fermentability: null },
    tidy: ({ fermentability, ...item }) => ({
      ...item,
      mashed: entryStage(item) === "mash",
      ...(fermentability && canMarkFermentability(item) && { fermentability }),
    }),
  },
  hop: {
    ...keptInList("hops"),
    amountField: "grams",
    blank: {
      name: "",
      form: "pellet",
      use: "boil",
      minutes: TYPICAL_HOP_MINUTES.boil,
      tempC: null,
    },
    tidy: (item) => ({ minutes: 0, tempC: null, ...item }),
  },
  yeast: {
    find: (recipe) => recipe.yeast,
    put: (recipe, yeast) => ({ ...recipe, yeast }),
    drop: (recipe) => ({ ...recipe, yeast: null }),
    amountField: "attenuationPct",
    blank: { name: "" },
    tidy: ({ id, ...yeast }) => yeast,
  },
};
