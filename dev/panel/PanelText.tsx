import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Palette } from '@/theme/palette';
import { typography, type TextVariant } from '@/theme/typography';

import { panelPalette } from './panelPalette';

interface PanelTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function PanelText({
  variant = 'caption',
  color = 'text',
  style,
  ...textProps
}: PanelTextProps): ReactElement {
  return (
    <Text style={[typography[variant], { color: panelPalette[color] }, style]} {...textProps} />
  );
}
