import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discardTitle'),
      subtitle: t('common.discardSubtitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}
