import type { DisplaySize } from '@/domain/display/displayState';
import type { AppEntry, PackageRole } from '@/domain/packages/appEntry';

import type { IconName } from './packages/iconNames';
import type { ShellNode } from './shell/shellParser';

export const ROOT_UID = 0;
export const SHELL_UID = 2000;

export type FaultMode = 'succeed' | 'refuse' | 'hang' | 'nonzeroExit';

export type RebootTarget =
  'system' | 'recovery' | 'bootloader' | 'fastboot' | 'download' | 'safeMode' | 'powerOff';

/** Why Android refuses, or only pretends, to change a package. */
export type PackageRestriction =
  'protected' | 'deviceAdmin' | 'userRestricted' | 'falseUninstallSuccess' | 'disabledBySystem';

export interface SimulatedPackage extends AppEntry {
  icon: IconName;
  signer: string;
  restriction?: PackageRestriction;
  grantedPermissions?: string[];
  /** The configuration splits of the last install session. */
  splits?: string[];
}

export interface SimulatedFile {
  sizeBytes: number;
  /** The first `FILE_HEAD_BYTES` bytes, decoded as UTF-8. */
  head: string;
}

export interface InstallOptions {
  canReplace: boolean;
  allowsTestOnly: boolean;
  allowsDowngrade: boolean;
  bypassesTargetSdkBlock: boolean;
}

export interface InstallSession {
  options: InstallOptions;
  /** By the name given to `install-write`. */
  files: Record<string, SimulatedFile>;
}

export interface BackgroundJob {
  node: ShellNode;
  uid: number;
  startedAt: number;
}

/** What differs between vendors and Android versions. */
export interface VendorBehavior {
  /** `blocked` also refuses the shell user's `settings put`. `ignored` exits 0 without granting. */
  permissionGrant: 'allowed' | 'blocked' | 'ignored';
  canDisableSystemPackages: boolean;
  systemUninstallNeedsRoot: boolean;
  canInstallFromShell: boolean;
  /** Without it, installing over an existing package needs `-r`. */
  replacesByDefault: boolean;
  /** The lowest target SDK that installs without the bypass flag. */
  minTargetSdk: number;
  /** `wm size` clamps each axis to this. */
  maxDisplaySize: DisplaySize;
  /** Executables, `pm` verbs and `pm` options that this Android version lacks. */
  unsupportedFeatures: string[];
}

/** JSON-serializable. Tests read and assign it directly. */
export interface PhoneState {
  behavior: VendorBehavior;
  /** Applies to every command line. */
  faultMode: FaultMode;
  /** The `global` namespace. An unset key is absent. */
  settings: Record<string, string>;
  secureSettings: Record<string, string>;
  properties: Record<string, string>;
  display: {
    physicalSize: DisplaySize;
    physicalDensity: number;
    sizeOverride: DisplaySize | null;
    densityOverride: number | null;
  };
  doze: { enabled: boolean; forced: boolean; deepState: string; hasUpcomingAlarm: boolean };
  batteryLevel: number;
  userId: number;
  /** By package name. */
  packages: Record<string, SimulatedPackage>;
  roles: Record<Exclude<PackageRole, 'shizuku'>, string>;
  /** By absolute path. */
  files: Record<string, SimulatedFile>;
  /** The space on `/data` that is free while `files` is empty. */
  storageCapacityBytes: number;
  /** By session id. */
  installSessions: Record<string, InstallSession>;
  nextInstallSessionId: number;
  backgroundJobs: BackgroundJob[];
  lastRebootTarget: RebootTarget | null;
}

/** Keys come from command lines, so inherited names such as `constructor` must not match. */
export function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

export function getApiLevel(state: PhoneState): number {
  return Number(state.properties['ro.build.version.sdk']);
}
