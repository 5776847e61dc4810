import type { SnapshotId } from '@/domain/changes/snapshot';
import {
  isRemovalReversed,
  type DebloatRecord,
  type PackageIntent,
} from '@/domain/packages/debloatRecord';
import { indexAppsByPackage, type ManagedApp } from '@/domain/packages/managedApp';
import {
  buildPackageSnapshotKey,
  parsePackageSnapshotKey,
} from '@/domain/packages/packageSnapshot';
import { isActionResult, isRemovalAction, type PackageState } from '@/domain/packages/packageState';
import type { DebloatStore } from '@/stores/debloatStore';
import type { SnapshotStore } from '@/stores/snapshotStore';

/** Android can complete a removal after the command that requested it was killed. */
const INTENT_LIFETIME_MS = 5 * 60_000;

type PackageId = Pick<DebloatRecord, 'package' | 'deviceSerial'>;

/** Keeps the intents, the debloat records and the package snapshots consistent. */
export interface PackageJournal {
  /** Call before the command starts. */
  saveIntent(intent: PackageIntent): void;
  /** Call when the command can no longer take effect. */
  discardIntent(intent: PackageIntent): void;
  /** Call with each state that is read. Completes the intent that `state` fulfils. */
  observeState(id: PackageId, state: PackageState): void;
  /** Marks the records restored whose removal no longer holds in `state`. */
  markRestored(id: PackageId, state: PackageState): void;
  /** Applies a full listing. No package command may be running on the device. */
  reconcileDevice(deviceSerial: string | undefined, apps: ManagedApp[]): void;
}

function isSamePackage(first: PackageId, second: PackageId): boolean {
  return first.package === second.package && first.deviceSerial === second.deviceSerial;
}

function getSnapshotId(id: PackageId): SnapshotId {
  return { key: buildPackageSnapshotKey(id.package), deviceSerial: id.deviceSerial };
}

export function createPackageJournal(
  debloatStore: DebloatStore,
  snapshotStore: SnapshotStore,
): PackageJournal {
  function listOtherIntents(id: PackageId): PackageIntent[] {
    return debloatStore.getState().intents.filter((intent) => !isSamePackage(intent, id));
  }

  function discardIntent(intent: PackageIntent): void {
    debloatStore.setState({ intents: listOtherIntents(intent) });
  }

  function markRestored(id: PackageId, state: PackageState): void {
    const { records } = debloatStore.getState();
    const isReversed = (record: DebloatRecord): boolean =>
      !record.restored && isSamePackage(record, id) && isRemovalReversed(record, state);
    if (!records.some(isReversed)) return;
    debloatStore.setState({
      records: records.map((record) =>
        isReversed(record) ? { ...record, restored: true } : record,
      ),
    });
  }

  function completeIntent(intent: PackageIntent, state: PackageState): void {
    const { previousState, action, ...fields } = intent;
    // A listing deletes the snapshot while a late command has not taken effect.
    snapshotStore.saveOriginalValue(getSnapshotId(intent), previousState);
    if (!isRemovalAction(action)) {
      markRestored(intent, state);
      discardIntent(intent);
      return;
    }
    markRestored(intent, previousState);
    const record: DebloatRecord = {
      ...fields,
      action: action === 'disable' ? 'disabled' : 'uninstalled',
      restored: false,
    };
    debloatStore.setState(({ records }) => ({
      records: [record, ...records],
      intents: listOtherIntents(intent),
    }));
  }

  function observeState(id: PackageId, state: PackageState): void {
    const intent = debloatStore.getState().intents.find((other) => isSamePackage(other, id));
    if (intent && isActionResult(intent.action, state)) completeIntent(intent, state);
    else if (intent && Date.now() - intent.at > INTENT_LIFETIME_MS) discardIntent(intent);
    snapshotStore.deleteIfRestored(getSnapshotId(id), state);
  }

  function reconcileDevice(deviceSerial: string | undefined, apps: ManagedApp[]): void {
    const appsByPackage = indexAppsByPackage(apps);
    const getState = (packageName: string): PackageState =>
      appsByPackage.get(packageName)?.state ?? 'absent';

    for (const intent of debloatStore.getState().intents) {
      if (intent.deviceSerial === deviceSerial) observeState(intent, getState(intent.package));
    }
    for (const record of debloatStore.getState().records) {
      const app = appsByPackage.get(record.package);
      // A system update brings back only system apps, so the user restored this one.
      const isUserApp = record.deviceSerial === deviceSerial && app?.isSystem === false;
      if (isUserApp && !record.restored) markRestored(record, app.state);
    }
    for (const snapshot of snapshotStore.getState().snapshots) {
      const packageName = parsePackageSnapshotKey(snapshot.key);
      if (packageName === null || snapshot.deviceSerial !== deviceSerial) continue;
      if (snapshot.originalValue === getState(packageName)) snapshotStore.deleteSnapshot(snapshot);
    }
  }

  return {
    discardIntent,
    observeState,
    markRestored,
    reconcileDevice,
    saveIntent(intent) {
      snapshotStore.saveOriginalValue(getSnapshotId(intent), intent.previousState);
      debloatStore.setState({ intents: [...listOtherIntents(intent), intent] });
    },
  };
}
