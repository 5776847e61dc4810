import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolCard } from '@/components/home/ToolCard';
import { filterApps, type ManagedApp } from '@/domain/packages/managedApp';
import { useApps, useAreAppActionsLocked } from '@/hooks/useApps';
import { useServices } from '@/providers/ServicesProvider';

export function AppsToolCard(): ReactElement {
  const { t } = useTranslation();
  const { thisPhone } = useServices();
  const { data } = useApps(thisPhone);

  function describeApps(apps: ManagedApp[]): string {
    const disabledCount = filterApps(apps, 'disabled').length;
    const total = t('apps.count', { count: apps.length });
    if (disabledCount === 0) return total;
    return `${total} · ${t('apps.disabledCount', { count: disabledCount })}`;
  }

  return (
    <ToolCard
      icon="view-grid-outline"
      tone="violet"
      title={t('tabs.apps')}
      value={data && describeApps(data)}
      href="/apps"
      isLocked={useAreAppActionsLocked(thisPhone)}
    />
  );
}
