import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { getDeviceTextOptions, type InstallStep } from '@/hooks/useInstallFlow';
import { useFormatters } from '@/providers/LanguageProvider';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

interface InstallProgressSheetProps {
  device: TargetDevice;
  step: Exclude<InstallStep, { phase: 'confirming' }>;
  onCancel: () => void;
}

/** Only Cancel stops the work: a stray press on the scrim must not end a long upload. */
export function InstallProgressSheet(props: InstallProgressSheetProps): ReactElement {
  const { device, step, onCancel } = props;
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const subtitle = t('install.subject', {
    ...getDeviceTextOptions(device),
    name: step.phase === 'inspecting' ? step.file.name : step.plan.app.label,
  });
  return (
    <Sheet
      icon="tray-arrow-down"
      title={t(`install.phases.${step.phase}.title`)}
      subtitle={subtitle}
      onClose={() => undefined}
      actions={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={step.phase === 'installing'}
          onPress={onCancel}
        />
      }
    >
      {step.phase === 'uploading' ? (
        <View style={styles.upload}>
          <ProgressBar
            label={t('install.phases.uploading.title')}
            fraction={step.sentBytes / step.totalBytes}
          />
          <Text variant="caption" color="textSecondary">
            {t('install.phases.uploading.status', {
              sent: formatFileSize(step.sentBytes),
              total: formatFileSize(step.totalBytes),
            })}
          </Text>
        </View>
      ) : (
        <View style={styles.status}>
          <Spinner />
          <Text variant="caption" color="textSecondary" style={styles.statusText}>
            {t(`install.phases.${step.phase}.status`)}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  upload: { minHeight: 36, gap: spacing.md },
  status: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});
