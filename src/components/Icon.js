import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colours } from "../theme.js";

/** Always decorative: the control around it carries the name. */
export default function Icon({ name, size = 24, color = colours.text }) {
  return (
    <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
  );
}
