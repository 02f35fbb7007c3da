/** A storage in memory. Set `failReads` or `failWrites` to make it refuse; `values` is what its disk holds. */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const storage = {
    values: new Map(Object.entries(initial)),
    failReads: false,
    failWrites: false,
    async getItem(key: string) {
      if (storage.failReads) throw new Error('The read failed');
      return storage.values.get(key) ?? null;
    },
    async setItem(key: string, text: string) {
      if (storage.failWrites) throw new Error('The disk is full');
      storage.values.set(key, text);
    },
  };
  return storage;
}
