import type { FailureReason } from '@/domain/failures/failureReason';

import type { AppEntry } from './appEntry';
import {
  isActionApplicable,
  isRestoreSupported,
  type PackageAction,
  type PackageState,
  type RemovalAction,
} from './packageState';

export type UninstallEffect = 'restorable' | 'permanent' | 'restoreUnavailable';

/** The failures of the other removal action after which this one can still succeed. */
const ALTERNATIVE_REASONS: Record<RemovalAction, FailureReason[]> = {
  disable: [
    'commandFailed',
    'noEffect',
    'uninstallNeedsRoot',
    'uninstallRefused',
    'uninstallRestricted',
  ],
  uninstall: ['disableSystemRefused', 'noEffect'],
};

export function getUninstallEffect({ isSystem }: AppEntry, apiLevel: number): UninstallEffect {
  if (!isSystem) return 'permanent';
  return isRestoreSupported(apiLevel) ? 'restorable' : 'restoreUnavailable';
}

/** The action to offer after `failedAction` failed with `reason`, or null. */
export function getAlternativeAction(
  failedAction: PackageAction | 'undo',
  reason: FailureReason,
  state: PackageState,
): RemovalAction | null {
  if (failedAction !== 'disable' && failedAction !== 'uninstall') return null;
  const action = failedAction === 'disable' ? 'uninstall' : 'disable';
  const canSucceed = ALTERNATIVE_REASONS[action].includes(reason);
  return canSucceed && isActionApplicable(action, state) ? action : null;
}
