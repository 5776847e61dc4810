import type { BootTarget } from '@/domain/boot/bootMode';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

export const BOOT_TARGET_APPEARANCE: Record<BootTarget, { icon: IconName; tone: Tone }> = {
  system: { icon: 'restart', tone: 'accent' },
  recovery: { icon: 'wrench-outline', tone: 'success' },
  bootloader: { icon: 'lock-open-variant-outline', tone: 'warning' },
  download: { icon: 'download-outline', tone: 'warning' },
  fastbootd: { icon: 'flash-outline', tone: 'violet' },
  safeMode: { icon: 'shield-outline', tone: 'accent' },
  powerOff: { icon: 'power', tone: 'error' },
};
