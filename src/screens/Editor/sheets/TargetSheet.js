import { useMemo, useState } from "react";
import Notice from "../../../components/Notice.js";
import NumberField from "../../../components/NumberField.js";
import Pills from "../../../components/Pills.js";
import Sheet from "../../../components/Sheet.js";
import { parseNumber } from "../../../domain/parseNumber.js";
import { weighable } from "../../../domain/targets/amounts.js";
import { useColourUnit } from "../../../hooks/useStores.js";
import {
  selectEquipment,
  selectFigures,
  selectRecipe,
} from "../../../stores/editorSelectors.js";
import { formatGravity, formatNumber } from "../../../utils/format.js";
import { useDraft, useEditor, useEditorActions } from "../session.js";
import AmountChanges from "./AmountChanges.js";
import ManualFgOffer from "./ManualFgOffer.js";
import { refusalText } from "./refusalText.js";
import { TARGETS } from "./targets.js";

function TargetFields({ kind, id }) {
  const recipe = useEditor(selectRecipe);
  const equipment = useEditor(selectEquipment);
  const figures = useEditor(selectFigures);
  const colourUnit = useColourUnit();
  const target = useMemo(
    () => TARGETS[kind].describe({ recipe, figures, colourUnit, id }),
    [kind, recipe, figures, colourUnit, id],
  );
  const {
    label,
    help,
    limit,
    options = [],
    list = "fermentables",
    shown = (value) => value,
  } = target;

  const [text, setText] = useState("");
  const [choice, setChoice] = useState(target.choice);
  const { value, error } = text === "" ? {} : parseNumber(text, limit);

  const { draft = null, refusal } = useMemo(() => {
    if (value === undefined) return {};
    const solution = target.solve(recipe, equipment, value, choice);
    return solution.refusal
      ? solution
      : { draft: { recipe: weighable(solution.recipe, recipe) } };
  }, [target, recipe, equipment, value, choice]);
  useDraft(draft);

  const format = limit.isGravity ? formatGravity : formatNumber;
  return (
    <>
      <NumberField
        testID="target-value"
        autoFocus
        label={label}
        help={help}
        placeholder={`Agora: ${format(shown(target.current))}`}
        limit={limit}
        text={text}
        error={error}
        onChangeText={setText}
      />
      {refusal && (
        <Notice
          tone="amber"
          title="Fora de alcance."
          text={refusalText(refusal, limit, shown)}
        />
      )}
      {options.length > 1 && (
        <Pills
          label="O que muda"
          options={options}
          value={choice}
          onChange={setChoice}
        />
      )}
      <ManualFgOffer />
      <AmountChanges
        original={recipe}
        solved={draft?.recipe ?? recipe}
        lists={[list]}
      />
    </>
  );
}

/** Runs the calculator backwards: from a wanted OG, IBU, colour or share to the amounts. */
export default function TargetSheet({ kind, id }) {
  const isSolved = useEditor((state) => state.draft !== null);
  const { applyDraft, closeSheet } = useEditorActions();
  return (
    <Sheet
      title={TARGETS[kind].title}
      confirmLabel="Aplicar"
      canConfirm={isSolved}
      onConfirm={() => applyDraft()}
      onCancel={closeSheet}
    >
      <TargetFields kind={kind} id={id} />
    </Sheet>
  );
}
