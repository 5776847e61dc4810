import type { ElevatedChannel } from '@/domain/access/privilegeState';
import type { ShellResult } from '@/domain/commands/shellResult';
import type { ShellChannel } from '@/ports/shellChannel';

import { getOwnValue, ROOT_UID } from '../phone/phoneState';
import { catchProcessExit, KILLED_EXIT_CODE, rejectOnAbort } from '../phone/shell/processControl';
import type { InputStream } from '../phone/shell/streams';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { createChunkReader } from '../samples/sampleFile';
import { APP_PACKAGE, SHIZUKU_PACKAGE, type SimulatedAccess } from '../simulatedAccess';
import type { SimulatedFiles } from '../simulatedFiles';
import { createCommandMonitor, type CommandMonitor } from './commandMonitor';
import { waitForLatency } from './latency';

const UPLOAD_CHUNK_BYTES = 256 * 1024;

interface ChannelOptions {
  phone: SimulatedPhone;
  access: SimulatedAccess;
  files: SimulatedFiles;
  latencyMs: number;
}

export function createSimulatedShellChannel(options: ChannelOptions): ShellChannel {
  const { phone, access, files, latencyMs } = options;

  /** Returns null while `channel` is unavailable. */
  function getChannelUid(channel: ElevatedChannel): number | null {
    const { rootPolicy, shizukuPermission, shizukuUid } = access.state;
    if (channel === 'root') return rootPolicy === 'absent' ? null : ROOT_UID;
    return shizukuPermission === 'granted' ? shizukuUid : null;
  }

  async function requestRoot(signal: AbortSignal): Promise<boolean> {
    if (access.state.rootPolicy === 'prompt') {
      const answer = access.rootPrompt.requestAnswer(APP_PACKAGE);
      await rejectOnAbort(answer.then(access.setRootPolicy), signal);
    }
    return access.state.rootPolicy === 'granted';
  }

  async function runProcess(
    channel: ElevatedChannel,
    command: string,
    { signal, captureOutput, terminateCommand }: CommandMonitor,
    stdin?: InputStream,
  ): Promise<number> {
    await waitForLatency(latencyMs);
    const uid = getChannelUid(channel);
    if (uid === null || signal.aborted) return KILLED_EXIT_CODE;
    if (channel === 'root' && !(await requestRoot(signal))) {
      captureOutput({ stream: 'stderr', text: 'Permission denied\n' });
      terminateCommand('disconnected');
      return KILLED_EXIT_CODE;
    }
    return phone.runShell(command, {
      uid,
      signal,
      stdin,
      writeStdout: (text) => captureOutput({ stream: 'stdout', text }),
      writeStderr: (text) => captureOutput({ stream: 'stderr', text }),
    });
  }

  async function runMonitored(
    channel: ElevatedChannel,
    command: string,
    monitor: CommandMonitor,
    stdin?: InputStream,
  ): Promise<ShellResult> {
    const disconnectCommand = (): void => monitor.terminateCommand('disconnected');
    const checkChannel = (): void => {
      if (getChannelUid(channel) === null) disconnectCommand();
    };
    const unsubscribers = [
      access.subscribeToChanges(checkChannel),
      // A reboot kills a root shell, and `su` reports that as an exit code.
      phone.subscribeToReboots(() => channel === 'shizuku' && disconnectCommand()),
    ];
    checkChannel();
    const exitCode = await catchProcessExit(runProcess(channel, command, monitor, stdin));
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return monitor.completeCommand(exitCode);
  }

  return {
    async getShizukuStatus() {
      const { shizukuUid, shizukuPermission } = access.state;
      const shizukuRunning = shizukuUid !== null;
      return {
        shizukuInstalled: access.isShizukuInstalled(),
        shizukuVersion: phone.state.packages[SHIZUKU_PACKAGE]?.versionName ?? null,
        shizukuRunning,
        shizukuGranted: shizukuRunning && shizukuPermission === 'granted',
        shizukuPermanentlyDenied: shizukuRunning && shizukuPermission === 'deniedPermanently',
        shizukuUid,
      };
    },
    subscribeToPrivilegeChanges: access.subscribeToChanges,
    async requestShizukuPermission() {
      const { shizukuUid, shizukuPermission } = access.state;
      if (shizukuUid === null)
        throw new Error("IllegalStateException: binder haven't been received");
      // Shizuku repeats a final answer without a dialog.
      const answer =
        shizukuPermission === 'notGranted'
          ? access.shizukuPrompt.requestAnswer(APP_PACKAGE)
          : Promise.resolve(shizukuPermission);
      void answer.then(access.setShizukuPermission);
    },
    runCommand: (channel, command, runOptions) =>
      runMonitored(channel, command, createCommandMonitor(runOptions)),
    async uploadFile(channel, command, sourceUri, { idleTimeoutMs, signal, onProgress }) {
      const reader = createChunkReader(files.openFile(sourceUri));
      const monitor = createCommandMonitor({ timeoutMs: idleTimeoutMs, signal });
      let sentBytes = 0;
      return runMonitored(channel, command, monitor, async () => {
        await waitForLatency(latencyMs);
        const chunk = reader.readBytes(UPLOAD_CHUNK_BYTES);
        if (chunk.length === 0 || monitor.signal.aborted) return null;
        sentBytes += chunk.length;
        monitor.restartTimeout();
        onProgress?.(sentBytes);
        return chunk;
      });
    },
    hasSecureSettingsPermission: async () => access.hasSecureSettingsGrant(),
    getGlobalSetting: async (key) => getOwnValue(phone.state.settings, key) ?? null,
    async putGlobalSetting(key, value) {
      // The API has no exit code and cannot hang, so every fault mode is a refusal.
      if (!access.hasSecureSettingsGrant() || phone.state.faultMode !== 'succeed') return false;
      if (value === null) delete phone.state.settings[key];
      else phone.state.settings[key] = value;
      phone.notifyStateChanged();
      return true;
    },
  };
}
