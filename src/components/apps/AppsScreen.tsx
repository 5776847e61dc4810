import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstallButton } from '@/components/install/InstallButton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { filterApps } from '@/domain/packages/managedApp';
import { useApps, useAreAppActionsLocked } from '@/hooks/useApps';
import { usePackageLists } from '@/hooks/usePackageLists';
import { useScreenSelection } from '@/hooks/usePackageSelection';
import { isThisPhone, type TargetDevice } from '@/services/targetDevice';

import { AppFilterBar, EMPTY_APP_CRITERIA } from './AppFilterBar';
import { AppList } from './AppList';
import { AppsMenu } from './AppsMenu';
import type { BatchDraft } from './BatchConfirmSheet';
import { BatchFlow } from './BatchFlow';
import { SelectionActions } from './SelectionActions';

/** A tab for this phone, and a stack screen for a second phone. */
export function AppsScreen({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const query = useApps(device);
  const isLocked = useAreAppActionsLocked(device);
  const { selectedNames, selectedApps, togglePackage, replaceSelection } = useScreenSelection(
    query.data,
  );
  const [criteria, setCriteria] = useState(EMPTY_APP_CRITERIA);
  const [draft, setDraft] = useState<BatchDraft | null>(null);
  const listActions = usePackageLists(device, {
    onImport(packageNames) {
      replaceSelection(packageNames);
      setDraft({ action: 'disable', packageNames, isImported: true });
    },
  });

  const apps = useMemo(() => query.data ?? [], [query.data]);
  const shownApps = useMemo(
    () => filterApps(apps, criteria.filter, criteria.searchText),
    [apps, criteria],
  );
  const isSelecting = selectedApps.length > 0;
  const isLocal = isThisPhone(device.shell);

  function describeCount(): string | undefined {
    if (!query.isSuccess) return undefined;
    if (isSelecting) return t('apps.selectedCount', { count: selectedApps.length });
    if (shownApps.length === apps.length) return t('apps.count', { count: apps.length });
    return t('apps.matchCount', { matchCount: shownApps.length, count: apps.length });
  }

  const headerActions = (
    <>
      <IconButton
        variant="round"
        icon="select-all"
        label={t('apps.selectAll')}
        disabled={!query.isSuccess || shownApps.length === 0}
        onPress={() => replaceSelection([...selectedNames, ...shownApps.map((app) => app.package)])}
      />
      {isSelecting ? (
        <IconButton
          variant="round"
          icon="close"
          label={t('apps.clearSelection')}
          onPress={() => replaceSelection([])}
        />
      ) : (
        <AppsMenu device={device} listActions={listActions} />
      )}
    </>
  );

  return (
    <Screen
      variant={isLocal ? 'tab' : 'stack'}
      title={t('tabs.apps')}
      subtitle={[!isLocal && device.name, describeCount()].filter(Boolean).join(' · ')}
      actions={headerActions}
      floatingAction={!isSelecting && <InstallButton device={device} />}
      footer={
        isSelecting && (
          <SelectionActions
            apps={selectedApps}
            disabled={isLocked}
            onPress={(action) =>
              setDraft({ action, packageNames: selectedApps.map((app) => app.package) })
            }
          />
        )
      }
    >
      <AppFilterBar criteria={criteria} onChange={setCriteria} />
      <BatchFlow
        device={device}
        apps={query.data}
        draft={draft}
        onDraftChange={setDraft}
        onStart={() => replaceSelection([])}
      />
      {query.isSuccess ? (
        <AppList
          device={device}
          apps={shownApps}
          criteria={criteria}
          selectedNames={selectedNames}
          isSelecting={isSelecting}
          onToggle={togglePackage}
          onClearCriteria={() => setCriteria(EMPTY_APP_CRITERIA)}
        />
      ) : (
        <ScrollBody isRefreshable>
          <QueryContent query={query} skeletonRowCount={5} />
        </ScrollBody>
      )}
    </Screen>
  );
}
