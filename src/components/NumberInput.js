import { useImperativeHandle, useRef } from "react";
import { TextInput } from "react-native";

/** An input with the decimal pad, which selects its content on focus. */
export default function NumberInput({ ref, onFocus, ...props }) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  // `selectTextOnFocus` is not used: on Android it selects again on the first
  // layout change, and the next keystroke then replaces the whole value.
  function handleFocus() {
    inputRef.current?.setSelection(0, props.value.length);
    onFocus();
  }

  return (
    <TextInput
      {...props}
      ref={inputRef}
      inputMode="decimal"
      enterKeyHint="done"
      autoComplete="off"
      // iOS's decimal pad has no return key; this puts a button above it.
      inputAccessoryViewButtonLabel="Concluir"
      onFocus={handleFocus}
    />
  );
}
