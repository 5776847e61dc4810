import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/apps/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import type { Change } from '@/domain/changes/change';
import type { ChangeActions } from '@/hooks/useChanges';
import { useChangeText } from '@/hooks/useChangeText';
import type { TargetDevice } from '@/services/targetDevice';

import { SETTING_APPEARANCE } from './settingAppearance';

interface ChangeRowProps {
  device: TargetDevice;
  change: Change;
  actions: ChangeActions;
}

export function ChangeRow({ device, change, actions }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { getChangeTitle, describeChange } = useChangeText();
  const name = getChangeTitle(change);

  function renderAction(): ReactElement {
    if (actions.pendingChangeId === change.id) return <Spinner />;
    if (change.kind === 'package' && change.obstacle) {
      return (
        <IconButton
          icon="close"
          label={t('changes.dismissChange', { name })}
          onPress={() => actions.dismissChange(change)}
        />
      );
    }
    return (
      <IconButton
        icon="undo"
        color="accent"
        label={t('changes.undoChange', { name })}
        disabled={actions.pendingChangeId !== undefined}
        onPress={() => actions.undoChange(change)}
      />
    );
  }

  return (
    <Row
      leading={
        change.kind === 'package' ? (
          <AppIcon device={device} app={{ package: change.packageName, label: name }} size={40} />
        ) : (
          <IconTile {...SETTING_APPEARANCE[change.kind]} />
        )
      }
      title={name}
      titleVariant={change.kind === 'package' && name === change.packageName ? 'monoRow' : 'row'}
      subtitle={describeChange(change)}
      trailing={renderAction()}
    />
  );
}
