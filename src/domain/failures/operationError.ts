import type { FailureReason } from './failureReason';

interface FailureDetails {
  command?: string;
  /** Raw text that is shown below the explanation. */
  output?: string;
}

/** The error that services throw. The UI maps `reason` to one sentence and one next step. */
export class OperationError extends Error {
  readonly reason: FailureReason;
  readonly command?: string;
  readonly output?: string;

  constructor(reason: FailureReason, details: FailureDetails = {}) {
    super(`operation failed with reason ${reason} and details ${JSON.stringify(details)}`);
    this.name = 'OperationError';
    this.reason = reason;
    this.command = details.command;
    this.output = details.output;
  }
}

export function toOperationError(error: unknown): OperationError {
  return error instanceof OperationError
    ? error
    : new OperationError('unexpectedError', { output: String(error) });
}
