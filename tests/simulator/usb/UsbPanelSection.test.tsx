import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createUsbBus } from '../../../dev/usb/usbBus';
import { UsbPanelSection } from '../../../dev/usb/UsbPanelSection';
import { getDevice, openTarget } from './usbTestSupport';

test('attaches the selected target', async () => {
  const bus = createUsbBus();
  render(<UsbPanelSection bus={bus} />);

  fireEvent.press(screen.getByText('Samsung'));
  fireEvent.press(screen.getByText('Attach'));

  expect(await bus.transport.listDevices()).toMatchObject([{ vendorId: 0x04e8 }]);
  expect(screen.getByText('Detach')).toBeOnTheScreen();
});

test('answers a permission request', async () => {
  const bus = createUsbBus({ attachedTargetIds: ['pixel'], permissionMode: 'wait' });
  const request = bus.transport.requestPermission((await getDevice(bus, 'pixel')).deviceName);
  render(<UsbPanelSection bus={bus} />);

  fireEvent.press(screen.getByText('Allow access'));

  expect(await request).toBe(true);
});

test('confirms the prompt of a target that is not selected', async () => {
  const { bus, target, connection } = await openTarget('pixel', { mode: 'bootloader' });
  render(<UsbPanelSection bus={bus} />);
  fireEvent.press(screen.getByText('Flash drive'));
  await act(() => connection.writeBulk(Buffer.from('flashing unlock')));

  fireEvent.press(screen.getByText('Confirm with the keys'));

  expect(target.getState().isUnlocked).toBe(true);
});

test('breaks the Pixel', () => {
  const bus = createUsbBus();
  render(<UsbPanelSection bus={bus} />);

  fireEvent.press(screen.getByText('Break this phone'));

  const { display } = bus.getTarget('pixel').getPhone().state;
  expect(display.sizeOverride).toEqual({ width: 320, height: 640 });
});
