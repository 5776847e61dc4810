import type {
  UsbDeviceDescriptor,
  UsbEndpointDescriptor,
  UsbInterfaceDescriptor,
} from '@/domain/otg/usbDescriptor';
import { matchUsbInterface } from '@/domain/otg/usbInterface';

const BULK_IN: UsbEndpointDescriptor = {
  address: 0x85,
  direction: 'in',
  transferType: 'bulk',
  maxPacketSize: 512,
};
const BULK_OUT: UsbEndpointDescriptor = { ...BULK_IN, address: 0x03, direction: 'out' };

const ADB_INTERFACE: UsbInterfaceDescriptor = {
  interfaceId: 4,
  alternateSetting: 0,
  interfaceClass: 0xff,
  interfaceSubclass: 0x42,
  interfaceProtocol: 1,
  endpoints: [BULK_IN, BULK_OUT],
};
const VENDOR_INTERFACE = { ...ADB_INTERFACE, interfaceId: 3, interfaceSubclass: 0x40 };

function createDevice(...configurations: UsbInterfaceDescriptor[][]): UsbDeviceDescriptor {
  return {
    deviceName: '/dev/bus/usb/001/002',
    vendorId: 0x04e8,
    productId: 0x6860,
    manufacturerName: null,
    productName: null,
    configurations: configurations.map((interfaces, index) => ({
      configurationId: index + 1,
      interfaces,
    })),
  };
}

test('selects the ADB interface after another vendor interface', () => {
  expect(matchUsbInterface(createDevice([VENDOR_INTERFACE, ADB_INTERFACE]))).toEqual({
    mode: 'adb',
    selection: {
      configurationId: 1,
      interfaceId: 4,
      alternateSetting: 0,
      inEndpointAddress: 0x85,
      outEndpointAddress: 0x03,
    },
  });
});

test('recognizes fastboot by its protocol number', () => {
  const device = createDevice([{ ...ADB_INTERFACE, interfaceProtocol: 3 }]);

  expect(matchUsbInterface(device).mode).toBe('fastboot');
});

test('selects endpoints by direction when OUT is listed first', () => {
  const device = createDevice([{ ...ADB_INTERFACE, endpoints: [BULK_OUT, BULK_IN] }]);

  expect(matchUsbInterface(device).selection).toMatchObject({
    inEndpointAddress: 0x85,
    outEndpointAddress: 0x03,
  });
});

test('searches every configuration', () => {
  const device = createDevice([VENDOR_INTERFACE], [ADB_INTERFACE]);

  expect(matchUsbInterface(device).selection?.configurationId).toBe(2);
});

test.each<[string, Partial<UsbInterfaceDescriptor>]>([
  ['another class', { interfaceClass: 0x06 }],
  ['another subclass', { interfaceSubclass: 0x40 }],
  ['another protocol', { interfaceProtocol: 2 }],
  ['no OUT endpoint', { endpoints: [BULK_IN] }],
  ['no bulk IN endpoint', { endpoints: [{ ...BULK_IN, transferType: 'interrupt' }, BULK_OUT] }],
])('reports an interface with %s as unknown', (_description, changes) => {
  const device = createDevice([{ ...ADB_INTERFACE, ...changes }]);

  expect(matchUsbInterface(device)).toEqual({ mode: 'unknown', selection: null });
});
