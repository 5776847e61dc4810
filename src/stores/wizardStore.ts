import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { wizardSessionSchema, type WizardSession } from '@/domain/wizard/wizardSession';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

/** Holds the latest session of each device. */
export type WizardStore = StoreApi<{ sessions: WizardSession[] }>;

export function createWizardStore(storage: ValidatedStorage): WizardStore {
  return createPersistedStore(storage, {
    key: 'wizardSessions',
    version: 1,
    schema: z.object({ sessions: z.array(wizardSessionSchema) }),
    initialState: { sessions: [] },
  });
}
