import { MAX_CAPTURED_OUTPUT_BYTES, type ShellResult } from '@/domain/commands/shellResult';
import type { RunOptions, UploadOptions } from '@/ports/deviceShell';
import type { ShellChannel } from '@/ports/shellChannel';

import type {
  CommandOptions,
  ShellChannelModule,
} from '../../modules/shell-channel/ShellChannelModule';

type CommandRequest = Pick<CommandOptions, 'channel' | 'command' | 'timeoutMs' | 'inputUri'>;
type CommandObservers = Pick<RunOptions, 'signal' | 'onOutput'> & Pick<UploadOptions, 'onProgress'>;

async function executeCommand(
  nativeModule: ShellChannelModule,
  commandId: number,
  request: CommandRequest,
  { signal, onOutput, onProgress }: CommandObservers,
): Promise<ShellResult> {
  if (signal?.aborted) return { termination: 'aborted', exitCode: null, stdout: '', stderr: '' };

  const outputSubscription = nativeModule.addListener('onCommandOutput', (event) => {
    if (event.commandId !== commandId) return;
    try {
      event.chunks.forEach((chunk) => onOutput?.(chunk));
    } finally {
      nativeModule.acknowledgeOutput(commandId);
    }
  });
  const progressSubscription = nativeModule.addListener('onUploadProgress', (event) => {
    if (event.commandId === commandId) onProgress?.(event.sentBytes);
  });
  const abortCommand = (): void => void nativeModule.abortCommand(commandId);
  signal?.addEventListener('abort', abortCommand);

  try {
    const { remainingChunks, ...result } = await nativeModule.runCommand(commandId, {
      ...request,
      maxCapturedBytes: MAX_CAPTURED_OUTPUT_BYTES,
      streamsOutput: onOutput !== undefined,
    });
    remainingChunks.forEach((chunk) => onOutput?.(chunk));
    return result;
  } finally {
    outputSubscription.remove();
    progressSubscription.remove();
    signal?.removeEventListener('abort', abortCommand);
  }
}

export function createAndroidShellChannel(nativeModule: ShellChannelModule): ShellChannel {
  let nextCommandId = 1;

  return {
    getShizukuStatus: () => nativeModule.getShizukuStatus(),
    subscribeToPrivilegeChanges: (listener) => {
      const subscription = nativeModule.addListener('onPrivilegeChange', () => listener());
      return () => subscription.remove();
    },
    requestShizukuPermission: () => nativeModule.requestShizukuPermission(),
    runCommand: (channel, command, options) => {
      const request = { channel, command, timeoutMs: options.timeoutMs, inputUri: null };
      return executeCommand(nativeModule, nextCommandId++, request, options);
    },
    uploadFile: (channel, command, sourceUri, options) => {
      const request = { channel, command, timeoutMs: options.idleTimeoutMs, inputUri: sourceUri };
      return executeCommand(nativeModule, nextCommandId++, request, options);
    },
    hasSecureSettingsPermission: () => nativeModule.hasSecureSettingsPermission(),
    getGlobalSetting: (key) => nativeModule.getGlobalSetting(key),
    putGlobalSetting: (key, value) => nativeModule.putGlobalSetting(key, value),
  };
}
