import { concatenateBytes } from './bytes';
import type { ViolationRecorder } from './protocolViolation';

interface QueuedTransfer {
  unreadBytes: Uint8Array;
  onRead?: () => void;
}

interface PendingRead {
  maxByteCount: number;
  freeByteCount: number;
  parts: Uint8Array[];
  resolve(bytes: Uint8Array): void;
  reject(error: Error): void;
}

export interface BulkInEndpoint {
  queueTransfer(bytes: Uint8Array, onRead?: () => void): void;
  readTransfer(maxByteCount: number): Promise<Uint8Array>;
  /** Rejects the pending read. Queued transfers stay, and reach the next reader as stale data. */
  cancelRead(error: Error): void;
}

/**
 * A bulk IN endpoint whose device sends no zero-length packets. A read completes only when its
 * buffer is full or a short packet arrives.
 */
export function createBulkInEndpoint(
  maxPacketSize: number,
  recordViolation: ViolationRecorder,
): BulkInEndpoint {
  const queue: QueuedTransfer[] = [];
  let pendingRead: PendingRead | null = null;

  function cancelRead(error: Error): void {
    pendingRead?.reject(error);
    pendingRead = null;
  }

  function takeBytes(transfer: QueuedTransfer, byteCount: number): Uint8Array {
    const bytes = transfer.unreadBytes.subarray(0, byteCount);
    transfer.unreadBytes = transfer.unreadBytes.subarray(byteCount);
    if (transfer.unreadBytes.length === 0) {
      queue.shift();
      transfer.onRead?.();
    }
    return bytes;
  }

  function fillRead(read: PendingRead, transfer: QueuedTransfer): void {
    const packetCount = Math.ceil(read.freeByteCount / maxPacketSize);
    const bytes = takeBytes(transfer, packetCount * maxPacketSize);
    if (bytes.length > read.freeByteCount) {
      const detail = `maxByteCount ${read.maxByteCount} ends inside an incoming packet`;
      recordViolation('readOverflow', detail);
      cancelRead(new Error(`Bulk read overflow: ${detail}`));
      return;
    }
    read.parts.push(bytes);
    read.freeByteCount -= bytes.length;
    if (read.freeByteCount === 0 || bytes.length % maxPacketSize !== 0) {
      pendingRead = null;
      read.resolve(concatenateBytes(read.parts));
    } else {
      recordViolation(
        'oversizedRead',
        `maxByteCount ${read.maxByteCount} exceeds a transfer that ends with a full packet`,
      );
    }
  }

  function deliverTransfers(): void {
    while (pendingRead && queue[0]) fillRead(pendingRead, queue[0]);
  }

  return {
    cancelRead,
    queueTransfer(bytes, onRead) {
      queue.push({ unreadBytes: bytes, onRead });
      deliverTransfers();
    },
    readTransfer(maxByteCount) {
      return new Promise((resolve, reject) => {
        if (!Number.isInteger(maxByteCount) || maxByteCount < 1) {
          throw new RangeError(`maxByteCount ${maxByteCount} is not a positive integer`);
        }
        if (pendingRead) {
          recordViolation('concurrentTransfers', 'readBulk was called while a read was pending');
          throw new Error('Another read is pending');
        }
        pendingRead = { maxByteCount, freeByteCount: maxByteCount, parts: [], resolve, reject };
        deliverTransfers();
      });
    },
  };
}
