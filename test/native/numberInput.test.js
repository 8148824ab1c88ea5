import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { TextInput } from "react-native";
import NumberInput from "../../src/components/NumberInput.js";

test("focus selects the whole value", () => {
  // React Native's TextInput mock omits this method.
  TextInput.prototype.setSelection = jest.fn();
  render(<NumberInput value="4,25" onFocus={() => {}} />);

  fireEvent(screen.getByDisplayValue("4,25"), "focus");

  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 4);
});

test("ref receives the TextInput, so a form can focus an invalid field", () => {
  const inputRef = createRef();

  render(<NumberInput ref={inputRef} value="" onFocus={() => {}} />);

  expect(inputRef.current).toBeInstanceOf(TextInput);
});
