import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { canRetryWithRoot } from '@/domain/access/privilegeState';
import { findRestrictingVendor } from '@/domain/access/restrictingVendor';
import { isAccessFailure, isFixedByRoot } from '@/domain/failures/failureReason';
import { toOperationError, type OperationError } from '@/domain/failures/operationError';
import type { Failure, FeedbackAction } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/ServicesProvider';
import { isThisPhone, type TargetDevice } from '@/services/targetDevice';

import { useFeedback } from './useFeedback';
import { useSystemLauncher } from './useSystemLauncher';

interface OperationOptions<Input, Result> {
  /** This phone by default. */
  device?: TargetDevice;
  /** Must act on the `device` argument, which "Retry with root" replaces. */
  runOperation: (input: Input, device: TargetDevice) => Promise<Result>;
  /** The heading of the failure sheet, and the feature's own next steps. */
  describeFailure: (input: Input, error: OperationError) => Omit<Failure, 'error'>;
  /** Runs after the focused screen has read its state again. */
  onSuccess?: (result: Result, input: Input) => void;
  /** Runs last, after success and after failure. */
  onSettled?: () => void;
}

export interface Operation<Input> {
  /** Does nothing while the operation is pending. */
  startOperation: (input: Input) => void;
  isPending: boolean;
  /** The input of the pending run. */
  pendingInput: Input | undefined;
}

/** A change that the user starts: one run at a time, a refresh afterwards, and a failure sheet. */
export function useOperation<Input = void, Result = void>(
  options: OperationOptions<Input, Result>,
): Operation<Input> {
  const { t } = useTranslation();
  const { ports, privilegeStore, thisPhone, thisPhoneAsRoot } = useServices();
  const { showFailure } = useFeedback();
  const { openDeveloperOptions } = useSystemLauncher();
  const queryClient = useQueryClient();
  // `isPending` changes one render late, which a double tap can beat.
  const isRunning = useRef(false);

  function listAccessActions(
    error: OperationError,
    input: Input,
    device: TargetDevice,
  ): FeedbackAction[] {
    if (!isThisPhone(device.shell)) return [];
    const canUseRoot = device !== thisPhoneAsRoot && canRetryWithRoot(privilegeStore.getState());
    if (canUseRoot && isFixedByRoot(error.reason)) {
      return [
        { label: t('common.retryWithRoot'), onPress: () => startOnDevice(input, thisPhoneAsRoot) },
      ];
    }
    if (error.reason === 'vendorRestriction' || error.reason === 'installUserRestricted') {
      return [{ label: t('common.openDeveloperOptions'), onPress: openDeveloperOptions }];
    }
    if (isAccessFailure(error.reason)) {
      return [{ label: t('common.setUpAccess'), onPress: () => router.navigate('/access') }];
    }
    return [];
  }

  function findVendorNextStep(error: OperationError, device: TargetDevice): string | undefined {
    if (error.reason !== 'vendorRestriction' || !isThisPhone(device.shell)) return undefined;
    const vendor = findRestrictingVendor(ports.deviceInfo.getDeviceInfo().manufacturer);
    return vendor && t(`access.vendorOptions.${vendor}`);
  }

  const mutation = useMutation({
    mutationFn: ({ input, device }: { input: Input; device: TargetDevice }) =>
      options.runOperation(input, device),
    async onSuccess(result, { input }) {
      await queryClient.invalidateQueries();
      isRunning.current = false;
      options.onSuccess?.(result, input);
    },
    onError(thrownError, { input, device }) {
      void queryClient.invalidateQueries();
      isRunning.current = false;
      const error = toOperationError(thrownError);
      if (error.reason === 'cancelled') return;
      const { actions = [], ...heading } = options.describeFailure(input, error);
      showFailure({
        nextStep: findVendorNextStep(error, device),
        ...heading,
        error,
        actions: [...listAccessActions(error, input, device), ...actions],
      });
    },
    onSettled: options.onSettled,
  });

  function startOnDevice(input: Input, device: TargetDevice): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate({ input, device });
  }

  return {
    startOperation: (input) => startOnDevice(input, options.device ?? thisPhone),
    isPending: mutation.isPending,
    pendingInput: mutation.isPending ? mutation.variables.input : undefined,
  };
}
