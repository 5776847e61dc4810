import { COMMAND_TIMEOUT_MS, type ShellResult } from '@/domain/commands/shellResult';
import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';
import { findLockState, readLockState, type LockState } from '@/protocols/fastboot/lockState';
import { toShellResult, type FastbootReply } from '@/protocols/fastboot/reply';
import { GET_ALL_VARIABLES_COMMAND } from '@/protocols/fastboot/variables';
import type { ProtocolErrorKind } from '@/protocols/protocolError';
import type { WaitOptions } from '@/protocols/watchdog';
import type { CommandExecutor } from '@/services/commands/commandExecutor';

import type { OtgDeviceService } from './otgDeviceService';

/** A detach fails the pending transfer, or its event arrives first and closes the connection. */
const DETACH_ERROR_KINDS: readonly ProtocolErrorKind[] = ['disconnected', 'closed'];

export type FastbootRebootCommand = 'reboot' | 'reboot-bootloader';

export interface BootloaderState {
  variables: Map<string, string>;
  lockState: LockState;
}

/**
 * Each method rejects with an `OperationError`, and sends nothing, unless the device is `ready` in
 * fastboot. `timeoutMs` is 30 s by default, and null disables it.
 */
export interface FastbootService {
  /** Leaves no History record. Resolves every reply, including FAIL, a timeout and a detach. */
  sendCommand(
    serial: string,
    command: string,
    options?: Partial<WaitOptions>,
  ): Promise<FastbootReply>;
  /** Records `getvar:all`, and rejects unless the device answers it with OKAY. */
  readBootloaderState(serial: string): Promise<BootloaderState>;
  /** Recorded. Rejects unless the device answers OKAY or detaches. */
  rebootDevice(serial: string, command: FastbootRebootCommand): Promise<void>;
}

export function createFastbootService(
  deviceService: OtgDeviceService,
  executor: CommandExecutor,
): FastbootService {
  async function sendCommand(
    serial: string,
    command: string,
    { timeoutMs = COMMAND_TIMEOUT_MS, signal }: Partial<WaitOptions> = {},
  ): Promise<FastbootReply> {
    const { connection } = deviceService.getLink(serial, 'fastboot');
    return connection.sendCommand(command, { timeoutMs, signal });
  }

  async function readBootloaderState(serial: string): Promise<BootloaderState> {
    let infoLines: string[] = [];
    await executor.executeOperation({
      deviceSerial: serial,
      command: GET_ALL_VARIABLES_COMMAND,
      async runOperation() {
        const reply = await sendCommand(serial, GET_ALL_VARIABLES_COMMAND);
        infoLines = reply.infoLines;
        return toShellResult(reply);
      },
    });
    const variables = parseFastbootVariables(infoLines);
    const listedLockState = findLockState(variables);
    const lockState =
      listedLockState === 'unknown'
        ? await readLockState((command) => sendCommand(serial, command))
        : listedLockState;
    return { variables, lockState };
  }

  /** Some bootloaders reset before their OKAY is read, so a detach after the command counts too. */
  async function sendReboot(serial: string, command: FastbootRebootCommand): Promise<ShellResult> {
    const { connection } = deviceService.getLink(serial, 'fastboot');
    const reply = await connection.sendCommand(command, { timeoutMs: COMMAND_TIMEOUT_MS });
    const hasReset =
      reply.status === 'disconnected' &&
      reply.wasSent &&
      DETACH_ERROR_KINDS.includes((await connection.closed).kind);
    return toShellResult(hasReset ? { ...reply, status: 'okay' } : reply);
  }

  return {
    sendCommand,
    readBootloaderState,
    async rebootDevice(serial, command) {
      await executor.executeOperation({
        deviceSerial: serial,
        command,
        runOperation: () => sendReboot(serial, command),
      });
    },
  };
}
