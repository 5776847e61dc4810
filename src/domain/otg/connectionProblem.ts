import { SAMSUNG_VENDOR_ID, type ConnectionStatus, type OtgDevice } from './otgDevice';

export type ConnectionProblemKind =
  Exclude<ConnectionStatus, 'ready'> | 'unlisted' | 'inFastboot' | 'inAdb' | 'outsideAndroid';

/** Why a screen cannot use its device. `device` is the one that Retry applies to. */
export interface ConnectionProblem {
  kind: ConnectionProblemKind;
  device?: OtgDevice;
}

const SAMSUNG_DOWNLOAD_PRODUCT_IDS: readonly number[] = [0x685d, 0x6601, 0x68c3];

/** True while the serial number is unreadable, so the device could be any remembered one. */
export function isAwaitingPermission({ status }: OtgDevice): boolean {
  return status === 'requestingPermission' || status === 'permissionDenied';
}

export function findConnectionProblem(
  devices: OtgDevice[],
  serial: string,
  expectedMode: 'adb' | 'fastboot',
): ConnectionProblem | null {
  const device =
    devices.find((candidate) => candidate.serial === serial && candidate.attachment) ??
    devices.find(isAwaitingPermission);
  if (!device) {
    // A device without a serial number leaves the list, and its next attach is a new device.
    const isListed = devices.some((candidate) => candidate.serial === serial);
    return { kind: isListed ? 'offline' : 'unlisted' };
  }
  if (device.status !== 'ready') return { kind: device.status, device };
  if (device.mode !== expectedMode) {
    return { kind: device.mode === 'adb' ? 'inAdb' : 'inFastboot', device };
  }
  return device.isOutsideAndroid ? { kind: 'outsideAndroid', device } : null;
}

export function classifyUnknownDevice({
  vendorId,
  productId,
}: OtgDevice): 'generic' | 'samsung' | 'samsungDownload' {
  if (vendorId !== SAMSUNG_VENDOR_ID) return 'generic';
  return SAMSUNG_DOWNLOAD_PRODUCT_IDS.includes(productId) ? 'samsungDownload' : 'samsung';
}
