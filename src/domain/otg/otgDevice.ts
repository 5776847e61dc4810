import { z } from 'zod';

/** What is stored of a device between attaches. */
export const knownDeviceSchema = z.object({
  /** The USB serial number, or a generated id when `hasRealSerial` is false. */
  serial: z.string(),
  vendorId: z.int(),
  productId: z.int(),
  /** For an offline device, the mode of its last attach. */
  mode: z.enum(['adb', 'fastboot', 'unknown']),
  model: z.string().optional(),
  lastSeen: z.number(),
});
export type KnownDevice = z.infer<typeof knownDeviceSchema>;

export type ConnectionStatus =
  /** Android's USB permission dialog is open, so the serial number is not readable yet. */
  | 'requestingPermission'
  | 'permissionDenied'
  | 'connecting'
  /** The target shows "Allow USB debugging?", or its user denied it, which sends nothing. */
  | 'awaitingAuthorization'
  | 'ready'
  /** The interface was released after a fault, and the device is still attached. */
  | 'failed'
  /** The device has neither an ADB nor a fastboot interface. */
  | 'unsupported'
  | 'offline';

export type AuthState = 'unauthorized' | 'authorized' | 'offline';

export interface OtgDevice extends KnownDevice {
  status: ConnectionStatus;
  /**
   * False before permission, and for a missing, placeholder or duplicate serial number. `serial`
   * then identifies this attach only, and the device leaves the list when it detaches.
   */
  hasRealSerial: boolean;
  /** Null while offline. `deviceName` stays the same when `serial` changes after permission. */
  attachment: { deviceName: string; attachedAt: number } | null;
  /** True for an authorized ADB device in recovery, sideload or another state than Android. */
  isOutsideAndroid?: boolean;
  /** The technical cause of the status `failed`. */
  failureDetail?: string;
}

export const SAMSUNG_VENDOR_ID = 0x04e8;

/** Values that many unrelated devices report. */
const PLACEHOLDER_SERIAL_PATTERN = /^(0+|0?123456789(0|abcdef?)?|unknown|android|\?+)$/i;

const GENERIC_MODEL_PATTERN = /^(android|fastboot)$/i;

/** Returns null for a serial number that cannot identify a device. */
export function normalizeSerialNumber(serialNumber: string | null): string | null {
  // Some bootloaders pad the descriptor with uninitialized memory.
  const serial = /^[ -~]*/.exec(serialNumber ?? '')?.[0].trim() ?? '';
  return serial === '' || PLACEHOLDER_SERIAL_PATTERN.test(serial) ? null : serial;
}

export function getAuthState({ status }: OtgDevice): AuthState {
  if (status === 'offline') return 'offline';
  return status === 'ready' ? 'authorized' : 'unauthorized';
}

export function canRetryConnection({ status }: OtgDevice): boolean {
  return status === 'permissionDenied' || status === 'awaitingAuthorization' || status === 'failed';
}

/** As `lsusb` prints them: `18d1:4ee7`. */
export function formatUsbIds({ vendorId, productId }: KnownDevice): string {
  return [vendorId, productId].map((id) => id.toString(16).padStart(4, '0')).join(':');
}

/** Many bootloaders call themselves "Android", which does not tell the user which phone it is. */
export function getDeviceLabel(device: OtgDevice): string {
  const { model, serial, hasRealSerial } = device;
  if (model !== undefined && !GENERIC_MODEL_PATTERN.test(model)) return model;
  return hasRealSerial ? serial : formatUsbIds(device);
}
