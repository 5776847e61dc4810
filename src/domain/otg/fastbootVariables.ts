/** These names take a partition or a slot after a colon, as in `partition-size:boot_a`. */
const TWO_PART_PREFIXES: readonly string[] = [
  'partition-size',
  'partition-type',
  'has-slot',
  'is-logical',
  'slot-successful',
  'slot-unbootable',
  'slot-bootable',
  'slot-retry-count',
  'slot-fastboot-ok',
  'sbdp',
];

/** Motorola splits a long value into `name[0]`, `name[1]` and so on. */
const FRAGMENT_NAME_PATTERN = /^(.+)\[(\d+)\]$/;

/** Colons occur in names and in values, so neither the first nor the last one is always right. */
function findSeparatorIndex(line: string): number {
  const firstIndex = line.indexOf(':');
  const secondIndex = line.indexOf(':', firstIndex + 1);
  const hasTwoPartName = TWO_PART_PREFIXES.includes(line.slice(0, firstIndex).trim());
  return hasTwoPartName && secondIndex >= 0 ? secondIndex : firstIndex;
}

/** Parses the INFO payloads of `getvar`. Lines without a name are skipped. */
export function parseFastbootVariables(infoLines: string[]): Map<string, string> {
  const untrimmedValues = new Map<string, string>();
  for (const line of infoLines) {
    const separatorIndex = findSeparatorIndex(line);
    const name = line.slice(0, separatorIndex).trim();
    if (separatorIndex < 0 || name === '') continue;

    // Any further space can belong to a fragment, so values are trimmed only once complete.
    const value = line.slice(separatorIndex + 1).replace(/^ |[\r\n]+$/g, '');
    const [, baseName = name, fragmentIndex = '0'] = FRAGMENT_NAME_PATTERN.exec(name) ?? [];
    const earlierFragments = Number(fragmentIndex) > 0 ? untrimmedValues.get(baseName) : '';
    untrimmedValues.set(baseName, (earlierFragments ?? '') + value);
  }
  return new Map(Array.from(untrimmedValues, ([name, value]) => [name, value.trim()]));
}
