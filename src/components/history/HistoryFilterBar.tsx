import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/ui/FilterBar';
import { Pill } from '@/components/ui/Pills';
import type { HistoryFilter } from '@/domain/history/historyFilter';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

/** A target pill and a status pill combine. Pressing a selected pill clears it. */
export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterBar
      placeholder={t('history.search')}
      value={filter.text}
      onChangeText={(text) => onChange({ ...filter, text })}
    >
      <Pill
        label={t('common.all')}
        isSelected={filter.target === 'all' && filter.status === 'all'}
        onPress={() => onChange({ ...filter, target: 'all', status: 'all' })}
      />
      {(['local', 'otg'] as const).map((target) => (
        <Pill
          key={target}
          label={t(target === 'local' ? 'common.thisPhone' : 'tabs.otg')}
          isSelected={filter.target === target}
          onPress={() => onChange({ ...filter, target: filter.target === target ? 'all' : target })}
        />
      ))}
      {(['failed', 'timeout', 'ok', 'running'] as const).map((status) => (
        <Pill
          key={status}
          label={t(`history.statuses.${status}`)}
          isSelected={filter.status === status}
          onPress={() => onChange({ ...filter, status: filter.status === status ? 'all' : status })}
        />
      ))}
    </FilterBar>
  );
}
