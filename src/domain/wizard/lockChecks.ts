import { z } from 'zod';

export const lockCheckNameSchema = z.enum(['update', 'slot', 'battery']);
const checkResultSchema = z.enum(['passed', 'failed', 'unknown']);
export const lockChecksSchema = z.record(lockCheckNameSchema, checkResultSchema);

export type LockCheckName = z.infer<typeof lockCheckNameSchema>;
export type CheckResult = z.infer<typeof checkResultSchema>;
export type LockChecks = z.infer<typeof lockChecksSchema>;

function evaluateValue(value: string | undefined, passing: RegExp, failing: RegExp): CheckResult {
  if (passing.test(value ?? '')) return 'passed';
  return failing.test(value ?? '') ? 'failed' : 'unknown';
}

/** What `getvar:all` reveals about the risk of a lock. It cannot show that the images are stock. */
export function evaluateLockChecks(variables: ReadonlyMap<string, string>): LockChecks {
  const slotUnbootable = variables.get(`slot-unbootable:${variables.get('current-slot')}`);
  return {
    update: evaluateValue(variables.get('snapshot-update-status'), /^none$/i, /^(snap|merg)/i),
    slot: evaluateValue(slotUnbootable, /^no$/i, /^yes$/i),
    battery: evaluateValue(variables.get('battery-soc-ok'), /^yes$/i, /^no$/i),
  };
}
