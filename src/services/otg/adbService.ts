import { buildCommandLine } from '@/domain/commands/commandLine';
import {
  COMMAND_TIMEOUT_MS,
  hasExitedWithoutError,
  type ShellResult,
} from '@/domain/commands/shellResult';
import { OperationError } from '@/domain/failures/operationError';
import { getDeviceLabel } from '@/domain/otg/otgDevice';
import type { DeviceShell } from '@/ports/deviceShell';
import type { FileAccess } from '@/ports/fileAccess';
import type { AdbConnection } from '@/protocols/adb/adbConnection';
import type { AdbRebootMode } from '@/protocols/adb/reboot';
import { ProtocolError } from '@/protocols/protocolError';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { createShellPackageCatalog } from '@/services/packages/shellPackageCatalog';
import type { TargetDevice } from '@/services/targetDevice';

import type { AdbLink } from './deviceLink';
import type { OtgDeviceService } from './otgDeviceService';

export interface AdbService {
  /**
   * Returns the same object for a serial each time. Its shell uses the connection of the moment,
   * so it works again after a replug, and rejects with an `OperationError` while there is none.
   */
  getTargetDevice(serial: string): TargetDevice;
  /** Recorded in History. Resolves when the device has accepted the request or detached. */
  rebootDevice(serial: string, mode: AdbRebootMode): Promise<void>;
}

export function createAdbService(
  deviceService: OtgDeviceService,
  executor: CommandExecutor,
  fileAccess: FileAccess,
): AdbService {
  const targetDevices = new Map<string, TargetDevice>();

  async function runOnConnection(
    serial: string,
    runOperation: (connection: AdbConnection) => Promise<ShellResult>,
  ): Promise<ShellResult> {
    try {
      return await runOperation(deviceService.getLink(serial, 'adb').connection);
    } catch (error) {
      const isRefused = error instanceof ProtocolError && error.kind === 'refused';
      throw isRefused ? new OperationError('adbServiceRefused') : error;
    }
  }

  function findAdbLink(serial: string): AdbLink | null {
    const link = deviceService.findLink(serial);
    return link?.mode === 'adb' ? link : null;
  }

  function createShell(serial: string): DeviceShell {
    return {
      deviceSerial: serial,
      get userId() {
        return findAdbLink(serial)?.userId ?? 0;
      },
      get apiLevel() {
        return findAdbLink(serial)?.apiLevel ?? 0;
      },
      runCommand: (command, options) =>
        runOnConnection(serial, (connection) => connection.runCommand(command, options)),
      uploadFile: (file, destinationPath, options) =>
        runOnConnection(serial, async (connection) => {
          const reader = fileAccess.openChunkReader(file.uri);
          try {
            return await connection.pushFile(reader, destinationPath, options);
          } finally {
            reader.closeReader();
          }
        }),
    };
  }

  function createTargetDevice(serial: string): TargetDevice {
    const shell = createShell(serial);
    return {
      shell,
      catalog: createShellPackageCatalog(shell),
      get name() {
        const device = deviceService.findDevice(serial);
        return device ? getDeviceLabel(device) : serial;
      },
    };
  }

  return {
    getTargetDevice(serial) {
      const targetDevice = targetDevices.get(serial) ?? createTargetDevice(serial);
      targetDevices.set(serial, targetDevice);
      return targetDevice;
    },
    async rebootDevice(serial, mode) {
      await executor.executeOperation({
        deviceSerial: serial,
        command: mode === 'system' ? 'reboot' : buildCommandLine('reboot', mode),
        runOperation: () =>
          runOnConnection(serial, (connection) =>
            connection.rebootDevice(mode, { timeoutMs: COMMAND_TIMEOUT_MS }),
          ),
        // The detach event can close the connection before the pending transfer fails.
        verifyChange: async (result) =>
          hasExitedWithoutError(result) ||
          (result.termination === 'disconnected' && !deviceService.findDevice(serial)?.attachment),
      });
    },
  };
}
