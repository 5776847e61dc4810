import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordDetails } from '@/components/history/RecordDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { formatRecordText } from '@/domain/history/recordText';
import { useFeedback } from '@/hooks/useFeedback';
import { useHistoryDeletion, useHistoryRecord } from '@/hooks/useHistory';

export default function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHistoryRecord(useLocalSearchParams<{ id: string }>().id);
  const { deleteRecord } = useHistoryDeletion();
  const { copyText } = useFeedback();
  const record = query.data;
  const actions = record && (
    <>
      <IconButton
        icon="content-copy"
        label={t('common.copy')}
        onPress={() => copyText(formatRecordText(record))}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={async () => {
          if (await deleteRecord(record)) navigateBack();
        }}
      />
    </>
  );
  return (
    <Screen title={t('history.entry')} actions={actions}>
      <ScrollBody>
        <QueryContent query={query}>
          {(data) =>
            data ? (
              <RecordDetails record={data} />
            ) : (
              <EmptyState
                icon="history"
                tone="neutral"
                title={t('history.entryMissing')}
                action={{ label: t('common.back'), onPress: navigateBack }}
              />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
