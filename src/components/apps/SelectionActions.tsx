import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { listSelectionActions } from '@/domain/packages/batch';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { isActionApplicable, type PackageAction } from '@/domain/packages/packageState';

interface SelectionActionsProps {
  apps: ManagedApp[];
  disabled: boolean;
  onPress: (action: PackageAction) => void;
}

export function SelectionActions({ apps, disabled, onPress }: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {listSelectionActions(apps).map((action) => (
        <Button
          key={action}
          label={t(`apps.batch.buttons.${action}`, {
            count: apps.filter((app) => isActionApplicable(action, app.state)).length,
          })}
          variant={action === 'uninstall' ? 'danger' : 'primary'}
          disabled={disabled}
          onPress={() => onPress(action)}
        />
      ))}
    </ButtonRow>
  );
}
