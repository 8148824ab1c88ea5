import { randomUUID } from "node:crypto";
import { createStores } from "../../src/stores/createStores.js";
import { createMemoryCrashReporter } from "../standIns/memoryCrashReporter.js";

/** The app's stores after start-up, with what they would have shown and reported. */
export async function startStores(storage) {
  const crashReporter = createMemoryCrashReporter();
  const failures = [];
  const stores = createStores({
    storage,
    crashReporter,
    newId: randomUUID,
    onWriteFailed: (failure) => failures.push(failure),
  });
  await stores.startup.getState().load();
  return { ...stores, crashReporter, failures };
}

/** Lets pending promises settle, whatever timers are mocked. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
