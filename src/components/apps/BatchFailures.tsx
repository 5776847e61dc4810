import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CommandBlock } from '@/components/ui/CommandBlock';
import { canRetryWithRoot } from '@/domain/access/privilegeState';
import { isFixedByRoot } from '@/domain/failures/failureReason';
import { listItemsByStatus, type Batch, type BatchItem } from '@/domain/packages/batch';
import type { RemovalAction } from '@/domain/packages/packageState';
import { getAlternativeAction } from '@/domain/packages/removal';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useServices } from '@/providers/ServicesProvider';
import { isThisPhone } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import type { BatchDraft } from './BatchConfirmSheet';
import { AppName, BatchGroup } from './BatchGroup';

interface BatchFailuresProps {
  batch: Batch;
  onDraftChange: (draft: BatchDraft) => void;
}

function FailedItem({ item }: { item: BatchItem }): ReactElement {
  const { t } = useTranslation();
  const { reason = 'unexpectedError', output } = item.failure ?? {};
  const detail = `${t(`failures.${reason}.cause`)} ${t(`failures.${reason}.nextStep`)}`;
  // The first line names the error, and History has the stack trace that can follow it.
  const errorLine = output?.split('\n').find((line) => /Failure|Error|Exception:/.test(line));
  return (
    <View style={styles.item}>
      <AppName app={item} detail={detail} />
      {!!errorLine && <CommandBlock errorOutput={errorLine} />}
    </View>
  );
}

/** The failed apps of a batch, and once it has finished, the ways to try them again. */
export function BatchFailures({ batch, onDraftChange }: BatchFailuresProps): ReactElement {
  const { t } = useTranslation();
  const { batchService, thisPhoneAsRoot } = useServices();
  const privileges = usePrivileges();
  const failedItems = listItemsByStatus(batch, 'failed');

  const findAlternative = ({ failure, previousState }: BatchItem): RemovalAction | null =>
    failure ? getAlternativeAction(batch.action, failure.reason, previousState) : null;
  const alternative = failedItems.map(findAlternative).find(Boolean);
  const packageNames = failedItems.filter(findAlternative).map((item) => item.package);
  const canUseRoot =
    isThisPhone(batch) &&
    canRetryWithRoot(privileges) &&
    failedItems.some(({ failure }) => failure && isFixedByRoot(failure.reason));

  return (
    <>
      <BatchGroup
        title={t('apps.batch.groups.failed')}
        tone="error"
        items={failedItems}
        renderItem={(item) => <FailedItem item={item} />}
      />
      {batch.status === 'finished' && (canUseRoot || alternative) && (
        <ButtonRow>
          {canUseRoot && (
            <Button
              variant="tonal"
              label={t('common.retryWithRoot')}
              onPress={() => batchService.retryFailedItems(thisPhoneAsRoot)}
            />
          )}
          {alternative && (
            <Button
              variant="tonal"
              label={t(`apps.alternatives.${alternative}`)}
              onPress={() => onDraftChange({ action: alternative, packageNames })}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingBottom: spacing.sm },
});
