import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TAP_GUARD_MS } from '@/hooks/useTapGuard';

import { connectTarget, createOtgContext } from '../support/otgContext';
import {
  advanceTime,
  pressBackButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { listLockCommands, REBOOT_MS } from '../wizard/wizardDriver';

async function renderOtgTab(targetId, changes = {}) {
  jest.useFakeTimers();
  const context = createOtgContext();
  const target = await connectTarget(context, targetId, { promptMode: 'wait', ...changes });
  await renderApp('/otg', context);
  return { ...context, target };
}

async function openWizardScreen(targetId, changes = {}) {
  const context = await renderOtgTab(targetId, changes);
  await act(async () => router.navigate(`/otg/${context.target.profile.serial}/wizard`));
  return context;
}

/** Presses each button in turn, after its tap guard has ended. */
async function pressButtons(...names) {
  for (const name of names) {
    await advanceTime(TAP_GUARD_MS);
    await pressControl(name);
  }
}

const UNLOCK_BUTTONS = ['Unlock bootloader', 'Send unlock command', 'Erase and unlock'];

test('acceptance check 11: the unlock path reboots, detects fastboot and waits for the keys', async () => {
  const { target } = await renderOtgTab('pixel');
  await pressButtons(/^Pixel 7 Pro/, 'Tools', /^Bootloader Wizard/);

  await pressButtons('Continue', 'Restart into bootloader');
  expect(screen.getByText('Waiting for fastboot')).toBeOnTheScreen();
  await advanceTime(REBOOT_MS);
  await pressButtons(...UNLOCK_BUTTONS);
  await advanceTime(40_000);

  expect(target.getState().mode).toBe('bootloader');
  expect(screen.getByText('In 3 s')).toBeOnTheScreen();
  expect(screen.getByText('Step 5 of 6 · Pixel 7 Pro')).toBeOnTheScreen();
  expect(screen.getByText('Confirm on the other phone')).toBeOnTheScreen();
  expect(target.lockPrompt.getSubject()).toEqual({ action: 'unlock' });
});

test('field case 15: the wizard stops before the reboot on a Samsung phone', async () => {
  const { target } = await openWizardScreen('samsung');

  await pressButtons('Continue');

  expect(screen.getByText(/uses Download mode instead/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restart into bootloader' })).toBeNull();
  expect(target.adbServiceNames.filter((name) => name.startsWith('reboot'))).toEqual([]);
});

test('field case 16: a refusal shows the reason that the bootloader gave', async () => {
  const scriptedFastbootReplies = { 'flashing unlock': ['FAILFlashing Unlock is not allowed\n'] };
  await openWizardScreen('pixel', { mode: 'bootloader', scriptedFastbootReplies });

  await pressButtons('Continue', ...UNLOCK_BUTTONS);

  expect(screen.getByText('Unlock failed')).toBeOnTheScreen();
  expect(screen.getByText('Flashing Unlock is not allowed')).toBeOnTheScreen();
});

test('field case 17: Lock needs the brick warning and a typed word, whatever the settings say', async () => {
  const changes = { mode: 'bootloader', isUnlocked: true, hasCustomRom: true };
  const { target, services } = await openWizardScreen('pixel', changes);
  await act(async () => services.settingsStore.setState({ confirmDestructive: false }));

  await pressButtons('Continue', 'Lock bootloader', 'Send lock command', 'Erase and lock');
  expect(screen.getByText(/Locking can brick Pixel 7 Pro/)).toBeOnTheScreen();
  expect(listLockCommands(target)).toEqual([]);
  await typeText('Type LOCK to confirm', 'lock');
  await pressButtons('Erase and lock');

  expect(listLockCommands(target)).toEqual(['flashing lock']);
});

test('tells a Xiaomi user about the vendor tool before the reboot', async () => {
  await openWizardScreen('qualcomm', { mode: 'android' });

  await pressButtons('Continue');

  expect(screen.getByText(/Xiaomi’s own unlock tool/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restart into bootloader' })).toBeOnTheScreen();
});

test('a device with another serial gets a new wizard from its Fastboot Panel', async () => {
  const { target } = await openWizardScreen('pixel', { fastbootSerial: 'different' });
  await pressButtons('Continue', 'Restart into bootloader');
  await advanceTime(REBOOT_MS);

  await pressButtons('Open Fastboot Panel', /^Start Wizard/, 'Continue', ...UNLOCK_BUTTONS);

  expect(screen.getByText([...target.profile.serial].reverse().join(''))).toBeOnTheScreen();
  expect(listLockCommands(target)).toEqual(['flashing unlock']);
});

test('a double tap on the confirmation sends once and keeps waiting', async () => {
  const { target } = await openWizardScreen('qualcomm');
  await pressButtons('Continue', 'Unlock bootloader', 'Send unlock command');
  await advanceTime(TAP_GUARD_MS);
  const confirmButton = screen.getByRole('button', { name: 'Erase and unlock' });

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await pressControl('Stop waiting');

  expect(listLockCommands(target)).toEqual(['flashing unlock']);
  expect(screen.getByText('Confirm on the other phone')).toBeOnTheScreen();
});

test('a detach closes the confirmation', async () => {
  const { usb } = await openWizardScreen('qualcomm');
  await pressButtons('Continue', 'Unlock bootloader', 'Send unlock command');

  await act(async () => usb.detachTarget('qualcomm'));

  expect(screen.queryByRole('button', { name: 'Erase and unlock' })).toBeNull();
});

test('the OTG tab leads back to a wizard that was left midway', async () => {
  await openWizardScreen('qualcomm');
  await pressButtons('Continue');

  await pressBackButton();
  await pressControl('Continue wizard');

  expect(screen.getByText('The bootloader is locked')).toBeOnTheScreen();
});

test('the OTG tab shows no notice after the user has left a result', async () => {
  const { target } = await openWizardScreen('mediatek');
  await pressButtons('Continue', ...UNLOCK_BUTTONS);
  await act(async () => target.lockPrompt.answerPrompt('confirm'));
  await advanceTime();
  expect(screen.getByText('Bootloader unlocked')).toBeOnTheScreen();

  await pressButtons('Done');

  expect(screen.getByText('OTG devices')).toBeOnTheScreen();
  expect(screen.queryByText(/Bootloader Wizard for/)).toBeNull();
});

test('explains a link to a device that is not known', async () => {
  await renderApp('/otg/NOSUCHSERIAL/wizard');

  expect(screen.getByText('This device is not known')).toBeOnTheScreen();
});
