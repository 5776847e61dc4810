import { SAMPLE_APKS } from '../../../dev/samples/sampleApks';
import { SAMPLE_ARCHIVES } from '../../../dev/samples/sampleArchives';
import { installSample, listLeftovers } from '../../support/installSupport';
import { connectTarget, createOtgContext, listOtgDevices } from '../../support/otgContext';
import { listHistory } from '../../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectPhone(targetId) {
  const context = createOtgContext();
  const targetPhone = (await connectTarget(context, targetId)).getPhone();
  const device = context.services.adbService.getTargetDevice(listOtgDevices(context)[0].serial);

  /** Resolves the error of a failed install. */
  async function installOnTarget(sample, controls = {}) {
    const result = installSample(context, sample, { device, ...controls }).catch((error) => error);
    await jest.advanceTimersByTimeAsync(5000);
    return result;
  }

  return { ...context, targetPhone, device, installOnTarget };
}

describe.each([
  ['pixel', ['config.arm64_v8a', 'config.xxxhdpi', 'config.en']],
  ['android6', ['config.armeabi_v7a', 'config.xxhdpi', 'config.en']],
])('over ADB on %s', (targetId, expectedSplits) => {
  test('updates an app there and not on this phone', async () => {
    const { installOnTarget, phone, targetPhone } = await connectPhone(targetId);

    expect(await installOnTarget(SAMPLE_APKS.update)).toBeUndefined();

    expect(targetPhone.state.packages['com.example.notes']?.versionName).toBe('3.3.0');
    expect(phone.state.packages['com.example.notes']?.versionName).toBe('3.2.0');
  });

  test('installs the splits of that phone', async () => {
    const { installOnTarget, targetPhone } = await connectPhone(targetId);

    expect(await installOnTarget(SAMPLE_ARCHIVES.sai)).toBeUndefined();

    expect(targetPhone.state.packages['com.example.racer']?.splits).toEqual(expectedSplits);
  });

  test('reports a refused update and deletes its files', async () => {
    const { installOnTarget, files, targetPhone } = await connectPhone(targetId);

    const error = await installOnTarget(SAMPLE_APKS.downgrade);

    expect(error).toMatchObject({ reason: 'installVersionDowngrade' });
    expect(listLeftovers({ files, phone: targetPhone })).toEqual([]);
  });
});

test('reports an unknown answer without an exit code as a refusal', async () => {
  const { installOnTarget, targetPhone } = await connectPhone('android6');
  targetPhone.scriptReply('pm install', { exitCode: 1, stdout: 'Failure [-99]\n' });

  const error = await installOnTarget(SAMPLE_APKS.update);

  expect(error).toMatchObject({ reason: 'installRejected', output: 'Failure [-99]' });
});

test('reports "Success" that leaves the old version code as no effect', async () => {
  const { installOnTarget, targetPhone } = await connectPhone('pixel');
  targetPhone.scriptReply('pm install', { exitCode: 0, stdout: 'Success\n' });

  expect(await installOnTarget(SAMPLE_APKS.update)).toMatchObject({ reason: 'noEffect' });
});

test('refuses an archive past the free space of the target before any install', async () => {
  const { installOnTarget, targetPhone, services } = await connectPhone('pixel');
  targetPhone.state.storageCapacityBytes = 1024 * 1024;

  const error = await installOnTarget(SAMPLE_ARCHIVES.sai);

  expect(error).toMatchObject({ reason: 'archiveTooLargeForTarget' });
  expect(listHistory(services)).toEqual([]);
});

test('deletes the upload after a replug when the cable was pulled', async () => {
  const context = await connectPhone('pixel');
  const { installOnTarget, device, files, services, usb, targetPhone } = context;
  await installOnTarget(SAMPLE_APKS.update, {
    onProgress: ({ phase }) => phase === 'installing' && usb.detachTarget('pixel'),
  });
  await services.installService.cleanUpDevice(context.shell);
  expect(listLeftovers({ files, phone: targetPhone })).toHaveLength(1);
  await connectTarget(context, 'pixel');

  void services.installService.cleanUpDevice(device.shell);
  await jest.advanceTimersByTimeAsync(100);

  expect(listLeftovers({ files, phone: targetPhone })).toEqual([]);
});
