import { encodeAdbPublicKey } from '@/protocols/adb/rsa/adbPublicKey';
import { serializeRsaKey } from '@/protocols/adb/rsa/rsaKey';
import { PRIVATE_KEY_REF } from '@/services/otg/adbKeyService';

import type { SimulatorOptions } from '../../dev/createSimulator';
import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../dev/usb/targetState';
import { createTestKey } from '../protocols/support/testKey';
import { createTestContext } from './testContext';

const TEST_KEY = createTestKey();

/** The target state after "Always allow" for the key of `createOtgContext`. */
export const AUTHORIZED_STATE = { authorizedKeys: [encodeAdbPublicKey(TEST_KEY)] };

/** A test context whose ADB key is already stored, so that no test generates one. */
export function createOtgContext(options: Partial<SimulatorOptions> = {}) {
  const context = createTestContext(options);
  void context.ports.secretStorage.setItem(PRIVATE_KEY_REF, serializeRsaKey(TEST_KEY));
  return context;
}

/** Attaches a target that knows the key, and lets it connect. Needs fake timers. */
export async function connectTarget({ usb }, id: TargetId, changes: Partial<TargetState> = {}) {
  const target = usb.attachTarget(id, { ...AUTHORIZED_STATE, ...changes });
  await jest.advanceTimersByTimeAsync(100);
  return target;
}

export function listOtgDevices({ services }) {
  return services.otgDeviceService.deviceStore.getState().devices;
}
