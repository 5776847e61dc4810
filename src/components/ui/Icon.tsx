import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/theme/iconName';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

interface IconProps {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Decorative. The control or row around it carries the label. */
export function Icon({ name, color = 'textSecondary', size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
