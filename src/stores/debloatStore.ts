import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import {
  debloatRecordSchema,
  packageIntentSchema,
  type DebloatRecord,
  type PackageIntent,
} from '@/domain/packages/debloatRecord';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

/** `records` are newest first. One key holds both lists, so an intent becomes a record atomically. */
export type DebloatStore = StoreApi<{ records: DebloatRecord[]; intents: PackageIntent[] }>;

export function createDebloatStore(storage: ValidatedStorage): DebloatStore {
  return createPersistedStore(storage, {
    key: 'debloat',
    version: 1,
    schema: z.object({
      records: z.array(debloatRecordSchema),
      intents: z.array(packageIntentSchema),
    }),
    initialState: { records: [], intents: [] },
  });
}
