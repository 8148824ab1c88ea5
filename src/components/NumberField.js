import { usePatientError } from "../hooks/usePatientError.js";
import TextField from "./TextField.js";

export const NUMBER_PAD_PROPS = {
  inputMode: "decimal",
  selectTextOnFocus: true,
  enterKeyHint: "done",
  // iOS's decimal pad has no return key; this puts a button above it.
  inputAccessoryViewButtonLabel: "Concluir",
};

export default function NumberField({
  limit,
  text,
  error,
  onChangeText,
  onBlur,
  ...props
}) {
  const field = usePatientError({ text, error, onChangeText, onBlur }, limit);
  return (
    <TextField unit={limit.unit} {...NUMBER_PAD_PROPS} {...props} {...field} />
  );
}
