import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

/** A list that the user edits, such as DNS providers or display presets. */
export interface UserListStore<Item> extends StoreApi<{ items: Item[] }> {
  /** Replaces the item that has the same id, or inserts at `index`, by default at the end. */
  saveItem(item: Item, index?: number): void;
  /** Returns the index that the item had, for Undo. */
  deleteItem(id: string): number;
}

export function createUserListStore<Item extends { id: string }>(
  storage: ValidatedStorage,
  key: string,
  itemSchema: z.ZodType<Item>,
): UserListStore<Item> {
  const store = createPersistedStore<{ items: Item[] }>(storage, {
    key,
    version: 1,
    schema: z.object({ items: z.array(itemSchema) }),
    initialState: { items: [] },
  });

  return {
    ...store,
    saveItem(item, index) {
      const items = [...store.getState().items];
      const existingIndex = items.findIndex(({ id }) => id === item.id);
      if (existingIndex === -1) items.splice(index ?? items.length, 0, item);
      else items[existingIndex] = item;
      store.setState({ items });
    },
    deleteItem(id) {
      const { items } = store.getState();
      store.setState({ items: items.filter((item) => item.id !== id) });
      return items.findIndex((item) => item.id === id);
    },
  };
}
