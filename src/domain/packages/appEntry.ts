export interface AppEntry {
  package: string;
  label: string;
  /** Null when the manifest declares none or the catalog cannot read it. */
  versionName: string | null;
  versionCode: number | null;
  isSystem: boolean;
  isUpdatedSystemApp: boolean;
  enabled: boolean;
  installedForUser: boolean;
}

/** `shizuku` is the package that defines Shizuku's permission, which forks rename. */
export type PackageRole =
  | 'launcher'
  | 'keyboard'
  | 'dialer'
  | 'webView'
  | 'packageInstaller'
  | 'permissionController'
  | 'shizuku';

export interface RolePackage {
  package: string;
  role: PackageRole;
}
