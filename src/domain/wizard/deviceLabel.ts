import { formatUsbIds, getDeviceLabel, type OtgDevice } from '@/domain/otg/otgDevice';

const GENERIC_NAME_PATTERN = /^(android|fastboot)$/i;

/** Many bootloaders call themselves "Android", which does not tell the user what is erased. */
export function getDistinctLabel(device: OtgDevice): string {
  const label = getDeviceLabel(device);
  if (!GENERIC_NAME_PATTERN.test(label)) return label;
  return device.hasRealSerial ? device.serial : formatUsbIds(device);
}
