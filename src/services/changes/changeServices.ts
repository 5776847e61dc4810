import type { CoreServices } from '@/services/coreServices';
import type { PackageServices } from '@/services/packages/packageServices';
import type { TuningServices } from '@/services/tuningServices';

import { createChangeService, type ChangeService } from './changeService';
import { createRepairService, type RepairService } from './repairService';
import { createStepRunner, type StepRunner } from './stepRunner';

export interface ChangeServices {
  changeService: ChangeService;
  repairService: RepairService;
  stepRunner: StepRunner;
}

export function createChangeServices(
  services: CoreServices & TuningServices & PackageServices,
): ChangeServices {
  return {
    changeService: createChangeService(services),
    repairService: createRepairService(services),
    stepRunner: createStepRunner(),
  };
}
