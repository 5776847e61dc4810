import {
  buildCommitSessionCommand,
  buildWriteSessionCommand,
  describeUpload,
} from '@/domain/commands/installCommands';
import { COMMAND_TIMEOUT_MS, type ShellResult } from '@/domain/commands/shellResult';
import { classifyFailure } from '@/domain/failures/failureReason';
import { OperationError } from '@/domain/failures/operationError';
import type { ArchiveEntry } from '@/domain/install/apkInfo';
import { sumEntrySizes } from '@/domain/install/archiveLayout';
import {
  hasReportedSuccess,
  hasReportedVerdict,
  parseSessionId,
} from '@/domain/install/installOutput';
import type { LocalFile } from '@/ports/fileAccess';
import type { CoreServices } from '@/services/coreServices';
import type { TargetDevice } from '@/services/targetDevice';

import { readInstalledApp } from './deviceReaders';
import { withExtractedEntry } from './extractedEntry';
import type { SessionListener } from './installCleanup';
import { buildPlanCommand, type InstallRequest } from './installPlan';

export type InstallProgress =
  { phase: 'uploading'; sentBytes: number; totalBytes: number } | { phase: 'installing' };

export interface InstallControls {
  /** Has no effect in the `installing` phase, which Android cannot interrupt. */
  signal?: AbortSignal;
  onProgress?: (progress: InstallProgress) => void;
}

interface InstallRun extends InstallRequest, InstallControls {
  core: CoreServices;
  device: TargetDevice;
  onSessionChange: SessionListener;
}

function throwIfCancelled({ signal }: InstallRun): void {
  if (signal?.aborted) throw new OperationError('cancelled');
}

/** Without an exit code, an unknown failure would be classified as a success without effect. */
async function verifyOutput(result: ShellResult): Promise<boolean> {
  if (hasReportedSuccess(result)) return true;
  if (classifyFailure(result) === 'noEffect') throw new OperationError('installRejected');
  return false;
}

/** `offsetBytes` of `totalBytes` were sent before `file`. */
async function uploadFile(
  run: InstallRun,
  file: LocalFile,
  { offsetBytes, totalBytes }: { offsetBytes: number; totalBytes: number },
): Promise<void> {
  const { core, device, plan, signal, onProgress } = run;
  throwIfCancelled(run);
  await core.executor.executeOperation({
    deviceSerial: device.shell.deviceSerial,
    command: describeUpload(plan.uploadPath),
    runOperation: () =>
      device.shell.uploadFile(file, plan.uploadPath, {
        idleTimeoutMs: COMMAND_TIMEOUT_MS,
        signal,
        onProgress: (sentBytes) =>
          onProgress?.({ phase: 'uploading', sentBytes: offsetBytes + sentBytes, totalBytes }),
      }),
  });
}

/** The state alone cannot confirm a reinstall of the same version, so the output counts too. */
async function commitInstall(run: InstallRun, command: string): Promise<void> {
  const { core, device, plan } = run;
  const { package: packageName, versionCode } = plan.app;
  throwIfCancelled(run);
  run.onProgress?.({ phase: 'installing' });

  async function isVersionInstalled(): Promise<boolean> {
    const app = await readInstalledApp(device, packageName);
    return app !== null && (app.versionCode ?? versionCode) === versionCode;
  }

  await core.executor.executeCommand(device.shell, command, {
    async verifyChange(result) {
      // An update of Shizuku ends the channel before the output arrives.
      if (result.termination === 'disconnected') {
        return plan.installedApp?.versionCode !== versionCode && isVersionInstalled();
      }
      if (hasReportedVerdict(result)) run.onSessionChange(undefined);
      return (await verifyOutput(result)) && isVersionInstalled();
    },
  });
}

async function installApk(run: InstallRun): Promise<void> {
  const { file } = run.plan;
  await uploadFile(run, file, { offsetBytes: 0, totalBytes: file.sizeBytes });
  await commitInstall(run, buildPlanCommand(run.device.shell, run));
}

/** Each upload overwrites the previous one, which the session has copied by then. */
async function installSplits(run: InstallRun, entries: ArchiveEntry[]): Promise<void> {
  const { core, device, plan } = run;
  const runSessionCommand = (command: string): Promise<ShellResult> =>
    core.executor.executeCommand(device.shell, command, { verifyChange: verifyOutput });

  const sessionId = parseSessionId(await runSessionCommand(buildPlanCommand(device.shell, run)));
  run.onSessionChange(sessionId);
  const totalBytes = sumEntrySizes(entries);
  let offsetBytes = 0;
  for (const [index, entry] of entries.entries()) {
    throwIfCancelled(run);
    await withExtractedEntry(core.ports, plan.file, entry, (file) =>
      uploadFile(run, file, { offsetBytes, totalBytes }),
    );
    const split = { index, sizeBytes: entry.sizeBytes, uploadPath: plan.uploadPath };
    await runSessionCommand(buildWriteSessionCommand(sessionId, split));
    offsetBytes += entry.sizeBytes;
  }
  await commitInstall(run, buildCommitSessionCommand(sessionId));
}

export function runInstall(run: InstallRun): Promise<void> {
  const { archive, file } = run.plan;
  const totalBytes = archive ? sumEntrySizes(archive.entries) : file.sizeBytes;
  run.onProgress?.({ phase: 'uploading', sentBytes: 0, totalBytes });
  return archive ? installSplits(run, archive.entries) : installApk(run);
}
