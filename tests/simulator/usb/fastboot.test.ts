import type { UsbConnection } from '@/ports/usbTransport';

import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import { LOCK_PROMPT_DELAY_MS } from '../../../dev/usb/usbTarget';
import {
  getDevice,
  isPendingAfter,
  listViolatedRules,
  openTarget,
  REBOOT_DURATION_MS,
} from './usbTestSupport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the responses up to and including the final one. */
async function runCommand(connection: UsbConnection, command: string): Promise<string[]> {
  await connection.writeBulk(Buffer.from(command));
  const responses: string[] = [];
  do responses.push(Buffer.from(await connection.readBulk(256)).toString());
  while (responses.at(-1)?.startsWith('INFO'));
  return responses;
}

const openBootloader: typeof openTarget = (id, changes) =>
  openTarget(id, { mode: 'bootloader', ...changes });

describe('variables', () => {
  test.each<[TargetId, string]>([
    ['pixel', 'INFOslot-successful:a:yes'],
    ['qualcomm', 'INFOpartition-size:boot_a: 0xC000000'],
    ['mediatek', 'INFOimei: 001004417302856'],
    ['mediatek', 'INFOro.build.fingerprint[1]: 31-24/7c41e:user/release-keys'],
    ['fastbootd', 'INFOis-userspace:yes'],
  ])('getvar:all of %s contains %s', async (id, expectedResponse) => {
    const { connection } = await openTarget(id, id === 'pixel' ? { mode: 'bootloader' } : {});

    expect(await runCommand(connection, 'getvar:all')).toContain(expectedResponse);
  });

  test('the Motorola answers one variable through INFO', async () => {
    const { connection } = await openBootloader('mediatek');

    expect(await runCommand(connection, 'getvar:securestate')).toEqual([
      'INFOsecurestate: oem_locked',
      'OKAYDone!!',
    ]);
  });

  test('"getvar all" with a space is an unknown command', async () => {
    const { connection } = await openBootloader('pixel');

    expect(await runCommand(connection, 'getvar all')).toEqual(['FAILunknown command']);
  });
});

describe('lock state', () => {
  test('the Pixel replies before the confirmation and changes after it', async () => {
    const { target, connection } = await openBootloader('pixel');
    expect(await runCommand(connection, 'flashing unlock')).toEqual(['OKAY']);
    expect(await runCommand(connection, 'getvar:unlocked')).toEqual(['OKAYno']);

    target.lockPrompt.answerPrompt('confirm');

    expect(await runCommand(connection, 'getvar:unlocked')).toEqual(['OKAYyes']);
  });

  test('a declined prompt changes nothing', async () => {
    const { target, connection } = await openBootloader('pixel');
    await runCommand(connection, 'flashing unlock');

    target.lockPrompt.answerPrompt('decline');

    expect(target.getState().isUnlocked).toBe(false);
  });

  test('an automatic prompt confirms itself', async () => {
    const { target, connection } = await openBootloader('pixel', { promptMode: 'auto' });
    await runCommand(connection, 'flashing unlock');

    await jest.advanceTimersByTimeAsync(LOCK_PROMPT_DELAY_MS);

    expect(target.getState().isUnlocked).toBe(true);
  });

  test('Qualcomm detaches on confirmation and returns without ADB or fastboot', async () => {
    const { bus, target, connection } = await openBootloader('qualcomm');
    expect(await runCommand(connection, 'flashing unlock')).toEqual(['OKAY']);

    target.lockPrompt.answerPrompt('confirm');

    await expect(runCommand(connection, 'getvar:unlocked')).rejects.toThrow('detached');
    await jest.advanceTimersByTimeAsync(REBOOT_DURATION_MS);
    expect((await getDevice(bus, 'qualcomm')).configurations).toMatchObject([
      { interfaces: [{ interfaceClass: 0x06 }] },
    ]);
  });

  test('MediaTek blocks until the key press', async () => {
    const { target, connection } = await openBootloader('mediatek');
    const reply = runCommand(connection, 'flashing unlock');
    expect(await isPendingAfter(reply, 4_000)).toBe(true);

    target.lockPrompt.answerPrompt('confirm');

    expect(await reply).toContain('OKAY');
    expect(await runCommand(connection, 'getvar:unlocked')).toContain('INFOunlocked: yes');
  });

  test('MediaTek replies OKAY after a timeout and stays locked', async () => {
    const { target, connection } = await openBootloader('mediatek');
    const reply = runCommand(connection, 'flashing unlock');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await reply).toContain('OKAY');
    expect(target.getState().isUnlocked).toBe(false);
  });

  test('the old bootloader knows only oem unlock, and does not ask', async () => {
    const { connection } = await openBootloader('android6');
    expect(await runCommand(connection, 'flashing unlock')).toEqual(['FAILunknown command']);

    await runCommand(connection, 'oem unlock');

    expect(await runCommand(connection, 'oem device-info')).toContain(
      'INFO\tDevice unlocked: true',
    );
  });

  test('fastbootd has no flashing command', async () => {
    const { connection } = await openTarget('fastbootd');

    expect(await runCommand(connection, 'flashing unlock')).toEqual([
      'FAILUnrecognized command flashing unlock',
    ]);
  });

  test.each<[TargetId, string]>([
    ['pixel', 'FAILflashing unlock is not allowed'],
    ['qualcomm', 'FAILFlashing Unlock is not allowed\n'],
    ['mediatek', 'FAILProhibit unlock operation\n'],
  ])('%s refuses while OEM unlocking is off', async (id, expectedResponse) => {
    const { connection } = await openBootloader(id, { isOemUnlockAllowed: false });

    expect(await runCommand(connection, 'flashing unlock')).toEqual([expectedResponse]);
  });

  test('a custom ROM does not boot after locking', async () => {
    const changes = { isUnlocked: true, hasCustomRom: true };
    const { target, connection } = await openBootloader('pixel', changes);
    await runCommand(connection, 'flashing lock');
    target.lockPrompt.answerPrompt('confirm');

    await runCommand(connection, 'reboot');
    await jest.advanceTimersByTimeAsync(REBOOT_DURATION_MS);

    expect(target.getState().mode).toBe('bootloader');
  });
});

