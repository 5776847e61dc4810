import type { InstallFailureReason } from '@/domain/failures/installFailures';
import type { FailureText } from '@/i18n/failureText';

import { packageListFailures } from './packageLists';

export const install = {
  button: 'Install APK',
  buttonLocked: 'Install APK, needs access',
  bypass: 'Bypass target SDK block',
  bypassDescription: 'Allows apps built for very old Android versions',
  bypassNotNeeded: 'Not needed before Android 14, which added the block',
  bypassSuggested:
    'This app targets SDK {{targetSdk}}, which Android blocks. Turn on the bypass if you trust it.',
  confirm: 'Install',
  confirmTitle: 'Install {{app}}?',
  confirmTitle_secondPhone: 'Install {{app}} on {{device}}?',
  failed: 'Not installed',
  file: 'File',
  installed: '{{app}} installed',
  installed_secondPhone: '{{app}} installed on {{device}}',
  obbNotInstalled:
    'This archive has OBB game data, which is not installed. The app may download it, or may not start without it.',
  phases: {
    inspecting: { title: 'Reading the file', status: 'Nothing is installed until you confirm.' },
    uploading: { title: 'Copying', status: '{{sent}} of {{total}}' },
    installing: { title: 'Installing', status: 'If Android asks a question, answer it to go on.' },
  },
  replaces: 'Replaces',
  retryWith: {
    allowsTestOnly: 'Install test build',
    bypassesTargetSdkBlock: 'Retry with bypass',
  },
  size: 'Size',
  splitCount_one: '{{count}} APK, in one session',
  splitCount_other: '{{count}} APKs, in one session',
  splits: 'Installs',
  subject: '{{name}}',
  subject_secondPhone: '{{name}}, for {{device}}',
  unknownVersion: 'The installed version',
  version: 'Version',
  versionCode: 'Build {{versionCode}}',
  versionNameAndCode: '{{versionName}} ({{versionCode}})',
};

export const installFailures: Record<InstallFailureReason, FailureText> = {
  ...packageListFailures,
  apkNotStandalone: {
    cause: 'This APK is one split of an app, is damaged, or needs a newer Android version.',
    nextStep: 'Pick the complete APK, or an .apks, .xapk or .apkm archive.',
  },
  archiveCorrupt: { cause: 'A part of this archive is damaged.', nextStep: 'Download it again.' },
  archiveEncrypted: {
    cause: 'This archive is encrypted, so Sysdeck cannot open it.',
    nextStep: 'Download an unencrypted copy, or use the installer that it was made for.',
  },
  archiveHasNoBase: {
    cause: 'This archive has no base APK that this Android version can read.',
    nextStep: 'Download the complete app in a version for this phone.',
  },
  archiveHasSeveralApps: {
    cause: 'This archive holds several apps, or several builds of one.',
    nextStep: 'Unpack it, and pick one APK.',
  },
  archiveTooLargeForTarget: {
    cause: 'The phone has too little free space to install this app.',
    nextStep: 'Free some space on it, then try again.',
  },
  archiveTooLargeToExtract: {
    cause: 'This archive unpacks to more than the free space on this phone.',
    nextStep: 'Free some space, then try again.',
  },
  archiveTooManyEntries: {
    cause: 'This file holds more than 1,000 entries and is not an APK that this phone can read.',
    nextStep: 'Check that it is the right file, or download it again.',
  },
  fileEmpty: { cause: 'This file is empty.', nextStep: 'Download it again.' },
  fileNotApk: {
    cause: 'This file is not an APK or a split archive, or its download is incomplete.',
    nextStep: 'Pick an .apk, .apks, .xapk or .apkm file, or download it again.',
  },
  fileUnreadable: {
    cause: 'This file could not be read.',
    nextStep: 'Copy it to the phone’s own storage, then pick it again.',
  },
  installDeprecatedSdk: {
    cause: 'Android blocks this app because it was built for a very old version.',
    nextStep: 'Bypass the block if you trust the app.',
  },
  installInvalidApk: {
    cause: 'Android found this app damaged, unsigned or made of parts that do not match.',
    nextStep: 'Download or build it again.',
  },
  installMissingSplit: {
    cause: 'This is only a part of the app, and its other splits are missing.',
    nextStep: 'Pick the complete .apks, .xapk or .apkm archive.',
  },
  installNoMatchingAbis: {
    cause: 'This app was built for another kind of processor.',
    nextStep: 'Download the build for the phone’s processor, or a universal one.',
  },
  installOlderSdk: {
    cause: 'This app needs a newer Android version.',
    nextStep: 'Download an older version of the app.',
  },
  installRejected: {
    cause: 'Android refused to install this app.',
    nextStep: 'The output below names the reason.',
  },
  installTestOnly: {
    cause: 'This is a test build from a development tool, which Android refuses by default.',
    nextStep: 'Install it as a test build if you trust it.',
  },
  installUpdateIncompatible: {
    cause: 'The installed app is signed with a different key.',
    nextStep: 'Get this update from the same source, or uninstall the app first and lose its data.',
  },
  installUserRestricted: {
    cause: 'The phone blocks installs from a shell, or its prompt was declined.',
    nextStep: 'Turn on “Install via USB” in Developer options, and accept the prompt.',
  },
  installVerificationFailed: {
    cause: 'Play Protect or another app verifier stopped this install.',
    nextStep: 'Try again, and answer its prompt if you trust the app.',
  },
  installVersionDowngrade: {
    cause: 'A newer version of this app is installed.',
    nextStep: 'Pick a newer file, or uninstall the app first and lose its data.',
  },
  insufficientStorage: {
    cause: 'The phone has too little free space.',
    nextStep: 'Free some space, then try again.',
  },
};
