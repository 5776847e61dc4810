import type { KeyValueStorage } from '@/ports/storage';

import { createEmitter } from './emitter';
import { createPackage } from './phone/packages/packageRows';
import { ROOT_UID, SHELL_UID } from './phone/phoneState';
import type { SimulatedPhone } from './phone/simulatedPhone';
import { createPrompt, type Prompt } from './prompt';
import { loadState, saveState } from './storedState';

export const APP_PACKAGE = 'app.sysdeck';
export const APP_VERSION = '1.0.0';
export const SHIZUKU_PACKAGE = 'moe.shizuku.privileged.api';

const SECURE_SETTINGS_PERMISSION = 'android.permission.WRITE_SECURE_SETTINGS';
const STORAGE_KEY = 'simulator/access';

export type ShizukuPermission = 'notGranted' | 'granted' | 'deniedPermanently';

/** `prompt` opens the root manager's dialog, whose answer then replaces it. */
export type RootPolicy = 'absent' | 'prompt' | 'granted' | 'denied';

interface AccessState {
  /** Null while Shizuku is stopped. */
  shizukuUid: number | null;
  shizukuPermission: ShizukuPermission;
  rootPolicy: RootPolicy;
}

/** The privileges that the app can obtain on the simulated phone. */
export interface SimulatedAccess {
  readonly state: Readonly<AccessState>;
  /** The request of both prompts is the package name of the app. */
  shizukuPrompt: Prompt<string, ShizukuPermission>;
  rootPrompt: Prompt<string, 'granted' | 'denied'>;
  isShizukuInstalled(): boolean;
  installShizuku(): void;
  uninstallShizuku(): void;
  /** `uid` is 2000 for a start over ADB and 0 for a start as root, which survives a reboot. */
  startShizuku(uid?: number): void;
  /** Commands that run through Shizuku end as `disconnected`. */
  stopShizuku(): void;
  setShizukuPermission(permission: ShizukuPermission): void;
  setRootPolicy(policy: RootPolicy): void;
  hasSecureSettingsGrant(): boolean;
  setSecureSettingsGrant(isGranted: boolean): void;
  subscribeToChanges(listener: () => void): () => void;
}

export function createSimulatedAccess(
  phone: SimulatedPhone,
  storage: KeyValueStorage | undefined,
  onPromptChange: () => void,
): SimulatedAccess {
  const state = loadState<AccessState>(storage, STORAGE_KEY) ?? {
    shizukuUid: null,
    shizukuPermission: 'notGranted',
    rootPolicy: 'absent',
  };
  const changes = createEmitter();

  phone.state.packages[APP_PACKAGE] ??= createPackage([APP_PACKAGE, 'Sysdeck', 'sysdeck'], {
    versionName: APP_VERSION,
    versionCode: 1,
  });

  function updateState(update: Partial<AccessState>): void {
    Object.assign(state, update);
    saveState(storage, STORAGE_KEY, state);
    phone.notifyStateChanged();
    changes.emitEvent();
  }

  phone.subscribeToReboots(() => {
    if (state.shizukuUid !== ROOT_UID) updateState({ shizukuUid: null });
  });

  return {
    state,
    shizukuPrompt: createPrompt(onPromptChange),
    rootPrompt: createPrompt(onPromptChange),
    isShizukuInstalled: () => SHIZUKU_PACKAGE in phone.state.packages,
    installShizuku() {
      phone.state.packages[SHIZUKU_PACKAGE] = createPackage(
        [SHIZUKU_PACKAGE, 'Shizuku', 'shizuku'],
        {
          versionName: '13.6.0',
          versionCode: 1086,
        },
      );
      updateState({});
    },
    uninstallShizuku() {
      delete phone.state.packages[SHIZUKU_PACKAGE];
      updateState({ shizukuUid: null, shizukuPermission: 'notGranted' });
    },
    startShizuku: (shizukuUid = SHELL_UID) => updateState({ shizukuUid }),
    stopShizuku: () => updateState({ shizukuUid: null }),
    setShizukuPermission: (shizukuPermission) => updateState({ shizukuPermission }),
    setRootPolicy: (rootPolicy) => updateState({ rootPolicy }),
    hasSecureSettingsGrant: () =>
      phone.state.packages[APP_PACKAGE]?.grantedPermissions?.includes(SECURE_SETTINGS_PERMISSION) ??
      false,
    setSecureSettingsGrant(isGranted) {
      const app = phone.state.packages[APP_PACKAGE];
      if (app) app.grantedPermissions = isGranted ? [SECURE_SETTINGS_PERMISSION] : [];
      updateState({});
    },
    subscribeToChanges: changes.addListener,
  };
}
