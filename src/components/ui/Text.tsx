import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/theme';
import { typography, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
    />
  );
}
