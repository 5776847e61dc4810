import type { TFunction } from 'i18next';

import { formatUsbIds, type OtgDevice } from '@/domain/otg/otgDevice';
import type { UsbMode } from '@/domain/otg/usbInterface';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

export const MODE_APPEARANCE: Record<UsbMode, { icon: IconName; tone: Tone }> = {
  adb: { icon: 'cellphone', tone: 'accent' },
  fastboot: { icon: 'flash-outline', tone: 'violet' },
  unknown: { icon: 'usb', tone: 'neutral' },
};

/** `18d1:4ee7 · ADB` */
export function describeUsbIdentity(device: OtgDevice, t: TFunction): string {
  return `${formatUsbIds(device)} · ${t(`otg.modes.${device.mode}`)}`;
}
