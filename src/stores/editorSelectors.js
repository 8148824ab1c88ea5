// Figures derived from an editor session. Dozens of rows select from them on
// each keystroke, so each is computed once per change.
import memoizeOne from "memoize-one";
import { contradictions } from "../domain/brewDay/contradictions.js";
import { brewPlan } from "../domain/brewDay/plan.js";
import { recipeFigures } from "../domain/recipeFigures.js";
import { findById } from "../domain/records.js";
import { formatGravity } from "../utils/format.js";

const savedFigures = memoizeOne(recipeFigures);

// Takes only what the plan depends on, so that a reading leaves it untouched.
const plan = memoizeOne((fermentables, hops, batchL, boilMin, equipment) =>
  brewPlan({ fermentables, hops, batchL, boilMin }, equipment),
);

const preview = memoizeOne((saved, savedEquipment, draft, clearsManualFg) => {
  const before = savedFigures(saved, savedEquipment);
  if (!draft)
    return { recipe: saved, figures: before, outdatesManualFg: false };

  const equipment = draft.equipment ?? savedEquipment;
  const figures = recipeFigures(draft.recipe, equipment);
  const outdatesManualFg =
    saved.fgOverride !== null &&
    formatGravity(figures.og) !== formatGravity(before.og);
  if (!(outdatesManualFg && clearsManualFg)) {
    return { recipe: draft.recipe, figures, outdatesManualFg };
  }
  const recipe = { ...draft.recipe, fgOverride: null };
  return {
    recipe,
    figures: recipeFigures(recipe, equipment),
    outdatesManualFg,
  };
});

export const selectRecipe = (state) => state.recipe;

export const selectEquipment = ({ profiles, recipe }) =>
  findById(profiles, recipe.equipmentId);

export const selectFigures = (state) =>
  savedFigures(state.recipe, selectEquipment(state));

/** The recipe with the open sheet's draft laid over it, and its figures. */
export const selectPreview = (state) =>
  preview(
    state.recipe,
    selectEquipment(state),
    state.draft,
    state.clearsManualFg,
  );

export function selectPlan(state) {
  const { fermentables, hops, batchL, boilMin } = state.recipe;
  return plan(fermentables, hops, batchL, boilMin, selectEquipment(state));
}

const namedContradictions = memoizeOne((brewLog, brewDayPlan) =>
  brewDayPlan ? contradictions(brewLog, brewDayPlan) : [],
);

export const selectContradictions = (state) =>
  namedContradictions(state.recipe.brewLog, selectPlan(state));
