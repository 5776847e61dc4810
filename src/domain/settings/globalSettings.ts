export const ANIMATION_SCALE_KEYS = [
  'window_animation_scale',
  'transition_animation_scale',
  'animator_duration_scale',
] as const;
export const DNS_MODE_KEY = 'private_dns_mode';
export const DNS_SPECIFIER_KEY = 'private_dns_specifier';
export const DNS_DEFAULT_MODE_KEY = 'private_dns_default_mode';
export const ADAPTIVE_BATTERY_KEY = 'adaptive_battery_management_enabled';
export const BOOT_COUNT_KEY = 'boot_count';

export type AnimationScaleKey = (typeof ANIMATION_SCALE_KEYS)[number];

/** By key. An unset key has the value null. */
export type SettingValues = Record<string, string | null>;

export interface SettingAssignment {
  key: string;
  /** Null unsets the key. */
  value: string | null;
}

export function getSettingSnapshotKey(settingKey: string): string {
  return settingKey === ADAPTIVE_BATTERY_KEY ? 'adaptive_battery' : settingKey;
}
