/** An in-memory Store. An initial value that is not a string is stored as JSON. */
export function createFakeStore(initialValues = {}) {
  const store = {
    texts: new Map(
      Object.entries(initialValues)
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => [
          key,
          typeof value === "string" ? value : JSON.stringify(value),
        ]),
    ),
    /** The key of each successful write, in order. */
    writtenKeys: [] as string[],
    failsOnRead: false,
    /** True fails every write; a key fails only the writes of that key. */
    failsOnWrite: false as boolean | string,

    async load(key) {
      if (store.failsOnRead) {
        throw new Error(`load failed for key "${key}"`);
      }
      return store.texts.get(key) ?? null;
    },
    async save(key, text) {
      recordWrite(key);
      store.texts.set(key, text);
    },
    async remove(key) {
      recordWrite(key);
      store.texts.delete(key);
    },
    /** Returns the parsed JSON under the key, or null if there is none. */
    getValue: (key) => JSON.parse(store.texts.get(key) ?? "null"),
  };

  function recordWrite(key) {
    if (store.failsOnWrite === true || store.failsOnWrite === key) {
      throw new Error(`write failed for key "${key}"`);
    }
    store.writtenKeys.push(key);
  }

  return store;
}
