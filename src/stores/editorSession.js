import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { findById } from "../domain/records.js";
import { selectPreview } from "./editorSelectors.js";

const NO_SHEET = { sheet: null, draft: null, clearsManualFg: false };

/**
 * One open editor: its recipe, its undo steps (`{ recipe, profile? }`), and the
 * open sheet with the draft (`{ recipe, equipment? }`) that the header previews.
 */
export function createEditorSession(stores, recipeId) {
  return createStore((set, get) => {
    let typing = null;

    function commit({ recipe, profile }, past, future) {
      set({ recipe, past, future });
      stores.recipes.getState().update(recipe);
      if (profile) stores.equipment.getState().save(profile);
    }

    // The present state of whatever `step` would change.
    const reverseOf = ({ profile }) => ({
      recipe: get().recipe,
      profile:
        profile && findById(stores.equipment.getState().data, profile.id),
    });

    return {
      recipe: findById(stores.recipes.getState().data, recipeId),
      profiles: stores.equipment.getState().data,
      past: [],
      future: [],
      ...NO_SHEET,

      /** Edits that share a `gesture`, such as one number's keystrokes, undo as one. */
      edit(change, gesture) {
        const { recipe, past, future } = get();
        const continues = gesture && typing?.gesture === gesture;
        const start = continues
          ? typing
          : { gesture, step: { recipe }, past, future };
        typing = start;

        const next = change(recipe);
        if (!isEqual(next, start.step.recipe)) {
          commit({ recipe: next }, [...start.past, start.step], []);
        } else if (recipe !== start.step.recipe) {
          // Back where it began, as after invalid text: no step was taken.
          commit(start.step, start.past, start.future);
        }
      },

      updateProfile(profile) {
        const { recipe, past } = get();
        typing = null;
        commit({ recipe, profile }, [...past, reverseOf({ profile })], []);
      },

      undo() {
        const { past, future } = get();
        const step = past[past.length - 1];
        if (!step) return;
        typing = null;
        commit(step, past.slice(0, -1), [reverseOf(step), ...future]);
      },

      redo() {
        const {
          past,
          future: [step, ...later],
        } = get();
        if (!step) return;
        typing = null;
        commit(step, [...past, reverseOf(step)], later);
      },

      openSheet(sheet) {
        if (!isEqual(sheet, get().sheet)) set({ ...NO_SHEET, sheet });
      },
      closeSheet: () => set(NO_SHEET),
      setDraft: (draft) => set({ draft }),
      setClearsManualFg: (clearsManualFg) => set({ clearsManualFg }),

      /** Makes the previewed recipe, with any last `changes`, the saved one. */
      applyDraft(changes) {
        const { recipe } = selectPreview(get());
        get().edit(() => ({ ...recipe, ...changes }));
        set(NO_SHEET);
      },
    };
  });
}
