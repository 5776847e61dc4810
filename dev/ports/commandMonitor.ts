import {
  MAX_CAPTURED_OUTPUT_BYTES,
  type OutputChunk,
  type ShellResult,
  type Termination,
} from '@/domain/commands/shellResult';
import type { RunOptions } from '@/ports/deviceShell';

/** Captures the output of one command, and ends it on a timeout or an abort. */
export interface CommandMonitor {
  /** Aborts when the command must stop. */
  signal: AbortSignal;
  captureOutput(chunk: OutputChunk): void;
  restartTimeout(): void;
  /** The first `termination` is the one that is reported. */
  terminateCommand(termination: Exclude<Termination, 'exited'>): void;
  completeCommand(exitCode: number): ShellResult;
}

export function createCommandMonitor({ timeoutMs, signal, onOutput }: RunOptions): CommandMonitor {
  const controller = new AbortController();
  const output = { stdout: '', stderr: '' };
  let termination: Termination = 'exited';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function terminateCommand(cause: Termination): void {
    if (termination === 'exited') termination = cause;
    controller.abort();
  }

  function restartTimeout(): void {
    clearTimeout(timer);
    if (timeoutMs !== null) timer = setTimeout(() => terminateCommand('timeout'), timeoutMs);
  }

  const handleAbort = (): void => terminateCommand('aborted');
  if (signal?.aborted) handleAbort();
  signal?.addEventListener('abort', handleAbort);
  restartTimeout();

  return {
    signal: controller.signal,
    restartTimeout,
    terminateCommand,
    captureOutput(chunk) {
      // Counts characters, which equal bytes for the ASCII output that can reach the limit.
      const remainingLength = MAX_CAPTURED_OUTPUT_BYTES - output[chunk.stream].length;
      output[chunk.stream] += chunk.text.slice(0, remainingLength);
      onOutput?.(chunk);
    },
    completeCommand(exitCode) {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      return { termination, exitCode: termination === 'exited' ? exitCode : null, ...output };
    },
  };
}
