import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { isRestoreSupported } from '@/domain/packages/packageState';
import { useAreAppActionsLocked, useProtectionText } from '@/hooks/useApps';
import { useSystemLauncher } from '@/hooks/useSystemLauncher';
import { isThisPhone, type TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import { AppBadges } from './AppBadges';
import { AppIcon } from './AppIcon';

interface AppDetailsProps {
  device: TargetDevice;
  app: ManagedApp;
}

function getInstallType(app: ManagedApp): 'system' | 'updated' | 'user' {
  if (!app.isSystem) return 'user';
  return app.isUpdatedSystemApp ? 'updated' : 'system';
}

export function AppDetails({ device, app }: AppDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { openAppInfo } = useSystemLauncher();
  const getProtectionText = useProtectionText();
  const isLocked = useAreAppActionsLocked(device);
  const { protection } = app;
  const removedHint = isRestoreSupported(device.shell.apiLevel)
    ? t('apps.detail.removedHint')
    : t('failures.restoreUnavailable.cause');
  return (
    <>
      <View style={styles.header}>
        <AppIcon device={device} app={app} size={72} />
        <View style={styles.heading}>
          <Text variant="title" role="heading">
            {app.label}
          </Text>
          <View style={styles.badges}>
            <AppBadges app={app} showsInstallType showsEnabledState />
          </View>
        </View>
      </View>
      {isLocked && <LockedNotice message={t('apps.locked')} />}
      {protection && (
        <Notice
          tone={protection.level === 'critical' ? 'error' : 'neutral'}
          icon={protection.level === 'blocked' ? 'shield-outline' : undefined}
          message={getProtectionText(protection)}
        />
      )}
      {app.state === 'removed' && <Notice tone="accent" message={removedHint} />}
      <Section title={t('common.details')}>
        <Card>
          <Row title={t('apps.detail.package')} value={app.package} valueVariant="mono" />
          <Row
            title={t('apps.detail.version')}
            value={app.versionName ?? t('common.unknown')}
            valueVariant={app.versionName === null ? 'caption' : 'mono'}
          />
          <Row
            title={t('apps.detail.installType')}
            value={t(`apps.installTypes.${getInstallType(app)}`)}
          />
        </Card>
        {isThisPhone(device.shell) && app.installedForUser && (
          <Card>
            <LinkRow
              leading={<IconTile icon="cog-outline" />}
              title={t('apps.detail.appInfo')}
              subtitle={t('apps.detail.appInfoHint')}
              onPress={() => openAppInfo(app.package)}
            />
          </Card>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  heading: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
