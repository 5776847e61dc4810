import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { listItemsByStatus, type Batch } from '@/domain/packages/batch';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';

export function useBatch({ shell }: TargetDevice): Batch | undefined {
  const { batchStore } = useServices();
  return useStore(batchStore, () => batchStore.findBatch(shell.deviceSerial));
}

/** Reads the focused screen's state again each time a batch stops. */
export function useRefreshAfterBatch({ shell }: TargetDevice): void {
  const { batchStore } = useServices();
  const queryClient = useQueryClient();
  const { deviceSerial } = shell;
  useEffect(
    () =>
      batchStore.subscribe((_state, previousState) => {
        const wasRunning = previousState.batches.some(
          (batch) => batch.deviceSerial === deviceSerial && batch.status === 'running',
        );
        const isRunning = batchStore.findBatch(deviceSerial)?.status === 'running';
        if (wasRunning && !isRunning) void queryClient.invalidateQueries();
      }),
    [batchStore, deviceSerial, queryClient],
  );
}

/** One line that says where `batch` stands. */
export function useBatchTitle(batch: Batch): string {
  const { t } = useTranslation();
  switch (batch.status) {
    case 'running':
      return t(`apps.batch.running.${batch.action}`);
    case 'paused':
      return t('apps.batch.paused', { count: listItemsByStatus(batch, 'pending').length });
    case 'finished': {
      const count = listItemsByStatus(batch, 'done').length;
      if (count === 0) return t('apps.batch.nothingChanged');
      return t(`apps.batch.finished.${batch.action}`, { count });
    }
  }
}
