import { MAX_CAPTURED_OUTPUT_BYTES } from '@/domain/commands/shellResult';

import { createSimulator } from '../../dev/createSimulator';
import { createMemoryStorage } from '../../dev/ports/memoryStorage';

const OPTIONS = { timeoutMs: 30_000 };

beforeEach(() => jest.useFakeTimers());

test('a command completes without a timer advance, and leaves no timer', async () => {
  const { shellChannel } = createSimulator({ scenario: 'shizuku' }).ports;

  const result = await shellChannel.runCommand('shizuku', 'id -u', OPTIONS);

  expect(result).toEqual({ termination: 'exited', exitCode: 0, stdout: '2000\n', stderr: '' });
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['shizuku', 'root'] as const)('an absent %s channel is disconnected', async (channel) => {
  const { shellChannel } = createSimulator({ scenario: 'fresh' }).ports;

  expect((await shellChannel.runCommand(channel, 'id', OPTIONS)).termination).toBe('disconnected');
});

test('endless output ends as a timeout with a bounded capture', async () => {
  const { shellChannel } = createSimulator({ scenario: 'shizuku' }).ports;

  const pendingResult = shellChannel.runCommand('shizuku', 'yes', OPTIONS);
  await jest.advanceTimersByTimeAsync(30_000);

  const { termination, stdout } = await pendingResult;
  expect([termination, stdout.length]).toEqual(['timeout', MAX_CAPTURED_OUTPUT_BYTES]);
});

test('stopping Shizuku disconnects a running command', async () => {
  const { ports, access } = createSimulator({ scenario: 'shizuku' });
  const result = ports.shellChannel.runCommand('shizuku', 'echo a; sleep 5', OPTIONS);
  await jest.advanceTimersByTimeAsync(1000);

  access.stopShizuku();

  expect(await result).toMatchObject({
    termination: 'disconnected',
    exitCode: null,
    stdout: 'a\n',
  });
});

test.each([
  [2000, false],
  [0, true],
])('after a reboot, Shizuku started as uid %i is running: %s', async (uid, shizukuRunning) => {
  const { ports, access } = createSimulator({ scenario: 'shizuku' });
  access.startShizuku(uid);

  await ports.shellChannel.runCommand('shizuku', 'reboot', OPTIONS);

  expect(await ports.shellChannel.getShizukuStatus()).toMatchObject({ shizukuRunning });
});

test('the answer to the Shizuku prompt reaches the listener', async () => {
  const { ports, access } = createSimulator({ scenario: 'shizuku' });
  access.setShizukuPermission('notGranted');
  await ports.shellChannel.requestShizukuPermission();
  const change = new Promise<void>(ports.shellChannel.subscribeToPrivilegeChanges);

  access.shizukuPrompt.answerPrompt('granted');
  await change;

  expect(await ports.shellChannel.getShizukuStatus()).toMatchObject({ shizukuGranted: true });
});

test('a denied root prompt resolves as disconnected', async () => {
  const { ports, access } = createSimulator({ scenario: 'root' });
  access.setRootPolicy('prompt');
  access.rootPrompt.presetAnswer('denied');

  const result = await ports.shellChannel.runCommand('root', 'id', { timeoutMs: null });

  expect(result).toMatchObject({ termination: 'disconnected', stderr: 'Permission denied\n' });
});

test.each([
  ['fresh', false],
  ['secure-settings', true],
] as const)('a settings write in scenario %s resolves %s', async (scenario, isWritten) => {
  const { shellChannel } = createSimulator({ scenario }).ports;

  expect(await shellChannel.putGlobalSetting('private_dns_mode', 'off')).toBe(isWritten);
  expect(await shellChannel.getGlobalSetting('private_dns_mode')).toBe(isWritten ? 'off' : null);
});

test('stored state overrides the scenario', async () => {
  const storage = createMemoryStorage();
  createSimulator({ scenario: 'shizuku', storage }).access.stopShizuku();

  const { ports } = createSimulator({ scenario: 'shizuku', storage });

  expect(await ports.shellChannel.getShizukuStatus()).toMatchObject({
    shizukuInstalled: true,
    shizukuRunning: false,
  });
});
