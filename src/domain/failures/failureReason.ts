import {
  hasExitedWithoutError,
  joinOutputStreams,
  type ShellResult,
} from '@/domain/commands/shellResult';

import { SYSTEM_FAILURE_PATTERNS, type SystemFailureReason } from './systemFailures';

export type FailureReason = SystemFailureReason;

/** The first match wins, so specific patterns precede general ones. */
const FAILURE_PATTERNS: readonly [RegExp, FailureReason][] = [...SYSTEM_FAILURE_PATTERNS];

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
