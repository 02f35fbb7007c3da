import type { KeyValueStore } from './keyValueStore';

/** Writes each key's values in order, and knows which value the disk holds. */
export function createWriteQueue(storage: KeyValueStore) {
  const onDisk = new Map<string, unknown>();
  const lastWrite = new Map<string, Promise<boolean>>();

  return {
    noteOnDisk(key: string, value: unknown): void {
      onDisk.set(key, value);
    },

    /** Takes the value only when its turn comes, so that a burst of changes costs one write. */
    write<Value>(key: string, latest: () => Value, toText: (value: Value) => string): Promise<boolean> {
      async function writeLatest() {
        const value = latest();
        if (onDisk.get(key) === value) return true;
        // After a failure the disk may hold either value.
        onDisk.delete(key);
        await storage.setItem(key, toText(value));
        onDisk.set(key, value);
        return true;
      }
      const written = (lastWrite.get(key) ?? Promise.resolve()).then(writeLatest).catch(() => false);
      lastWrite.set(key, written);
      return written;
    },
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
