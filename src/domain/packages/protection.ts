import type { PackageRole, RolePackage } from './appEntry';
import { CRITICAL_PACKAGES, type CriticalRisk } from './criticalPackages';

export type BlockReason = 'self' | 'shizuku' | 'shell' | 'boot';

/** A blocked package is never disabled or uninstalled. A critical one needs an acknowledgement. */
export type Protection =
  { level: 'blocked'; reason: BlockReason } | { level: 'critical'; reason: CriticalRisk };

const BLOCKED_PACKAGES: [string, BlockReason][] = [
  ['android', 'boot'],
  ['com.android.packageinstaller', 'boot'],
  ['com.android.permissioncontroller', 'boot'],
  ['com.android.shell', 'shell'],
  ['com.google.android.packageinstaller', 'boot'],
  ['com.google.android.permissioncontroller', 'boot'],
  ['com.miui.global.packageinstaller', 'boot'],
  ['com.miui.packageinstaller', 'boot'],
  ['moe.shizuku.privileged.api', 'shizuku'],
];

const ROLE_PROTECTIONS: Record<PackageRole, Protection> = {
  launcher: { level: 'critical', reason: 'launcher' },
  keyboard: { level: 'critical', reason: 'keyboard' },
  dialer: { level: 'critical', reason: 'calls' },
  webView: { level: 'critical', reason: 'services' },
  packageInstaller: { level: 'blocked', reason: 'boot' },
  permissionController: { level: 'blocked', reason: 'boot' },
  shizuku: { level: 'blocked', reason: 'shizuku' },
};

/** Maps each protected package to its protection. Blocked outranks critical. */
export function buildProtectionMap(
  appPackageName: string,
  rolePackages: RolePackage[],
): Map<string, Protection> {
  const protections = new Map<string, Protection>();

  function addProtection(packageName: string, protection: Protection): void {
    const isOutranked = protections.has(packageName) && protection.level === 'critical';
    if (!isOutranked) protections.set(packageName, protection);
  }

  for (const [reason, packageNames] of Object.entries(CRITICAL_PACKAGES)) {
    for (const packageName of packageNames) {
      addProtection(packageName, { level: 'critical', reason: reason as CriticalRisk });
    }
  }
  for (const { package: packageName, role } of rolePackages) {
    addProtection(packageName, ROLE_PROTECTIONS[role]);
  }
  for (const [packageName, reason] of BLOCKED_PACKAGES) {
    addProtection(packageName, { level: 'blocked', reason });
  }
  addProtection(appPackageName, { level: 'blocked', reason: 'self' });
  return protections;
}
