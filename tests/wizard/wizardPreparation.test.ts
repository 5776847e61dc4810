import { listAvailableActions } from '@/domain/wizard/availableActions';

import { listHistory } from '../support/testContext';
import { createDriver, listLockCommands, openWizard, REBOOT_MS, SETTLE_MS } from './wizardDriver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startReboot(changes = {}) {
  const wizard = await openWizard('pixel', changes);
  await wizard.dispatchEvent({ type: 'warningAccepted' });
  await wizard.dispatchEvent({ type: 'rebootConfirmed' }, 0);
  return wizard;
}

describe('step 2', () => {
  test('fails before the reboot when OEM unlocking is off', async () => {
    const wizard = await openWizard('pixel', { isOemUnlockAllowed: false });

    await wizard.reachBootloader();

    expect(wizard.getSession()).toMatchObject({ step: 2, message: 'oemUnlockNotAllowed' });
    expect(wizard.target.getState().mode).toBe('android');
  });

  test('asks the bootloader when Android does not report OEM unlocking', async () => {
    const changes = { isOemUnlockAllowed: false, hasOemUnlockProperty: false };
    const wizard = await openWizard('pixel', changes);

    await wizard.reachBootloader();

    expect(wizard.getSession()).toMatchObject({ step: 3, message: 'oemUnlockNotAllowed' });
  });

  test('asks fastboot and skips the reboot for a target in its bootloader', async () => {
    const wizard = await openWizard('qualcomm');

    await wizard.dispatchEvent({ type: 'warningAccepted' });

    expect(wizard.getSession()).toMatchObject({ step: 4, oemUnlock: 'allowed', vendor: 'xiaomi' });
    expect(listHistory(wizard.getServices())).toEqual([]);
  });

  test('reboots a target in fastbootd to its bootloader first', async () => {
    const wizard = await openWizard('fastbootd');

    await wizard.reachBootloader();

    expect(wizard.target.getState().mode).toBe('bootloader');
    expect(wizard.getSession().message).toBe('choosingAction');
  });

  test('offers another check when the target has no shell', async () => {
    const wizard = await openWizard('pixel', { mode: 'sideload' });

    await wizard.dispatchEvent({ type: 'warningAccepted' });

    expect(wizard.getSession().message).toBe('checkFailed');
  });

  test('does not take a silent bootloader for one with an unknown state', async () => {
    const wizard = await openWizard('qualcomm', { fault: 'silent' });

    await wizard.dispatchEvent({ type: 'warningAccepted' }, 30_000);

    expect(wizard.getSession().message).toBe('checkFailed');
  });
});

