import { useState } from "react";
import AddButton from "../../components/AddButton.js";
import DamagedRecordsNotice from "../../components/DamagedRecordsNotice.js";
import EmptyState from "../../components/EmptyState.js";
import Icon from "../../components/Icon.js";
import ListRow from "../../components/ListRow.js";
import RowMenu from "../../components/RowMenu.js";
import Screen from "../../components/Screen.js";
import SearchBar from "../../components/SearchBar.js";
import SearchResults from "../../components/SearchResults.js";
import { recipesUsing } from "../../domain/records.js";
import { useRecipesWhileFocused } from "../../hooks/useRecipesWhileFocused.js";
import { useCollection } from "../../hooks/useStores.js";
import { colours } from "../../theme.js";
import {
  formatCount,
  formatNumber,
  formatPercent,
  joinDetails,
} from "../../utils/format.js";
import { searchOver } from "../../utils/text.js";
import DeleteProfileDialog from "./DeleteProfileDialog.js";

export default function EquipmentListScreen({ navigation }) {
  const profiles = useCollection("equipment");
  const recipes = useRecipesWhileFocused();
  const [query, setQuery] = useState("");
  const [toDelete, setToDelete] = useState(null);

  const openForm = (equipmentId) =>
    navigation.navigate("EquipmentForm", { equipmentId });

  const renderProfile = ({ item }) => (
    <ListRow
      picture={
        <Icon name="pot-steam-outline" size={32} color={colours.quiet} />
      }
      name={item.name}
      detail={joinDetails(
        `Eficiência ${formatPercent(item.efficiencyPct)}`,
        `${formatNumber(item.boilOffLph)} L/h`,
        formatCount(
          recipesUsing(recipes, item.id).length,
          "receita",
          "receitas",
        ),
      )}
      onPress={() => openForm(item.id)}
    >
      <RowMenu
        rowName={item.name}
        actions={[
          {
            label: "Editar",
            icon: "pencil-outline",
            tone: "control",
            onPress: () => openForm(item.id),
          },
          {
            label: "Excluir",
            icon: "trash-can-outline",
            tone: "error",
            onPress: () => setToDelete(item),
          },
        ]}
      />
    </ListRow>
  );

  return (
    <Screen aboveTabs>
      <SearchBar
        label="Buscar equipamento"
        query={query}
        onChangeQuery={setQuery}
      />
      <DamagedRecordsNotice collection="equipment" />
      {profiles.length === 0 ? (
        <EmptyState
          icon="pot-steam-outline"
          title="Nenhum equipamento ainda"
          text="Descreva sua panela uma vez, e toda receita calcula a água e a densidade para ela."
        />
      ) : (
        <SearchResults
          query={query}
          data={searchOver(profiles, ({ name }) => name)(query)}
          renderItem={renderProfile}
          noResultsTitle="Nenhum equipamento encontrado"
        />
      )}
      <AddButton
        label="Novo equipamento"
        onPress={() => {
          setQuery("");
          openForm(null);
        }}
      />
      {toDelete && (
        <DeleteProfileDialog
          profile={toDelete}
          users={recipesUsing(recipes, toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}
