import { maskImeis } from '@/domain/history/maskImeis';
import { truncateOutput } from '@/domain/history/storedOutput';
import { getAttemptOutcome } from '@/domain/wizard/attemptOutcome';
import type { WizardAttempt, WizardSession } from '@/domain/wizard/wizardSession';
import { toShellResult, type FastbootReply } from '@/protocols/fastboot/reply';
import type { HistoryStore } from '@/stores/historyStore';

export function toStoredReply(reply: FastbootReply): NonNullable<WizardAttempt['reply']> {
  const { stdout, stderr } = toShellResult(reply);
  return {
    exitCode: reply.status === 'okay' ? 0 : 1,
    stdout: maskImeis(truncateOutput(stdout.trim())),
    stderr: maskImeis(stderr.trim()),
  };
}

/**
 * The command executor completes a record once. The outcome of a lock command can arrive after a
 * re-attach or an app restart, so its record follows the session instead.
 */
export function appendAttemptRecord(
  historyStore: HistoryStore,
  deviceSerial: string,
  { command, sentAt }: WizardAttempt,
): string {
  return historyStore.appendRecord({
    target: 'otg',
    deviceSerial,
    command,
    stdout: '',
    stderr: '',
    status: 'running',
    startedAt: sentAt,
    durationMs: 0,
  }).id;
}

export function updateAttemptRecord(historyStore: HistoryStore, session: WizardSession): void {
  const { attempt, message } = session;
  if (message === 'readingResult') return;
  const record = attempt?.recordId ? historyStore.getRecord(attempt.recordId) : null;
  // Record ids start again at 1 after History is cleared and the app restarts.
  if (!record || record.startedAt !== attempt?.sentAt) return;
  const { status, failureReason } = getAttemptOutcome(session);
  const durationMs = record.status === 'running' ? Date.now() - attempt.sentAt : record.durationMs;
  historyStore.updateRecord({ ...record, ...attempt.reply, status, failureReason, durationMs });
}
