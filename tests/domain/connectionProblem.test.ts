import { findConnectionProblem } from '@/domain/otg/connectionProblem';
import type { OtgDevice } from '@/domain/otg/otgDevice';

const OFFLINE_DEVICE: OtgDevice = {
  serial: 'SERIAL1',
  vendorId: 0x18d1,
  productId: 0x4ee7,
  mode: 'adb',
  lastSeen: 0,
  status: 'offline',
  hasRealSerial: true,
  attachment: null,
};

test.each([
  ['SERIAL1', 'offline'],
  ['usb-0123456789ab', 'unlisted'],
])('the detached device %s is %s', (serial, kind) => {
  expect(findConnectionProblem([OFFLINE_DEVICE], serial, 'adb')).toEqual({ kind });
});
