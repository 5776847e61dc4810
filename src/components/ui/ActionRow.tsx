import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { Row, type RowProps } from './Row';

const MIN_TEXT_WIDTH = 230;

interface ActionRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  /** A button. It moves below the text when both do not fit on one line. */
  action: ReactNode;
}

export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>
        <Row {...rowProps} />
      </View>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { maxWidth: '100%', paddingRight: spacing.lg, paddingVertical: spacing.md },
});
