import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PrivilegeState } from '@/domain/access/privilegeState';

import type { ValidatedStorage } from './validatedStorage';

const ROOT_ACCESS_KEY = 'rootAccess';
const ROOT_ACCESS_FORMAT = {
  version: 1,
  schema: z.object({ rootChecked: z.boolean(), rootAvailable: z.boolean() }),
};

export type PrivilegeStore = StoreApi<PrivilegeState>;

/** Only the result of the root check is saved, because repeating that check raises a prompt. */
export function createPrivilegeStore(storage: ValidatedStorage): PrivilegeStore {
  const store = createStore<PrivilegeState>(() => ({
    channel: 'none',
    shizukuInstalled: false,
    shizukuVersion: null,
    shizukuRunning: false,
    shizukuGranted: false,
    shizukuPermanentlyDenied: false,
    shizukuUid: null,
    rootAvailable: false,
    rootChecked: false,
    secureSettingsGranted: false,
    checkedAt: null,
    ...storage.readValue(ROOT_ACCESS_KEY, ROOT_ACCESS_FORMAT),
  }));
  store.subscribe(({ rootChecked, rootAvailable }) =>
    storage.writeValue(ROOT_ACCESS_KEY, ROOT_ACCESS_FORMAT, { rootChecked, rootAvailable }),
  );
  return store;
}
