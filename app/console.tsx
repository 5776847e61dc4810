import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleScreen } from '@/components/console/ConsoleScreen';
import { CopyOutputButton } from '@/components/console/CopyOutputButton';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useServices } from '@/providers/ServicesProvider';

export default function LocalConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { thisPhone } = useServices();
  const { channel } = usePrivileges();
  const isLocked = channel === 'none';
  return (
    <ConsoleScreen
      title={t('shellConsole.title')}
      subtitle={isLocked ? t('common.thisPhone') : t(`shellConsole.channels.${channel}`)}
      actions={<CopyOutputButton device={thisPhone} />}
      device={thisPhone}
      isAvailable={!isLocked}
      notice={isLocked && <LockedNotice message={t('shellConsole.locked')} />}
      onReboot={() => router.navigate('/boot')}
    />
  );
}
