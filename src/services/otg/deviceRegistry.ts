import { createStore, type StoreApi } from 'zustand/vanilla';

import { normalizeSerialNumber, type OtgDevice } from '@/domain/otg/otgDevice';
import type { UsbDeviceDescriptor } from '@/domain/otg/usbDescriptor';
import type { UsbMode } from '@/domain/otg/usbInterface';
import type { RandomSource } from '@/ports/randomSource';
import type { KnownDeviceStore } from '@/stores/knownDeviceStore';

/**
 * Attached devices in the order of their attach, then offline ones. It changes synchronously with
 * each USB event, so a subscriber sees an attach before its permission dialog is answered.
 */
export type OtgDeviceStore = StoreApi<{ devices: OtgDevice[] }>;

/** Decides which device an attach is, and keeps the list of attached and remembered devices. */
export interface DeviceRegistry {
  deviceStore: OtgDeviceStore;
  addAttachment(descriptor: UsbDeviceDescriptor, mode: UsbMode): void;
  identifyAttachment(deviceName: string, serialNumber: string | null): void;
  updateAttachment(deviceName: string, changes: Partial<OtgDevice>): void;
  removeAttachment(deviceName: string): void;
  forgetDevice(serial: string): void;
}

export function createDeviceRegistry(
  knownDeviceStore: KnownDeviceStore,
  randomSource: RandomSource,
): DeviceRegistry {
  const attachedDevices = new Map<string, OtgDevice>();
  const deviceStore = createStore(() => ({ devices: listDevices() }));

  function listDevices(): OtgDevice[] {
    const attached = [...attachedDevices.values()];
    const offline = knownDeviceStore
      .getState()
      .devices.filter(({ serial }) => !attached.some((device) => device.serial === serial))
      .map((device): OtgDevice => {
        return { ...device, status: 'offline', hasRealSerial: true, attachment: null };
      });
    return [...attached, ...offline];
  }

  function publishDevices(): void {
    deviceStore.setState({ devices: listDevices() });
  }

  function updateAttachment(deviceName: string, changes: Partial<OtgDevice>): void {
    const previousDevice = attachedDevices.get(deviceName);
    if (!previousDevice) return;
    const device = { ...previousDevice, ...changes, lastSeen: Date.now() };
    attachedDevices.set(deviceName, device);
    if (device.hasRealSerial) knownDeviceStore.saveDevice(device);
    publishDevices();
  }

  function identifyAttachment(deviceName: string, serialNumber: string | null): void {
    const serial = normalizeSerialNumber(serialNumber);
    if (serial === null || knownDeviceStore.getState().duplicateSerials.includes(serial)) return;

    const [holderName] = [...attachedDevices].find(([, device]) => device.serial === serial) ?? [];
    if (holderName === undefined) {
      // The ADB banner of an earlier attach names the model better than a USB descriptor does.
      const model = knownDeviceStore.findDevice(serial)?.model;
      updateAttachment(deviceName, { serial, hasRealSerial: true, ...(model && { model }) });
    } else if (holderName !== deviceName) {
      knownDeviceStore.markSerialAsDuplicate(serial);
      updateAttachment(holderName, { hasRealSerial: false });
    }
  }

  return {
    deviceStore,
    identifyAttachment,
    updateAttachment,
    addAttachment({ deviceName, vendorId, productId, productName }, mode) {
      attachedDevices.set(deviceName, {
        serial: `usb-${randomSource.generateUuid().slice(-12)}`,
        hasRealSerial: false,
        vendorId,
        productId,
        mode,
        model: productName?.trim() || undefined,
        status: mode === 'unknown' ? 'unsupported' : 'requestingPermission',
        attachment: { deviceName, attachedAt: Date.now() },
        lastSeen: Date.now(),
      });
      publishDevices();
    },
    removeAttachment(deviceName) {
      const device = attachedDevices.get(deviceName);
      attachedDevices.delete(deviceName);
      if (device?.hasRealSerial) knownDeviceStore.saveDevice({ ...device, lastSeen: Date.now() });
      publishDevices();
    },
    forgetDevice(serial) {
      knownDeviceStore.deleteDevice(serial);
      publishDevices();
    },
  };
}
