import type { PackageRow } from './packages/packageRows';
import { GOOGLE_ROWS, SAMSUNG_ROWS, XIAOMI_ROWS } from './packages/vendorPackages';
import type { PackageRestriction, PhoneState, VendorBehavior } from './phoneState';

export type PhoneProfileId = 'pixel8' | 'samsung' | 'xiaomi' | 'pixel7Pro' | 'android6';

export interface PhoneProfile {
  manufacturer: string;
  model: string;
  device: string;
  serial: string;
  androidVersion: string;
  apiLevel: number;
  buildId: string;
  abis: string[];
  properties: Record<string, string>;
  display: PhoneState['display'];
  isDozeEnabled: boolean;
  behavior: VendorBehavior;
  vendorPackages: readonly PackageRow[];
  roles: PhoneState['roles'];
  restrictions: Record<string, PackageRestriction>;
}

const BYPASS_OPTION = '--bypass-low-target-sdk-block';

const PIXEL_8: PhoneProfile = {
  manufacturer: 'Google',
  model: 'Pixel 8',
  device: 'shiba',
  serial: 'SIMPIXEL8000001',
  androidVersion: '16',
  apiLevel: 36,
  buildId: 'BP2A.250605.031',
  abis: ['arm64-v8a'],
  properties: { 'ro.boot.dynamic_partitions': 'true' },
  display: {
    physicalSize: { width: 1080, height: 2400 },
    physicalDensity: 420,
    sizeOverride: null,
    densityOverride: null,
  },
  isDozeEnabled: true,
  behavior: {
    permissionGrant: 'allowed',
    canDisableSystemPackages: true,
    systemUninstallNeedsRoot: false,
    canInstallFromShell: true,
    replacesByDefault: true,
    minTargetSdk: 24,
    maxDisplaySize: { width: 7200, height: 7200 },
    unsupportedFeatures: [],
  },
  vendorPackages: GOOGLE_ROWS,
  roles: {
    launcher: 'com.google.android.apps.nexuslauncher',
    keyboard: 'com.google.android.inputmethod.latin',
    dialer: 'com.google.android.dialer',
    webView: 'com.google.android.webview',
    packageInstaller: 'com.google.android.packageinstaller',
    permissionController: 'com.google.android.permissioncontroller',
  },
  restrictions: {},
};

const SAMSUNG: PhoneProfile = {
  ...PIXEL_8,
  manufacturer: 'samsung',
  model: 'SM-S938B',
  device: 'pa3q',
  serial: 'SIMSAMSUNG00001',
  androidVersion: '17',
  apiLevel: 37,
  buildId: 'CP2A.260605.016',
  properties: { 'ro.boot.dynamic_partitions': 'true', 'ro.boot.warranty_bit': '0' },
  display: {
    physicalSize: { width: 1440, height: 3120 },
    physicalDensity: 600,
    sizeOverride: { width: 1080, height: 2340 },
    densityOverride: 450,
  },
  behavior: {
    ...PIXEL_8.behavior,
    systemUninstallNeedsRoot: true,
    maxDisplaySize: { width: 9360, height: 9360 },
  },
  vendorPackages: SAMSUNG_ROWS,
  roles: {
    ...PIXEL_8.roles,
    launcher: 'com.sec.android.app.launcher',
    keyboard: 'com.samsung.android.honeyboard',
    dialer: 'com.samsung.android.dialer',
  },
  restrictions: { 'com.samsung.android.kgclient': 'protected' },
};

const XIAOMI: PhoneProfile = {
  ...PIXEL_8,
  manufacturer: 'Xiaomi',
  model: 'Redmi Note 12',
  device: 'tapas',
  serial: 'SIMXIAOMI000001',
  androidVersion: '13',
  apiLevel: 33,
  buildId: 'TKQ1.221114.001',
  abis: ['arm64-v8a', 'armeabi-v7a', 'armeabi'],
  properties: { 'ro.boot.dynamic_partitions': 'true', 'sys.oem_unlock_allowed': '0' },
  display: { ...PIXEL_8.display, physicalDensity: 440 },
  isDozeEnabled: false,
  behavior: {
    ...PIXEL_8.behavior,
    permissionGrant: 'blocked',
    canDisableSystemPackages: false,
    minTargetSdk: 0,
    maxDisplaySize: { width: 2160, height: 4800 },
    unsupportedFeatures: [BYPASS_OPTION],
  },
  vendorPackages: XIAOMI_ROWS,
  roles: {
    ...PIXEL_8.roles,
    launcher: 'com.miui.home',
    packageInstaller: 'com.miui.packageinstaller',
  },
  restrictions: { 'com.example.market': 'falseUninstallSuccess' },
};

const PIXEL_7_PRO: PhoneProfile = {
  ...PIXEL_8,
  model: 'Pixel 7 Pro',
  device: 'cheetah',
  serial: 'SIMPIXEL7PRO001',
  androidVersion: '15',
  apiLevel: 35,
  buildId: 'AP4A.250205.002',
  properties: { 'ro.boot.dynamic_partitions': 'true', 'sys.oem_unlock_allowed': '1' },
  display: {
    ...PIXEL_8.display,
    physicalSize: { width: 1440, height: 3120 },
    physicalDensity: 560,
  },
  behavior: { ...PIXEL_8.behavior, maxDisplaySize: { width: 9360, height: 9360 } },
};

const ANDROID_6: PhoneProfile = {
  ...PIXEL_8,
  manufacturer: 'LGE',
  model: 'Nexus 5',
  device: 'hammerhead',
  serial: 'SIMNEXUS5000001',
  androidVersion: '6.0.1',
  apiLevel: 23,
  buildId: 'M4B30Z',
  abis: ['armeabi-v7a', 'armeabi'],
  properties: {},
  display: {
    ...PIXEL_8.display,
    physicalSize: { width: 1080, height: 1920 },
    physicalDensity: 480,
  },
  behavior: {
    ...PIXEL_8.behavior,
    replacesByDefault: false,
    minTargetSdk: 0,
    maxDisplaySize: { width: 2160, height: 3840 },
    unsupportedFeatures: [
      'cmd',
      'install-existing',
      'resolve-activity',
      '--show-versioncode',
      BYPASS_OPTION,
    ],
  },
};

export const PHONE_PROFILES: Readonly<Record<PhoneProfileId, PhoneProfile>> = {
  pixel8: PIXEL_8,
  samsung: SAMSUNG,
  xiaomi: XIAOMI,
  pixel7Pro: PIXEL_7_PRO,
  android6: ANDROID_6,
};
