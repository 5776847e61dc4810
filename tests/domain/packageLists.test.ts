import * as fc from 'fast-check';

import { formatExportedList } from '@/domain/packageLists/exportedList';
import { MAX_LIST_SIZE_BYTES, parseImportedPackageNames } from '@/domain/packageLists/importedList';
import type { AppEntry } from '@/domain/packages/appEntry';

import { LIST_FORMATS } from '../support/listFormats';

const NEWS = 'com.example.news';
const FEED = 'com.example.feed';

function createApp(packageName: string, fields: Partial<AppEntry>): AppEntry {
  return {
    package: packageName,
    label: packageName,
    versionName: null,
    versionCode: null,
    isSystem: true,
    isUpdatedSystemApp: false,
    enabled: true,
    installedForUser: true,
    ...fields,
  };
}

function listNames(pattern: RegExp) {
  return fc.uniqueArray(fc.stringMatching(pattern), { minLength: 1, maxLength: 8 });
}

describe('ordinary variants', () => {
  const variantArbitrary = fc.record({
    byteOrderMark: fc.constantFrom('', '\ufeff'),
    title: fc.constantFrom('', 'Bloatware\n', '# My list\n\n', '[Debloat]\n', 'From list.txt:\n'),
    fence: fc.constantFrom('', '```\n'),
    newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    ending: fc.constantFrom('', '\n', '  \n\n'),
  });

  test.each(Object.entries(LIST_FORMATS))('of %s give the same names', (_, formatList) => {
    const namesArbitrary = listNames(/^(com|org|net)(\.[a-zA-Z]\w{0,8}){1,4}$/);
    fc.assert(
      fc.property(namesArbitrary, variantArbitrary, (names, variant) => {
        const { byteOrderMark, title, fence, newline, ending } = variant;
        const text = `${byteOrderMark}${title}${fence}${formatList(names)}\n${fence}${ending}`;

        expect(parseImportedPackageNames(text.replaceAll('\n', newline))).toEqual(names);
      }),
    );
  });
});

describe('a line', () => {
  test.each([
    `  ${NEWS}  `,
    `* ${NEWS}`,
    `• ${NEWS}`,
    `12) ${NEWS}`,
    `> - [x] \`${NEWS}\``,
    `**${NEWS}**`,
    `"${NEWS}",`,
    `${NEWS} # headlines`,
    `${NEWS} // headlines`,
    `${NEWS} - replaces com.example.old`,
    `${NEWS} Daily News`,
    `${NEWS},"Headlines, from example.org"`,
    `Daily News (${NEWS})`,
    `| Daily News | ${NEWS} |`,
    `\x1b[32m${NEWS}\x1b[0m`,
    `Package: ${NEWS}`,
    `package:${NEWS}  installer=com.android.vending`,
    `package:/data/app/~~Ab==/${NEWS}-Cd==/base.apk=${NEWS} versionCode:12`,
    `pm uninstall -k --user 0 '${NEWS}'`,
    `pm uninstall –k –user 0 ${NEWS}`,
    `pm disable-user ${NEWS} --user 0`,
    `pm uninstall --user 0 \\\n  ${NEWS}`,
    `cmd package suspend ${NEWS}`,
    `adb uninstall ${NEWS}`,
    `adb -s SERIAL0001 shell "pm hide ${NEWS}" > /dev/null`,
    `.\\adb.exe shell pm uninstall --user current ${NEWS}`,
    `su -c 'pm disable ${NEWS}'`,
    `$ adb shell pm uninstall ${NEWS}`,
    `shiba:/ $ pm uninstall ${NEWS}`,
    `C:\\platform-tools>adb shell pm uninstall ${NEWS}`,
    `Daily News: pm uninstall ${NEWS}`,
    `pm enable ${FEED}; pm uninstall ${NEWS} && pm clear ${FEED}`,
  ])('selects its package: %j', (line) => {
    expect(parseImportedPackageNames(line)).toEqual([NEWS]);
  });

  test.each([
    `# ${FEED}`,
    `- #pm uninstall ${FEED}`,
    `// pm uninstall ${FEED}`,
    `REM adb shell pm uninstall ${FEED}`,
    `:: adb shell pm uninstall ${FEED}`,
    `<!--\n${FEED}\n-->`,
    `/*\n${FEED}\n*/`,
    `~~${FEED}~~`,
    `pm enable ${FEED}`,
    `pm enable \\\n  ${FEED}`,
    `pm unhide ${FEED}`,
    `adb shell cmd package install-existing ${FEED}`,
    `am force-stop ${FEED}`,
    `pm disable ${FEED}/.Receiver`,
    `echo "pm uninstall ${FEED}"`,
    `Never run pm uninstall ${FEED}`,
    `Keep: ${FEED}`,
    `${FEED} is needed for widgets`,
    'pm uninstall --user 0 PACKAGE_NAME',
    'pm uninstall --user 0 <package>',
    '[ "$model" = x ] || exit',
    'Samsung',
    'bloatware',
    'android apps to remove',
    'v1.2',
    'debloat.sh',
    'See debloat.sh for more',
    'forum.example.com',
    'https://example.org/com.example.feed',
  ])('selects nothing: %j', (line) => {
    expect(parseImportedPackageNames(`${line}\n${NEWS}`)).toEqual([NEWS]);
  });

  test('may hold several names', () => {
    expect(parseImportedPackageNames(`${NEWS}, ${FEED}`)).toEqual([NEWS, FEED]);
  });
});

