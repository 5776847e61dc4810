import type {
  UsbDeviceDescriptor,
  UsbEndpointDescriptor,
  UsbInterfaceDescriptor,
} from '@/domain/otg/usbDescriptor';

/** `wMaxPacketSize` of a high-speed bulk endpoint. */
export const MAX_PACKET_SIZE = 512;

export type UsbIdentity = Omit<UsbDeviceDescriptor, 'deviceName'>;
export type UsbVendor = Pick<UsbIdentity, 'vendorId' | 'manufacturerName' | 'productName'>;
export type InterfaceTemplate = Omit<UsbInterfaceDescriptor, 'interfaceId'>;

function defineEndpoint(
  address: number,
  transferType: 'bulk' | 'interrupt' = 'bulk',
): UsbEndpointDescriptor {
  return {
    address,
    direction: address >= 0x80 ? 'in' : 'out',
    transferType,
    maxPacketSize: transferType === 'bulk' ? MAX_PACKET_SIZE : 28,
  };
}

function defineInterface(
  [interfaceClass, interfaceSubclass, interfaceProtocol]: [number, number, number],
  endpoints: UsbEndpointDescriptor[],
): InterfaceTemplate {
  return { alternateSetting: 0, interfaceClass, interfaceSubclass, interfaceProtocol, endpoints };
}

export const ADB_INTERFACE = defineInterface(
  [0xff, 0x42, 0x01],
  [defineEndpoint(0x04), defineEndpoint(0x86)],
);

export const FASTBOOT_INTERFACE = defineInterface(
  [0xff, 0x42, 0x03],
  [defineEndpoint(0x81), defineEndpoint(0x01)],
);

export const MTP_INTERFACE = defineInterface(
  [0x06, 0x01, 0x01],
  [defineEndpoint(0x81), defineEndpoint(0x01), defineEndpoint(0x82, 'interrupt')],
);

export const MODEM_INTERFACES = [
  defineInterface([0x02, 0x02, 0x01], [defineEndpoint(0x84, 'interrupt')]),
  defineInterface([0x0a, 0x00, 0x00], [defineEndpoint(0x83), defineEndpoint(0x02)]),
];

/** Has the class and the two bulk endpoints of ADB, with another subclass. */
export const SAMSUNG_VENDOR_INTERFACE = defineInterface(
  [0xff, 0x40, 0x02],
  [defineEndpoint(0x85), defineEndpoint(0x03)],
);

export const MASS_STORAGE_INTERFACE = defineInterface(
  [0x08, 0x06, 0x50],
  [defineEndpoint(0x81), defineEndpoint(0x02)],
);

/** Numbers the configurations from 1, and the interfaces of each from 0. */
export function defineIdentity(
  vendor: UsbVendor,
  productId: number,
  ...configurations: InterfaceTemplate[][]
): UsbIdentity {
  return {
    ...vendor,
    productId,
    configurations: configurations.map((templates, index) => ({
      configurationId: index + 1,
      interfaces: templates.map((template, interfaceId) => ({ ...template, interfaceId })),
    })),
  };
}
