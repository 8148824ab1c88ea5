import AppText from "../../components/AppText.js";
import { useEditor } from "./session.js";

/** Text that follows the editor by itself, so that a keystroke renders only the words that changed. */
export default function LiveText({ select, ...props }) {
  return (
    <AppText tabular {...props}>
      {useEditor(select)}
    </AppText>
  );
}
