import { displayPresetSchema, type DisplayPreset } from '@/domain/display/displayPreset';
import { dnsProviderSchema, type DnsProvider } from '@/domain/dns/dnsProvider';
import { createPendingDisplayStore, type PendingDisplayStore } from '@/stores/pendingDisplayStore';
import { createUserListStore, type UserListStore } from '@/stores/userListStore';

import { createBatteryService, type BatteryService } from './battery/batteryService';
import { createBootService, type BootService } from './boot/bootService';
import type { CoreServices } from './coreServices';
import {
  createDisplayChangeService,
  type DisplayChangeService,
} from './display/displayChangeService';
import { createDisplayService, type DisplayService } from './display/displayService';
import { createAnimationService, type AnimationService } from './settings/animationService';
import { createDnsService, type DnsService } from './settings/dnsService';
import {
  createGlobalSettingsService,
  type GlobalSettingsService,
} from './settings/globalSettingsService';

/** Speed, DNS, Battery and Boot. */
export interface TuningServices {
  displayPresetStore: UserListStore<DisplayPreset>;
  dnsProviderStore: UserListStore<DnsProvider>;
  pendingDisplayStore: PendingDisplayStore;
  globalSettingsService: GlobalSettingsService;
  animationService: AnimationService;
  displayService: DisplayService;
  displayChangeService: DisplayChangeService;
  dnsService: DnsService;
  batteryService: BatteryService;
  bootService: BootService;
}

export function createTuningServices(core: CoreServices): TuningServices {
  const { ports, storage, executor, snapshotStore, privilegeService } = core;
  const pendingDisplayStore = createPendingDisplayStore(storage);
  const displayService = createDisplayService(ports.deviceInfo, executor, snapshotStore);
  const globalSettingsService = createGlobalSettingsService({
    shellChannel: ports.shellChannel,
    executor,
    privilegeService,
    snapshotStore,
  });

  return {
    displayPresetStore: createUserListStore(storage, 'displayPresets', displayPresetSchema),
    dnsProviderStore: createUserListStore(storage, 'dnsProviders', dnsProviderSchema),
    pendingDisplayStore,
    globalSettingsService,
    animationService: createAnimationService(globalSettingsService, snapshotStore),
    displayService,
    displayChangeService: createDisplayChangeService({
      displayService,
      executor,
      localShell: core.thisPhone.shell,
      pendingDisplayStore,
      randomSource: ports.randomSource,
    }),
    dnsService: createDnsService(globalSettingsService),
    batteryService: createBatteryService(executor, snapshotStore, globalSettingsService),
    bootService: createBootService(ports.shellChannel, executor, pendingDisplayStore),
  };
}
