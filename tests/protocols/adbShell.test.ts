import * as fc from 'fast-check';

import { MAX_CAPTURED_OUTPUT_BYTES } from '@/domain/commands/shellResult';
import { parseGetprop } from '@/domain/otg/getprop';
import type { AdbRebootMode } from '@/protocols/adb/reboot';

import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import { settleWithin } from './support/fakeTime';
import { connectAuthorizedTarget } from './support/simulatedTarget';
import { createTestKey } from './support/testKey';

const RUN_OPTIONS = { timeoutMs: 1000 };
const key = createTestKey();

beforeEach(() => jest.useFakeTimers());

describe.each<TargetId>(['pixel', 'samsung', 'android6'])('%s', (id) => {
  test('returns output that parses to the properties of the phone', async () => {
    const { adb, target } = await connectAuthorizedTarget(id, key);

    const { stdout } = await settleWithin(0, adb.runCommand('getprop', RUN_OPTIONS));

    expect(Object.fromEntries(parseGetprop(stdout))).toEqual(target.getPhone().state.properties);
  });

  test('violates no wire rule at any command length around the USB packet size', async () => {
    const { adb, target } = await connectAuthorizedTarget(id, key);

    for (let length = 480; length <= 520; length += 1) {
      await settleWithin(0, adb.runCommand(`echo ${'a'.repeat(length)}`, RUN_OPTIONS));
    }

    expect(target.violations).toEqual([]);
  });

  test('finishes a command while another one is running', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);

    const slowResult = adb.runCommand('sleep 0.5; echo slow', RUN_OPTIONS);
    const fastResult = await settleWithin(0, adb.runCommand('echo fast', RUN_OPTIONS));

    expect([fastResult.stdout, (await settleWithin(500, slowResult)).stdout]).toEqual([
      'fast\n',
      'slow\n',
    ]);
  });

  test('delivers intact text when output is split at random byte boundaries', async () => {
    const texts = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `${text}\n€😀`);
    const chunkSizeLists = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
    const { adb, target } = await connectAuthorizedTarget(id, key);

    await fc.assert(
      fc.asyncProperty(texts, chunkSizeLists, async (stdout, outputChunkSizes) => {
        target.updateState({ outputChunkSizes });
        target.getPhone().scriptReply('cat', { exitCode: 0, stdout });
        let streamedText = '';

        const result = await settleWithin(
          100,
          adb.runCommand('cat', { ...RUN_OPTIONS, onOutput: ({ text }) => (streamedText += text) }),
        );

        expect([result.stdout, streamedText]).toEqual([stdout, stdout]);
      }),
    );
  });

  test('ends endless output at the timeout', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);

    const result = await settleWithin(1000, adb.runCommand('yes', RUN_OPTIONS));

    expect(result.termination).toBe('timeout');
  });

  test('runs another command after a hung one has timed out', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);
    await settleWithin(60_000, adb.runCommand('sleep 100', RUN_OPTIONS));

    const result = await settleWithin(0, adb.runCommand('echo next', RUN_OPTIONS));

    expect(result.stdout).toBe('next\n');
  });

  test('returns the output so far after an abort', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);
    const controller = new AbortController();

    const result = await adb.runCommand('echo first; sleep 100', {
      timeoutMs: null,
      signal: controller.signal,
      onOutput: () => controller.abort(),
    });

    expect(result).toMatchObject({ termination: 'aborted', exitCode: null, stdout: 'first\n' });
  });

  test('counts the detach after a reboot request as success', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);

    const result = await settleWithin(1000, adb.rebootDevice('bootloader', RUN_OPTIONS));

    expect(result).toMatchObject({ termination: 'exited', exitCode: 0 });
  });
});

test.each([
  ['pixel', { exitCode: 3, stdout: 'out\n', stderr: 'err\n' }],
  ['android6', { exitCode: null, stdout: 'out\nerr\n', stderr: '' }],
] as const)('%s reports a failing command as %j', async (id, expectedResult) => {
  const { adb, target } = await connectAuthorizedTarget(id, key);
  target.getPhone().scriptReply('fail', { exitCode: 3, stdout: 'out\n', stderr: 'err\n' });

  const result = await settleWithin(0, adb.runCommand('fail', RUN_OPTIONS));

  expect(result).toEqual({ termination: 'exited', ...expectedResult });
});

test('ends a command that reads stdin', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);

  expect((await settleWithin(0, adb.runCommand('cat', RUN_OPTIONS))).exitCode).toBe(0);
});

test('captures no more than the limit and still reports the exit code', async () => {
  const { adb, target } = await connectAuthorizedTarget('pixel', key);
  const stdout = 'a'.repeat(MAX_CAPTURED_OUTPUT_BYTES * 2);
  target.getPhone().scriptReply('cat', { exitCode: 5, stdout });

  const result = await settleWithin(500, adb.runCommand('cat', RUN_OPTIONS));

  expect([result.stdout.length, result.exitCode]).toEqual([MAX_CAPTURED_OUTPUT_BYTES, 5]);
});

test('sends nothing when the signal is already aborted', async () => {
  const { adb, target } = await connectAuthorizedTarget('pixel', key);
  const controller = new AbortController();
  controller.abort();

  await settleWithin(0, adb.runCommand('reboot', { ...RUN_OPTIONS, signal: controller.signal }));

  expect(target.adbServiceNames).toEqual([]);
});

test.each([
  ['is empty', ' '],
  ['holds a NUL', 'echo a\0b'],
  ['exceeds the payload length', `echo ${'a'.repeat(4096)}`],
])('rejects a command that %s', async (_description, command) => {
  const { adb } = await connectAuthorizedTarget('android6', key);

  await expect(adb.runCommand(command, RUN_OPTIONS)).rejects.toThrow(RangeError);
});

test('rejects a command in recovery, which has no shell', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key, { mode: 'recovery' });

  await expect(adb.runCommand('id', RUN_OPTIONS)).rejects.toMatchObject({ kind: 'refused' });
});

test.each([
  ['system', 'reboot:'],
  ['fastboot', 'reboot:fastboot'],
] as const)('requests the reboot mode %s as %s', async (mode, expectedService) => {
  const { adb, target } = await connectAuthorizedTarget('pixel', key);

  await settleWithin(1000, adb.rebootDevice(mode, RUN_OPTIONS));

  expect(target.adbServiceNames).toEqual([expectedService]);
});

test('rejects a reboot mode outside the allowlist', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);

  await expect(adb.rebootDevice('edl' as AdbRebootMode, RUN_OPTIONS)).rejects.toThrow(RangeError);
});

test('does not report a reboot on a connection that was already lost', async () => {
  const { adb, bus } = await connectAuthorizedTarget('pixel', key);
  bus.detachTarget('pixel');
  await adb.closed;

  expect((await adb.rebootDevice('system', RUN_OPTIONS)).termination).toBe('disconnected');
});
