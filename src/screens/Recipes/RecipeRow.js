import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import BeerGlass from "../../components/BeerGlass.js";
import { findStyle } from "../../data/styleGuide.js";
import { colourIn } from "../../domain/colour.js";
import { recipeFigures } from "../../domain/recipeFigures.js";
import { findById } from "../../domain/records.js";
import { useCollection, useColourUnit } from "../../hooks/useStores.js";
import {
  formatGravity,
  formatNumber,
  formatTyped,
  joinDetails,
} from "../../utils/format.js";
import SwipeRow from "./SwipeRow.js";

function RecipeRow({ recipe, onDuplicate, onDelete }) {
  const navigation = useNavigation();
  const colourUnit = useColourUnit();
  const equipment = findById(useCollection("equipment"), recipe.equipmentId);
  const { og, ibu, srm } = recipeFigures(recipe, equipment);

  return (
    <SwipeRow
      id={recipe.id}
      picture={<BeerGlass srm={srm} />}
      name={recipe.name}
      detail={joinDetails(
        findStyle(recipe.styleId)?.code,
        `${formatTyped(recipe.batchL)} L`,
        formatGravity(og),
        `${formatNumber(ibu)} IBU`,
        `${formatNumber(colourIn(colourUnit, srm))} ${colourUnit}`,
      )}
      onPress={() => navigation.navigate("Editor", { recipeId: recipe.id })}
      actions={[
        {
          label: "Duplicar",
          icon: "content-copy",
          tone: "control",
          onPress: () => onDuplicate(recipe),
        },
        {
          label: "Excluir",
          icon: "trash-can-outline",
          tone: "error",
          onPress: () => onDelete(recipe),
        },
      ]}
    />
  );
}

export default memo(RecipeRow);
