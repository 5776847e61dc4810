import * as fc from 'fast-check';

import { connectAdb } from '@/protocols/adb/adbConnection';
import { PROBE_TIMEOUT_MS } from '@/protocols/adb/multiplexer';
import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';

import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import { settleWithin } from './support/fakeTime';
import {
  attachTarget,
  claimInterface,
  connectAuthorizedTarget,
  createBytesReader,
} from './support/simulatedTarget';
import { createTestKey } from './support/testKey';

const RUN_OPTIONS = { timeoutMs: 30_000 };
const key = createTestKey();
const authorizedKeys = [encodeAdbPublicKey(key)];

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['silent', 'timeout', 'timeout'],
  ['malformedPacket', 'disconnected', 'malformed'],
  ['oversizedPacket', 'disconnected', 'malformed'],
  ['detachBeforeReply', 'disconnected', 'disconnected'],
] as const)('the fault %s', (fault, expectedTermination, expectedKind) => {
  async function runFaultyCommand() {
    const { adb, bus, target } = await connectAuthorizedTarget('pixel', key);
    const otherResult = adb.runCommand('sleep 1000', { timeoutMs: null });
    await jest.advanceTimersByTimeAsync(0);
    target.updateState({ fault });
    const result = await settleWithin(
      RUN_OPTIONS.timeoutMs + PROBE_TIMEOUT_MS,
      adb.runCommand('id', RUN_OPTIONS),
    );
    return { adb, bus, target, result, otherResult };
  }

  test(`ends the command as ${expectedTermination}`, async () => {
    expect((await runFaultyCommand()).result.termination).toBe(expectedTermination);
  });

  test('ends another command that has no timeout', async () => {
    const { otherResult } = await runFaultyCommand();

    expect((await settleWithin(0, otherResult)).termination).toBe('disconnected');
  });

  test(`closes the connection as ${expectedKind}`, async () => {
    const { adb } = await runFaultyCommand();

    expect((await settleWithin(0, adb.closed)).kind).toBe(expectedKind);
  });

  test('releases the interface', async () => {
    expect((await runFaultyCommand()).target.isInterfaceClaimed()).toBe(false);
  });

  test('leaves the next connection working', async () => {
    const { bus } = await runFaultyCommand();
    bus.attachTarget('pixel', { fault: 'none' });

    const adb = await connectAdb(await claimInterface(bus, 'pixel'), { key });

    expect((await adb.runCommand('echo again', RUN_OPTIONS)).stdout).toBe('again\n');
  });
});

test.each<TargetId>(['pixel', 'android6'])(
  'a detach of %s at any transfer ends every operation and releases the interface',
  async (id) => {
    const expectedText = 'é€😀 é€😀\n';

    await fc.assert(
      fc.asyncProperty(fc.nat(90), async (detachAfterTransferCount) => {
        const state = { authorizedKeys, detachAfterTransferCount, outputChunkSizes: [3] };
        const { bus, target, connection } = await attachTarget(id, state);

        async function runSession(): Promise<string> {
          const adb = await connectAdb(connection, { key });
          const reader = createBytesReader(new Uint8Array(10_000));
          const [{ stdout }] = await Promise.all([
            adb.runCommand(`echo ${expectedText}`, { timeoutMs: null }),
            adb.pushFile(reader, '/data/local/tmp/a', { idleTimeoutMs: 30_000 }),
          ]);
          bus.detachTarget(id);
          await adb.closed;
          return stdout;
        }
        const [outcome] = await settleWithin(0, Promise.allSettled([runSession()]));

        if (outcome.status === 'rejected') expect(outcome.reason.kind).toBe('disconnected');
        else expect(outcome.value).toBe(expectedText.slice(0, outcome.value.length));
        expect(target.isInterfaceClaimed()).toBe(false);
      }),
    );
  },
);

test('closeConnection ends a pending command', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);
  const result = adb.runCommand('sleep 1000', RUN_OPTIONS);

  await adb.closeConnection();

  expect((await result).termination).toBe('disconnected');
});

test('a detach of one target leaves another on the same bus working', async () => {
  const { bus } = await connectAuthorizedTarget('pixel', key);
  bus.attachTarget('samsung', { authorizedKeys });
  const adb = await connectAdb(await claimInterface(bus, 'samsung'), { key });

  bus.detachTarget('pixel');

  expect((await adb.runCommand('echo intact', RUN_OPTIONS)).stdout).toBe('intact\n');
});
