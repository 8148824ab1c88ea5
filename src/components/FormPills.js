import { useController } from "react-hook-form";
import Pills from "./Pills.js";

export default function FormPills({ form, name, onChoose, ...props }) {
  const { field } = useController({ control: form.control, name });
  function choose(value) {
    onChoose?.(value, field.value);
    field.onChange(value);
  }
  return <Pills {...props} value={field.value} onChange={choose} />;
}
