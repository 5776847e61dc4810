import type { AppEntry } from './appEntry';
import { getPackageState, type PackageState } from './packageState';
import type { Protection } from './protection';

export const APP_FILTERS = ['all', 'system', 'user', 'disabled', 'removed'] as const;
export type AppFilter = (typeof APP_FILTERS)[number];

/** An `AppEntry` with what the app manager derives from it once per read. */
export interface ManagedApp extends AppEntry {
  state: PackageState;
  protection: Protection | undefined;
  /** The normalized label and package name. Also the sort key. */
  searchText: string;
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Unicode has no decomposition for these letters. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const UNDECOMPOSED_LETTER_PATTERN = /[ßøłđı]/g;

const FILTER_PREDICATES: Record<AppFilter, (app: ManagedApp) => boolean> = {
  all: () => true,
  system: (app) => app.isSystem,
  user: (app) => !app.isSystem,
  disabled: (app) => app.state === 'disabled',
  removed: (app) => app.state === 'removed',
};

function normalizeText(text: string): string {
  // On Android, Hermes normalizes through JNI, which ASCII text does not need.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Sorts by normalized label in code unit order, because `localeCompare` is slow on Hermes. */
export function buildAppList(
  entries: AppEntry[],
  protections: Map<string, Protection>,
): ManagedApp[] {
  return entries
    .map((entry) => ({
      ...entry,
      state: getPackageState(entry),
      protection: protections.get(entry.package),
      searchText: `${normalizeText(entry.label)}\n${entry.package.toLowerCase()}`,
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Matches `searchText` against the label and the package name, ignoring case and accents. */
export function filterApps(apps: ManagedApp[], filter: AppFilter, searchText = ''): ManagedApp[] {
  const matchesFilter = FILTER_PREDICATES[filter];
  const normalizedText = normalizeText(searchText.trim());
  return apps.filter((app) => matchesFilter(app) && app.searchText.includes(normalizedText));
}

export function indexAppsByPackage(apps: ManagedApp[]): Map<string, ManagedApp> {
  return new Map(apps.map((app) => [app.package, app]));
}
