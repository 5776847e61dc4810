import { isAccessFailure, type FailureReason } from '@/domain/failures/failureReason';
import { toOperationError } from '@/domain/failures/operationError';
import { listUndoableItems, stopBatch, type Batch, type BatchItem } from '@/domain/packages/batch';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { PackageAction } from '@/domain/packages/packageState';
import { getUninstallEffect } from '@/domain/packages/removal';
import type { TargetDevice } from '@/services/targetDevice';
import type { BatchStore } from '@/stores/batchStore';

import type { PackageService } from './packageService';

export interface BatchRequest {
  action: PackageAction;
  apps: ManagedApp[];
  /** The critical packages that the user acknowledged one by one. */
  acknowledgedNames: ReadonlySet<string>;
}

/** Progress and results are in the `BatchStore`. A promise resolves when the batch stops. */
export interface BatchService {
  /** Replaces a finished batch of the device. Rejects while it has an unfinished one. */
  startBatch(device: TargetDevice, request: BatchRequest): Promise<void>;
  resumeBatch(device: TargetDevice): Promise<void>;
  retryFailedItems(device: TargetDevice): Promise<void>;
  undoBatch(device: TargetDevice): Promise<void>;
  /** The command that is running completes. */
  cancelBatch(device: TargetDevice): void;
}

const TARGET_UNREACHABLE_REASONS: FailureReason[] = [
  'targetDisconnected',
  'targetUnauthorized',
  'targetWrongMode',
];

type ItemResult = Pick<BatchItem, 'status' | 'failure'>;

function replaceStatus(
  items: BatchItem[],
  oldStatus: BatchItem['status'],
  status: BatchItem['status'],
): BatchItem[] {
  return items.map((item) =>
    item.status === oldStatus ? { ...item, status, failure: undefined } : item,
  );
}

export function createBatchService(
  packageService: PackageService,
  batchStore: BatchStore,
): BatchService {
  function getBatch({ shell }: TargetDevice): Batch {
    const batch = batchStore.findBatch(shell.deviceSerial);
    if (!batch) throw new Error(`deviceSerial ${shell.deviceSerial} has no batch`);
    return batch;
  }

  /** Resolves null when the device is not accessible, which leaves the item pending. */
  async function runItem(
    device: TargetDevice,
    action: Batch['action'],
    item: BatchItem,
  ): Promise<ItemResult | null> {
    const { package: packageName, isCriticalAcknowledged } = item;
    const request = { packageName, isCriticalAcknowledged };
    try {
      if (action === 'undo')
        await packageService.setPackageState(device, item.previousState, request);
      else await packageService.changePackage(device, action, request);
      return { status: 'done' };
    } catch (error) {
      const { reason, command, output } = toOperationError(error);
      if (isAccessFailure(reason) || TARGET_UNREACHABLE_REASONS.includes(reason)) return null;
      return { status: 'failed', failure: { reason, command, output } };
    }
  }

  async function runBatch(device: TargetDevice, batch: Omit<Batch, 'status'>): Promise<void> {
    batchStore.saveBatch({ ...batch, status: 'running' });
    for (const index of batch.items.keys()) {
      const item = getBatch(device).items[index];
      if (item?.status !== 'pending') continue;
      const result = await runItem(device, batch.action, item);
      if (!result) break;
      const items = [...getBatch(device).items];
      items[index] = { ...item, ...result };
      batchStore.saveBatch({ ...getBatch(device), items });
    }
    batchStore.saveBatch(stopBatch(getBatch(device)));
  }

  return {
    async startBatch(device, { action, apps, acknowledgedNames }) {
      const { deviceSerial, apiLevel } = device.shell;
      const status = batchStore.findBatch(deviceSerial)?.status ?? 'finished';
      if (status !== 'finished') {
        throw new Error(`deviceSerial ${deviceSerial} has a batch with status ${status}`);
      }
      const items = apps.map((app): BatchItem => ({
        package: app.package,
        label: app.label,
        previousState: app.state,
        isUndoable: action !== 'uninstall' || getUninstallEffect(app, apiLevel) === 'restorable',
        isCriticalAcknowledged: acknowledgedNames.has(app.package),
        status: 'pending',
      }));
      await runBatch(device, { deviceSerial, action, items });
    },
    async resumeBatch(device) {
      const batch = getBatch(device);
      if (batch.status === 'paused') await runBatch(device, batch);
    },
    async retryFailedItems(device) {
      const batch = getBatch(device);
      if (batch.status !== 'finished') return;
      await runBatch(device, { ...batch, items: replaceStatus(batch.items, 'failed', 'pending') });
    },
    async undoBatch(device) {
      const batch = getBatch(device);
      if (batch.status !== 'finished' || batch.action === 'undo') return;
      const items = listUndoableItems(batch).map((item): BatchItem => ({
        ...item,
        isUndoable: false,
        status: 'pending',
      }));
      await runBatch(device, { ...batch, action: 'undo', items });
    },
    cancelBatch(device) {
      const batch = getBatch(device);
      batchStore.saveBatch({
        ...batch,
        status: batch.status === 'running' ? 'running' : 'finished',
        items: replaceStatus(batch.items, 'pending', 'cancelled'),
      });
    },
  };
}
