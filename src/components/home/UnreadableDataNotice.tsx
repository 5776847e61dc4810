import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/providers/ServicesProvider';

/** Reports stored values that failed validation. They stay in quarantine until the user decides. */
export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { copyText } = useFeedback();
  const count = useStore(storage.quarantineStore).keys.length;
  const sheet = useDisclosure();
  if (count === 0) return null;
  return (
    <>
      <Notice
        icon="database-alert-outline"
        message={t('home.unreadableData.message', { count })}
        action={{ label: t('home.unreadableData.review'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={t('home.unreadableData.title')}
          onClose={sheet.close}
          actions={[
            {
              icon: 'content-copy',
              label: t('home.unreadableData.copy'),
              onPress: () => copyText(storage.exportQuarantinedValues()),
            },
            {
              icon: 'trash-can-outline',
              tone: 'error',
              label: t('home.unreadableData.delete'),
              onPress: storage.deleteQuarantinedValues,
            },
          ]}
        />
      )}
    </>
  );
}
