import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findFiltering } from '@/domain/dns/dnsProvider';
import type { DnsState } from '@/domain/dns/dnsState';
import { getUniformScale } from '@/domain/speed/animationScale';
import { useAdaptiveBattery } from '@/hooks/useBattery';
import { useDnsName, useDnsState } from '@/hooks/useDns';
import { useIsElevated } from '@/hooks/usePrivileges';
import { useSpeedState, type SpeedState } from '@/hooks/useSpeed';
import { useFormatters } from '@/providers/LanguageProvider';

import { ToolCard } from './ToolCard';

export function SpeedToolCard(): ReactElement {
  const { t } = useTranslation();
  const { formatAnimationScale } = useFormatters();
  const { data } = useSpeedState();

  function describeSpeed({ scales, display }: SpeedState): string {
    const uniformScale = getUniformScale(scales);
    const scale =
      uniformScale === null ? t('home.mixedScales') : formatAnimationScale(uniformScale);
    return `${scale} · ${t('units.dpi', { value: display.current.density })}`;
  }

  return (
    <ToolCard
      icon="speedometer"
      tone="accent"
      title={t('speed.title')}
      value={data && describeSpeed(data)}
      href="/speed"
    />
  );
}

export function DnsToolCard(): ReactElement {
  const { t } = useTranslation();
  const getDnsName = useDnsName();
  const { data } = useDnsState();

  function describeDns(state: DnsState): string {
    const isBlockingAds =
      state.mode === 'hostname' && findFiltering(state.hostname ?? '') === 'ads';
    return isBlockingAds ? t('home.blocksAds', { name: getDnsName(state) }) : getDnsName(state);
  }

  return (
    <ToolCard
      icon="shield-lock-outline"
      tone="success"
      title={t('dns.title')}
      value={data && describeDns(data)}
      href="/dns"
    />
  );
}

export function BatteryToolCard(): ReactElement {
  const { t } = useTranslation();
  const { data: isAdaptive, isSuccess } = useAdaptiveBattery();
  return (
    <ToolCard
      icon="battery-heart-variant"
      tone="success"
      title={t('battery.title')}
      value={isSuccess ? t(isAdaptive ? 'home.adaptiveOn' : 'home.adaptiveOff') : undefined}
      href="/battery"
      isLocked={!useIsElevated()}
    />
  );
}

export function BootToolCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolCard
      icon="power"
      tone="error"
      title={t('boot.title')}
      value={t('home.bootModes')}
      href="/boot"
      isLocked={!useIsElevated()}
    />
  );
}
