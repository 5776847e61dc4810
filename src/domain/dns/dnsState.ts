import {
  DNS_MODE_KEY,
  DNS_SPECIFIER_KEY,
  type SettingAssignment,
} from '@/domain/settings/globalSettings';

export const DNS_MODES = ['off', 'opportunistic', 'hostname'] as const;
export type DnsMode = (typeof DNS_MODES)[number];

export interface DnsState {
  mode: DnsMode;
  /** Android keeps it in every mode, and uses it in `hostname` mode. */
  hostname: string | null;
}

/** An unset or empty mode falls back to the vendor's default, then to Automatic. */
export function resolveDnsMode(mode: string | null, defaultMode: string | null): DnsMode {
  const effectiveMode = mode || defaultMode;
  return DNS_MODES.find((knownMode) => knownMode === effectiveMode) ?? 'opportunistic';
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
