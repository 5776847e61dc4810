import { VERSION_WITH_CHECKSUM, VERSION_WITHOUT_CHECKSUM } from '../adb/adbPacket';
import {
  LEGACY_BOOTLOADER,
  MEDIATEK_BOOTLOADER,
  PIXEL_BOOTLOADER,
  PIXEL_FASTBOOTD,
  QUALCOMM_BOOTLOADER,
} from './bootloaderProfiles';
import type { AdbdProfile, BootloaderProfile, ModeProfile, TargetProfile } from './targetProfile';
import {
  ADB_INTERFACE,
  defineIdentity,
  FASTBOOT_INTERFACE,
  MASS_STORAGE_INTERFACE,
  MODEM_INTERFACES,
  MTP_INTERFACE,
  SAMSUNG_VENDOR_INTERFACE,
  type InterfaceTemplate,
  type UsbVendor,
} from './usbIdentities';

const CURRENT_ADBD: AdbdProfile = {
  version: VERSION_WITHOUT_CHECKSUM,
  maxPayloadLength: 1024 * 1024,
  features: ['shell_v2', 'cmd', 'fixed_push_mkdir', 'apex'],
  usesMontgomeryParameters: false,
  translatesNewlines: false,
};

const ANDROID_6_ADBD: AdbdProfile = {
  version: VERSION_WITH_CHECKSUM,
  maxPayloadLength: 4096,
  features: [],
  usesMontgomeryParameters: true,
  translatesNewlines: true,
};

function defineVendor(vendorId: number, manufacturerName: string, productName: string): UsbVendor {
  return { vendorId, manufacturerName, productName };
}

function defineAdbModes(
  vendor: UsbVendor,
  productIds: { adb: number; mtp: number },
  adbd = CURRENT_ADBD,
): TargetProfile['modes'] {
  const recoveryIdentity = defineIdentity({ ...vendor, vendorId: 0x18d1 }, 0xd001, [ADB_INTERFACE]);
  return {
    android: {
      protocol: 'adb',
      adbd,
      identity: defineIdentity(vendor, productIds.adb, [ADB_INTERFACE]),
      identityWithoutDebugging: defineIdentity(vendor, productIds.mtp, [MTP_INTERFACE]),
    },
    recovery: { protocol: 'adb', adbd, identity: recoveryIdentity },
    sideload: { protocol: 'adb', adbd, identity: recoveryIdentity },
  };
}

function defineFastbootMode(
  vendor: UsbVendor,
  productId: number,
  bootloader: BootloaderProfile,
): ModeProfile {
  const identity = defineIdentity(vendor, productId, [FASTBOOT_INTERFACE]);
  return { protocol: 'fastboot', bootloader, identity };
}

const PIXEL_VENDOR = defineVendor(0x18d1, 'Google', 'Pixel 7 Pro');

const PIXEL: TargetProfile = {
  label: 'Pixel 7 Pro',
  serial: 'SIMPIXEL7PRO001',
  phone: { profile: 'pixel7Pro' },
  modes: {
    ...defineAdbModes(PIXEL_VENDOR, { adb: 0x4ee7, mtp: 0x4ee1 }),
    bootloader: defineFastbootMode(PIXEL_VENDOR, 0x4ee0, PIXEL_BOOTLOADER),
    fastbootd: defineFastbootMode(PIXEL_VENDOR, 0x4ee0, PIXEL_FASTBOOTD),
  },
};

const SAMSUNG_VENDOR = defineVendor(0x04e8, 'SAMSUNG', 'SAMSUNG_Android');
const MTP_AND_MODEM = [MTP_INTERFACE, ...MODEM_INTERFACES];
const SAMSUNG_DEBUG_INTERFACES = [...MTP_AND_MODEM, SAMSUNG_VENDOR_INTERFACE, ADB_INTERFACE];

function defineSamsung(
  label: string,
  serial: string,
  ...configurations: InterfaceTemplate[][]
): TargetProfile {
  const identityWithoutDebugging = defineIdentity(
    SAMSUNG_VENDOR,
    0x6860,
    [MTP_INTERFACE],
    MTP_AND_MODEM,
  );
  const identity = defineIdentity(SAMSUNG_VENDOR, 0x6860, ...configurations);
  const downloadVendor = { ...SAMSUNG_VENDOR, productName: 'Gadget Serial' };
  return {
    label,
    serial,
    phone: { profile: 'samsung', properties: { 'ro.build.version.oneui': '90000' } },
    modes: {
      ...defineAdbModes(SAMSUNG_VENDOR, { adb: 0x6860, mtp: 0x6860 }),
      android: { protocol: 'adb', adbd: CURRENT_ADBD, identity, identityWithoutDebugging },
      download: {
        protocol: 'none',
        identity: defineIdentity(downloadVendor, 0x685d, MODEM_INTERFACES),
      },
    },
    modeFallbacks: { bootloader: 'download' },
    initialState: { isOemUnlockAllowed: false, hasOemUnlockProperty: false },
  };
}

