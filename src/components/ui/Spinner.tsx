import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

export function Spinner({ color = 'accent' }: { color?: keyof Palette }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size={22}
      color={usePalette()[color]}
      accessibilityLabel={t('common.working')}
    />
  );
}
