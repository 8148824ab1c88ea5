import { memo } from "react";
import { useController } from "react-hook-form";
import { limitOfField } from "../domain/formSchemas.js";
import NumberField from "./NumberField.js";
import TextField from "./TextField.js";

/** A field of a `useTextForm` form: a number if its schema says so, else text. */
function FormField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const limit = limitOfField(form.schema, name);
  const shared = {
    ...props,
    ref,
    text: value,
    error: fieldState.error?.message,
    onChangeText: onChange,
    onBlur,
  };
  return limit ? (
    <NumberField limit={limit} {...shared} />
  ) : (
    <TextField {...shared} />
  );
}

export default memo(FormField);
