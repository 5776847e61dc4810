import type { FailureReason } from '@/domain/failures/failureReason';
import type { ShellChannel } from '@/ports/shellChannel';
import { readBootCount } from '@/services/boot/bootCount';
import type { HistoryStore } from '@/stores/historyStore';

/** Closes the records that the previous process left unfinished. Call before any command runs. */
export async function closeInterruptedRecords(
  historyStore: HistoryStore,
  shellChannel: ShellChannel,
): Promise<void> {
  for (const record of historyStore.listUnfinishedRecords()) {
    const hasRebooted =
      record.status === 'running' &&
      record.bootCount !== undefined &&
      (await readBootCount(shellChannel)) > record.bootCount;
    historyStore.updateRecord(
      hasRebooted
        ? { ...record, status: 'ok' }
        : { ...record, status: 'failed', failureReason: 'interrupted' satisfies FailureReason },
    );
  }
}
