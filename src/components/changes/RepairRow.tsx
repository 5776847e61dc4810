import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBadges } from '@/components/apps/AppBadges';
import { AppIcon } from '@/components/apps/AppIcon';
import { IconTile } from '@/components/ui/IconTile';
import { SelectableRow, type SelectableRowProps } from '@/components/ui/SelectableRow';
import type { RepairItem } from '@/domain/changes/repair';
import { useDnsName } from '@/hooks/useDns';
import { useFormatters } from '@/providers/LanguageProvider';
import type { TargetDevice } from '@/services/targetDevice';

import { SETTING_APPEARANCE } from './settingAppearance';

interface RepairRowProps extends Pick<SelectableRowProps, 'title' | 'isSelected' | 'onPress'> {
  device: TargetDevice;
  item: RepairItem;
}

export function RepairRow({ device, item, ...rowProps }: RepairRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDisplayMetrics } = useFormatters();
  const getDnsName = useDnsName();
  if (item.kind === 'package') {
    return (
      <SelectableRow
        {...rowProps}
        role="checkbox"
        leading={<AppIcon device={device} app={item.app} size={40} />}
        titleVariant="monoRow"
        badge={<AppBadges app={item.app} showsInstallType={false} />}
      />
    );
  }
  const values =
    item.kind === 'display'
      ? [formatDisplayMetrics(item.state.current), formatDisplayMetrics(item.state.physical)]
      : [getDnsName(item.state), t('dns.modes.opportunistic')];
  return (
    <SelectableRow
      {...rowProps}
      role="checkbox"
      leading={<IconTile {...SETTING_APPEARANCE[item.kind]} />}
      subtitle={values.join(' → ')}
    />
  );
}
