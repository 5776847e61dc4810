import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CommandRecord } from '@/domain/history/commandRecord';
import type { HistoryFilter } from '@/domain/history/historyFilter';
import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';

function useHistoryQuery<Data>(queryKey: unknown[], readData: () => Data): UseQueryResult<Data> {
  const { revision } = useStore(useServices().historyStore);
  return useQuery({
    queryKey: ['history', revision, ...queryKey],
    queryFn: readData,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useHistoryRecords(
  filter: HistoryFilter,
  maxRecordCount: number,
): UseQueryResult<CommandRecord[]> {
  const { historyStore } = useServices();
  return useHistoryQuery([filter, maxRecordCount], () =>
    historyStore.listRecords(filter, maxRecordCount),
  );
}

export function useHistoryRecord(id: string): UseQueryResult<CommandRecord | null> {
  const { historyStore } = useServices();
  return useHistoryQuery([id], () => historyStore.getRecord(id));
}

export function useRecordCount(): number {
  return useStore(useServices().historyStore, ({ recordCount }) => recordCount);
}

interface HistoryDeletion {
  /** Resolves false when the user cancels. */
  deleteRecord: (record: CommandRecord) => Promise<boolean>;
  deleteAllRecords: () => Promise<void>;
}

export function useHistoryDeletion(): HistoryDeletion {
  const { t } = useTranslation();
  const { historyStore } = useServices();
  const { requestConfirmation, requestOptionalConfirmation, showSnackbar } = useFeedback();
  const deletion = {
    icon: 'trash-can-outline',
    subtitle: t('history.deleteSubtitle'),
    isDestructive: true,
  } as const;

  return {
    async deleteRecord({ id, command }) {
      const isConfirmed = await requestOptionalConfirmation({
        ...deletion,
        title: t('history.deleteTitle'),
        command,
        confirmLabel: t('common.delete'),
      });
      if (!isConfirmed) return false;
      historyStore.deleteRecord(id);
      showSnackbar(t('history.deleted'));
      return true;
    },
    async deleteAllRecords() {
      const isConfirmed = await requestConfirmation({
        ...deletion,
        title: t('history.clearTitle'),
        message: t('history.clearMessage', { count: historyStore.getState().recordCount }),
        confirmLabel: t('history.clearConfirm'),
      });
      if (!isConfirmed) return;
      historyStore.deleteAllRecords();
      showSnackbar(t('history.cleared'));
    },
  };
}
