import { QUICK_COMMANDS } from '@/domain/console/quickCommands';
import { listVariables, type Variable } from '@/domain/console/variableSearch';
import { parseGetprop } from '@/domain/otg/getprop';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import type { RecentCommandStore } from '@/stores/recentCommandStore';

import { createConsoleSession, type ConsoleSession } from './consoleSession';

export interface ConsoleService {
  recentCommandStore: RecentCommandStore;
  /** One session per device, for the life of the process. */
  getSession(shell: DeviceShell): ConsoleSession;
  readProperties(shell: DeviceShell): Promise<Variable[]>;
}

export function createConsoleService(
  executor: CommandExecutor,
  recentCommandStore: RecentCommandStore,
): ConsoleService {
  const sessions = new Map<string | undefined, ConsoleSession>();

  return {
    recentCommandStore,
    getSession(shell) {
      const session =
        sessions.get(shell.deviceSerial) ??
        createConsoleSession(shell, executor, recentCommandStore);
      sessions.set(shell.deviceSerial, session);
      return session;
    },
    async readProperties(shell) {
      return listVariables(parseGetprop(await readCommandOutput(shell, QUICK_COMMANDS.getprop)));
    },
  };
}
