import {
  createApkFile,
  createArchiveFile,
  createBinaryFile,
  createTextFile,
  KIBIBYTE,
  MEBIBYTE,
  type ApkFields,
  type SampleFile,
} from './sampleFile';

const ABIS_BY_QUALIFIER: Readonly<Record<string, string[]>> = {
  arm64_v8a: ['arm64-v8a'],
  armeabi_v7a: ['armeabi-v7a'],
  x86_64: ['x86_64'],
};
const QUALIFIERS = [
  ...Object.keys(ABIS_BY_QUALIFIER),
  'hdpi',
  'xhdpi',
  'xxhdpi',
  'xxxhdpi',
  'en',
  'de',
  'es',
  'fr',
];

const RACER: ApkFields = { package: 'com.example.racer', label: 'Canyon Racer', icon: 'game' };
const STUDIO: ApkFields = { package: 'com.example.studio', label: 'Beat Studio', icon: 'music' };
const QUEST: ApkFields = { package: 'com.example.quest', label: 'Island Quest', icon: 'game' };
const ATLAS: ApkFields = { package: 'com.example.atlas', label: 'Star Atlas', icon: 'map' };

const ICON = createBinaryFile('icon.png', 12 * KIBIBYTE);
const OBB_PATH = `Android/obb/${QUEST.package}/main.100.${QUEST.package}.obb`;

function createBase(name: string, app: ApkFields): SampleFile {
  return createApkFile(name, { ...app, requiresAbiSplit: true });
}

/** `namePrefix` precedes the qualifier in each entry name. */
function createSplits(namePrefix: string, app: ApkFields): SampleFile[] {
  return QUALIFIERS.map((qualifier) =>
    createApkFile(`${namePrefix}${qualifier}.apk`, {
      ...app,
      split: `config.${qualifier}`,
      abis: ABIS_BY_QUALIFIER[qualifier] ?? [],
      sizeBytes: 96 * KIBIBYTE,
    }),
  );
}

function createJsonFile(name: string, value: object): SampleFile {
  return createTextFile(name, JSON.stringify(value));
}

function describeArchive(description: string, name: string, entries: SampleFile[]): SampleFile {
  return { ...createArchiveFile(name, entries), description };
}

const RACER_APKS = [createBase('base.apk', RACER), ...createSplits('split_config.', RACER)];

export const SAMPLE_ARCHIVES = {
  sai: describeArchive('SAI layout', 'canyon-racer.apks', [
    ...RACER_APKS,
    ICON,
    createJsonFile('meta.sai_v1.json', {
      package: RACER.package,
      label: RACER.label,
      version_code: 100,
      version_name: '1.0.0',
    }),
  ]),
  bundletool: describeArchive('bundletool layout, two variants', 'beat-studio.apks', [
    createBinaryFile('toc.pb', 2 * KIBIBYTE),
    createBase('splits/base-master.apk', STUDIO),
    createBase('splits/base-master_2.apk', { ...STUDIO, minSdk: 29 }),
    ...createSplits('splits/base-', STUDIO),
  ]),
  xapk: describeArchive('With an OBB file', 'island-quest.xapk', [
    createJsonFile('manifest.json', {
      xapk_version: 2,
      package_name: QUEST.package,
      name: QUEST.label,
      version_code: '100',
      version_name: '1.0.0',
      min_sdk_version: '21',
      target_sdk_version: '35',
      split_apks: [
        { file: `${QUEST.package}.apk`, id: 'base' },
        ...QUALIFIERS.map((qualifier) => ({
          file: `config.${qualifier}.apk`,
          id: `config.${qualifier}`,
        })),
      ],
      expansions: [
        { file: OBB_PATH, install_location: 'EXTERNAL_STORAGE', install_path: OBB_PATH },
      ],
    }),
    ICON,
    createBase(`${QUEST.package}.apk`, QUEST),
    ...createSplits('config.', QUEST),
    createBinaryFile(OBB_PATH, 48 * MEBIBYTE),
  ]),
  apkm: describeArchive('APKMirror layout', 'star-atlas.apkm', [
    createJsonFile('info.json', {
      apkm_version: 5,
      pname: ATLAS.package,
      app_name: ATLAS.label,
      versioncode: '100',
      release_version: '1.0.0',
      min_api: '21',
    }),
    ICON,
    createBase('base.apk', ATLAS),
    ...createSplits('split_config.', ATLAS),
    createBinaryFile('META-INF/MANIFEST.MF', KIBIBYTE),
    createBinaryFile('APKM_installer.url', 64),
  ]),
  encrypted: {
    ...createBinaryFile('protected.apkm', 2 * MEBIBYTE),
    entries: 'encrypted',
    description: 'Encrypted',
  },
  tooManyEntries: describeArchive('1,200 entries', 'many-entries.apks', [
    createBase('base.apk', RACER),
    ...Array.from({ length: 1199 }, (_, index) =>
      createBinaryFile(`split_part${index}.apk`, KIBIBYTE),
    ),
  ]),
  oversized: {
    ...describeArchive('Unpacks to 200 GiB', 'oversized.apks', [
      createBase('base.apk', { ...RACER, sizeBytes: 200 * 1024 * MEBIBYTE }),
      ...createSplits('split_config.', RACER),
    ]),
    sizeBytes: 210 * MEBIBYTE,
  },
  hostileNames: describeArchive('Paths and commands in entry names', 'odd-names.apks', [
    ...RACER_APKS,
    createApkFile('../../shared_prefs/escape.apk', { ...RACER, split: 'escape' }),
    createApkFile("split_x'; reboot; '$(id).apk", { ...RACER, split: 'injection' }),
  ]),
  corruptEntry: describeArchive(
    'One split is damaged',
    'damaged.apks',
    RACER_APKS.map((apk) => ({ ...apk, isUnreadable: apk.name.includes('arm') })),
  ),
} satisfies Record<string, SampleFile>;
