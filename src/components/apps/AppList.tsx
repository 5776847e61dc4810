import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

interface AppListProps {
  device: TargetDevice;
  /** The apps that match `criteria`. */
  apps: ManagedApp[];
  criteria: AppCriteria;
  selectedNames: ReadonlySet<string>;
  onToggle: (packageName: string) => void;
  onClearCriteria: () => void;
}

export function AppList(props: AppListProps): ReactElement {
  const { device, apps, criteria, selectedNames, onToggle, onClearCriteria } = props;
  const { t } = useTranslation();
  const isLocked = useAreAppActionsLocked(device);
  const listRef = useRef<FlashListRef<ManagedApp>>(null);
  const isSearching = criteria.searchText !== '';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={apps}
      keyExtractor={(app) => app.package}
      renderItem={({ item }) => (
        <AppRow
          device={device}
          app={item}
          showsInstallType={criteria.filter === 'all' || criteria.filter === 'disabled'}
          isSelected={selectedNames.has(item.package)}
          isSelecting={selectedNames.size > 0}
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
      maintainVisibleContentPosition={{ disabled: true }}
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
