import type { WizardMessage } from '@/domain/wizard/wizardSession';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

export const MESSAGE_APPEARANCE: Record<WizardMessage, { icon: IconName; tone: Tone }> = {
  wipeWarning: { icon: 'cellphone-remove', tone: 'error' },
  checking: { icon: 'magnify', tone: 'accent' },
  waitingForDevice: { icon: 'usb', tone: 'accent' },
  checkFailed: { icon: 'alert-outline', tone: 'warning' },
  readyToReboot: { icon: 'restart', tone: 'accent' },
  readyToLeaveFastbootd: { icon: 'restart', tone: 'accent' },
  waitingForFastboot: { icon: 'usb', tone: 'accent' },
  waitingForPermission: { icon: 'usb', tone: 'accent' },
  choosingAction: { icon: 'shield-key-outline', tone: 'accent' },
  readyToSend: { icon: 'cellphone-key', tone: 'accent' },
  oemCommandOffered: { icon: 'cellphone-key', tone: 'warning' },
  verifying: { icon: 'magnify', tone: 'accent' },
  waitingForKeys: { icon: 'cellphone-key', tone: 'accent' },
  readingResult: { icon: 'magnify', tone: 'accent' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'warning' },
  changed: { icon: 'check-circle-outline', tone: 'success' },
  unchanged: { icon: 'minus-circle-outline', tone: 'warning' },
  commandFailed: { icon: 'close-circle-outline', tone: 'error' },
  samsungUnsupported: { icon: 'cancel', tone: 'error' },
  oemUnlockNotAllowed: { icon: 'lock-alert-outline', tone: 'error' },
  rebootFailed: { icon: 'restart-alert', tone: 'error' },
  fastbootTimeout: { icon: 'clock-alert-outline', tone: 'error' },
  identityLost: { icon: 'link-variant-off', tone: 'error' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
};
