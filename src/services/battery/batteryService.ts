import {
  DOZE_SNAPSHOT_KEY,
  isForceIdleAccepted,
  parseAdaptiveBattery,
  type DozeState,
} from '@/domain/battery/batteryState';
import {
  EXIT_DOZE_COMMAND,
  FORCE_DOZE_COMMAND,
  GET_DEEP_IDLE_STATE_COMMAND,
  GET_DOZE_FORCED_COMMAND,
} from '@/domain/commands/dozeCommands';
import { OperationError } from '@/domain/failures/operationError';
import { ADAPTIVE_BATTERY_KEY, type SettingAssignment } from '@/domain/settings/globalSettings';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import type { GlobalSettingsService } from '@/services/settings/globalSettingsService';
import type { SnapshotStore } from '@/stores/snapshotStore';

export interface BatteryService {
  readDozeState(shell: DeviceShell): Promise<DozeState>;
  readDozeForced(shell: DeviceShell): Promise<boolean>;
  setDozeForced(shell: DeviceShell, isForced: boolean): Promise<void>;
  readAdaptiveBattery(shell: DeviceShell): Promise<boolean>;
  /** Resolves the assignments that undo the change. */
  setAdaptiveBattery(shell: DeviceShell, isEnabled: boolean): Promise<SettingAssignment[]>;
}

async function readDozeForced(shell: DeviceShell): Promise<boolean> {
  const output = await readCommandOutput(shell, GET_DOZE_FORCED_COMMAND);
  if (output !== 'true' && output !== 'false') {
    throw new OperationError('unexpectedOutput', { command: GET_DOZE_FORCED_COMMAND, output });
  }
  return output === 'true';
}

export function createBatteryService(
  executor: CommandExecutor,
  snapshotStore: SnapshotStore,
  globalSettings: GlobalSettingsService,
): BatteryService {
  return {
    readDozeForced,
    async readDozeState(shell) {
      const [deepIdleState, isForced] = await Promise.all([
        readCommandOutput(shell, GET_DEEP_IDLE_STATE_COMMAND),
        readDozeForced(shell),
      ]);
      return { deepIdleState, isForced };
    },
    async setDozeForced(shell, isForced) {
      const snapshotId = { key: DOZE_SNAPSHOT_KEY, deviceSerial: shell.deviceSerial };
      await executor.executeCommand(shell, isForced ? FORCE_DOZE_COMMAND : EXIT_DOZE_COMMAND, {
        resourceKey: DOZE_SNAPSHOT_KEY,
        async prepareChange() {
          snapshotStore.saveOriginalValue(snapshotId, String(await readDozeForced(shell)));
        },
        async verifyChange({ stdout }) {
          const isNowForced = await readDozeForced(shell);
          snapshotStore.deleteIfRestored(snapshotId, String(isNowForced));
          return isForced ? isNowForced && isForceIdleAccepted(stdout) : !isNowForced;
        },
      });
    },
    async readAdaptiveBattery(shell) {
      return parseAdaptiveBattery(await globalSettings.readSetting(shell, ADAPTIVE_BATTERY_KEY));
    },
    setAdaptiveBattery: (shell, isEnabled) =>
      globalSettings.writeSettings(shell, [
        { key: ADAPTIVE_BATTERY_KEY, value: isEnabled ? '1' : '0' },
      ]),
  };
}
