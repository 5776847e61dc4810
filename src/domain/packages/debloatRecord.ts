import { z } from 'zod';

import {
  isActionResult,
  packageActionSchema,
  packageStateSchema,
  type PackageState,
  type RemovalAction,
} from './packageState';

export const debloatRecordSchema = z.object({
  id: z.string(),
  package: z.string(),
  /** Kept because a deleted app has no label to read. */
  label: z.string(),
  action: z.enum(['disabled', 'uninstalled']),
  at: z.number(),
  restored: z.boolean(),
  /** Absent for this phone. */
  deviceSerial: z.string().optional(),
});
export type DebloatRecord = z.infer<typeof debloatRecordSchema>;

/** A command that has started and whose effect has not been read back. */
export const packageIntentSchema = debloatRecordSchema
  .omit({ restored: true })
  .extend({ action: packageActionSchema, previousState: packageStateSchema });
export type PackageIntent = z.infer<typeof packageIntentSchema>;

export function getRemovalAction({ action }: DebloatRecord): RemovalAction {
  return action === 'disabled' ? 'disable' : 'uninstall';
}

/** True when `state` shows that the removal in `record` no longer holds. */
export function isRemovalReversed({ action }: DebloatRecord, state: PackageState): boolean {
  return isActionResult(action === 'disabled' ? 'enable' : 'restore', state);
}
