import { useTranslation } from 'react-i18next';

import type { SettingAssignment } from '@/domain/settings/globalSettings';
import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';
import { useOperation } from './useOperation';

/** Returns a function that reports a settings change in the snackbar, with Undo. */
export function useGlobalSettingsUndo(): (
  message: string,
  undoAssignments: SettingAssignment[],
) => void {
  const { t } = useTranslation();
  const { globalSettingsService } = useServices();
  const { showSnackbar } = useFeedback();
  const { startOperation } = useOperation({
    runOperation: (assignments: SettingAssignment[], { shell }) =>
      globalSettingsService.writeSettings(shell, assignments),
    describeFailure: () => ({ title: t('common.notUndone') }),
    onSuccess: () => showSnackbar(t('common.undone')),
  });

  return (message, undoAssignments) => {
    if (undoAssignments.length === 0) return;
    showSnackbar(message, {
      label: t('common.undo'),
      onPress: () => startOperation(undoAssignments),
    });
  };
}
