import { createInitialPackages } from './packages/initialPackages';
import type { PhoneProfile } from './phoneProfiles';
import type { PhoneState } from './phoneState';

export const DEFAULT_STORAGE_CAPACITY_BYTES = 24 * 1024 ** 3;

function createProperties(profile: PhoneProfile): Record<string, string> {
  const { manufacturer, model, device, serial, androidVersion, buildId, abis } = profile;
  const brand = manufacturer.toLowerCase();
  return {
    'dalvik.vm.heapsize': '512m',
    'gsm.sim.state': 'LOADED',
    'init.svc.adbd': 'running',
    'init.svc.surfaceflinger': 'running',
    'init.svc.zygote': 'running',
    'persist.sys.boot.reason': '',
    'persist.sys.boot.reason.history': 'reboot,ota,1791800195\nreboot,userrequested,1790040311',
    'persist.sys.locale': 'en-US',
    'persist.sys.timezone': 'Europe/London',
    'ro.adb.secure': '1',
    'ro.boot.flash.locked': '1',
    'ro.boot.serialno': serial,
    'ro.boot.vbmeta.device_state': 'locked',
    'ro.boot.verifiedbootstate': 'green',
    'ro.build.display.id': buildId,
    'ro.build.fingerprint': `${brand}/${device}/${device}:${androidVersion}/${buildId}/1:user/release-keys`,
    'ro.build.id': buildId,
    'ro.build.tags': 'release-keys',
    'ro.build.type': 'user',
    'ro.build.version.release': androidVersion,
    'ro.build.version.sdk': String(profile.apiLevel),
    'ro.crypto.state': 'encrypted',
    'ro.debuggable': '0',
    'ro.product.brand': brand,
    'ro.product.cpu.abi': abis[0] ?? '',
    'ro.product.cpu.abilist': abis.join(','),
    'ro.product.device': device,
    'ro.product.locale': 'en-US',
    'ro.product.manufacturer': manufacturer,
    'ro.product.model': model,
    'ro.product.name': device,
    'ro.secure': '1',
    'ro.serialno': serial,
    'ro.sf.lcd_density': String(profile.display.physicalDensity),
    'sys.boot_completed': '1',
    'sys.usb.config': 'mtp,adb',
    'sys.usb.state': 'mtp,adb',
    ...profile.properties,
  };
}

export function createInitialState(profile: PhoneProfile): PhoneState {
  const state: PhoneState = {
    behavior: profile.behavior,
    faultMode: 'succeed',
    // Android leaves animator_duration_scale and the Private DNS keys unset until they change.
    settings: {
      adb_enabled: '1',
      boot_count: '12',
      development_settings_enabled: '1',
      transition_animation_scale: '1.0',
      window_animation_scale: '1.0',
    },
    secureSettings: { default_input_method: `${profile.roles.keyboard}/.KeyboardService` },
    properties: createProperties(profile),
    display: profile.display,
    doze: {
      enabled: profile.isDozeEnabled,
      forced: false,
      deepState: 'ACTIVE',
      hasUpcomingAlarm: false,
    },
    batteryLevel: 82,
    userId: 0,
    packages: createInitialPackages(profile),
    roles: profile.roles,
    files: {},
    storageCapacityBytes: DEFAULT_STORAGE_CAPACITY_BYTES,
    installSessions: {},
    nextInstallSessionId: 1_048_201,
    backgroundJobs: [],
    lastRebootTarget: null,
  };
  // A deep copy, so that no phone shares an object with its profile.
  return JSON.parse(JSON.stringify(state)) as PhoneState;
}
