import type { DisplayMetrics, DisplayOverrides } from '@/domain/display/displayState';
import type { DnsState } from '@/domain/dns/dnsState';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { PackageState, RemovalAction } from '@/domain/packages/packageState';
import type { AnimationScaleKey, SettingAssignment } from '@/domain/settings/globalSettings';

interface Difference<Kind extends string, Value> {
  kind: Kind;
  /** Unique among the changes of one device. */
  id: string;
  original: Value;
  current: Value;
}

interface SettingsUndo {
  undoAssignments: SettingAssignment[];
}

export type SettingChange =
  | (Difference<'animation', number> & SettingsUndo & { id: AnimationScaleKey })
  | (Difference<'dns', DnsState> & SettingsUndo)
  | (Difference<'adaptiveBattery', boolean> & SettingsUndo);

export interface DisplayChange extends Difference<'display', DisplayMetrics> {
  undoRequest: Partial<DisplayOverrides>;
}

/** `current` is null when it cannot be read, which needs elevation. */
export interface DozeChange extends Difference<'doze', boolean | null> {
  original: boolean;
}

export interface PackageChange extends Difference<'package', PackageState> {
  packageName: string;
  label: string;
  /** Null when the change can be undone. */
  obstacle: 'appDeleted' | 'restoreUnavailable' | null;
}

/** A value that differs from what it was before Sysdeck first changed it. */
export type Change = SettingChange | DisplayChange | DozeChange | PackageChange;

/** An app that Sysdeck removed or disabled and that is back, as after a system update. */
export interface ReturnedApp {
  app: ManagedApp;
  action: RemovalAction;
}

export function isUndoable(change: Change): boolean {
  return change.kind !== 'package' || change.obstacle === null;
}

/** True when undoing the change unsets its keys, so that Android's default applies again. */
export function isOriginalUnset(change: Change): boolean {
  return 'undoAssignments' in change && change.undoAssignments.every(({ value }) => value === null);
}

/** The display is last, because its countdown takes over the screen and can remount the app. */
export function orderForUndo(changes: Change[]): Change[] {
  const undoableChanges = changes.filter(isUndoable);
  return [
    ...undoableChanges.filter(({ kind }) => kind !== 'display'),
    ...undoableChanges.filter(({ kind }) => kind === 'display'),
  ];
}

/** True for an app that Sysdeck restored. Undoing that deletes the data it has gathered since. */
export function isUndoneByUninstall(change: Change): boolean {
  return change.kind === 'package' && change.original === 'removed';
}
