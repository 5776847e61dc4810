import { createStore, type StoreApi } from 'zustand/vanilla';

import { COMMAND_TIMEOUT_MS, type OutputChunk } from '@/domain/commands/shellResult';
import type { LineContent } from '@/domain/console/consoleLine';
import { MAX_LINE_LENGTH } from '@/domain/console/outputLines';
import { createOutputQueue } from '@/domain/console/outputQueue';
import {
  appendLines,
  appendOutput,
  EMPTY_SCROLLBACK,
  MAX_LINE_COUNT,
  MAX_SCROLLBACK_LENGTH,
  type Scrollback,
} from '@/domain/console/scrollback';
import { toOperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import type { RecentCommandStore } from '@/stores/recentCommandStore';

/** The store changes at most once in this interval, however fast output arrives. */
export const FLUSH_INTERVAL_MS = 100;

/** More than the scrollback keeps, line breaks included, so the queue drops nothing visible. */
const MAX_QUEUED_LENGTH = MAX_SCROLLBACK_LENGTH + MAX_LINE_COUNT + MAX_LINE_LENGTH;

export interface ConsoleState {
  scrollback: Scrollback;
  isRunning: boolean;
  /** The text in the input field. */
  draft: string;
}

/** The console of one device. */
export interface ConsoleSession {
  store: StoreApi<ConsoleState>;
  /** Does nothing while a command runs. Never rejects: a failure becomes a line. */
  runCommand(command: string): Promise<void>;
  stopCommand(): void;
  clearScrollback(): void;
  setDraft(draft: string): void;
}

export function createConsoleSession(
  shell: DeviceShell,
  executor: CommandExecutor,
  recentCommandStore: RecentCommandStore,
): ConsoleSession {
  const store = createStore<ConsoleState>(() => ({
    scrollback: EMPTY_SCROLLBACK,
    isRunning: false,
    draft: '',
  }));
  const outputQueue = createOutputQueue(MAX_QUEUED_LENGTH);
  let flushTimer: ReturnType<typeof setTimeout> | null = null;
  let abortController: AbortController | null = null;

  function takeQueuedOutput(): OutputChunk[] {
    if (flushTimer !== null) clearTimeout(flushTimer);
    flushTimer = null;
    return outputQueue.takeChunks();
  }

  function flushOutput(): void {
    store.setState({ scrollback: appendOutput(store.getState().scrollback, takeQueuedOutput()) });
  }

  function queueOutput(chunk: OutputChunk): void {
    outputQueue.addChunk(chunk);
    flushTimer ??= setTimeout(flushOutput, FLUSH_INTERVAL_MS);
  }

  function appendLine(line: LineContent, isRunning: boolean): void {
    store.setState({ scrollback: appendLines(store.getState().scrollback, [line]), isRunning });
  }

  /** Resolves the line that ends the command. */
  async function executeCommand(command: string, signal: AbortSignal): Promise<LineContent> {
    const startedAt = Date.now();
    let resultLine: LineContent | undefined;
    const failure = await executor
      .executeOperation({
        deviceSerial: shell.deviceSerial,
        command,
        async runOperation() {
          const options = { timeoutMs: COMMAND_TIMEOUT_MS, signal, onOutput: queueOutput };
          const result = await shell.runCommand(command, options);
          const { termination, exitCode } = result;
          resultLine = {
            kind: 'result',
            termination,
            exitCode,
            durationMs: Date.now() - startedAt,
          };
          return result;
        },
      })
      .catch((error: unknown) => error);
    // The executor also rejects for a nonzero exit code, which is an ordinary result here.
    return resultLine ?? { kind: 'failure', reason: toOperationError(failure).reason };
  }

  return {
    store,
    async runCommand(command) {
      if (store.getState().isRunning) return;
      abortController = new AbortController();
      recentCommandStore.addCommand(command);
      appendLine({ kind: 'command', text: command }, true);
      const lastLine = await executeCommand(command, abortController.signal);
      flushOutput();
      appendLine(lastLine, false);
    },
    stopCommand: () => abortController?.abort(),
    clearScrollback() {
      takeQueuedOutput();
      store.setState({ scrollback: EMPTY_SCROLLBACK });
    },
    setDraft: (draft) => store.setState({ draft }),
  };
}