describe('step 3', () => {
  test('fails when no fastboot device attaches within 60 s', async () => {
    const wizard = await startReboot({ returnsFromReboot: false });

    await jest.advanceTimersByTimeAsync(59_999);
    expect(wizard.getSession().state).toBe('running');
    await jest.advanceTimersByTimeAsync(1);

    expect(wizard.getSession()).toMatchObject({ state: 'failed', message: 'fastbootTimeout' });
  });

  test('ends the 60 s at the attach, however long the permission takes', async () => {
    const wizard = await startReboot();
    wizard.usb.updateState({ permissionMode: 'wait' });

    await jest.advanceTimersByTimeAsync(120_000);
    expect(wizard.getSession().message).toBe('waitingForPermission');
    wizard.usb.answerPermissionRequest('pixel', true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(wizard.getSession().message).toBe('choosingAction');
  });

  test('continues when the attach is delivered after the timer', async () => {
    const wizard = await startReboot({ returnsFromReboot: false });
    await jest.advanceTimersByTimeAsync(60_000);

    await wizard.replugTarget();

    expect(wizard.getSession().message).toBe('choosingAction');
  });

  test('continues when the target enters fastboot after an unanswered reboot', async () => {
    const wizard = await openWizard('pixel');
    await wizard.dispatchEvent({ type: 'warningAccepted' });
    wizard.target.updateState({ fault: 'silent' });
    await wizard.dispatchEvent({ type: 'rebootConfirmed' }, 30_000);
    expect(wizard.getSession().message).toBe('rebootFailed');

    await wizard.replugTarget({ fault: 'none', mode: 'bootloader' });

    expect(wizard.getSession().message).toBe('choosingAction');
  });

  test('continues after an app restart during the reboot', async () => {
    const wizard = await startReboot();
    await jest.advanceTimersByTimeAsync(1_000);

    await wizard.restartApp();
    await jest.advanceTimersByTimeAsync(REBOOT_MS);

    expect(wizard.getSession().message).toBe('choosingAction');
  });

  test.each(['different', 'missing'])('sends nothing when the serial is %s', async (serialKind) => {
    const wizard = await startReboot({ fastbootSerial: serialKind });
    await jest.advanceTimersByTimeAsync(REBOOT_MS);

    await wizard.sendCommand('unlock');

    expect(wizard.target.fastbootCommands).toEqual([]);
    expect(wizard.getSession()).toMatchObject({ step: 3, otherDeviceSerial: expect.any(String) });
  });

  test('lets a new wizard unlock the device that did not match', async () => {
    const wizard = await startReboot({ fastbootSerial: 'missing' });
    await jest.advanceTimersByTimeAsync(REBOOT_MS);
    const { otherDeviceSerial = '' } = wizard.getSession();
    const newWizard = createDriver(wizard.app, otherDeviceSerial);

    wizard.getServices().wizardService.openWizard(otherDeviceSerial);
    await newWizard.reachBootloader();
    await newWizard.sendCommand('unlock');

    expect(listLockCommands(wizard.target)).toEqual(['flashing unlock']);
  });
});

describe('steps 4 and 5', () => {
  test.each([
    ['unlock', { isUnlocked: false }],
    ['lock', { isUnlocked: true }],
  ])('offers only %s for the state that was read', async (action, changes) => {
    const wizard = await openWizard('pixel', changes);

    await wizard.reachBootloader();

    expect(listAvailableActions(wizard.getSession())).toEqual([action]);
  });

  test('refuses Lock when the unlock ability is 0', async () => {
    const wizard = await openWizard('pixel', { isUnlocked: true, isOemUnlockAllowed: false });
    await wizard.reachBootloader();

    await wizard.sendCommand('lock');

    expect(wizard.getSession().message).toBe('choosingAction');
    expect(listLockCommands(wizard.target)).toEqual([]);
  });

  test('forgets the unlock ability once Android, where it can change, has run', async () => {
    const changes = { isUnlocked: true, isOemUnlockAllowed: false, hasOemUnlockProperty: false };
    const wizard = await openWizard('pixel', changes);
    await wizard.reachBootloader();

    await wizard.replugTarget({ mode: 'android', isOemUnlockAllowed: true });

    expect(wizard.getSession()).toMatchObject({ message: 'readyToReboot', oemUnlock: 'unknown' });
  });

  test('sends nothing when the lock state changed before the confirmation', async () => {
    const wizard = await openWizard('mediatek');
    await wizard.reachBootloader();
    wizard.target.updateState({ isUnlocked: true });

    await wizard.sendCommand('unlock');

    expect(listLockCommands(wizard.target)).toEqual([]);
    expect(wizard.getSession()).toMatchObject({ step: 4, initialLockState: 'unlocked' });
  });

  test('ends the session of a device without a serial when it detaches', async () => {
    const wizard = await openWizard('qualcomm', { fastbootSerial: 'missing' });
    await wizard.reachBootloader();

    await wizard.replugTarget();

    expect(wizard.getSession().message).toBe('identityLost');
  });

  test('asks for the choice again after a replug', async () => {
    const wizard = await openWizard('qualcomm');
    await wizard.reachBootloader();
    await wizard.dispatchEvent({ type: 'actionChosen', action: 'unlock' });

    await wizard.replugTarget();

    expect(wizard.getSession().message).toBe('choosingAction');
  });
});

test('names a bootloader that calls itself "Android" by its serial', async () => {
  const wizard = await openWizard('qualcomm');

  expect(wizard.getSession().deviceLabel).toBe(wizard.target.profile.serial);
});

test('keeps two targets on a hub separate', async () => {
  const first = await openWizard('pixel');
  const second = await openWizard('fastbootd', {}, first.app);
  await first.dispatchEvent({ type: 'warningAccepted' });
  await first.dispatchEvent({ type: 'rebootConfirmed' }, 1_000);
  await second.reachBootloader();

  await second.sendCommand('unlock');

  expect(listLockCommands(first.target)).toEqual([]);
  expect(listLockCommands(second.target)).toEqual(['flashing unlock']);
  expect([first.getSession().step, second.getSession().step]).toEqual([4, 5]);
});
