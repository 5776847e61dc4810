import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { parseImportedPackageNames } from '@/domain/packageLists/importedList';
import { useServices } from '@/providers/ServicesProvider';
import type { TargetDevice } from '@/services/targetDevice';
import type { IconName } from '@/theme/iconName';

import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';

/** An entry of an `ActionSheet`. */
export interface PackageListAction {
  label: string;
  description: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}

interface PackageListOptions {
  /** Receives at least one name. The names may be absent from the device, blocked or critical. */
  onImport: (packageNames: string[]) => void;
}

/** Returns the menu actions: paste a list, import a file, copy the list and save the list. */
export function usePackageLists(
  device: TargetDevice,
  { onImport }: PackageListOptions,
): PackageListAction[] {
  const { t } = useTranslation();
  const { packageListService } = useServices();
  const { showSnackbar } = useFeedback();

  const actions = {
    paste: {
      icon: 'content-paste',
      runAction: async () => onImport(parseImportedPackageNames(await getStringAsync())),
    },
    importFile: {
      icon: 'file-import-outline',
      runAction: async () => onImport(await packageListService.importListFile()),
    },
    copy: {
      icon: 'content-copy',
      async runAction() {
        const { text, packageCount } = await packageListService.exportList(device.catalog);
        await setStringAsync(text);
        showSnackbar(t('packageLists.copied', { count: packageCount }));
      },
    },
    save: {
      icon: 'file-export-outline',
      async runAction() {
        const { packageCount } = await packageListService.saveListFile(device.catalog);
        showSnackbar(t('packageLists.saved', { count: packageCount }));
      },
    },
  } satisfies Record<string, { icon: IconName; runAction: () => Promise<void> }>;
  type ActionName = keyof typeof actions;

  const { startOperation, isPending } = useOperation({
    device,
    runOperation: (name: ActionName) => actions[name].runAction(),
    describeFailure: (name) => ({ title: t(`packageLists.${name}.failed`) }),
  });

  return (Object.keys(actions) as ActionName[]).map((name) => ({
    label: t(`packageLists.${name}.label`),
    description: t(`packageLists.${name}.description`),
    icon: actions[name].icon,
    disabled: isPending,
    onPress: () => startOperation(name),
  }));
}
