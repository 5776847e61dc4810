import { lockCheckNameSchema, type LockCheckName } from './lockChecks';
import type { WizardAction, WizardSession } from './wizardSession';

export type LockBlocker = 'oemUnlock' | LockCheckName;

/** With OEM unlocking off, a phone that does not start after the lock cannot be unlocked again. */
export function listLockBlockers({ oemUnlock, lockChecks }: WizardSession): LockBlocker[] {
  const failedNames = lockCheckNameSchema.options.filter((name) => lockChecks?.[name] === 'failed');
  return oemUnlock === 'notAllowed' ? ['oemUnlock', ...failedNames] : failedNames;
}

/** A bootloader that does not report its state can be in either one. */
export function listAvailableActions(session: WizardSession): WizardAction[] {
  const { initialLockState, oemUnlock } = session;
  const actions: WizardAction[] = [];
  if (initialLockState !== 'unlocked' && oemUnlock !== 'notAllowed') actions.push('unlock');
  if (initialLockState !== 'locked' && listLockBlockers(session).length === 0) actions.push('lock');
  return actions;
}
