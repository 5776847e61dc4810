import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Says why controls are disabled, and links to Access. */
export function LockedNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="lock-outline"
      message={message}
      action={{ label: t('common.setUpAccess'), onPress: () => router.navigate('/access') }}
    />
  );
}
