import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredFormat, ValidatedStorage } from './validatedStorage';

interface PersistedStoreOptions<State> extends StoredFormat<State> {
  key: string;
  initialState: State;
}

/** A zustand store that loads from one storage key and saves synchronously on every change. */
export function createPersistedStore<State extends object>(
  storage: ValidatedStorage,
  { key, initialState, ...format }: PersistedStoreOptions<State>,
): StoreApi<State> {
  const store = createStore<State>(() => storage.readValue(key, format) ?? initialState);
  store.subscribe((state) => storage.writeValue(key, format, state));
  return store;
}
