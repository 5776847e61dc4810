import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { snapshotSchema, type Snapshot, type SnapshotId } from '@/domain/changes/snapshot';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

export interface SnapshotStore extends StoreApi<{ snapshots: Snapshot[] }> {
  findSnapshot(id: SnapshotId): Snapshot | undefined;
  /** Call before each change. Only the first value of a key is kept. */
  saveOriginalValue(id: SnapshotId, value: string | null): void;
  /** Call with the value read back. A key that has its original value needs no snapshot. */
  deleteIfRestored(id: SnapshotId, currentValue: string | null): void;
  deleteSnapshot(id: SnapshotId): void;
}

export function createSnapshotStore(storage: ValidatedStorage): SnapshotStore {
  const store = createPersistedStore(storage, {
    key: 'snapshots',
    version: 1,
    schema: z.object({ snapshots: z.array(snapshotSchema) }),
    initialState: { snapshots: [] },
  });

  function findSnapshot({ key, deviceSerial }: SnapshotId): Snapshot | undefined {
    return store
      .getState()
      .snapshots.find((snapshot) => snapshot.key === key && snapshot.deviceSerial === deviceSerial);
  }

  function deleteSnapshot(id: SnapshotId): void {
    const deletedSnapshot = findSnapshot(id);
    store.setState(({ snapshots }) => ({
      snapshots: snapshots.filter((snapshot) => snapshot !== deletedSnapshot),
    }));
  }

  return {
    ...store,
    findSnapshot,
    deleteSnapshot,
    saveOriginalValue({ key, deviceSerial }, originalValue) {
      if (findSnapshot({ key, deviceSerial })) return;
      const snapshot = { key, deviceSerial, originalValue, savedAt: Date.now() };
      store.setState(({ snapshots }) => ({ snapshots: [...snapshots, snapshot] }));
    },
    deleteIfRestored(id, currentValue) {
      if (findSnapshot(id)?.originalValue === currentValue) deleteSnapshot(id);
    },
  };
}
