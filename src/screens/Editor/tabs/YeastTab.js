import { StyleSheet, View } from "react-native";
import AddButton from "../../../components/AddButton.js";
import FieldScroll from "../../../components/FieldScroll.js";
import LiveNumberField from "../../../components/LiveNumberField.js";
import Notice from "../../../components/Notice.js";
import TextAction from "../../../components/TextAction.js";
import { LIMITS, optional } from "../../../constants/limits.js";
import { ASSUMED_ATTENUATION_PCT } from "../../../domain/fermentation.js";
import { selectFigures } from "../../../stores/editorSelectors.js";
import { sizes } from "../../../theme.js";
import { useEditor, useEditorActions } from "../session.js";
import IngredientLine from "./IngredientLine.js";

const MANUAL_FG = optional(LIMITS.sg);

export default function YeastTab() {
  const yeast = useEditor((state) => state.recipe.yeast);
  const fgOverride = useEditor((state) => state.recipe.fgOverride);
  const { og, abv } = useEditor(selectFigures);
  const { edit, openSheet } = useEditorActions();
  const setManualFg = (fg, gesture) =>
    edit((recipe) => ({ ...recipe, fgOverride: fg }), gesture);

  return (
    <>
      <FieldScroll contentContainerStyle={styles.content}>
        {yeast && (
          <IngredientLine kind="yeast" item={yeast}>
            <View style={styles.rowEnd} />
          </IngredientLine>
        )}
        <View style={styles.form}>
          {!yeast && (
            <Notice
              title="Nenhuma levedura ainda."
              text={`Sem ela, a FG supõe ${ASSUMED_ATTENUATION_PCT}% de atenuação.`}
            />
          )}
          <LiveNumberField
            label="FG manual"
            help="Opcional. Substitui a FG calculada pela atenuação."
            limit={MANUAL_FG}
            value={fgOverride}
            onChange={setManualFg}
          />
          {og !== null && abv === null && (
            <Notice
              tone="amber"
              title="A FG está acima da OG."
              text="Assim não há como calcular o álcool: corrija ou limpe o valor."
            />
          )}
          {fgOverride !== null && (
            <TextAction
              label="Limpar FG manual"
              onPress={() => setManualFg(null)}
            />
          )}
        </View>
      </FieldScroll>
      {!yeast && (
        <AddButton
          label="Adicionar"
          onPress={() => openSheet({ type: "ingredient", kind: "yeast" })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingClearance },
  rowEnd: { height: 10 },
  form: { padding: sizes.gutter, gap: 12 },
});
