import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { searchVariables, type Variable } from '@/domain/console/variableSearch';
import { useFeedback } from '@/hooks/useFeedback';
import { spacing } from '@/theme/spacing';

const ROWS_PER_SCREEN = 12;

interface VariableListProps {
  variables: Variable[];
  /** Shown above the search field. It gives way to the results during a search. */
  header?: ReactNode;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A searchable, virtualized list. A tap copies a variable. */
export function VariableList({
  variables,
  header,
  refreshControl,
}: VariableListProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useFeedback();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchVariables(variables, deferredQuery),
    [variables, deferredQuery],
  );

  function renderVariable({ item, index }: { item: Variable; index: number }): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
        <Row
          title={item.name}
          titleVariant="monoRow"
          subtitle={item.value || t('shellConsole.variables.emptyValue')}
          subtitleVariant="mono"
          accessibilityHint={t('shellConsole.variables.copyHint')}
          onPress={() => copyText(`${item.name}=${item.value}`)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={matches}
      keyExtractor={({ name }) => name}
      renderItem={renderVariable}
      ListHeaderComponent={
        <View style={styles.header}>
          {query === '' && header}
          <SearchField
            placeholder={t('shellConsole.variables.search')}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length > 0 && (
            <Section title={t('shellConsole.variables.count', { count: matches.length })} />
          )}
        </View>
      }
      ListEmptyComponent={
        variables.length === 0 ? (
          <EmptyState icon="code-braces" tone="neutral" title={t('shellConsole.variables.none')} />
        ) : (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t('shellConsole.variables.noMatches')}
            message={t('shellConsole.variables.noMatchesHint')}
          />
        )
      }
      refreshControl={refreshControl}
      initialNumToRender={ROWS_PER_SCREEN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
