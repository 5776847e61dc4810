import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { buildOtgHref } from './otgRoutes';

const TOOLS = [
  { name: 'apps', icon: 'view-grid-outline', tone: 'accent' },
  { name: 'repair', icon: 'wrench-outline', tone: 'success' },
  { name: 'changes', icon: 'backup-restore', tone: 'violet' },
  { name: 'wizard', icon: 'lock-open-variant-outline', tone: 'warning' },
] as const;

interface OtgToolsMenuProps {
  serial: string;
  deviceName: string;
}

export function OtgToolsMenu({ serial, deviceName }: OtgToolsMenuProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon="toolbox-outline"
        color="accent"
        label={t('otg.tools.title')}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title={t('otg.tools.title')}
          subtitle={deviceName}
          onClose={menu.close}
          actions={TOOLS.map(({ name, icon, tone }) => ({
            icon,
            tone,
            label: t(`otg.tools.${name}`),
            description: t(`otg.tools.${name}Hint`),
            onPress: () => router.navigate(buildOtgHref(serial, name)),
          }))}
        />
      )}
    </>
  );
}
