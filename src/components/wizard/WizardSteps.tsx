import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeepAwake } from '@/components/console/KeepAwake';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { hasResult, WIZARD_STEP_COUNT } from '@/domain/wizard/wizardSession';
import type { Wizard } from '@/hooks/useWizard';

import { ChecksCard } from './ChecksCard';
import { PreparationList } from './PreparationList';
import { StepActions } from './StepActions';
import { StepCommand } from './StepCommand';
import { StepNotices } from './StepNotices';
import { StepSegments } from './StepSegments';
import { StepSummary } from './StepSummary';

export function WizardSteps({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const { session } = wizard;
  const { action, deviceLabel: device, message, step } = session;
  const hasChosenAction = step >= 5;
  const isReplyFirst = session.state === 'failed';
  return (
    <Screen
      title={t(hasChosenAction ? `wizard.actions.${action}` : 'wizard.title')}
      subtitle={t('wizard.subtitle', { step, stepCount: WIZARD_STEP_COUNT, device })}
      footer={<StepActions key={message} wizard={wizard} />}
    >
      {!hasResult(session) && <KeepAwake />}
      <StepSegments session={session} />
      <ScrollBody key={message}>
        <StepSummary session={session} />
        {isReplyFirst && <StepCommand session={session} />}
        <StepNotices wizard={wizard} />
        {message === 'wipeWarning' && <PreparationList />}
        {!isReplyFirst && <StepCommand session={session} />}
        <ChecksCard session={session} />
      </ScrollBody>
    </Screen>
  );
}
