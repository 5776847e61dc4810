import { createServices } from '@/services/createServices';

import {
  bindDevice,
  FEED,
  listDebloatRecords,
  USER_APP,
  withholdResult,
} from '../support/packageContext';
import { createTestContext, listHistory } from '../support/testContext';

function createContext(options = {}) {
  const context = createTestContext(options);
  return { ...context, ...bindDevice(context.services) };
}

function listSnapshots(services) {
  return services.snapshotStore.getState().snapshots;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('protection', () => {
  test.each([
    'app.sysdeck',
    'moe.shizuku.privileged.api',
    'android',
    'com.android.shell',
    'com.google.android.packageinstaller',
    'com.google.android.permissioncontroller',
  ])('refuses to remove %s even with an acknowledgement', async (packageName) => {
    const { phone, changePackage } = createContext();

    for (const action of ['disable', 'uninstall'] as const) {
      await expect(changePackage(action, packageName, true)).rejects.toMatchObject({
        reason: 'packageBlocked',
      });
    }
    expect(phone.commandLog).toEqual([]);
  });

  test('refuses the current launcher without an acknowledgement', async () => {
    const { phone, changePackage } = createContext();
    phone.state.roles.launcher = USER_APP;

    await expect(changePackage('disable', USER_APP)).rejects.toMatchObject({
      reason: 'criticalUnconfirmed',
    });
  });

  test('disables a critical package that is acknowledged', async () => {
    const { changePackage, getState } = createContext();

    await changePackage('disable', 'com.android.settings', true);

    expect(await getState('com.android.settings')).toBe('disabled');
  });

  test('does not restore a critical package that it may not disable afterwards', async () => {
    const { changePackage, setPackageState, getState } = createContext();
    await changePackage('uninstall', 'com.android.settings', true);

    await expect(setPackageState('disabled', 'com.android.settings')).rejects.toMatchObject({
      reason: 'criticalUnconfirmed',
    });
    expect(await getState('com.android.settings')).toBe('removed');
  });
});

describe('failures', () => {
  test.each([
    ['uninstall', 'com.example.parental', 'pixel8', 'uninstallRestricted'],
    ['uninstall', 'com.example.workprofile', 'pixel8', 'uninstallDeviceAdmin'],
    ['disable', FEED, 'xiaomi', 'disableSystemRefused'],
  ] as const)(
    'field case 3: %s of %s on %s fails as %s and leaves no record',
    async (action, packageName, profile, reason) => {
      const { services, changePackage } = createContext({ profile });

      await expect(changePackage(action, packageName)).rejects.toMatchObject({ reason });
      expect(services.debloatStore.getState()).toEqual({ records: [], intents: [] });
      expect(listSnapshots(services)).toEqual([]);
    },
  );

  test('field case 4: an uninstall that prints Success and changes nothing has failed', async () => {
    const { services, changePackage } = createContext({ profile: 'xiaomi' });

    await expect(changePackage('uninstall', 'com.example.market')).rejects.toMatchObject({
      reason: 'noEffect',
    });
    expect(listHistory(services)[0]).toMatchObject({ status: 'failed', stdout: 'Success\n' });
    expect(listDebloatRecords(services)).toEqual([]);
  });

  test('field case 5: "Unknown command: install-existing" means that restore is unavailable', async () => {
    const { phone, changePackage } = createContext();
    phone.scriptReply('install-existing', {
      exitCode: 255,
      stdout: 'Unknown command: install-existing\n',
    });

    await expect(changePackage('restore', 'com.example.stickers')).rejects.toMatchObject({
      reason: 'restoreUnavailable',
    });
  });

  test('cannot restore a deleted user app', async () => {
    const { changePackage } = createContext();
    await changePackage('uninstall', USER_APP);

    await expect(changePackage('restore', USER_APP)).rejects.toMatchObject({
      reason: 'packageDeleted',
    });
  });

  test('leaves no intent and no snapshot without elevation', async () => {
    const { services, changePackage } = createContext({ scenario: 'fresh' });

    await expect(changePackage('disable', FEED)).rejects.toMatchObject({
      reason: 'noElevatedAccess',
    });
    expect(services.debloatStore.getState().intents).toEqual([]);
    expect(listSnapshots(services)).toEqual([]);
  });
});

describe('snapshots', () => {
  test('keeps the state from before the first change', async () => {
    const { services, changePackage } = createContext();

    await changePackage('disable', FEED);
    await changePackage('uninstall', FEED);

    expect(listSnapshots(services)).toMatchObject([
      { key: `package:${FEED}`, originalValue: 'enabled' },
    ]);
  });

  test('returns an uninstalled app to disabled, which deletes its snapshot', async () => {
    const { services, changePackage, setPackageState, getState } = createContext();
    await changePackage('uninstall', 'com.example.games');

    await setPackageState('disabled', 'com.example.games');

    expect(await getState('com.example.games')).toBe('disabled');
    expect(listSnapshots(services)).toEqual([]);
  });
});

describe('records', () => {
  test('keeps the label of a deleted app', async () => {
    const { phone, services, changePackage } = createContext();
    const { label } = phone.state.packages[USER_APP];

    await changePackage('uninstall', USER_APP);

    expect(listDebloatRecords(services)).toMatchObject([{ label, action: 'uninstalled' }]);
  });

  test('a repeated request runs one command and adds one record', async () => {
    const { phone, services, changePackage } = createContext();

    await Promise.all([changePackage('disable', FEED), changePackage('disable', FEED)]);

    expect(phone.commandLog).toHaveLength(1);
    expect(listDebloatRecords(services)).toHaveLength(1);
  });

  test('marks the record restored when a deleted user app is installed again', async () => {
    const { phone, services, changePackage, listApps } = createContext();
    const app = phone.state.packages[USER_APP];
    await changePackage('uninstall', USER_APP);
    phone.state.packages[USER_APP] = app;

    await listApps();

    expect(listDebloatRecords(services)).toMatchObject([{ restored: true }]);
  });

  test('records a removal when the app was killed right after the command', async () => {
    const context = createContext();
    withholdResult(context, 'pm uninstall');
    void context.changePackage('uninstall', FEED);
    await jest.advanceTimersByTimeAsync(1);

    const services = createServices(context.ports);
    await bindDevice(services).listApps();

    expect(listDebloatRecords(services)).toMatchObject([{ package: FEED, restored: false }]);
  });

  test('records a removal that takes effect after its command timed out', async () => {
    const { phone, services, changePackage, listApps } = createContext();
    phone.scriptReply('pm uninstall', 'hang');
    const failure = changePackage('uninstall', FEED).catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    await listApps();

    phone.state.packages[FEED].installedForUser = false;
    await listApps();

    expect(await failure).toMatchObject({ reason: 'timeout' });
    expect(listDebloatRecords(services)).toMatchObject([{ package: FEED }]);
    expect(listSnapshots(services)).toMatchObject([{ originalValue: 'enabled' }]);
  });

  test('forgets a timed-out removal that has had no effect for five minutes', async () => {
    const { phone, services, changePackage, listApps } = createContext();
    phone.scriptReply('pm uninstall', 'hang');
    void changePackage('uninstall', FEED).catch((error) => error);
    await jest.advanceTimersByTimeAsync(301_000);

    await listApps();

    expect(services.debloatStore.getState()).toEqual({ records: [], intents: [] });
  });
});

describe('an app that a system update brought back', () => {
  async function createReturnedApp() {
    const context = createContext();
    await context.changePackage('uninstall', FEED);
    context.phone.state.packages[FEED].installedForUser = true;
    return context;
  }

  test('is listed as returned', async () => {
    const { listReturnedApps } = await createReturnedApp();

    expect(await listReturnedApps()).toMatchObject([
      { app: { package: FEED }, action: 'uninstall' },
    ]);
  });

  test('has one unrestored record after it is removed again', async () => {
    const { services, changePackage } = await createReturnedApp();

    await changePackage('uninstall', FEED);

    expect(listDebloatRecords(services)).toMatchObject([{ restored: false }, { restored: true }]);
  });

  test('is no longer listed once its enabled state is accepted', async () => {
    const { setPackageState, listReturnedApps } = await createReturnedApp();

    await setPackageState('enabled', FEED);

    expect(await listReturnedApps()).toEqual([]);
  });
});
