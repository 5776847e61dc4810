import type { CoreServices } from '@/services/coreServices';
import type { OtgServices } from '@/services/otg/otgServices';
import { createWizardStore, type WizardStore } from '@/stores/wizardStore';

export interface WizardServices {
  wizardStore: WizardStore;
}

export function createWizardServices(core: CoreServices, _otg: OtgServices): WizardServices {
  return { wizardStore: createWizardStore(core.storage) };
}
