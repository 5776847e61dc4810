import * as Clipboard from 'expo-clipboard';
import * as KeepAwake from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AUTHORIZED_STATE, createOtgContext } from '../support/otgContext';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { listHistory } from '../support/testContext';

const PIXEL_SERIAL = 'SIMPIXEL7PRO001';

async function changeBus(change: () => unknown) {
  await act(async () => void change());
  await advanceTime(200);
}

async function renderWithTarget(id, changes = {}) {
  const context = await renderApp('/otg', createOtgContext());
  await changeBus(() => context.usb.attachTarget(id, { ...AUTHORIZED_STATE, ...changes }));
  return { ...context, target: context.usb.getTarget(id) };
}

async function openDevice(id, name, changes = {}) {
  const context = await renderWithTarget(id, changes);
  await pressControl(name);
  await advanceTime();
  return context;
}

const openConsole = () => openDevice('pixel', /^Pixel 7 Pro/);

async function runCommand(command) {
  await typeText('Shell command', command);
  await pressControl('Run');
}

function scrollOutputTo(offset) {
  fireEvent.scroll(screen.getByLabelText('Console output'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 1_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('OTG Devices', () => {
  test('says so when this phone has no USB host support', async () => {
    const context = createOtgContext();
    context.usb.updateState({ isHostSupported: false });
    await renderApp('/otg', context);

    expect(screen.getByText('This phone cannot act as a USB host.')).toBeOnTheScreen();
  });

  test('finds a device without an attach event when the app resumes', async () => {
    const { usb } = await renderApp('/otg', createOtgContext());
    usb.updateState({ isHostSupported: false });
    usb.attachTarget('pixel', AUTHORIZED_STATE);
    usb.updateState({ isHostSupported: true });
    expect(screen.getByText('No device attached')).toBeOnTheScreen();

    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
    await changeBus(() => listeners.forEach((listener) => listener('background')));
    await changeBus(() => listeners.forEach((listener) => listener('active')));

    expect(screen.getByText('Authorized')).toBeOnTheScreen();
  });

  test('a denied USB permission stays unauthorized until Retry', async () => {
    const { usb } = await renderApp('/otg', createOtgContext());
    usb.updateState({ permissionMode: 'deny' });
    await changeBus(() => usb.attachTarget('pixel', AUTHORIZED_STATE));
    expect(screen.getByText('Unauthorized')).toBeOnTheScreen();

    usb.updateState({ permissionMode: 'grant' });
    await pressControl('Retry');

    expect(screen.getByText('Authorized')).toBeOnTheScreen();
  });

  test('a detached device is listed with last seen until it is forgotten', async () => {
    const { usb } = await renderWithTarget('pixel');
    await changeBus(() => usb.detachTarget('pixel'));
    expect(screen.getByRole('button', { name: /^Pixel/ })).toHaveTextContent(/Offline.*Last seen/);

    await pressControl('Forget Pixel 7 Pro');

    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('field case 14: a Samsung without an ADB interface is Unknown, with advice', async () => {
    await renderWithTarget('samsungWithoutAdb');

    expect(screen.getByText('04e8:6860 · Unknown')).toBeOnTheScreen();
    expect(screen.getByText(/USB debugging.*Auto Blocker/)).toBeOnTheScreen();
  });

  test.each(['samsung', 'samsungSecondConfiguration'])(
    'field case 14: the target %s connects',
    async (id) => {
      const { target } = await renderWithTarget(id);

      expect(screen.getByText('Authorized')).toBeOnTheScreen();
      expect(target.violations).toEqual([]);
    },
  );

  test('names the Download mode of a Samsung', async () => {
    await renderWithTarget('samsung', { mode: 'download' });

    expect(screen.getByText(/is in Download mode/)).toBeOnTheScreen();
  });
});

describe('OTG Console', () => {
  test('acceptance check 9: a command shows its output once the prompt is accepted', async () => {
    const { target, services } = await renderWithTarget('pixel', {
      authorizedKeys: [],
      promptMode: 'wait',
    });
    expect(screen.getByText('Unauthorized')).toBeOnTheScreen();

    await changeBus(() => target.adbPrompt.answerPrompt('allowAlways'));
    expect(screen.getByRole('button', { name: /^Pixel 7 Pro/ })).toHaveTextContent(/Authorized/);
    await pressControl(/^Pixel 7 Pro/);
    await runCommand('getprop ro.product.model');

    expect(screen.getByLabelText('Console output')).toHaveTextContent(
      /getprop ro.product.modelPixel 7 Proexit 0/,
    );
    expect(listHistory(services)).toMatchObject([
      { command: 'getprop ro.product.model', target: 'otg', deviceSerial: PIXEL_SERIAL },
    ]);
  });

  test('acceptance check 10: a replug asks for permission and returns to authorized', async () => {
    const { usb } = await openConsole();
    await runCommand('echo before');
    await changeBus(() => usb.detachTarget('pixel'));
    expect(screen.getByText(/is unplugged or restarting/)).toBeOnTheScreen();

    usb.updateState({ permissionMode: 'wait' });
    await changeBus(() => usb.attachTarget('pixel'));
    expect(usb.isPermissionPending('pixel')).toBe(true);
    await changeBus(() => usb.answerPermissionRequest('pixel', true));
    await runCommand('echo after');

    expect(screen.getByText('Authorized')).toBeOnTheScreen();
    expect(screen.getByText('before')).toBeOnTheScreen();
    expect(screen.getByText('after')).toBeOnTheScreen();
  });

  test('keeps its output and its typed text across navigation', async () => {
    await openConsole();
    await runCommand('echo kept');
    await typeText('Shell command', 'pm li');

    await pressControl('Back');
    await pressControl(/^Pixel 7 Pro/);

    expect(screen.getByText('kept')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shell command')).toHaveDisplayValue('pm li');
  });

  test('Stop ends a running command', async () => {
    await openConsole();
    await runCommand('sleep 20');

    await pressControl('Stop');

    expect(screen.getByText(/^stopped/)).toBeOnTheScreen();
  });

  test('keeps the screen awake only once a command runs', async () => {
    const useKeepAwake = jest.spyOn(KeepAwake, 'useKeepAwake');
    await openConsole();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await runCommand('sleep 20');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('scrolling up holds the output until Latest output is pressed', async () => {
    await openConsole();
    await runCommand('sleep 1; echo late');
    scrollOutputTo(100);
    await advanceTime(2_000);
    expect(screen.queryByText('late')).toBeNull();

    await pressControl('Latest output');

    expect(screen.getByText('late')).toBeOnTheScreen();
  });

  test('refuses an empty command', async () => {
    const { services } = await openConsole();

    await runCommand('adb shell ');

    expect(screen.getByRole('alert')).toHaveTextContent(/Type a command/);
    expect(listHistory(services)).toEqual([]);
  });

  test('copies the commands with their output', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await openConsole();
    await pressControl('Model');

    await pressControl('Copy output');

    expect(setString).toHaveBeenCalledWith('$ getprop ro.product.model\nPixel 7 Pro');
  });

  test('a recent command fills the input after the output is cleared', async () => {
    await openConsole();
    await runCommand('echo one');
    await pressControl('Clear output');
    expect(screen.queryByText('one')).toBeNull();

    await pressControl('Recent commands');
    await pressControl('echo one');

    expect(screen.getByLabelText('Shell command')).toHaveDisplayValue('echo one');
  });

  test('renders few of 4,000 variables, and finds the last one', async () => {
    const { target } = await openConsole();
    const { properties } = target.getPhone().state;
    for (let index = 0; index < 4_000; index += 1) properties[`a.test.${index}`] = `value${index}`;
    await pressControl('Variables', 'radio');
    await advanceTime();
    expect(screen.getAllByText(/^a\.test\./).length).toBeLessThan(100);

    await typeText('Search variables', 'test.3999');

    expect(screen.getByText('value3999')).toBeOnTheScreen();
  });

  test('offers the Fastboot Panel after a confirmed reboot to the bootloader', async () => {
    const { target } = await openConsole();
    await pressControl('Reboot');
    await pressControl(/^Bootloader/);
    expect(target.adbServiceNames).not.toContain('reboot:bootloader');

    await pressControl('Restart');
    await advanceTime(4_000);
    await pressControl('Open Fastboot Panel');

    expect(await screen.findByText('Bootloader locked')).toBeOnTheScreen();
  });

  test('reboots a Samsung into Download mode in place of the bootloader', async () => {
    const { target } = await openDevice('samsung', /04e8:6860/);

    await pressControl('Reboot');
    await pressControl(/^Bootloader/);
    await pressControl('Restart');

    expect(target.adbServiceNames).toContain('reboot:download');
  });
});

describe('Fastboot Panel', () => {
  test('marks fastbootd', async () => {
    await openDevice('fastbootd', /Fastboot/);

    expect(screen.getByText(/Running in fastbootd/)).toBeOnTheScreen();
  });

  test('reads the lock state of a bootloader that does not list it', async () => {
    await openDevice('android6', /Fastboot/, { mode: 'bootloader', isUnlocked: true });

    expect(screen.getByText('Bootloader unlocked')).toBeOnTheScreen();
  });

  test('shows an IMEI that History stores masked', async () => {
    const { services } = await openDevice('mediatek', /Fastboot/);

    await typeText('Search variables', 'imei');

    expect(screen.getByText('001004417302856')).toBeOnTheScreen();
    expect(listHistory(services)).toMatchObject([
      { command: 'getvar:all', stdout: expect.stringContaining('imei: ***********2856') },
    ]);
  });

  test('offers the console after a reboot, and sends nothing in between', async () => {
    const { target } = await openDevice('pixel', /Fastboot/, { mode: 'bootloader' });

    await pressControl('Reboot');
    await pressControl('Restart');
    await advanceTime(4_000);

    expect(screen.getByRole('button', { name: 'Open console' })).toBeOnTheScreen();
    expect(target.fastbootCommands).toEqual(['getvar:all', 'reboot']);
  });

  test('keeps its actions when the bootloader refuses to list variables', async () => {
    const scriptedFastbootReplies = { 'getvar:all': ['FAILnot allowed'] };
    await openDevice('qualcomm', /Fastboot/, { scriptedFastbootReplies });

    expect(screen.getByText('not allowed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start Wizard' })).toBeEnabled();
  });
});

describe('Console for this phone', () => {
  test('runs a command on the local channel', async () => {
    const { services } = await renderApp('/console', createOtgContext());

    await runCommand('adb shell id -u');

    expect(screen.getByText('2000')).toBeOnTheScreen();
    expect(listHistory(services)).toMatchObject([{ command: 'id -u', target: 'local' }]);
  });

  test('is locked without elevation', async () => {
    await renderApp('/console', createOtgContext({ scenario: 'fresh' }));

    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set up access' })).toBeOnTheScreen();
  });

  test('Reboot opens Boot', async () => {
    await renderApp('/console', createOtgContext());

    await pressControl('Reboot');

    expect(screen.getByRole('heading', { name: 'Boot' })).toBeOnTheScreen();
  });
});
