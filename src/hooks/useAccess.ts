import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';
import { useOperation, type Operation } from './useOperation';

export function useShizukuPermissionRequest(): Operation<void> {
  const { t } = useTranslation();
  const { privilegeService } = useServices();
  return useOperation({
    runOperation: () => privilegeService.requestShizukuPermission(),
    describeFailure: () => ({ title: t('access.shizuku.requestFailed') }),
  });
}

export function useRootCheck(): Operation<void> & { cancelCheck: () => void } {
  const { t } = useTranslation();
  const { privilegeService } = useServices();
  const { showSnackbar } = useFeedback();
  const abortController = useRef<AbortController>(null);
  const operation = useOperation({
    runOperation() {
      abortController.current = new AbortController();
      return privilegeService.checkRoot(abortController.current.signal);
    },
    describeFailure: () => ({ title: t('access.root.unavailable') }),
    onSuccess: () => showSnackbar(t('access.root.confirmed')),
  });
  return { ...operation, cancelCheck: () => abortController.current?.abort() };
}

export function useSecureSettingsGrant(): Operation<void> {
  const { t } = useTranslation();
  const { privilegeService } = useServices();
  const { showSnackbar } = useFeedback();
  return useOperation({
    runOperation: (_, { shell }) => privilegeService.grantSecureSettings(shell),
    describeFailure: () => ({ title: t('access.secureSettings.grantFailed') }),
    onSuccess: () => showSnackbar(t('access.secureSettings.grantSucceeded')),
  });
}
