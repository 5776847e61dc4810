import type { FailureReason } from '@/domain/failures/failureReason';

const ANDROID_14_API_LEVEL = 34;

export interface InstallOptions {
  bypassesTargetSdkBlock: boolean;
  allowsTestOnly: boolean;
}

/** Older versions block no target SDK, and reject the flag. */
export function supportsTargetSdkBypass(apiLevel: number): boolean {
  return apiLevel >= ANDROID_14_API_LEVEL;
}

/** Android 14 requires a target SDK of 23, and later versions of 24. */
export function isTargetSdkBlocked(targetSdk: number, apiLevel: number): boolean {
  const minTargetSdk = apiLevel === ANDROID_14_API_LEVEL ? 23 : 24;
  return supportsTargetSdkBypass(apiLevel) && targetSdk < minTargetSdk;
}

/** Returns the option that overcomes `reason`, or null when there is none or it is already set. */
export function findRetryOption(
  reason: FailureReason,
  options: InstallOptions,
  apiLevel: number,
): keyof InstallOptions | null {
  if (reason === 'installTestOnly' && !options.allowsTestOnly) return 'allowsTestOnly';
  const canBypass = supportsTargetSdkBypass(apiLevel) && !options.bypassesTargetSdkBlock;
  return reason === 'installDeprecatedSdk' && canBypass ? 'bypassesTargetSdkBlock' : null;
}
