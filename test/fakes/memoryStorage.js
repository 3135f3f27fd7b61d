/** An in-memory AsyncStorage. Add a key to `failingReadKeys` or `failingWriteKeys` to make its calls reject. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const failingReadKeys = new Set();
  const failingWriteKeys = new Set();

  return {
    entries,
    failingReadKeys,
    failingWriteKeys,
    async getItem(key) {
      if (failingReadKeys.has(key)) throw new Error(`Cannot read key "${key}".`);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      if (failingWriteKeys.has(key)) throw new Error(`Cannot write key "${key}".`);
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
  };
}
