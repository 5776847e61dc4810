import { reducePreparation, startCheck } from './preparationSteps';
import { reduceReboot } from './rebootStep';
import { reduceKeyWait, reduceResult } from './resultSteps';
import { createTransition, type Transition, type WizardEvent } from './wizardEvent';
import { isCancellable, isDismissible, type WizardSession } from './wizardSession';

/**
 * Returns the next session and the effects to perform once it is stored, or null when `event` does
 * not apply. The effects of `session` end when the message changes or new effects start.
 */
export function reduceWizard(
  session: WizardSession,
  event: WizardEvent,
  now: number,
): Transition | null {
  if (session.isDismissed) return null;
  if (event.type === 'cancelled') {
    return isCancellable(session) ? createTransition(session, 'cancelled') : null;
  }
  if (event.type === 'dismissed') {
    return isDismissible(session)
      ? { session: { ...session, isDismissed: true }, effects: [] }
      : null;
  }

  switch (session.message) {
    case 'wipeWarning':
      if (event.type === 'warningAccepted') return startCheck(session);
      if (event.type !== 'disconnected' && event.type !== 'appRestarted') return null;
      return session.hasRealSerial ? null : createTransition(session, 'identityLost');
    case 'checking':
    case 'waitingForDevice':
    case 'checkFailed':
    case 'readyToReboot':
    case 'readyToLeaveFastbootd':
    case 'choosingAction':
    case 'readyToSend':
    case 'oemCommandOffered':
    case 'verifying':
      return reducePreparation(session, event, now);
    case 'waitingForFastboot':
    case 'waitingForPermission':
    case 'fastbootTimeout':
    case 'rebootFailed':
      return reduceReboot(session, event);
    case 'waitingForKeys':
      return reduceKeyWait(session, event, now);
    case 'readingResult':
    case 'unconfirmed':
    case 'unchanged':
      return reduceResult(session, event, now);
    case 'changed':
    case 'commandFailed':
    case 'samsungUnsupported':
    case 'oemUnlockNotAllowed':
    case 'identityLost':
    case 'cancelled':
      return null;
  }
}
