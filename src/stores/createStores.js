import { createStore } from "zustand/vanilla";
import { WRITE_FAILED_BREADCRUMB } from "../data/crashReporter.js";
import { createPersistence } from "../data/persistence.js";
import {
  createEquipmentStore,
  createHistoryStore,
  createRecipesStore,
  createSettingsStore,
} from "./collectionStores.js";

/** The app's stores, tied to `storage` once `startup` has read all of it. */
export function createStores({ storage, crashReporter, newId, onWriteFailed }) {
  const persistence = createPersistence({
    storage,
    onWriteFailed(failure) {
      crashReporter.leaveBreadcrumb(WRITE_FAILED_BREADCRUMB);
      onWriteFailed(failure);
    },
  });

  const collections = {
    recipes: createRecipesStore(newId),
    equipment: createEquipmentStore(newId),
    settings: createSettingsStore(),
    history: createHistoryStore(),
  };

  async function readIntoStores() {
    const results = await persistence.read();
    const faults = results.filter(({ fault }) => fault);
    if (faults.length > 0) return { status: "unreadable", faults };

    for (const { collection, data, damaged } of results) {
      const store = collections[collection];
      store.setState({ data, damagedCount: damaged.length });
      store.subscribe((state) => persistence.save(collection, state.data));
    }
    return { status: "ready", faults };
  }

  const startup = createStore((set, get) => {
    // A second attempt beside a running one could overwrite newer edits.
    async function attempt(prepare) {
      if (get().status === "reading" || get().status === "ready") return;
      set({ status: "reading" });
      await prepare?.();
      set(await readIntoStores());
    }
    return {
      status: "idle",
      faults: [],
      load: () => attempt(),
      startOver: () =>
        attempt(() =>
          persistence
            .setAsideUnreadable()
            .catch(() => onWriteFailed({ isTooLarge: false })),
        ),
    };
  });

  return {
    ...collections,
    startup,
    newId,
    flush: persistence.flush,
    hasRoomForRecipe: () => !persistence.isFull("recipes"),
  };
}
