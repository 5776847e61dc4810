import type { UsbDeviceEvent } from '@/ports/usbTransport';

import { createMemoryStorage } from '../../../dev/ports/memoryStorage';
import { findFunctionSelection } from '../../../dev/usb/interfaceSelection';
import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import { breakPhone } from '../../../dev/usb/targetPhone';
import type { TargetState } from '../../../dev/usb/targetState';
import { createUsbBus } from '../../../dev/usb/usbBus';
import { readHeader, readPacket, requestToken, writeConnect } from './rawAdbHost';
import {
  getDevice,
  isPendingAfter,
  openConnection,
  openTarget,
  REBOOT_DURATION_MS,
} from './usbTestSupport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('devices', () => {
  test('each attach has a new deviceName', () => {
    const bus = createUsbBus();
    const events: UsbDeviceEvent[] = [];
    bus.transport.subscribeToDeviceEvents((event) => events.push(event));

    bus.attachTarget('pixel');
    bus.detachTarget('pixel');
    bus.attachTarget('pixel');

    expect(events).toMatchObject([
      { type: 'attached', device: { deviceName: '/dev/bus/usb/001/002' } },
      { type: 'detached', deviceName: '/dev/bus/usb/001/002' },
      { type: 'attached', device: { deviceName: '/dev/bus/usb/001/003' } },
    ]);
  });

  test('a phone without host support lists nothing', async () => {
    const bus = createUsbBus({ isHostSupported: false, attachedTargetIds: ['pixel'] });

    expect(await bus.transport.listDevices()).toEqual([]);
  });

  test.each<[TargetId, object | null]>([
    ['samsung', expect.objectContaining({ configurationId: 1, interfaceId: 4 })],
    ['samsungSecondConfiguration', expect.objectContaining({ configurationId: 2 })],
    ['samsungWithoutAdb', null],
    ['flashDrive', null],
  ])('the descriptor of %s places its ADB interface', async (id, expectedSelection) => {
    const bus = createUsbBus({ attachedTargetIds: [id] });

    expect(findFunctionSelection(await getDevice(bus, id))).toEqual(expectedSelection);
  });

  test("Samsung's other vendor interface cannot be opened", async () => {
    const { bus } = await openTarget('samsung');
    const { deviceName } = await getDevice(bus, 'samsung');
    const endpoints = { inEndpointAddress: 0x85, outEndpointAddress: 0x03 };
    const selection = { configurationId: 1, interfaceId: 3, alternateSetting: 0, ...endpoints };

    await expect(bus.transport.openDevice(deviceName, selection)).rejects.toThrow('is not ADB');
  });

  test('detaching one target leaves the other working', async () => {
    const { bus, connection } = await openTarget('pixel');
    bus.attachTarget('samsung');

    bus.detachTarget('samsung');

    expect(await requestToken(connection)).toHaveLength(20);
  });

  test('an interface stays claimed after a detach until the host closes it', async () => {
    const { bus, target, connection } = await openTarget('pixel');
    bus.detachTarget('pixel');
    bus.attachTarget('pixel');
    expect(target.isInterfaceClaimed()).toBe(true);

    await connection.closeConnection();

    expect(target.isInterfaceClaimed()).toBe(false);
  });

  test('a target can stay away after a reboot', async () => {
    const bus = createUsbBus();

    bus.attachTarget('pixel', { returnsFromReboot: false }).rebootTarget('bootloader');
    await jest.advanceTimersByTimeAsync(10 * REBOOT_DURATION_MS);

    expect(await bus.transport.listDevices()).toEqual([]);
  });

  test('targets and their phones survive a reload', async () => {
    const storage = createMemoryStorage();
    const changes: Partial<TargetState> = {
      mode: 'bootloader',
      isUnlocked: true,
      authorizedKeys: ['key'],
    };
    breakPhone(createUsbBus({ storage }).attachTarget('pixel', changes).getPhone());

    const bus = createUsbBus({ storage });

    expect((await getDevice(bus, 'pixel')).productId).toBe(0x4ee0);
    expect(bus.getTarget('pixel').getState()).toMatchObject(changes);
    expect(bus.getTarget('pixel').getPhone().state).toMatchObject({
      display: { sizeOverride: { width: 320, height: 640 } },
      settings: { private_dns_mode: 'hostname' },
      packages: { 'com.google.android.apps.nexuslauncher': { enabled: false } },
    });
  });
});

