import { buildAppList, filterApps } from '@/domain/packages/managedApp';
import { parsePackageList } from '@/domain/packages/pmOutput';
import { buildProtectionMap } from '@/domain/packages/protection';

function createApps(...entries) {
  const defaults = { isSystem: true, enabled: true, installedForUser: true };
  return buildAppList(
    entries.map((entry, index) => ({ ...defaults, package: `com.example.app${index}`, ...entry })),
    new Map(),
  );
}

function listLabels(apps) {
  return apps.map((app) => app.label);
}

describe('the app list', () => {
  test('is sorted by label without regard to case and accents', () => {
    const apps = createApps(
      { label: 'Zoo' },
      { label: 'Éclair' },
      { label: 'atlas' },
      { label: 'Fax' },
    );

    expect(listLabels(apps)).toEqual(['atlas', 'Éclair', 'Fax', 'Zoo']);
  });

  test.each([
    ['CAFE', 'Café'],
    ['café', 'Cafe'],
    ['istanbul', 'İstanbul'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['погода', 'Погода'],
    ['c++ (', 'C++ (beta)'],
    [' notes ', 'Notes'],
  ])('the search text %p finds the label %p', (searchText, label) => {
    const apps = createApps({ label }, { label: 'Other' });

    expect(listLabels(filterApps(apps, 'all', searchText))).toEqual([label]);
  });

  test('the search text finds a package name', () => {
    const apps = createApps({ label: 'Clock', package: 'org.Vendor.time' }, { label: 'Other' });

    expect(listLabels(filterApps(apps, 'all', 'vendor.TIME'))).toEqual(['Clock']);
  });

  test.each([
    ['all', ['Disabled', 'Removed', 'System', 'User']],
    ['system', ['Disabled', 'Removed', 'System']],
    ['user', ['User']],
    ['disabled', ['Disabled']],
    ['removed', ['Removed']],
  ] as const)('the filter %s keeps %p', (filter, expectedLabels) => {
    const apps = createApps(
      { label: 'System' },
      { label: 'User', isSystem: false },
      { label: 'Disabled', enabled: false },
      { label: 'Removed', enabled: false, installedForUser: false },
    );

    expect(listLabels(filterApps(apps, filter))).toEqual(expectedLabels);
  });
});

describe('buildProtectionMap', () => {
  test('blocks a renamed Shizuku through its role', () => {
    const protections = buildProtectionMap('app.sysdeck', [
      { package: 'org.fork', role: 'shizuku' },
    ]);

    expect(protections.get('org.fork')).toEqual({ level: 'blocked', reason: 'shizuku' });
  });

  test('keeps a package blocked that also has a critical role', () => {
    const protections = buildProtectionMap('app.sysdeck', [
      { package: 'org.vendor', role: 'packageInstaller' },
      { package: 'org.vendor', role: 'launcher' },
    ]);

    expect(protections.get('org.vendor')?.level).toBe('blocked');
  });
});

describe('parsePackageList', () => {
  test('takes the name after the last equals sign of a path', () => {
    const output = 'package:/data/app/~~Ab==/com.example.a-Cd==/base.apk=com.example.a\n';

    expect([...parsePackageList(output).keys()]).toEqual(['com.example.a']);
  });

  test('skips linker warnings and carriage returns', () => {
    const output =
      'WARNING: linker: unused DT entry\r\npackage:android\r\npackage:com.example.a\r\r\n';

    expect([...parsePackageList(output).keys()]).toEqual(['android', 'com.example.a']);
  });
});
