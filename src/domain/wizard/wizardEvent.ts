import type { LockChecks } from './lockChecks';
import type { Vendor } from './vendor';
import {
  setMessage,
  type OemUnlockState,
  type WizardAction,
  type WizardAttempt,
  type WizardLockState,
  type WizardMessage,
  type WizardSession,
} from './wizardSession';

interface CommonInspection {
  lockState: WizardLockState;
  oemUnlock: OemUnlockState;
  vendor?: Vendor;
}

export type AndroidInspection = CommonInspection & { mode: 'android' };
export type FastbootInspection = CommonInspection & {
  mode: 'bootloader' | 'fastbootd';
  lockChecks: LockChecks;
};
export type Inspection = AndroidInspection | FastbootInspection;

export type UserEvent =
  | { type: 'warningAccepted' }
  | { type: 'rebootConfirmed' }
  | { type: 'actionChosen'; action: WizardAction }
  /** `command` is the text that the confirmation showed. */
  | { type: 'commandConfirmed'; command: string }
  | { type: 'waitingStopped' }
  | { type: 'readRequested' }
  | { type: 'cancelled' }
  | { type: 'dismissed' };

export type WizardEvent =
  | UserEvent
  | { type: 'appRestarted' }
  /** The device with the session's serial accepts commands. */
  | { type: 'connected'; mode: 'adb' | 'fastboot' }
  | { type: 'disconnected' }
  /** A fastboot device has attached. Its serial is unreadable until permission is granted. */
  | { type: 'fastbootAttached'; attachedAt: number }
  /** No such device awaits permission. `otherDeviceSerial` is one that turned out not to match. */
  | { type: 'fastbootUnmatched'; otherDeviceSerial?: string }
  | { type: 'deadlineReached' }
  | { type: 'rebootFailed'; errorOutput?: string }
  | { type: 'inspected'; inspection: Inspection }
  | { type: 'readFailed'; errorOutput?: string }
  | { type: 'commandRecorded'; recordId: string }
  | {
      type: 'commandAnswered';
      reply: NonNullable<WizardAttempt['reply']>;
      isUnknownCommand: boolean;
    }
  | { type: 'lockStateRead'; lockState: WizardLockState; source: 'bootloader' | 'android' };

export type WizardEffect =
  | { type: 'inspectDevice' }
  | { type: 'rebootToBootloader' }
  | { type: 'startTimer'; deadline: number }
  | { type: 'sendCommand'; attempt: WizardAttempt }
  | { type: 'pollLockState' }
  | { type: 'readLockState' };

export interface Transition {
  session: WizardSession;
  effects: WizardEffect[];
}

export function createTransition(
  session: WizardSession,
  message: WizardMessage,
  ...effects: WizardEffect[]
): Transition {
  return { session: setMessage(session, message), effects };
}
