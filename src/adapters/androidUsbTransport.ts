import type { UsbTransport } from '@/ports/usbTransport';

import type { UsbHostModule } from '../../modules/usb-host/UsbHostModule';

export function createAndroidUsbTransport(nativeModule: UsbHostModule): UsbTransport {
  return {
    isHostSupported: () => nativeModule.isHostSupported(),
    listDevices: () => nativeModule.listDevices(),
    subscribeToDeviceEvents: (listener) => {
      const subscription = nativeModule.addListener('onDeviceEvent', listener);
      return () => subscription.remove();
    },
    requestPermission: (deviceName) => nativeModule.requestPermission(deviceName),
    getSerialNumber: (deviceName) => nativeModule.getSerialNumber(deviceName),
    openDevice: async (deviceName, selection) => {
      const { connectionId, maxPacketSize } = await nativeModule.openDevice(deviceName, selection);
      return {
        maxPacketSize,
        readBulk: (maxByteCount) => nativeModule.readBulk(connectionId, maxByteCount),
        writeBulk: (bytes) => nativeModule.writeBulk(connectionId, bytes),
        closeConnection: () => nativeModule.closeConnection(connectionId),
      };
    },
  };
}
