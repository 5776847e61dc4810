import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoHostState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="usb" tone="neutral" title={t('otg.noHost')} message={t('otg.noHostHint')} />
  );
}
