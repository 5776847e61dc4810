import * as fc from 'fast-check';

import { quoteShellArgument } from '@/domain/commands/commandLine';

import { createSimulatedPhone, type SimulatedPhone } from '../../dev/phone/simulatedPhone';
import { runCommand } from './runCommand';

let phone: SimulatedPhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createSimulatedPhone({ profile: 'pixel8' });
});

test.each([
  [`echo 'a  b' "c  d" e\\ f`, 'a  b c  d e f\n', 0],
  ['echo a; echo b\necho c # comment', 'a\nb\nc\n', 0],
  ['false && echo a || echo b', 'b\n', 0],
  ['(exit 3); echo $?', '3\n', 0],
  ['{ echo a; exit 4; }; echo b', 'a\n', 4],
  ['getprop | grep -i PRODUCT.MODEL', '[ro.product.model]: [Pixel 8]\n', 0],
  ['echo a >/sdcard/f; echo b >>/sdcard/f; cat </sdcard/f', 'a\nb\n', 0],
  ['touch /sdcard/a.1 /sdcard/b.1; rm /sdcard/a*; ls /sdcard', 'Download\nb.1\n', 0],
  ['rm /sdcard/absent 2>&1', 'rm: /sdcard/absent: No such file or directory\n', 1],
  ['(exec >/dev/null; echo a); echo b', 'b\n', 0],
])('%j prints %j and exits %i', async (command, stdout, exitCode) => {
  expect(await runCommand(phone, command)).toEqual({ stdout, stderr: '', exitCode });
});

test.each([
  ['constructor', 'constructor: inaccessible or not found', 127],
  ["echo 'a", 'no closing quote', 1],
  ['echo a; echo (b)', "unexpected '('", 1],
  ['echo a >/system/f', '/system/f: Permission denied', 1],
])('%j fails with %j and exits %i', async (command, message, exitCode) => {
  const stderr = expect.stringContaining(message);

  expect(await runCommand(phone, command)).toEqual({ stdout: '', stderr, exitCode });
});

test('a quoted argument reaches the command unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string(), async (value) => {
      await runCommand(phone, `settings put global key ${quoteShellArgument(value)}`);

      expect(phone.state.settings.key).toBe(value);
    }),
  );
});

test('an endless producer ends when its reader exits', async () => {
  const result = runCommand(phone, 'yes | head -n 2');
  await jest.advanceTimersByTimeAsync(100);

  expect(await result).toMatchObject({ stdout: 'y\ny\n', exitCode: 0 });
});

test.each(['yes', 'logcat', 'sleep 60'])(
  'an abort kills %j and leaves no timer',
  async (command) => {
    const controller = new AbortController();
    const result = runCommand(phone, command, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();

    expect((await result).exitCode).toBe(137);
    expect(jest.getTimerCount()).toBe(0);
  },
);

test('a command waits for its writer', async () => {
  const writeStdout = jest.fn(() => new Promise<void>(() => undefined));

  void runCommand(phone, 'yes', { writeStdout });
  await jest.advanceTimersByTimeAsync(1000);

  expect(writeStdout).toHaveBeenCalledTimes(1);
});

test('a file keeps its size and only its first 4 KiB', () => {
  const writer = phone.openFileWriter('/data/local/tmp/large');
  const chunk = new Uint8Array(1024 * 1024).fill(0x61);

  for (let index = 0; index < 64; index += 1) writer.writeBytes(chunk);

  expect(phone.state.files['/data/local/tmp/large']).toEqual({
    sizeBytes: 64 * 1024 * 1024,
    head: 'a'.repeat(4096),
  });
});

test('a scripted reply answers only the next matching command', async () => {
  phone.scriptReply('id', { exitCode: 9 });

  const exitCodes: number[] = [];
  for (const command of ['true', 'id', 'id']) {
    exitCodes.push((await runCommand(phone, command)).exitCode);
  }

  expect(exitCodes).toEqual([0, 9, 0]);
});

test.each([
  ['refuse', 255],
  ['nonzeroExit', 1],
] as const)('fault mode %s exits %i without an effect', async (faultMode, exitCode) => {
  phone.state.faultMode = faultMode;

  expect(await runCommand(phone, 'wm density 400')).toMatchObject({ exitCode });
  expect(phone.state.display.densityOverride).toBeNull();
});

test('fault mode hang lasts until the abort', async () => {
  phone.state.faultMode = 'hang';
  const controller = new AbortController();
  const result = runCommand(phone, 'id', { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(60_000);

  controller.abort();

  expect(await result).toEqual({ exitCode: 137, stdout: '', stderr: '' });
});
