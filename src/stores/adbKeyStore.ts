import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

const adbKeySchema = z.object({
  /** Base64, as the target stores it. */
  publicKey: z.string(),
  /** The key of the private key in `SecretStorage`. */
  privateKeyRef: z.string(),
  createdAt: z.number(),
});
export type AdbKey = z.infer<typeof adbKeySchema>;

export type AdbKeyStore = StoreApi<{ adbKey: AdbKey | null }>;

export function createAdbKeyStore(storage: ValidatedStorage): AdbKeyStore {
  return createPersistedStore(storage, {
    key: 'adbKey',
    version: 1,
    schema: z.object({ adbKey: adbKeySchema.nullable() }),
    initialState: { adbKey: null },
  });
}
