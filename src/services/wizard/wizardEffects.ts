import { toOperationError } from '@/domain/failures/operationError';
import type { WizardEffect, WizardEvent } from '@/domain/wizard/wizardEvent';
import type { WizardAttempt } from '@/domain/wizard/wizardSession';
import { waitForTimer } from '@/protocols/eventLoop';
import { readLockState } from '@/protocols/fastboot/lockState';
import { hasFinalResponse, isUnknownCommandReply } from '@/protocols/fastboot/reply';
import type { OtgServices } from '@/services/otg/otgServices';
import type { HistoryStore } from '@/stores/historyStore';

import { appendAttemptRecord, toStoredReply } from './attemptRecord';
import { createQuerySender, inspectAndroid, inspectFastboot } from './deviceReads';

const POLL_INTERVAL_MS = 1_000;

/** A bootloader that blocks for a key press answers nothing, and "Stop waiting" must still end. */
const RESULT_READ_TIMEOUT_MS = 5_000;

export interface EffectContext extends OtgServices {
  historyStore: HistoryStore;
  serial: string;
  /** The mode in which the session's device accepts commands. */
  mode: 'adb' | 'fastboot' | undefined;
  signal: AbortSignal;
  /** Does nothing once `signal` is aborted. */
  emitEvent(event: WizardEvent): void;
}

async function inspectDevice(context: EffectContext): Promise<void> {
  const { adbService, fastbootService, serial, mode, signal, emitEvent } = context;
  if (!mode) return emitEvent({ type: 'disconnected' });
  const inspection =
    mode === 'adb'
      ? await inspectAndroid(adbService.getTargetDevice(serial).shell)
      : await inspectFastboot(createQuerySender(fastbootService, serial, { signal }));
  emitEvent({ type: 'inspected', inspection });
}

function rebootToBootloader(context: EffectContext): Promise<void> {
  const { adbService, fastbootService, serial, mode } = context;
  return mode === 'adb'
    ? adbService.rebootDevice(serial, 'bootloader')
    : fastbootService.rebootDevice(serial, 'reboot-bootloader');
}

function startTimer({ signal, emitEvent }: EffectContext, deadline: number): void {
  const timer = setTimeout(() => emitEvent({ type: 'deadlineReached' }), deadline - Date.now());
  signal.addEventListener('abort', () => clearTimeout(timer));
}

async function sendCommand(context: EffectContext, attempt: WizardAttempt): Promise<void> {
  const { fastbootService, historyStore, serial, signal, emitEvent } = context;
  const recordId = appendAttemptRecord(historyStore, serial, attempt);
  emitEvent({ type: 'commandRecorded', recordId });
  const options = { timeoutMs: null, signal };
  const reply = await fastbootService.sendCommand(serial, attempt.command, options);
  if (!hasFinalResponse(reply)) return emitEvent({ type: 'disconnected' });
  const isUnknownCommand = isUnknownCommandReply(reply);
  emitEvent({ type: 'commandAnswered', reply: toStoredReply(reply), isUnknownCommand });
}

async function readBootloaderState(
  { fastbootService, serial, signal, emitEvent }: EffectContext,
  timeoutMs: number | null,
): Promise<void> {
  const sendQuery = createQuerySender(fastbootService, serial, { timeoutMs, signal });
  const lockState = await readLockState(sendQuery);
  emitEvent({ type: 'lockStateRead', lockState, source: 'bootloader' });
}

/** A poll has no timeout, because a bootloader may not answer while its menu is open. */
async function pollLockState(context: EffectContext): Promise<void> {
  while (!context.signal.aborted) {
    await readBootloaderState(context, null);
    await waitForTimer(POLL_INTERVAL_MS);
  }
}

async function readResult(context: EffectContext): Promise<void> {
  const { adbService, serial, mode, emitEvent } = context;
  if (!mode) return emitEvent({ type: 'disconnected' });
  if (mode === 'fastboot') return readBootloaderState(context, RESULT_READ_TIMEOUT_MS);
  const { lockState } = await inspectAndroid(adbService.getTargetDevice(serial).shell);
  emitEvent({ type: 'lockStateRead', lockState, source: 'android' });
}

async function startEffect(effect: WizardEffect, context: EffectContext): Promise<void> {
  switch (effect.type) {
    case 'inspectDevice':
      return inspectDevice(context);
    case 'rebootToBootloader':
      return rebootToBootloader(context);
    case 'startTimer':
      return startTimer(context, effect.deadline);
    case 'sendCommand':
      return sendCommand(context, effect.attempt);
    case 'pollLockState':
      return pollLockState(context);
    case 'readLockState':
      return readResult(context);
  }
}

/** Reports the outcome, and any failure, as events. */
export function performEffect(effect: WizardEffect, context: EffectContext): void {
  startEffect(effect, context).catch((error: unknown) => {
    const type = effect.type === 'rebootToBootloader' ? 'rebootFailed' : 'readFailed';
    context.emitEvent({ type, errorOutput: toOperationError(error).output });
  });
}
