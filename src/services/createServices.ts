import type { Ports } from '@/ports/ports';

import { closeInterruptedRecords } from './commands/closeInterruptedRecords';
import { createCoreServices, type CoreServices } from './coreServices';
import { createTuningServices, type TuningServices } from './tuningServices';

export type Services = CoreServices & TuningServices;

/** Finishes what the previous process left open. */
function recoverAtLaunch(services: Services): void {
  const { ports, historyStore, privilegeService, privilegeStore, displayChangeService } = services;
  void closeInterruptedRecords(historyStore, ports.shellChannel);
  // The first refresh resumes a pending change, and later ones retry a revert that failed.
  privilegeStore.subscribe((state, previousState) => {
    const hasGainedAccess = previousState.channel === 'none' && state.channel !== 'none';
    if (previousState.checkedAt === null || hasGainedAccess)
      displayChangeService.resumeDisplayChange();
  });
  void privilegeService.refreshPrivileges();
}

/** Call once per process, outside React: a density change remounts the component tree. */
export function createServices(ports: Ports): Services {
  const core = createCoreServices(ports);
  const services = { ...core, ...createTuningServices(core) };
  recoverAtLaunch(services);
  return services;
}
