import type { CoreServices } from '@/services/coreServices';
import { createBatchStore, type BatchStore } from '@/stores/batchStore';
import { createDebloatStore, type DebloatStore } from '@/stores/debloatStore';

import { createBatchService, type BatchService } from './batchService';
import { createPackageService, type PackageService } from './packageService';

export interface PackageServices {
  debloatStore: DebloatStore;
  batchStore: BatchStore;
  packageService: PackageService;
  batchService: BatchService;
}

export function createPackageServices(core: CoreServices): PackageServices {
  const debloatStore = createDebloatStore(core.storage);
  const batchStore = createBatchStore(core.storage);
  const packageService = createPackageService(core, debloatStore);
  const batchService = createBatchService(packageService, batchStore);
  return { debloatStore, batchStore, packageService, batchService };
}
