import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isUndoable, type Change, type ReturnedApp } from '@/domain/changes/change';
import { useAreAppActionsLocked, useDeviceCaption } from '@/hooks/useApps';
import { useChangeActions, useChangeReport } from '@/hooks/useChanges';
import type { TargetDevice } from '@/services/targetDevice';

import { ChangeRow } from './ChangeRow';
import { ReturnedAppRow } from './ReturnedAppRow';
import { StepRunSheet } from './StepRunSheet';

type ListItem = Change | (ReturnedApp & { kind: 'returned'; id: string });

export function ChangesScreen({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const query = useChangeReport(device);
  const actions = useChangeActions(device);
  const deviceCaption = useDeviceCaption(device);
  const isLocked = useAreAppActionsLocked(device);
  const { changes = [], returnedApps = [] } = query.data ?? {};
  const items: ListItem[] = [
    ...returnedApps.map((returned) => ({
      ...returned,
      kind: 'returned' as const,
      id: returned.app.package,
    })),
    ...changes,
  ];

  function getGroupTitle({ kind }: ListItem): string {
    if (kind === 'returned') return t('changes.groups.returned');
    return t(kind === 'package' ? 'changes.groups.apps' : 'changes.groups.settings');
  }

  function renderRow(item: ListItem): ReactElement {
    if (item.kind === 'returned') return <ReturnedAppRow key={item.id} device={device} {...item} />;
    return <ChangeRow device={device} change={item} actions={actions} />;
  }

  const footer = query.isSuccess && changes.some(isUndoable) && (
    <Button
      icon="backup-restore"
      label={t('changes.undoAll')}
      disabled={actions.pendingChangeId !== undefined}
      onPress={() => actions.undoAllChanges(changes)}
    />
  );

  return (
    <Screen title={t('changes.title')} subtitle={deviceCaption} footer={footer}>
      {query.isSuccess ? (
        <GroupedList
          items={items}
          getGroupTitle={getGroupTitle}
          renderRow={renderRow}
          header={
            isLocked && items.length > 0 ? (
              <LockedNotice message={t('changes.locked')} />
            ) : undefined
          }
          isRefreshable
          emptyState={
            <EmptyState
              icon="backup-restore"
              title={t('changes.empty')}
              message={t('changes.emptyHint')}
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
        controls={actions.undoAllRun}
        runningTitle={t('changes.undoing')}
        getFinishedTitle={(count) => t('changes.undone', { count })}
        deviceCaption={deviceCaption}
      />
    </Screen>
  );
}
