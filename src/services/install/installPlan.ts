import { buildCreateSessionCommand, buildInstallCommand } from '@/domain/commands/installCommands';
import type { ApkInfo, ArchiveEntry } from '@/domain/install/apkInfo';
import type { InstallOptions } from '@/domain/install/installOptions';
import type { AppEntry } from '@/domain/packages/appEntry';
import type { DeviceShell } from '@/ports/deviceShell';
import type { LocalFile } from '@/ports/fileAccess';

export interface ArchiveSelection {
  /** The base APK and the splits that suit the device. */
  entries: ArchiveEntry[];
  hasObbFiles: boolean;
}

/** An inspected file that is ready to install on one device. */
export interface InstallPlan {
  file: LocalFile;
  app: ApkInfo;
  /** Null for a single APK. */
  archive: ArchiveSelection | null;
  /** The version that the install replaces. */
  installedApp: AppEntry | null;
  /** Generated, so that no name from the file reaches a command. */
  uploadPath: string;
}

export interface InstallRequest {
  plan: InstallPlan;
  options: InstallOptions;
}

/** The command that carries the options. For an archive it opens the install session. */
export function buildPlanCommand(shell: DeviceShell, { plan, options }: InstallRequest): string {
  return plan.archive
    ? buildCreateSessionCommand(shell, options)
    : buildInstallCommand(shell, options, plan.uploadPath);
}
