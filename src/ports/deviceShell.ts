import type { OutputChunk, ShellResult } from '@/domain/commands/shellResult';

import type { LocalFile } from './fileAccess';

export interface RunOptions {
  /** Null disables the timeout, for a command that waits for a person. */
  timeoutMs: number | null;
  signal?: AbortSignal;
  /** Receives output as it arrives, also past `MAX_CAPTURED_OUTPUT_BYTES`. */
  onOutput?: (chunk: OutputChunk) => void;
}

export interface UploadOptions {
  /** The upload ends as `timeout` after this long without progress. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

/**
 * An elevated shell on this phone or on a second phone. A timeout, an abort and a lost connection
 * resolve with that `termination` and the output so far. A call rejects with an `OperationError`
 * when the device is not accessible at its start.
 */
export interface DeviceShell {
  /** Absent for this phone. */
  readonly deviceSerial?: string;
  readonly userId: number;
  readonly apiLevel: number;
  runCommand(command: string, options: RunOptions): Promise<ShellResult>;
  uploadFile(
    file: LocalFile,
    destinationPath: string,
    options: UploadOptions,
  ): Promise<ShellResult>;
}
