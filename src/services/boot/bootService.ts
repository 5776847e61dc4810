import { DYNAMIC_PARTITIONS_PROPERTY, type BootTarget } from '@/domain/boot/bootMode';
import { buildRebootCommand } from '@/domain/commands/rebootCommands';
import { buildGetPropertyCommand } from '@/domain/commands/settingsCommands';
import { COMMAND_TIMEOUT_MS } from '@/domain/commands/shellResult';
import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { ShellChannel } from '@/ports/shellChannel';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import type { PendingDisplayStore } from '@/stores/pendingDisplayStore';

import { readBootCount } from './bootCount';

const BOOT_COUNT_POLL_INTERVAL_MS = 500;
/** A shell reports death by signal as 128 plus the signal number. Shutdown kills `reboot`. */
const MIN_SIGNAL_EXIT_CODE = 129;
const MAX_SIGNAL_EXIT_CODE = 192;

export interface BootService {
  readFastbootdSupport(shell: DeviceShell): Promise<boolean>;
  /** On success the process dies first, and the next launch closes the record. */
  rebootPhone(shell: DeviceShell, target: BootTarget): Promise<void>;
}

function isRefusalExitCode(exitCode: number | null): boolean {
  if (exitCode === null || exitCode === 0) return false;
  return exitCode < MIN_SIGNAL_EXIT_CODE || exitCode > MAX_SIGNAL_EXIT_CODE;
}

export function createBootService(
  shellChannel: ShellChannel,
  executor: CommandExecutor,
  pendingDisplayStore: PendingDisplayStore,
): BootService {
  async function waitForReboot(bootCount: number): Promise<boolean> {
    const deadline = Date.now() + COMMAND_TIMEOUT_MS;
    while ((await readBootCount(shellChannel)) <= bootCount) {
      if (Date.now() >= deadline) return false;
      await new Promise((resolve) => setTimeout(resolve, BOOT_COUNT_POLL_INTERVAL_MS));
    }
    return true;
  }

  return {
    async readFastbootdSupport(shell) {
      const command = buildGetPropertyCommand(DYNAMIC_PARTITIONS_PROPERTY);
      return (await readCommandOutput(shell, command)) === 'true';
    },
    async rebootPhone(shell, target) {
      // A reboot would kill the watchdog and keep the unconfirmed display values.
      if (pendingDisplayStore.getState().change) throw new OperationError('displayChangePending');
      const bootCount = await readBootCount(shellChannel);
      await executor.executeCommand(shell, buildRebootCommand(target), {
        resourceKey: 'boot',
        bootCount,
        verifyChange: async ({ exitCode }) =>
          !isRefusalExitCode(exitCode) && waitForReboot(bootCount),
      });
    },
  };
}
