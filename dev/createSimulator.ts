import type { Ports } from '@/ports/ports';
import type { RandomSource } from '@/ports/randomSource';
import type { KeyValueStorage } from '@/ports/storage';

import { createEmitter } from './emitter';
import type { IconName } from './phone/packages/iconNames';
import type { PhoneProfileId } from './phone/phoneProfiles';
import { createSimulatedPhone, type SimulatedPhone } from './phone/simulatedPhone';
import { createMemoryStorage } from './ports/memoryStorage';
import { createScopedStorage, createSimulatedSecretStorage } from './ports/scopedStorage';
import { createSimulatedApkReader } from './ports/simulatedApkReader';
import { createSimulatedDeviceInfo } from './ports/simulatedDeviceInfo';
import { createSimulatedFileAccess } from './ports/simulatedFileAccess';
import { createSimulatedPackageCatalog } from './ports/simulatedPackageCatalog';
import { createSimulatedRandomSource } from './ports/simulatedRandomSource';
import { createSimulatedShellChannel } from './ports/simulatedShellChannel';
import { createSimulatedSystemLauncher, type SystemScreen } from './ports/simulatedSystemLauncher';
import { applyScenario, type Scenario } from './scenarios';
import { createSimulatedAccess, type SimulatedAccess } from './simulatedAccess';
import { createSimulatedFiles, type SimulatedFiles } from './simulatedFiles';
import { loadState } from './storedState';
import { createUsbBus, type UsbBus } from './usb/usbBus';

const PHONE_STORAGE_KEY = 'simulator/phone';

export interface SimulatorOptions {
  scenario: Scenario;
  profile?: PhoneProfileId;
  /** Holds the app's data and the simulator's. State found there overrides `scenario` and `profile`. */
  storage?: KeyValueStorage;
  /** The delay of each command, upload chunk and package listing. */
  latencyMs?: number;
  randomSource?: RandomSource;
  resolveIconUri?: (icon: IconName) => string;
}

export interface Simulator {
  ports: Ports;
  phone: SimulatedPhone;
  access: SimulatedAccess;
  files: SimulatedFiles;
  usb: UsbBus;
  /** The system screens that the app opened, oldest first. */
  openedScreens: readonly SystemScreen[];
  /** Reports changes of the phone, its access, its prompts and `openedScreens`. */
  subscribeToChanges(listener: () => void): () => void;
}

export function createSimulator(options: SimulatorOptions): Simulator {
  const {
    scenario,
    profile = 'pixel8',
    storage,
    latencyMs = 0,
    randomSource = createSimulatedRandomSource(),
    resolveIconUri = (icon) => `file:///simulator/icons/${icon}.png`,
  } = options;
  const isFirstStart = loadState(storage, PHONE_STORAGE_KEY) === null;
  const appStorage = storage ?? createMemoryStorage();
  const changes = createEmitter();
  const openedScreens: SystemScreen[] = [];

  const phone = createSimulatedPhone({ profile, storage, storageKey: PHONE_STORAGE_KEY });
  const access = createSimulatedAccess(phone, storage, changes.emitEvent);
  const files = createSimulatedFiles(storage, changes.emitEvent);
  const usb = createUsbBus({ storage, attachedTargetIds: scenario === 'default' ? ['pixel'] : [] });
  if (isFirstStart) {
    applyScenario(scenario, access);
    phone.notifyStateChanged();
  }
  phone.subscribeToChanges(changes.emitEvent);

  const fileAccess = createSimulatedFileAccess(files, phone);
  const ports: Ports = {
    apkReader: createSimulatedApkReader(files, fileAccess),
    deviceInfo: createSimulatedDeviceInfo(phone),
    fileAccess,
    packageCatalog: createSimulatedPackageCatalog({ phone, latencyMs, resolveIconUri }),
    randomSource,
    secretStorage: createSimulatedSecretStorage(appStorage),
    shellChannel: createSimulatedShellChannel({ phone, access, files, latencyMs }),
    storage: createScopedStorage(appStorage, 'app/'),
    systemLauncher: createSimulatedSystemLauncher(access, (screen) => {
      openedScreens.push(screen);
      changes.emitEvent();
    }),
    usbTransport: usb.transport,
  };

  return {
    ports,
    phone,
    access,
    files,
    usb,
    openedScreens,
    subscribeToChanges: changes.addListener,
  };
}
