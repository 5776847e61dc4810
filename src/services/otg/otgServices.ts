import type { CoreServices } from '@/services/coreServices';

export type OtgServices = object;

export function createOtgServices(_core: CoreServices): OtgServices {
  return {};
}
