import { z } from 'zod';

import { SAMSUNG_VENDOR_ID } from '@/domain/otg/otgDevice';

/** The vendors whose bootloaders need more than `flashing unlock`. */
export const vendorSchema = z.enum(['samsung', 'xiaomi', 'motorola', 'sony', 'huawei']);
export type Vendor = z.infer<typeof vendorSchema>;

const VENDORS: Record<Vendor, { usbVendorId: number; namePattern: RegExp }> = {
  samsung: { usbVendorId: SAMSUNG_VENDOR_ID, namePattern: /^samsung/i },
  xiaomi: { usbVendorId: 0x2717, namePattern: /^(xiaomi|redmi|poco)/i },
  motorola: { usbVendorId: 0x22b8, namePattern: /^motorola/i },
  sony: { usbVendorId: 0x0fce, namePattern: /^sony/i },
  huawei: { usbVendorId: 0x12d1, namePattern: /^huawei/i },
};

export function findVendorByUsbId(usbVendorId: number): Vendor | undefined {
  return vendorSchema.options.find((vendor) => VENDORS[vendor].usbVendorId === usbVendorId);
}

export function findVendorByName(manufacturer: string): Vendor | undefined {
  return vendorSchema.options.find((vendor) => VENDORS[vendor].namePattern.test(manufacturer));
}

/** Xiaomi bootloaders use a generic USB vendor id, and add these two variables. */
export function findVendorByVariables(variables: ReadonlyMap<string, string>): Vendor | undefined {
  return variables.has('anti') && variables.has('token') ? 'xiaomi' : undefined;
}
