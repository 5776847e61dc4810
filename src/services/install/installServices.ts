import type { CoreServices } from '@/services/coreServices';

export type InstallServices = object;

export function createInstallServices(_core: CoreServices): InstallServices {
  return {};
}
