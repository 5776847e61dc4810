import { z } from 'zod';

export const commandRecordSchema = z.object({
  id: z.string(),
  target: z.enum(['local', 'otg']),
  deviceSerial: z.string().optional(),
  command: z.string(),
  exitCode: z.int().optional(),
  stdout: z.string(),
  stderr: z.string(),
  status: z.enum(['queued', 'running', 'ok', 'failed', 'timeout']),
  /** A `FailureReason`. Stored as text, so that a record outlives the set of reasons. */
  failureReason: z.string().optional(),
  /** For a reboot of this phone: the global setting `boot_count` before the command. */
  bootCount: z.int().optional(),
  startedAt: z.number(),
  durationMs: z.int(),
});
export type CommandRecord = z.infer<typeof commandRecordSchema>;
export type CommandStatus = CommandRecord['status'];

export function isUnfinished({ status }: CommandRecord): boolean {
  return status === 'queued' || status === 'running';
}

export type RecordOutcome = CommandStatus | 'unconfirmed';

/** A bootloader command whose result could not be read is stored as `timeout`. */
export function getRecordOutcome({ status, failureReason }: CommandRecord): RecordOutcome {
  return failureReason === 'resultUnconfirmed' ? 'unconfirmed' : status;
}
