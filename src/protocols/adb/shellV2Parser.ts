export const ShellPacketId = { STDOUT: 1, STDERR: 2, EXIT: 3, CLOSE_STDIN: 4 } as const;

/** A one-byte id and a little-endian 32-bit length. */
const SHELL_HEADER_LENGTH = 5;

export function encodeCloseStdinPacket(): Uint8Array {
  return Uint8Array.of(ShellPacketId.CLOSE_STDIN, 0, 0, 0, 0);
}

/**
 * Returns a function that consumes WRTE payloads. Shell packets can start and end anywhere in
 * them, so `onData` receives each packet in one or more non-empty views, without a copy.
 */
export function createShellV2Parser(
  onData: (packetId: number, data: Uint8Array) => void,
): (payload: Uint8Array) => void {
  const header = new Uint8Array(SHELL_HEADER_LENGTH);
  const headerView = new DataView(header.buffer);
  let headerOffset = 0;
  let remainingDataLength = 0;

  return (payload) => {
    let offset = 0;
    while (offset < payload.length) {
      if (remainingDataLength > 0) {
        const data = payload.subarray(offset, offset + remainingDataLength);
        offset += data.length;
        remainingDataLength -= data.length;
        onData(headerView.getUint8(0), data);
        continue;
      }
      const headerPart = payload.subarray(offset, offset + SHELL_HEADER_LENGTH - headerOffset);
      header.set(headerPart, headerOffset);
      offset += headerPart.length;
      headerOffset = (headerOffset + headerPart.length) % SHELL_HEADER_LENGTH;
      if (headerOffset === 0) remainingDataLength = headerView.getUint32(1, true);
    }
  };
}
