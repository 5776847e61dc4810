/** Android's resources use the obsolete code of these languages, and its settings the current one. */
const LANGUAGE_ALIASES = [
  ['he', 'iw'],
  ['id', 'in'],
  ['yi', 'ji'],
  ['fil', 'tl'],
  ['nb', 'no'],
];

/** The chosen locale, its Android 5 form, and the factory defaults. */
const LOCALE_PROPERTIES = [
  'persist.sys.locale',
  'persist.sys.language',
  'ro.product.locale',
  'ro.product.locale.language',
];

/** What decides the configuration splits of a device. */
export interface DeviceConfiguration {
  /** The preferred ABI first. */
  abis: string[];
  density: number;
  languages: string[];
}

export function listAbis(properties: Map<string, string>): string[] {
  return properties.get('ro.product.cpu.abilist')?.split(',') ?? [];
}

/** `systemLocales` is the setting that holds all of the user's languages, or null without one. */
export function listLanguages(
  properties: Map<string, string>,
  systemLocales: string | null,
): string[] {
  const primaryLocale = LOCALE_PROPERTIES.map((name) => properties.get(name)).find(Boolean);
  return [primaryLocale ?? '', ...(systemLocales?.split(',') ?? [])]
    .flatMap((locale) => /^[a-z]{2,3}(?![a-z])/.exec(locale)?.[0] ?? [])
    .flatMap((language) => LANGUAGE_ALIASES.find((codes) => codes.includes(language)) ?? language);
}
