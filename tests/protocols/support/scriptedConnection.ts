import type { UsbConnection } from '@/ports/usbTransport';

export const MAX_PACKET_SIZE = 512;

/** A connection whose inbound transfers a test supplies, for bytes that no simulated target sends. */
export interface ScriptedConnection extends UsbConnection {
  readonly writtenTransfers: Uint8Array[];
  queueTransfers(...transfers: Uint8Array[]): void;
}

export function createScriptedConnection(): ScriptedConnection {
  const writtenTransfers: Uint8Array[] = [];
  const inboundTransfers: Uint8Array[] = [];
  let isClosed = false;
  let notifyReader: (() => void) | undefined;

  function assertOpen(): void {
    if (isClosed) throw new Error('the connection is closed');
  }

  return {
    maxPacketSize: MAX_PACKET_SIZE,
    writtenTransfers,
    queueTransfers(...transfers) {
      inboundTransfers.push(...transfers);
      notifyReader?.();
    },
    async readBulk(maxByteCount) {
      for (;;) {
        assertOpen();
        const transfer = inboundTransfers.shift();
        if (transfer) {
          if (transfer.length > maxByteCount) {
            inboundTransfers.unshift(transfer.subarray(maxByteCount));
          }
          return transfer.subarray(0, maxByteCount);
        }
        await new Promise<void>((resolve) => {
          notifyReader = resolve;
        });
      }
    },
    async writeBulk(bytes) {
      assertOpen();
      writtenTransfers.push(bytes);
    },
    async closeConnection() {
      isClosed = true;
      notifyReader?.();
    },
  };
}
