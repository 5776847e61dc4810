import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';

import { type FastbootCommandSender, type FastbootReply, hasFinalResponse } from './reply';
import { buildGetVariableCommand, parseVariableReply } from './variables';

export type LockState = 'locked' | 'unlocked' | 'unknown';
export type UnlockAbility = 'allowed' | 'notAllowed' | 'unknown';

export const GET_UNLOCK_ABILITY_COMMAND = 'flashing get_unlock_ability';
const DEVICE_INFO_COMMAND = 'oem device-info';

/** In order of preference. `secure` is not the lock state. */
const LOCK_VARIABLE_NAMES = ['unlocked', 'securestate'] as const;

/** `unlocked` is a boolean. Motorola's `securestate` is a word such as `oem_locked`. */
function parseLockValue(value: string | null | undefined): LockState {
  if (/^(yes|true|1|(\w+_)?unlocked)$/i.test(value ?? '')) return 'unlocked';
  if (/^(no|false|0|(\w+_)?locked)$/i.test(value ?? '')) return 'locked';
  return 'unknown';
}

/** Finds the lock state in the variables of `getvar:all`. */
export function findLockState(variables: ReadonlyMap<string, string>): LockState {
  const states = LOCK_VARIABLE_NAMES.map((name) => parseLockValue(variables.get(name)));
  return states.find((state) => state !== 'unknown') ?? 'unknown';
}

/**
 * Asks for each lock variable and then for `oem device-info`, the only source on Qualcomm LK. It
 * stops at the first command that times out, is aborted or loses the connection.
 */
export async function readLockState(sendCommand: FastbootCommandSender): Promise<LockState> {
  for (const name of LOCK_VARIABLE_NAMES) {
    const reply = await sendCommand(buildGetVariableCommand(name));
    const state = parseLockValue(parseVariableReply(name, reply));
    if (state !== 'unknown' || !hasFinalResponse(reply)) return state;
  }
  const { status, infoLines } = await sendCommand(DEVICE_INFO_COMMAND);
  if (status !== 'okay') return 'unknown';
  return parseLockValue(parseFastbootVariables(infoLines).get('Device unlocked'));
}

/** Reads `get_unlock_ability: 1`, `unlock_ability is true` and `unlock_ability = 16777216`. */
export function parseUnlockAbility(reply: FastbootReply): UnlockAbility {
  if (reply.status !== 'okay') return 'unknown';
  const output = [...reply.infoLines, reply.text, reply.message].join('\n');
  const value = /unlock[_ ]ability *(?::|=|is) *(true|false|\d+)\b/i.exec(output)?.[1];
  if (value === undefined) return 'unknown';
  return /^(false|0+)$/i.test(value) ? 'notAllowed' : 'allowed';
}
