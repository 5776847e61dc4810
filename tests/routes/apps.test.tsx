import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { bindDevice, FEED, listDebloatRecords, USER_APP, WEATHER } from '../support/packageContext';
import {
  advanceTime,
  pressBackButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createTestContext } from '../support/testContext';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

function searchApps(text) {
  return typeText('Search name or package', text);
}

async function selectApps(...labels) {
  for (const label of labels) {
    await searchApps(label);
    await pressControl(`Select ${label}`, 'checkbox');
  }
}

async function uninstallFromDetail() {
  await pressControl('Uninstall');
  await pressControl('Uninstall');
}

async function pasteList(text) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await pressControl('Lists and history');
  await pressControl(/^Paste list/);
}

function countDisabledApps({ state }) {
  return Object.keys(state.packages).filter((name) => !state.packages[name].enabled).length;
}

/** Returns a function that counts the presses since this call. */
function startCountingTaps() {
  const pressSpy = jest.spyOn(fireEvent, 'press').mockClear();
  return () => pressSpy.mock.calls.length;
}

describe('the list', () => {
  test('lists the apps and locks the actions without elevation', async () => {
    await renderApp('/apps', createTestContext({ scenario: 'fresh' }));

    await selectApps('Daily Feed');

    expect(screen.getByRole('button', { name: 'Disable 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Set up access' })).toBeOnTheScreen();
  });

  test('recovers from a failed read through Retry', async () => {
    const context = createTestContext();
    const listSpy = jest
      .spyOn(context.ports.packageCatalog, 'listPackages')
      .mockRejectedValue(new Error('binder died'));
    await renderApp('/apps', context);
    listSpy.mockRestore();

    await pressControl('Retry');

    expect(screen.getByText(/^\d+ apps$/)).toBeOnTheScreen();
  });

  test('the back button clears the selection and stays on the screen', async () => {
    await renderApp('/');
    await pressControl('Apps', 'tab');
    await selectApps('Daily Feed');

    await pressBackButton();

    expect(screen.getByRole('checkbox', { name: 'Select Daily Feed' })).not.toBeChecked();
    expect(screen).toHavePathname('/apps');
  });
});

describe('App Detail', () => {
  test('acceptance check 6: a disabled user app shows as Disabled and has a record until it is enabled', async () => {
    const { services } = await renderApp('/apps');
    await searchApps(USER_APP);
    await pressControl(new RegExp(USER_APP));

    await pressControl('Disable');
    await pressControl('Disable');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: new RegExp(USER_APP) })).toHaveTextContent(
      /Disabled/,
    );
    expect(listDebloatRecords(services)).toMatchObject([
      { package: USER_APP, action: 'disabled', restored: false },
    ]);

    await pressControl(new RegExp(USER_APP));
    await pressControl('Enable');

    expect(screen.queryByText('Disabled')).toBeNull();
    expect(listDebloatRecords(services)).toMatchObject([{ restored: true }]);
  });

  test('acceptance check 7: uninstalling the app itself is blocked with a message', async () => {
    const { phone } = await renderApp('/apps');
    await searchApps('app.sysdeck');
    await pressControl(/app\.sysdeck/);

    await pressControl('Uninstall');

    expect(screen.getByText('Not uninstalled')).toBeOnTheScreen();
    expect(screen.getByText('Sysdeck cannot disable or uninstall itself.')).toBeOnTheScreen();
    expect(phone.commandLog).toEqual([]);
  });

  test('field case 2: an uninstall that needs root is explained, and Disable is offered', async () => {
    const { phone } = await renderApp(`/apps/${FEED}`, createTestContext({ profile: 'samsung' }));
    await uninstallFromDetail();
    expect(screen.getByText(/lets only root uninstall system apps/)).toBeOnTheScreen();
    expect(phone.state.packages[FEED].enabled).toBe(true);

    await pressControl('Disable instead');
    await pressControl('Disable');

    expect(phone.state.packages[FEED].enabled).toBe(false);
  });

  test('field case 2: root is offered when it is present', async () => {
    const context = createTestContext({ profile: 'samsung' });
    context.access.setRootPolicy('granted');
    await context.services.privilegeService.checkRoot();
    await renderApp(`/apps/${FEED}`, context);
    await uninstallFromDetail();

    await pressControl('Retry with root');

    expect(context.phone.state.packages[FEED].installedForUser).toBe(false);
  });

  test('field case 5: the confirmation says that an old Android cannot restore', async () => {
    await renderApp(`/apps/${FEED}`, createTestContext({ profile: 'android6' }));

    await pressControl('Uninstall');

    expect(screen.getByText(/Restore is not available on this Android version/)).toBeOnTheScreen();
  });

  test.each([
    ['Disable', FEED, false],
    ['Uninstall', FEED, false],
    ['Uninstall', USER_APP, true],
    ['Disable', 'com.android.systemui', true],
  ])('with confirmations off, %s of %s asks: %s', async (label, packageName, isAsked) => {
    const context = createTestContext();
    context.services.settingsStore.setState({ confirmDestructive: false });
    await renderApp(`/apps/${packageName}`, context);

    await pressControl(label);

    expect(screen.queryAllByRole('button', { name: 'Cancel' })).toHaveLength(isAsked ? 1 : 0);
    expect(context.phone.commandLog).toHaveLength(isAsked ? 0 : 1);
  });
});

