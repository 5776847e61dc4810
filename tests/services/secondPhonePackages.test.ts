import { connectTarget, createOtgContext, listOtgDevices } from '../support/otgContext';
import { bindDevice, FEED, listDebloatRecords, USER_APP, WEATHER } from '../support/packageContext';

async function createContext(targetId) {
  const context = createOtgContext();
  const target = await connectTarget(context, targetId);
  const device = context.services.adbService.getTargetDevice(listOtgDevices(context)[0].serial);
  return { ...context, ...bindDevice(context.services, device), device, target };
}

/** The ADB client yields through timers. */
async function settlePromise(promise) {
  const [[result]] = await Promise.all([
    Promise.allSettled([promise]),
    jest.advanceTimersByTimeAsync(5000),
  ]);
  return result.status === 'fulfilled' ? result.value : result.reason;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['pixel', 'android6'])('the target %s', (targetId) => {
  test('lists each package with its type and state', async () => {
    const { target, listApps } = await createContext(targetId);
    const describeApp = (app) =>
      [
        app.package,
        app.isSystem,
        app.isUpdatedSystemApp,
        app.installedForUser && app.enabled,
        app.installedForUser,
      ].join();

    const apps = await settlePromise(listApps());

    const expectedApps = Object.values(target.getPhone().state.packages);
    expect(apps.map(describeApp).sort()).toEqual(expectedApps.map(describeApp).sort());
  });

  test('reports the holder of each role', async () => {
    const { target, device } = await createContext(targetId);

    const rolePackages = await settlePromise(device.catalog.getRolePackages());

    const expectedRoles = Object.entries(target.getPhone().state.roles).map(([role, name]) => ({
      role,
      package: name,
    }));
    expect(rolePackages).toEqual(expect.arrayContaining(expectedRoles));
  });

  test('disables an app there and not on this phone', async () => {
    const { phone, target, changePackage } = await createContext(targetId);

    await settlePromise(changePackage('disable', FEED));

    expect(target.getPhone().state.packages[FEED].enabled).toBe(false);
    expect(phone.state.packages[FEED].enabled).toBe(true);
  });
});

test('an error without an exit code is not read as an empty list', async () => {
  const { target, listApps } = await createContext('android6');
  target.getPhone().scriptReply('pm list', {
    exitCode: 1,
    stderr: 'Error: Could not access the Package Manager.\n',
  });

  expect(await settlePromise(listApps())).toMatchObject({ reason: 'unexpectedOutput' });
});

test('field case 5: restore is unavailable on Android 6', async () => {
  const { changePackage } = await createContext('android6');

  const failure = await settlePromise(changePackage('restore', 'com.example.stickers'));

  expect(failure).toMatchObject({ reason: 'restoreUnavailable' });
});

test('the records of a second phone do not apply to this phone', async () => {
  const { services, device, changePackage } = await createContext('pixel');
  await settlePromise(changePackage('disable', FEED));
  const thisPhone = bindDevice(services);

  await thisPhone.setPackageState('enabled', FEED);

  expect(await thisPhone.listReturnedApps()).toEqual([]);
  expect(listDebloatRecords(services)).toMatchObject([
    { deviceSerial: device.shell.deviceSerial, restored: false },
  ]);
  expect(services.snapshotStore.getState().snapshots).toHaveLength(1);
});

test('a batch pauses when the cable is unplugged', async () => {
  const { usb, target, startBatch, getBatch } = await createContext('pixel');
  target.getPhone().scriptReply(WEATHER, 'hang');
  void startBatch('disable', [FEED, WEATHER]);
  await jest.advanceTimersByTimeAsync(5000);

  usb.detachTarget('pixel');
  await jest.advanceTimersByTimeAsync(100);

  expect(getBatch()).toMatchObject({
    status: 'paused',
    items: [{ status: 'done' }, { status: 'pending' }],
  });
});

test('a removal runs no full package listing', async () => {
  const { target, listApps, changePackage } = await createContext('pixel');
  await settlePromise(listApps());
  const previousCommandCount = target.getPhone().commandLog.length;

  await settlePromise(changePackage('uninstall', USER_APP));

  const commands = target.getPhone().commandLog.slice(previousCommandCount);
  expect(commands).toContain(`pm uninstall --user 0 ${USER_APP}`);
  expect(commands.filter((command) => /^pm list .*--user 0$/.test(command))).toEqual([]);
});

test('an error without an exit code is not read as an uninstalled app', async () => {
  const { target, getState } = await createContext('android6');
  target.getPhone().scriptReply('pm list', {
    exitCode: 1,
    stderr: 'Error: Could not access the Package Manager.\n',
  });

  expect(await settlePromise(getState(FEED))).toMatchObject({ reason: 'unexpectedOutput' });
});

test.each(['pixel', 'android6'])('a prefix of a package name is absent on %s', async (targetId) => {
  const { getState } = await createContext(targetId);

  expect(await settlePromise(getState(FEED.slice(0, -1)))).toBe('absent');
});
