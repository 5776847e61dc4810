/**
 * `delayed_ack` is absent on purpose: with it, adbd expects another form of OPEN and OKAY. A
 * trailing NUL would become part of the last feature name.
 */
export const HOST_BANNER = 'host::features=shell_v2,cmd';

const DEVICE_STATES = ['device', 'recovery', 'sideload', 'rescue', 'bootloader'] as const;

export interface AdbBanner {
  /** `sideload` and `rescue` have no shell, and a stock `recovery` usually has none. */
  state: (typeof DEVICE_STATES)[number] | 'host';
  productName: string | null;
  model: string | null;
  deviceCodename: string | null;
  features: string[];
}

/** Parses `<state>:<serial>:<name>=<value>;...`. Old devices omit `features`. */
export function parseBanner(text: string): AdbBanner {
  const [state, , ...propertyParts] = text.split(':');
  const properties = propertyParts.join(':').split(';');

  function findProperty(name: string): string | null {
    const property = properties.find((candidate) => candidate.startsWith(`${name}=`));
    return property?.slice(name.length + 1) || null;
  }

  return {
    state: DEVICE_STATES.find((knownState) => knownState === state) ?? 'host',
    productName: findProperty('ro.product.name'),
    model: findProperty('ro.product.model'),
    deviceCodename: findProperty('ro.product.device'),
    features: findProperty('features')?.split(',') ?? [],
  };
}
