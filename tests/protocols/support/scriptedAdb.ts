import { connectAdb } from '@/protocols/adb/adbConnection';
import { AdbCommand, decodeHeader, encodeHeader } from '@/protocols/adb/packet';
import type { RsaKey } from '@/protocols/adb/rsa/rsaKey';

import { createScriptedConnection, type ScriptedConnection } from './scriptedConnection';

export const REMOTE_ID = 7;

export function encodePacket(
  command: number,
  arg0: number,
  arg1: number,
  payload: string | Uint8Array = '',
): Uint8Array[] {
  const payloadBytes = Buffer.from(payload);
  const header = encodeHeader({ command, arg0, arg1, payloadLength: payloadBytes.length }, 0);
  return payloadBytes.length > 0 ? [header, payloadBytes] : [header];
}

/** A `shell_v2` packet or, with a four-character id, a sync message. */
export function encodeMessage(id: number | string, data: string | Uint8Array): Buffer {
  const dataBytes = Buffer.from(data);
  const length = Buffer.alloc(4);
  length.writeUInt32LE(dataBytes.length);
  const idBytes = typeof id === 'string' ? Buffer.from(id) : Buffer.of(id);
  return Buffer.concat([idBytes, length, dataBytes]);
}

export function listSentHeaders(connection: ScriptedConnection, command: number) {
  return connection.writtenTransfers
    .flatMap((transfer) => decodeHeader(transfer) ?? [])
    .filter((header) => header.command === command);
}

/** Connects to a device without authentication. Needs fake timers. */
export async function connectScriptedAdb(key: RsaKey, features = 'shell_v2') {
  const connection = createScriptedConnection();
  const banner = `device::features=${features}`;
  connection.queueTransfers(...encodePacket(AdbCommand.CNXN, 0x01000001, 1024 * 1024, banner));
  const adb = await connectAdb(connection, { key });

  /** Sends a packet to the stream that the host opened last, and lets the host react. */
  async function sendToStream(command: number, payload?: string | Uint8Array): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    const localId = listSentHeaders(connection, AdbCommand.OPEN).at(-1)?.arg0 ?? 0;
    connection.queueTransfers(...encodePacket(command, REMOTE_ID, localId, payload));
    await jest.advanceTimersByTimeAsync(0);
  }

  return { adb, connection, sendToStream };
}
