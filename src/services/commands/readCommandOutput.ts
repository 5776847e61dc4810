import {
  COMMAND_TIMEOUT_MS,
  hasExitedWithoutError,
  joinOutputStreams,
} from '@/domain/commands/shellResult';
import { classifyFailure } from '@/domain/failures/failureReason';
import { OperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';

/** Runs a command that changes nothing, without a History record. Resolves its trimmed stdout. */
export async function readCommandOutput(shell: DeviceShell, command: string): Promise<string> {
  const result = await shell.runCommand(command, { timeoutMs: COMMAND_TIMEOUT_MS });
  if (!hasExitedWithoutError(result)) {
    const output = joinOutputStreams(result);
    throw new OperationError(classifyFailure(result, shell.deviceSerial), { command, output });
  }
  return result.stdout.trim();
}
