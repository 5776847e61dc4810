import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CountdownRing } from '@/components/ui/CountdownRing';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { getFastbootDeadline } from '@/domain/wizard/rebootStep';
import { FASTBOOT_TIMEOUT_MS, type WizardSession } from '@/domain/wizard/wizardSession';
import { useFormatters } from '@/providers/LanguageProvider';

import { MESSAGE_APPEARANCE } from './messageAppearance';

export function StepSummary({ session }: { session: WizardSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { message, action, initialLockState, reading, state } = session;
  const values = {
    context: message === 'choosingAction' ? initialLockState : action,
    device: session.deviceLabel,
    time: reading && formatDateTime(reading.readAt),
  };
  const title = t(`wizard.messages.${message}.title`, values);
  const isCountingDown = message === 'waitingForFastboot';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <EmptyState
        {...MESSAGE_APPEARANCE[message]}
        title={title}
        message={t(`wizard.messages.${message}.body`, values)}
      />
      {isCountingDown && (
        <CountdownRing deadline={getFastbootDeadline(session)} durationMs={FASTBOOT_TIMEOUT_MS} />
      )}
      {state === 'running' && !isCountingDown && <Spinner />}
    </>
  );
}
