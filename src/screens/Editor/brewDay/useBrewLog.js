import { useEditorActions } from "../session.js";

export const selectBrewLog = (state) => state.recipe.brewLog;

/** Returns `editLog(change, gesture?)`, the editor's `edit` for the brew log alone. */
export function useEditLog() {
  const { edit } = useEditorActions();
  return (change, gesture) =>
    edit((recipe) => ({ ...recipe, brewLog: change(recipe.brewLog) }), gesture);
}
