import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/ui/FilterBar';
import { Pill } from '@/components/ui/Pills';
import { APP_FILTERS, type AppFilter } from '@/domain/packages/managedApp';

export interface AppCriteria {
  filter: AppFilter;
  searchText: string;
}

export const EMPTY_APP_CRITERIA: AppCriteria = { filter: 'all', searchText: '' };

interface AppFilterBarProps {
  criteria: AppCriteria;
  onChange: (criteria: AppCriteria) => void;
}

export function AppFilterBar({ criteria, onChange }: AppFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterBar
      placeholder={t('apps.search')}
      value={criteria.searchText}
      onChangeText={(searchText) => onChange({ ...criteria, searchText })}
    >
      {APP_FILTERS.map((filter) => (
        <Pill
          key={filter}
          label={t(`apps.filters.${filter}`)}
          isSelected={criteria.filter === filter}
          onPress={() => onChange({ ...criteria, filter })}
        />
      ))}
    </FilterBar>
  );
}
