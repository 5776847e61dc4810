import type { UsbInterfaceDescriptor, UsbInterfaceSelection } from '@/domain/otg/usbDescriptor';

import type { UsbIdentity } from './profiles/usbIdentities';

function findEndpointAddress(
  { endpoints }: UsbInterfaceDescriptor,
  direction: 'in' | 'out',
): number | undefined {
  return endpoints.find((endpoint) => endpoint.direction === direction)?.address;
}

/** Returns the selection of the ADB or fastboot interface, or null when there is neither. */
export function findFunctionSelection(identity: UsbIdentity): UsbInterfaceSelection | null {
  for (const { configurationId, interfaces } of identity.configurations) {
    const descriptor = interfaces.find(({ interfaceSubclass }) => interfaceSubclass === 0x42);
    const inEndpointAddress = descriptor && findEndpointAddress(descriptor, 'in');
    const outEndpointAddress = descriptor && findEndpointAddress(descriptor, 'out');
    if (descriptor && inEndpointAddress && outEndpointAddress) {
      const { interfaceId, alternateSetting } = descriptor;
      return {
        configurationId,
        interfaceId,
        alternateSetting,
        inEndpointAddress,
        outEndpointAddress,
      };
    }
  }
  return null;
}

export function isFunctionSelection(
  identity: UsbIdentity,
  selection: UsbInterfaceSelection,
): boolean {
  const expected = findFunctionSelection(identity);
  if (!expected) return false;
  const fields = Object.keys(expected) as (keyof UsbInterfaceSelection)[];
  return fields.every((field) => selection[field] === expected[field]);
}
