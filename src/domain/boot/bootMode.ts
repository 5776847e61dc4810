export const BOOT_MODES = [
  'system',
  'recovery',
  'bootloader',
  'fastbootd',
  'safeMode',
  'powerOff',
] as const;
export type BootMode = (typeof BOOT_MODES)[number];
export type BootTarget = BootMode | 'download';

/** Without this property Android turns `reboot fastboot` into `reboot bootloader`. */
export const DYNAMIC_PARTITIONS_PROPERTY = 'ro.boot.dynamic_partitions';

/** Samsung's bootloader has Download mode in place of fastboot. */
export function resolveBootTarget(mode: BootMode, manufacturer: string): BootTarget {
  return mode === 'bootloader' && manufacturer.toLowerCase() === 'samsung' ? 'download' : mode;
}
