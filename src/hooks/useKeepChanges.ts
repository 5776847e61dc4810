import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PendingDisplayChange } from '@/domain/display/pendingDisplayChange';
import type { OperationError } from '@/domain/failures/operationError';
import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';
import { useOperation, type Operation } from './useOperation';

interface KeepChanges {
  change: PendingDisplayChange | null;
  revertError: OperationError | null;
  keep: Operation<void>;
  revert: Operation<void>;
  abandonChange: () => void;
}

/** Mount once: it also reports the end of a change in the snackbar. */
export function useKeepChanges(): KeepChanges {
  const { t } = useTranslation();
  const { displayChangeService, pendingDisplayStore } = useServices();
  const { outcomeStore } = displayChangeService;
  const { outcome } = useStore(outcomeStore);
  const { showSnackbar } = useFeedback();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!outcome || outcome.kind === 'revertFailed') return;
    outcomeStore.setState({ outcome: null });
    showSnackbar(t(`keepChanges.${outcome.kind}`));
    void queryClient.invalidateQueries();
  }, [outcome, outcomeStore, queryClient, showSnackbar, t]);

  return {
    change: useStore(pendingDisplayStore).change,
    revertError: outcome?.kind === 'revertFailed' ? outcome.error : null,
    keep: useOperation({
      runOperation: () => displayChangeService.keepDisplayChange(),
      describeFailure: () => ({ title: t('keepChanges.keepFailed') }),
    }),
    revert: useOperation({
      runOperation: () => displayChangeService.revertDisplayChange(),
      describeFailure: () => ({ title: t('keepChanges.revertFailed') }),
    }),
    abandonChange: displayChangeService.abandonDisplayChange,
  };
}
