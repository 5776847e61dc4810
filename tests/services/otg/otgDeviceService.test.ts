import { assert, asyncProperty, constantFrom, nat } from 'fast-check';

import { getAuthState } from '@/domain/otg/otgDevice';
import { createServices } from '@/services/createServices';
import { DETACH_EVENT_TIMEOUT_MS } from '@/services/otg/deviceSession';

import { createSimulator } from '../../../dev/createSimulator';
import {
  AUTHORIZED_STATE,
  connectTarget,
  createOtgContext,
  listOtgDevices,
} from '../../support/otgContext';

const PIXEL_SERIAL = 'SIMPIXEL7PRO001';
const RUN_OPTIONS = { timeoutMs: 30_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function listStatuses(context) {
  return listOtgDevices(context).map(({ status }) => status);
}

async function retryFirstDevice(context) {
  context.services.otgDeviceService.retryConnection(listOtgDevices(context)[0].serial);
  await jest.advanceTimersByTimeAsync(100);
}

async function readModel({ services }, serial) {
  const { shell } = services.adbService.getTargetDevice(serial);
  return (await shell.runCommand('getprop ro.product.model', RUN_OPTIONS)).stdout.trim();
}

function reportSerialNumber({ usb }, serialNumber) {
  jest.spyOn(usb.transport, 'getSerialNumber').mockResolvedValue(serialNumber);
}

describe('discovery', () => {
  test('lists a device that was attached before the app started', async () => {
    const { ports, usb } = createSimulator({ scenario: 'shizuku' });
    usb.attachTarget('qualcomm');
    const services = createServices(ports);
    await jest.advanceTimersByTimeAsync(100);

    expect(listOtgDevices({ services })).toMatchObject([{ mode: 'fastboot', status: 'ready' }]);
  });

  test('publishes an attach before its permission dialog is answered', () => {
    const context = createOtgContext();
    context.usb.updateState({ permissionMode: 'wait' });
    context.usb.attachTarget('qualcomm');

    expect(listOtgDevices(context)).toMatchObject([
      {
        mode: 'fastboot',
        status: 'requestingPermission',
        hasRealSerial: false,
        attachment: { attachedAt: Date.now() },
      },
    ]);
  });

  test('asks no permission for a device that is neither ADB nor fastboot', async () => {
    const context = createOtgContext();
    await connectTarget(context, 'flashDrive');

    expect(listStatuses(context)).toEqual(['unsupported']);
    expect(context.usb.getPermissionRequestCount()).toBe(0);
  });

  test('a refresh finds a detach whose event was missed', async () => {
    const context = createOtgContext();
    await connectTarget(context, 'pixel');
    context.usb.updateState({ isHostSupported: false });
    await context.services.otgDeviceService.refreshDevices();

    expect(listStatuses(context)).toEqual(['offline']);
  });

  test('a refresh does not repeat a denied permission request', async () => {
    const context = createOtgContext();
    context.usb.updateState({ permissionMode: 'deny' });
    await connectTarget(context, 'pixel');
    await context.services.otgDeviceService.refreshDevices();

    expect(context.usb.getPermissionRequestCount()).toBe(1);
  });
});

describe('offline devices', () => {
  test('a restart keeps the model and the time of the detach', async () => {
    const context = createOtgContext();
    await connectTarget(context, 'pixel');
    await jest.advanceTimersByTimeAsync(60_000);
    context.usb.detachTarget('pixel');

    expect(listOtgDevices({ services: createServices(context.ports) })).toMatchObject([
      { serial: PIXEL_SERIAL, model: 'Pixel 7 Pro', status: 'offline', lastSeen: Date.now() },
    ]);
  });

  test('a forgotten device stays absent after a restart', async () => {
    const context = createOtgContext();
    await connectTarget(context, 'pixel');
    context.usb.detachTarget('pixel');
    context.services.otgDeviceService.forgetDevice(PIXEL_SERIAL);

    expect(listOtgDevices({ services: createServices(context.ports) })).toEqual([]);
  });
});

describe('authorization', () => {
  test('Retry connects after the USB permission was denied', async () => {
    const context = createOtgContext();
    context.usb.updateState({ permissionMode: 'deny' });
    await connectTarget(context, 'pixel');
    expect(listOtgDevices(context).map(getAuthState)).toEqual(['unauthorized']);

    context.usb.updateState({ permissionMode: 'grant' });
    await retryFirstDevice(context);

    expect(listOtgDevices(context)).toMatchObject([{ serial: PIXEL_SERIAL, status: 'ready' }]);
  });

  test('an ignored prompt stays unauthorized without a timeout', async () => {
    const context = createOtgContext();
    context.usb.attachTarget('pixel', { promptMode: 'wait' });
    await jest.advanceTimersByTimeAsync(600_000);

    await expect(readModel(context, PIXEL_SERIAL)).rejects.toMatchObject({
      reason: 'targetUnauthorized',
    });
  });

  test('Retry opens the prompt again after it was denied', async () => {
    const context = createOtgContext();
    const target = await connectTarget(context, 'pixel', {
      authorizedKeys: [],
      promptMode: 'wait',
    });
    target.adbPrompt.answerPrompt('deny');
    await retryFirstDevice(context);
    target.adbPrompt.answerPrompt('allowAlways');
    await jest.advanceTimersByTimeAsync(100);

    expect(listStatuses(context)).toEqual(['ready']);
  });
});

describe('identity', () => {
  test('two targets on a hub answer separately', async () => {
    const context = createOtgContext();
    context.usb.attachTarget('pixel', AUTHORIZED_STATE);
    await connectTarget(context, 'android6');

    const models = listOtgDevices(context).map(({ serial }) => readModel(context, serial));

    expect(await Promise.all(models)).toEqual(['Pixel 7 Pro', 'Nexus 5']);
  });

  test.each([null, '', '0123456789ABCDEF'])(
    'a device with serial number %j is usable, and its id never reaches the next device',
    async (serialNumber) => {
      const context = createOtgContext();
      reportSerialNumber(context, serialNumber);
      await connectTarget(context, 'pixel');
      const [{ serial }] = listOtgDevices(context);
      expect(await readModel(context, serial)).toBe('Pixel 7 Pro');

      context.usb.detachTarget('pixel');
      await connectTarget(context, 'android6');

      await expect(readModel(context, serial)).rejects.toMatchObject({
        reason: 'targetDisconnected',
      });
    },
  );

  test('two devices with one serial number answer separately', async () => {
    const context = createOtgContext();
    reportSerialNumber(context, 'CLONE');
    await connectTarget(context, 'pixel');
    await connectTarget(context, 'android6');

    const models = listOtgDevices(context).map(({ serial }) => readModel(context, serial));

    expect(await Promise.all(models)).toEqual(['Pixel 7 Pro', 'Nexus 5']);
  });

  test('a serial number that was seen twice identifies no later attach', async () => {
    const context = createOtgContext();
    reportSerialNumber(context, 'CLONE');
    await connectTarget(context, 'pixel');
    await connectTarget(context, 'android6');
    context.usb.detachTarget('pixel');
    context.usb.detachTarget('android6');
    await connectTarget(context, 'android6');

    expect(listOtgDevices(context)).toMatchObject([{ hasRealSerial: false, status: 'ready' }]);
    expect(context.services.otgDeviceService.findDevice('CLONE')).toBeUndefined();
  });
});

describe('a transfer that fails before the detach event', () => {
  /** Unplugs a connected target, and returns the statuses that the device has from then on. */
  async function unplugWithDelayedEvent(eventDelayMs) {
    const simulator = createSimulator({ scenario: 'fresh' });
    const { transport } = simulator.usb;
    const subscribeToDeviceEvents = (listener) =>
      transport.subscribeToDeviceEvents((event) =>
        setTimeout(listener, event.type === 'detached' ? eventDelayMs : 0, event),
      );
    const usbTransport = { ...transport, subscribeToDeviceEvents };
    const services = createServices({ ...simulator.ports, usbTransport });
    await connectTarget(simulator, 'qualcomm');
    const statuses: string[] = [];
    services.otgDeviceService.deviceStore.subscribe(() =>
      statuses.push(...listStatuses({ services })),
    );
    simulator.usb.detachTarget('qualcomm');
    await jest.advanceTimersByTimeAsync(DETACH_EVENT_TIMEOUT_MS);
    return statuses;
  }

  test('is not shown as a failed connection', async () => {
    expect(await unplugWithDelayedEvent(200)).toEqual(['offline']);
  });

  test('is a failed connection when no event follows', async () => {
    expect(await unplugWithDelayedEvent(60_000)).toEqual(['failed']);
  });
});

describe('faults', () => {
  test.each(['malformedPacket', 'oversizedPacket', 'silent'] as const)(
    'the fault %s releases the interface, and Retry connects',
    async (fault) => {
      const context = createOtgContext();
      const target = await connectTarget(context, 'pixel');
      target.updateState({ fault });
      void readModel(context, PIXEL_SERIAL);
      await jest.advanceTimersByTimeAsync(40_000);
      expect(listStatuses(context)).toEqual(['failed']);
      expect(target.isInterfaceClaimed()).toBe(false);

      target.updateState({ fault: 'none' });
      await retryFirstDevice(context);

      expect(await readModel(context, PIXEL_SERIAL)).toBe('Pixel 7 Pro');
    },
  );

  test('a device that cannot be opened fails with the cause', async () => {
    const context = createOtgContext();
    jest.spyOn(context.usb.transport, 'openDevice').mockRejectedValue(new Error('claim failed'));
    await connectTarget(context, 'pixel');

    expect(listOtgDevices(context)).toMatchObject([
      { status: 'failed', failureDetail: 'Error: claim failed' },
    ]);
  });

  test('a detach after any transfer ends the operation and leaves the next attach working', async () => {
    const context = createOtgContext();
    const { usb, services } = context;
    const targetIds = constantFrom('pixel', 'android6', 'qualcomm');

    await assert(
      asyncProperty(targetIds, nat(70), async (id, detachAfterTransferCount) => {
        const target = await connectTarget(context, id, { detachAfterTransferCount });
        const { serial } = target.profile;
        const runOperation = () =>
          id === 'qualcomm'
            ? services.fastbootService.readBootloaderState(serial)
            : readModel(context, serial);
        const onSettled = jest.fn();
        runOperation().then(onSettled, onSettled);
        await jest.advanceTimersByTimeAsync(100);
        expect(onSettled).toHaveBeenCalled();

        usb.detachTarget(id);
        await jest.advanceTimersByTimeAsync(0);
        expect(target.isInterfaceClaimed()).toBe(false);

        await connectTarget(context, id, { detachAfterTransferCount: null });
        await expect(runOperation()).resolves.toBeTruthy();
        usb.detachTarget(id);
      }),
      { numRuns: 60 },
    );
  });
});
