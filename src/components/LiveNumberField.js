import { useLiveNumber } from "../hooks/useLiveNumber.js";
import NumberField from "./NumberField.js";

/** A number outside any form, stored as it is typed. */
export default function LiveNumberField({ value, limit, onChange, ...props }) {
  const field = useLiveNumber(value, limit, onChange);
  return <NumberField limit={limit} {...props} {...field} />;
}
