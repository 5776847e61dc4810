import type { PackageAction } from '@/domain/packages/packageState';

import type { IconName } from './iconName';

export const ACTION_ICONS: Record<PackageAction | 'undo', IconName> = {
  disable: 'cancel',
  enable: 'check-circle-outline',
  uninstall: 'trash-can-outline',
  restore: 'backup-restore',
  undo: 'undo',
};
