import type { Adb } from '@yume-chan/adb';
import { ReadableStream } from '@yume-chan/stream-extra';

import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../../dev/usb/targetState';
import { ADB_PROMPT_DELAY_MS } from '../../../dev/usb/usbTarget';
import { connectReferenceClient, generateReferenceKey } from '../../support/referenceAdbClient';
import {
  isPendingAfter,
  openConnection,
  openTarget,
  REBOOT_DURATION_MS,
  type OpenedTarget,
} from './usbTestSupport';

const key = generateReferenceKey();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function connectClient(
  id: TargetId,
  changes: Partial<TargetState> = {},
): Promise<OpenedTarget & { adb: Adb }> {
  const opened = await openTarget(id, { promptMode: 'auto', ...changes });
  const client = connectReferenceClient(opened.connection, key);
  await jest.advanceTimersByTimeAsync(ADB_PROMPT_DELAY_MS);
  return { ...opened, adb: await client };
}

async function pushFile(adb: Adb, filename: string, bytes: Uint8Array): Promise<void> {
  const file = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  await (await adb.sync()).write({ filename, file });
}

function runShellV2(adb: Adb, command: string): Promise<object> | undefined {
  return adb.subprocess.shellProtocol?.spawnWaitText(command);
}

describe.each<[TargetId, string]>([
  ['pixel', 'Pixel 7 Pro'],
  ['android6', 'Nexus 5'],
])('@yume-chan/adb with %s', (id, model) => {
  test('authenticates through the prompt on the first attach', async () => {
    const { target, connection } = await openTarget(id);
    const client = connectReferenceClient(connection, key);
    expect(await isPendingAfter(client)).toBe(true);
    expect(target.adbPrompt.getSubject()).toEqual({ keyName: 'reference@test' });

    target.adbPrompt.answerPrompt('allowAlways');

    expect((await client).banner.model).toBe(model);
  });

  test('authenticates by signature on the second attach', async () => {
    const { bus, target } = await connectClient(id);
    bus.detachTarget(id);
    bus.attachTarget(id, { promptMode: 'wait' });

    const adb = await connectReferenceClient(await openConnection(bus, id), key);

    expect(adb.banner.model).toBe(model);
    expect(target.adbPrompt.getShownCount()).toBe(1);
  });

  test('runs a command without a violation', async () => {
    const { adb, target } = await connectClient(id);

    const output = await adb.subprocess.noneProtocol.spawnWaitText('getprop ro.product.model');

    expect(output).toBe(`${model}\n`);
    expect(target.violations).toEqual([]);
  });

  test('pushes a file without a violation', async () => {
    const { adb, target } = await connectClient(id);

    await pushFile(adb, '/data/local/tmp/a.bin', new Uint8Array(2_500_000).fill(0x61));

    expect(target.getPhone().state.files['/data/local/tmp/a.bin']).toMatchObject({
      sizeBytes: 2_500_000,
      head: expect.stringMatching(/^a+$/),
    });
    expect(target.violations).toEqual([]);
  });
});

test('prompts again after "allow once"', async () => {
  const { bus, target, connection } = await openTarget('pixel');
  const client = connectReferenceClient(connection, key);
  await jest.advanceTimersByTimeAsync(0);
  target.adbPrompt.answerPrompt('allowOnce');
  await client;
  bus.detachTarget('pixel');
  bus.attachTarget('pixel');

  const secondClient = connectReferenceClient(await openConnection(bus, 'pixel'), key);

  expect(await isPendingAfter(secondClient)).toBe(true);
  expect(target.adbPrompt.getShownCount()).toBe(2);
});

test('connects despite stale packets', async () => {
  const { adb } = await connectClient('pixel', { hasStalePackets: true });

  expect(await adb.getProp('ro.product.device')).toBe('cheetah');
});

test.each<TargetId>(['samsung', 'samsungSecondConfiguration'])('connects to %s', async (id) => {
  const { adb } = await connectClient(id);

  expect(await adb.getProp('ro.product.manufacturer')).toBe('samsung');
});

