import { useTranslation } from 'react-i18next';

import { buildPackageCommand } from '@/domain/commands/packageCommands';
import type { OperationError } from '@/domain/failures/operationError';
import type { DebloatRecord } from '@/domain/packages/debloatRecord';
import type { ManagedApp } from '@/domain/packages/managedApp';
import {
  isRemovalAction,
  type PackageAction,
  type RemovalAction,
} from '@/domain/packages/packageState';
import { getAlternativeAction, getUninstallEffect } from '@/domain/packages/removal';
import type { Failure } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';
import { ACTION_ICONS } from '@/theme/packageActionIcons';

import { useDeviceCaption, useProtectionText } from './useApps';
import { useFeedback } from './useFeedback';
import { useOperation, type Operation } from './useOperation';

interface PackageChange {
  action: PackageAction;
  app: ManagedApp;
  isCriticalAcknowledged: boolean;
}

interface PackageChangeActions {
  /** Asks first where the action and the settings require it. */
  requestChange: (action: PackageAction, app: ManagedApp) => Promise<void>;
  isPending: boolean;
  pendingAction: PackageAction | undefined;
}

/** Disable, enable, uninstall and restore of one app, with their confirmations and failures. */
export function usePackageChange(device: TargetDevice): PackageChangeActions {
  const { t } = useTranslation();
  const { packageService } = useServices();
  const { requestConfirmation, requestOptionalConfirmation, showSnackbar } = useFeedback();
  const deviceCaption = useDeviceCaption(device);
  const getProtectionText = useProtectionText();
  const { apiLevel, userId } = device.shell;

  const undo = useOperation({
    device,
    runOperation: ({ app, isCriticalAcknowledged }: PackageChange, target) =>
      packageService.setPackageState(target, app.state, {
        packageName: app.package,
        isCriticalAcknowledged,
      }),
    describeFailure: ({ app }) => ({
      title: t('common.notUndone'),
      subtitle: deviceCaption ?? app.label,
    }),
    onSuccess: () => showSnackbar(t('common.undone')),
  });

  function describeFailure(
    { action, app }: PackageChange,
    { reason }: OperationError,
  ): Omit<Failure, 'error'> {
    const title = t(`apps.change.failed.${action}`);
    const blockText =
      reason === 'packageBlocked' && app.protection && getProtectionText(app.protection);
    const subtitle = [deviceCaption, blockText || app.label].filter(Boolean).join(' · ');
    const alternative = getAlternativeAction(action, reason, app.state);
    if (!alternative) return { title, subtitle };
    const label = t(`apps.alternatives.${alternative}`);
    return {
      title,
      subtitle,
      actions: [{ label, onPress: () => requestChange(alternative, app) }],
    };
  }

  function reportSuccess(change: PackageChange): void {
    const { action, app } = change;
    const isUndoable =
      action === 'disable' ||
      (action === 'uninstall' && getUninstallEffect(app, apiLevel) === 'restorable');
    const undoAction = { label: t('common.undo'), onPress: () => undo.startOperation(change) };
    showSnackbar(
      t(`apps.change.succeeded.${action}`, { name: app.label }),
      isUndoable ? undoAction : undefined,
    );
  }

  const operation = useOperation({
    device,
    runOperation: ({ action, app, isCriticalAcknowledged }: PackageChange, target) =>
      packageService.changePackage(target, action, {
        packageName: app.package,
        isCriticalAcknowledged,
      }),
    describeFailure,
    onSuccess: (_result, change) => reportSuccess(change),
  });

  function confirmRemoval(action: RemovalAction, app: ManagedApp): Promise<boolean> {
    const effect = action === 'disable' ? action : getUninstallEffect(app, apiLevel);
    const isOptional = !app.protection && (effect === 'disable' || effect === 'restorable');
    return (isOptional ? requestOptionalConfirmation : requestConfirmation)({
      icon: ACTION_ICONS[action],
      title: t(`apps.change.titles.${action}`, { name: app.label }),
      subtitle: deviceCaption,
      message: t(`apps.change.effects.${effect}`),
      warning: app.protection && getProtectionText(app.protection),
      command: buildPackageCommand(action, app.package, userId),
      confirmLabel: t(`apps.actions.${action}`),
      isDestructive: action === 'uninstall' || app.protection !== undefined,
    });
  }

  async function requestChange(action: PackageAction, app: ManagedApp): Promise<void> {
    const level = app.protection?.level;
    // The service refuses a blocked package, so there is nothing to confirm.
    const needsConfirmation = isRemovalAction(action) && level !== 'blocked';
    if (needsConfirmation && !(await confirmRemoval(action, app))) return;
    operation.startOperation({ action, app, isCriticalAcknowledged: level === 'critical' });
  }

  return {
    requestChange,
    isPending: operation.isPending || undo.isPending,
    pendingAction: operation.pendingInput?.action,
  };
}

/** Brings the app of a record back to the enabled state. */
export function useRecordRestore(device: TargetDevice): Operation<DebloatRecord> {
  const { t } = useTranslation();
  const { packageService } = useServices();
  const { showSnackbar } = useFeedback();
  const deviceCaption = useDeviceCaption(device);
  return useOperation({
    device,
    runOperation: (record: DebloatRecord, target) =>
      packageService.setPackageState(target, 'enabled', { packageName: record.package }),
    describeFailure: ({ label }) => ({
      title: t('apps.change.failed.restore'),
      subtitle: deviceCaption ?? label,
    }),
    onSuccess: (_result, { label }) =>
      showSnackbar(t('apps.change.succeeded.restore', { name: label })),
  });
}
