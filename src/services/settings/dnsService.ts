import {
  DNS_SETTING_KEYS,
  resolveDnsState,
  type DnsMode,
  type DnsState,
} from '@/domain/dns/dnsState';
import { hostnameSchema } from '@/domain/dns/hostname';
import {
  DNS_MODE_KEY,
  DNS_SPECIFIER_KEY,
  type SettingAssignment,
} from '@/domain/settings/globalSettings';
import type { DeviceShell } from '@/ports/deviceShell';

import type { GlobalSettingsService } from './globalSettingsService';

export type DnsRequest =
  { mode: Exclude<DnsMode, 'hostname'> } | { mode: 'hostname'; hostname: string };

export interface DnsService {
  readDnsState(shell: DeviceShell): Promise<DnsState>;
  /** Resolves the assignments that undo the change. */
  applyDns(shell: DeviceShell, request: DnsRequest): Promise<SettingAssignment[]>;
}

export function createDnsService(globalSettings: GlobalSettingsService): DnsService {
  return {
    async readDnsState(shell) {
      return resolveDnsState(await globalSettings.readSettings(shell, DNS_SETTING_KEYS));
    },
    async applyDns(shell, request) {
      const assignments: SettingAssignment[] = [{ key: DNS_MODE_KEY, value: request.mode }];
      if (request.mode === 'hostname') {
        assignments.push({ key: DNS_SPECIFIER_KEY, value: hostnameSchema.parse(request.hostname) });
      }
      return globalSettings.writeSettings(shell, assignments);
    },
  };
}
