import type { PackageAction } from '@/domain/packages/packageState';

import { buildCommandLine } from './commandLine';

export const GET_KEYBOARD_COMMAND = 'settings get secure default_input_method';

const LIST_OPTIONS = {
  installed: [],
  enabled: ['-e'],
  /** With the APK path, and including the apps that are uninstalled for the user. */
  system: ['-s', '-u', '-f'],
};
export type PackageListKind = keyof typeof LIST_OPTIONS;

const ACTION_VERBS: Record<PackageAction, string[]> = {
  disable: ['pm', 'disable-user'],
  enable: ['pm', 'enable'],
  uninstall: ['pm', 'uninstall'],
  restore: ['cmd', 'package', 'install-existing'],
};

export function buildPackageCommand(
  action: PackageAction,
  packageName: string,
  userId: number,
): string {
  return buildCommandLine(...ACTION_VERBS[action], '--user', userId, packageName);
}

/** With `nameFilter`, lists only the packages whose name contains it. */
export function buildListPackagesCommand(
  kind: PackageListKind,
  userId: number,
  nameFilter?: string,
): string {
  const options = [...LIST_OPTIONS[kind], '--user', userId];
  return buildCommandLine(
    'pm',
    'list',
    'packages',
    ...options,
    ...(nameFilter ? [nameFilter] : []),
  );
}

export function buildResolveLauncherCommand(userId: number): string {
  return buildCommandLine(
    ...['cmd', 'package', 'resolve-activity', '--brief', '--user', userId],
    ...['-a', 'android.intent.action.MAIN', '-c', 'android.intent.category.HOME'],
  );
}
