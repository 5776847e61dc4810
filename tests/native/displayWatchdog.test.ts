import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  buildCancelWatchdogCommand,
  buildGuardedDisplayCommand,
  buildRevertDisplayCommand,
} from '@/domain/commands/displayCommands';

import { createAndroidBinDirectory } from './androidShell';

const DELAY_SECONDS = 2;
const PREVIOUS = { size: null, density: 480 };
const REQUESTED = { size: { width: 720, height: 1600 }, density: 280 };
const APPLY_CALLS = ['size 720x1600', 'density 280'];
const REVERT_CALLS = ['size reset', 'density 480'];

let binDirectory: string;
let markerPath: string;
let guardedCommand: string;

beforeEach(() => {
  binDirectory = createAndroidBinDirectory();
  markerPath = path.join(binDirectory, 'revert marker');
  guardedCommand = buildGuardedDisplayCommand({
    markerPath,
    previous: PREVIOUS,
    requested: REQUESTED,
    delaySeconds: DELAY_SECONDS,
  });
  const wmScript = `#!${binDirectory}/sh\necho "$*" >> ${binDirectory}/wm.log\n`;
  writeFileSync(path.join(binDirectory, 'wm'), wmScript, { mode: 0o755 });
  writeFileSync(path.join(binDirectory, 'wm.log'), '');
});

afterEach(() => rmSync(binDirectory, { recursive: true }));

function getShellOptions() {
  return { env: { ...process.env, PATH: binDirectory } };
}

/** Returns the exit code after the shell has exited and every process has closed its pipes. */
function runShell(command: string): number | null {
  return spawnSync('sh', ['-c', command], getShellOptions()).status;
}

function readWmCalls(): string[] {
  return readFileSync(path.join(binDirectory, 'wm.log'), 'utf8').split('\n').slice(0, -1);
}

async function waitForWmCallCount(callCount: number): Promise<void> {
  const deadline = Date.now() + 20_000;
  while (readWmCalls().length < callCount && Date.now() < deadline) await sleep(20);
}

function waitPastWatchdogDelay(): Promise<void> {
  return sleep((DELAY_SECONDS + 1) * 1000);
}

test('applies the change and closes its pipes while the watchdog still waits', () => {
  expect(runShell(guardedCommand)).toBe(0);

  expect(readWmCalls()).toEqual(APPLY_CALLS);
  expect(existsSync(markerPath)).toBe(true);
});

test('restores the previous overrides when the change is not confirmed', async () => {
  runShell(guardedCommand);

  await waitForWmCallCount(4);

  expect(readWmCalls()).toEqual([...APPLY_CALLS, ...REVERT_CALLS]);
});

test('restores the previous overrides after its parent shell is killed', async () => {
  const shell = spawn('sh', ['-c', `${guardedCommand}\nread -r _`], getShellOptions());
  await waitForWmCallCount(2);

  shell.kill('SIGKILL');
  await once(shell, 'exit');
  await waitForWmCallCount(4);

  expect(shell.signalCode).toBe('SIGKILL');
  expect(readWmCalls()).toEqual([...APPLY_CALLS, ...REVERT_CALLS]);
});

test('keeps the change when the watchdog is cancelled in time', async () => {
  runShell(guardedCommand);

  expect(runShell(buildCancelWatchdogCommand(markerPath))).toBe(0);
  await waitPastWatchdogDelay();

  expect(readWmCalls()).toEqual(APPLY_CALLS);
});

test('a cancellation exits 1 after the watchdog has reverted', async () => {
  runShell(guardedCommand);
  await waitForWmCallCount(4);

  expect(runShell(buildCancelWatchdogCommand(markerPath))).toBe(1);
});

test('the watchdog does not repeat a revert that the app has made', async () => {
  runShell(guardedCommand);

  expect(runShell(buildRevertDisplayCommand(markerPath, PREVIOUS))).toBe(0);
  await waitPastWatchdogDelay();

  expect(readWmCalls()).toEqual([...APPLY_CALLS, ...REVERT_CALLS]);
});

test('changes nothing when the marker cannot be created', () => {
  const command = buildGuardedDisplayCommand({
    markerPath: path.join(binDirectory, 'missing', 'marker'),
    previous: PREVIOUS,
    requested: REQUESTED,
    delaySeconds: DELAY_SECONDS,
  });

  expect(runShell(command)).toBe(1);
  expect(readWmCalls()).toEqual([]);
});
