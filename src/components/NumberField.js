import { usePatientError } from "../hooks/usePatientError.js";
import NumberInput from "./NumberInput.js";
import TextField from "./TextField.js";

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
    <TextField Input={NumberInput} unit={limit.unit} {...props} {...field} />
  );
}
