import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card, CardContent } from '@/components/ui/Card';
import { CommandBlock } from '@/components/ui/CommandBlock';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { buildAdbGrantCommand } from '@/domain/commands/accessCommands';
import { useSecureSettingsGrant } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useServices } from '@/providers/ServicesProvider';

export function SecureSettingsSection(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'access.secureSettings' });
  const { appPackageName, userId } = useServices().ports.deviceInfo.getDeviceInfo();
  const { secureSettingsGranted: isGranted, channel } = usePrivileges();
  const grant = useSecureSettingsGrant();
  const { copyText } = useFeedback();
  const adbCommand = buildAdbGrantCommand(appPackageName, userId);
  return (
    <Section title={t('title')}>
      <Card>
        <ActionRow
          leading={<IconTile icon="key-outline" tone={isGranted ? 'success' : 'warning'} />}
          title={t(isGranted ? 'granted' : 'notGranted')}
          subtitle={t('hint')}
          action={
            !isGranted &&
            channel !== 'none' && (
              <Button
                variant="tonal"
                label={t('grant')}
                isBusy={grant.isPending}
                onPress={() => grant.startOperation()}
              />
            )
          }
        />
        {!isGranted && channel === 'none' && (
          <CardContent>
            <Text variant="caption" color="textSecondary">
              {t('adbHint')}
            </Text>
            <CommandBlock command={adbCommand} />
            <Button
              variant="tonal"
              icon="content-copy"
              label={t('copy')}
              onPress={() => copyText(adbCommand)}
            />
          </CardContent>
        )}
      </Card>
    </Section>
  );
}
