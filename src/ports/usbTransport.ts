import type { UsbDeviceDescriptor, UsbInterfaceSelection } from '@/domain/otg/usbDescriptor';

export type UsbDeviceEvent =
  { type: 'attached'; device: UsbDeviceDescriptor } | { type: 'detached'; deviceName: string };

/**
 * One claimed interface. One read and one write may be pending at a time. After a detach or
 * `closeConnection`, pending and later transfers reject.
 */
export interface UsbConnection {
  /** `wMaxPacketSize` of the bulk endpoints. */
  readonly maxPacketSize: number;
  /** Waits, without a timeout, until `maxByteCount` bytes or a short packet have arrived. */
  readBulk(maxByteCount: number): Promise<Uint8Array>;
  /** Sends one transfer and appends no zero-length packet. An empty array sends one. */
  writeBulk(bytes: Uint8Array): Promise<void>;
  /** Releases the interface. Idempotent, and never rejects. */
  closeConnection(): Promise<void>;
}

export interface UsbTransport {
  isHostSupported(): boolean;
  listDevices(): Promise<UsbDeviceDescriptor[]>;
  subscribeToDeviceEvents(listener: (event: UsbDeviceEvent) => void): () => void;
  /** Resolves false when the user denies it or the device detaches. */
  requestPermission(deviceName: string): Promise<boolean>;
  /** Rejects without permission. Resolves null when the device reports no serial number. */
  getSerialNumber(deviceName: string): Promise<string | null>;
  openDevice(deviceName: string, selection: UsbInterfaceSelection): Promise<UsbConnection>;
}
