import { buildCommandLine } from './commandLine';

export const ROOT_CHECK_COMMAND = 'id';

export function buildGrantSecureSettingsCommand(packageName: string, userId: number): string {
  const permission = 'android.permission.WRITE_SECURE_SETTINGS';
  return buildCommandLine('pm', 'grant', '--user', userId, packageName, permission);
}

/** The same grant, for the user to run on a computer. */
export function buildAdbGrantCommand(packageName: string, userId: number): string {
  return `adb shell ${buildGrantSecureSettingsCommand(packageName, userId)}`;
}
