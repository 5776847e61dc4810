import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Sheet, SheetRows } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { OperationError } from '@/domain/failures/operationError';
import type { StepRunControls } from '@/hooks/useStepRun';
import { useServices } from '@/providers/ServicesProvider';

interface StepRowProps {
  title: string;
  /** Null after success, and undefined for a step that was cancelled. */
  error: OperationError | null | undefined;
}

function StepRow({ title, error }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  if (error === null)
    return (
      <Row
        leading={<Icon name="check-circle" color="success" />}
        title={title}
        value={t('steps.done')}
      />
    );
  if (error === undefined)
    return (
      <Row
        leading={<Icon name="minus-circle-outline" />}
        title={title}
        value={t('steps.cancelled')}
      />
    );
  return (
    <Row
      leading={<Icon name="close-circle" color="error" />}
      title={title}
      subtitle={`${t(`failures.${error.reason}.cause`)} ${t(`failures.${error.reason}.nextStep`)}`}
    />
  );
}

interface StepRunSheetProps {
  controls: StepRunControls;
  runningTitle: string;
  getFinishedTitle: (succeededCount: number) => string;
  deviceCaption: string | undefined;
}

/** The progress of a run, and then the result of each step, failures first. */
export function StepRunSheet(props: StepRunSheetProps): ReactElement | null {
  const { controls, runningTitle, getFinishedTitle, deviceCaption } = props;
  const { t } = useTranslation();
  const { run, cancelRun, clearRun } = controls;
  // After the remount of a density change, this sheet could open above "Keep changes?".
  const isKeepDialogShown = useStore(
    useServices().pendingDisplayStore,
    ({ change }) => !!change?.applied,
  );
  if (!run || isKeepDialogShown) return null;

  if (run.status !== 'finished') {
    const progress = t('common.progress', {
      completedCount: run.errors.length,
      totalCount: run.titles.length,
    });
    return (
      <Sheet
        icon="progress-wrench"
        title={runningTitle}
        subtitle={deviceCaption}
        // Only Cancel stops the run: a stray press on the scrim must not.
        onClose={() => undefined}
        actions={
          <Button
            variant="secondary"
            isBusy={run.status === 'cancelling'}
            label={t('common.cancel')}
            onPress={cancelRun}
          />
        }
      >
        <ProgressBar label={progress} fraction={run.errors.length / run.titles.length} />
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {progress} · {run.titles[run.errors.length]}
        </Text>
      </Sheet>
    );
  }

  const steps = run.titles.map((title, index) => ({ title, error: run.errors[index] }));
  const failedSteps = steps.filter(({ error }) => error);
  const succeededCount = run.errors.length - failedSteps.length;
  const isComplete = succeededCount === steps.length;
  const failedText =
    failedSteps.length > 0 && t('steps.failedCount', { count: failedSteps.length });
  return (
    <Sheet
      icon={isComplete ? 'check' : 'alert-outline'}
      tone={isComplete ? 'success' : 'warning'}
      title={getFinishedTitle(succeededCount)}
      subtitle={[deviceCaption, failedText].filter(Boolean).join(' · ')}
      onClose={clearRun}
      actions={<Button label={t('common.done')} onPress={clearRun} />}
    >
      <SheetRows>
        {[...failedSteps, ...steps.filter(({ error }) => !error)].map((step, index) => (
          <StepRow key={index} {...step} />
        ))}
      </SheetRows>
    </Sheet>
  );
}
