import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectableRow } from '@/components/ui/SelectableRow';
import { SheetRows } from '@/components/ui/Sheet';
import type { BatchPlan } from '@/domain/packages/batch';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { PackageAction } from '@/domain/packages/packageState';
import { useProtectionText } from '@/hooks/useApps';

import { AppName, BatchGroup } from './BatchGroup';

interface BatchPlanGroupsProps {
  action: PackageAction;
  plan: BatchPlan;
  acknowledgedNames: ReadonlySet<string>;
  onToggleCritical: (packageName: string) => void;
}

/** Names every requested app, under what the batch does with it. */
export function BatchPlanGroups(props: BatchPlanGroupsProps): ReactElement {
  const { action, plan, acknowledgedNames, onToggleCritical } = props;
  const { t } = useTranslation();
  const getProtectionText = useProtectionText();
  const isPermanent = (app: ManagedApp): boolean => action === 'uninstall' && !app.isSystem;
  const describeProtection = ({ protection }: ManagedApp): string | undefined =>
    protection && getProtectionText(protection);

  return (
    <>
      <BatchGroup
        title={t('apps.batch.groups.permanent')}
        tone="error"
        items={plan.ordinary.filter(isPermanent)}
      />
      <BatchGroup
        title={t('apps.batch.groups.ordinary')}
        items={plan.ordinary.filter((app) => !isPermanent(app))}
      />
      <BatchGroup
        title={t('apps.batch.groups.critical')}
        tone="error"
        items={plan.critical}
        renderItem={(app) => (
          <SheetRows>
            <SelectableRow
              role="checkbox"
              title={app.label}
              subtitle={[
                describeProtection(app),
                isPermanent(app) && t('apps.change.effects.permanent'),
              ]
                .filter(Boolean)
                .join('\n')}
              isSelected={acknowledgedNames.has(app.package)}
              onPress={() => onToggleCritical(app.package)}
            />
          </SheetRows>
        )}
      />
      <BatchGroup
        title={t('apps.batch.groups.blocked')}
        items={plan.blocked}
        renderItem={(app) => <AppName app={app} detail={describeProtection(app)} />}
      />
      <BatchGroup
        title={t('apps.batch.groups.unchanged')}
        items={plan.unchanged}
        renderItem={(app) => <AppName app={app} detail={t(`apps.states.${app.state}`)} />}
      />
      <BatchGroup
        title={t('apps.batch.groups.absent')}
        items={plan.absentNames.map((name) => ({ package: name, label: name }))}
      />
    </>
  );
}
