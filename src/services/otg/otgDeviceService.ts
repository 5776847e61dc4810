import { OperationError } from '@/domain/failures/operationError';
import { canRetryConnection, type OtgDevice } from '@/domain/otg/otgDevice';
import type { UsbDeviceDescriptor } from '@/domain/otg/usbDescriptor';
import { matchUsbInterface } from '@/domain/otg/usbInterface';
import type { UsbTransport } from '@/ports/usbTransport';

import type { AdbKeyService } from './adbKeyService';
import type { DeviceLink } from './deviceLink';
import type { DeviceRegistry, OtgDeviceStore } from './deviceRegistry';
import { createDeviceSession, type DeviceSession } from './deviceSession';

type LinkInMode<Mode> = Extract<DeviceLink, { mode: Mode }>;

export interface OtgDeviceService {
  deviceStore: OtgDeviceStore;
  isHostSupported(): boolean;
  findDevice(serial: string): OtgDevice | undefined;
  /** Reconciles the list with the bus. It repeats no permission request. */
  refreshDevices(): Promise<void>;
  /** Asks again for permission and authorization. Does nothing unless `canRetryConnection`. */
  retryConnection(serial: string): void;
  /** Removes an offline device from the list. */
  forgetDevice(serial: string): void;
  findLink(serial: string): DeviceLink | null;
  /** Throws an `OperationError` unless the device is `ready` in `mode`. */
  getLink<Mode extends DeviceLink['mode']>(serial: string, mode: Mode): LinkInMode<Mode>;
}

export function createOtgDeviceService(
  transport: UsbTransport,
  registry: DeviceRegistry,
  adbKeyService: AdbKeyService,
): OtgDeviceService {
  const { deviceStore } = registry;
  /** By `deviceName`. An unknown device has no session, so it never raises a permission dialog. */
  const sessions = new Map<string, DeviceSession | null>();
  let eventCount = 0;

  function handleAttach(descriptor: UsbDeviceDescriptor): void {
    const { deviceName } = descriptor;
    if (sessions.has(deviceName)) return;
    const match = matchUsbInterface(descriptor);
    const session =
      match.mode === 'unknown'
        ? null
        : createDeviceSession({
            transport,
            adbKeyService,
            deviceName,
            match,
            onSerialNumber: (serialNumber) => registry.identifyAttachment(deviceName, serialNumber),
            onChange: (changes) => registry.updateAttachment(deviceName, changes),
          });
    sessions.set(deviceName, session);
    registry.addAttachment(descriptor, match.mode);
    session?.startSession();
  }

  function handleDetach(deviceName: string): void {
    sessions.get(deviceName)?.stopSession();
    sessions.delete(deviceName);
    registry.removeAttachment(deviceName);
  }

  async function refreshDevices(): Promise<void> {
    const previousEventCount = eventCount;
    const descriptors = await transport.listDevices();
    // An event during the call makes its result stale.
    if (eventCount !== previousEventCount) return refreshDevices();
    const listedNames = descriptors.map(({ deviceName }) => deviceName);
    [...sessions.keys()].filter((name) => !listedNames.includes(name)).forEach(handleDetach);
    descriptors.forEach(handleAttach);
  }

  function findDevice(serial: string): OtgDevice | undefined {
    return deviceStore.getState().devices.find((device) => device.serial === serial);
  }

  function findSession(serial: string): DeviceSession | null {
    const attachment = findDevice(serial)?.attachment;
    return (attachment && sessions.get(attachment.deviceName)) ?? null;
  }

  function findLink(serial: string): DeviceLink | null {
    return findSession(serial)?.getLink() ?? null;
  }

  transport.subscribeToDeviceEvents((event) => {
    eventCount += 1;
    if (event.type === 'attached') handleAttach(event.device);
    else handleDetach(event.deviceName);
  });

  return {
    deviceStore,
    findDevice,
    findLink,
    refreshDevices,
    forgetDevice: registry.forgetDevice,
    isHostSupported: () => transport.isHostSupported(),
    retryConnection(serial) {
      const device = findDevice(serial);
      if (device && canRetryConnection(device)) findSession(serial)?.startSession();
    },
    getLink<Mode extends DeviceLink['mode']>(serial: string, mode: Mode) {
      const link = findLink(serial);
      if (link?.mode === mode) return link as LinkInMode<Mode>;
      if (link) throw new OperationError('targetWrongMode');
      const isUnauthorized = findDevice(serial)?.status === 'awaitingAuthorization';
      throw new OperationError(isUnauthorized ? 'targetUnauthorized' : 'targetDisconnected');
    },
  };
}
