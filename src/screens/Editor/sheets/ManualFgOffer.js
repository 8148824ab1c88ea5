import { memo } from "react";
import CheckRow from "../../../components/CheckRow.js";
import { selectPreview } from "../../../stores/editorSelectors.js";
import { useEditor, useEditorActions } from "../session.js";

/** Shows while the previewed OG differs from the one a manual FG was typed for. */
function ManualFgOffer() {
  const isOutdated = useEditor(
    (state) => selectPreview(state).outdatesManualFg,
  );
  const isChecked = useEditor((state) => state.clearsManualFg);
  const { setClearsManualFg } = useEditorActions();
  if (!isOutdated) return null;
  return (
    <CheckRow
      label="Limpar a FG manual, já que a OG muda"
      isChecked={isChecked}
      onChange={setClearsManualFg}
    />
  );
}

export default memo(ManualFgOffer);
