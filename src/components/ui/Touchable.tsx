import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { getTint } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, and a ripple that the control's corners clip. */
export function Touchable({
  role = 'button',
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      {...props}
      role={role}
      rippleColor={getTint(usePalette().text)}
      style={[styles.clip, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
