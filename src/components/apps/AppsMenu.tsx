import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDeviceCaption } from '@/hooks/useApps';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TargetDevice } from '@/services/targetDevice';

import { openDebloatHistory } from './appRoutes';

interface AppsMenuProps {
  device: TargetDevice;
  listActions: SheetAction[];
}

export function AppsMenu({ device, listActions }: AppsMenuProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const deviceCaption = useDeviceCaption(device);
  const historyAction: SheetAction = {
    label: t('apps.history.title'),
    description: t('apps.history.menuHint'),
    icon: 'history',
    onPress: () => openDebloatHistory(device),
  };
  return (
    <>
      <IconButton variant="round" icon="dots-vertical" label={t('apps.menu')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={t('apps.menu')}
          subtitle={deviceCaption}
          actions={[historyAction, ...listActions]}
          onClose={menu.close}
        />
      )}
    </>
  );
}
