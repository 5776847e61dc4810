import type { AppEntry, RolePackage } from '@/domain/packages/appEntry';

/** The packages of one device, as its current user sees them. */
export interface PackageCatalog {
  /** Unsorted. Includes disabled apps, and system apps that are uninstalled for the user. */
  listPackages(): Promise<AppEntry[]>;
  /** Resolves null for a package that `listPackages` would not list. */
  getPackage(packageName: string): Promise<AppEntry | null>;
  getIconUri(packageName: string): Promise<string | null>;
  getRolePackages(): Promise<RolePackage[]>;
}
