import { useTranslation } from 'react-i18next';

import { OperationError } from '@/domain/failures/operationError';
import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';

interface SystemLauncherActions {
  openDeveloperOptions: () => void;
  openShizuku: () => void;
  openAppInfo: (packageName: string) => void;
}

export function useSystemLauncher(): SystemLauncherActions {
  const { t } = useTranslation();
  const { systemLauncher } = useServices().ports;
  const { showFailure } = useFeedback();

  function reportFailure(cause: unknown): void {
    const error = new OperationError('launchFailed', { output: String(cause) });
    showFailure({ title: t('common.notOpened'), error });
  }

  return {
    openDeveloperOptions: () => void systemLauncher.openDeveloperOptions().catch(reportFailure),
    openShizuku: () => void systemLauncher.openShizuku().catch(reportFailure),
    openAppInfo: (packageName) => void systemLauncher.openAppInfo(packageName).catch(reportFailure),
  };
}
