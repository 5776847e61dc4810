import type { CoreServices } from '@/services/coreServices';

export type PackageServices = object;

export function createPackageServices(_core: CoreServices): PackageServices {
  return {};
}
