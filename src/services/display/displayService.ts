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
  /** Reads through `wm`, and deletes the snapshots of overrides that have their original value. */
  readBackDisplayState(shell: DeviceShell): Promise<DisplayState>;
  /** Restores the physical size and density. These always work, so there is no countdown. */
  resetDisplay(shell: DeviceShell): Promise<void>;
}

async function readWindowManagerState(shell: DeviceShell): Promise<DisplayState> {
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

  async function readBackDisplayState(shell: DeviceShell): Promise<DisplayState> {
    const state = await readWindowManagerState(shell);
    for (const key of DISPLAY_SNAPSHOT_KEYS) {
      const snapshotId = { key, deviceSerial: shell.deviceSerial };
      snapshotStore.deleteIfRestored(snapshotId, getDisplaySnapshotValue(state, key));
    }
    return state;
  }

  return {
    prepareDisplayChange,
    readBackDisplayState,
    readDisplayState: (shell) =>
      isThisPhone(shell) ? deviceInfo.getDisplayInfo() : readWindowManagerState(shell),
    async resetDisplay(shell) {
      await executor.executeCommand(shell, buildSetDisplayCommand({ size: null, density: null }), {
        resourceKey: DISPLAY_RESOURCE_KEY,
        async prepareChange() {
          await prepareDisplayChange(shell);
        },
        async verifyChange() {
          const { physical, current } = await readBackDisplayState(shell);
          return isSameMetrics(physical, current);
        },
      });
    },
  };
}
