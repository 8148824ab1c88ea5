import { Platform, TextInput } from "react-native";

// On Android, selectTextOnFocus selects again when the field first moves or
// grows, so that a key typed just then replaces the whole number.
const SELECTS_BY_ITSELF = Platform.OS === "web";

/** An input with the decimal pad, which selects its content on focus. */
export default function NumberInput({ onFocus, ...props }) {
  function handleFocus() {
    if (!SELECTS_BY_ITSELF)
      TextInput.State.currentlyFocusedInput()?.setSelection(
        0,
        props.value.length,
      );
    onFocus();
  }

  return (
    <TextInput
      {...props}
      inputMode="decimal"
      enterKeyHint="done"
      autoComplete="off"
      // iOS's decimal pad has no return key; this puts a button above it.
      inputAccessoryViewButtonLabel="Concluir"
      selectTextOnFocus={SELECTS_BY_ITSELF}
      onFocus={handleFocus}
    />
  );
}
