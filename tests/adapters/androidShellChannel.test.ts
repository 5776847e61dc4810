import { EventEmitter } from 'node:events';

import { createAndroidShellChannel } from '@/adapters/androidShellChannel';
import type { OutputChunk } from '@/domain/commands/shellResult';

import type {
  CommandOptions,
  CommandResult,
  ShellChannelModule,
} from '../../modules/shell-channel/ShellChannelModule';

interface StartedCommand {
  commandId: number;
  options: CommandOptions;
  resolve: (result: CommandResult) => void;
  reject: (error: Error) => void;
}

const EXITED = { termination: 'exited', exitCode: 0, stdout: 'done', stderr: '' } as const;
const FIRST_CHUNK: OutputChunk = { stream: 'stdout', text: 'first' };
const LAST_CHUNK: OutputChunk = { stream: 'stderr', text: 'last' };

function createTestContext() {
  const events = new EventEmitter();
  const commands: StartedCommand[] = [];
  const nativeModule = {
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    runCommand: (commandId, options) =>
      new Promise((resolve, reject) => commands.push({ commandId, options, resolve, reject })),
    abortCommand: jest.fn(),
    acknowledgeOutput: jest.fn(),
  } as Partial<ShellChannelModule> as ShellChannelModule;
  const getCommand = (index: number) => commands[index] as StartedCommand;
  const shellChannel = createAndroidShellChannel(nativeModule);
  return { shellChannel, nativeModule, events, commands, getCommand };
}

test('resolves the native result without its remaining chunks', async () => {
  const { shellChannel, getCommand } = createTestContext();
  const result = shellChannel.runCommand('root', 'id', { timeoutMs: null });

  getCommand(0).resolve({ ...EXITED, remainingChunks: [] });

  expect(await result).toEqual(EXITED);
});

test('requests streaming only for a command with an output listener', () => {
  const { shellChannel, commands } = createTestContext();

  void shellChannel.runCommand('root', 'id', { timeoutMs: null });
  void shellChannel.runCommand('root', 'id', { timeoutMs: null, onOutput: jest.fn() });

  expect(commands.map(({ options }) => options.streamsOutput)).toEqual([false, true]);
});

test('routes output to the command that produced it', () => {
  const { shellChannel, events, getCommand } = createTestContext();
  const [onFirstOutput, onSecondOutput] = [jest.fn(), jest.fn()];
  void shellChannel.runCommand('shizuku', 'a', { timeoutMs: null, onOutput: onFirstOutput });
  void shellChannel.runCommand('shizuku', 'b', { timeoutMs: null, onOutput: onSecondOutput });

  events.emit('onCommandOutput', { commandId: getCommand(1).commandId, chunks: [FIRST_CHUNK] });

  expect(onFirstOutput).not.toHaveBeenCalled();
  expect(onSecondOutput.mock.calls).toEqual([[FIRST_CHUNK]]);
});

test('delivers the remaining chunks after the streamed ones', async () => {
  const { shellChannel, events, getCommand } = createTestContext();
  const onOutput = jest.fn();
  const result = shellChannel.runCommand('shizuku', 'a', { timeoutMs: null, onOutput });

  events.emit('onCommandOutput', { commandId: getCommand(0).commandId, chunks: [FIRST_CHUNK] });
  getCommand(0).resolve({ ...EXITED, remainingChunks: [LAST_CHUNK] });
  await result;

  expect(onOutput.mock.calls).toEqual([[FIRST_CHUNK], [LAST_CHUNK]]);
});

test('acknowledges output even when the listener throws', () => {
  const { shellChannel, nativeModule, events, getCommand } = createTestContext();
  const onOutput = () => {
    throw new Error('Listener failed');
  };
  void shellChannel.runCommand('shizuku', 'a', { timeoutMs: null, onOutput });
  const { commandId } = getCommand(0);

  expect(() => events.emit('onCommandOutput', { commandId, chunks: [FIRST_CHUNK] })).toThrow();

  expect(nativeModule.acknowledgeOutput).toHaveBeenCalledWith(commandId);
});

test('aborts the native command when the signal fires', () => {
  const { shellChannel, nativeModule, getCommand } = createTestContext();
  const controller = new AbortController();
  void shellChannel.runCommand('root', 'logcat', { timeoutMs: null, signal: controller.signal });

  controller.abort();

  expect(nativeModule.abortCommand).toHaveBeenCalledWith(getCommand(0).commandId);
});

test('starts no command whose signal is already aborted', async () => {
  const { shellChannel, commands } = createTestContext();
  const controller = new AbortController();
  controller.abort();

  const result = await shellChannel.runCommand('root', 'reboot', {
    timeoutMs: null,
    signal: controller.signal,
  });

  expect(result.termination).toBe('aborted');
  expect(commands).toEqual([]);
});

test('removes its listeners when the native call rejects', async () => {
  const { shellChannel, nativeModule, events, getCommand } = createTestContext();
  const controller = new AbortController();
  const result = shellChannel.runCommand('root', 'a', { timeoutMs: 1, signal: controller.signal });

  getCommand(0).reject(new Error('Native failure'));
  await expect(result).rejects.toThrow('Native failure');
  controller.abort();

  expect(events.eventNames()).toEqual([]);
  expect(nativeModule.abortCommand).not.toHaveBeenCalled();
});

test('passes the source and the idle timeout of an upload', () => {
  const { shellChannel, getCommand } = createTestContext();

  void shellChannel.uploadFile('root', 'cat', 'file:///app.apk', { idleTimeoutMs: 30_000 });

  expect(getCommand(0).options).toMatchObject({ inputUri: 'file:///app.apk', timeoutMs: 30_000 });
});

test('reports only the progress of its own upload', () => {
  const { shellChannel, events, getCommand } = createTestContext();
  const onProgress = jest.fn();
  void shellChannel.uploadFile('root', 'cat', 'file:///app.apk', { idleTimeoutMs: 1, onProgress });
  const { commandId } = getCommand(0);

  events.emit('onUploadProgress', { commandId: commandId + 1, sentBytes: 1 });
  events.emit('onUploadProgress', { commandId, sentBytes: 2 });

  expect(onProgress.mock.calls).toEqual([[2]]);
});

test('reports privilege changes until the listener unsubscribes', () => {
  const { shellChannel, events } = createTestContext();
  const listener = jest.fn();
  const unsubscribe = shellChannel.subscribeToPrivilegeChanges(listener);

  events.emit('onPrivilegeChange');
  unsubscribe();
  events.emit('onPrivilegeChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
