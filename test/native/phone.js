import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App.js";
import { storedItems } from "../../dev/records.js";
import { PROFILE } from "../fixtures/recipes.js";
import { createMemoryCrashReporter } from "../standIns/memoryCrashReporter.js";
import { createMemoryStorage } from "../standIns/memoryStorage.js";

export const storageWith = (...recipes) =>
  createMemoryStorage(storedItems({ recipes, equipment: [PROFILE] }));

export async function startApp(
  storage,
  crashReporter = createMemoryCrashReporter(),
) {
  render(<App storage={storage} crashReporter={crashReporter} />);
  await act(async () => {});
}

/** Presses the control with this text or label. */
export async function press(name) {
  const target =
    screen.queryAllByLabelText(name)[0] ??
    (await screen.findAllByText(name)).pop();
  await act(async () => fireEvent.press(target));
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
