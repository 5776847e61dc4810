import { createDataView } from '../bytes';

export const AdbCommand = {
  CNXN: 0x4e584e43,
  AUTH: 0x48545541,
  OPEN: 0x4e45504f,
  OKAY: 0x59414b4f,
  WRTE: 0x45545257,
  CLSE: 0x45534c43,
  STLS: 0x534c5453,
} as const;

export const HEADER_LENGTH = 24;

/** From this version (Android 9), the checksum field is 0 and is not verified. */
export const VERSION_WITHOUT_CHECKSUM = 0x01000001;

export interface PacketHeader {
  command: number;
  arg0: number;
  arg1: number;
  payloadLength: number;
}

/** The sum of the payload bytes, although the protocol document calls it CRC32. */
export function calculateChecksum(payload: Uint8Array): number {
  return payload.reduce((sum, byte) => sum + byte, 0);
}

export function encodeHeader(header: PacketHeader, checksum: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, header.command, true);
  view.setUint32(4, header.arg0, true);
  view.setUint32(8, header.arg1, true);
  view.setUint32(12, header.payloadLength, true);
  view.setUint32(16, checksum, true);
  view.setInt32(20, ~header.command, true);
  return bytes;
}

/**
 * Returns null unless the transfer is 24 bytes with a valid magic. The checksum is ignored: adbd
 * adopts the version of the host before its first reply, so any packet can carry 0.
 */
export function decodeHeader(transfer: Uint8Array): PacketHeader | null {
  if (transfer.length !== HEADER_LENGTH) return null;
  const view = createDataView(transfer);
  const command = view.getUint32(0, true);
  if (view.getInt32(20, true) !== ~command) return null;
  return {
    command,
    arg0: view.getUint32(4, true),
    arg1: view.getUint32(8, true),
    payloadLength: view.getUint32(12, true),
  };
}
