import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '@/components/history/HistoryList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useHistoryDeletion, useRecordCount } from '@/hooks/useHistory';
import { useSettings } from '@/hooks/useSettings';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ historyLimit }] = useSettings();
  const recordCount = useRecordCount();
  const { deleteAllRecords } = useHistoryDeletion();
  return (
    <Screen
      variant="tab"
      title={t('tabs.history')}
      subtitle={t('history.count', { recordCount, historyLimit })}
      actions={
        recordCount > 0 && (
          <IconButton
            variant="round"
            icon="trash-can-outline"
            label={t('history.clear')}
            onPress={deleteAllRecords}
          />
        )
      }
    >
      {recordCount > 0 ? (
        <HistoryList />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="history"
            title={t('history.empty')}
            message={t('history.emptyHint')}
            action={{ label: t('history.openTools'), onPress: () => router.navigate('/') }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
