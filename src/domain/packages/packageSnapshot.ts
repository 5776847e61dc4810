const KEY_PREFIX = 'package:';

/** The `originalValue` of this snapshot is a `PackageState`. */
export function buildPackageSnapshotKey(packageName: string): string {
  return KEY_PREFIX + packageName;
}

/** Returns the package name, or null when `key` belongs to another kind of snapshot. */
export function parsePackageSnapshotKey(key: string): string | null {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : null;
}
