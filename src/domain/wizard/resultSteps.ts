import { createTransition, type Transition, type WizardEvent } from './wizardEvent';
import { getRequestedLockState, type WizardLockState, type WizardSession } from './wizardSession';

type EventOfType<Type> = Extract<WizardEvent, { type: Type }>;

/**
 * Root modules make an unlocked phone report `locked`. Android is not trusted once it has
 * contradicted the bootloader, and confirms a lock only if it reported `unlocked` before.
 */
function isAndroidTrusted(session: WizardSession, lockState: WizardLockState): boolean {
  const { androidLockState = 'unknown', initialLockState, action } = session;
  if (androidLockState !== 'unknown') return androidLockState === initialLockState;
  return action === 'unlock' || lockState === 'unlocked';
}

function applyReading(
  session: WizardSession,
  { lockState, source }: EventOfType<'lockStateRead'>,
  now: number,
): Transition {
  const isUsable =
    lockState !== 'unknown' && (source === 'bootloader' || isAndroidTrusted(session, lockState));
  if (!isUsable) return createTransition({ ...session, reading: undefined }, 'unconfirmed');
  const readSession = { ...session, reading: { lockState, source, readAt: now } };
  if (session.initialLockState === 'unknown') return createTransition(readSession, 'unconfirmed');
  const hasChanged = lockState === getRequestedLockState(session);
  return createTransition(readSession, hasChanged ? 'changed' : 'unchanged');
}

/** OKAY can mean "menu shown" or "nobody pressed a key", so only a reading ends the wait. */
function applyReply(
  session: WizardSession,
  { reply, isUnknownCommand }: EventOfType<'commandAnswered'>,
): Transition {
  const nextSession = { ...session, attempt: session.attempt && { ...session.attempt, reply } };
  if (reply.exitCode === 0) {
    return createTransition(nextSession, 'waitingForKeys', { type: 'pollLockState' });
  }
  if (isUnknownCommand && session.commandPrefix === 'flashing') {
    return createTransition({ ...nextSession, commandPrefix: 'oem' }, 'oemCommandOffered');
  }
  return createTransition(nextSession, 'commandFailed');
}

function startReading(session: WizardSession): Transition {
  const unreadSession = { ...session, reading: undefined };
  return createTransition(unreadSession, 'readingResult', { type: 'readLockState' });
}

/** Step 5, after the command has been sent. No transition from here on sends it again. */
export function reduceKeyWait(
  session: WizardSession,
  event: WizardEvent,
  now: number,
): Transition | null {
  switch (event.type) {
    case 'commandRecorded': {
      const attempt = session.attempt && { ...session.attempt, recordId: event.recordId };
      return createTransition({ ...session, attempt }, 'waitingForKeys');
    }
    case 'commandAnswered':
      return applyReply(session, event);
    case 'lockStateRead':
      if (event.lockState !== getRequestedLockState(session)) return null;
      return applyReading(session, event, now);
    case 'waitingStopped':
      return startReading(session);
    case 'readFailed':
    case 'disconnected':
    case 'appRestarted':
      return createTransition(session, 'unconfirmed');
    default:
      return null;
  }
}

/** Step 6. The prompt can outlast the wait, so an unchanged state is read again too. */
export function reduceResult(
  session: WizardSession,
  event: WizardEvent,
  now: number,
): Transition | null {
  const isReading = session.message === 'readingResult';
  switch (event.type) {
    case 'connected':
    case 'readRequested':
      return startReading(session);
    case 'lockStateRead':
      return isReading ? applyReading(session, event, now) : null;
    case 'readFailed':
    case 'disconnected':
    case 'appRestarted':
      return isReading ? createTransition(session, 'unconfirmed') : null;
    default:
      return null;
  }
}
