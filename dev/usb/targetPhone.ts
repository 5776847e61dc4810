import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/ports/storage';

import type { RebootTarget } from '../phone/phoneState';
import { createSimulatedPhone, type SimulatedPhone } from '../phone/simulatedPhone';
import type { TargetProfile } from './profiles/targetProfile';
import type { RebootRequest } from './targetModes';
import type { TargetState } from './targetState';

const REBOOT_REQUESTS: Record<RebootTarget, RebootRequest> = {
  system: 'android',
  safeMode: 'android',
  recovery: 'recovery',
  bootloader: 'bootloader',
  fastboot: 'fastbootd',
  download: 'download',
  powerOff: 'powerOff',
};

interface PhoneGetterOptions {
  profile: TargetProfile;
  store: StoreApi<TargetState>;
  storage: KeyValueStorage | undefined;
  storageKey: string;
  scheduleReboot(request: RebootRequest): void;
}

function updateLockProperties({ state: { properties } }: SimulatedPhone, state: TargetState): void {
  properties['ro.boot.flash.locked'] = state.isUnlocked ? '0' : '1';
  properties['ro.boot.vbmeta.device_state'] = state.isUnlocked ? 'unlocked' : 'locked';
  properties['ro.boot.verifiedbootstate'] = state.isUnlocked ? 'orange' : 'green';
  properties['sys.oem_unlock_allowed'] = state.isOemUnlockAllowed ? '1' : '0';
  if (!state.hasOemUnlockProperty) delete properties['sys.oem_unlock_allowed'];
}

/** The phone is created on first use, because a bus has many targets and most stay unplugged. */
export function createPhoneGetter(options: PhoneGetterOptions): () => SimulatedPhone {
  const { profile, store, storage, storageKey } = options;
  let phone: SimulatedPhone | null = null;

  function createPhone(): SimulatedPhone {
    if (!profile.phone) throw new Error(`Target ${profile.label} is not a phone`);
    const serialProperties = { 'ro.serialno': profile.serial, 'ro.boot.serialno': profile.serial };
    const createdPhone = createSimulatedPhone({
      profile: profile.phone.profile,
      properties: { ...profile.phone.properties, ...serialProperties },
      storage,
      storageKey: `${storageKey}/phone`,
    });
    createdPhone.subscribeToReboots((target) => options.scheduleReboot(REBOOT_REQUESTS[target]));
    store.subscribe((state) => updateLockProperties(createdPhone, state));
    updateLockProperties(createdPhone, store.getState());
    return createdPhone;
  }

  return () => (phone ??= createPhone());
}

/** Produces the state that Repair fixes: a tiny display, a dead DNS host and no launcher. */
export function breakPhone(phone: SimulatedPhone): void {
  const { display, settings, packages, roles } = phone.state;
  const launcher = packages[roles.launcher];
  if (!launcher) throw new Error(`launcher ${roles.launcher} is not a package of the phone`);
  display.sizeOverride = { width: 320, height: 640 };
  settings.private_dns_mode = 'hostname';
  settings.private_dns_specifier = 'dns.unreachable.invalid';
  launcher.enabled = false;
  phone.notifyStateChanged();
}
