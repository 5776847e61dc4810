import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Card, CardContent } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { THEME_MODES } from '@/domain/settings/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/providers/ServicesProvider';

import { AccentPicker } from './AccentPicker';
import { HistoryLimitSheet } from './HistoryLimitSheet';
import { LanguageRow } from './LanguageRow';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <CardContent>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_MODES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            selectedValue={settings.theme}
            onSelect={(theme) => updateSettings({ theme })}
          />
          <AccentPicker />
        </CardContent>
        <LanguageRow />
        <SwitchRow
          title={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={(haptics) => updateSettings({ haptics })}
        />
      </Card>
    </Section>
  );
}

export function SafetySection(): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const limitSheet = useDisclosure();
  return (
    <Section title={t('settings.safety')}>
      <Card>
        <SwitchRow
          title={t('settings.confirmDestructive')}
          subtitle={t('settings.confirmDestructiveHint')}
          isOn={settings.confirmDestructive}
          onChange={(confirmDestructive) => updateSettings({ confirmDestructive })}
        />
        <LinkRow
          title={t('settings.retention')}
          value={t('settings.entries', { count: settings.historyLimit })}
          onPress={limitSheet.open}
        />
      </Card>
      {limitSheet.isOpen && <HistoryLimitSheet onClose={limitSheet.close} />}
    </Section>
  );
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().ports.deviceInfo.getDeviceInfo();
  return (
    <Section title={t('settings.about')}>
      <Card>
        <Row
          leading={
            <Image source={require('../../../assets/logo.png')} alt="" style={styles.logo} />
          }
          title={t('common.appName')}
          subtitle={t('settings.version', { version: appVersion })}
        />
        <Row
          leading={<IconTile icon="wifi-off" tone="success" />}
          title={t('settings.privacy')}
          subtitle={t('settings.privacyHint')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  logo: { width: 40, height: 40 },
});
