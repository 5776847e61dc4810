import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { Batch } from '@/domain/packages/batch';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { useBatch, useBatchTitle, useRefreshAfterBatch } from '@/hooks/useBatch';
import { useServices } from '@/providers/ServicesProvider';
import type { BatchRequest } from '@/services/packages/batchService';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { BatchConfirmSheet, type BatchDraft } from './BatchConfirmSheet';
import { BatchStatusSheet } from './BatchStatusSheet';

interface BatchFlowProps {
  device: TargetDevice;
  /** Undefined while the list loads. */
  apps: ManagedApp[] | undefined;
  draft: BatchDraft | null;
  onDraftChange: (draft: BatchDraft | null) => void;
  onStart: () => void;
}

function BatchNotice({ batch, onPress }: { batch: Batch; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Notice
        tone={batch.status === 'paused' ? 'warning' : 'accent'}
        message={useBatchTitle(batch)}
        action={{ label: t('apps.batch.view'), onPress }}
      />
    </View>
  );
}

/** Shows the confirmation of `draft`, or the device's batch as a sheet or, minimized, a notice. */
export function BatchFlow(props: BatchFlowProps): ReactElement | null {
  const { device, apps, draft, onDraftChange, onStart } = props;
  const { batchService, batchStore } = useServices();
  const batch = useBatch(device);
  const isFocused = useIsFocused();
  const [isMinimized, setIsMinimized] = useState(false);
  const hasUnfinishedBatch = batch !== undefined && batch.status !== 'finished';
  useRefreshAfterBatch(device);

  function startBatch(request: BatchRequest): void {
    void batchService.startBatch(device, request);
    setIsMinimized(false);
    onDraftChange(null);
    onStart();
  }

  function closeStatusSheet(): void {
    if (hasUnfinishedBatch) setIsMinimized(true);
    else batchStore.deleteBatch(device.shell.deviceSerial);
    onDraftChange(null);
  }

  // A sheet would stay above the screen that one of its links opens.
  if (!isFocused) return null;
  // A new batch waits until the unfinished one is resumed or cancelled.
  if (draft && apps && !hasUnfinishedBatch) {
    return (
      <BatchConfirmSheet
        device={device}
        apps={apps}
        draft={draft}
        onConfirm={startBatch}
        onCancel={() => onDraftChange(null)}
      />
    );
  }
  if (!batch) return null;
  if (isMinimized && !draft)
    return <BatchNotice batch={batch} onPress={() => setIsMinimized(false)} />;
  return (
    <BatchStatusSheet
      device={device}
      batch={batch}
      onDraftChange={onDraftChange}
      onClose={closeStatusSheet}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
