import { buildSetDisplayCommand, READ_DISPLAY_COMMAND } from '@/domain/commands/displayCommands';
import { DISPLAY_SNAPSHOT_KEYS, getDisplaySnapshotValue } from '@/domain/display/displaySnapshot';
import { isSameMetrics, type DisplayState } from '@/domain/display/displayState';
import { parseDisplayState } from '@/domain/display/wmOutput';
import type { DeviceInfo } from '@/ports/deviceInfo';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import { isThisPhone } from '@/services/targetDevice';
import type { SnapshotStore } from '@/stores/snapshotStore';

export const DISPLAY_RESOURCE_KEY = 'display';

export interface DisplayService {
  /** For screens. Needs no elevation on this phone. */
  readDisplayState(shell: DeviceShell): Promise<DisplayState>;
  /** Reads through `wm`, and saves both overrides as snapshots. */
  prepareDisplayChange(shell: DeviceShell): Promise<DisplayState>;
  /** Call with the values that a change ended on. */
  deleteRestoredSnapshots(deviceSerial: string | undefined, state: DisplayState): void;
  /** Restores the physical size and density. These always work, so there is no countdown. */
  resetDisplay(shell: DeviceShell): Promise<void>;
}

/** Needs elevation. Only `wm` knows the physical values of a phone that switches resolution. */
export async function readWindowManagerState(shell: DeviceShell): Promise<DisplayState> {
  return parseDisplayState(await readCommandOutput(shell, READ_DISPLAY_COMMAND));
}

export function createDisplayService(
  deviceInfo: DeviceInfo,
  executor: CommandExecutor,
  snapshotStore: SnapshotStore,
): DisplayService {
  async function prepareDisplayChange(shell: DeviceShell): Promise<DisplayState> {
    const state = await readWindowManagerState(shell);
    for (const key of DISPLAY_SNAPSHOT_KEYS) {
      const snapshotId = { key, deviceSerial: shell.deviceSerial };
      snapshotStore.saveOriginalValue(snapshotId, getDisplaySnapshotValue(state, key));
    }
    return state;
  }

  function deleteRestoredSnapshots(deviceSerial: string | undefined, state: DisplayState): void {
    for (const key of DISPLAY_SNAPSHOT_KEYS) {
      snapshotStore.deleteIfRestored({ key, deviceSerial }, getDisplaySnapshotValue(state, key));
    }
  }

  return {
    prepareDisplayChange,
    deleteRestoredSnapshots,
    readDisplayState: (shell) =>
      isThisPhone(shell) ? deviceInfo.getDisplayInfo() : readWindowManagerState(shell),
    async resetDisplay(shell) {
      await executor.executeCommand(shell, buildSetDisplayCommand({ size: null, density: null }), {
        resourceKey: DISPLAY_RESOURCE_KEY,
        async prepareChange() {
          await prepareDisplayChange(shell);
        },
        async verifyChange() {
          const state = await readWindowManagerState(shell);
          deleteRestoredSnapshots(shell.deviceSerial, state);
          return isSameMetrics(state.physical, state.current);
        },
      });
    },
  };
}
