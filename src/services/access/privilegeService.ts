import { Mutex } from 'async-mutex';

import { selectChannel, type Channel } from '@/domain/access/privilegeState';
import {
  buildGrantSecureSettingsCommand,
  ROOT_CHECK_COMMAND,
} from '@/domain/commands/accessCommands';
import { hasExitedWithoutError } from '@/domain/commands/shellResult';
import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { Ports } from '@/ports/ports';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import type { PrivilegeStore } from '@/stores/privilegeStore';

export interface PrivilegeService {
  refreshPrivileges(): Promise<void>;
  /** Waits for a refresh that is under way, such as the one at launch. */
  getChannel(): Promise<Channel>;
  requestShizukuPermission(): Promise<void>;
  /** Raises the root manager's prompt, so it has no timeout. */
  checkRoot(signal?: AbortSignal): Promise<void>;
  setRootAvailable(rootAvailable: boolean): void;
  grantSecureSettings(shell: DeviceShell): Promise<void>;
}

export function createPrivilegeService(
  { shellChannel, deviceInfo }: Ports,
  privilegeStore: PrivilegeStore,
  executor: CommandExecutor,
): PrivilegeService {
  // Refreshes run in order, so an older status never replaces a newer one.
  const refreshLock = new Mutex();

  function refreshPrivileges(): Promise<void> {
    return refreshLock.runExclusive(async () => {
      const shizukuStatus = await shellChannel.getShizukuStatus();
      const secureSettingsGranted = await shellChannel.hasSecureSettingsPermission();
      privilegeStore.setState(({ rootAvailable }) => ({
        ...shizukuStatus,
        secureSettingsGranted,
        channel: selectChannel(shizukuStatus, rootAvailable),
        checkedAt: Date.now(),
      }));
    });
  }

  function setRootAvailable(rootAvailable: boolean): void {
    privilegeStore.setState((state) => ({
      rootAvailable,
      rootChecked: true,
      channel: selectChannel(state, rootAvailable),
    }));
  }

  shellChannel.subscribeToPrivilegeChanges(() => void refreshPrivileges());

  return {
    refreshPrivileges,
    setRootAvailable,
    requestShizukuPermission: () => shellChannel.requestShizukuPermission(),
    async getChannel() {
      await refreshLock.waitForUnlock();
      return privilegeStore.getState().channel;
    },
    async checkRoot(signal) {
      await executor.executeOperation({
        command: `su -c ${ROOT_CHECK_COMMAND}`,
        runOperation: () =>
          shellChannel.runCommand('root', ROOT_CHECK_COMMAND, { timeoutMs: null, signal }),
        async verifyChange({ stdout }) {
          const rootAvailable = /\buid=0\b/.test(stdout);
          setRootAvailable(rootAvailable);
          if (!rootAvailable) throw new OperationError('rootUnavailable');
          return true;
        },
      });
    },
    async grantSecureSettings(shell) {
      const { appPackageName } = deviceInfo.getDeviceInfo();
      const command = buildGrantSecureSettingsCommand(appPackageName, shell.userId);
      await executor.executeCommand(shell, command, {
        async verifyChange(result) {
          await refreshPrivileges();
          const { secureSettingsGranted } = privilegeStore.getState();
          // Some vendors block the grant and still exit 0 without output.
          if (!secureSettingsGranted && hasExitedWithoutError(result)) {
            throw new OperationError('vendorRestriction');
          }
          return secureSettingsGranted;
        },
      });
    },
  };
}
