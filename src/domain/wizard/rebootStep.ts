import { startCheck } from './preparationSteps';
import { createTransition, type Transition, type WizardEvent } from './wizardEvent';
import { FASTBOOT_TIMEOUT_MS, type WizardSession } from './wizardSession';

export function getFastbootDeadline({ rebootRequestedAt = 0 }: WizardSession): number {
  return rebootRequestedAt + FASTBOOT_TIMEOUT_MS;
}

function resumeTimer(session: WizardSession): Transition {
  return createTransition({ ...session, fastbootAttachedAt: undefined }, 'waitingForFastboot', {
    type: 'startTimer',
    deadline: getFastbootDeadline(session),
  });
}

/**
 * Step 3. Timers stop while the app is paused and fire in any order with the events that queued up,
 * so an attach continues the wizard even after `fastbootTimeout`. It does after `rebootFailed` too,
 * because a phone that is slow to shut down still arrives.
 */
export function reduceReboot(session: WizardSession, event: WizardEvent): Transition | null {
  const { message } = session;
  switch (event.type) {
    case 'connected':
      return event.mode === 'fastboot' ? startCheck(session) : null;
    case 'fastbootAttached':
      return createTransition(
        { ...session, fastbootAttachedAt: event.attachedAt },
        'waitingForPermission',
      );
    case 'fastbootUnmatched': {
      const nextSession = { ...session, otherDeviceSerial: event.otherDeviceSerial };
      if (message === 'waitingForPermission') return resumeTimer(nextSession);
      return createTransition(nextSession, message);
    }
    case 'appRestarted':
      return session.state === 'failed' ? null : resumeTimer(session);
    case 'deadlineReached':
      return message === 'waitingForFastboot' ? createTransition(session, 'fastbootTimeout') : null;
    case 'rebootFailed':
      if (message !== 'waitingForFastboot') return null;
      return createTransition({ ...session, errorOutput: event.errorOutput }, 'rebootFailed');
    default:
      return null;
  }
}
