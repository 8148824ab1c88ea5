import ActionButton from "../../../components/ActionButton.js";
import ChosenStyle from "../../../components/ChosenStyle.js";
import EmptyState from "../../../components/EmptyState.js";
import FieldScroll from "../../../components/FieldScroll.js";
import Notice from "../../../components/Notice.js";
import { NO_RANGES_NOTE } from "../../../constants/labels.js";
import { findStyle } from "../../../data/styleGuide.js";
import { styleStatistics } from "../../../domain/styleStatistics.js";
import { useColourUnit } from "../../../hooks/useStores.js";
import { useStylePicker } from "../../../hooks/useStylePicker.js";
import { selectFigures } from "../../../stores/editorSelectors.js";
import { useEditor, useEditorActions } from "../session.js";
import RangeBar from "./RangeBar.js";

export default function StyleTab() {
  const style = useEditor((state) => findStyle(state.recipe.styleId));
  const figures = useEditor(selectFigures);
  const colourUnit = useColourUnit();
  const { edit } = useEditorActions();
  const setStyleId = (styleId) => edit((recipe) => ({ ...recipe, styleId }));
  const pickStyle = useStylePicker(setStyleId);

  if (!style) {
    return (
      <EmptyState
        icon="book-open-variant"
        title="Escolha um estilo"
        text="Veja se a receita está dentro das faixas do guia BJCP."
      >
        <ActionButton label="Escolher estilo" onPress={pickStyle} />
      </EmptyState>
    );
  }

  const statistics = styleStatistics(style, colourUnit, figures);
  return (
    <FieldScroll>
      <ChosenStyle
        beerStyle={style}
        onChange={pickStyle}
        onRemove={() => setStyleId(null)}
      />
      {statistics.length === 0 && <Notice text={NO_RANGES_NOTE} />}
      {statistics.map((statistic) => (
        <RangeBar key={statistic.key} statistic={statistic} />
      ))}
    </FieldScroll>
  );
}
