import { StyleSheet, View } from "react-native";
import { useIsShort } from "../../../components/AppFrame.js";
import AppText from "../../../components/AppText.js";
import Icon from "../../../components/Icon.js";
import IconAction from "../../../components/IconAction.js";
import Tappable from "../../../components/Tappable.js";
import TitleBar from "../../../components/TitleBar.js";
import { findStyle } from "../../../data/styleGuide.js";
import { selectEquipment } from "../../../stores/editorSelectors.js";
import { FIXED_LINE_FONT_SCALE, colours } from "../../../theme.js";
import { formatTyped, joinDetails } from "../../../utils/format.js";
import { useEditor, useEditorActions } from "../session.js";

const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_LINE_FONT_SCALE,
};

function selectSubtitle(state) {
  const { styleId, batchL, boilMin } = state.recipe;
  return joinDetails(
    findStyle(styleId)?.code,
    `${formatTyped(batchL)} L`,
    `${boilMin} min`,
    selectEquipment(state)?.name,
  );
}

export default function EditorTitleBar() {
  const name = useEditor((state) => state.recipe.name);
  const subtitle = useEditor(selectSubtitle);
  const hasSheet = useEditor((state) => state.sheet !== null);
  const canUndo = useEditor((state) => state.past.length > 0);
  const canRedo = useEditor((state) => state.future.length > 0);
  const { openSheet, undo, redo } = useEditorActions();
  const isShort = useIsShort();
  if (isShort && hasSheet) return null;

  return (
    <TitleBar>
      <Tappable
        aria-label={`${name}, ${subtitle}. Alterar dados da receita`}
        disabled={hasSheet}
        onPress={() => openSheet({ type: "details" })}
        style={styles.details}
      >
        <View style={styles.nameLine}>
          <AppText size="title" strong {...ONE_LINE} style={styles.recipeName}>
            {name}
          </AppText>
          {!hasSheet && (
            <Icon name="chevron-down" size={20} color={colours.control} />
          )}
        </View>
        <AppText size="detail" tone="quiet" {...ONE_LINE}>
          {subtitle}
        </AppText>
      </Tappable>
      <IconAction
        icon="undo"
        label="Desfazer"
        disabled={hasSheet || !canUndo}
        onPress={undo}
      />
      <IconAction
        icon="redo"
        label="Refazer"
        disabled={hasSheet || !canRedo}
        onPress={redo}
      />
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, paddingHorizontal: 4 },
  nameLine: { flexDirection: "row", alignItems: "center", gap: 2 },
  recipeName: { flexShrink: 1 },
});