describe('a list', () => {
  test('keeps first-seen order without duplicates', () => {
    expect(parseImportedPackageNames([NEWS, FEED, NEWS].join('\n'))).toEqual([NEWS, FEED]);
  });

  test.each([
    ['android', 'android'],
    ['package:vendorres', 'vendorres'],
    ['pm uninstall --user 0 vendorres', 'vendorres'],
    ['{"name":"x","apps":["vendorres"]}', 'vendorres'],
  ])('selects a name without a dot from %j', (text, expectedName) => {
    expect(parseImportedPackageNames(text)).toEqual([expectedName]);
  });

  test('drops JSON entries that are not package names', () => {
    const text = JSON.stringify({ apps: ['a; reboot', 7, null, {}, NEWS] });

    expect(parseImportedPackageNames(text)).toEqual([NEWS]);
  });

  test('skips the enabled rows of a CSV file with a state column', () => {
    const text = `State;Package\nEnabled;${FEED}\nDisabled;${NEWS}`;

    expect(parseImportedPackageNames(text)).toEqual([NEWS]);
  });

  test.each([
    ['listEmpty', ' \n'],
    ['listNotFound', 'Buy milk and bread'],
    ['listNotFound', '{"settings":{"theme":"com.example.dark"}}'],
    ['listNotFound', `{"users":[{"packages":[{"name":"${NEWS}"}]}]}`],
    ['listMalformedJson', `{\n"apps": [\n"${NEWS}",\n"${FEED}"`],
    ['listMalformedCsv', `Package Name,Description\n${NEWS},"Headlines\n${FEED},Feed`],
  ])('is refused as %s: %j', (reason, text) => {
    expect(() => parseImportedPackageNames(text)).toThrow(expect.objectContaining({ reason }));
  });

  test('is refused over 5 MB', () => {
    const text = NEWS.padEnd(MAX_LIST_SIZE_BYTES + 1);

    expect(() => parseImportedPackageNames(text)).toThrow(/listTooLarge/);
  });
});

describe('an export', () => {
  test('lists the disabled and the removed apps under a heading each', () => {
    const apps = [
      createApp(NEWS, { installedForUser: false }),
      createApp(FEED, { enabled: false }),
      createApp('com.example.notes', {}),
    ];

    expect(formatExportedList(apps)).toEqual({
      text: `# Sysdeck package list\n\n# Disabled\n${FEED}\n\n# Removed\n${NEWS}\n`,
      packageCount: 2,
    });
  });

  test('round-trips any valid names', () => {
    fc.assert(
      fc.property(listNames(/^[a-zA-Z]\w{0,6}(\.([a-z]\w{0,4}|txt|com)){0,3}$/), (names) => {
        const { text } = formatExportedList(
          names.map((name) => createApp(name, { enabled: false })),
        );

        expect(parseImportedPackageNames(text)).toEqual([...names].sort());
      }),
    );
  });
});
