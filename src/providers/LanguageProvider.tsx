import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n, resolveLanguageTag } from '@/i18n/createI18n';
import { createFormatters, type Formatters } from '@/i18n/formatters';

import { useServices } from './ServicesProvider';

const FormattersContext = createContext<Formatters | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useStore(useServices().settingsStore, (settings) => settings.language);
  const systemLanguageTags = useLocales().map((locale) => locale.languageTag);
  const languageTag = resolveLanguageTag(language, systemLanguageTags);
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const formatters = useMemo(() => createFormatters(i18n), [i18n]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a LanguageProvider ancestor');
  return formatters;
}
