import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { AppEntry } from '@/domain/packages/appEntry';
import { useFormatters } from '@/providers/LanguageProvider';
import type { InstallPlan } from '@/services/install/installPlan';
import { spacing } from '@/theme/spacing';

function DetailLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function InstallDetails({ plan }: { plan: InstallPlan }): ReactElement {
  const { file, app, installedApp, archive } = plan;
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();

  function formatVersion(version: Pick<AppEntry, 'versionName' | 'versionCode'>): string {
    const { versionName, versionCode } = version;
    if (versionCode === null) return versionName ?? t('install.unknownVersion');
    return versionName === null
      ? t('install.versionCode', { versionCode })
      : t('install.versionNameAndCode', { versionName, versionCode });
  }

  return (
    <View style={styles.lines}>
      <DetailLine label={t('install.file')} value={file.name} />
      <DetailLine label={t('install.size')} value={formatFileSize(file.sizeBytes)} />
      <DetailLine label={t('install.version')} value={formatVersion(app)} />
      {installedApp && (
        <DetailLine label={t('install.replaces')} value={formatVersion(installedApp)} />
      )}
      {archive && (
        <DetailLine
          label={t('install.splits')}
          value={t('install.splitCount', { count: archive.entries.length })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
