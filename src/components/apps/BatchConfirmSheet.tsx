import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { buildPackageCommand } from '@/domain/commands/packageCommands';
import { isBulkSystemRemoval, planBatch } from '@/domain/packages/batch';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { isRestoreSupported, type PackageAction } from '@/domain/packages/packageState';
import { useAreAppActionsLocked, useDeviceCaption } from '@/hooks/useApps';
import { usePackageSelection } from '@/hooks/usePackageSelection';
import type { BatchRequest } from '@/services/packages/batchService';
import type { TargetDevice } from '@/services/targetDevice';
import { ACTION_ICONS } from '@/theme/packageActionIcons';

import { BatchPlanGroups } from './BatchPlanGroups';

const IMPORT_ACTIONS = ['disable', 'uninstall'] as const;

/** A batch that waits for its confirmation. */
export interface BatchDraft {
  action: PackageAction;
  packageNames: string[];
  /** Lets the user switch between Disable and Uninstall. */
  isImported?: boolean;
}

interface BatchConfirmSheetProps {
  device: TargetDevice;
  /** Every app of the device. */
  apps: ManagedApp[];
  draft: BatchDraft;
  onConfirm: (request: BatchRequest) => void;
  onCancel: () => void;
}

export function BatchConfirmSheet(props: BatchConfirmSheetProps): ReactElement {
  const { device, apps, draft, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const isLocked = useAreAppActionsLocked(device);
  const deviceCaption = useDeviceCaption(device);
  const [action, setAction] = useState(draft.action);
  const {
    selectedNames: acknowledgedNames,
    togglePackage,
    replaceSelection,
  } = usePackageSelection();

  const plan = planBatch(action, draft.packageNames, apps);
  const acknowledgedApps = plan.critical.filter((app) => acknowledgedNames.has(app.package));
  const includedApps = [...plan.ordinary, ...acknowledgedApps];
  const [firstApp] = includedApps;
  const count = includedApps.length;
  const leftOutCount = new Set(draft.packageNames).size - count;
  const leftOutText = leftOutCount > 0 && t('apps.batch.leftOut', { count: leftOutCount });

  function changeAction(nextAction: PackageAction): void {
    setAction(nextAction);
    replaceSelection([]);
  }

  return (
    <ConfirmSheet
      icon={ACTION_ICONS[action]}
      title={
        firstApp ? t(`apps.batch.titles.${action}`, { count }) : t('apps.batch.nothingToChange')
      }
      subtitle={[deviceCaption, leftOutText].filter(Boolean).join(' · ')}
      warning={isBulkSystemRemoval(action, includedApps) ? t('apps.batch.bulkWarning') : undefined}
      command={firstApp && buildPackageCommand(action, firstApp.package, device.shell.userId)}
      confirmLabel={t(`apps.actions.${action}`)}
      isDestructive={action === 'uninstall' || acknowledgedApps.length > 0}
      isConfirmDisabled={!firstApp || isLocked}
      onAnswer={(isConfirmed) =>
        isConfirmed ? onConfirm({ action, apps: includedApps, acknowledgedNames }) : onCancel()
      }
    >
      {isLocked && <LockedNotice message={t('apps.locked')} />}
      {draft.isImported && (
        <SegmentedControl<PackageAction>
          label={t('apps.batch.action')}
          options={IMPORT_ACTIONS.map((value) => ({ value, label: t(`apps.actions.${value}`) }))}
          selectedValue={action}
          onSelect={changeAction}
        />
      )}
      {action === 'uninstall' && !isRestoreSupported(device.shell.apiLevel) ? (
        <Notice tone="error" message={t('apps.batch.restoreUnavailable')} />
      ) : (
        <Text color="textSecondary">{t(`apps.batch.effects.${action}`)}</Text>
      )}
      <BatchPlanGroups
        action={action}
        plan={plan}
        acknowledgedNames={acknowledgedNames}
        onToggleCritical={togglePackage}
      />
      {count > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('apps.batch.commandHint')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
