export function createSecureStorageFake(persistentValues) {
  return {
    getItem: async (key) => persistentValues[key] ?? null,
    async setItem(key, value) {
      persistentValues[key] = value;
    },
    async deleteItem(key) {
      delete persistentValues[key];
    },
  };
}
