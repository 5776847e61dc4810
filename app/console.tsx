import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyOutputButton } from '@/components/console/CopyOutputButton';
import { ShellConsole } from '@/components/console/ShellConsole';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Screen } from '@/components/ui/Screen';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useServices } from '@/providers/ServicesProvider';

export default function LocalConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { thisPhone } = useServices();
  const { channel } = usePrivileges();
  const isLocked = channel === 'none';
  return (
    <Screen
      title={t('shellConsole.title')}
      subtitle={isLocked ? t('common.thisPhone') : t(`shellConsole.channels.${channel}`)}
      actions={<CopyOutputButton device={thisPhone} />}
    >
      <ShellConsole
        device={thisPhone}
        isAvailable={!isLocked}
        notice={isLocked && <LockedNotice message={t('shellConsole.locked')} />}
        onReboot={() => router.navigate('/boot')}
      />
    </Screen>
  );
}
