import { createTextFile, MEBIBYTE, type SampleFile } from './sampleFile';

/** Every valid sample list selects these. Each profile has them installed and enabled. */
export const LISTED_PACKAGES = [
  'com.example.deals',
  'com.example.feed',
  'com.example.news',
  'com.example.promotions',
  'com.example.rewards',
];

function describeList(description: string, name: string, text: string): SampleFile {
  return { ...createTextFile(name, text), description };
}

export const SAMPLE_PACKAGE_LISTS = {
  canta: describeList(
    'Canta preset',
    'canta-preset.json',
    JSON.stringify({ name: 'Cleanup', version: '1.0', apps: LISTED_PACKAGES }),
  ),
  uadSelection: describeList(
    'UAD-ng selection',
    'selection_export.txt',
    LISTED_PACKAGES.join('\n'),
  ),
  uadCsv: describeList(
    'UAD-ng uninstalled list',
    'uninstalled_packages.csv',
    [
      'Package Name,Description',
      ...LISTED_PACKAGES.map((name) => `${name},"Preinstalled, with ads"`),
    ].join('\n'),
  ),
  uadBackup: describeList(
    'UAD-ng backup, with an enabled app',
    'uad-backup.json',
    JSON.stringify({
      device_id: 'SERIAL0001',
      users: [
        {
          id: 0,
          packages: [
            ...LISTED_PACKAGES.map((name) => ({ name, state: 'Uninstalled' })),
            { name: 'com.example.weather', state: 'Enabled' },
          ],
        },
      ],
    }),
  ),
  script: describeList(
    'Script with absent, critical and blocked apps',
    'debloat.sh',
    [
      '# Debloat script',
      ...[
        ...LISTED_PACKAGES,
        'com.example.absent',
        'com.android.systemui',
        'com.android.shell',
      ].map((name) => `adb shell pm uninstall --user 0 ${name}`),
      '# adb shell pm uninstall --user 0 com.example.weather',
      'adb shell cmd package install-existing com.example.stickers',
    ].join('\r\n'),
  ),
  notList: describeList('No package list', 'shopping.txt', 'Buy milk and bread\nCall the garage\n'),
  tooLarge: {
    ...describeList('Over 5 MB', 'huge-list.txt', `${LISTED_PACKAGES.join('\n')}\n`),
    sizeBytes: 6 * MEBIBYTE,
  },
} satisfies Record<string, SampleFile>;
