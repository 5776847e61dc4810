import type { ModeProfile, TargetProfile } from './profiles/targetProfile';
import type { TargetMode, TargetState } from './targetState';

export type RebootRequest = TargetMode | 'powerOff';

export function getModeProfile(profile: TargetProfile, state: TargetState): ModeProfile {
  const mode = profile.modes[state.mode] ?? profile.modes.android;
  if (mode.protocol === 'adb' && mode.identityWithoutDebugging && !state.isUsbDebuggingEnabled) {
    return { protocol: 'none', identity: mode.identityWithoutDebugging };
  }
  return mode;
}

/** Returns the mode in which a reboot to `requestedMode` ends. */
export function resolveBootMode(
  { modes, modeFallbacks }: TargetProfile,
  state: TargetState,
  requestedMode: TargetMode,
): TargetMode {
  const mode = modes[requestedMode] ? requestedMode : (modeFallbacks?.[requestedMode] ?? 'android');
  const failsVerifiedBoot = state.hasCustomRom && !state.isUnlocked;
  return failsVerifiedBoot && modes.bootloader ? 'bootloader' : mode;
}
