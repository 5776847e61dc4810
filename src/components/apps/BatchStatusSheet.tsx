import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listItemsByStatus, listUndoableItems, type Batch } from '@/domain/packages/batch';
import { useAreAppActionsLocked, useDeviceCaption } from '@/hooks/useApps';
import { useBatchTitle } from '@/hooks/useBatch';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';
import { ACTION_ICONS } from '@/theme/packageActionIcons';

import type { BatchDraft } from './BatchConfirmSheet';
import { BatchFailures } from './BatchFailures';
import { BatchGroup } from './BatchGroup';

interface BatchStatusSheetProps {
  device: TargetDevice;
  batch: Batch;
  onDraftChange: (draft: BatchDraft) => void;
  onClose: () => void;
}

function getAppearance(batch: Batch): Pick<SheetProps, 'icon' | 'tone'> {
  if (batch.status === 'running') return { icon: ACTION_ICONS[batch.action], tone: 'accent' };
  if (batch.status === 'paused') return { icon: 'pause', tone: 'warning' };
  const isComplete = batch.items.every((item) => item.status === 'done');
  return isComplete
    ? { icon: 'check', tone: 'success' }
    : { icon: 'alert-outline', tone: 'warning' };
}

function BatchProgress({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const totalCount = batch.items.length;
  const completedCount = batch.items.filter(
    ({ status }) => status === 'done' || status === 'failed',
  ).length;
  const progressText = t('common.progress', { completedCount, totalCount });
  const currentItem = batch.items.find((item) => item.status === 'pending');
  return (
    <>
      <ProgressBar label={progressText} fraction={completedCount / totalCount} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {[progressText, currentItem?.label].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

/** It appears where the button that started, resumed or undid the batch was. */
function CancelButton({ batch, onPress }: { batch: Batch; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isGuarded = useTapGuard();
  return (
    <Button
      variant="secondary"
      label={t(batch.status === 'paused' ? 'apps.batch.cancelRest' : 'common.cancel')}
      disabled={isGuarded}
      isBusy={listItemsByStatus(batch, 'pending').length === 0}
      onPress={onPress}
    />
  );
}

/** The progress of a batch, and after it stops, the result of each app. */
export function BatchStatusSheet(props: BatchStatusSheetProps): ReactElement {
  const { device, batch, onDraftChange, onClose } = props;
  const { t } = useTranslation();
  const { batchService } = useServices();
  const isLocked = useAreAppActionsLocked(device);
  const pendingItems = listItemsByStatus(batch, 'pending');
  const doneItems = listItemsByStatus(batch, 'done');
  const undoableCount = listUndoableItems(batch).length;
  const permanentCount = batch.action === 'uninstall' ? doneItems.length - undoableCount : 0;

  const cancelButton = (
    <CancelButton
      key={batch.status}
      batch={batch}
      onPress={() => batchService.cancelBatch(device)}
    />
  );
  const resumeButton = (
    <Button
      key="resume"
      label={t('apps.batch.resume')}
      disabled={isLocked}
      onPress={() => batchService.resumeBatch(device)}
    />
  );
  const undoButton = (
    <Button
      key="undo"
      variant="secondary"
      icon="undo"
      label={t('common.undo')}
      onPress={() => batchService.undoBatch(device)}
    />
  );
  const doneButton = <Button key="done" label={t('common.done')} onPress={onClose} />;
  const buttons = {
    running: [cancelButton],
    paused: [cancelButton, resumeButton],
    finished: undoableCount > 0 ? [undoButton, doneButton] : [doneButton],
  };

  return (
    <Sheet
      {...getAppearance(batch)}
      title={useBatchTitle(batch)}
      subtitle={useDeviceCaption(device)}
      actions={buttons[batch.status]}
      onClose={onClose}
    >
      {batch.status === 'running' ? (
        <BatchProgress batch={batch} />
      ) : (
        <>
          {batch.status === 'paused' && (
            <>
              <Text color="textSecondary">{t('apps.batch.pausedHint')}</Text>
              {isLocked && <LockedNotice message={t('apps.locked')} />}
            </>
          )}
          {undoableCount > 0 && permanentCount > 0 && (
            <Notice message={t('apps.batch.notUndoable', { count: permanentCount })} />
          )}
          <BatchFailures batch={batch} onDraftChange={onDraftChange} />
          <BatchGroup title={t('apps.batch.groups.pending')} tone="warning" items={pendingItems} />
          <BatchGroup title={t('apps.batch.groups.done')} tone="success" items={doneItems} />
          <BatchGroup
            title={t('apps.batch.groups.cancelled')}
            items={listItemsByStatus(batch, 'cancelled')}
          />
        </>
      )}
    </Sheet>
  );
}
