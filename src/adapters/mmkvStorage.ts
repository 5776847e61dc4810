import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/ports/storage';

export function createMmkvStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    deleteItem: (key) => {
      mmkv.remove(key);
    },
    listKeys: () => mmkv.getAllKeys(),
  };
}
