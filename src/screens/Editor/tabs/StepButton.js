import { memo } from "react";
import IconAction from "../../../components/IconAction.js";
import { stepAmount } from "../../../domain/amountSteps.js";
import { INGREDIENTS } from "../../../domain/ingredients.js";
import { colours } from "../../../theme.js";
import { useEditorActions } from "../session.js";

/** Increments (`direction` 1) or decrements (`direction` -1) the amount of ingredient `id`. */
function StepButton({ kind, id, name, direction }) {
  const { edit } = useEditorActions();
  const isIncrement = direction > 0;

  function applyStep(recipe) {
    const { amountField, find, put } = INGREDIENTS[kind];
    const ingredient = find(recipe, id);
    const amount = stepAmount(ingredient[amountField], direction, amountField);
    return put(recipe, { ...ingredient, [amountField]: amount });
  }

  return (
    <IconAction
      icon={isIncrement ? "plus" : "minus"}
      label={`${isIncrement ? "Aumentar" : "Diminuir"} ${name}`}
      size={20}
      color={colours.control}
      onPress={() => edit(applyStep)}
    />
  );
}

// The amount is not a prop, so a keystroke in the row does not re-render the button.
export default memo(StepButton);
