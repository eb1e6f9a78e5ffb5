import type { KeyValueStorage, TokenStore } from "../../lib/store/ports";

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** In characters. A write that would pass it is refused. */
  capacity: number;
  size(): number;
}

export function memoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initial));
  const storage: MemoryStorage = {
    entries,
    capacity: Infinity,
    size: () => [...entries.values()].reduce((sum, value) => sum + value.length, 0),
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    removeItem: async (key) => void entries.delete(key),
    async setItem(key, value) {
      const growth = value.length - (entries.get(key)?.length ?? 0);
      if (growth > 0 && storage.size() + growth > storage.capacity) throw new Error("Quota exceeded");
      entries.set(key, value);
    },
  };
  return storage;
}

export function memoryTokens(token: string | null = null): TokenStore {
  return {
    read: async () => token,
    write: async (next) => void (token = next),
    clear: async () => void (token = null),
  };
}
