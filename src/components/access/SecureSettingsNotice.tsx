import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/ui/LockedNotice';
import { useCanWriteSecureSettings } from '@/hooks/usePrivileges';

/** Shown while there is neither the secure-settings grant nor an elevated channel. */
export function SecureSettingsNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useCanWriteSecureSettings()) return null;
  return <LockedNotice message={t('failures.secureSettingsUnavailable.nextStep')} />;
}
