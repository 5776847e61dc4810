import * as fc from 'fast-check';

import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';
import {
  connectFastboot,
  LATE_RESPONSE_TIMEOUT_MS,
  STALE_RESPONSE_WINDOW_MS,
} from '@/protocols/fastboot/fastbootConnection';
import {
  GET_UNLOCK_ABILITY_COMMAND,
  parseUnlockAbility,
  readLockState,
} from '@/protocols/fastboot/lockState';
import { isUnknownCommandReply } from '@/protocols/fastboot/reply';
import { GET_ALL_VARIABLES_COMMAND } from '@/protocols/fastboot/variables';

import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../dev/usb/targetState';
import { isPendingAfter, settleWithin } from './support/fakeTime';
import { attachTarget, claimInterface } from './support/simulatedTarget';

const TIMEOUT_MS = 1000;

async function connectBootloader(id: TargetId, state: Partial<TargetState> = {}) {
  const mode = id === 'fastbootd' ? 'fastbootd' : 'bootloader';
  const { bus, target, connection } = await attachTarget(id, { mode, ...state });
  const fastboot = connectFastboot(connection);
  await jest.advanceTimersByTimeAsync(STALE_RESPONSE_WINDOW_MS);
  const sendCommand = (command: string) => fastboot.sendCommand(command, { timeoutMs: TIMEOUT_MS });
  return { bus, target, fastboot, sendCommand };
}

beforeEach(() => jest.useFakeTimers());

describe.each<TargetId>(['pixel', 'qualcomm', 'mediatek', 'android6', 'fastbootd'])('%s', (id) => {
  test('lists its variables', async () => {
    const { target, sendCommand } = await connectBootloader(id);

    const { infoLines } = await sendCommand(GET_ALL_VARIABLES_COMMAND);

    expect(parseFastbootVariables(infoLines).get('serialno')).toBe(target.profile.serial);
  });

  test.each([
    [false, 'locked'],
    [true, 'unlocked'],
  ])('with isUnlocked %s reads as %s', async (isUnlocked, expectedState) => {
    const { sendCommand } = await connectBootloader(id, { isUnlocked });

    expect(await readLockState(sendCommand)).toBe(expectedState);
  });

  test('answers an unknown command with a FAIL that is recognized', async () => {
    const { sendCommand } = await connectBootloader(id);

    expect(isUnknownCommandReply(await sendCommand('oem missing'))).toBe(true);
  });

  test('receives concurrent commands without a violated wire rule', async () => {
    const { target, sendCommand } = await connectBootloader(id);

    await Promise.all([GET_ALL_VARIABLES_COMMAND, 'getvar:product'].map(sendCommand));

    expect(target.violations).toEqual([]);
  });
});

describe.each<TargetId>(['pixel', 'qualcomm', 'mediatek'])('the unlock ability of %s', (id) => {
  test.each([
    [true, 'allowed'],
    [false, 'notAllowed'],
  ])('with isOemUnlockAllowed %s reads as %s', async (isOemUnlockAllowed, expectedAbility) => {
    const { sendCommand } = await connectBootloader(id, { isOemUnlockAllowed });

    expect(parseUnlockAbility(await sendCommand(GET_UNLOCK_ABILITY_COMMAND))).toBe(expectedAbility);
  });
});

test('collects INFO and TEXT, cut at NUL, until the final response', async () => {
  const responses = ['INFOone\0junk', 'TEXTa\0', 'INFOtwo', 'TEXTb\0', 'FAILreason'];
  const { sendCommand } = await connectBootloader('pixel', {
    scriptedFastbootReplies: { 'oem test': responses },
  });

  expect(await sendCommand('oem test')).toEqual({
    status: 'fail',
    message: 'reason',
    infoLines: ['one', 'two'],
    wasSent: true,
    text: 'ab',
  });
});

test('reports DATA and closes the connection, because no data follows', async () => {
  const { fastboot, sendCommand } = await connectBootloader('pixel', {
    scriptedFastbootReplies: { 'oem test': ['DATA00001000'] },
  });

  expect(await sendCommand('oem test')).toMatchObject({ status: 'data', message: '00001000' });
  expect((await fastboot.closed).kind).toBe('unsupported');
});

test.each(['', 'a'.repeat(65), 'getvar:é', 'reboot\n'])(
  'rejects the command %j',
  async (command) => {
    const { sendCommand } = await connectBootloader('pixel');

    await expect(sendCommand(command)).rejects.toThrow(RangeError);
  },
);

