import type { CoreServices } from '@/services/coreServices';

import { createInstallService, type InstallService } from './installService';
import { createPackageListService, type PackageListService } from './packageListService';

export interface InstallServices {
  installService: InstallService;
  packageListService: PackageListService;
}

/** Also deletes the temporary files that a killed process left on this phone. */
export function createInstallServices(core: CoreServices): InstallServices {
  const { ports, privilegeStore, thisPhone } = core;
  const installService = createInstallService(core);

  ports.fileAccess.deleteAllTemporaryFiles();
  privilegeStore.subscribe((state, previousState) => {
    const hasNewChannel =
      previousState.checkedAt === null || previousState.channel !== state.channel;
    if (hasNewChannel && state.channel !== 'none')
      void installService.cleanUpDevice(thisPhone.shell);
  });

  return { installService, packageListService: createPackageListService(ports.fileAccess) };
}
