function formatJson(value: object): string {
  return JSON.stringify(value, null, 2);
}

function formatLines(formatLine: (name: string, index: number) => string) {
  return (names: string[]) => names.map(formatLine).join('\n');
}

/** Writes a list that selects exactly `names`, in each format that the app imports. */
export const LIST_FORMATS: Record<string, (names: string[]) => string> = {
  'a Canta preset': (names) => formatJson({ name: 'Cleanup', version: '1.0', apps: names }),
  'an old Canta preset': (names) =>
    formatJson({ name: 'Cleanup', apps: names.map((packageName) => ({ packageName })) }),
  'a UAD-ng backup': (names) => {
    const packages = names.flatMap((name) => [
      { name, state: 'Uninstalled' },
      { name: `${name}.provider`, state: 'Enabled' },
    ]);
    return formatJson({ device_id: 'SERIAL0001', users: [{ id: 0, packages }] });
  },
  'a UAD-ng CSV file': (names) =>
    `Package Name,Description\n${formatLines((name) => `${name},"News, with ""ads"""`)(names)}`,
  'an ADB Application Manager profile': (names) =>
    formatJson({
      format: 'adb-app-manager-profile',
      apps: names.map((pkg) => ({ pkg, name: 'News', state: 'suspended' })),
    }),
  'a plain list': formatLines((name) => name),
  'a numbered list': formatLines((name, index) => `${index + 1}. ${name} - News`),
  'pm list packages -f': formatLines((name) => `package:/system/app/News/News.apk=${name}`),
  'a script': formatLines(
    (name) => `adb shell pm uninstall -k --user 0 "${name}"\n# pm uninstall ${name}.provider`,
  ),
};
