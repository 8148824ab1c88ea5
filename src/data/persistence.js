import { COLLECTIONS, decode, encode, storageKey } from "./storedFormat.js";

const AUTOSAVE_DELAY_MS = 500;
// Android accepts a value over 2 MB and then can never read it back.
const MAX_VALUE_BYTES = 1_900_000;
// New records stop earlier, so that edits to the others still fit.
const FULL_FROM_BYTES = 1_800_000;

/**
 * Reads and autosaves the four collections. `storage` has AsyncStorage's
 * `getItem` and `setItem`; `onWriteFailed` gets `{ isTooLarge }`.
 */
export function createPersistence({ storage, onWriteFailed }) {
  // A collection has a slot, and so can be written, only once it has been read.
  const slots = {};
  // iOS forgets a key whose file it failed to read, and then answers that the
  // key is empty, until the app restarts.
  const knownToExist = new Set();
  let autosaveTimer;

  async function readCollection(collection) {
    try {
      const text = await storage.getItem(storageKey(collection));
      return text === null && knownToExist.has(collection)
        ? { collection, fault: "readFailed" }
        : { collection, text, ...decode(collection, text) };
    } catch {
      return { collection, fault: "readFailed" };
    }
  }

  async function setAside({ collection, text }) {
    await storage.setItem(
      `${storageKey(collection)}:unreadable:${Date.now()}`,
      text,
    );
    const fresh = decode(collection, null);
    await storage.setItem(storageKey(collection), encode(fresh).text);
  }

  async function write(collection) {
    const slot = slots[collection];
    if (!slot || slot.data === slot.savedData) return;
    // One write to a key at a time, or a slow one could land after a newer one.
    if (slot.isWriting) {
      slot.isWaiting = true;
      return;
    }

    const { data } = slot;
    const { text, bytes } = encode(slot);
    if (bytes > MAX_VALUE_BYTES) {
      onWriteFailed({ isTooLarge: true });
      return;
    }

    slot.isWriting = true;
    slot.isWaiting = false;
    try {
      await storage.setItem(storageKey(collection), text);
      slot.savedData = data;
    } catch {
      onWriteFailed({ isTooLarge: false });
    } finally {
      slot.isWriting = false;
    }
    if (slot.isWaiting) await write(collection);
  }

  function flush() {
    clearTimeout(autosaveTimer);
    COLLECTIONS.forEach(write);
  }

  async function readAll() {
    const results = await Promise.all(COLLECTIONS.map(readCollection));
    const failed = results.filter(({ fault }) => fault === "readFailed");
    // An empty key fails only when the whole storage does.
    if (failed.length < results.length) {
      for (const { collection } of failed) knownToExist.add(collection);
    }
    return results;
  }

  return {
    /** One `{ collection, data, damaged }` or `{ collection, fault }` each. */
    async read() {
      const results = await readAll();
      for (const { collection, fault, data, damaged } of results) {
        if (!fault) slots[collection] = { data, savedData: data, damaged };
      }
      return results.map(({ text, ...result }) => result);
    },

    /** Empties each key whose text can't be opened, after copying that text. */
    async setAsideUnreadable() {
      for (const result of await readAll()) {
        if (result.fault && result.fault !== "readFailed")
          await setAside(result);
      }
    },

    save(collection, data) {
      slots[collection].data = data;
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    },

    /** Starts writing everything unsaved before it returns. */
    flush,

    isFull: (collection) => encode(slots[collection]).bytes >= FULL_FROM_BYTES,
  };
}
