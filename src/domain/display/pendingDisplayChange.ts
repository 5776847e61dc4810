import { z } from 'zod';

import { displayMetricsSchema, isSameMetrics, type DisplayMetrics } from './displayState';

export const KEEP_CHANGES_TIMEOUT_MS = 15_000;

/** A display change that reverts unless the user keeps it. */
export const pendingDisplayChangeSchema = z.object({
  markerPath: z.string(),
  deviceSerial: z.string().optional(),
  deadline: z.number(),
  physical: displayMetricsSchema,
  previous: displayMetricsSchema,
  /** The values read back. Null until the command has been verified. */
  applied: displayMetricsSchema.nullable(),
});
export type PendingDisplayChange = z.infer<typeof pendingDisplayChangeSchema>;

/** False once the watchdog has reverted the change, or a later change has replaced it. */
export function isChangeInEffect(change: PendingDisplayChange, current: DisplayMetrics): boolean {
  return change.applied
    ? isSameMetrics(current, change.applied)
    : !isSameMetrics(current, change.previous);
}
