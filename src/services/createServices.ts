import type { Ports } from '@/ports/ports';

import { createChangeServices, type ChangeServices } from './changes/changeServices';
import { closeInterruptedRecords } from './commands/closeInterruptedRecords';
import { createCoreServices, type CoreServices } from './coreServices';
import { createInstallServices, type InstallServices } from './install/installServices';
import { createOtgServices, type OtgServices } from './otg/otgServices';
import { createPackageServices, type PackageServices } from './packages/packageServices';
import { createTuningServices, type TuningServices } from './tuningServices';
import { createWizardServices, type WizardServices } from './wizard/wizardServices';

export type Services = CoreServices &
  TuningServices &
  PackageServices &
  ChangeServices &
  InstallServices &
  OtgServices &
  WizardServices;

function resumeDisplayChangeOnAccess(services: Services): void {
  const { privilegeStore, displayChangeService } = services;
  // The first refresh resumes a pending change, and later ones retry a revert that failed.
  privilegeStore.subscribe((state, previousState) => {
    const hasGainedAccess = previousState.channel === 'none' && state.channel !== 'none';
    if (previousState.checkedAt === null || hasGainedAccess)
      displayChangeService.resumeDisplayChange();
  });
}

/** Call once per process, outside React: a density change remounts the component tree. */
export function createServices(ports: Ports): Services {
  const core = createCoreServices(ports);
  void closeInterruptedRecords(core.historyStore, ports.shellChannel);
  void core.privilegeService.refreshPrivileges();
  const otg = createOtgServices(core);
  const deviceTools = { ...core, ...createTuningServices(core), ...createPackageServices(core) };
  const services = {
    ...deviceTools,
    ...createChangeServices(deviceTools),
    ...createInstallServices(core),
    ...otg,
    ...createWizardServices(core, otg),
  };
  resumeDisplayChangeOnAccess(services);
  return services;
}
