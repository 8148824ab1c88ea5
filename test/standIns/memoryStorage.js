/** AsyncStorage in memory. Set `rejectsWrites` or `rejectsReads` to make it fail. */
export function createMemoryStorage(initialItems = {}) {
  const storage = {
    items: { ...initialItems },
    rejectsWrites: false,
    rejectsReads: false,
    async getItem(key) {
      if (storage.rejectsReads) throw new Error("read rejected");
      return storage.items[key] ?? null;
    },
    async setItem(key, text) {
      if (storage.rejectsWrites) throw new Error("write rejected");
      storage.items[key] = text;
    },
    async removeItem(key) {
      delete storage.items[key];
    },
  };
  return storage;
}