describe('permission', () => {
  test('the serial is unreadable after a denial', async () => {
    const bus = createUsbBus({ attachedTargetIds: ['pixel'], permissionMode: 'deny' });
    const { deviceName } = await getDevice(bus, 'pixel');

    expect(await bus.transport.requestPermission(deviceName)).toBe(false);
    await expect(bus.transport.getSerialNumber(deviceName)).rejects.toThrow('SecurityException');
  });

  test('the serial is unreadable after a detach', async () => {
    const { bus } = await openTarget('pixel');
    const { deviceName } = await getDevice(bus, 'pixel');

    bus.detachTarget('pixel');

    await expect(bus.transport.getSerialNumber(deviceName)).rejects.toThrow('SecurityException');
  });

  test.each<[TargetState['fastbootSerial'], string | null]>([
    ['same', 'SIMPIXEL7PRO001'],
    ['different', '100ORP7LEXIPMIS'],
    ['missing', null],
  ])('fastbootSerial %s reads as %s', async (fastbootSerial, expectedSerial) => {
    const { bus } = await openTarget('pixel', { mode: 'bootloader', fastbootSerial });
    const { deviceName } = await getDevice(bus, 'pixel');

    expect(await bus.transport.getSerialNumber(deviceName)).toBe(expectedSerial);
  });

  test('a request waits for its answer', async () => {
    const bus = createUsbBus({ attachedTargetIds: ['pixel'], permissionMode: 'wait' });
    const request = bus.transport.requestPermission((await getDevice(bus, 'pixel')).deviceName);
    expect(await isPendingAfter(request)).toBe(true);

    bus.answerPermissionRequest('pixel', true);

    expect(await request).toBe(true);
    expect(bus.getPermissionRequestCount()).toBe(1);
  });

  test('a detach resolves a waiting request with false', async () => {
    const bus = createUsbBus({ attachedTargetIds: ['pixel'], permissionMode: 'wait' });
    const request = bus.transport.requestPermission((await getDevice(bus, 'pixel')).deviceName);

    bus.detachTarget('pixel');

    expect(await request).toBe(false);
  });
});

describe('faults', () => {
  test('a silent target does not reply', async () => {
    const { connection } = await openTarget('pixel', { fault: 'silent' });

    expect(await isPendingAfter(requestToken(connection))).toBe(true);
  });

  test.each<[TargetState['fault'], number, number]>([
    ['malformedPacket', 20, 0],
    ['oversizedPacket', 12, 0x7fffffff],
  ])('%s sets the header word at offset %i to %i', async (fault, offset, expectedWord) => {
    const { connection } = await openTarget('pixel', { fault });

    await writeConnect(connection);

    expect((await readHeader(connection)).readUInt32LE(offset)).toBe(expectedWord);
  });

  test('a detach before the reply leaves the next attach working', async () => {
    const { bus, connection } = await openTarget('pixel', { fault: 'detachBeforeReply' });
    await expect(requestToken(connection)).rejects.toThrow('detached');

    bus.attachTarget('pixel');

    expect(await requestToken(await openConnection(bus, 'pixel'))).toHaveLength(20);
  });

  test('the transfer after detachAfterTransferCount detaches the target', async () => {
    const { target, connection } = await openTarget('pixel', { detachAfterTransferCount: 2 });
    await writeConnect(connection);
    expect(target.getDeviceName()).not.toBeNull();

    await expect(readPacket(connection)).rejects.toThrow('detached');
    expect(target.getDeviceName()).toBeNull();
  });
});
