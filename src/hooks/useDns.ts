import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BUILT_IN_DNS_PROVIDERS, type DnsProvider } from '@/domain/dns/dnsProvider';
import type { DnsState } from '@/domain/dns/dnsState';
import { useServices } from '@/providers/ServicesProvider';
import type { DnsRequest } from '@/services/settings/dnsService';

import { useDeviceQuery } from './useDeviceQuery';
import { useGlobalSettingsUndo } from './useGlobalSettingsUndo';
import { useOperation, type Operation } from './useOperation';

export function useDnsState(): UseQueryResult<DnsState> {
  const { dnsService, thisPhone } = useServices();
  return useDeviceQuery(thisPhone, {
    queryKey: ['dns'],
    queryFn: () => dnsService.readDnsState(thisPhone.shell),
  });
}

export function useDnsProviders(): DnsProvider[] {
  return [...BUILT_IN_DNS_PROVIDERS, ...useStore(useServices().dnsProviderStore).items];
}

/** Returns a function that names a DNS state: the mode, the provider, or else the hostname. */
export function useDnsName(): (state: Pick<DnsState, 'mode'> & Partial<DnsState>) => string {
  const { t } = useTranslation();
  const providers = useDnsProviders();
  return ({ mode, hostname }) => {
    if (mode !== 'hostname' || !hostname) return t(`dns.modes.${mode}`);
    return providers.find((provider) => provider.hostname === hostname)?.name ?? hostname;
  };
}

export function useDnsChange(): Operation<DnsRequest> {
  const { t } = useTranslation();
  const { dnsService } = useServices();
  const getDnsName = useDnsName();
  const reportChange = useGlobalSettingsUndo();
  return useOperation({
    runOperation: (request: DnsRequest, { shell }) => dnsService.applyDns(shell, request),
    describeFailure: () => ({ title: t('dns.changeFailed') }),
    onSuccess: (undoAssignments, request) =>
      reportChange(t('dns.changed', { name: getDnsName(request) }), undoAssignments),
  });
}