describe('batches', () => {
  async function disableTenApps() {
    const checkboxes = screen.getAllByRole('checkbox').slice(0, 10);
    for (const checkbox of checkboxes) fireEvent.press(checkbox);
    await pressControl('Disable 10');
    await pressControl('Disable');
  }

  async function renderUserApps() {
    const context = await renderApp('/apps');
    await pressControl('User', 'radio');
    return { ...context, initialCount: countDisabledApps(context.phone) };
  }

  test('disabling ten apps takes 12 taps', async () => {
    const { phone, initialCount } = await renderUserApps();
    const getTapCount = startCountingTaps();

    await disableTenApps();

    expect(countDisabledApps(phone)).toBe(initialCount + 10);
    expect(getTapCount()).toBe(12);
  });

  test('undoing a batch takes one tap', async () => {
    const { phone, initialCount } = await renderUserApps();
    await disableTenApps();

    await pressControl('Undo');

    expect(countDisabledApps(phone)).toBe(initialCount);
    expect(screen.getByText('10 changes undone')).toBeOnTheScreen();
  });

  test('field case 1: the confirmation names each app, and includes only the ticked critical ones', async () => {
    const { services } = await renderApp('/apps');
    await pasteList(`${FEED}\ncom.android.systemui\ncom.android.settings\nandroid`);
    expect(screen.getByText('Daily Feed')).toBeOnTheScreen();
    expect(screen.getByText('Android does not start without it.')).toBeOnTheScreen();

    await pressControl(/System UI/, 'checkbox');
    await pressControl('Disable');

    expect(listDebloatRecords(services).map((record) => record.package)).toEqual([
      'com.android.systemui',
      FEED,
    ]);
  });

  test('field case 1: removing every system app gets a boot warning', async () => {
    await renderApp('/apps');
    await pressControl('System', 'radio');
    await pressControl('Select all shown');

    await pressControl(/^Disable \d+$/);

    expect(screen.getByText(/can stop it from starting/)).toBeOnTheScreen();
  });

  test('field case 13: the rest of a batch is resumed after Shizuku starts again', async () => {
    const { phone, access } = await renderApp('/apps');
    phone.scriptReply(WEATHER, 'hang');
    await selectApps('Daily Feed', 'Weather');
    await pressControl('Disable 2');
    await pressControl('Disable');

    await act(async () => access.stopShizuku());
    await advanceTime();
    expect(screen.getByText('Paused with 1 app left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();

    await act(async () => access.startShizuku());
    await pressControl('Resume');
    expect(screen.getByText('2 apps disabled')).toBeOnTheScreen();
  });

  test('restores every app that matches the Removed filter', async () => {
    await renderApp('/apps');
    await pressControl('Removed', 'radio');

    await pressControl('Select all shown');
    await pressControl('Restore 3');
    await pressControl('Restore');
    await pressControl('Done');

    expect(screen.getByText('No apps here')).toBeOnTheScreen();
  });

  test('offers Uninstall for the apps that the vendor refused to disable', async () => {
    const { phone } = await renderApp('/apps', createTestContext({ profile: 'xiaomi' }));
    await pasteList(FEED);
    await pressControl('Disable');

    await pressControl('Uninstall instead');
    await pressControl('Uninstall');

    expect(phone.state.packages[FEED].installedForUser).toBe(false);
  });
});

describe('an imported list', () => {
  test('is applied in three taps', async () => {
    const { phone } = await renderApp('/apps');
    const getTapCount = startCountingTaps();

    await pasteList(`package:${FEED}\r\npackage:${WEATHER}\r\n`);
    await pressControl('Disable');

    expect([FEED, WEATHER].map((name) => phone.state.packages[name].enabled)).toEqual([
      false,
      false,
    ]);
    expect(getTapCount()).toBe(3);
  });

  test('reports the names that are absent or already done', async () => {
    await renderApp('/apps');

    await pasteList('org.example.missing\ncom.example.games');

    expect(screen.getByText('org.example.missing')).toBeOnTheScreen();
    expect(screen.getByText('Game Hub')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Disable' })).toBeDisabled();
  });

  test('can be uninstalled instead', async () => {
    const { phone } = await renderApp('/apps');
    await pasteList(FEED);

    await pressControl('Uninstall', 'radio');
    await pressControl('Uninstall');

    expect(phone.state.packages[FEED].installedForUser).toBe(false);
  });
});

describe('Debloat history', () => {
  async function renderHistoryAfterUninstall(packageName) {
    const context = createTestContext();
    await bindDevice(context.services).changePackage('uninstall', packageName);
    return renderApp('/debloat-history', context);
  }

  test('restores a removed system app', async () => {
    const { phone } = await renderHistoryAfterUninstall(FEED);

    await pressControl('Restore');

    expect(phone.state.packages[FEED].installedForUser).toBe(true);
    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });

  test('offers no Restore for a deleted user app', async () => {
    await renderHistoryAfterUninstall(USER_APP);

    expect(screen.getByText('Deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });
});

test('a double tap on the confirmation does not cancel the batch', async () => {
  const { phone } = await renderApp('/apps');
  phone.scriptReply(FEED, 'hang');
  await pasteList(`${FEED}\n${WEATHER}`);

  await pressControl('Disable');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('the progress of a batch on a second phone does not make this phone list its apps', async () => {
  const { ports, services } = await renderApp('/apps');
  await act(async () =>
    services.batchStore.saveBatch({ action: 'disable', status: 'finished', items: [] }),
  );
  await advanceTime();
  const listPackages = jest.spyOn(ports.packageCatalog, 'listPackages');

  await act(async () =>
    services.batchStore.saveBatch({
      deviceSerial: 'SERIAL1',
      action: 'disable',
      status: 'running',
      items: [],
    }),
  );

  expect(listPackages).not.toHaveBeenCalled();
});
