import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  isUndoneByUninstall,
  orderForUndo,
  type Change,
  type PackageChange,
} from '@/domain/changes/change';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { useServices } from '@/providers/ServicesProvider';
import type { ChangeReport } from '@/services/changes/changeService';
import type { TargetDevice } from '@/services/targetDevice';

import { useDeviceCaption } from './useApps';
import { useChangeText } from './useChangeText';
import { useDeviceQuery } from './useDeviceQuery';
import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';
import { useStepRun, type StepRunControls } from './useStepRun';

export function useChangeReport(device: TargetDevice): UseQueryResult<ChangeReport> {
  const { changeService } = useServices();
  return useDeviceQuery(device, {
    queryKey: ['changes'],
    queryFn: () => changeService.readChanges(device),
  });
}

export interface ChangeActions {
  undoChange: (change: Change) => Promise<void>;
  undoAllChanges: (changes: Change[]) => Promise<void>;
  dismissChange: (change: PackageChange) => void;
  pendingChangeId: string | undefined;
  undoAllRun: StepRunControls;
}

export function useChangeActions(device: TargetDevice): ChangeActions {
  const { t } = useTranslation();
  const { changeService } = useServices();
  const queryClient = useQueryClient();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { getChangeTitle } = useChangeText();
  const deviceCaption = useDeviceCaption(device);
  const undoAllRun = useStepRun(device, 'undo');
  const undo = useOperation({
    device,
    runOperation: (change: Change, target) => changeService.undoChange(target, change),
    describeFailure: (change) => ({
      title: t('common.notUndone'),
      subtitle: deviceCaption ?? getChangeTitle(change),
    }),
    onSuccess(_result, { kind }) {
      // The "Keep changes?" dialog reports a display change.
      if (kind !== 'display') showSnackbar(t('common.undone'));
    },
  });

  function describeDataLoss(changes: Change[]): string | undefined {
    const names = changes.filter(isUndoneByUninstall).map(getChangeTitle).join(', ');
    return names ? t('changes.uninstallWarning', { names }) : undefined;
  }

  return {
    undoAllRun,
    pendingChangeId: undo.pendingInput?.id,
    async undoChange(change) {
      const warning = describeDataLoss([change]);
      const isConfirmed =
        !warning ||
        (await requestConfirmation({
          icon: 'undo',
          title: t('changes.undoTitle'),
          subtitle: deviceCaption,
          warning,
          confirmLabel: t('common.undo'),
          isDestructive: true,
        }));
      if (isConfirmed) undo.startOperation(change);
    },
    async undoAllChanges(changes) {
      const orderedChanges = orderForUndo(changes);
      const isConfirmed = await requestConfirmation({
        icon: 'backup-restore',
        title: t('changes.undoAllTitle', { count: orderedChanges.length }),
        subtitle: deviceCaption,
        message: t('changes.undoAllMessage'),
        warning: describeDataLoss(orderedChanges),
        confirmLabel: t('changes.undoAll'),
      });
      if (!isConfirmed) return;
      await undoAllRun.startRun(
        orderedChanges.map((change) => ({
          title: getChangeTitle(change),
          async runStep() {
            await changeService.undoChange(device, change);
            if (change.kind === 'display') await changeService.verifyDisplayUndo(device);
          },
        })),
      );
    },
    dismissChange(change) {
      changeService.dismissChange(device, change);
      void queryClient.invalidateQueries();
    },
  };
}

/** Marks the records of an app that came back as restored. The app's state stays as it is. */
export function useReturnedAppDismissal(device: TargetDevice): (app: ManagedApp) => void {
  const { packageService } = useServices();
  const queryClient = useQueryClient();
  return (app) => {
    packageService.markRestored(device, app);
    void queryClient.invalidateQueries();
  };
}
