import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusCard } from '@/components/ui/StatusCard';
import { usePrivileges } from '@/hooks/usePrivileges';

function openAccess(): void {
  router.navigate('/access');
}

export function ChannelCard(): ReactElement {
  const { t } = useTranslation();
  const { channel, checkedAt, secureSettingsGranted } = usePrivileges();
  if (checkedAt === null) return <Skeleton rowCount={1} />;
  if (channel !== 'none') {
    return (
      <StatusCard
        icon="shield-check"
        tone="success"
        title={t(`home.channels.${channel}`)}
        subtitle={t('home.connected')}
        onPress={openAccess}
      />
    );
  }
  return (
    <StatusCard
      icon="shield-off-outline"
      tone="warning"
      title={t('home.channels.none')}
      subtitle={t(secureSettingsGranted ? 'home.secureSettingsOnly' : 'home.notConnected')}
    >
      <Button label={t('common.setUpAccess')} onPress={openAccess} />
    </StatusCard>
  );
}
