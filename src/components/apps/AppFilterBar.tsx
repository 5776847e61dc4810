import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, PillRow } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { APP_FILTERS, type AppFilter } from '@/domain/packages/managedApp';
import { spacing } from '@/theme/spacing';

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
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('apps.search')}
          value={criteria.searchText}
          onChangeText={(searchText) => onChange({ ...criteria, searchText })}
        />
      </View>
      <PillRow>
        {APP_FILTERS.map((filter) => (
          <Pill
            key={filter}
            label={t(`apps.filters.${filter}`)}
            isSelected={criteria.filter === filter}
            onPress={() => onChange({ ...criteria, filter })}
          />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingVertical: spacing.xs },
  search: { paddingHorizontal: spacing.lg },
});
