import { useTranslation } from 'react-i18next';

import { isOriginalUnset, type Change } from '@/domain/changes/change';
import { useFormatters } from '@/providers/LanguageProvider';

import { useDnsName } from './useDns';

interface ChangeText {
  getChangeTitle: (change: Change) => string;
  /** The original and the current value. */
  describeChange: (change: Change) => string;
}

export function useChangeText(): ChangeText {
  const { t } = useTranslation();
  const { formatAnimationScale, formatDisplayMetrics } = useFormatters();
  const getDnsName = useDnsName();

  function formatSwitch(isOn: boolean | null): string {
    if (isOn === null) return t('common.unknown');
    return t(isOn ? 'common.on' : 'common.off');
  }

  function formatValue(change: Change, side: 'original' | 'current'): string {
    switch (change.kind) {
      case 'animation':
        return formatAnimationScale(change[side]);
      case 'dns':
        return getDnsName(change[side]);
      case 'display':
        return formatDisplayMetrics(change[side]);
      case 'package':
        return t(`apps.states.${change[side]}`);
      default:
        return formatSwitch(change[side]);
    }
  }

  return {
    getChangeTitle(change) {
      if (change.kind === 'package') return change.label;
      if (change.kind === 'adaptiveBattery') return t('battery.adaptive');
      return t(`changes.names.${change.kind === 'animation' ? change.id : change.kind}`);
    },
    describeChange(change) {
      if (change.kind === 'package' && change.obstacle)
        return t(`changes.obstacles.${change.obstacle}`);
      const value = formatValue(change, 'original');
      const original = isOriginalUnset(change) ? t('changes.defaultValue', { value }) : value;
      return `${original} → ${formatValue(change, 'current')}`;
    },
  };
}
