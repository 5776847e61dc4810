import {
  createApkFile,
  createBinaryFile,
  createTextFile,
  MEBIBYTE,
  type ApkFields,
  type SampleFile,
} from './sampleFile';

/** Every profile has version 3.2.0 of this app installed. */
const NOTES: ApkFields = { package: 'com.example.notes', label: 'Pocket Notes', icon: 'notes' };

function describeApk(description: string, name: string, fields: ApkFields): SampleFile {
  return { ...createApkFile(name, fields), description };
}

export const SAMPLE_APKS = {
  ordinary: describeApk('Installs', 'trail-maps-2.4.1.apk', {
    package: 'com.example.trailmaps',
    label: 'Trail Maps',
    icon: 'map',
    versionName: '2.4.1',
    versionCode: 241,
    sizeBytes: 3 * MEBIBYTE,
  }),
  update: describeApk('Updates an installed app', 'pocket-notes-3.3.0.apk', {
    ...NOTES,
    versionName: '3.3.0',
    versionCode: 30_300,
  }),
  shellCharacters: describeApk('Shell characters in the name', 'my app (1); x.apk', {
    package: 'com.example.myapp',
    label: 'My App',
    icon: 'code',
  }),
  oldTarget: describeApk('Targets Android 5.1', 'retro-arcade.apk', {
    package: 'com.example.retro',
    label: 'Retro Arcade',
    icon: 'game',
    minSdk: 14,
    targetSdk: 22,
  }),
  testOnly: describeApk('Test-only build', 'app-debug.apk', {
    package: 'com.example.prototype',
    label: 'Prototype',
    icon: 'code',
    isTestOnly: true,
  }),
  downgrade: describeApk('Older than the installed app', 'pocket-notes-2.0.0.apk', {
    ...NOTES,
    versionName: '2.0.0',
    versionCode: 20_000,
  }),
  signatureMismatch: describeApk('Signed with another key', 'pocket-notes-mod.apk', {
    ...NOTES,
    versionName: '3.4.0',
    versionCode: 30_400,
    signer: 'unofficial',
  }),
  wrongAbi: describeApk('Built for x86', 'benchmark-x86_64.apk', {
    package: 'com.example.benchmark',
    label: 'Benchmark',
    icon: 'clock',
    abis: ['x86_64'],
  }),
  missingSplit: describeApk('A base without its splits', 'base.apk', {
    package: 'com.example.racer',
    label: 'Canyon Racer',
    icon: 'game',
    requiresAbiSplit: true,
  }),
  empty: { ...createBinaryFile('empty.apk', 0), description: 'No content' },
  notApk: {
    ...createTextFile('download.apk', '<!doctype html><title>Not found</title>\n'),
    description: 'A web page, not an app',
  },
  unreadable: {
    ...createBinaryFile('on-removed-card.apk', MEBIBYTE),
    isUnreadable: true,
    description: 'Cannot be read',
  },
} satisfies Record<string, SampleFile>;
