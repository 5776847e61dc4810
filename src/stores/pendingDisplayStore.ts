import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import {
  pendingDisplayChangeSchema,
  type PendingDisplayChange,
} from '@/domain/display/pendingDisplayChange';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

export type PendingDisplayStore = StoreApi<{ change: PendingDisplayChange | null }>;

export function createPendingDisplayStore(storage: ValidatedStorage): PendingDisplayStore {
  return createPersistedStore(storage, {
    key: 'pendingDisplayChange',
    version: 1,
    schema: z.object({ change: pendingDisplayChangeSchema.nullable() }),
    initialState: { change: null },
  });
}
