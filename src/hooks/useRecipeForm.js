import {
  NEW_PROFILE,
  equipmentSchema,
  recipeSchema,
  toFormValues,
} from "../domain/formSchemas.js";
import { TYPICAL_EQUIPMENT, findById } from "../domain/records.js";
import { useCollection, useStores } from "./useStores.js";
import { useTextForm } from "./useTextForm.js";

/**
 * The form for a recipe's name, batch and profile. `settleProfile(values)` saves
 * the inline profile, if that was chosen, and returns the recipe's details.
 */
export function useRecipeForm(details) {
  const { equipment } = useStores();
  const profiles = useCollection("equipment");
  const chosen = findById(profiles, details.equipmentId) ?? profiles[0];

  const textForm = useTextForm(recipeSchema, {
    ...toFormValues(recipeSchema, details),
    equipmentId: chosen?.id ?? NEW_PROFILE,
    profile: toFormValues(equipmentSchema, TYPICAL_EQUIPMENT),
  });

  const settleProfile = ({ profile, ...values }) =>
    values.equipmentId === NEW_PROFILE
      ? { ...values, equipmentId: equipment.getState().save(profile).id }
      : values;

  return { ...textForm, settleProfile };
}
