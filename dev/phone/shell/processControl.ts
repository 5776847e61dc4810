export const KILLED_EXIT_CODE = 137;
export const BROKEN_PIPE_EXIT_CODE = 141;

/** Unwinds to the nearest subshell, which ends with `exitCode`. */
export class ProcessExit extends Error {
  constructor(readonly exitCode: number) {
    super(`process exited with exitCode ${exitCode}`);
  }
}

/** Settles as `promise` does, or rejects with a `ProcessExit` when `signal` aborts first. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new ProcessExit(KILLED_EXIT_CODE));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

export function waitForAbort(signal: AbortSignal): Promise<never> {
  return rejectOnAbort(new Promise<never>(() => undefined), signal);
}

export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await rejectOnAbort(
      new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs))),
      signal,
    );
  } finally {
    clearTimeout(timer);
  }
}

export async function catchProcessExit(exitCode: Promise<number>): Promise<number> {
  try {
    return await exitCode;
  } catch (error) {
    if (error instanceof ProcessExit) return error.exitCode;
    throw error;
  }
}
