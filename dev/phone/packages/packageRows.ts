import type { SimulatedPackage } from '../phoneState';
import type { IconName } from './iconNames';

export type PackageRow = readonly [packageName: string, label: string, icon: IconName];

export const DEFAULT_SIGNER = 'release';

export function prefixRows(prefix: string, rows: PackageRow[]): PackageRow[] {
  return rows.map(([suffix, label, icon]) => [`${prefix}.${suffix}`, label, icon]);
}

/** For components whose package name is the label in lower case, without spaces. */
export function createComponentRows(prefix: string, commaSeparatedLabels: string): PackageRow[] {
  return commaSeparatedLabels
    .split(/,\s+/)
    .map((label) => [`${prefix}.${label.toLowerCase().replaceAll(' ', '')}`, label, 'android']);
}

/** The version derives from the package name, so it is the same in every run. */
export function createPackage(
  [packageName, label, icon]: PackageRow,
  fields: Partial<SimulatedPackage> = {},
): SimulatedPackage {
  const seed = [...packageName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const [major, minor, patch] = [1 + (seed % 9), seed % 23, seed % 5];
  return {
    package: packageName,
    label,
    icon,
    versionName: `${major}.${minor}.${patch}`,
    versionCode: major * 10_000 + minor * 100 + patch,
    signer: DEFAULT_SIGNER,
    isSystem: false,
    isUpdatedSystemApp: false,
    enabled: true,
    installedForUser: true,
    ...fields,
  };
}
