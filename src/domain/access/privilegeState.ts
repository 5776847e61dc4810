export type ElevatedChannel = 'shizuku' | 'root';
export type Channel = 'none' | ElevatedChannel;

export const ROOT_UID = 0;

export interface ShizukuStatus {
  /** Sui runs without a manager app, so `shizukuRunning` does not imply this. */
  shizukuInstalled: boolean;
  shizukuVersion: string | null;
  shizukuRunning: boolean;
  shizukuGranted: boolean;
  /** A further request would return "denied" without a dialog. */
  shizukuPermanentlyDenied: boolean;
  /** 2000 when started over ADB, 0 when started as root, null when unknown. */
  shizukuUid: number | null;
}

export interface PrivilegeState extends ShizukuStatus {
  channel: Channel;
  rootAvailable: boolean;
  rootChecked: boolean;
  secureSettingsGranted: boolean;
  /** Null until the first check completes. */
  checkedAt: number | null;
}

export function selectChannel(shizuku: ShizukuStatus, rootAvailable: boolean): Channel {
  if (shizuku.shizukuRunning && shizuku.shizukuGranted) return 'shizuku';
  return rootAvailable ? 'root' : 'none';
}

/** True when commands run as the shell user although `su` is available. */
export function canRetryWithRoot(state: PrivilegeState): boolean {
  return state.rootAvailable && state.channel === 'shizuku' && state.shizukuUid !== ROOT_UID;
}

export function canWriteSecureSettings(state: PrivilegeState): boolean {
  return state.secureSettingsGranted || state.channel !== 'none';
}
