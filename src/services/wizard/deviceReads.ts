import { OperationError } from '@/domain/failures/operationError';
import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';
import { parseGetprop } from '@/domain/otg/getprop';
import { inspectProperties } from '@/domain/wizard/androidInspection';
import { evaluateLockChecks } from '@/domain/wizard/lockChecks';
import { findVendorByVariables } from '@/domain/wizard/vendor';
import type { AndroidInspection, FastbootInspection } from '@/domain/wizard/wizardEvent';
import type { DeviceShell } from '@/ports/deviceShell';
import {
  GET_UNLOCK_ABILITY_COMMAND,
  parseUnlockAbility,
  readLockState,
} from '@/protocols/fastboot/lockState';
import { hasFinalResponse, type FastbootCommandSender } from '@/protocols/fastboot/reply';
import { GET_ALL_VARIABLES_COMMAND } from '@/protocols/fastboot/variables';
import type { WaitOptions } from '@/protocols/watchdog';
import { readCommandOutput } from '@/services/commands/readCommandOutput';
import type { FastbootService } from '@/services/otg/fastbootService';

/** Leaves no History record. Rejects without a final response, so silence is never "unknown". */
export function createQuerySender(
  fastbootService: FastbootService,
  serial: string,
  options: Partial<WaitOptions>,
): FastbootCommandSender {
  return async (command) => {
    const reply = await fastbootService.sendCommand(serial, command, options);
    if (hasFinalResponse(reply)) return reply;
    const reason = reply.status === 'timeout' ? 'timeout' : 'targetDisconnected';
    throw new OperationError(reason, { command });
  };
}

export async function inspectAndroid(shell: DeviceShell): Promise<AndroidInspection> {
  return inspectProperties(parseGetprop(await readCommandOutput(shell, 'getprop')));
}

export async function inspectFastboot(
  sendQuery: FastbootCommandSender,
): Promise<FastbootInspection> {
  const variables = parseFastbootVariables((await sendQuery(GET_ALL_VARIABLES_COMMAND)).infoLines);
  return {
    mode: variables.get('is-userspace') === 'yes' ? 'fastbootd' : 'bootloader',
    vendor: findVendorByVariables(variables),
    lockChecks: evaluateLockChecks(variables),
    lockState: await readLockState(sendQuery),
    oemUnlock: parseUnlockAbility(await sendQuery(GET_UNLOCK_ABILITY_COMMAND)),
  };
}
