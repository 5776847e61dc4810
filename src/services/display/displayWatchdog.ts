import {
  buildCancelWatchdogCommand,
  buildGuardedDisplayCommand,
  buildRevertDisplayCommand,
  WATCHDOG_DELAY_SECONDS,
} from '@/domain/commands/displayCommands';
import { hasExitedWithoutError } from '@/domain/commands/shellResult';
import {
  getOverrides,
  isRequestApplied,
  isSameMetrics,
  type DisplayMetrics,
  type DisplayOverrides,
} from '@/domain/display/displayState';
import type { PendingDisplayChange } from '@/domain/display/pendingDisplayChange';
import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CommandExecutor } from '@/services/commands/commandExecutor';

import { DISPLAY_RESOURCE_KEY, readWindowManagerState } from './displayService';

/** The commands that start and end a change, guarded by a process that outlives the app. */
export interface DisplayWatchdog {
  /** Resolves the metrics read back. */
  startChange(
    shell: DeviceShell,
    change: PendingDisplayChange,
    requested: Partial<DisplayOverrides>,
  ): Promise<DisplayMetrics>;
  cancelWatchdog(shell: DeviceShell, change: PendingDisplayChange): Promise<void>;
  revertChange(shell: DeviceShell, change: PendingDisplayChange): Promise<void>;
}

export function createDisplayWatchdog(executor: CommandExecutor): DisplayWatchdog {
  return {
    async startChange(shell, { markerPath, physical, previous }, requested) {
      const previousState = { physical, current: previous };
      const command = buildGuardedDisplayCommand({
        markerPath,
        previous: getOverrides(previousState),
        requested,
        delaySeconds: WATCHDOG_DELAY_SECONDS,
      });
      let applied = previous;
      await executor.executeCommand(shell, command, {
        resourceKey: DISPLAY_RESOURCE_KEY,
        async verifyChange() {
          applied = (await readWindowManagerState(shell)).current;
          return isRequestApplied(previousState, requested, applied);
        },
      });
      return applied;
    },
    async cancelWatchdog(shell, { markerPath }) {
      await executor.executeCommand(shell, buildCancelWatchdogCommand(markerPath), {
        async verifyChange(result) {
          // The legacy ADB shell has no exit code, so the text shows a missing marker.
          const isMarkerMissing = /No such file/.test(result.stdout + result.stderr);
          if (isMarkerMissing) throw new OperationError('keepTooLate');
          return hasExitedWithoutError(result);
        },
      });
    },
    async revertChange(shell, { markerPath, physical, previous }) {
      const overrides = getOverrides({ physical, current: previous });
      await executor.executeCommand(shell, buildRevertDisplayCommand(markerPath, overrides), {
        resourceKey: DISPLAY_RESOURCE_KEY,
        async verifyChange() {
          const { current } = await readWindowManagerState(shell);
          return isSameMetrics(current, previous);
        },
      });
    },
  };
}
