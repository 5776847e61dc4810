import type { ElevatedChannel } from '@/domain/access/privilegeState';
import { buildWriteStdinCommand } from '@/domain/commands/fileCommands';
import type { ShellResult } from '@/domain/commands/shellResult';
import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { Ports } from '@/ports/ports';

import type { PrivilegeService } from './privilegeService';

/** The shell of this phone. Each call uses `fixedChannel`, or else the channel of that moment. */
export function createLocalShell(
  { shellChannel, deviceInfo }: Ports,
  privilegeService: PrivilegeService,
  fixedChannel?: ElevatedChannel,
): DeviceShell {
  async function runOnChannel(
    runCommand: (channel: ElevatedChannel) => Promise<ShellResult>,
  ): Promise<ShellResult> {
    const channel = fixedChannel ?? (await privilegeService.getChannel());
    if (channel === 'none') throw new OperationError('noElevatedAccess');
    const result = await runCommand(channel);
    if (result.termination === 'disconnected') {
      if (channel === 'root') privilegeService.setRootAvailable(false);
      else await privilegeService.refreshPrivileges();
    }
    return result;
  }

  const { userId, apiLevel } = deviceInfo.getDeviceInfo();
  return {
    userId,
    apiLevel,
    runCommand: (command, options) =>
      runOnChannel((channel) => shellChannel.runCommand(channel, command, options)),
    uploadFile: (file, destinationPath, options) =>
      runOnChannel((channel) =>
        shellChannel.uploadFile(
          channel,
          buildWriteStdinCommand(destinationPath),
          file.uri,
          options,
        ),
      ),
  };
}
