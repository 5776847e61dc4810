import { z } from 'zod';

import type { AppEntry } from './appEntry';

/** `removed` is uninstalled for the user but restorable. `absent` has no APK on the device. */
export const packageStateSchema = z.enum(['enabled', 'disabled', 'removed', 'absent']);
export type PackageState = z.infer<typeof packageStateSchema>;

export const packageActionSchema = z.enum(['disable', 'enable', 'uninstall', 'restore']);
export type PackageAction = z.infer<typeof packageActionSchema>;
export type RemovalAction = Extract<PackageAction, 'disable' | 'uninstall'>;

/** `cmd package install-existing` exists from Android 8. */
const RESTORE_MIN_API_LEVEL = 26;

const SOURCE_STATES: Record<PackageAction, PackageState[]> = {
  disable: ['enabled'],
  enable: ['disabled'],
  uninstall: ['enabled', 'disabled'],
  restore: ['removed'],
};

const RESULT_STATES: Record<PackageAction, PackageState[]> = {
  disable: ['disabled'],
  enable: ['enabled'],
  uninstall: ['removed', 'absent'],
  restore: ['enabled', 'disabled'],
};

export function getPackageState(entry: AppEntry | null): PackageState {
  if (!entry) return 'absent';
  if (!entry.installedForUser) return 'removed';
  return entry.enabled ? 'enabled' : 'disabled';
}

export function isRemovalAction(action: PackageAction): action is RemovalAction {
  return action === 'disable' || action === 'uninstall';
}

export function isActionApplicable(action: PackageAction, state: PackageState): boolean {
  return SOURCE_STATES[action].includes(state);
}

export function isActionResult(action: PackageAction, state: PackageState): boolean {
  return RESULT_STATES[action].includes(state);
}

/** The next action on the way to `targetState`, or null when `state` already satisfies it. */
export function getNextAction(
  state: PackageState,
  targetState: PackageState,
): PackageAction | null {
  if (isActionResult('uninstall', targetState)) {
    return isActionResult('uninstall', state) ? null : 'uninstall';
  }
  if (state === targetState) return null;
  if (isActionResult('uninstall', state)) return 'restore';
  return targetState === 'enabled' ? 'enable' : 'disable';
}

export function isRestoreSupported(apiLevel: number): boolean {
  return apiLevel >= RESTORE_MIN_API_LEVEL;
}
