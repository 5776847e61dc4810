import type { UsbDeviceDescriptor } from '@/domain/otg/usbDescriptor';
import type { UsbConnection } from '@/ports/usbTransport';

import { findFunctionSelection } from '../../../dev/usb/interfaceSelection';
import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../../dev/usb/targetState';
import { createUsbBus, type UsbBus } from '../../../dev/usb/usbBus';
import { BOOT_DURATION_MS, SHUTDOWN_DURATION_MS, type UsbTarget } from '../../../dev/usb/usbTarget';

export const REBOOT_DURATION_MS = SHUTDOWN_DURATION_MS + BOOT_DURATION_MS;

export interface OpenedTarget {
  bus: UsbBus;
  target: UsbTarget;
  connection: UsbConnection;
}

export async function getDevice(bus: UsbBus, id: TargetId): Promise<UsbDeviceDescriptor> {
  const devices = await bus.transport.listDevices();
  const device = devices.find(({ deviceName }) => deviceName === bus.getTarget(id).getDeviceName());
  if (!device) throw new Error(`Target ${id} is not attached`);
  return device;
}

export async function openConnection(bus: UsbBus, id: TargetId): Promise<UsbConnection> {
  const device = await getDevice(bus, id);
  const selection = findFunctionSelection(device);
  if (!selection) throw new Error(`Target ${id} has no ADB or fastboot interface`);
  await bus.transport.requestPermission(device.deviceName);
  return bus.transport.openDevice(device.deviceName, selection);
}

/** Attaches a target whose prompts wait, on a new bus, and claims its interface. */
export async function openTarget(
  id: TargetId,
  changes: Partial<TargetState> = {},
): Promise<OpenedTarget> {
  const bus = createUsbBus({ promptMode: 'wait' });
  const target = bus.attachTarget(id, changes);
  return { bus, target, connection: await openConnection(bus, id) };
}

/** Whether `promise` is still unsettled after `durationMs` of fake time. */
export async function isPendingAfter(
  promise: Promise<unknown>,
  durationMs = 60_000,
): Promise<boolean> {
  let isPending = true;
  const markSettled = (): boolean => (isPending = false);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(durationMs);
  return isPending;
}

export function listViolatedRules(target: UsbTarget): string[] {
  return target.violations.map(({ rule }) => rule);
}
