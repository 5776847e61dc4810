import type { DisplayState } from '@/domain/display/displayState';

export interface DeviceDescription {
  model: string;
  manufacturer: string;
  androidVersion: string;
  apiLevel: number;
  /** The Android user that this app runs in. */
  userId: number;
  appPackageName: string;
  appVersion: string;
}

/** Facts about this phone that need no privilege. */
export interface DeviceInfo {
  getDeviceInfo(): DeviceDescription;
  /** Sizes are in the natural orientation, as `wm size` prints them. */
  getDisplayInfo(): Promise<DisplayState>;
}
