import { useEffect, useState } from "react";
import { parseNumber } from "../domain/parseNumber.js";

const PATIENCE_MS = 900;

/**
 * Wraps a numeric field so that an error which the next key may cure, as "0" on
 * the way to "0,5", waits for a pause in the typing.
 */
export function usePatientError({ text, error, onChangeText, onBlur }, limit) {
  const [unfinishedText, setUnfinishedText] = useState(null);

  useEffect(() => {
    if (unfinishedText === null) return undefined;
    const timer = setTimeout(() => setUnfinishedText(null), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [unfinishedText]);

  return {
    text,
    error: unfinishedText === null ? error : undefined,
    onChangeText(typed) {
      setUnfinishedText(parseNumber(typed, limit).isUnfinished ? typed : null);
      onChangeText(typed);
    },
    onBlur,
  };
}
