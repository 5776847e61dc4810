import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusCard } from '@/components/ui/StatusCard';
import { findFiltering } from '@/domain/dns/dnsProvider';
import { DNS_MODES, type DnsMode, type DnsState } from '@/domain/dns/dnsState';

const MODE_APPEARANCE = {
  off: { icon: 'shield-off-outline', tone: 'neutral' },
  opportunistic: { icon: 'shield-half-full', tone: 'accent' },
  hostname: { icon: 'shield-check', tone: 'success' },
} as const;

interface DnsModeCardProps {
  state: DnsState;
  isBusy: boolean;
  onSelectMode: (mode: DnsMode) => void;
}

export function DnsModeCard({
  state: { mode, hostname },
  isBusy,
  onSelectMode,
}: DnsModeCardProps): ReactElement {
  const { t } = useTranslation();
  const isHostnameMode = mode === 'hostname';
  const isBlockingAds = isHostnameMode && findFiltering(hostname ?? '') === 'ads';
  const inactiveHint = hostname ? t('dns.savedHostname', { hostname }) : t(`dns.hints.${mode}`);
  return (
    <StatusCard
      {...MODE_APPEARANCE[mode]}
      title={isBlockingAds ? t('dns.blockingAds') : t(`dns.states.${mode}`)}
      subtitle={isHostnameMode && hostname ? hostname : inactiveHint}
      subtitleVariant={isHostnameMode && hostname ? 'mono' : 'caption'}
    >
      <SegmentedControl
        label={t('dns.modeLabel')}
        options={DNS_MODES.map((value) => ({ value, label: t(`dns.modes.${value}`) }))}
        selectedValue={mode}
        disabled={isBusy}
        onSelect={onSelectMode}
      />
    </StatusCard>
  );
}
