import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { LockedNotice } from '@/components/ui/LockedNotice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { ManagedApp } from '@/domain/packages/managedApp';
import { useAreAppActionsLocked } from '@/hooks/useApps';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

import type { AppCriteria } from './AppFilterBar';
import { AppRow } from './AppRow';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 96;
const ROWS_PER_SCREEN = 12;
const RENDERED_SCREEN_COUNT = 7;

interface AppListProps {
  device: TargetDevice;
  /** The apps that match `criteria`. */
  apps: ManagedApp[];
  criteria: AppCriteria;
  selectedNames: ReadonlySet<string>;
  isSelecting: boolean;
  onToggle: (packageName: string) => void;
  onClearCriteria: () => void;
}

export function AppList(props: AppListProps): ReactElement {
  const { device, apps, criteria, selectedNames, isSelecting, onToggle, onClearCriteria } = props;
  const { t } = useTranslation();
  const isLocked = useAreAppActionsLocked(device);
  const listRef = useRef<FlatList<ManagedApp>>(null);
  const isSearching = criteria.searchText !== '';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <FlatList
      ref={listRef}
      data={apps}
      keyExtractor={(app) => app.package}
      renderItem={({ item }) => (
        <AppRow
          device={device}
          app={item}
          showsInstallType={criteria.filter === 'all' || criteria.filter === 'disabled'}
          isSelected={selectedNames.has(item.package)}
          isSelecting={isSelecting}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={
        isLocked ? (
          <View style={styles.notice}>
            <LockedNotice message={t('apps.locked')} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={isSearching ? 'text-search' : 'view-grid-outline'}
          tone="neutral"
          title={t(isSearching ? 'apps.noResults' : 'apps.emptyFilter')}
          message={t(isSearching ? 'apps.noResultsHint' : 'apps.emptyFilterHint')}
          action={{ label: t('apps.showAllApps'), onPress: onClearCriteria }}
        />
      }
      refreshControl={<PullToRefresh />}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
