import { findVendorByName } from './vendor';
import type { AndroidInspection } from './wizardEvent';
import type { OemUnlockState, WizardLockState } from './wizardSession';

function findLockState(properties: ReadonlyMap<string, string>): WizardLockState {
  const flashLocked = properties.get('ro.boot.flash.locked');
  if (flashLocked === '1') return 'locked';
  if (flashLocked === '0') return 'unlocked';
  const deviceState = properties.get('ro.boot.vbmeta.device_state');
  return deviceState === 'locked' || deviceState === 'unlocked' ? deviceState : 'unknown';
}

/** Android 16 removed `sys.oem_unlock_allowed`, so an absent property is not a refusal. */
function findOemUnlockState(properties: ReadonlyMap<string, string>): OemUnlockState {
  const value = properties.get('sys.oem_unlock_allowed');
  if (value === '1') return 'allowed';
  return value === '0' ? 'notAllowed' : 'unknown';
}

export function inspectProperties(properties: ReadonlyMap<string, string>): AndroidInspection {
  return {
    mode: 'android',
    lockState: findLockState(properties),
    oemUnlock: findOemUnlockState(properties),
    vendor: findVendorByName(properties.get('ro.product.manufacturer') ?? ''),
  };
}
