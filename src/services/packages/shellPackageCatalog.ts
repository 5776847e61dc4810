import {
  buildListPackagesCommand,
  buildResolveLauncherCommand,
  GET_KEYBOARD_COMMAND,
  type PackageListKind,
} from '@/domain/commands/packageCommands';
import { OperationError } from '@/domain/failures/operationError';
import type { AppEntry, PackageRole, RolePackage } from '@/domain/packages/appEntry';
import {
  parseComponentPackage,
  parsePackageList,
  removeLinkerWarnings,
} from '@/domain/packages/pmOutput';
import type { DeviceShell } from '@/ports/deviceShell';
import type { PackageCatalog } from '@/ports/packageCatalog';
import { readCommandOutput } from '@/services/commands/readCommandOutput';

/** `cmd` and its `resolve-activity` exist from Android 7. */
const CMD_MIN_API_LEVEL = 24;

/** HOME resolves to these when there is no default launcher, or no usable one. */
const HOME_FALLBACK_PACKAGES = ['android', 'com.android.settings'];

/** The roles of system packages that no command reports on every Android version. */
const ROLE_NAME_PATTERNS: [PackageRole, RegExp][] = [
  ['packageInstaller', /\.packageinstaller$/],
  ['permissionController', /\.permissioncontroller$/],
  ['launcher', /(launcher\d*|\.home)$/],
  ['dialer', /\.dialer$/],
  ['webView', /\.webview$/],
];

/** The packages of a second phone. Its shell reports no labels, versions or icons. */
export function createShellPackageCatalog(shell: DeviceShell): PackageCatalog {
  // Only a system update changes these, so a removal reuses those of the last full listing.
  let systemPackageNames: string[] | undefined;

  async function readPackageList(
    kind: PackageListKind,
    nameFilter?: string,
  ): Promise<Map<string, string>> {
    const command = buildListPackagesCommand(kind, shell.userId, nameFilter);
    const output = await readCommandOutput(shell, command);
    const apkPaths = parsePackageList(output);
    // The legacy shell has no exit code. A full list has `android`, and a filter that matches
    // nothing prints nothing, so any other output without a package is an error.
    const hasNoMatch = nameFilter !== undefined && removeLinkerWarnings(output) === '';
    if (apkPaths.size === 0 && !hasNoMatch) {
      throw new OperationError('unexpectedOutput', { command, output });
    }
    return apkPaths;
  }

  async function readEntries(nameFilter?: string): Promise<AppEntry[]> {
    const [installed, enabled, system] = await Promise.all([
      readPackageList('installed', nameFilter),
      readPackageList('enabled', nameFilter),
      readPackageList('system', nameFilter),
    ]);
    return [...new Set([...installed.keys(), ...system.keys()])].map((packageName) => ({
      package: packageName,
      label: packageName,
      versionName: null,
      versionCode: null,
      isSystem: system.has(packageName),
      isUpdatedSystemApp: system.get(packageName)?.startsWith('/data/') ?? false,
      enabled: enabled.has(packageName),
      installedForUser: installed.has(packageName),
    }));
  }

  async function listPackages(): Promise<AppEntry[]> {
    const entries = await readEntries();
    systemPackageNames = entries.filter((entry) => entry.isSystem).map((entry) => entry.package);
    return entries;
  }

  async function readRolePackage(role: PackageRole, command: string): Promise<RolePackage[]> {
    const packageName = parseComponentPackage(await readCommandOutput(shell, command));
    if (packageName === null || HOME_FALLBACK_PACKAGES.includes(packageName)) return [];
    return [{ package: packageName, role }];
  }

  async function getRolePackages(): Promise<RolePackage[]> {
    const [systemNames, keyboard, launcher] = await Promise.all([
      systemPackageNames ?? readPackageList('system').then((apkPaths) => [...apkPaths.keys()]),
      readRolePackage('keyboard', GET_KEYBOARD_COMMAND),
      shell.apiLevel >= CMD_MIN_API_LEVEL
        ? readRolePackage('launcher', buildResolveLauncherCommand(shell.userId))
        : [],
    ]);
    const rolesByName = ROLE_NAME_PATTERNS.flatMap(([role, pattern]) =>
      systemNames
        .filter((packageName) => pattern.test(packageName))
        .map((packageName) => ({ package: packageName, role })),
    );
    return [...keyboard, ...launcher, ...rolesByName];
  }

  return {
    listPackages,
    getRolePackages,
    getPackage: async (packageName) =>
      (await readEntries(packageName)).find((entry) => entry.package === packageName) ?? null,
    getIconUri: async () => null,
  };
}