test('shell v2 separates stdout, stderr and the exit code', async () => {
  const { adb } = await connectClient('pixel');

  expect(await runShellV2(adb, 'echo out; missing-tool')).toEqual({
    stdout: 'out\n',
    stderr: expect.stringContaining('missing-tool'),
    exitCode: 127,
  });
});

test('output that is split inside characters arrives intact', async () => {
  const { adb } = await connectClient('pixel', { outputChunkSizes: [1, 3, 2] });

  expect(await runShellV2(adb, 'echo größe 📱')).toMatchObject({ stdout: 'größe 📱\n' });
});

test('output larger than the output buffer arrives complete', async () => {
  const { adb, target } = await connectClient('pixel');
  const stdout = 'x'.repeat(3_000_000);
  target.getPhone().scriptReply('dump', { exitCode: 0, stdout });

  expect(await runShellV2(adb, 'dump')).toEqual({ stdout, stderr: '', exitCode: 0 });
});

test('a second stream completes while the first is running', async () => {
  const { adb } = await connectClient('pixel');
  const sleep = adb.subprocess.noneProtocol.spawnWaitText('sleep 100');

  expect(await runShellV2(adb, 'echo second')).toMatchObject({ stdout: 'second\n' });
  expect(await isPendingAfter(sleep)).toBe(true);
});

test('the legacy shell of Android 6 merges stderr and uses CRLF', async () => {
  const { adb } = await connectClient('android6');

  const output = await adb.createSocketAndWait('shell:echo out; missing-tool');

  expect(output).toMatch(/^out\r\n.*missing-tool.*\r\n$/);
});

test('Android 6 refuses shell v2', async () => {
  const { adb } = await connectClient('android6');

  await expect(adb.createSocket('shell,v2,raw:id')).rejects.toThrow('Socket open failed');
});

test('STAT reports the size of a pushed file', async () => {
  const { adb } = await connectClient('pixel');
  await pushFile(adb, '/sdcard/a.bin', new Uint8Array(1234));

  expect((await (await adb.sync()).lstat('/sdcard/a.bin')).size).toBe(1234n);
});

test('a push to a protected directory fails', async () => {
  const { adb } = await connectClient('pixel');

  await expect(pushFile(adb, '/system/a', new Uint8Array(10))).rejects.toThrow('Permission denied');
});

test('a push that fills the storage fails and leaves no file', async () => {
  const { adb, target } = await connectClient('pixel');
  const { state } = target.getPhone();
  state.storageCapacityBytes = 100_000;

  await expect(pushFile(adb, '/sdcard/a', new Uint8Array(200_000))).rejects.toThrow('No space');
  expect(state.files).toEqual({});
});

test.each<[TargetId, string, string]>([
  ['pixel', 'reboot:', 'android'],
  ['pixel', 'reboot:bootloader', 'bootloader'],
  ['pixel', 'reboot:fastboot', 'fastbootd'],
  ['pixel', 'reboot:sideload', 'sideload'],
  ['pixel', 'shell:reboot recovery', 'recovery'],
  ['android6', 'reboot:fastboot', 'bootloader'],
  ['samsung', 'reboot:bootloader', 'download'],
])('%s re-attaches after %s in mode %s', async (id, serviceName, expectedMode) => {
  const { adb, target } = await connectClient(id);
  const previousDeviceName = target.getDeviceName();

  await adb.createSocket(serviceName);
  await jest.advanceTimersByTimeAsync(REBOOT_DURATION_MS);

  expect(target.getState().mode).toBe(expectedMode);
  expect([null, previousDeviceName]).not.toContain(target.getDeviceName());
});

test('recovery has no shell', async () => {
  const { adb } = await connectClient('pixel', { mode: 'recovery' });

  await expect(adb.createSocket('shell:id')).rejects.toThrow('Socket open failed');
});

test.each<[Partial<TargetState>, string]>([
  [{ isOemUnlockAllowed: true }, '1'],
  [{ isOemUnlockAllowed: false }, '0'],
  [{ hasOemUnlockProperty: false }, ''],
])('with %j, sys.oem_unlock_allowed is "%s"', async (changes, expectedValue) => {
  const { adb, target } = await connectClient('pixel');

  target.updateState(changes);

  expect(await adb.getProp('sys.oem_unlock_allowed')).toBe(expectedValue);
});
