export const COMMAND_TIMEOUT_MS = 30_000;

/** A `ShellResult` holds at most this many bytes from the start of each stream. */
export const MAX_CAPTURED_OUTPUT_BYTES = 2 * 1024 * 1024;

/** `disconnected` means that the channel was unavailable or was lost while the command ran. */
export type Termination = 'exited' | 'timeout' | 'aborted' | 'disconnected';

export interface ShellResult {
  termination: Termination;
  /** Null when the command did not exit, or when the transport reports no exit code. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface OutputChunk {
  stream: 'stdout' | 'stderr';
  text: string;
}

/** The legacy ADB shell reports no exit code, so null does not count as an error. */
export function hasExitedWithoutError({ termination, exitCode }: ShellResult): boolean {
  return termination === 'exited' && (exitCode === 0 || exitCode === null);
}

export function joinOutputStreams(result: Pick<ShellResult, 'stdout' | 'stderr'>): string {
  return `${result.stdout.trim()}\n${result.stderr.trim()}`.trim();
}

/** Android prints a Java stack trace below most errors. History keeps it. */
export function removeStackFrames(output: string): string {
  return output.replace(/\r?\n\s+at [\w$.<>]+\(.*\)/g, '');
}
