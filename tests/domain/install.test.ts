import { buildInstallCommand } from '@/domain/commands/installCommands';
import { parseArchiveLayout } from '@/domain/install/archiveLayout';
import { listLanguages, type DeviceConfiguration } from '@/domain/install/deviceConfiguration';
import { findRetryOption, isTargetSdkBlocked } from '@/domain/install/installOptions';
import { parseFreeSpaceBytes } from '@/domain/install/installOutput';
import { selectSplits } from '@/domain/install/splitSelection';

const ALL_OPTIONS = { bypassesTargetSdkBlock: true, allowsTestOnly: true };

function parseLayout(names: string[]) {
  return parseArchiveLayout(names.map((name) => ({ name, sizeBytes: 1 })));
}

function selectNames(names: string[], device: Partial<DeviceConfiguration> = {}) {
  const configuration = { abis: ['arm64-v8a'], density: 420, languages: ['en'], ...device };
  return selectSplits(parseLayout(names).apks, configuration).map(({ name }) => name);
}

describe('install command', () => {
  test.each([
    [27, 'pm install -r --user 10 -t /a.apk'],
    [33, 'pm install --user 10 -t /a.apk'],
    [34, 'pm install --user 10 -t --bypass-low-target-sdk-block /a.apk'],
  ])('has only the flags of API level %i', (apiLevel, expectedCommand) => {
    expect(buildInstallCommand({ userId: 10, apiLevel }, ALL_OPTIONS, '/a.apk')).toBe(
      expectedCommand,
    );
  });

  test.each([
    [22, 33, false],
    [22, 34, true],
    [23, 34, false],
    [23, 35, true],
    [24, 36, false],
  ])('target SDK %i on API level %i is blocked: %s', (targetSdk, apiLevel, isBlocked) => {
    expect(isTargetSdkBlocked(targetSdk, apiLevel)).toBe(isBlocked);
  });

  test.each(['installDeprecatedSdk', 'installTestOnly'] as const)(
    'is not retried after %s with an option that was already set',
    (reason) => {
      expect(findRetryOption(reason, ALL_OPTIONS, 36)).toBeNull();
    },
  );
});

describe('split selection', () => {
  test('takes the first ABI of the device that the archive offers', () => {
    const names = ['config.armeabi.apk', 'config.armeabi_v7a.apk', 'config.x86.apk'];

    expect(selectNames(names, { abis: ['arm64-v8a', 'armeabi-v7a', 'armeabi'] })).toEqual([
      'config.armeabi_v7a.apk',
    ]);
  });

  test('refuses an archive without an ABI of the device', () => {
    expect(() => selectNames(['base.apk', 'config.x86.apk'])).toThrow(/installNoMatchingAbis/);
  });

  test.each([
    [160, 'hdpi'],
    [240, 'hdpi'],
    [420, 'xxhdpi'],
    [640, 'xxhdpi'],
  ])('at %i dpi takes %s', (density, qualifier) => {
    const names = ['config.xxhdpi.apk', 'config.hdpi.apk', 'config.xhdpi.apk'];

    expect(selectNames(names, { density })).toEqual([`config.${qualifier}.apk`]);
  });

  test('takes every language of the device', () => {
    const names = ['config.de.apk', 'config.en.apk', 'config.fr.apk'];

    expect(selectNames(names, { languages: ['fr', 'de'] })).toEqual([
      'config.de.apk',
      'config.fr.apk',
    ]);
  });

  test('takes a feature with a density of its own', () => {
    const expectedNames = ['split_config.xxhdpi.apk', 'split_map.apk', 'split_map.config.hdpi.apk'];

    expect(selectNames([...expectedNames, 'split_map.config.mdpi.apk'])).toEqual(expectedNames);
  });

  test('takes the first variant of a bundletool archive', () => {
    const expectedNames = [
      'splits/base-master.apk',
      'splits/base-x86_64.apk',
      'splits/map-master.apk',
    ];
    const otherNames = [
      'splits/base-master_2.apk',
      'splits/base-x86_64_2.apk',
      'standalones/a.apk',
    ];

    expect(selectNames([...expectedNames, ...otherNames], { abis: ['x86_64'] })).toEqual(
      expectedNames,
    );
  });

  test('ignores entries that are not APKs', () => {
    expect(selectNames(['app/base.apk', '__MACOSX/._base.apk', 'base.dm'])).toEqual([
      'app/base.apk',
    ]);
  });

  test('without base.apk, any APK that is not named as a split may be the base', () => {
    const { baseCandidates } = parseLayout([
      'game.apk',
      'Assets.apk',
      'config.en.apk',
      'split_a.apk',
    ]);

    expect(baseCandidates.map(({ name }) => name)).toEqual(['game.apk', 'Assets.apk']);
  });
});

describe('device state', () => {
  test.each([
    [{ 'persist.sys.locale': 'de-DE', 'ro.product.locale': 'en-US' }, 'null', ['de']],
    [{ 'persist.sys.language': 'fr' }, null, ['fr']],
    [
      { 'persist.sys.locale': '', 'ro.product.locale': 'en-US' },
      'es-ES,he',
      ['en', 'es', 'he', 'iw'],
    ],
  ])('the languages of %j with system_locales %j are %j', (properties, locales, expected) => {
    expect(listLanguages(new Map(Object.entries(properties)), locales)).toEqual(expected);
  });

  test.each([
    [
      'Filesystem 1K-blocks Used Available Use% Mounted on\n/dev/dm-4 90 70 20 78% /data',
      20 * 1024,
    ],
    ['Filesystem Size Used Free Blksize\r\n/data/local/tmp 12.5G 11.0G 1.5G 4096', 1.5 * 1024 ** 3],
    ['/data/local/tmp: Permission denied', null],
  ])('the free space of %j is %j', (output, expectedBytes) => {
    expect(parseFreeSpaceBytes(output)).toBe(expectedBytes);
  });
});
