// One store per stored collection. Each keeps it in `data`, beside its actions.
import { createStore } from "zustand/vanilla";
import { rememberIngredient } from "../domain/ingredientHistory.js";
import {
  blankRecipe,
  copyOfRecipe,
  dropRecord,
  findById,
  putRecord,
} from "../domain/records.js";

const nowIso = () => new Date().toISOString();

export const createRecipesStore = (newId) =>
  createStore((set, get) => {
    const put = (recipe) => {
      set({ data: putRecord(get().data, recipe) });
      return recipe;
    };
    return {
      data: [],
      create: (details) => put(blankRecipe(details, newId(), nowIso())),
      update: (recipe) => put({ ...recipe, updatedAt: nowIso() }),
      duplicate(id) {
        const { data } = get();
        return put(copyOfRecipe(findById(data, id), data, newId, nowIso()));
      },
      remove: (id) => set({ data: dropRecord(get().data, id) }),
    };
  });

export const createEquipmentStore = (newId) =>
  createStore((set, get) => ({
    data: [],
    /** A profile without an id is a new one. */
    save({ id = newId(), ...figures }) {
      const profile = { id, ...figures };
      set({ data: putRecord(get().data, profile) });
      return profile;
    },
    remove: (id) => set({ data: dropRecord(get().data, id) }),
  }));

export const createSettingsStore = () =>
  createStore((set, get) => ({
    data: {},
    change: (changes) => set({ data: { ...get().data, ...changes } }),
  }));

export const createHistoryStore = () =>
  createStore((set, get) => ({
    data: [],
    remember: (kind, ingredient) =>
      set({ data: rememberIngredient(get().data, kind, ingredient) }),
  }));
