import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { canRetryConnection } from '@/domain/otg/otgDevice';
import { listAvailableActions } from '@/domain/wizard/availableActions';
import type { UserEvent } from '@/domain/wizard/wizardEvent';
import { hasResult, isCancellable } from '@/domain/wizard/wizardSession';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTapGuard } from '@/hooks/useTapGuard';
import type { Wizard } from '@/hooks/useWizard';

import { SendCommandSheet } from './SendCommandSheet';

type StepButton = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'variant'>;

function createEventButton(
  wizard: Wizard,
  label: string,
  event: UserEvent,
  variant?: StepButton['variant'],
): StepButton {
  return { label, variant, onPress: () => wizard.dispatchEvent(event) };
}

function listRetryButtons({ device, retryConnection }: Wizard, t: TFunction): StepButton[] {
  if (!device || !canRetryConnection(device)) return [];
  return [{ label: t('common.retry'), onPress: retryConnection }];
}

function listProgressButtons(wizard: Wizard, t: TFunction, openSheet: () => void): StepButton[] {
  const { session } = wizard;
  const checkButton = createEventButton(wizard, t('wizard.checkAgain'), { type: 'readRequested' });
  switch (session.message) {
    case 'wipeWarning':
      return [createEventButton(wizard, t('wizard.continue'), { type: 'warningAccepted' })];
    case 'waitingForDevice':
    case 'waitingForPermission':
      return listRetryButtons(wizard, t);
    case 'checkFailed':
      return [checkButton];
    case 'readyToReboot':
    case 'readyToLeaveFastbootd':
      return [createEventButton(wizard, t('wizard.reboot'), { type: 'rebootConfirmed' })];
    case 'choosingAction':
      if (listAvailableActions(session).length === 0) return [checkButton];
      return listAvailableActions(session).map((action) =>
        createEventButton(
          wizard,
          t(`wizard.actions.${action}`),
          { type: 'actionChosen', action },
          action === 'lock' ? 'danger' : 'primary',
        ),
      );
    case 'readyToSend':
      return [{ label: t(`wizard.send.${session.action}`), onPress: openSheet }];
    case 'oemCommandOffered':
      return [{ label: t('wizard.sendOemCommand'), onPress: openSheet }];
    case 'waitingForKeys':
      return [
        createEventButton(wizard, t('wizard.stopWaiting'), { type: 'waitingStopped' }, 'secondary'),
      ];
    case 'readingResult':
      return [{ label: t('common.close'), variant: 'secondary', onPress: navigateBack }];
    default:
      return [];
  }
}

function listResultButtons(wizard: Wizard, t: TFunction): StepButton[] {
  const { session, device } = wizard;
  const doneButton = { label: t('common.done'), onPress: navigateBack };
  const readButtons =
    device?.status === 'ready'
      ? [createEventButton(wizard, t('wizard.readAgain'), { type: 'readRequested' }, 'secondary')]
      : [];

  function dismissSession(): void {
    wizard.dispatchEvent({ type: 'dismissed' });
    navigateBack();
  }

  switch (session.message) {
    case 'changed':
    case 'samsungUnsupported':
      return [doneButton];
    case 'unchanged':
      return [doneButton, ...readButtons];
    case 'unconfirmed': {
      const connectionButtons = [...listRetryButtons(wizard, t), ...readButtons];
      // Without a serial number, no later attach is matched to this session.
      const laterButtons = session.hasRealSerial
        ? [{ label: t('wizard.checkLater'), onPress: navigateBack }]
        : [];
      return [
        ...(connectionButtons.length > 0 ? connectionButtons : laterButtons),
        { label: t('wizard.dismiss'), variant: 'secondary', onPress: dismissSession },
      ];
    }
    default:
      if (!device) return [doneButton];
      return [
        doneButton,
        { label: t('wizard.startAgain'), variant: 'secondary', onPress: wizard.restartWizard },
      ];
  }
}

/** Give it the message as its key, so that a new step closes the sheet and restarts the tap guard. */
export function StepActions({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const isGuarded = useTapGuard();
  const sheet = useDisclosure();
  const { session } = wizard;
  const buttons = hasResult(session)
    ? listResultButtons(wizard, t)
    : listProgressButtons(wizard, t, sheet.open);
  if (isCancellable(session) && session.message !== 'wipeWarning') {
    buttons.push(createEventButton(wizard, t('wizard.cancel'), { type: 'cancelled' }, 'secondary'));
  }
  return (
    <>
      {buttons.map((button) => (
        <Button key={button.label} {...button} disabled={isGuarded} />
      ))}
      {sheet.isOpen && <SendCommandSheet wizard={wizard} onClose={sheet.close} />}
    </>
  );
}
