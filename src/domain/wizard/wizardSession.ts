import { z } from 'zod';

import { lockChecksSchema } from './lockChecks';
import { vendorSchema } from './vendor';

export const WIZARD_STEP_COUNT = 6;
export const FASTBOOT_TIMEOUT_MS = 60_000;

const stateSchema = z.enum(['running', 'waiting_user', 'done', 'failed', 'cancelled']);
const lockStateSchema = z.enum(['locked', 'unlocked', 'unknown']);
const actionSchema = z.enum(['lock', 'unlock']);

/** Each `message` with its `state` and `step`. A message without a step keeps the current one. */
const MESSAGES = {
  wipeWarning: { state: 'waiting_user', step: 1 },
  checking: { state: 'running' },
  waitingForDevice: { state: 'waiting_user' },
  checkFailed: { state: 'waiting_user' },
  readyToReboot: { state: 'waiting_user', step: 2 },
  readyToLeaveFastbootd: { state: 'waiting_user', step: 2 },
  waitingForFastboot: { state: 'running', step: 3 },
  waitingForPermission: { state: 'waiting_user', step: 3 },
  choosingAction: { state: 'waiting_user', step: 4 },
  readyToSend: { state: 'waiting_user', step: 5 },
  oemCommandOffered: { state: 'waiting_user', step: 5 },
  verifying: { state: 'running', step: 5 },
  waitingForKeys: { state: 'waiting_user', step: 5 },
  readingResult: { state: 'running', step: 6 },
  unconfirmed: { state: 'waiting_user', step: 6 },
  changed: { state: 'done', step: 6 },
  unchanged: { state: 'done', step: 6 },
  commandFailed: { state: 'failed', step: 6 },
  samsungUnsupported: { state: 'failed' },
  oemUnlockNotAllowed: { state: 'failed' },
  rebootFailed: { state: 'failed' },
  fastbootTimeout: { state: 'failed' },
  identityLost: { state: 'failed' },
  cancelled: { state: 'cancelled' },
} satisfies Record<string, { state: z.infer<typeof stateSchema>; step?: number }>;

export type WizardMessage = keyof typeof MESSAGES;

export const wizardSessionSchema = z.object({
  id: z.string(),
  deviceSerial: z.string(),
  action: actionSchema,
  step: z.int().min(1).max(WIZARD_STEP_COUNT),
  state: stateSchema,
  message: z.enum(Object.keys(MESSAGES) as WizardMessage[]),
  startedAt: z.number(),
  /** The model, as the user knows it. */
  deviceLabel: z.string(),
  /** False when `deviceSerial` is a generated id, which identifies one attach only. */
  hasRealSerial: z.boolean(),
  vendor: vendorSchema.optional(),
  /** True once the user has closed the session, which then ignores every event. */
  isDismissed: z.boolean(),
  oemUnlock: z.enum(['allowed', 'notAllowed', 'unknown']).optional(),
  /** What Android reported before the reboot. */
  androidLockState: lockStateSchema.optional(),
  /** What the bootloader reported before the command. */
  initialLockState: lockStateSchema.optional(),
  lockChecks: lockChecksSchema.optional(),
  rebootRequestedAt: z.number().optional(),
  fastbootAttachedAt: z.number().optional(),
  /** A device that entered fastboot during step 3 without the serial of this session. */
  otherDeviceSerial: z.string().optional(),
  /** `oem` once the bootloader has answered that it does not know `flashing`. */
  commandPrefix: z.enum(['flashing', 'oem']),
  /** The last lock or unlock command, from the moment before it is sent. */
  attempt: z
    .object({
      command: z.string(),
      sentAt: z.number(),
      recordId: z.string().optional(),
      reply: z.object({ exitCode: z.int(), stdout: z.string(), stderr: z.string() }).optional(),
    })
    .optional(),
  /** The lock state after the command. */
  reading: z
    .object({
      lockState: lockStateSchema,
      source: z.enum(['bootloader', 'android']),
      readAt: z.number(),
    })
    .optional(),
  /** The raw output of a failed check or reboot. */
  errorOutput: z.string().optional(),
});

export type WizardSession = z.infer<typeof wizardSessionSchema>;
export type WizardAction = WizardSession['action'];
export type WizardAttempt = NonNullable<WizardSession['attempt']>;
export type WizardLockState = z.infer<typeof lockStateSchema>;
export type OemUnlockState = NonNullable<WizardSession['oemUnlock']>;

type SessionIdentity = Pick<
  WizardSession,
  'id' | 'deviceSerial' | 'deviceLabel' | 'hasRealSerial' | 'vendor' | 'startedAt'
>;

export function createSession(identity: SessionIdentity): WizardSession {
  return {
    ...identity,
    ...MESSAGES.wipeWarning,
    message: 'wipeWarning',
    action: 'unlock',
    commandPrefix: 'flashing',
    isDismissed: false,
  };
}

export function setMessage(session: WizardSession, message: WizardMessage): WizardSession {
  return { ...session, ...MESSAGES[message], message };
}

export function buildLockCommand({ commandPrefix, action }: WizardSession): string {
  return `${commandPrefix} ${action}`;
}

export function getRequestedLockState({ action }: WizardSession): WizardLockState {
  return action === 'lock' ? 'locked' : 'unlocked';
}

/** True when the session shows its result, which includes an early failure and a cancellation. */
export function hasResult({ state, message }: WizardSession): boolean {
  return (state !== 'running' && state !== 'waiting_user') || message === 'unconfirmed';
}

/** A command that has been sent cannot be taken back. */
export function isCancellable(session: WizardSession): boolean {
  const { message } = session;
  return !hasResult(session) && message !== 'waitingForKeys' && message !== 'readingResult';
}

/** True when nothing has started yet, or nothing is left to do. */
export function isDismissible(session: WizardSession): boolean {
  return session.message === 'wipeWarning' || hasResult(session);
}

/** True while there is progress to continue or a result that the user has not left. */
export function isResumable({ message, isDismissed }: WizardSession): boolean {
  return !isDismissed && message !== 'wipeWarning' && message !== 'cancelled';
}
