import { listAvailableActions } from './availableActions';
import {
  createTransition,
  type AndroidInspection,
  type FastbootInspection,
  type Inspection,
  type Transition,
  type WizardEvent,
} from './wizardEvent';
import { buildLockCommand, FASTBOOT_TIMEOUT_MS, type WizardSession } from './wizardSession';

export function startCheck(session: WizardSession): Transition {
  const step = Math.max(2, Math.min(session.step, 4));
  const checkedSession = { ...session, step, errorOutput: undefined };
  return createTransition(checkedSession, 'checking', { type: 'inspectDevice' });
}

/** A locked phone can only be unlocked. Custom ROMs report 0 while unlocked, so those continue. */
function isUnlockRefused({ oemUnlock }: WizardSession, { lockState }: Inspection): boolean {
  return oemUnlock === 'notAllowed' && lockState !== 'unlocked';
}

function applyAndroidInspection(session: WizardSession, inspection: AndroidInspection): Transition {
  const nextSession = {
    ...session,
    androidLockState: inspection.lockState,
    initialLockState: undefined,
    lockChecks: undefined,
  };
  const isRefused = isUnlockRefused(session, inspection);
  return createTransition(nextSession, isRefused ? 'oemUnlockNotAllowed' : 'readyToReboot');
}

function applyFastbootInspection(
  session: WizardSession,
  inspection: FastbootInspection,
): Transition {
  if (inspection.mode === 'fastbootd') {
    return createTransition({ ...session, lockChecks: undefined }, 'readyToLeaveFastbootd');
  }
  const { lockState: initialLockState, lockChecks } = inspection;
  const nextSession = { ...session, initialLockState, lockChecks, otherDeviceSerial: undefined };
  const isRefused = isUnlockRefused(session, inspection);
  return createTransition(nextSession, isRefused ? 'oemUnlockNotAllowed' : 'choosingAction');
}

function applyInspection(session: WizardSession, inspection: Inspection): Transition {
  // The user can change OEM unlocking in Android, so an earlier value holds only in fastboot.
  const keepsOemUnlock = inspection.oemUnlock === 'unknown' && inspection.mode !== 'android';
  const nextSession = {
    ...session,
    vendor: inspection.vendor ?? session.vendor,
    oemUnlock: keepsOemUnlock ? (session.oemUnlock ?? 'unknown') : inspection.oemUnlock,
  };
  if (nextSession.vendor === 'samsung') return createTransition(nextSession, 'samsungUnsupported');
  return inspection.mode === 'android'
    ? applyAndroidInspection(nextSession, inspection)
    : applyFastbootInspection(nextSession, inspection);
}

/** The confirmation holds only if the bootloader still reports what the user saw. */
function sendIfUnchanged(session: WizardSession, inspection: Inspection, now: number): Transition {
  const checked = applyInspection(session, inspection);
  const isUnchanged =
    checked.session.message === 'choosingAction' &&
    inspection.lockState === session.initialLockState &&
    listAvailableActions(checked.session).includes(session.action);
  if (!isUnchanged) return checked;
  const attempt = { command: buildLockCommand(session), sentAt: now };
  const sentSession = { ...checked.session, attempt };
  return createTransition(sentSession, 'waitingForKeys', { type: 'sendCommand', attempt });
}

function loseConnection(session: WizardSession): Transition {
  if (!session.hasRealSerial) return createTransition(session, 'identityLost');
  return createTransition({ ...session, step: Math.min(session.step, 4) }, 'waitingForDevice');
}

function requestReboot(session: WizardSession, now: number): Transition {
  return createTransition(
    { ...session, rebootRequestedAt: now, fastbootAttachedAt: undefined },
    'waitingForFastboot',
    { type: 'startTimer', deadline: now + FASTBOOT_TIMEOUT_MS },
    { type: 'rebootToBootloader' },
  );
}

/** Steps 2, 4 and 5, up to the moment that the command is sent. */
export function reducePreparation(
  session: WizardSession,
  event: WizardEvent,
  now: number,
): Transition | null {
  const { message } = session;
  switch (event.type) {
    case 'disconnected':
    case 'appRestarted':
      return loseConnection(session);
    case 'connected':
    case 'readRequested':
      return startCheck(session);
    case 'readFailed':
      return createTransition({ ...session, errorOutput: event.errorOutput }, 'checkFailed');
    case 'inspected':
      if (message === 'verifying') return sendIfUnchanged(session, event.inspection, now);
      return message === 'checking' ? applyInspection(session, event.inspection) : null;
    case 'rebootConfirmed':
      if (message !== 'readyToReboot' && message !== 'readyToLeaveFastbootd') return null;
      return requestReboot(session, now);
    case 'actionChosen':
      if (message !== 'choosingAction') return null;
      if (!listAvailableActions(session).includes(event.action)) return null;
      return createTransition(
        { ...session, action: event.action },
        session.commandPrefix === 'oem' ? 'oemCommandOffered' : 'readyToSend',
      );
    case 'commandConfirmed':
      if (message !== 'readyToSend' && message !== 'oemCommandOffered') return null;
      if (event.command !== buildLockCommand(session)) return null;
      return createTransition(session, 'verifying', { type: 'inspectDevice' });
    default:
      return null;
  }
}
