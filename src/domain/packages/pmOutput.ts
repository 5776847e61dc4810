/** An APK path can contain `=`, so the package name follows the last one. */
const PACKAGE_LINE_PATTERN = /^package:(?:(.*)=)?([\w.]+)\r*$/gm;
const COMPONENT_LINE_PATTERN = /^([\w.]+)\/\S+\r*$/m;

/** Maps each package of `pm list packages` to its APK path, which is empty without `-f`. */
export function parsePackageList(output: string): Map<string, string> {
  const matches = [...output.matchAll(PACKAGE_LINE_PATTERN)];
  return new Map(matches.map(([, apkPath = '', packageName = '']) => [packageName, apkPath]));
}

/** The package of the first `package/class` line, or null when `output` has none. */
export function parseComponentPackage(output: string): string | null {
  return COMPONENT_LINE_PATTERN.exec(output)?.[1] ?? null;
}

/** Some builds of Android 5 and 6 print these before the output of every `pm` command. */
export function removeLinkerWarnings(output: string): string {
  return output.replace(/^WARNING: linker:.*$/gm, '').trim();
}
