import { useCallback, useMemo, useState } from "react";
import AddButton from "../../components/AddButton.js";
import DamagedRecordsNotice from "../../components/DamagedRecordsNotice.js";
import EmptyState from "../../components/EmptyState.js";
import QuestionDialog from "../../components/QuestionDialog.js";
import Screen from "../../components/Screen.js";
import SearchBar from "../../components/SearchBar.js";
import SearchResults from "../../components/SearchResults.js";
import { lastEditedFirst } from "../../domain/records.js";
import { useRecipesWhileFocused } from "../../hooks/useRecipesWhileFocused.js";
import { useStores } from "../../hooks/useStores.js";
import { sizes } from "../../theme.js";
import { searchOver } from "../../utils/text.js";
import RecipeRow from "./RecipeRow.js";

export default function RecipeListScreen({ navigation }) {
  const stores = useStores();
  const recipes = useRecipesWhileFocused();
  const [query, setQuery] = useState("");
  const [toDelete, setToDelete] = useState(null);
  const [isFull, setIsFull] = useState(false);

  const search = useMemo(
    () => searchOver(lastEditedFirst(recipes), ({ name }) => name),
    [recipes],
  );

  const ifRoom = useCallback(
    (add) => (stores.hasRoomForRecipe() ? add() : setIsFull(true)),
    [stores],
  );

  const duplicate = useCallback(
    ({ id }) => ifRoom(() => stores.recipes.getState().duplicate(id)),
    [ifRoom, stores],
  );

  const renderRecipe = useCallback(
    ({ item }) => (
      <RecipeRow recipe={item} onDuplicate={duplicate} onDelete={setToDelete} />
    ),
    [duplicate],
  );

  function startRecipe() {
    // A search left behind would hide the new recipe.
    setQuery("");
    navigation.navigate("NewRecipe");
  }

  return (
    <Screen aboveTabs>
      <SearchBar
        label="Buscar receita"
        query={query}
        onChangeQuery={setQuery}
      />
      <DamagedRecordsNotice collection="recipes" />
      {recipes.length === 0 ? (
        <EmptyState
          icon="glass-mug-variant"
          title="Nenhuma receita ainda"
          text="Monte a primeira e veja densidade, cor e amargor mudarem a cada ingrediente."
        />
      ) : (
        <SearchResults
          query={query}
          data={search(query)}
          renderItem={renderRecipe}
          // Swipeable rows are slow to mount, and start-up waits for those off screen too.
          drawDistance={sizes.listRow * 1.5}
          noResultsTitle="Nenhuma receita encontrada"
        />
      )}
      <AddButton label="Nova receita" onPress={() => ifRoom(startRecipe)} />
      {toDelete && (
        <QuestionDialog
          title="Excluir esta receita?"
          text={`“${toDelete.name}” e suas leituras de brassagem serão apagadas. Não dá para desfazer.`}
          confirmLabel="Excluir"
          onDismiss={() => setToDelete(null)}
          onConfirm={() => {
            stores.recipes.getState().remove(toDelete.id);
            setToDelete(null);
          }}
        />
      )}
      {isFull && (
        <QuestionDialog
          title="Sem espaço para mais receitas"
          text="Suas receitas chegaram ao limite de 1,8 MB. Exclua as que não usa mais para criar ou duplicar outra. As que já existem continuam editáveis."
          onDismiss={() => setIsFull(false)}
        />
      )}
    </Screen>
  );
}
