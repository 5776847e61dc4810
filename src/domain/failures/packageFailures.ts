export type PackageFailureReason =
  | 'criticalUnconfirmed'
  | 'disableSystemRefused'
  | 'packageBlocked'
  | 'packageDeleted'
  | 'packageNotInstalled'
  | 'packageProtected'
  | 'packageStateNeedsRoot'
  | 'restoreUnavailable'
  | 'uninstallDeviceAdmin'
  | 'uninstallNeedsRoot'
  | 'uninstallRefused'
  | 'uninstallRestricted';

export const PACKAGE_FAILURE_PATTERNS: readonly [RegExp, PackageFailureReason][] = [
  [/only root can delete system app/, 'uninstallNeedsRoot'],
  [/DELETE_FAILED_(USER_RESTRICTED|OWNER_BLOCKED)/, 'uninstallRestricted'],
  [/DELETE_FAILED_DEVICE_POLICY_MANAGER/, 'uninstallDeviceAdmin'],
  [/DELETE_FAILED_/, 'uninstallRefused'],
  [/Cannot disable system packages/, 'disableSystemRefused'],
  [/Cannot disable a protected package/, 'packageProtected'],
  [/Shell cannot change component state/, 'packageStateNeedsRoot'],
  [/Unknown command:? '?install-existing/i, 'restoreUnavailable'],
  [/NameNotFoundException: Package \S+ doesn't exist/, 'packageDeleted'],
  [/Unknown package: |Failure \[not installed for/, 'packageNotInstalled'],
];

export const PACKAGE_FAILURES_FIXED_BY_ROOT: readonly PackageFailureReason[] = [
  'disableSystemRefused',
  'packageStateNeedsRoot',
  'uninstallNeedsRoot',
];
