export type PackageListFailureReason =
  | 'listEmpty'
  | 'listHasNoApps'
  | 'listMalformedCsv'
  | 'listMalformedJson'
  | 'listNotFound'
  | 'listNotSaved'
  | 'listTooLarge';

export type InstallFailureReason =
  | PackageListFailureReason
  | 'apkNotStandalone'
  | 'archiveCorrupt'
  | 'archiveEncrypted'
  | 'archiveHasNoBase'
  | 'archiveHasSeveralApps'
  | 'archiveTooLargeForTarget'
  | 'archiveTooLargeToExtract'
  | 'archiveTooManyEntries'
  | 'fileEmpty'
  | 'fileNotApk'
  | 'fileUnreadable'
  | 'installDeprecatedSdk'
  | 'installInvalidApk'
  | 'installMissingSplit'
  | 'installNoMatchingAbis'
  | 'installOlderSdk'
  | 'installRejected'
  | 'installTestOnly'
  | 'installUpdateIncompatible'
  | 'installUserRestricted'
  | 'installVerificationFailed'
  | 'installVersionDowngrade'
  | 'insufficientStorage';

export const INSTALL_FAILURE_PATTERNS: readonly [RegExp, InstallFailureReason][] = [
  [/INSTALL_FAILED_DEPRECATED_SDK_VERSION/, 'installDeprecatedSdk'],
  [/INSTALL_FAILED_TEST_ONLY/, 'installTestOnly'],
  [/INSTALL_FAILED_MISSING_SPLIT/, 'installMissingSplit'],
  [/INSTALL_FAILED_USER_RESTRICTED/, 'installUserRestricted'],
  [/INSTALL_FAILED_VERSION_DOWNGRADE/, 'installVersionDowngrade'],
  [/INSTALL_FAILED_UPDATE_INCOMPATIBLE/, 'installUpdateIncompatible'],
  [/INSTALL_FAILED_NO_MATCHING_ABIS/, 'installNoMatchingAbis'],
  [/INSTALL_FAILED_OLDER_SDK/, 'installOlderSdk'],
  [/INSTALL_FAILED_VERIFICATION_/, 'installVerificationFailed'],
  [/INSTALL_FAILED_INSUFFICIENT_STORAGE|No space left on device/, 'insufficientStorage'],
  [/INSTALL_FAILED_INVALID_APK|INSTALL_PARSE_FAILED_/, 'installInvalidApk'],
  [/INSTALL_FAILED_/, 'installRejected'],
];
