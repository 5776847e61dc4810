import type { DisplayOverrides } from '@/domain/display/displayState';
import { formatSize } from '@/domain/display/wmOutput';

import { buildCommandLine, chainCommands } from './commandLine';
import { buildDeleteFilesCommand, DEVICE_TEMPORARY_DIRECTORY } from './fileCommands';

export const READ_DISPLAY_COMMAND = chainCommands('wm size', 'wm density');

/** Longer than the in-app countdown, so the watchdog acts only when the app did not. */
export const WATCHDOG_DELAY_SECONDS = 17;

export function getRevertMarkerPath(token: string): string {
  return `${DEVICE_TEMPORARY_DIRECTORY}/sysdeck.revert.${token}`;
}

/** An absent field is left as it is, and a null field is reset. */
export function buildSetDisplayCommand({ size, density }: Partial<DisplayOverrides>): string {
  const commands: string[] = [];
  if (size !== undefined) {
    commands.push(buildCommandLine('wm', 'size', size === null ? 'reset' : formatSize(size)));
  }
  if (density !== undefined) {
    commands.push(buildCommandLine('wm', 'density', density ?? 'reset'));
  }
  return chainCommands(...commands);
}

/** Exits 1 when the watchdog has already removed the marker and started to revert. */
export function buildCancelWatchdogCommand(markerPath: string): string {
  return buildCommandLine('rm', markerPath);
}

interface GuardedDisplayChange {
  markerPath: string;
  previous: DisplayOverrides;
  requested: Partial<DisplayOverrides>;
  delaySeconds: number;
}

/**
 * Starts a background watchdog that restores `previous` unless the marker is removed, then applies
 * `requested`. The `exec` must stay inside the subshell: with the redirections after the
 * parenthesis, mksh holds the caller's pipe open until the sleep ends.
 */
export function buildGuardedDisplayCommand(change: GuardedDisplayChange): string {
  const { markerPath, previous, requested, delaySeconds } = change;
  const restoreSize = buildSetDisplayCommand({ size: previous.size });
  const restoreDensity = buildSetDisplayCommand({ density: previous.density });
  const watchdog = [
    'exec </dev/null >/dev/null 2>&1',
    "trap '' HUP",
    buildCommandLine('sleep', delaySeconds),
    chainCommands(buildCancelWatchdogCommand(markerPath), `{ ${restoreSize}; ${restoreDensity}; }`),
  ].join('; ');
  return [
    `${buildCommandLine('touch', markerPath)} || exit 1`,
    `( ${watchdog} ) &`,
    buildSetDisplayCommand(requested),
  ].join('\n');
}

/** The marker is deleted last, so the watchdog still runs if this command is interrupted. */
export function buildRevertDisplayCommand(markerPath: string, previous: DisplayOverrides): string {
  return chainCommands(buildSetDisplayCommand(previous), buildDeleteFilesCommand(markerPath));
}

/** For the user to run on a computer when the display cannot be reverted from the phone. */
export function buildAdbResetDisplayCommand(): string {
  return buildCommandLine('adb', 'shell', buildSetDisplayCommand({ size: null, density: null }));
}
