import { COMMAND_TIMEOUT_MS } from '@/domain/commands/shellResult';
import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';
import { findLockState, readLockState, type LockState } from '@/protocols/fastboot/lockState';
import { toShellResult, type FastbootReply } from '@/protocols/fastboot/reply';
import { GET_ALL_VARIABLES_COMMAND } from '@/protocols/fastboot/variables';
import type { WaitOptions } from '@/protocols/watchdog';
import type { CommandExecutor } from '@/services/commands/commandExecutor';

import type { OtgDeviceService } from './otgDeviceService';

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
  /** As `sendCommand`, with a History record that is stored before the command is sent. */
  sendRecordedCommand(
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

  /** Sends inside a History record. `failure` is set for each reply but OKAY. */
  async function recordCommand(
    serial: string,
    command: string,
    getReply: () => Promise<FastbootReply>,
  ): Promise<{ reply: FastbootReply; failure: unknown }> {
    let reply: FastbootReply | undefined;
    let failure: unknown;
    try {
      await executor.executeOperation({
        deviceSerial: serial,
        command,
        async runOperation() {
          reply = await getReply();
          return toShellResult(reply);
        },
      });
    } catch (error) {
      failure = error;
    }
    if (!reply) throw failure;
    return { reply, failure };
  }

  return {
    sendCommand,
    async sendRecordedCommand(serial, command, options) {
      const { reply } = await recordCommand(serial, command, () =>
        sendCommand(serial, command, options),
      );
      return reply;
    },
    async readBootloaderState(serial) {
      const { reply, failure } = await recordCommand(serial, GET_ALL_VARIABLES_COMMAND, () =>
        sendCommand(serial, GET_ALL_VARIABLES_COMMAND),
      );
      if (failure) throw failure;
      const variables = parseFastbootVariables(reply.infoLines);
      const listedLockState = findLockState(variables);
      const lockState =
        listedLockState === 'unknown'
          ? await readLockState((command) => sendCommand(serial, command))
          : listedLockState;
      return { variables, lockState };
    },
    async rebootDevice(serial, command) {
      const { failure } = await recordCommand(serial, command, async () => {
        const reply = await sendCommand(serial, command);
        // Some bootloaders reset before their OKAY is read.
        return reply.status === 'disconnected' ? { ...reply, status: 'okay' } : reply;
      });
      if (failure) throw failure;
    },
  };
}
