import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/ports/storage';

import { loadState, saveState } from '../storedState';

/** A store that is persisted under `key` when there is a `storage`. */
export function createStateStore<State extends object>(
  storage: KeyValueStorage | undefined,
  key: string,
  initialState: State,
): StoreApi<State> {
  const store = createStore<State>(() => ({ ...initialState, ...loadState<State>(storage, key) }));
  store.subscribe((state) => saveState(storage, key, state));
  return store;
}
