import type { ElevatedChannel, ShizukuStatus } from '@/domain/access/privilegeState';
import type { ShellResult } from '@/domain/commands/shellResult';

import type { RunOptions, UploadOptions } from './deviceShell';

/** Privileged access to this phone. An unavailable channel resolves as `disconnected`. */
export interface ShellChannel {
  getShizukuStatus(): Promise<ShizukuStatus>;
  /** Fires when Shizuku's binder arrives or dies, and when a permission request is answered. */
  subscribeToPrivilegeChanges(listener: () => void): () => void;
  /** Opens Shizuku's dialog. The answer arrives through `subscribeToPrivilegeChanges`. */
  requestShizukuPermission(): Promise<void>;
  /** Runs `command` in `sh -c` with stdin closed. */
  runCommand(channel: ElevatedChannel, command: string, options: RunOptions): Promise<ShellResult>;
  /** Runs `command` with the file at `sourceUri` streamed to its stdin. */
  uploadFile(
    channel: ElevatedChannel,
    command: string,
    sourceUri: string,
    options: UploadOptions,
  ): Promise<ShellResult>;
  hasSecureSettingsPermission(): Promise<boolean>;
  /** Resolves null when the key is unset. Needs no privilege. */
  getGlobalSetting(key: string): Promise<string | null>;
  /** A null `value` unsets the key. Resolves false when Android refuses the write. */
  putGlobalSetting(key: string, value: string | null): Promise<boolean>;
}
