import type { KeyValueStorage } from '@/ports/storage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    deleteItem: (key) => void items.delete(key),
    listKeys: () => [...items.keys()],
  };
}
