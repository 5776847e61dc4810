import {
  COMMAND_TIMEOUT_MS,
  hasExitedWithoutError,
  joinOutputStreams,
  type ShellResult,
} from '@/domain/commands/shellResult';
import { classifyFailure } from '@/domain/failures/failureReason';
import { OperationError, toOperationError } from '@/domain/failures/operationError';
import type { CommandRecord } from '@/domain/history/commandRecord';
import { maskImeis } from '@/domain/history/maskImeis';
import { truncateOutput } from '@/domain/history/storedOutput';
import type { DeviceShell, RunOptions } from '@/ports/deviceShell';
import { createKeyedLocks } from '@/services/keyedLocks';
import type { HistoryStore } from '@/stores/historyStore';

interface OperationOptions {
  /** Operations with the same key on the same device run one at a time, in call order. */
  resourceKey?: string;
  /** Runs first, under the lock. Saves the snapshot, or throws to refuse the operation. */
  prepareChange?: () => Promise<void>;
  /**
   * Reads the state back, under the lock, and decides success in place of the exit code. It is not
   * called after a timeout or an abort.
   */
  verifyChange?: (result: ShellResult) => Promise<boolean>;
  bootCount?: number;
}

interface Operation extends OperationOptions {
  deviceSerial?: string;
  /** The text that History shows. */
  command: string;
  runOperation: () => Promise<ShellResult>;
}

/** The `execute` methods resolve on success and reject with an `OperationError` otherwise. */
export interface CommandExecutor {
  executeCommand(
    shell: DeviceShell,
    command: string,
    options?: OperationOptions & Partial<RunOptions>,
  ): Promise<ShellResult>;
  /** For an action that is not a shell command: an Android API call, an upload, fastboot. */
  executeOperation(operation: Operation): Promise<ShellResult>;
  /** Records that `error` kept `command` from starting, and rejects with `error`. */
  recordFailure(shell: DeviceShell, command: string, error: unknown): Promise<never>;
}

async function isSuccessful(result: ShellResult, { verifyChange }: Operation): Promise<boolean> {
  if (result.termination === 'timeout' || result.termination === 'aborted') return false;
  return verifyChange ? verifyChange(result) : hasExitedWithoutError(result);
}

function completeRecord(
  record: CommandRecord,
  result: ShellResult | undefined,
  failure?: OperationError,
): CommandRecord {
  const failedStatus = failure?.reason === 'timeout' ? 'timeout' : 'failed';
  return {
    ...record,
    status: failure ? failedStatus : 'ok',
    failureReason: failure?.reason,
    exitCode: result?.exitCode ?? undefined,
    stdout: maskImeis(truncateOutput(result?.stdout ?? '')),
    stderr: maskImeis(truncateOutput(result?.stderr ?? failure?.output ?? '')),
    durationMs: Date.now() - record.startedAt,
  };
}

export function createCommandExecutor(historyStore: HistoryStore): CommandExecutor {
  const getResourceLock = createKeyedLocks<string>();

  async function runRecord(record: CommandRecord, operation: Operation): Promise<ShellResult> {
    let result: ShellResult | undefined;
    try {
      await operation.prepareChange?.();
      historyStore.updateRecord({ ...record, status: 'running' });
      result = await operation.runOperation();
      if (!(await isSuccessful(result, operation))) {
        throw new OperationError(classifyFailure(result, operation.deviceSerial));
      }
      historyStore.updateRecord(completeRecord(record, result));
      return result;
    } catch (error) {
      const failure = toOperationError(error);
      const failedRecord = completeRecord(record, result, failure);
      historyStore.updateRecord(failedRecord);
      const output = joinOutputStreams(failedRecord) || failure.output;
      throw new OperationError(failure.reason, { command: record.command, output });
    }
  }

  async function executeOperation(operation: Operation): Promise<ShellResult> {
    const { deviceSerial, command, resourceKey, bootCount } = operation;
    const record = historyStore.appendRecord({
      target: deviceSerial === undefined ? 'local' : 'otg',
      deviceSerial,
      command,
      bootCount,
      stdout: '',
      stderr: '',
      status: 'queued',
      startedAt: Date.now(),
      durationMs: 0,
    });
    if (resourceKey === undefined) return runRecord(record, operation);
    return getResourceLock(JSON.stringify([deviceSerial, resourceKey])).runExclusive(() =>
      runRecord(record, operation),
    );
  }

  return {
    executeOperation,
    async recordFailure({ deviceSerial }, command, error) {
      const runOperation = (): Promise<never> => Promise.reject(error);
      await Promise.allSettled([executeOperation({ deviceSerial, command, runOperation })]);
      throw error;
    },
    executeCommand(shell, command, options = {}) {
      const { timeoutMs = COMMAND_TIMEOUT_MS, signal, onOutput, ...operationOptions } = options;
      return executeOperation({
        ...operationOptions,
        deviceSerial: shell.deviceSerial,
        command,
        runOperation: () => shell.runCommand(command, { timeoutMs, signal, onOutput }),
      });
    },
  };
}
