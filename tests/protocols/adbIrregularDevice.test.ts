import { connectAdb } from '@/protocols/adb/adbConnection';
import { AdbCommand } from '@/protocols/adb/packet';
import { ShellPacketId } from '@/protocols/adb/shellV2Parser';

import {
  connectScriptedAdb,
  encodeMessage,
  encodePacket,
  listSentHeaders,
  REMOTE_ID,
} from './support/scriptedAdb';
import { createScriptedConnection } from './support/scriptedConnection';
import { createTestKey } from './support/testKey';

const { AUTH, CLSE, CNXN, OKAY, OPEN, STLS, WRTE } = AdbCommand;
const RUN_OPTIONS = { timeoutMs: 30_000 };
const EXIT_PACKET = encodeMessage(ShellPacketId.EXIT, Uint8Array.of(0));
const key = createTestKey();

beforeEach(() => jest.useFakeTimers());

describe('handshake', () => {
  test.each([
    ['STLS', encodePacket(STLS, 1, 0), 'unsupported'],
    ['a short token', encodePacket(AUTH, 1, 0, 'short'), 'malformed'],
    ['a banner above 4096 bytes', encodePacket(CNXN, 1, 4096, 'a'.repeat(4097)), 'malformed'],
    ['a maximum payload length of 0', encodePacket(CNXN, 1, 0, 'device::'), 'malformed'],
  ])('fails for %s', async (_description, transfers, kind) => {
    const connection = createScriptedConnection();
    connection.queueTransfers(...transfers);

    await expect(connectAdb(connection, { key })).rejects.toMatchObject({ kind });
  });

  test('sends the public key once, however many tokens arrive', async () => {
    const connection = createScriptedConnection();
    const token = encodePacket(AUTH, 1, 0, new Uint8Array(20));
    const banner = encodePacket(CNXN, 1, 4096, 'device::');
    connection.queueTransfers(...token, ...token, ...token, ...token, ...banner);

    await connectAdb(connection, { key });
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentHeaders(connection, AUTH).map(({ arg0 }) => arg0)).toEqual([2, 3]);
  });
});

describe('streams', () => {
  test.each([
    ['an empty transfer', [new Uint8Array(0)]],
    ['a repeated CNXN', encodePacket(CNXN, 1, 4096, 'device::')],
    ['WRTE for an unknown stream', encodePacket(WRTE, 1, 0, 'stale')],
    ['CLSE for an unknown stream', encodePacket(CLSE, 1, 0)],
  ])('a command survives %s', async (_description, transfers) => {
    const { adb, connection, sendToStream } = await connectScriptedAdb(key);
    const result = adb.runCommand('true', RUN_OPTIONS);
    await sendToStream(OKAY);

    connection.queueTransfers(...transfers);
    await sendToStream(WRTE, EXIT_PACKET);

    expect(await result).toEqual({ termination: 'exited', exitCode: 0, stdout: '', stderr: '' });
  });

  test('closes a stream that the device accepts after an abort', async () => {
    const { adb, connection, sendToStream } = await connectScriptedAdb(key);
    const controller = new AbortController();
    void adb.runCommand('logcat', { ...RUN_OPTIONS, signal: controller.signal });
    controller.abort();

    await sendToStream(OKAY);

    expect(listSentHeaders(connection, CLSE)).toMatchObject([{ arg1: REMOTE_ID }]);
  });

  test('closes the connection when the device restarts authentication', async () => {
    const { adb, connection } = await connectScriptedAdb(key);

    connection.queueTransfers(...encodePacket(AUTH, 1, 0, new Uint8Array(20)));

    expect(await adb.closed).toMatchObject({ kind: 'malformed' });
  });

  test('refuses a stream that the device opens', async () => {
    const { connection } = await connectScriptedAdb(key);

    connection.queueTransfers(...encodePacket(OPEN, REMOTE_ID, 0, 'tcp:8081\0'));
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentHeaders(connection, CLSE)).toMatchObject([{ arg0: 0, arg1: REMOTE_ID }]);
  });

  test('reports no exit code when the stream closes without one', async () => {
    const { adb, sendToStream } = await connectScriptedAdb(key);
    const result = adb.runCommand('true', RUN_OPTIONS);

    await sendToStream(OKAY);
    await sendToStream(CLSE);

    expect(await result).toMatchObject({ termination: 'exited', exitCode: null });
  });

  test('drops an incomplete character at a timeout', async () => {
    const { adb, sendToStream } = await connectScriptedAdb(key, '');
    const result = adb.runCommand('cat', RUN_OPTIONS);
    await sendToStream(OKAY);
    await sendToStream(WRTE, Buffer.from('a€').subarray(0, -1));

    await jest.advanceTimersByTimeAsync(RUN_OPTIONS.timeoutMs);

    expect(await result).toMatchObject({ termination: 'timeout', stdout: 'a' });
  });

  test('lets timers run while output is always ready', async () => {
    const { adb, connection, sendToStream } = await connectScriptedAdb(key, '');
    const onOutput = jest.fn();
    void adb.runCommand('yes', { ...RUN_OPTIONS, onOutput });
    await sendToStream(OKAY);
    const localId = listSentHeaders(connection, OPEN)[0]?.arg0 ?? 0;
    const packets = Array.from({ length: 1000 }, () => encodePacket(WRTE, REMOTE_ID, localId, 'y'));
    jest.useRealTimers();

    connection.queueTransfers(...packets.flat());
    await new Promise((resolve) => setTimeout(resolve, 0));
    await adb.closeConnection();

    expect(onOutput).toHaveBeenCalled();
    expect(onOutput.mock.calls.length).toBeLessThan(packets.length);
  });

  test('reports a reboot that adbd could not perform', async () => {
    const { adb, sendToStream } = await connectScriptedAdb(key);
    const result = adb.rebootDevice('recovery', RUN_OPTIONS);

    await sendToStream(OKAY);
    await sendToStream(WRTE, 'reboot (reboot,recovery) failed\n');
    await sendToStream(CLSE);

    expect(await result).toMatchObject({ termination: 'exited', exitCode: 1 });
  });
});

