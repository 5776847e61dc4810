import type { FailureReason } from '@/domain/failures/failureReason';
import { OperationError } from '@/domain/failures/operationError';

/** Gives the platform's error from `fileOperation` a reason that the user can act on. */
export async function mapFileError<Result>(
  fileOperation: Promise<Result>,
  reason: FailureReason,
): Promise<Result> {
  try {
    return await fileOperation;
  } catch (error) {
    const output = String(error);
    throw new OperationError(output.includes('ENOSPC') ? 'insufficientStorage' : reason, {
      output,
    });
  }
}
