import { useState } from "react";
import { parseNumber } from "../domain/parseNumber.js";
import { formatTyped } from "../utils/format.js";

/**
 * Text for a number that is stored on every keystroke. While the text is
 * invalid, the store holds the value from before the typing began.
 * `onChange(value, gesture)` gets the same gesture throughout one number.
 */
export function useLiveNumber(value, limit, onChange) {
  const [typed, setTyped] = useState(null);
  // Undo, a stepper or another unit took the field over.
  if (typed && (typed.held !== value || typed.limit !== limit)) setTyped(null);

  return {
    text: typed?.text ?? formatTyped(value, limit),
    error: typed?.error,
    onChangeText(text) {
      const gesture = typed?.gesture ?? { startValue: value };
      const parsed = parseNumber(text, limit);
      const held = parsed.error ? gesture.startValue : parsed.value;
      setTyped({ text, error: parsed.error, held, gesture, limit });
      onChange(held, gesture);
    },
    onBlur() {
      if (!typed?.error) setTyped(null);
    },
  };
}