describe('commands', () => {
  test('reboot-bootloader leaves fastbootd', async () => {
    const { target, connection } = await openTarget('fastbootd');

    expect(await runCommand(connection, 'reboot-bootloader')).toEqual(['OKAY']);
    await jest.advanceTimersByTimeAsync(REBOOT_DURATION_MS);

    expect(target.getState().mode).toBe('bootloader');
  });

  test('a scripted reply replaces the handling of its command', async () => {
    const scriptedFastbootReplies = { 'flashing unlock': ['FAILToken Verify Failed'] };
    const { connection } = await openBootloader('qualcomm', { scriptedFastbootReplies });

    expect(await runCommand(connection, 'flashing unlock')).toEqual(['FAILToken Verify Failed']);
  });

  test('a scripted detach logs the command and sends no reply', async () => {
    const scriptedFastbootReplies = { 'flashing unlock': 'detach' as const };
    const { target, connection } = await openBootloader('pixel', { scriptedFastbootReplies });

    await expect(runCommand(connection, 'flashing unlock')).rejects.toThrow('detached');
    expect(target.fastbootCommands).toEqual(['flashing unlock']);
  });

  test.each([
    ['', 'unexpectedZeroLengthPacket'],
    ['getvar:product\0', 'invalidFastbootCommand'],
    ['x'.repeat(65), 'invalidFastbootCommand'],
  ])('command %j violates %s', async (command, expectedRule) => {
    const { target, connection } = await openBootloader('qualcomm');

    await runCommand(connection, command);

    expect(listViolatedRules(target)).toEqual([expectedRule]);
  });

  test('a command sent to a blocked bootloader gets the late reply', async () => {
    const { target, connection } = await openBootloader('mediatek');
    await connection.writeBulk(Buffer.from('flashing unlock'));
    const reply = runCommand(connection, 'getvar:product');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await reply).toEqual(['INFOStart unlock flow\n', 'OKAY']);
    expect(listViolatedRules(target)).toEqual(['commandBeforeReply']);
  });

  test('the oversized packet fault overflows a 256-byte read', async () => {
    const { connection } = await openBootloader('pixel', { fault: 'oversizedPacket' });

    await expect(runCommand(connection, 'getvar:product')).rejects.toThrow('overflow');
  });
});
