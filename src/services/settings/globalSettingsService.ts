import {
  buildGetGlobalSettingCommand,
  buildWriteGlobalSettingCommand,
} from '@/domain/commands/settingsCommands';
import { COMMAND_TIMEOUT_MS, type ShellResult } from '@/domain/commands/shellResult';
import { orderDnsAssignments } from '@/domain/dns/dnsState';
import { OperationError } from '@/domain/failures/operationError';
import {
  getSettingSnapshotKey,
  type SettingAssignment,
  type SettingValues,
} from '@/domain/settings/globalSettings';
import type { DeviceShell } from '@/ports/deviceShell';
import type { ShellChannel } from '@/ports/shellChannel';
import type { PrivilegeService } from '@/services/access/privilegeService';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import { createKeyedLocks } from '@/services/keyedLocks';
import { isThisPhone } from '@/services/targetDevice';
import type { SnapshotStore } from '@/stores/snapshotStore';

export interface GlobalSettingsService {
  /** Resolves null when the key is unset. */
  readSetting(shell: DeviceShell, key: string): Promise<string | null>;
  readSettings(shell: DeviceShell, keys: readonly string[]): Promise<SettingValues>;
  /** Writes each key that differs. Resolves the assignments that undo the writes. */
  writeSettings(shell: DeviceShell, assignments: SettingAssignment[]): Promise<SettingAssignment[]>;
}

interface Dependencies {
  shellChannel: ShellChannel;
  executor: CommandExecutor;
  privilegeService: PrivilegeService;
  snapshotStore: SnapshotStore;
}

const ACCEPTED_WRITE: ShellResult = { termination: 'exited', exitCode: 0, stdout: '', stderr: '' };

export function createGlobalSettingsService(dependencies: Dependencies): GlobalSettingsService {
  const { shellChannel, executor, privilegeService, snapshotStore } = dependencies;
  // Private DNS spans two keys, so whole calls are serialized, not single keys.
  const getDeviceLock = createKeyedLocks<string | undefined>();

  async function readSetting(shell: DeviceShell, key: string): Promise<string | null> {
    if (isThisPhone(shell)) return shellChannel.getGlobalSetting(key);
    const output = await readCommandOutput(shell, buildGetGlobalSettingCommand(key));
    return output === 'null' ? null : output;
  }

  /** An app uid cannot run `settings`, so the secure-settings grant uses the Android API. */
  async function runWrite(
    shell: DeviceShell,
    { key, value }: SettingAssignment,
  ): Promise<ShellResult> {
    if (isThisPhone(shell)) {
      const hasPermission = await shellChannel.hasSecureSettingsPermission();
      if (hasPermission && (await shellChannel.putGlobalSetting(key, value))) return ACCEPTED_WRITE;
      if ((await privilegeService.getChannel()) === 'none') {
        const snapshotId = { key: getSettingSnapshotKey(key) };
        snapshotStore.deleteIfRestored(snapshotId, await readSetting(shell, key));
        throw new OperationError('secureSettingsUnavailable');
      }
    }
    const command = buildWriteGlobalSettingCommand(key, value);
    return shell.runCommand(command, { timeoutMs: COMMAND_TIMEOUT_MS });
  }

  async function writeSetting(
    shell: DeviceShell,
    { key, value }: SettingAssignment,
    previousValue: string | null,
  ): Promise<void> {
    const snapshotId = { key: getSettingSnapshotKey(key), deviceSerial: shell.deviceSerial };
    snapshotStore.saveOriginalValue(snapshotId, previousValue);
    await executor.executeOperation({
      deviceSerial: shell.deviceSerial,
      command: buildWriteGlobalSettingCommand(key, value),
      runOperation: () => runWrite(shell, { key, value }),
      async verifyChange() {
        const currentValue = await readSetting(shell, key);
        snapshotStore.deleteIfRestored(snapshotId, currentValue);
        return currentValue === value;
      },
    });
  }

  return {
    readSetting,
    async readSettings(shell, keys) {
      const entries = keys.map(async (key) => [key, await readSetting(shell, key)] as const);
      return Object.fromEntries(await Promise.all(entries));
    },
    writeSettings: (shell, assignments) =>
      getDeviceLock(shell.deviceSerial).runExclusive(async () => {
        const undoAssignments: SettingAssignment[] = [];
        for (const assignment of orderDnsAssignments(assignments)) {
          const previousValue = await readSetting(shell, assignment.key);
          if (previousValue === assignment.value) continue;
          await writeSetting(shell, assignment, previousValue);
          undoAssignments.push({ key: assignment.key, value: previousValue });
        }
        return undoAssignments;
      }),
  };
}
