import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStores } from "./useStores.js";

/** The recipes, frozen while the screen is hidden, so that the editor's keystrokes don't render it. */
export function useRecipesWhileFocused() {
  const store = useStores().recipes;
  const [recipes, setRecipes] = useState(() => store.getState().data);

  useFocusEffect(
    useCallback(() => {
      setRecipes(store.getState().data);
      return store.subscribe((state) => setRecipes(state.data));
    }, [store]),
  );
  return recipes;
}