describe('while a bootloader blocks for a key press', () => {
  async function startBlockingCommand(timeoutMs: number | null) {
    const context = await connectBootloader('mediatek', { lockPromptTimeoutMs: 3_600_000 });
    const controller = new AbortController();
    const { signal } = controller;
    const reply = context.fastboot.sendCommand('flashing unlock', { timeoutMs, signal });
    await jest.advanceTimersByTimeAsync(0);
    return { ...context, controller, reply };
  }

  test('a command without a timeout keeps waiting', async () => {
    const { reply } = await startBlockingCommand(null);

    expect(await isPendingAfter(600_000, reply)).toBe(true);
  });

  test('the late response after a timeout does not answer the next command', async () => {
    const { target, reply, sendCommand } = await startBlockingCommand(TIMEOUT_MS);
    expect((await settleWithin(TIMEOUT_MS, reply)).status).toBe('timeout');

    const nextReply = sendCommand('getvar:product');
    target.lockPrompt.answerPrompt('decline');

    expect((await nextReply).infoLines).toEqual(['product: penangf']);
  });

  test('the late response after an abort does not answer the next command', async () => {
    const { target, controller, reply, sendCommand } = await startBlockingCommand(null);
    controller.abort();
    expect((await reply).status).toBe('aborted');

    const nextReply = sendCommand('getvar:product');
    target.lockPrompt.answerPrompt('decline');

    expect((await nextReply).infoLines).toEqual(['product: penangf']);
  });

  test('the unread response does not answer a command of the next connection', async () => {
    const { bus, target, fastboot } = await startBlockingCommand(null);
    await fastboot.closeConnection();
    target.lockPrompt.answerPrompt('decline');

    const nextFastboot = connectFastboot(await claimInterface(bus, 'mediatek'));
    const nextReply = nextFastboot.sendCommand('getvar:product', { timeoutMs: TIMEOUT_MS });

    const { infoLines } = await settleWithin(STALE_RESPONSE_WINDOW_MS, nextReply);
    expect(infoLines).toEqual(['product: penangf']);
  });

  test('a queued command that times out is never sent', async () => {
    const { target, sendCommand } = await startBlockingCommand(null);
    await settleWithin(TIMEOUT_MS, sendCommand('flashing lock'));

    target.lockPrompt.answerPrompt('confirm');
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(target.fastbootCommands).toEqual(['flashing unlock']);
  });
});

describe.each([
  ['silent', 'timeout', 'timeout'],
  ['malformedPacket', 'disconnected', 'malformed'],
  ['oversizedPacket', 'disconnected', 'malformed'],
  ['detachBeforeReply', 'disconnected', 'disconnected'],
] as const)('the fault %s', (fault, expectedStatus, expectedKind) => {
  test(`ends the command as ${expectedStatus}`, async () => {
    const { sendCommand } = await connectBootloader('pixel', { fault });

    const reply = await settleWithin(TIMEOUT_MS, sendCommand('getvar:product'));

    expect(reply.status).toBe(expectedStatus);
  });

  test(`releases the interface as ${expectedKind}`, async () => {
    const { target, fastboot, sendCommand } = await connectBootloader('pixel', { fault });
    void sendCommand('getvar:product');

    const { kind } = await settleWithin(TIMEOUT_MS + LATE_RESPONSE_TIMEOUT_MS, fastboot.closed);

    expect([kind, target.isInterfaceClaimed()]).toEqual([expectedKind, false]);
  });
});

test('notices a detach between commands', async () => {
  const { bus, fastboot } = await connectBootloader('pixel');

  bus.detachTarget('pixel');

  expect((await settleWithin(0, fastboot.closed)).kind).toBe('disconnected');
});

test('a detach at any transfer ends every command and repeats none', async () => {
  const commands = [GET_ALL_VARIABLES_COMMAND, 'flashing unlock', 'getvar:unlocked'];

  await fc.assert(
    fc.asyncProperty(fc.nat(50), async (detachAfterTransferCount) => {
      const { target, sendCommand } = await connectBootloader('qualcomm', {
        detachAfterTransferCount,
      });

      await settleWithin(0, Promise.all(commands.map(sendCommand)));

      expect(target.fastbootCommands).toEqual(commands.slice(0, target.fastbootCommands.length));
    }),
  );
});

test('sends nothing when the signal is already aborted', async () => {
  const { target, fastboot } = await connectBootloader('pixel');
  const controller = new AbortController();
  controller.abort();
  const options = { timeoutMs: null, signal: controller.signal };

  await settleWithin(0, fastboot.sendCommand('flashing unlock', options));

  expect(target.fastbootCommands).toEqual([]);
});
