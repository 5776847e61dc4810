import { parseAdaptiveBattery } from '@/domain/battery/batteryState';
import { isSameMetrics, predictMetrics, type DisplayState } from '@/domain/display/displayState';
import { parseSize } from '@/domain/display/wmOutput';
import { resolveDnsState } from '@/domain/dns/dnsState';
import {
  getRemovalAction,
  isRemovalReversed,
  type DebloatRecord,
} from '@/domain/packages/debloatRecord';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { parsePackageSnapshotKey } from '@/domain/packages/packageSnapshot';
import {
  isRestoreSupported,
  packageStateSchema,
  type PackageState,
} from '@/domain/packages/packageState';
import {
  ADAPTIVE_BATTERY_KEY,
  ANIMATION_SCALE_KEYS,
  DNS_MODE_KEY,
  DNS_SPECIFIER_KEY,
  getSettingSnapshotKey,
  type SettingAssignment,
  type SettingValues,
} from '@/domain/settings/globalSettings';
import { parseAnimationScale } from '@/domain/speed/animationScale';

import type { DisplayChange, PackageChange, ReturnedApp, SettingChange } from './change';

/** The `originalValue` of each snapshot of one device, by key. */
export type OriginalValues = ReadonlyMap<string, string | null>;

export function findSettingChanges(
  originalValues: OriginalValues,
  current: SettingValues,
): SettingChange[] {
  const original = { ...current };
  for (const key of Object.keys(current)) {
    const originalValue = originalValues.get(getSettingSnapshotKey(key));
    if (originalValue !== undefined) original[key] = originalValue;
  }

  function listUndoAssignments(...keys: string[]): SettingAssignment[] {
    return keys
      .filter((key) => original[key] !== current[key])
      .map((key) => ({ key, value: original[key] ?? null }));
  }

  const candidates: SettingChange[] = [
    ...ANIMATION_SCALE_KEYS.map((key) => ({
      kind: 'animation' as const,
      id: key,
      original: parseAnimationScale(original[key] ?? null),
      current: parseAnimationScale(current[key] ?? null),
      undoAssignments: listUndoAssignments(key),
    })),
    {
      kind: 'dns',
      id: 'dns',
      original: resolveDnsState(original),
      current: resolveDnsState(current),
      undoAssignments: listUndoAssignments(DNS_MODE_KEY, DNS_SPECIFIER_KEY),
    },
    {
      kind: 'adaptiveBattery',
      id: ADAPTIVE_BATTERY_KEY,
      original: parseAdaptiveBattery(original[ADAPTIVE_BATTERY_KEY] ?? null),
      current: parseAdaptiveBattery(current[ADAPTIVE_BATTERY_KEY] ?? null),
      undoAssignments: listUndoAssignments(ADAPTIVE_BATTERY_KEY),
    },
  ];
  return candidates.filter(({ undoAssignments }) => undoAssignments.length > 0);
}

export function findDisplayChanges(
  originalValues: OriginalValues,
  state: DisplayState,
): DisplayChange[] {
  const size = originalValues.get('size');
  const density = originalValues.get('density');
  const originalOverrides = {
    size: typeof size === 'string' ? parseSize(size) : size,
    density: typeof density === 'string' ? Number(density) : density,
  };
  const original = predictMetrics(state, originalOverrides);
  if (isSameMetrics(original, state.current)) return [];
  return [
    {
      kind: 'display',
      id: 'display',
      original,
      current: state.current,
      undoRequest: originalOverrides,
    },
  ];
}

function findObstacle(state: PackageState, apiLevel: number): PackageChange['obstacle'] {
  if (state === 'absent') return 'appDeleted';
  return state === 'removed' && !isRestoreSupported(apiLevel) ? 'restoreUnavailable' : null;
}

interface PackageFacts {
  appsByPackage: ReadonlyMap<string, ManagedApp>;
  /** They hold the labels of deleted apps. */
  debloatRecords: DebloatRecord[];
  apiLevel: number;
}

/** Newest first. */
export function findPackageChanges(
  originalValues: OriginalValues,
  { appsByPackage, debloatRecords, apiLevel }: PackageFacts,
): PackageChange[] {
  const recordedLabels = new Map(debloatRecords.map((record) => [record.package, record.label]));
  return [...originalValues].reverse().flatMap(([key, originalValue]) => {
    const packageName = parsePackageSnapshotKey(key);
    if (packageName === null) return [];
    const app = appsByPackage.get(packageName);
    const original = packageStateSchema.parse(originalValue);
    const current = app?.state ?? 'absent';
    if (original === current) return [];
    const label = app?.label ?? recordedLabels.get(packageName) ?? packageName;
    const obstacle = findObstacle(current, apiLevel);
    return [{ kind: 'package', id: key, packageName, label, original, current, obstacle }];
  });
}

/** One per package, from its newest record. A system update brings back only system apps. */
export function findReturnedApps(
  debloatRecords: DebloatRecord[],
  appsByPackage: ReadonlyMap<string, ManagedApp>,
): ReturnedApp[] {
  const returnedApps = new Map<string, ReturnedApp>();
  for (const record of debloatRecords) {
    const app = appsByPackage.get(record.package);
    if (record.restored || !app?.isSystem || returnedApps.has(app.package)) continue;
    if (isRemovalReversed(record, app.state))
      returnedApps.set(app.package, { app, action: getRemovalAction(record) });
  }
  return [...returnedApps.values()];
}
