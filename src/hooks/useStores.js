import { createContext, use } from "react";
import { useStore } from "zustand";

export const StoresContext = createContext(null);

export const useStores = () => use(StoresContext);

/** "recipes", "equipment", "settings" or "history". */
export const useCollection = (name) =>
  useStore(useStores()[name], (state) => state.data);

export const useColourUnit = () =>
  useStore(useStores().settings, (state) => state.data.colourUnit);
