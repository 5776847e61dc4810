import { createServices } from '@/services/createServices';
import { PRIVATE_KEY_REF } from '@/services/otg/adbKeyService';
import { createAdbKeyStore } from '@/stores/adbKeyStore';

import { SAMPLE_APKS } from '../../../dev/samples/sampleApks';
import { connectTarget, createOtgContext, listOtgDevices } from '../../support/otgContext';
import { createTestContext, listHistory } from '../../support/testContext';

const SERIAL = 'SIMPIXEL7PRO001';
const RUN_OPTIONS = { timeoutMs: 30_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectPixel(changes = {}) {
  const context = createOtgContext();
  const target = await connectTarget(context, 'pixel', changes);
  return { ...context, target, device: context.services.adbService.getTargetDevice(SERIAL) };
}

function readAdbKey({ services }) {
  return createAdbKeyStore(services.storage).getState().adbKey;
}

describe('key', () => {
  test('the first ADB connections share one generated key, whose record holds no secret', async () => {
    const context = createTestContext();
    await connectTarget(context, 'qualcomm');
    expect(readAdbKey(context)).toBeNull();

    const targets = [context.usb.attachTarget('pixel'), context.usb.attachTarget('samsung')];
    await jest.advanceTimersByTimeAsync(10_000);

    const adbKey = readAdbKey(context);
    expect(adbKey).toEqual({
      publicKey: expect.any(String),
      privateKeyRef: PRIVATE_KEY_REF,
      createdAt: expect.any(Number),
    });
    expect(targets.map((target) => target.getState().authorizedKeys)).toEqual([
      [adbKey?.publicKey],
      [adbKey?.publicKey],
    ]);
  });

  test('a restart reuses the key', async () => {
    const { ports, usb, target } = await connectPixel();
    usb.detachTarget('pixel');
    jest.spyOn(usb.transport, 'subscribeToDeviceEvents').mockReturnValue(jest.fn());
    const { otgDeviceService } = createServices(ports);
    usb.updateState({ permissionMode: 'deny' });
    await connectTarget({ usb }, 'pixel');
    usb.updateState({ permissionMode: 'grant' });
    await otgDeviceService.refreshDevices();
    await jest.advanceTimersByTimeAsync(100);

    expect(otgDeviceService.findDevice(SERIAL)?.status).toBe('ready');
    expect(target.adbPrompt.getShownCount()).toBe(0);
  });

  test('a secret that cannot be decrypted is replaced by a new key', async () => {
    const context = createOtgContext();
    jest.spyOn(context.ports.secretStorage, 'getItem').mockRejectedValue(new Error('decrypt'));
    const target = await connectTarget(context, 'pixel');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(target.adbPrompt.getShownCount()).toBe(1);
    expect(listOtgDevices(context)).toMatchObject([{ status: 'ready' }]);
  });
});

describe('target device', () => {
  test('has the model, the API level and the current user of the target', async () => {
    const context = createOtgContext();
    context.usb.getTarget('pixel').getPhone().state.userId = 10;
    await connectTarget(context, 'pixel');

    const { name, shell } = context.services.adbService.getTargetDevice(SERIAL);

    expect([name, shell.deviceSerial, shell.apiLevel, shell.userId]).toEqual([
      'Pixel 7 Pro',
      SERIAL,
      35,
      10,
    ]);
  });

  test('rejects while offline and works again after a replug', async () => {
    const { usb, device } = await connectPixel();
    usb.detachTarget('pixel');
    await expect(device.shell.runCommand('echo a', RUN_OPTIONS)).rejects.toMatchObject({
      reason: 'targetDisconnected',
    });

    await connectTarget({ usb }, 'pixel');

    expect((await device.shell.runCommand('echo a', RUN_OPTIONS)).stdout).toBe('a\n');
  });

  test.each([
    ['recovery', 'adbServiceRefused'],
    ['bootloader', 'targetWrongMode'],
  ])('in the mode %s a command rejects with %s', async (mode, reason) => {
    const { device } = await connectPixel({ mode });

    await expect(device.shell.runCommand('id', RUN_OPTIONS)).rejects.toMatchObject({ reason });
  });

  test('uploads a picked file', async () => {
    const { device, files, ports } = await connectPixel();
    files.picker.presetAnswer(SAMPLE_APKS.ordinary);
    const file = await ports.fileAccess.pickAppFile();
    const onProgress = jest.fn();

    const upload = device.shell.uploadFile(file!, '/data/local/tmp/a.apk', {
      idleTimeoutMs: 30_000,
      onProgress,
    });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await upload).toMatchObject({ termination: 'exited', exitCode: 0 });
    expect(onProgress).toHaveBeenLastCalledWith(file?.sizeBytes);
  });

  test('a reboot is recorded, and the device returns in its new mode', async () => {
    const context = await connectPixel();

    const reboot = context.services.adbService.rebootDevice(SERIAL, 'bootloader');
    await jest.advanceTimersByTimeAsync(4_000);
    await reboot;

    expect(listHistory(context.services)).toMatchObject([
      { command: 'reboot bootloader', deviceSerial: SERIAL, status: 'ok' },
    ]);
    expect(listOtgDevices(context)).toMatchObject([
      { serial: SERIAL, mode: 'fastboot', model: 'Pixel 7 Pro', status: 'ready' },
    ]);
  });
});
