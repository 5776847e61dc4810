import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AboutSection,
  AppearanceSection,
  SafetySection,
} from '@/components/settings/SettingsSections';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="tab" title={t('settings.title')}>
      <ScrollBody>
        <AppearanceSection />
        <SafetySection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
