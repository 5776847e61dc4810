import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/LinkRow';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { Sheet, SheetRows } from '@/components/ui/Sheet';
import { LANGUAGES, type Language, type Settings } from '@/domain/settings/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

/** Each language in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const sheet = useDisclosure();

  function getLanguageName(language: Settings['language']): string {
    return language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <LinkRow
        title={t('settings.language')}
        value={getLanguageName(settings.language)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet icon="translate" title={t('settings.language')} onClose={sheet.close}>
          <SheetRows>
            {(['system', ...LANGUAGES] as const).map((language) => (
              <SelectableRow
                key={language}
                title={getLanguageName(language)}
                isSelected={language === settings.language}
                onPress={() => {
                  sheet.close();
                  updateSettings({ language });
                }}
              />
            ))}
          </SheetRows>
        </Sheet>
      )}
    </>
  );
}
