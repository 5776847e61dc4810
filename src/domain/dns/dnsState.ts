import {
  DNS_DEFAULT_MODE_KEY,
  DNS_MODE_KEY,
  DNS_SPECIFIER_KEY,
  type SettingAssignment,
  type SettingValues,
} from '@/domain/settings/globalSettings';

export const DNS_SETTING_KEYS = [DNS_MODE_KEY, DNS_DEFAULT_MODE_KEY, DNS_SPECIFIER_KEY];

export const DNS_MODES = ['off', 'opportunistic', 'hostname'] as const;
export type DnsMode = (typeof DNS_MODES)[number];

export interface DnsState {
  mode: DnsMode;
  /** Android keeps it in every mode, and uses it in `hostname` mode. */
  hostname: string | null;
}

/** An unset or empty mode falls back to the vendor's default, then to Automatic. */
export function resolveDnsState(settings: SettingValues): DnsState {
  const mode = settings[DNS_MODE_KEY] || settings[DNS_DEFAULT_MODE_KEY];
  return {
    mode: DNS_MODES.find((knownMode) => knownMode === mode) ?? 'opportunistic',
    hostname: settings[DNS_SPECIFIER_KEY] || null,
  };
}

/**
 * Android applies each key at once. Hostname mode must never be active with a stale specifier, so
 * the mode is written last when it enters hostname mode, and first when it leaves it.
 */
export function orderDnsAssignments(assignments: SettingAssignment[]): SettingAssignment[] {
  const modeAssignment = assignments.find(({ key }) => key === DNS_MODE_KEY);
  const lastKey = modeAssignment?.value === 'hostname' ? DNS_MODE_KEY : DNS_SPECIFIER_KEY;
  return [
    ...assignments.filter(({ key }) => key !== lastKey),
    ...assignments.filter(({ key }) => key === lastKey),
  ];
}
