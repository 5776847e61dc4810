import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayGroupedList } from '@/components/ui/DayGroupedList';
import { EmptyState } from '@/components/ui/EmptyState';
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
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { DebloatRecordRow } from './DebloatRecordRow';

export function DebloatHistoryScreen({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const query = useApps(device);
  const records = useDebloatRecords(device);
  const restore = useRecordRestore(device);
  const isLocked = useAreAppActionsLocked(device);
  const appsByPackage = useMemo(() => indexAppsByPackage(query.data ?? []), [query.data]);
  return (
    <Screen title={t('apps.history.title')} subtitle={useDeviceCaption(device)}>
      {isLocked && records.length > 0 && (
        <View style={styles.notice}>
          <LockedNotice message={t('apps.locked')} />
        </View>
      )}
      {query.isSuccess ? (
        <DayGroupedList
          items={records}
          getTimestamp={(record) => record.at}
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

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
