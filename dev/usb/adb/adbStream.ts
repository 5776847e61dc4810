import { concatenateBytes } from '../bytes';
import type { ViolationRecorder } from '../protocolViolation';
import { COMMAND, type AdbPacket } from './adbPacket';

/** The amount of queued output at which a command blocks, as on a full socket buffer. */
const OUTPUT_BUFFER_LENGTH = 256 * 1024;

/** The side of a stream that a service writes to. */
export interface StreamOutput {
  /** Returns the size of the chunk at `chunkIndex`, which is at most the maximum payload length. */
  getChunkSize(chunkIndex: number): number;
  /** The stream keeps `parts` without copying, so the caller must not change them. */
  writeBytes(...parts: Uint8Array[]): void;
  /** Resolves when the output buffer has room. */
  waitForBufferSpace(): Promise<void>;
  /** Sends CLSE once the host has acknowledged all output. */
  endStream(): void;
}

export interface AdbService {
  /** `bytes` is valid only during the call. */
  receiveBytes?(bytes: Uint8Array): void;
  stopService?(): void;
}

export type ServiceStarter = (output: StreamOutput) => AdbService;

export interface AdbStream {
  readonly hostId: number;
  openStream(startService: ServiceStarter): void;
  receiveWrite(payload: Uint8Array): void;
  receiveOkay(): void;
  /** Stops the service and sends nothing more. */
  dropStream(): void;
}

interface AdbStreamOptions {
  deviceId: number;
  hostId: number;
  maxPayloadLength: number;
  chunkSizes: number[];
  sendPacket(packet: AdbPacket, onRead?: () => void): void;
  recordViolation: ViolationRecorder;
  onDrop(): void;
}

/** One stream, with at most one unacknowledged WRTE in each direction. */
export function createAdbStream(options: AdbStreamOptions): AdbStream {
  const { deviceId, hostId, maxPayloadLength, chunkSizes, sendPacket, recordViolation } = options;
  const outputQueue: Uint8Array[] = [];
  const blockedWriters: (() => void)[] = [];
  let queuedLength = 0;
  let service: AdbService = {};
  let status: 'open' | 'ending' | 'closed' = 'open';
  let writeCount = 0;
  let isAwaitingHostOkay = false;
  let isDeviceOkayUnread = false;

  function dropStream(): void {
    status = 'closed';
    service.stopService?.();
    options.onDrop();
  }

  function sendOkay(): void {
    isDeviceOkayUnread = true;
    sendPacket({ command: COMMAND.OKAY, arg0: deviceId, arg1: hostId }, () => {
      isDeviceOkayUnread = false;
    });
  }

  function getChunkSize(chunkIndex: number): number {
    return Math.min(chunkSizes[chunkIndex % chunkSizes.length] ?? Infinity, maxPayloadLength);
  }

  function takePayload(): Uint8Array {
    const parts: Uint8Array[] = [];
    let freeLength = getChunkSize(writeCount);
    while (freeLength > 0 && outputQueue[0]) {
      const bytes = outputQueue[0];
      parts.push(bytes.subarray(0, freeLength));
      if (bytes.length > freeLength) outputQueue[0] = bytes.subarray(freeLength);
      else outputQueue.shift();
      freeLength -= bytes.length;
    }
    const payload = concatenateBytes(parts);
    writeCount += 1;
    queuedLength -= payload.length;
    if (queuedLength < OUTPUT_BUFFER_LENGTH) blockedWriters.splice(0).forEach((resume) => resume());
    return payload;
  }

  function flushOutput(): void {
    if (status === 'closed' || isAwaitingHostOkay) return;
    if (outputQueue.length > 0) {
      isAwaitingHostOkay = true;
      sendPacket({ command: COMMAND.WRTE, arg0: deviceId, arg1: hostId, payload: takePayload() });
    } else if (status === 'ending') {
      dropStream();
      sendPacket({ command: COMMAND.CLSE, arg0: deviceId, arg1: hostId });
    }
  }

  const output: StreamOutput = {
    getChunkSize,
    writeBytes(...parts) {
      if (status !== 'open') return;
      outputQueue.push(...parts.filter((part) => part.length > 0));
      queuedLength += parts.reduce((length, part) => length + part.length, 0);
      flushOutput();
    },
    async waitForBufferSpace() {
      if (queuedLength < OUTPUT_BUFFER_LENGTH) return;
      await new Promise<void>((resolve) => blockedWriters.push(resolve));
    },
    endStream() {
      if (status !== 'open') return;
      status = 'ending';
      flushOutput();
    },
  };

  return {
    hostId,
    dropStream,
    openStream(startService) {
      sendOkay();
      // A detach fault drops the stream from inside `sendPacket`.
      if (status === 'open') service = startService(output);
    },
    receiveWrite(payload) {
      if (isDeviceOkayUnread) {
        recordViolation('flowControl', `WRTE on stream ${hostId} precedes the device's OKAY`);
      }
      sendOkay();
      if (status === 'open') service.receiveBytes?.(payload);
    },
    receiveOkay() {
      if (!isAwaitingHostOkay) {
        recordViolation('flowControl', `OKAY on stream ${hostId} acknowledges no WRTE`);
      }
      isAwaitingHostOkay = false;
      flushOutput();
    },
  };
}
