import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { isRemovalReversed, type DebloatRecord } from '@/domain/packages/debloatRecord';
import type { PackageState } from '@/domain/packages/packageState';
import { useAreAppActionsLocked } from '@/hooks/useApps';
import type { Operation } from '@/hooks/useOperation';
import { useFormatters } from '@/providers/LanguageProvider';
import type { TargetDevice } from '@/services/targetDevice';

import { AppIcon } from './AppIcon';

interface DebloatRecordRowProps {
  device: TargetDevice;
  record: DebloatRecord;
  /** The current state of the record's package. */
  state: PackageState;
  restore: Operation<DebloatRecord>;
}

export function DebloatRecordRow(props: DebloatRecordRowProps): ReactElement {
  const { device, record, state, restore } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isLocked = useAreAppActionsLocked(device);

  function renderOutcome(): ReactElement | null {
    if (record.restored) return <Badge tone="success" label={t('apps.history.restored')} />;
    if (state === 'absent') return <Badge label={t('apps.states.absent')} />;
    if (!isRemovalReversed(record, state)) return null;
    return <Badge tone="warning" label={t('apps.history.returned')} />;
  }

  const outcome = renderOutcome();
  return (
    <ActionRow
      leading={<AppIcon device={device} app={record} size={40} />}
      title={record.label}
      titleVariant={record.label === record.package ? 'monoRow' : 'row'}
      subtitle={`${t(`apps.history.actions.${record.action}`)} · ${formatTime(record.at)}`}
      badge={outcome}
      action={
        !outcome && (
          <Button
            variant="tonal"
            label={t('apps.actions.restore')}
            disabled={isLocked || restore.isPending}
            isBusy={restore.pendingInput?.id === record.id}
            onPress={() => restore.startOperation(record)}
          />
        )
      }
    />
  );
}
