import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings/settings';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(storage: ValidatedStorage): SettingsStore {
  return createPersistedStore(storage, {
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
  });
}
