/** Vendors that block the shell's permission grants until a developer option is changed. */
export type RestrictingVendor = 'xiaomi' | 'oppo' | 'meizu';

const VENDOR_BY_MANUFACTURER = new Map<string, RestrictingVendor>([
  ['xiaomi', 'xiaomi'],
  ['redmi', 'xiaomi'],
  ['poco', 'xiaomi'],
  ['oppo', 'oppo'],
  ['realme', 'oppo'],
  ['oneplus', 'oppo'],
  ['meizu', 'meizu'],
]);

export function findRestrictingVendor(manufacturer: string): RestrictingVendor | undefined {
  return VENDOR_BY_MANUFACTURER.get(manufacturer.toLowerCase());
}
