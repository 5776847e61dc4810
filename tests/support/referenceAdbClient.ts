import { generateKeyPairSync } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import {
  Adb,
  AdbCommand,
  AdbDaemonTransport,
  AdbPacketHeader,
  AdbPacketSerializeStream,
  type AdbCredentialStore,
  type AdbDaemonConnection,
  type AdbPacketData,
  type AdbPrivateKey,
} from '@yume-chan/adb';
import { Consumable, pipeFrom, ReadableStream } from '@yume-chan/stream-extra';

import type { UsbConnection } from '@/ports/usbTransport';

export function generateReferenceKey(): AdbPrivateKey {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const encodedKey = privateKey.export({ type: 'pkcs8', format: 'der' });
  return { buffer: new Uint8Array(encodedKey), name: 'reference@test' };
}

function decodeHeader(bytes: Uint8Array): AdbPacketHeader {
  const reader = {
    position: 0,
    readExactly(length: number): Uint8Array {
      reader.position += length;
      return bytes.subarray(reader.position - length, reader.position);
    },
  };
  return AdbPacketHeader.deserialize(reader);
}

/** Skips transfers that are not a valid header, as the client's WebUSB transport does. */
async function readPacket(connection: UsbConnection): Promise<AdbPacketData> {
  for (;;) {
    const bytes = await connection.readBulk(connection.maxPacketSize);
    if (bytes.length !== AdbPacketHeader.size) continue;
    const header = decodeHeader(bytes);
    if (header.magic !== ~header.command) continue;
    const payload =
      header.payloadLength > 0 ? await connection.readBulk(header.payloadLength) : new Uint8Array();
    return { ...header, payload };
  }
}

function createDaemonConnection(connection: UsbConnection): AdbDaemonConnection {
  const openedStreamIds = new Set<number>();
  const readable = new ReadableStream<AdbPacketData>(
    {
      async pull(controller) {
        // A read rejects after a detach or `closeConnection`, which both end the stream.
        const packet = await readPacket(connection).catch(() => null);
        if (!packet) return controller.close();
        controller.enqueue(packet);
        // The client registers a stream some microtasks after its first OKAY. WebUSB delivers each
        // transfer in a later task, and the simulated bus does not. Jest does not fake this timer.
        if (packet.command === AdbCommand.Okay && !openedStreamIds.has(packet.arg1)) {
          openedStreamIds.add(packet.arg1);
          await setImmediate();
        }
      },
    },
    { highWaterMark: 0 },
  );
  const transferStream = new Consumable.WritableStream<Uint8Array>({
    async write(bytes) {
      await connection.writeBulk(bytes);
      if (bytes.length % connection.maxPacketSize === 0) {
        await connection.writeBulk(new Uint8Array());
      }
    },
  });
  return { readable, writable: pipeFrom(transferStream, new AdbPacketSerializeStream()) };
}

/** Authenticates `@yume-chan/adb` over `connection`. Closing `connection` ends the client. */
export async function connectReferenceClient(
  connection: UsbConnection,
  key: AdbPrivateKey,
): Promise<Adb> {
  const credentialStore: AdbCredentialStore = { generateKey: () => key, iterateKeys: () => [key] };
  const transport = await AdbDaemonTransport.authenticate({
    serial: 'reference',
    connection: createDaemonConnection(connection),
    credentialStore,
  });
  return new Adb(transport);
}