const SAMSUNG = defineSamsung('Samsung', 'SIMSAMSUNG00001', SAMSUNG_DEBUG_INTERFACES);
const NEXUS_VENDOR = defineVendor(0x18d1, 'LGE', 'Nexus 5');
const XIAOMI_VENDOR = defineVendor(0x2717, 'Xiaomi', 'Redmi Note 12');
const MOTOROLA_VENDOR = defineVendor(0x22b8, 'motorola', 'moto g13');
const GENERIC_FASTBOOT_VENDOR = defineVendor(0x18d1, 'Google', 'Android');

export const TARGET_PROFILES = {
  pixel: PIXEL,
  samsung: SAMSUNG,
  samsungSecondConfiguration: defineSamsung(
    'Samsung, ADB in configuration 2',
    'SIMSAMSUNG00002',
    [MTP_INTERFACE],
    SAMSUNG_DEBUG_INTERFACES,
  ),
  samsungWithoutAdb: {
    ...SAMSUNG,
    label: 'Samsung, no ADB interface',
    serial: 'SIMSAMSUNG00003',
    initialState: { ...SAMSUNG.initialState, isUsbDebuggingEnabled: false },
  },
  android6: {
    label: 'Nexus 5, Android 6',
    serial: 'SIMNEXUS5000001',
    phone: { profile: 'android6' },
    modes: {
      ...defineAdbModes(NEXUS_VENDOR, { adb: 0x4ee2, mtp: 0x4ee1 }, ANDROID_6_ADBD),
      bootloader: defineFastbootMode(GENERIC_FASTBOOT_VENDOR, 0x4ee0, LEGACY_BOOTLOADER),
    },
    initialState: { hasOemUnlockProperty: false },
  },
  qualcomm: {
    label: 'Xiaomi, Qualcomm bootloader',
    serial: 'SIMXIAOMI000002',
    phone: { profile: 'xiaomi' },
    modes: {
      ...defineAdbModes(XIAOMI_VENDOR, { adb: 0xff48, mtp: 0xff40 }),
      bootloader: defineFastbootMode(GENERIC_FASTBOOT_VENDOR, 0xd00d, QUALCOMM_BOOTLOADER),
    },
    initialState: { mode: 'bootloader' },
  },
  mediatek: {
    label: 'Motorola, MediaTek bootloader',
    serial: 'SIMMOTOROLA0001',
    phone: {
      profile: 'pixel7Pro',
      properties: {
        'ro.build.fingerprint': 'motorola/penangf/penangf:15/VHA35.31-24/7c41e:user/release-keys',
        'ro.product.brand': 'motorola',
        'ro.product.device': 'penangf',
        'ro.product.manufacturer': 'motorola',
        'ro.product.model': 'moto g13',
        'ro.product.name': 'penangf',
      },
    },
    modes: {
      ...defineAdbModes(MOTOROLA_VENDOR, { adb: 0x2e81, mtp: 0x2e82 }),
      bootloader: defineFastbootMode(MOTOROLA_VENDOR, 0x2e80, MEDIATEK_BOOTLOADER),
    },
    initialState: { mode: 'bootloader' },
  },
  fastbootd: {
    ...PIXEL,
    label: 'Pixel 7 Pro in fastbootd',
    serial: 'SIMPIXEL7PRO002',
    initialState: { mode: 'fastbootd' },
  },
  flashDrive: {
    label: 'Flash drive',
    serial: 'SIMDRIVE0000001',
    phone: null,
    modes: {
      android: {
        protocol: 'none',
        identity: defineIdentity(defineVendor(0x0781, 'SanDisk', 'Ultra'), 0x5581, [
          MASS_STORAGE_INTERFACE,
        ]),
      },
    },
  },
} satisfies Record<string, TargetProfile>;

export type TargetId = keyof typeof TARGET_PROFILES;

export const TARGET_IDS = Object.keys(TARGET_PROFILES) as TargetId[];
