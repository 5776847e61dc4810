import type { CoreServices } from '@/services/coreServices';
import type { OtgServices } from '@/services/otg/otgServices';
import { createWizardStore, type WizardStore } from '@/stores/wizardStore';

import { createWizardService, type WizardService } from './wizardService';

export interface WizardServices {
  wizardStore: WizardStore;
  wizardService: WizardService;
}

export function createWizardServices(core: CoreServices, otg: OtgServices): WizardServices {
  const wizardStore = createWizardStore(core.storage);
  return { wizardStore, wizardService: createWizardService(core, otg, wizardStore) };
}
