import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.js";
import BatchFields from "../../components/BatchFields.js";
import FormField from "../../components/FormField.js";
import Screen from "../../components/Screen.js";
import Sheet from "../../components/Sheet.js";
import ChosenStyle from "../../components/ChosenStyle.js";
import TextAction from "../../components/TextAction.js";
import { findStyle } from "../../data/styleGuide.js";
import { TYPICAL_BATCH, lastEditedFirst } from "../../domain/records.js";
import { useRecipeForm } from "../../hooks/useRecipeForm.js";
import { useStores } from "../../hooks/useStores.js";
import { useStylePicker } from "../../hooks/useStylePicker.js";

export default function NewRecipeScreen({ navigation }) {
  const { recipes } = useStores();
  const [latest] = useState(() => lastEditedFirst(recipes.getState().data)[0]);
  const { form, isDirty, settleProfile } = useRecipeForm({
    name: "",
    ...TYPICAL_BATCH,
    equipmentId: latest?.equipmentId,
  });
  const [styleId, setStyleId] = useState(null);
  const pickStyle = useStylePicker(setStyleId);

  function create(values) {
    const { id } = recipes
      .getState()
      .create({ ...settleProfile(values), styleId });
    navigation.replace("Editor", { recipeId: id });
  }

  return (
    <Screen>
      <Sheet
        title="Nova receita"
        isDirty={isDirty}
        onConfirm={form.handleSubmit(create)}
        onCancel={() => navigation.popToTop()}
      >
        <FormField
          form={form}
          name="name"
          label="Nome da receita"
          placeholder="Ex.: APA do Quintal"
          autoFocus
        />
        <View>
          <AppText strong>Estilo (opcional)</AppText>
          {styleId ? (
            <ChosenStyle
              beerStyle={findStyle(styleId)}
              onChange={pickStyle}
              onRemove={() => setStyleId(null)}
            />
          ) : (
            <TextAction label="Escolher estilo" onPress={pickStyle} />
          )}
        </View>
        <BatchFields form={form} />
      </Sheet>
    </Screen>
  );
}
