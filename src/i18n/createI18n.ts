import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language, type Settings } from '@/domain/settings/settings';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const FALLBACK_LANGUAGE = 'en';

const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
};

/** Keeps the system's region, such as `en-GB`, because dates and numbers depend on it. */
export function resolveLanguageTag(setting: Settings['language'], systemTags: string[]): string {
  const candidates: readonly string[] = setting === 'system' ? LANGUAGES : [setting];
  const systemTag = systemTags.find((tag) => candidates.some((code) => tag.split('-')[0] === code));
  return systemTag ?? (setting === 'system' ? FALLBACK_LANGUAGE : setting);
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
