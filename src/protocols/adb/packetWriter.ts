import { Mutex } from 'async-mutex';

import type { UsbConnection } from '@/ports/usbTransport';

import type { UsbLink } from '../usbLink';
import { calculateChecksum, encodeHeader } from './packet';

export interface PacketWriter {
  /** Queues a packet. A failed transfer closes the link, which ends every pending operation. */
  sendPacket(command: number, arg0: number, arg1: number, payload?: Uint8Array): void;
  disableChecksum(): void;
}

export function createPacketWriter(connection: UsbConnection, link: UsbLink): PacketWriter {
  const writeLock = new Mutex();
  let isChecksumRequired = true;

  /** adbd closes the connection when a header and its payload share a transfer. */
  async function writeTransfers(header: Uint8Array, payload?: Uint8Array): Promise<void> {
    await connection.writeBulk(header);
    if (!payload?.length) return;
    await connection.writeBulk(payload);
    if (payload.length % connection.maxPacketSize === 0) {
      await connection.writeBulk(new Uint8Array(0));
    }
  }

  return {
    sendPacket(command, arg0, arg1, payload) {
      const checksum = payload && isChecksumRequired ? calculateChecksum(payload) : 0;
      const payloadLength = payload?.length ?? 0;
      const header = encodeHeader({ command, arg0, arg1, payloadLength }, checksum);
      writeLock.runExclusive(() => writeTransfers(header, payload)).catch(link.closeWithError);
    },
    disableChecksum() {
      isChecksumRequired = false;
    },
  };
}
