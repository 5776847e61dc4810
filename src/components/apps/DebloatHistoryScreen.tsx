import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { indexAppsByPackage } from '@/domain/packages/managedApp';
import {
  useApps,
  useAreAppActionsLocked,
  useDebloatRecords,
  useDeviceCaption,
} from '@/hooks/useApps';
import { useRecordRestore } from '@/hooks/usePackageChange';
import { useFormatters } from '@/providers/LanguageProvider';
import type { TargetDevice } from '@/services/targetDevice';

import { DebloatRecordRow } from './DebloatRecordRow';

export function DebloatHistoryScreen({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useApps(device);
  const records = useDebloatRecords(device);
  const restore = useRecordRestore(device);
  const isLocked = useAreAppActionsLocked(device);
  const appsByPackage = useMemo(() => indexAppsByPackage(query.data ?? []), [query.data]);
  return (
    <Screen title={t('apps.history.title')} subtitle={useDeviceCaption(device)}>
      {query.isSuccess ? (
        <GroupedList
          items={records}
          getGroupTitle={(record) => formatDay(record.at)}
          header={
            isLocked && records.length > 0 ? <LockedNotice message={t('apps.locked')} /> : undefined
          }
          isRefreshable
          renderRow={(record) => (
            <DebloatRecordRow
              device={device}
              record={record}
              state={appsByPackage.get(record.package)?.state ?? 'absent'}
              restore={restore}
            />
          )}
          emptyState={
            <EmptyState
              icon="history"
              title={t('apps.history.empty')}
              message={t('apps.history.emptyHint')}
              action={{ label: t('apps.history.openApps'), onPress: navigateBack }}
            />
          }
        />
      ) : (
        <ScrollBody>
          <QueryContent query={query} skeletonRowCount={5} />
        </ScrollBody>
      )}
    </Screen>
  );
}
