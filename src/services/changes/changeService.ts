import { DOZE_SNAPSHOT_KEY } from '@/domain/battery/batteryState';
import type {
  Change,
  DisplayChange,
  DozeChange,
  PackageChange,
  ReturnedApp,
} from '@/domain/changes/change';
import {
  findDisplayChanges,
  findPackageChanges,
  findReturnedApps,
  findSettingChanges,
  type OriginalValues,
} from '@/domain/changes/findChanges';
import { DISPLAY_SNAPSHOT_KEYS } from '@/domain/display/displaySnapshot';
import { DNS_SETTING_KEYS } from '@/domain/dns/dnsState';
import { OperationError } from '@/domain/failures/operationError';
import { indexAppsByPackage } from '@/domain/packages/managedApp';
import { parsePackageSnapshotKey } from '@/domain/packages/packageSnapshot';
import { ADAPTIVE_BATTERY_KEY, ANIMATION_SCALE_KEYS } from '@/domain/settings/globalSettings';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CoreServices } from '@/services/coreServices';
import type { PackageServices } from '@/services/packages/packageServices';
import type { TargetDevice } from '@/services/targetDevice';
import type { TuningServices } from '@/services/tuningServices';

const SETTING_KEYS = [...ANIMATION_SCALE_KEYS, ...DNS_SETTING_KEYS, ADAPTIVE_BATTERY_KEY];

export interface ChangeReport {
  changes: Change[];
  returnedApps: ReturnedApp[];
}

export interface ChangeService {
  /** Compares the device's snapshots with its current state. */
  readChanges(device: TargetDevice): Promise<ChangeReport>;
  /** A display change starts the "Keep changes?" countdown. */
  undoChange(device: TargetDevice, change: Change): Promise<void>;
  /** Waits for the answer to "Keep changes?", and rejects unless the display's undo was kept. */
  verifyDisplayUndo(device: TargetDevice): Promise<void>;
  /** Stops listing a change that cannot be undone. */
  dismissChange(device: TargetDevice, change: PackageChange): void;
}

export function createChangeService(
  services: CoreServices & TuningServices & PackageServices,
): ChangeService {
  const { snapshotStore, debloatStore, globalSettingsService, displayService } = services;
  const { displayChangeService, batteryService, packageService } = services;

  function getOriginalValues({ deviceSerial }: DeviceShell): OriginalValues {
    const snapshots = snapshotStore
      .getState()
      .snapshots.filter((snapshot) => snapshot.deviceSerial === deviceSerial);
    return new Map(snapshots.map(({ key, originalValue }) => [key, originalValue]));
  }

  async function readDisplayChanges(shell: DeviceShell): Promise<DisplayChange[]> {
    const originalValues = getOriginalValues(shell);
    if (!DISPLAY_SNAPSHOT_KEYS.some((key) => originalValues.has(key))) return [];
    return findDisplayChanges(originalValues, await displayService.readDisplayState(shell));
  }

  async function readDozeChanges(shell: DeviceShell): Promise<DozeChange[]> {
    const originalValue = getOriginalValues(shell).get(DOZE_SNAPSHOT_KEY);
    if (originalValue === undefined) return [];
    const original = originalValue === 'true';
    // The other changes are readable without elevation, and must still be listed.
    const current = await batteryService.readDozeForced(shell).catch(() => null);
    return current === original ? [] : [{ kind: 'doze', id: DOZE_SNAPSHOT_KEY, original, current }];
  }

  async function readPackageReport(device: TargetDevice): Promise<ChangeReport> {
    const { deviceSerial, apiLevel } = device.shell;
    const hasSnapshots = [...getOriginalValues(device.shell).keys()].some(parsePackageSnapshotKey);
    const hasRemovals = debloatStore
      .getState()
      .records.some((record) => record.deviceSerial === deviceSerial && !record.restored);
    // Listing every package is slow, and Home reads this report each time it gains focus.
    if (!hasSnapshots && !hasRemovals) return { changes: [], returnedApps: [] };

    const appsByPackage = indexAppsByPackage(await packageService.listApps(device));
    const debloatRecords = debloatStore
      .getState()
      .records.filter((record) => record.deviceSerial === deviceSerial);
    const returnedApps = findReturnedApps(debloatRecords, appsByPackage);
    const changes = findPackageChanges(getOriginalValues(device.shell), {
      appsByPackage,
      debloatRecords,
      apiLevel,
    });
    return { changes, returnedApps };
  }

  return {
    async readChanges(device) {
      const { shell } = device;
      const [settings, displayChanges, dozeChanges, packageReport] = await Promise.all([
        globalSettingsService.readSettings(shell, SETTING_KEYS),
        readDisplayChanges(shell),
        readDozeChanges(shell),
        readPackageReport(device),
      ]);
      const settingChanges = findSettingChanges(getOriginalValues(shell), settings);
      return {
        changes: [...displayChanges, ...settingChanges, ...dozeChanges, ...packageReport.changes],
        returnedApps: packageReport.returnedApps,
      };
    },
    async undoChange(device, change) {
      switch (change.kind) {
        case 'display':
          return displayChangeService.applyDisplayChange(device.shell, change.undoRequest);
        case 'doze':
          return batteryService.setDozeForced(device.shell, change.original);
        case 'package':
          return packageService.setPackageState(device, change.original, {
            packageName: change.packageName,
          });
        default:
          await globalSettingsService.writeSettings(device.shell, change.undoAssignments);
      }
    },
    async verifyDisplayUndo({ shell }) {
      await displayChangeService.waitForAnswer();
      if ((await readDisplayChanges(shell)).length > 0) throw new OperationError('displayNotKept');
    },
    dismissChange({ shell }, { id }) {
      snapshotStore.deleteSnapshot({ key: id, deviceSerial: shell.deviceSerial });
    },
  };
}
