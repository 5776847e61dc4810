import type { ArchiveEntry } from './apkInfo';

export const MAX_ARCHIVE_ENTRY_COUNT = 1000;

const BASE_MODULE = 'base';
const BUNDLETOOL_BASE_NAME = 'splits/base-master.apk';
const BUNDLETOOL_SPLIT_PATTERN = /^(?:splits|asset-slices)\/([^-/]+)-([^/]+)\.apk$/;
/** bundletool numbers the files of further variants from `_2`. The first suits every device. */
const FURTHER_VARIANT_PATTERN = /^(?!x86_64$|tier_\d+$).*_\d+$/;
const CONFIG_SPLIT_PATTERN = /^(?:split_)?(?:([^.]+)\.)?config\.([^.]+)\.apk$/i;

export interface ArchiveApk extends ArchiveEntry {
  /** `base`, or the name of a feature. */
  moduleName: string;
  /** The ABI, density or language of a configuration split. Null for the module's main APK. */
  qualifier: string | null;
}

export interface ArchiveLayout {
  apks: ArchiveApk[];
  /** The entries that may be the base APK. Only its content can tell: an XAPK gives it any name. */
  baseCandidates: ArchiveEntry[];
  hasObbFiles: boolean;
}

function getFileName({ name }: ArchiveEntry): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

function parseBundletoolEntry(entry: ArchiveEntry): ArchiveApk[] {
  const [, moduleName, qualifier] = BUNDLETOOL_SPLIT_PATTERN.exec(entry.name) ?? [];
  if (!moduleName || !qualifier || FURTHER_VARIANT_PATTERN.test(qualifier)) return [];
  return [{ ...entry, moduleName, qualifier: qualifier === 'master' ? null : qualifier }];
}

/** SAI, XAPK and APKM name their splits as Android does. macOS adds a `._` twin of each file. */
function parseSplitEntry(entry: ArchiveEntry): ArchiveApk[] {
  const fileName = getFileName(entry);
  if (!/^[^.].*\.apk$/i.test(fileName)) return [];
  const [, moduleName = BASE_MODULE, qualifier] = CONFIG_SPLIT_PATTERN.exec(fileName) ?? [];
  if (qualifier !== undefined) return [{ ...entry, moduleName, qualifier }];
  return [{ ...entry, moduleName: fileName.slice(0, -'.apk'.length), qualifier: null }];
}

/** Reads the structure of a split archive from its entry names. */
export function parseArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  const isBundletool = entries.some(({ name }) => name === BUNDLETOOL_BASE_NAME);
  const apks = entries.flatMap(isBundletool ? parseBundletoolEntry : parseSplitEntry);
  const mainApks = apks.filter(
    ({ moduleName, qualifier }) => qualifier === null && !moduleName.startsWith('split_'),
  );
  const namedBases = mainApks.filter(({ moduleName }) => moduleName === BASE_MODULE);
  return {
    apks,
    baseCandidates: namedBases.length > 0 ? namedBases : mainApks,
    hasObbFiles: entries.some(({ name }) => /\.obb$/i.test(name)),
  };
}

export function hasAndroidManifest(entries: ArchiveEntry[]): boolean {
  return entries.some(({ name }) => name === 'AndroidManifest.xml');
}

export function sumEntrySizes(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function getLargestEntrySize(entries: ArchiveEntry[]): number {
  return Math.max(0, ...entries.map(({ sizeBytes }) => sizeBytes));
}
