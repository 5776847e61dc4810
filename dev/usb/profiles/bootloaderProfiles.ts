import type { BootloaderProfile, LockVariable } from './targetProfile';

const UNLOCKED_VARIABLE: LockVariable = { name: 'unlocked', locked: 'no', unlocked: 'yes' };

const SLOT_VARIABLES = {
  'slot-count': '2',
  'current-slot': 'a',
  'slot-successful:a': 'yes',
  'slot-successful:b': 'no',
  'slot-unbootable:a': 'no',
  'slot-unbootable:b': 'no',
  'slot-retry-count:a': '3',
  'slot-retry-count:b': '3',
  'has-slot:boot': 'yes',
  'has-slot:userdata': 'no',
};

const COMMON_BEHAVIOR = {
  separator: ':',
  getvarOkayText: '',
  lockVariables: [UNLOCKED_VARIABLE],
  formatUnknownCommand: () => 'FAILunknown command',
} satisfies Partial<BootloaderProfile>;

export const PIXEL_BOOTLOADER: BootloaderProfile = {
  ...COMMON_BEHAVIOR,
  variables: {
    product: 'cheetah',
    'battery-soc': '81 %',
    'battery-soc-ok': 'yes',
    'battery-voltage': '4172 mV',
    'hw-revision': 'MP1.0',
    'is-userspace': 'no',
    'max-download-size': '0xf900000',
    'partition-size:boot_a': '0x4000000',
    'partition-type:userdata': 'f2fs',
    'sbdp:allow': 'no',
    secure: 'yes',
    'snapshot-update-status': 'none',
    'version-baseband': 'g5300q-250210-250314-B-13200417',
    'version-bootloader': 'cloudripper-15.2-13104552',
    ...SLOT_VARIABLES,
  },
  unknownVariableResponse: 'FAILvariable not found',
  unlockAbilityLines: { allowed: 'get_unlock_ability: 1', notAllowed: 'get_unlock_ability: 0' },
  locking: {
    prefix: 'flashing',
    confirmation: 'menu',
    refusalResponses: ['FAILflashing unlock is not allowed'],
    unchangedResponses: {
      lock: 'FAILdevice already locked',
      unlock: 'FAILdevice already unlocked',
    },
  },
};

export const QUALCOMM_BOOTLOADER: BootloaderProfile = {
  ...COMMON_BEHAVIOR,
  variables: {
    product: 'tapas',
    anti: '1',
    token: 'VQEBHgEQc2ltdWxhdGVkLXRva2Vu',
    'battery-soc-ok': 'yes',
    'battery-voltage': '4127',
    'is-userspace': 'no',
    kernel: 'uefi',
    'max-download-size': '805306368',
    'partition-size:boot_a': ' 0xC000000',
    'partition-type:userdata': 'f2fs',
    secure: 'yes',
    'snapshot-update-status': 'none',
    variant: 'SM_ UFS',
    'version-bootloader': '',
    ...SLOT_VARIABLES,
  },
  unknownVariableResponse: 'FAILGetVar Variable Not found',
  unlockAbilityLines: { allowed: 'get_unlock_ability: 1', notAllowed: 'get_unlock_ability: 0' },
  hasDeviceInfoCommand: true,
  locking: {
    prefix: 'flashing',
    confirmation: 'menuThenReboot',
    refusalResponses: ['FAILFlashing Unlock is not allowed\n'],
    unchangedResponses: {
      lock: 'FAIL\tDevice already : locked!',
      unlock: 'FAIL\tDevice already : unlocked!',
    },
  },
};

export const MEDIATEK_BOOTLOADER: BootloaderProfile = {
  ...COMMON_BEHAVIOR,
  separator: ': ',
  getvarOkayText: 'Done!!',
  maxValueLength: 34,
  answersGetvarWithInfo: true,
  variables: {
    product: 'penangf',
    imei: '001004417302856',
    imei2: '001004417302864',
    'battery-soc-ok': 'yes',
    'battery-voltage': '3968mV',
    'is-userspace': 'no',
    kernel: 'lk',
    'kernel.version': 'Linux version 4.19.191-g5c1d7e203 (clang 11.0.2) #1 SMP Tue Mar 5 09:12:44',
    'max-download-size': '0x8000000',
    'partition-size:userdata': '1b20000000',
    'partition-type:boot_a': 'raw data',
    'ro.build.fingerprint': 'motorola/penangf/penangf:15/VHA35.31-24/7c41e:user/release-keys',
    secure: 'yes',
    'version-bootloader': 'penangf-4e1f902-20240305',
    ...SLOT_VARIABLES,
  },
  lockVariables: [
    UNLOCKED_VARIABLE,
    { name: 'securestate', locked: 'oem_locked', unlocked: 'flashing_unlocked' },
  ],
  unknownVariableResponse: 'FAILunknown variable',
  unlockAbilityLines: { allowed: 'unlock_ability is true', notAllowed: 'unlock_ability is false' },
  locking: {
    prefix: 'flashing',
    confirmation: 'blocking',
    refusalResponses: ['FAILProhibit unlock operation\n'],
    unchangedResponses: { lock: 'OKAY', unlock: 'OKAY' },
  },
};

/** Qualcomm LK. Only `oem device-info` reports the lock state. */
export const LEGACY_BOOTLOADER: BootloaderProfile = {
  ...COMMON_BEHAVIOR,
  variables: {
    product: 'MSM8974',
    'battery-soc-ok': 'yes',
    kernel: 'lk',
    'max-download-size': ' 0x10000000',
    'partition-size:cache': '\t 0x2bc00000',
    'partition-type:cache': 'ext4',
    secure: 'yes',
    version: '0.5',
    'version-bootloader': '',
  },
  lockVariables: [],
  unknownVariableResponse: 'OKAY',
  hasDeviceInfoCommand: true,
  locking: {
    prefix: 'oem',
    confirmation: 'none',
    refusalResponses: ['INFOfeature disabled', 'OKAY'],
    unchangedResponses: { lock: 'FAILAlready Locked', unlock: 'FAILAlready Unlocked' },
  },
};

export const PIXEL_FASTBOOTD: BootloaderProfile = {
  ...COMMON_BEHAVIOR,
  variables: {
    product: 'cheetah',
    'is-logical:system_a': 'yes',
    'is-userspace': 'yes',
    'max-download-size': '0x10000000',
    'partition-size:system_a': '0x3A5C1000',
    secure: 'yes',
    'snapshot-update-status': 'none',
    'super-partition-name': 'super',
    'vendor-fingerprint': 'google/cheetah/cheetah:15/BP1A.250405.007/13200417:user/release-keys',
    ...SLOT_VARIABLES,
  },
  unknownVariableResponse: 'FAILUnknown variable',
  formatUnknownCommand: (command) => `FAILUnrecognized command ${command}`,
};
