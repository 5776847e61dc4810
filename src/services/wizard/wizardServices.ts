import type { CoreServices } from '@/services/coreServices';
import type { OtgServices } from '@/services/otg/otgServices';

export type WizardServices = object;

export function createWizardServices(_core: CoreServices, _otg: OtgServices): WizardServices {
  return {};
}
