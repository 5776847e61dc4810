export type Interruption = 'timeout' | 'aborted';

export interface WaitOptions {
  /** Null disables the timeout. */
  timeoutMs: number | null;
  signal?: AbortSignal;
}

export interface Watchdog {
  /** Replaces the running timeout. Null disables it. */
  restartTimeout(timeoutMs: number | null): void;
  stopWatchdog(): void;
}

/** Reports a timeout or a later abort. The caller checks for a signal that is already aborted. */
export function startWatchdog(
  { timeoutMs, signal }: WaitOptions,
  onInterruption: (interruption: Interruption) => void,
): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function handleAbort(): void {
    onInterruption('aborted');
  }

  function restartTimeout(nextTimeoutMs: number | null): void {
    clearTimeout(timer);
    if (isStopped || nextTimeoutMs === null) return;
    timer = setTimeout(() => onInterruption('timeout'), nextTimeoutMs);
  }

  signal?.addEventListener('abort', handleAbort);
  restartTimeout(timeoutMs);

  return {
    restartTimeout,
    stopWatchdog() {
      isStopped = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    },
  };
}
