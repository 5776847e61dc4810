import type { FailureReason } from '@/domain/failures/failureReason';
import type { CommandStatus } from '@/domain/history/commandRecord';

import type { WizardSession } from './wizardSession';

interface AttemptOutcome {
  status: CommandStatus;
  failureReason?: FailureReason;
}

/**
 * What History says about the session's lock or unlock command. Only a changed state is `ok`. An
 * unconfirmed command may have worked, so it is `timeout` and not `failed` until a read decides.
 */
export function getAttemptOutcome({ message, attempt }: WizardSession): AttemptOutcome {
  if (attempt?.reply?.exitCode) return { status: 'failed', failureReason: 'commandFailed' };
  switch (message) {
    case 'changed':
      return { status: 'ok' };
    case 'unchanged':
      return { status: 'failed', failureReason: attempt?.reply && 'noEffect' };
    case 'unconfirmed':
      return { status: 'timeout', failureReason: 'resultUnconfirmed' };
    default:
      return { status: 'running' };
  }
}
