import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDeviceCaption } from '@/hooks/useApps';
import { useRepair } from '@/hooks/useRepair';
import type { TargetDevice } from '@/services/targetDevice';

import { RepairRow } from './RepairRow';
import { StepRunSheet } from './StepRunSheet';

export function RepairScreen({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const deviceCaption = useDeviceCaption(device);
  const { query, selectedItems, toggleItem, getItemTitle, repairSelectedItems, repairRun } =
    useRepair(device);
  const selectedCount = selectedItems.length;
  const hasItems = query.isSuccess && query.data.length > 0;
  const footer = hasItems && (
    <Button
      icon="wrench-outline"
      label={
        selectedCount === 0 ? t('repair.start') : t('repair.startCount', { count: selectedCount })
      }
      disabled={selectedCount === 0}
      onPress={repairSelectedItems}
    />
  );

  return (
    <Screen title={t('repair.title')} subtitle={deviceCaption} footer={footer}>
      {query.isSuccess ? (
        <GroupedList
          items={query.data}
          getGroupTitle={({ kind }) =>
            t(kind === 'package' ? 'repair.groups.apps' : 'repair.groups.settings')
          }
          renderRow={(item) => (
            <RepairRow
              device={device}
              item={item}
              title={getItemTitle(item)}
              isSelected={selectedItems.includes(item)}
              onPress={() => toggleItem(item)}
            />
          )}
          header={
            hasItems ? (
              <Notice
                tone="accent"
                icon="usb"
                message={t('repair.hint', { device: device.name })}
              />
            ) : undefined
          }
          isRefreshable
          emptyState={
            <EmptyState
              icon="check-decagram-outline"
              tone="success"
              title={t('repair.empty')}
              message={t('repair.emptyHint', { device: device.name })}
              action={{ label: t('changes.emptyAction'), onPress: navigateBack }}
            />
          }
        />
      ) : (
        <ScrollBody isRefreshable>
          <QueryContent query={query} skeletonRowCount={5} />
        </ScrollBody>
      )}
      <StepRunSheet
        controls={repairRun}
        runningTitle={t('repair.running')}
        getFinishedTitle={(count) => t('repair.repaired', { count })}
        deviceCaption={deviceCaption}
      />
    </Screen>
  );
}
