export interface UsbEndpointDescriptor {
  address: number;
  direction: 'in' | 'out';
  transferType: 'control' | 'isochronous' | 'bulk' | 'interrupt';
  maxPacketSize: number;
}

export interface UsbInterfaceDescriptor {
  interfaceId: number;
  alternateSetting: number;
  interfaceClass: number;
  interfaceSubclass: number;
  interfaceProtocol: number;
  endpoints: UsbEndpointDescriptor[];
}

export interface UsbConfigurationDescriptor {
  configurationId: number;
  interfaces: UsbInterfaceDescriptor[];
}

/** Everything that Android reveals before the user grants permission. */
export interface UsbDeviceDescriptor {
  /** Identifies one attach. It changes when the device re-attaches. */
  deviceName: string;
  vendorId: number;
  productId: number;
  manufacturerName: string | null;
  productName: string | null;
  configurations: UsbConfigurationDescriptor[];
}

export interface UsbInterfaceSelection {
  configurationId: number;
  interfaceId: number;
  alternateSetting: number;
  inEndpointAddress: number;
  outEndpointAddress: number;
}
