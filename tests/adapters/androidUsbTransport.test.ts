import { createAndroidUsbTransport } from '@/adapters/androidUsbTransport';

import type { UsbHostModule } from '../../modules/usb-host/UsbHostModule';

const SELECTION = {
  configurationId: 1,
  interfaceId: 0,
  alternateSetting: 0,
  inEndpointAddress: 0x81,
  outEndpointAddress: 0x01,
};

test('each connection addresses its own native connection', async () => {
  const nativeModule = {
    openDevice: jest
      .fn()
      .mockResolvedValueOnce({ connectionId: 7, maxPacketSize: 512 })
      .mockResolvedValueOnce({ connectionId: 8, maxPacketSize: 512 }),
    readBulk: jest.fn(),
    writeBulk: jest.fn(),
    closeConnection: jest.fn(),
  } as Partial<UsbHostModule> as UsbHostModule;
  const transport = createAndroidUsbTransport(nativeModule);
  const firstConnection = await transport.openDevice('first', SELECTION);
  const secondConnection = await transport.openDevice('second', SELECTION);

  await firstConnection.readBulk(24);
  await secondConnection.writeBulk(Uint8Array.of(1));
  await firstConnection.closeConnection();

  expect(nativeModule.readBulk).toHaveBeenCalledWith(7, 24);
  expect(nativeModule.writeBulk).toHaveBeenCalledWith(8, Uint8Array.of(1));
  expect(nativeModule.closeConnection).toHaveBeenCalledWith(7);
});
