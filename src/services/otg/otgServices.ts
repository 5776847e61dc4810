import { createConsoleService, type ConsoleService } from '@/services/console/consoleService';
import type { CoreServices } from '@/services/coreServices';
import { createAdbKeyStore } from '@/stores/adbKeyStore';
import { createKnownDeviceStore } from '@/stores/knownDeviceStore';
import { createRecentCommandStore } from '@/stores/recentCommandStore';

import { createAdbKeyService } from './adbKeyService';
import { createAdbService, type AdbService } from './adbService';
import { createDeviceRegistry } from './deviceRegistry';
import { createFastbootService, type FastbootService } from './fastbootService';
import { createOtgDeviceService, type OtgDeviceService } from './otgDeviceService';

export interface OtgServices {
  otgDeviceService: OtgDeviceService;
  adbService: AdbService;
  fastbootService: FastbootService;
  /** Also serves the console of this phone. */
  consoleService: ConsoleService;
}

export function createOtgServices({ ports, storage, executor }: CoreServices): OtgServices {
  const otgDeviceService = createOtgDeviceService(
    ports.usbTransport,
    createDeviceRegistry(createKnownDeviceStore(storage), ports.randomSource),
    createAdbKeyService(ports, createAdbKeyStore(storage)),
  );
  // Each OTG screen enumerates again, and the device list shows the error of that attempt.
  otgDeviceService.refreshDevices().catch(() => undefined);

  return {
    otgDeviceService,
    adbService: createAdbService(otgDeviceService, executor, ports.fileAccess),
    fastbootService: createFastbootService(otgDeviceService, executor),
    consoleService: createConsoleService(executor, createRecentCommandStore(storage)),
  };
}
