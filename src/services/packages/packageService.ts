import { buildPackageCommand } from '@/domain/commands/packageCommands';
import { OperationError } from '@/domain/failures/operationError';
import type { AppEntry } from '@/domain/packages/appEntry';
import type { PackageIntent } from '@/domain/packages/debloatRecord';
import { buildAppList, type ManagedApp } from '@/domain/packages/managedApp';
import {
  getNextAction,
  getPackageState,
  isActionApplicable,
  isActionResult,
  isRemovalAction,
  isRestoreSupported,
  type PackageAction,
  type PackageState,
} from '@/domain/packages/packageState';
import { buildProtectionMap, type Protection } from '@/domain/packages/protection';
import type { CoreServices } from '@/services/coreServices';
import { createKeyedLocks } from '@/services/keyedLocks';
import type { TargetDevice } from '@/services/targetDevice';
import type { DebloatStore } from '@/stores/debloatStore';

import { createPackageJournal } from './packageJournal';

export interface PackageRequest {
  packageName: string;
  /** The user has seen the risk of this package. Required to remove a critical one. */
  isCriticalAcknowledged?: boolean;
}

/** Changes reject with an `OperationError`, and run no command when their result already holds. */
export interface PackageService {
  /** Sorted by label. Also brings the device's records and snapshots up to date. */
  listApps(device: TargetDevice): Promise<ManagedApp[]>;
  changePackage(
    device: TargetDevice,
    action: PackageAction,
    request: PackageRequest,
  ): Promise<void>;
  /** Runs the actions that lead to `targetState`: from `removed` to `disabled` these are two. */
  setPackageState(
    device: TargetDevice,
    targetState: PackageState,
    request: PackageRequest,
  ): Promise<void>;
  /** Marks the records restored whose removal no longer holds. Runs no command. */
  markRestored(device: TargetDevice, app: ManagedApp): void;
}

export function createPackageService(
  { ports, executor, snapshotStore }: CoreServices,
  debloatStore: DebloatStore,
): PackageService {
  const journal = createPackageJournal(debloatStore, snapshotStore);
  const { appPackageName } = ports.deviceInfo.getDeviceInfo();
  // Spans the reads around a command as well, which the executor's lock does not.
  const getDeviceLock = createKeyedLocks<string | undefined>();

  async function readProtections({ catalog }: TargetDevice): Promise<Map<string, Protection>> {
    return buildProtectionMap(appPackageName, await catalog.getRolePackages());
  }

  async function readApps(device: TargetDevice): Promise<ManagedApp[]> {
    const [entries, protections] = await Promise.all([
      device.catalog.listPackages(),
      readProtections(device),
    ]);
    return buildAppList(entries, protections);
  }

  async function readEntry(device: TargetDevice, packageName: string): Promise<AppEntry | null> {
    const entry = await device.catalog.getPackage(packageName);
    const { deviceSerial } = device.shell;
    journal.observeState({ package: packageName, deviceSerial }, getPackageState(entry));
    return entry;
  }

  async function assertRemovable(device: TargetDevice, request: PackageRequest): Promise<void> {
    const level = (await readProtections(device)).get(request.packageName)?.level;
    if (level === 'blocked') throw new OperationError('packageBlocked');
    if (level === 'critical' && !request.isCriticalAcknowledged) {
      throw new OperationError('criticalUnconfirmed');
    }
  }

  /** Resolves the entry that was read back. */
  async function runAction(
    device: TargetDevice,
    action: PackageAction,
    request: PackageRequest,
    entry: AppEntry | null,
  ): Promise<AppEntry | null> {
    const { shell } = device;
    const previousState = getPackageState(entry);
    if (!entry || !isActionApplicable(action, previousState)) {
      throw new OperationError(action === 'restore' ? 'packageDeleted' : 'packageNotInstalled');
    }
    if (isRemovalAction(action)) await assertRemovable(device, request);
    if (action === 'restore' && !isRestoreSupported(shell.apiLevel)) {
      throw new OperationError('restoreUnavailable');
    }

    const intent: PackageIntent = {
      id: ports.randomSource.generateUuid(),
      package: entry.package,
      label: entry.label,
      deviceSerial: shell.deviceSerial,
      at: Date.now(),
      action,
      previousState,
    };
    let changedEntry: AppEntry | null = entry;
    journal.saveIntent(intent);
    try {
      await executor.executeCommand(
        shell,
        buildPackageCommand(action, entry.package, shell.userId),
        {
          async verifyChange({ termination }) {
            changedEntry = await readEntry(device, entry.package);
            const isChanged = isActionResult(action, getPackageState(changedEntry));
            if (!isChanged && termination === 'exited') journal.discardIntent(intent);
            return isChanged;
          },
        },
      );
    } catch (error) {
      if (error instanceof OperationError && error.reason === 'noElevatedAccess') {
        journal.discardIntent(intent);
        journal.observeState(intent, previousState);
      }
      throw error;
    }
    return changedEntry;
  }

  function listApps(device: TargetDevice): Promise<ManagedApp[]> {
    const lock = getDeviceLock(device.shell.deviceSerial);
    // The list must not wait for a command that hangs. A later listing reconciles instead.
    if (lock.isLocked()) return readApps(device);
    return lock.runExclusive(async () => {
      const apps = await readApps(device);
      journal.reconcileDevice(device.shell.deviceSerial, apps);
      return apps;
    });
  }

  return {
    listApps,
    markRestored: ({ shell: { deviceSerial } }, app) =>
      journal.markRestored({ package: app.package, deviceSerial }, app.state),
    changePackage: (device, action, request) =>
      getDeviceLock(device.shell.deviceSerial).runExclusive(async () => {
        const entry = await readEntry(device, request.packageName);
        if (isActionResult(action, getPackageState(entry))) return;
        await runAction(device, action, request, entry);
      }),
    setPackageState: (device, targetState, request) =>
      getDeviceLock(device.shell.deviceSerial).runExclusive(async () => {
        let entry = await readEntry(device, request.packageName);
        if (getNextAction(getPackageState(entry), targetState) === 'restore') {
          // Refuses before the first command, so that the app is not left enabled.
          if (targetState === 'disabled') await assertRemovable(device, request);
          entry = await runAction(device, 'restore', request, entry);
        }
        const action = getNextAction(getPackageState(entry), targetState);
        if (action) await runAction(device, action, request, entry);
        const { deviceSerial } = device.shell;
        journal.markRestored({ package: request.packageName, deviceSerial }, targetState);
      }),
  };
}
