import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Tappable from "../../../components/Tappable.js";
import { HOP_USES } from "../../../constants/labels.js";
import { toFormValues } from "../../../domain/formSchemas.js";
import { historySearch } from "../../../domain/ingredientHistory.js";
import { INGREDIENTS } from "../../../domain/ingredients.js";
import { useCollection } from "../../../hooks/useStores.js";
import { colours, sizes } from "../../../theme.js";
import { joinDetails } from "../../../utils/format.js";
import { TRAITS_TEXT } from "../ingredientTexts.js";

const MOST_SHOWN = 6;

/** Past entries that match the name being typed. One tap fills in all but the amount. */
export default function Suggestions({ kind, form, savedName }) {
  const history = useCollection("history");
  const search = useMemo(() => historySearch(history, kind), [history, kind]);
  const name = useWatch({ control: form.control, name: "name" });
  const [settledName, setSettledName] = useState(savedName);

  const matches = name === settledName ? [] : search(name).slice(0, MOST_SHOWN);
  if (matches.length === 0) return null;

  function fillIn({ kind: _kind, ...entry }) {
    const { blank, amountField } = INGREDIENTS[kind];
    const traits = { ...blank, ...entry };
    const values = toFormValues(form.schema, traits);
    for (const field of Object.keys(traits)) {
      form.setValue(field, values[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setSettledName(entry.name);
    form.setFocus(amountField);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {matches.map((entry) => (
        <Tappable
          key={entry.name}
          accessibilityHint="Preenche com este ingrediente"
          onPress={() => fillIn(entry)}
          style={styles.entry}
        >
          <AppText tone="control" strong numberOfLines={1}>
            {entry.name}
          </AppText>
          <AppText size="caption" tone="quiet" numberOfLines={1}>
            {joinDetails(TRAITS_TEXT[kind](entry), HOP_USES[entry.use])}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6 },
  entry: {
    maxWidth: 240,
    paddingHorizontal: 10,
    borderRadius: sizes.inputRadius,
    backgroundColor: colours.tint,
  },
});
