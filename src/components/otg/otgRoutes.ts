import type { Href } from 'expo-router';

import type { OtgDevice } from '@/domain/otg/otgDevice';

export type OtgScreenName = 'console' | 'fastboot' | 'apps' | 'repair' | 'changes' | 'wizard';

/** The router encodes `serial`, which can hold any printable character. */
export function buildOtgHref(serial: string, screenName: OtgScreenName): Href {
  return { pathname: `/otg/[serial]/${screenName}`, params: { serial } };
}

/** The screen for the mode that the device is in, or was last seen in. */
export function buildDeviceHref({ serial, mode }: OtgDevice): Href {
  return buildOtgHref(serial, mode === 'fastboot' ? 'fastboot' : 'console');
}
