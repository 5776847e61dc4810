import type {
  UsbDeviceDescriptor,
  UsbEndpointDescriptor,
  UsbInterfaceDescriptor,
  UsbInterfaceSelection,
} from './usbDescriptor';

const VENDOR_SPECIFIC_CLASS = 0xff;
const ANDROID_SUBCLASS = 0x42;
const MODES_BY_PROTOCOL: Partial<Record<number, 'adb' | 'fastboot'>> = { 1: 'adb', 3: 'fastboot' };

export type UsbInterfaceMatch =
  | { mode: 'adb' | 'fastboot'; selection: UsbInterfaceSelection }
  | { mode: 'unknown'; selection: null };

export type UsbMode = UsbInterfaceMatch['mode'];

function findBulkEndpoint(
  { endpoints }: UsbInterfaceDescriptor,
  direction: UsbEndpointDescriptor['direction'],
): UsbEndpointDescriptor | undefined {
  return endpoints.find(
    (endpoint) => endpoint.transferType === 'bulk' && endpoint.direction === direction,
  );
}

function getInterfaceMode(usbInterface: UsbInterfaceDescriptor): 'adb' | 'fastboot' | undefined {
  const { interfaceClass, interfaceSubclass, interfaceProtocol } = usbInterface;
  return interfaceClass === VENDOR_SPECIFIC_CLASS && interfaceSubclass === ANDROID_SUBCLASS
    ? MODES_BY_PROTOCOL[interfaceProtocol]
    : undefined;
}

/**
 * Finds the first ADB or fastboot interface in any configuration. Neither the product id nor the
 * order identifies it: Samsung lists ADB after four other interfaces, and OUT before IN.
 */
export function matchUsbInterface(device: UsbDeviceDescriptor): UsbInterfaceMatch {
  for (const { configurationId, interfaces } of device.configurations) {
    for (const usbInterface of interfaces) {
      const mode = getInterfaceMode(usbInterface);
      const inEndpoint = findBulkEndpoint(usbInterface, 'in');
      const outEndpoint = findBulkEndpoint(usbInterface, 'out');
      if (!mode || !inEndpoint || !outEndpoint) continue;
      return {
        mode,
        selection: {
          configurationId,
          interfaceId: usbInterface.interfaceId,
          alternateSetting: usbInterface.alternateSetting,
          inEndpointAddress: inEndpoint.address,
          outEndpointAddress: outEndpoint.address,
        },
      };
    }
  }
  return { mode: 'unknown', selection: null };
}
