import type { UsbConnection } from '@/ports/usbTransport';

export interface RawPacket {
  command: string;
  arg0: number;
  arg1: number;
  payload: Buffer;
}

export const HOST_VERSION = 0x01000001;

export function encodeHeader(
  command: string,
  arg0: number,
  arg1: number,
  payload: Uint8Array = new Uint8Array(),
): Buffer {
  const header = Buffer.alloc(24);
  header.write(command);
  const checksum = payload.reduce((sum, byte) => sum + byte, 0);
  const words = [arg0, arg1, payload.length, checksum, ~header.readUInt32LE() >>> 0];
  words.forEach((word, index) => header.writeUInt32LE(word, 4 + index * 4));
  return header;
}

export async function writePacket(
  connection: UsbConnection,
  command: string,
  arg0: number,
  arg1: number,
  data: string | Uint8Array = '',
): Promise<void> {
  const payload = Buffer.from(data);
  await connection.writeBulk(encodeHeader(command, arg0, arg1, payload));
  if (payload.length === 0) return;
  await connection.writeBulk(payload);
  if (payload.length % connection.maxPacketSize === 0) await connection.writeBulk(new Uint8Array());
}

export async function readHeader(connection: UsbConnection): Promise<Buffer> {
  return Buffer.from(await connection.readBulk(connection.maxPacketSize));
}

export async function readPacket(connection: UsbConnection): Promise<RawPacket> {
  const header = await readHeader(connection);
  const payloadLength = header.readUInt32LE(12);
  return {
    command: header.toString('latin1', 0, 4),
    arg0: header.readUInt32LE(4),
    arg1: header.readUInt32LE(8),
    payload: Buffer.from(payloadLength > 0 ? await connection.readBulk(payloadLength) : []),
  };
}

export function writeConnect(connection: UsbConnection, version = HOST_VERSION): Promise<void> {
  return writePacket(connection, 'CNXN', version, 1024 * 1024, 'host::features=shell_v2');
}

/** Sends CNXN and returns the token. */
export async function requestToken(connection: UsbConnection): Promise<Buffer> {
  await writeConnect(connection);
  return (await readPacket(connection)).payload;
}
