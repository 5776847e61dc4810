import { matchUsbInterface } from '@/domain/otg/usbInterface';
import type { FileChunkReader } from '@/ports/fileAccess';
import type { UsbConnection } from '@/ports/usbTransport';
import { connectAdb } from '@/protocols/adb/adbConnection';
import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';
import type { RsaKey } from '@/protocols/adb/rsa/rsaKey';

import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../../dev/usb/targetState';
import { createUsbBus, type UsbBus } from '../../../dev/usb/usbBus';

/** Claims the interface that `matchUsbInterface` selects. */
export async function claimInterface(bus: UsbBus, id: TargetId): Promise<UsbConnection> {
  const devices = await bus.transport.listDevices();
  const device = devices.find(({ deviceName }) => deviceName === bus.getTarget(id).getDeviceName());
  const selection = device && matchUsbInterface(device).selection;
  if (!selection) throw new Error(`target ${id} has no ADB or fastboot interface`);
  await bus.transport.requestPermission(device.deviceName);
  return bus.transport.openDevice(device.deviceName, selection);
}

export async function attachTarget(id: TargetId, state: Partial<TargetState> = {}) {
  const bus = createUsbBus({ promptMode: 'wait' });
  const target = bus.attachTarget(id, state);
  return { bus, target, connection: await claimInterface(bus, id) };
}

/** Connects to a target that has stored `key`. */
export async function connectAuthorizedTarget(
  id: TargetId,
  key: RsaKey,
  state: Partial<TargetState> = {},
) {
  const authorizedKeys = [encodeAdbPublicKey(key)];
  const { bus, target, connection } = await attachTarget(id, { authorizedKeys, ...state });
  return { bus, target, adb: await connectAdb(connection, { key }) };
}

export function createBytesReader(bytes: Uint8Array): FileChunkReader {
  let offset = 0;
  return {
    readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
    closeReader() {},
  };
}
