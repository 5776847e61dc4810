import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EMPTY_HISTORY_FILTER } from '@/domain/history/historyFilter';
import { useHistoryRecords } from '@/hooks/useHistory';
import { useFormatters } from '@/providers/LanguageProvider';

import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryRow } from './HistoryRow';

const PAGE_SIZE = 100;

export function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const [maxRecordCount, setMaxRecordCount] = useState(PAGE_SIZE);
  const query = useHistoryRecords(filter, maxRecordCount);
  return (
    <>
      <HistoryFilterBar filter={filter} onChange={setFilter} />
      {query.isSuccess ? (
        <GroupedList
          items={query.data}
          getGroupTitle={(record) => formatDay(record.startedAt)}
          renderRow={(record) => <HistoryRow record={record} />}
          onEndReached={() => setMaxRecordCount(query.data.length + PAGE_SIZE)}
          emptyState={
            <EmptyState
              icon="text-search"
              tone="neutral"
              title={t('history.noResults')}
              message={t('history.noResultsHint')}
              action={{
                label: t('common.clearFilters'),
                onPress: () => setFilter(EMPTY_HISTORY_FILTER),
              }}
            />
          }
        />
      ) : (
        <ScrollBody>
          <QueryContent query={query} skeletonRowCount={6} />
        </ScrollBody>
      )}
    </>
  );
}
