import { adbGeneratePublicKey } from '@yume-chan/adb';

import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import { generateReferenceKey } from '../../support/referenceAdbClient';
import {
  encodeHeader,
  HOST_VERSION,
  readHeader,
  readPacket,
  requestToken,
  writeConnect,
  writePacket,
} from './rawAdbHost';
import {
  isPendingAfter,
  listViolatedRules,
  openConnection,
  openTarget,
  type OpenedTarget,
} from './usbTestSupport';

const publicKey = Buffer.from(adbGeneratePublicKey(generateReferenceKey().buffer)).toString(
  'base64',
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSession(id: TargetId = 'pixel'): Promise<OpenedTarget> {
  const opened = await openTarget(id);
  await requestToken(opened.connection);
  await writePacket(opened.connection, 'AUTH', 3, 0, `${publicKey}\0`);
  opened.target.adbPrompt.answerPrompt('allowOnce');
  await readPacket(opened.connection);
  return opened;
}

async function openStream(serviceName: string): Promise<OpenedTarget & { deviceId: number }> {
  const opened = await openSession();
  await writePacket(opened.connection, 'OPEN', 1, 0, serviceName);
  return { ...opened, deviceId: (await readPacket(opened.connection)).arg0 };
}

describe('transfers', () => {
  test('a header merged with its payload gets no reply', async () => {
    const { target, connection } = await openTarget('pixel');
    const payload = Buffer.from('host::');

    await connection.writeBulk(
      Buffer.concat([encodeHeader('CNXN', HOST_VERSION, 4096, payload), payload]),
    );

    expect(await isPendingAfter(readHeader(connection))).toBe(true);
    expect(listViolatedRules(target)).toEqual(['transferBoundary']);
  });

  test('a payload of whole USB packets is handled only after the zero-length packet', async () => {
    const { connection } = await openTarget('pixel');
    const payload = Buffer.from('host::'.padEnd(512, 'x'));
    await connection.writeBulk(encodeHeader('CNXN', HOST_VERSION, 4096, payload));
    await connection.writeBulk(payload);
    const reply = readPacket(connection);
    expect(await isPendingAfter(reply)).toBe(true);

    await connection.writeBulk(new Uint8Array());

    expect((await reply).command).toBe('AUTH');
  });

  test('a header in place of the zero-length packet is a violation', async () => {
    const { target, connection } = await openTarget('pixel');
    const payload = Buffer.alloc(512, 'x');
    await connection.writeBulk(encodeHeader('CNXN', HOST_VERSION, 4096, payload));
    await connection.writeBulk(payload);

    await connection.writeBulk(encodeHeader('OKAY', 1, 1));

    expect(listViolatedRules(target)).toEqual(['missingZeroLengthPacket']);
  });

  test('a zero-length packet inside a payload is a violation', async () => {
    const { target, connection } = await openTarget('pixel');
    await connection.writeBulk(encodeHeader('CNXN', HOST_VERSION, 4096, Buffer.alloc(1024)));
    await connection.writeBulk(Buffer.alloc(512));

    await connection.writeBulk(new Uint8Array());

    expect(listViolatedRules(target)).toEqual(['unexpectedZeroLengthPacket']);
  });

  test('an oversized read of whole USB packets does not complete', async () => {
    const { target, connection } = await openStream(`exec:echo ${'x'.repeat(511)}`);
    await readHeader(connection);

    expect(await isPendingAfter(connection.readBulk(1024))).toBe(true);
    expect(listViolatedRules(target)).toEqual(['oversizedRead']);
  });

  test('a read that ends inside a USB packet overflows', async () => {
    const { target, connection } = await openTarget('pixel');
    await writeConnect(connection);

    await expect(connection.readBulk(16)).rejects.toThrow('overflow');
    expect(listViolatedRules(target)).toEqual(['readOverflow']);
  });

  test('a second pending write is a violation', async () => {
    const { target, connection } = await openTarget('pixel');

    await Promise.allSettled([writeConnect(connection), writeConnect(connection)]);

    expect(listViolatedRules(target)).toEqual(['concurrentTransfers']);
  });

  test('unread packets reach the next connection of the same attach', async () => {
    const { bus, connection } = await openStream('exec:echo stale');
    await jest.advanceTimersByTimeAsync(0);
    await connection.closeConnection();
    const nextConnection = await openConnection(bus, 'pixel');

    await writeConnect(nextConnection);

    expect((await readPacket(nextConnection)).payload.toString()).toBe('stale\n');
  });
});

describe('packets', () => {
  test.each<[TargetId, string[]]>([
    ['android6', ['invalidChecksum']],
    ['pixel', []],
  ])('checksum 0 on %s violates %j', async (id, expectedRules) => {
    const { target, connection } = await openTarget(id);
    const payload = Buffer.from('host::');

    await connection.writeBulk(encodeHeader('CNXN', HOST_VERSION, 4096, payload).fill(0, 16, 20));
    await connection.writeBulk(payload);

    expect(listViolatedRules(target)).toEqual(expectedRules);
  });

  test('a wrong magic is a violation', async () => {
    const { target, connection } = await openTarget('pixel');

    await connection.writeBulk(encodeHeader('OKAY', 1, 1).fill(0, 20));

    expect(listViolatedRules(target)).toEqual(['invalidHeader']);
  });

  test('a payload over 4096 bytes is a violation on Android 6', async () => {
    const { target, connection } = await openSession('android6');

    await connection.writeBulk(encodeHeader('WRTE', 1, 1, Buffer.alloc(4097)));

    expect(listViolatedRules(target)).toEqual(['payloadTooLong']);
  });

  test.each<[TargetId, number, string, string]>([
    ['android6', 0, 'shell:id', 'missingTrailingNul'],
    ['pixel', 4096, 'shell:id\0', 'invalidOpen'],
  ])('%s refuses OPEN with arg1 %i and service %j', async (id, arg1, service, expectedRule) => {
    const { target, connection } = await openSession(id);

    await writePacket(connection, 'OPEN', 1, arg1, service);

    expect(await readPacket(connection)).toMatchObject({ command: 'CLSE', arg0: 0, arg1: 1 });
    expect(listViolatedRules(target)).toEqual([expectedRule]);
  });

  test('OPEN before authentication is a violation', async () => {
    const { target, connection } = await openTarget('pixel');
    await requestToken(connection);

    await writePacket(connection, 'OPEN', 1, 0, 'shell:id\0');

    expect(listViolatedRules(target)).toEqual(['unauthenticatedPacket']);
  });
});

describe('streams', () => {
  test('output stops until the host acknowledges it', async () => {
    const { connection, deviceId } = await openStream('exec:yes');
    await readPacket(connection);
    const nextPacket = readPacket(connection);
    expect(await isPendingAfter(nextPacket)).toBe(true);

    await writePacket(connection, 'OKAY', 1, deviceId);

    // The command has blocked on the full output buffer.
    expect(await nextPacket).toMatchObject({ command: 'WRTE', payload: { length: 256 * 1024 } });
  });

  test('a WRTE before the previous one is acknowledged is a violation', async () => {
    const { target, connection, deviceId } = await openStream('sync:');

    await writePacket(connection, 'WRTE', 1, deviceId, 'ST');
    await writePacket(connection, 'WRTE', 1, deviceId, 'AT');

    expect(listViolatedRules(target)).toEqual(['flowControl']);
  });

  test('CLSE kills the command', async () => {
    const { target, connection, deviceId } = await openStream('exec:sleep 1; touch /sdcard/a');

    await writePacket(connection, 'CLSE', 1, deviceId);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(target.getPhone().state.files).toEqual({});
  });

  test('a command that reads stdin ends only after the close-stdin packet', async () => {
    const { connection, deviceId } = await openStream('shell,v2,raw:cat');
    const okay = readPacket(connection);
    expect(await isPendingAfter(okay)).toBe(true);

    await writePacket(connection, 'WRTE', 1, deviceId, Uint8Array.of(4, 0, 0, 0, 0));
    await okay;

    expect([...(await readPacket(connection)).payload]).toEqual([3, 1, 0, 0, 0, 0]);
  });

  test('a sync DATA chunk over 64 KiB is a violation', async () => {
    const { target, connection, deviceId } = await openStream('sync:');

    await writePacket(connection, 'WRTE', 1, deviceId, 'SEND\x0b\0\0\0/sdcard/a,1DATA\x01\0\x01\0');

    expect(listViolatedRules(target)).toEqual(['invalidSyncRequest']);
  });
});
