import { encodeWords } from '../bytes';

export const COMMAND = {
  CNXN: 0x4e584e43,
  AUTH: 0x48545541,
  OPEN: 0x4e45504f,
  OKAY: 0x59414b4f,
  WRTE: 0x45545257,
  CLSE: 0x45534c43,
} as const;

export const HEADER_LENGTH = 24;
export const VERSION_WITH_CHECKSUM = 0x01000000;
export const VERSION_WITHOUT_CHECKSUM = 0x01000001;

export interface AdbPacket {
  command: number;
  arg0: number;
  arg1: number;
  payload?: Uint8Array;
}

export interface ReceivedPacket extends Required<AdbPacket> {
  checksum: number;
}

export function calculateChecksum(payload: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < payload.length; index += 1) sum += payload[index] ?? 0;
  return sum;
}

export function calculateMagic(command: number): number {
  return ~command >>> 0;
}

export function encodeHeader(
  { command, arg0, arg1, payload }: AdbPacket,
  version: number,
  fault: 'malformedPacket' | 'oversizedPacket' | null,
): Uint8Array {
  const payloadLength = fault === 'oversizedPacket' ? 0x7fffffff : (payload?.length ?? 0);
  const checksum = payload && version < VERSION_WITHOUT_CHECKSUM ? calculateChecksum(payload) : 0;
  const magic = fault === 'malformedPacket' ? 0 : calculateMagic(command);
  return encodeWords([command, arg0, arg1, payloadLength, checksum, magic]);
}
