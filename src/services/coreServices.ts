import type { Ports } from '@/ports/ports';
import { createHistoryStore, type HistoryStore } from '@/stores/historyStore';
import { createPrivilegeStore, type PrivilegeStore } from '@/stores/privilegeStore';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';
import { createSnapshotStore, type SnapshotStore } from '@/stores/snapshotStore';
import { createValidatedStorage, type ValidatedStorage } from '@/stores/validatedStorage';

import { createLocalShell } from './access/localShell';
import { createPrivilegeService, type PrivilegeService } from './access/privilegeService';
import { createCommandExecutor, type CommandExecutor } from './commands/commandExecutor';
import type { TargetDevice } from './targetDevice';

/** What every feature builds on. */
export interface CoreServices {
  ports: Ports;
  storage: ValidatedStorage;
  settingsStore: SettingsStore;
  historyStore: HistoryStore;
  snapshotStore: SnapshotStore;
  privilegeStore: PrivilegeStore;
  executor: CommandExecutor;
  privilegeService: PrivilegeService;
  thisPhone: TargetDevice;
  /** The same phone through `su`, for "Retry with root". */
  thisPhoneAsRoot: TargetDevice;
}

export function createCoreServices(ports: Ports): CoreServices {
  const storage = createValidatedStorage(ports.storage);
  const settingsStore = createSettingsStore(storage);
  const historyStore = createHistoryStore(storage, settingsStore);
  const privilegeStore = createPrivilegeStore(storage);
  const executor = createCommandExecutor(historyStore);
  const privilegeService = createPrivilegeService(ports, privilegeStore, executor);
  const thisPhone = {
    name: ports.deviceInfo.getDeviceInfo().model,
    shell: createLocalShell(ports, privilegeService),
    catalog: ports.packageCatalog,
  };

  return {
    ports,
    storage,
    settingsStore,
    historyStore,
    snapshotStore: createSnapshotStore(storage),
    privilegeStore,
    executor,
    privilegeService,
    thisPhone,
    thisPhoneAsRoot: { ...thisPhone, shell: createLocalShell(ports, privilegeService, 'root') },
  };
}
