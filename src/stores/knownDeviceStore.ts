import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { knownDeviceSchema, type KnownDevice } from '@/domain/otg/otgDevice';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

const stateSchema = z.object({
  /** The most recently seen first. */
  devices: z.array(knownDeviceSchema),
  /** Serial numbers that two devices reported at once. They never identify a device again. */
  duplicateSerials: z.array(z.string()),
});

export interface KnownDeviceStore extends StoreApi<z.infer<typeof stateSchema>> {
  findDevice(serial: string): KnownDevice | undefined;
  saveDevice(device: KnownDevice): void;
  deleteDevice(serial: string): void;
  markSerialAsDuplicate(serial: string): void;
}

export function createKnownDeviceStore(storage: ValidatedStorage): KnownDeviceStore {
  const store = createPersistedStore(storage, {
    key: 'otgDevices',
    version: 1,
    schema: stateSchema,
    initialState: { devices: [], duplicateSerials: [] },
  });

  function listOtherDevices(serial: string): KnownDevice[] {
    return store.getState().devices.filter((device) => device.serial !== serial);
  }

  return {
    ...store,
    findDevice: (serial) => store.getState().devices.find((device) => device.serial === serial),
    saveDevice(device) {
      // Parsing strips the fields of a live device that are not stored.
      const knownDevice = knownDeviceSchema.parse(device);
      store.setState({ devices: [knownDevice, ...listOtherDevices(device.serial)] });
    },
    deleteDevice: (serial) => store.setState({ devices: listOtherDevices(serial) }),
    markSerialAsDuplicate(serial) {
      store.setState(({ duplicateSerials }) => ({
        devices: listOtherDevices(serial),
        duplicateSerials: [...duplicateSerials, serial],
      }));
    },
  };
}
