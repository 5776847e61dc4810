import type { UsbConnection } from '@/ports/usbTransport';

import { encodeText } from '../bytes';
import { createReadThrottle } from '../eventLoop';
import { ProtocolError } from '../protocolError';
import type { UsbLink } from '../usbLink';
import { AdbCommand, decodeHeader, type PacketHeader } from './packet';
import { readPayload } from './packetReader';
import type { PacketWriter } from './packetWriter';
import {
  type AdbStream,
  createEndedStream,
  createStream,
  type RoutedStream,
  type StreamOptions,
} from './stream';

export const PROBE_TIMEOUT_MS = 5_000;

export interface Multiplexer {
  readonly maxPayloadLength: number;
  /** Throws a `RangeError` when `service` holds a NUL or does not fit in one payload. */
  openStream(service: string, options: StreamOptions): AdbStream;
}

/** The NUL terminator is required before Android 9. */
function encodeService(service: string, maxPayloadLength: number): Uint8Array {
  if (service.includes('\0')) {
    throw new RangeError(`service ${JSON.stringify(service)} contains a NUL character`);
  }
  const payload = encodeText(`${service}\0`);
  if (payload.length > maxPayloadLength) {
    throw new RangeError(
      `service length ${payload.length} exceeds maxPayloadLength ${maxPayloadLength}`,
    );
  }
  return payload;
}

/** Starts the read loop of an authenticated connection and routes its packets to streams. */
export function startMultiplexer(
  connection: UsbConnection,
  link: UsbLink,
  writer: PacketWriter,
  maxPayloadLength: number,
): Multiplexer {
  const streams = new Map<number, RoutedStream>();
  // A random start keeps late packets of an earlier session from matching a new stream.
  let lastLocalId = Math.floor(Math.random() * 0x40000000);
  let isProbing = false;

  function openStream(service: string, options: StreamOptions): AdbStream {
    const payload = encodeService(service, maxPayloadLength);
    if (options.signal?.aborted) return createEndedStream('aborted');
    if (link.getCloseCause()) return createEndedStream('disconnected');

    lastLocalId += 1;
    const localId = lastLocalId;
    const stream = createStream(writer, localId, options, (end) => {
      streams.delete(localId);
      if (end === 'timeout' && !isProbing) void probeDevice();
    });
    streams.set(localId, stream);
    writer.sendPacket(AdbCommand.OPEN, localId, 0, payload);
    return stream;
  }

  /** Tells a hung command from a silent device. ADB has no ping, but every OPEN gets an answer. */
  async function probeDevice(): Promise<void> {
    isProbing = true;
    const stream = openStream('sync:', { timeoutMs: PROBE_TIMEOUT_MS });
    await stream.waitUntilWritable();
    stream.closeStream();
    if ((await stream.ended) === 'timeout') {
      link.closeWithError(
        new ProtocolError('timeout', `no answer to OPEN within ${PROBE_TIMEOUT_MS} ms`),
      );
    }
    isProbing = false;
  }

  /** Routes by arg1, because old devices put 0 in arg0 of a normal CLSE. */
  function routePacket({ command, arg0, arg1 }: PacketHeader, payload: Uint8Array): void {
    const stream = streams.get(arg1);
    switch (command) {
      case AdbCommand.WRTE:
        return stream?.handleWrite(payload);
      case AdbCommand.OKAY:
        return stream ? stream.handleOkay(arg0) : writer.sendPacket(AdbCommand.CLSE, arg1, arg0);
      case AdbCommand.CLSE:
        return stream?.handleClose();
      case AdbCommand.OPEN:
        // A reverse forward that another host left on the device.
        return writer.sendPacket(AdbCommand.CLSE, 0, arg0);
      case AdbCommand.CNXN:
        // The device repeats CNXN when the user accepts a second, stacked prompt.
        return;
      default:
        throw new ProtocolError('malformed', `unexpected command 0x${command.toString(16)}`);
    }
  }

  async function runReadLoop(): Promise<never> {
    const throttle = createReadThrottle();
    for (;;) {
      // A buffer that ends inside a USB packet overflows, so a header is read with a full one.
      const transfer = await connection.readBulk(connection.maxPacketSize);
      if (transfer.length === 0) continue;
      const header = decodeHeader(transfer);
      if (!header) {
        throw new ProtocolError('malformed', `transfer of ${transfer.length} bytes is no header`);
      }
      const { command, payloadLength } = header;
      routePacket(header, await readPayload(connection, payloadLength, maxPayloadLength));
      // Acknowledgements are exempt, so that a push continues while timers are stopped.
      if (command !== AdbCommand.OKAY && throttle.recordTransfer(payloadLength)) {
        await throttle.yieldTurn();
      }
    }
  }

  link.addCloseListener(() => streams.forEach((stream) => stream.handleDisconnect()));
  runReadLoop().catch(link.closeWithError);

  return { maxPayloadLength, openStream };
}
