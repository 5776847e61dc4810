import { supportsTargetSdkBypass, type InstallOptions } from '@/domain/install/installOptions';

import { buildCommandLine } from './commandLine';
import { DEVICE_TEMPORARY_DIRECTORY } from './fileCommands';

const REPLACES_BY_DEFAULT_API_LEVEL = 28;

export const READ_PROPERTIES_COMMAND = 'getprop';
export const READ_LOCALES_COMMAND = 'settings get system system_locales';
export const READ_FREE_SPACE_COMMAND = buildCommandLine('df', DEVICE_TEMPORARY_DIRECTORY);

interface InstallTarget {
  userId: number;
  apiLevel: number;
}

export function getUploadPath(token: string): string {
  return `${DEVICE_TEMPORARY_DIRECTORY}/sysdeck-${token}.apk`;
}

/** Android 5 to 7 reject the option. */
export function buildListVersionCodesCommand(userId: number): string {
  return buildCommandLine('pm', 'list', 'packages', '--show-versioncode', '--user', userId);
}

/** The text of an upload in History. The transport decides how the bytes travel. */
export function describeUpload(uploadPath: string): string {
  return buildCommandLine('upload', uploadPath);
}

function listInstallFlags({ userId, apiLevel }: InstallTarget, options: InstallOptions): string[] {
  const flags = ['--user', String(userId)];
  if (apiLevel < REPLACES_BY_DEFAULT_API_LEVEL) flags.unshift('-r');
  if (options.allowsTestOnly) flags.push('-t');
  if (options.bypassesTargetSdkBlock && supportsTargetSdkBypass(apiLevel)) {
    flags.push('--bypass-low-target-sdk-block');
  }
  return flags;
}

export function buildInstallCommand(
  target: InstallTarget,
  options: InstallOptions,
  uploadPath: string,
): string {
  return buildCommandLine('pm', 'install', ...listInstallFlags(target, options), uploadPath);
}

export function buildCreateSessionCommand(target: InstallTarget, options: InstallOptions): string {
  return buildCommandLine('pm', 'install-create', ...listInstallFlags(target, options));
}

/** Android takes a split's name from its manifest, so the name in the session is the index. */
export function buildWriteSessionCommand(
  sessionId: number,
  split: { index: number; sizeBytes: number; uploadPath: string },
): string {
  const { index, sizeBytes, uploadPath } = split;
  const name = `${index}.apk`;
  return buildCommandLine('pm', 'install-write', '-S', sizeBytes, sessionId, name, uploadPath);
}

export function buildCommitSessionCommand(sessionId: number): string {
  return buildCommandLine('pm', 'install-commit', sessionId);
}

export function buildAbandonSessionCommand(sessionId: number): string {
  return buildCommandLine('pm', 'install-abandon', sessionId);
}
