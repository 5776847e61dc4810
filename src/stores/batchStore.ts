import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { batchSchema, stopBatch, type Batch } from '@/domain/packages/batch';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

/** Holds at most one batch per device, until its result is dismissed. */
export interface BatchStore extends StoreApi<{ batches: Batch[] }> {
  findBatch(deviceSerial: string | undefined): Batch | undefined;
  saveBatch(batch: Batch): void;
  deleteBatch(deviceSerial: string | undefined): void;
}

export function createBatchStore(storage: ValidatedStorage): BatchStore {
  const store = createPersistedStore<{ batches: Batch[] }>(storage, {
    key: 'packageBatches',
    version: 1,
    schema: z.object({ batches: z.array(batchSchema) }),
    initialState: { batches: [] },
  });

  function listOtherBatches(deviceSerial: string | undefined): Batch[] {
    return store.getState().batches.filter((batch) => batch.deviceSerial !== deviceSerial);
  }

  function saveBatch(batch: Batch): void {
    store.setState({ batches: [...listOtherBatches(batch.deviceSerial), batch] });
  }

  // The process that ran a stored batch has ended.
  for (const batch of store.getState().batches) {
    if (batch.status === 'running') saveBatch(stopBatch(batch));
  }

  return {
    ...store,
    saveBatch,
    findBatch: (deviceSerial) =>
      store.getState().batches.find((batch) => batch.deviceSerial === deviceSerial),
    deleteBatch: (deviceSerial) => store.setState({ batches: listOtherBatches(deviceSerial) }),
  };
}
