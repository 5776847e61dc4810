import { act, screen } from 'expo-router/testing-library';

import { breakPhone } from '../../dev/usb/targetPhone';
import { connectTarget, createOtgContext, listOtgDevices } from '../support/otgContext';
import { advanceTime, pressBackButton, pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const SYSTEM_APP = 'com.example.feed';
const ADGUARD = { mode: 'hostname', hostname: 'dns.adguard-dns.com' };

beforeEach(() => jest.useFakeTimers());

function changePackage({ services }, action, packageName) {
  return services.packageService.changePackage(services.thisPhone, action, { packageName });
}

async function undoAllWithDensityChange() {
  const context = createTestContext();
  await context.services.displayChangeService.applyDisplayChange(context.shell, { density: 400 });
  await context.services.displayChangeService.keepDisplayChange();
  await renderApp('/changes', context);
  await pressControl('Undo all');
  await pressControl('Undo all');
}

describe('Changes', () => {
  test('opens from Home and shows the original and the current value', async () => {
    const context = createTestContext();
    await context.services.dnsService.applyDns(context.shell, ADGUARD);
    await renderApp('/', context);

    await pressControl('1 change');

    expect(await screen.findByText('Automatic (default) → AdGuard')).toBeOnTheScreen();
  });

  test('undoes one change and leaves the others', async () => {
    const context = createTestContext();
    await context.services.dnsService.applyDns(context.shell, ADGUARD);
    await changePackage(context, 'disable', SYSTEM_APP);
    await renderApp('/changes', context);

    await pressControl('Undo Private DNS');

    expect(context.phone.state.settings).not.toHaveProperty('private_dns_mode');
    expect(context.phone.state.packages[SYSTEM_APP].enabled).toBe(false);
  });

  test('undoing the display asks "Keep changes?"', async () => {
    const context = createTestContext();
    await context.services.displayChangeService.applyDisplayChange(context.shell, { density: 400 });
    await context.services.displayChangeService.keepDisplayChange();
    await renderApp('/changes', context);

    await pressControl('Undo Resolution and density');

    expect(screen.getByText('Keep changes?')).toBeOnTheScreen();
  });

  test('"Undo all" continues after a failure and reports each item', async () => {
    const context = createTestContext();
    await context.services.batteryService.setDozeForced(context.shell, true);
    await changePackage(context, 'disable', SYSTEM_APP);
    await renderApp('/changes', context);
    context.phone.scriptReply('unforce', { exitCode: 1, stderr: 'Error' });

    await pressControl('Undo all');
    await pressControl('Undo all');

    expect(screen.getByText('1 change undone')).toBeOnTheScreen();
    expect(screen.getByText(/The command ended with an error/)).toBeOnTheScreen();
    expect(context.phone.state.packages[SYSTEM_APP].enabled).toBe(true);
  });

  test('"Undo all" counts the display once it is kept', async () => {
    await undoAllWithDensityChange();

    await pressControl('Keep');

    expect(screen.getByText('1 change undone')).toBeOnTheScreen();
  });

  test('"Undo all" does not count a display that was not kept', async () => {
    await undoAllWithDensityChange();

    await advanceTime(15_000);

    expect(screen.getByText('0 changes undone')).toBeOnTheScreen();
  });

  test('the back button does not cancel "Undo all"', async () => {
    const context = createTestContext();
    await context.services.batteryService.setDozeForced(context.shell, true);
    await changePackage(context, 'disable', SYSTEM_APP);
    await renderApp('/changes', context);
    context.phone.scriptReply('unforce', 'hang');
    await pressControl('Undo all');
    await pressControl('Undo all');

    await pressBackButton();
    await advanceTime(30_000);

    expect(context.phone.state.packages[SYSTEM_APP].enabled).toBe(true);
  });

  test('stops listing an app that came back when the user keeps it', async () => {
    const context = createTestContext();
    await changePackage(context, 'disable', SYSTEM_APP);
    context.phone.state.packages[SYSTEM_APP].enabled = true;
    await renderApp('/changes', context);

    await pressControl('Keep');

    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });

  test('says that a deleted user app cannot be undone', async () => {
    const context = createTestContext();
    const userApp = Object.values(context.phone.state.packages).find(
      (app) => !app.isSystem && app.package.startsWith('com.example') && !app.restriction,
    );
    await changePackage(context, 'uninstall', userApp.package);

    await renderApp('/changes', context);

    expect(screen.getByText(/this cannot be undone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo all' })).toBeNull();
  });

  test('removes an app again that a system update brought back', async () => {
    const context = createTestContext();
    await changePackage(context, 'uninstall', SYSTEM_APP);
    context.phone.state.packages[SYSTEM_APP].installedForUser = true;
    await renderApp('/changes', context);

    await pressControl('Remove again');
    await pressControl('Uninstall');

    expect(context.phone.state.packages[SYSTEM_APP].installedForUser).toBe(false);
  });
});

describe('a second phone', () => {
  async function openTool(path, targetId = 'pixel', arrangePhone = (_phone) => {}) {
    const context = createOtgContext();
    const target = await connectTarget(context, targetId);
    arrangePhone(target.getPhone());
    await renderApp(`/otg/${listOtgDevices(context)[0].serial}/${path}`, context);
    await advanceTime(200);
    return { ...context, targetState: target.getPhone().state };
  }

  async function confirmRepair() {
    await pressControl(/^Repair \d+ items?$/);
    await pressControl('Repair');
    await advanceTime(1000);
  }

  test('a target at 320 × 640 with its launcher disabled is repaired', async () => {
    const { targetState } = await openTool('console', 'pixel', breakPhone);

    await pressControl('Tools');
    await pressControl('Repair');
    await advanceTime(200);
    await confirmRepair();

    expect(screen.getByText('3 items repaired')).toBeOnTheScreen();
    expect(targetState.display).toMatchObject({ sizeOverride: null, densityOverride: null });
    expect(targetState.settings.private_dns_mode).toBe('opportunistic');
    expect(targetState.packages[targetState.roles.launcher].enabled).toBe(true);
  });

  test('Repair runs no command on this phone', async () => {
    const { phone } = await openTool('repair', 'pixel', breakPhone);

    await confirmRepair();

    expect(phone.commandLog).toEqual([]);
  });

  test('Repair works over the legacy shell', async () => {
    const { targetState } = await openTool('repair', 'android6', breakPhone);

    await confirmRepair();

    expect(targetState.display.sizeOverride).toBeNull();
    expect(targetState.packages[targetState.roles.launcher].enabled).toBe(true);
  });

  test('the Repair confirmation names the device', async () => {
    await openTool('repair', 'pixel', breakPhone);

    await pressControl(/^Repair \d+ items?$/);

    expect(screen.getByText('Repair Pixel 7 Pro?')).toBeOnTheScreen();
  });

  test('Repair says that it needs USB debugging once the target is detached', async () => {
    const { usb } = await openTool('repair');

    await act(async () => usb.detachTarget('pixel'));
    await advanceTime();

    expect(screen.getByText(/USB debugging/)).toBeOnTheScreen();
  });

  test('a failed revert names the second phone', async () => {
    const { services, usb } = await openTool('changes');
    const { shell } = services.adbService.getTargetDevice(listOtgDevices({ services })[0].serial);
    await act(async () => {
      void services.displayChangeService.applyDisplayChange(shell, { density: 400 });
    });
    await advanceTime(1000);

    await act(async () => usb.detachTarget('pixel'));
    await advanceTime(20_000);

    expect(screen.getByText(/Pixel 7 Pro reverts by itself/)).toBeOnTheScreen();
  });

  test('an app that is disabled there is not a change of this phone', async () => {
    const { services, targetState } = await openTool(`apps/${SYSTEM_APP}`);

    await pressControl('Disable');
    await pressControl('Disable');
    await advanceTime(500);

    expect(targetState.packages[SYSTEM_APP].enabled).toBe(false);
    expect(await services.changeService.readChanges(services.thisPhone)).toEqual({
      changes: [],
      returnedApps: [],
    });
  });
});
