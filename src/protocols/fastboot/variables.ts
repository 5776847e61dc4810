import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';

import type { FastbootReply } from './reply';

/** The desktop tool spells it `getvar all`, which no bootloader accepts on the wire. */
export const GET_ALL_VARIABLES_COMMAND = 'getvar:all';

export function buildGetVariableCommand(name: string): string {
  return `getvar:${name}`;
}

/**
 * Returns null for an unknown variable, which is a FAIL or, on old devices, an empty OKAY. Motorola
 * answers in INFO lines and puts text such as `Done` in the OKAY, so a matching line wins.
 */
export function parseVariableReply(name: string, reply: FastbootReply): string | null {
  if (reply.status !== 'okay') return null;
  return (parseFastbootVariables(reply.infoLines).get(name) ?? reply.message.trim()) || null;
}
