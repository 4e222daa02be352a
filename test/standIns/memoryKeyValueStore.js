/** async-storage's calls, in memory. Set `failsWrites` or `failsReads` to make those throw. */
export const createMemoryKeyValueStore = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));

  const guardWith =
    (switchName, operation) =>
    async (...args) => {
      if (store[switchName]) {
        throw new Error(`Key-value store failure: ${switchName}=true`);
      }
      return operation(...args);
    };
  const getValue = key => entries.get(key) ?? null;

  const store = {
    entries,
    failsReads: false,
    failsWrites: false,
    getItem: guardWith('failsReads', getValue),
    getMany: guardWith('failsReads', keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    ),
    getAllKeys: guardWith('failsReads', () => [...entries.keys()]),
    setItem: guardWith('failsWrites', (key, value) => entries.set(key, value)),
    setMany: guardWith('failsWrites', values =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    ),
    removeItem: guardWith('failsWrites', key => entries.delete(key)),
  };
  return store;
};
