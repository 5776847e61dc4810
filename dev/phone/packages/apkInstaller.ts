import { parseApkHeader, type ApkManifest } from '../apkManifest';
import { getFreeSpaceBytes } from '../fileSystem';
import {
  getApiLevel,
  getOwnValue,
  type InstallOptions,
  type PhoneState,
  type SimulatedFile,
} from '../phoneState';

function checkSplits(state: PhoneState, base: ApkManifest, apks: ApkManifest[]): string | null {
  const splitNames = apks.map((apk) => apk.split);
  const duplicate = apks.find((apk, index) => splitNames.indexOf(apk.split) !== index);
  if (duplicate) {
    return `INSTALL_FAILED_INVALID_APK: Split ${duplicate.split} was defined multiple times`;
  }
  if (apks.some((apk) => apk.package !== base.package || apk.versionCode !== base.versionCode)) {
    return `INSTALL_FAILED_INVALID_APK: A split is inconsistent with ${base.package}`;
  }
  const apkAbis = apks.flatMap((apk) => apk.abis);
  if (base.requiresAbiSplit && apkAbis.length === 0) {
    return `INSTALL_FAILED_MISSING_SPLIT: Missing split for ${base.package}`;
  }
  const deviceAbis = state.properties['ro.product.cpu.abilist']?.split(',') ?? [];
  if (apkAbis.length > 0 && !apkAbis.some((abi) => deviceAbis.includes(abi))) {
    return 'INSTALL_FAILED_NO_MATCHING_ABIS: Failed to extract native libraries, res=-113';
  }
  return null;
}

function checkPolicy(state: PhoneState, base: ApkManifest, options: InstallOptions): string | null {
  const { canInstallFromShell, minTargetSdk } = state.behavior;
  if (!canInstallFromShell) return 'INSTALL_FAILED_USER_RESTRICTED: Install canceled by user';
  if (base.minSdk > getApiLevel(state)) {
    return `INSTALL_FAILED_OLDER_SDK: Requires newer sdk version #${base.minSdk} (current version is #${getApiLevel(state)})`;
  }
  if (base.targetSdk < minTargetSdk && !options.bypassesTargetSdkBlock) {
    return `INSTALL_FAILED_DEPRECATED_SDK_VERSION: App package must target at least SDK version ${minTargetSdk}, but found ${base.targetSdk}`;
  }
  if (base.isTestOnly && !options.allowsTestOnly) {
    return 'INSTALL_FAILED_TEST_ONLY: Failed to install test-only apk. Did you forget to add -t?';
  }
  return null;
}

function checkUpdate(state: PhoneState, base: ApkManifest, options: InstallOptions): string | null {
  const installed = getOwnValue(state.packages, base.package);
  if (!installed) return null;
  if (!options.canReplace) {
    return `INSTALL_FAILED_ALREADY_EXISTS: Attempt to re-install ${base.package} without first uninstalling.`;
  }
  if (base.versionCode < (installed.versionCode ?? 0) && !options.allowsDowngrade) {
    return `INSTALL_FAILED_VERSION_DOWNGRADE: Downgrade detected: Update version code ${base.versionCode} is older than current ${installed.versionCode}`;
  }
  if (base.signer !== installed.signer) {
    return `INSTALL_FAILED_UPDATE_INCOMPATIBLE: Existing package ${base.package} signatures do not match newer version; ignoring!`;
  }
  return null;
}

/** Installs a base APK with its splits. Returns the text inside `Failure [...]`, or null. */
export function installApks(
  state: PhoneState,
  files: SimulatedFile[],
  options: InstallOptions,
): string | null {
  const apks = files.flatMap((file) => parseApkHeader(file.head, file.sizeBytes) ?? []);
  if (apks.length < files.length) {
    return 'INSTALL_PARSE_FAILED_NOT_APK: Failed to parse base.apk: Failed to load asset path';
  }
  const base = apks.find((apk) => apk.split === null);
  if (!base) return 'INSTALL_FAILED_INVALID_APK: Full install must include a base package';
  if (apks.reduce((sum, apk) => sum + apk.sizeBytes, 0) > getFreeSpaceBytes(state)) {
    return 'INSTALL_FAILED_INSUFFICIENT_STORAGE: Not enough space on /data';
  }
  const failure =
    checkPolicy(state, base, options) ??
    checkSplits(state, base, apks) ??
    checkUpdate(state, base, options);
  if (failure !== null) return failure;

  const installed = getOwnValue(state.packages, base.package);
  const isSystem = installed?.isSystem ?? false;
  state.packages[base.package] = {
    ...installed,
    package: base.package,
    label: base.label,
    icon: base.icon,
    versionName: base.versionName,
    versionCode: base.versionCode,
    signer: base.signer,
    isSystem,
    isUpdatedSystemApp: isSystem,
    enabled: installed?.enabled ?? true,
    installedForUser: true,
    splits: apks.flatMap((apk) => apk.split ?? []),
  };
  return null;
}