describe('push', () => {
  async function startEndlessPush() {
    const context = await connectScriptedAdb(key);
    const reader = {
      readBytes: jest.fn((byteCount: number) => new Uint8Array(byteCount)),
      closeReader: jest.fn(),
    };
    const result = context.adb.pushFile(reader, '/data/local/tmp/a', { idleTimeoutMs: 30_000 });
    await context.sendToStream(OKAY);
    return { ...context, reader, result };
  }

  test('sends no payload while the previous one is unacknowledged', async () => {
    const { connection } = await startEndlessPush();

    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentHeaders(connection, WRTE)).toHaveLength(1);
  });

  test('reads at most one payload ahead of the device', async () => {
    const { reader } = await startEndlessPush();

    await jest.advanceTimersByTimeAsync(1000);

    const readByteCount = reader.readBytes.mock.calls.reduce((sum, [count]) => sum + count, 0);
    expect(readByteCount).toBeLessThanOrEqual(256 * 1024);
  });

  test('restarts the idle timeout with each acknowledgement', async () => {
    const { result, sendToStream } = await startEndlessPush();
    const onEnd = jest.fn();
    void result.then(onEnd);

    await jest.advanceTimersByTimeAsync(20_000);
    await sendToStream(OKAY);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('reads an early FAIL that is split across payloads', async () => {
    const { result, sendToStream } = await startEndlessPush();
    const failure = encodeMessage('FAIL', 'No space left on device');

    await sendToStream(WRTE, failure.subarray(0, 5));
    await sendToStream(WRTE, failure.subarray(5));

    expect(await result).toMatchObject({ exitCode: 1, stderr: 'No space left on device' });
  });

  test('fails when the stream closes without a status', async () => {
    const { result, sendToStream } = await startEndlessPush();

    await sendToStream(CLSE);

    expect(await result).toMatchObject({ termination: 'exited', exitCode: 1 });
  });

  test('closes the connection after a reply that is not a status', async () => {
    const { adb, sendToStream } = await startEndlessPush();

    await sendToStream(WRTE, encodeMessage('JUNK', ''));

    expect(await adb.closed).toMatchObject({ kind: 'malformed' });
  });
});
