import type { BootTarget } from '@/domain/boot/bootMode';

import { chainCommands } from './commandLine';

const REBOOT_COMMANDS: Record<BootTarget, string> = {
  system: 'reboot',
  recovery: 'reboot recovery',
  bootloader: 'reboot bootloader',
  download: 'reboot download',
  fastbootd: 'reboot fastboot',
  // The shell user may not set the property, and the phone must then not restart.
  safeMode: chainCommands('setprop persist.sys.safemode 1', 'reboot'),
  powerOff: 'reboot -p',
};

export function buildRebootCommand(target: BootTarget): string {
  return REBOOT_COMMANDS[target];
}
