import { type Interruption, startWatchdog, type WaitOptions } from '../watchdog';
import { AdbCommand } from './packet';
import type { PacketWriter } from './packetWriter';

/** `refused` is a CLSE in answer to OPEN. `closed` is a normal close by either side. */
export type StreamEnd = 'closed' | 'refused' | 'disconnected' | Interruption;

export interface StreamOptions extends WaitOptions {
  /** An exception closes the whole connection. */
  onData?: (payload: Uint8Array) => void;
}

export interface AdbStream {
  readonly ended: Promise<StreamEnd>;
  /**
   * Resolves true once the device has acknowledged OPEN or the previous payload, and false when
   * the stream has ended.
   */
  waitUntilWritable(): Promise<boolean>;
  /** Call once after each `waitUntilWritable`: a stream allows one unacknowledged payload. */
  sendPayload(payload: Uint8Array): void;
  restartTimeout(): void;
  closeStream(): void;
}

/** The side of a stream that the multiplexer drives. */
export interface RoutedStream extends AdbStream {
  handleOkay(remoteId: number): void;
  handleWrite(payload: Uint8Array): void;
  handleClose(): void;
  handleDisconnect(): void;
}

export function createStream(
  writer: PacketWriter,
  localId: number,
  options: StreamOptions,
  onEnd: (end: StreamEnd) => void,
): RoutedStream {
  let remoteId: number | null = null;
  let hasEnded = false;
  let resolveEnded: (end: StreamEnd) => void;
  let resolveWritable: (isWritable: boolean) => void;
  const ended = new Promise<StreamEnd>((resolve) => {
    resolveEnded = resolve;
  });
  let writable = expectOkay();
  const watchdog = startWatchdog(options, closeFromHost);

  function expectOkay(): Promise<boolean> {
    return new Promise((resolve) => {
      resolveWritable = resolve;
    });
  }

  function endStream(end: StreamEnd): void {
    hasEnded = true;
    watchdog.stopWatchdog();
    resolveWritable(false);
    resolveEnded(end);
    onEnd(end);
  }

  /** Without a remote id, the multiplexer sends the CLSE when the late OKAY arrives. */
  function closeFromHost(end: StreamEnd): void {
    if (hasEnded) return;
    if (remoteId !== null) writer.sendPacket(AdbCommand.CLSE, localId, remoteId);
    endStream(end);
  }

  return {
    ended,
    waitUntilWritable: () => (hasEnded ? Promise.resolve(false) : writable),
    sendPayload(payload) {
      if (hasEnded || remoteId === null) return;
      writable = expectOkay();
      writer.sendPacket(AdbCommand.WRTE, localId, remoteId, payload);
    },
    restartTimeout: () => watchdog.restartTimeout(options.timeoutMs),
    closeStream: () => closeFromHost('closed'),
    handleOkay(senderId) {
      remoteId ??= senderId;
      resolveWritable(true);
    },
    handleWrite(payload) {
      if (remoteId === null) return;
      options.onData?.(payload);
      if (!hasEnded) writer.sendPacket(AdbCommand.OKAY, localId, remoteId);
    },
    handleClose: () => endStream(remoteId === null ? 'refused' : 'closed'),
    handleDisconnect: () => endStream('disconnected'),
  };
}

export function createEndedStream(end: StreamEnd): AdbStream {
  return {
    ended: Promise.resolve(end),
    waitUntilWritable: () => Promise.resolve(false),
    sendPayload() {},
    restartTimeout() {},
    closeStream() {},
  };
}
