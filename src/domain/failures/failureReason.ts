import {
  hasExitedWithoutError,
  joinOutputStreams,
  type ShellResult,
} from '@/domain/commands/shellResult';

import { INSTALL_FAILURE_PATTERNS, type InstallFailureReason } from './installFailures';
import type { OtgFailureReason } from './otgFailures';
import {
  PACKAGE_FAILURE_PATTERNS,
  PACKAGE_FAILURES_FIXED_BY_ROOT,
  type PackageFailureReason,
} from './packageFailures';
import {
  SYSTEM_FAILURE_PATTERNS,
  SYSTEM_FAILURES_FIXED_BY_ROOT,
  type SystemFailureReason,
} from './systemFailures';

export type FailureReason =
  SystemFailureReason | PackageFailureReason | InstallFailureReason | OtgFailureReason;

/** The first match wins, so specific patterns precede general ones. */
const FAILURE_PATTERNS: readonly [RegExp, FailureReason][] = [
  ...INSTALL_FAILURE_PATTERNS,
  ...PACKAGE_FAILURE_PATTERNS,
  ...SYSTEM_FAILURE_PATTERNS,
];

const FAILURES_FIXED_BY_ROOT: readonly FailureReason[] = [
  ...SYSTEM_FAILURES_FIXED_BY_ROOT,
  ...PACKAGE_FAILURES_FIXED_BY_ROOT,
];

const ACCESS_FAILURES: readonly FailureReason[] = [
  'channelLost',
  'noElevatedAccess',
  'secureSettingsUnavailable',
];

/** Names the cause of a command that did not have its effect. Both streams count. */
export function classifyFailure(result: ShellResult, deviceSerial?: string): FailureReason {
  switch (result.termination) {
    case 'timeout':
      return 'timeout';
    case 'aborted':
      return 'cancelled';
    case 'disconnected':
      return deviceSerial === undefined ? 'channelLost' : 'targetDisconnected';
    case 'exited': {
      const output = joinOutputStreams(result);
      const matchedReason = FAILURE_PATTERNS.find(([pattern]) => pattern.test(output))?.[1];
      return matchedReason ?? (hasExitedWithoutError(result) ? 'noEffect' : 'commandFailed');
    }
  }
}

export function isFixedByRoot(reason: FailureReason): boolean {
  return FAILURES_FIXED_BY_ROOT.includes(reason);
}

/** True when the next step is on the Access screen. */
export function isAccessFailure(reason: FailureReason): boolean {
  return ACCESS_FAILURES.includes(reason);
}
