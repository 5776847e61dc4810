import { MAX_COMMAND_BYTES } from '@/domain/console/commandInput';
import { searchVariables } from '@/domain/console/variableSearch';
import { createConsoleSession, FLUSH_INTERVAL_MS } from '@/services/console/consoleSession';
import { createServices } from '@/services/createServices';
import { MAX_RECENT_COMMAND_COUNT } from '@/stores/recentCommandStore';

import { connectTarget, createOtgContext } from '../../support/otgContext';
import { listHistory } from '../../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openConsole(targetId: 'pixel' | 'android6' = 'pixel') {
  const context = createOtgContext();
  const target = await connectTarget(context, targetId);
  const { adbService, consoleService } = context.services;
  const { shell } = adbService.getTargetDevice(target.profile.serial);
  const session = consoleService.getSession(shell);
  const getLines = () => session.store.getState().scrollback.lines;
  return { ...context, consoleService, target, targetShell: shell, session, getLines };
}

test('shows stdout, stderr and a nonzero exit code', async () => {
  const { session, getLines } = await openConsole();

  await session.runCommand('echo out; echo err >&2; exit 3');

  expect(getLines()).toMatchObject([
    { kind: 'command' },
    { kind: 'stdout', text: 'out' },
    { kind: 'stderr', text: 'err' },
    { kind: 'result', termination: 'exited', exitCode: 3 },
  ]);
});

test('a command of the maximum length fits the payload of Android 6', async () => {
  const { session, getLines } = await openConsole('android6');

  await session.runCommand('true '.padEnd(MAX_COMMAND_BYTES, 'x'));

  expect(getLines().at(-1)).toMatchObject({ termination: 'exited', exitCode: null });
});

test('endless output streams, and ends as timeout after 30 s', async () => {
  const { session, getLines, services } = await openConsole();

  void session.runCommand('logcat');
  await jest.advanceTimersByTimeAsync(29_900);
  expect(getLines().at(-1)).toMatchObject({ kind: 'stdout' });
  await jest.advanceTimersByTimeAsync(100);

  expect(getLines().at(-1)).toMatchObject({ termination: 'timeout' });
  expect(listHistory(services)).toMatchObject([{ command: 'logcat', status: 'timeout' }]);
});

test('many chunks within one interval change the store once', async () => {
  const { services, shell } = createOtgContext();
  const runCommand = jest.fn().mockReturnValue(new Promise(jest.fn()));
  const { executor, consoleService } = services;
  const session = createConsoleSession(
    { ...shell, runCommand },
    executor,
    consoleService.recentCommandStore,
  );
  void session.runCommand('yes');
  await jest.advanceTimersByTimeAsync(0);
  const onChange = jest.fn();
  session.store.subscribe(onChange);

  const [, { onOutput }] = runCommand.mock.calls[0];
  for (let index = 0; index < 1_000; index += 1) onOutput({ stream: 'stdout', text: 'y\n' });
  await jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('ignores a second command while one runs', async () => {
  const { session, services } = await openConsole();

  void session.runCommand('sleep 5');
  await session.runCommand('id');

  expect(listHistory(services)).toMatchObject([{ command: 'sleep 5' }]);
});

test('a detach ends the running command as disconnected', async () => {
  const { session, getLines, usb } = await openConsole();
  const command = session.runCommand('logcat');
  await jest.advanceTimersByTimeAsync(500);

  usb.detachTarget('pixel');
  await command;

  expect(getLines().at(-1)).toMatchObject({ termination: 'disconnected' });
});

test('a command that cannot start shows the reason', async () => {
  const { session, getLines, usb } = await openConsole();
  usb.detachTarget('pixel');

  await session.runCommand('id');

  expect(getLines().at(-1)).toMatchObject({ kind: 'failure', reason: 'targetDisconnected' });
});

test('the console of this phone does not hold the output of a second phone', async () => {
  const { session, consoleService, shell } = await openConsole();

  await session.runCommand('id');

  expect(consoleService.getSession(shell).store.getState().scrollback.lines).toEqual([]);
});

test('recent commands survive a restart, newest first and without duplicates', async () => {
  const { session, ports } = await openConsole();

  for (const command of ['id', 'pwd', 'id']) await session.runCommand(command);

  const { recentCommandStore } = createServices(ports).consoleService;
  expect(recentCommandStore.getState().commands).toEqual(['id', 'pwd']);
});

test('recent commands are limited in number', () => {
  const { recentCommandStore } = createOtgContext().services.consoleService;

  for (let index = 0; index < 40; index += 1) recentCommandStore.addCommand(`echo ${index}`);

  expect(recentCommandStore.getState().commands).toHaveLength(MAX_RECENT_COMMAND_COUNT);
});

test('a search matches every word in the name or the value, in any letter case', async () => {
  const { consoleService, targetShell } = await openConsole();

  const properties = await consoleService.readProperties(targetShell);

  expect(searchVariables(properties, ' PIXEL model ')).toMatchObject([
    { name: 'ro.product.model', value: 'Pixel 7 Pro' },
  ]);
});
