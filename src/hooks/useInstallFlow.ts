import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OperationError } from '@/domain/failures/operationError';
import { findRetryOption, type InstallOptions } from '@/domain/install/installOptions';
import type { LocalFile } from '@/ports/fileAccess';
import { useFeedbackStore, type FeedbackAction } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { InstallPlan, InstallRequest } from '@/services/install/installPlan';
import type { InstallProgress } from '@/services/install/installRun';
import { isThisPhone, type TargetDevice } from '@/services/targetDevice';

import { useAreAppActionsLocked } from './useApps';
import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';

export type InstallStep =
  | { phase: 'inspecting'; file: LocalFile }
  | { phase: 'confirming'; plan: InstallPlan }
  | (InstallProgress & { plan: InstallPlan });

export interface InstallFlow {
  device: TargetDevice;
  /** The sheet that `InstallSheets` shows. */
  step: InstallStep | null;
  isLocked: boolean;
  isBusy: boolean;
  /** Opens the file picker, or Access while `isLocked`. */
  startInstall: () => void;
  confirmInstall: (request: InstallRequest) => void;
  cancelInstall: () => void;
}

/** Selects the variant of a text that names a second phone. */
export function getDeviceTextOptions(device: TargetDevice): {
  context?: 'secondPhone';
  device: string;
} {
  return { context: isThisPhone(device.shell) ? undefined : 'secondPhone', device: device.name };
}

/** An upload reports every chunk, and the sheet shows whole percents. */
function isSameProgress(step: InstallStep | null, progress: InstallProgress): boolean {
  if (step?.phase !== 'uploading' || progress.phase !== 'uploading') return false;
  return progress.sentBytes - step.sentBytes < progress.totalBytes / 100;
}

/** The steps from the file picker to the result. Render `<InstallSheets flow>` beside the control. */
export function useInstallFlow(device: TargetDevice): InstallFlow {
  const { t } = useTranslation();
  const { installService } = useServices();
  const { showSnackbar } = useFeedback();
  const isFailureShown = useStore(useFeedbackStore(), ({ failure }) => failure !== null);
  const isLocked = useAreAppActionsLocked(device);
  const [step, setStep] = useState<InstallStep | null>(null);
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  const abortController = useRef<AbortController | null>(null);

  function createAbortSignal(): AbortSignal {
    abortController.current = new AbortController();
    return abortController.current.signal;
  }

  const inspection = useOperation({
    device,
    async runOperation(file: LocalFile, target) {
      const signal = createAbortSignal();
      setStep({ phase: 'inspecting', file });
      const plan = await installService.inspectFile(target, file).finally(() => {
        setStep(null);
        if (signal.aborted) throw new OperationError('cancelled');
      });
      setStep({ phase: 'confirming', plan });
    },
    describeFailure: (file) => ({ title: t('install.failed'), subtitle: file.name }),
  });

  const picking = useOperation({
    device,
    async runOperation() {
      const file = await installService.pickFile();
      setPickedFile(file);
      inspection.startOperation(file);
    },
    describeFailure: () => ({ title: t('install.failed') }),
  });

  function listRetryActions(request: InstallRequest, error: OperationError): FeedbackAction[] {
    const option = findRetryOption(error.reason, request.options, device.shell.apiLevel);
    if (option === null) return [];
    const options: InstallOptions = { ...request.options, [option]: true };
    const onPress = (): void => installation.startOperation({ ...request, options });
    return [{ label: t(`install.retryWith.${option}`), onPress }];
  }

  const installation = useOperation({
    device,
    runOperation: (request: InstallRequest, target) =>
      installService
        .installApp(target, request, {
          signal: createAbortSignal(),
          onProgress: (progress) =>
            setStep((current) =>
              isSameProgress(current, progress) ? current : { ...progress, plan: request.plan },
            ),
        })
        .finally(() => setStep(null)),
    describeFailure: (request, error) => ({
      title: t('install.failed'),
      subtitle: t('install.subject', {
        ...getDeviceTextOptions(device),
        name: request.plan.app.label,
      }),
      actions: listRetryActions(request, error),
    }),
    onSuccess: (_, { plan }) =>
      showSnackbar(
        t('install.installed', {
          ...getDeviceTextOptions(device),
          app: plan.app.label,
        }),
      ),
  });

  // A failure sheet can start a retry, so the picked copy stays until that sheet closes.
  const isBusy = picking.isPending || inspection.isPending || installation.isPending;
  const isFileInUse = isBusy || step !== null || isFailureShown;
  useEffect(() => {
    if (pickedFile && isFileInUse) return () => installService.discardFile(pickedFile);
  }, [installService, pickedFile, isFileInUse]);

  // This phone is cleaned up at launch. A second phone is reachable only while it has a screen.
  useEffect(() => {
    if (!isThisPhone(device.shell)) void installService.cleanUpDevice(device.shell);
  }, [installService, device.shell]);

  return {
    device,
    step,
    isLocked,
    isBusy,
    startInstall: () => (isLocked ? router.navigate('/access') : picking.startOperation()),
    confirmInstall: installation.startOperation,
    cancelInstall() {
      abortController.current?.abort();
      if (step?.phase !== 'uploading') setStep(null);
    },
  };
}
