import type { KeyValueStorage, SecretStorage } from '@/ports/storage';

/** A view of the keys of `storage` that start with `prefix`. */
export function createScopedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    deleteItem: (key) => storage.deleteItem(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Stores plain text, and rejects the keys that expo-secure-store rejects. */
export function createSimulatedSecretStorage(storage: KeyValueStorage): SecretStorage {
  function getStorageKey(key: string): string {
    if (!/^[\w.-]+$/.test(key))
      throw new Error(`key ${JSON.stringify(key)} has invalid characters`);
    return `secret/${key}`;
  }

  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    setItem: async (key, value) => storage.setItem(getStorageKey(key), value),
  };
}
