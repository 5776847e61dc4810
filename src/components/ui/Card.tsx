import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a grouped card. A virtualized list renders these in place of `Card`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <View
      style={[styles.segment, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

/** Groups its children, with a divider between each two. */
export function Card({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

/** Padded content of a card that is not a `Row`. */
export function CardContent({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control },
  last: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
  divider: { marginHorizontal: spacing.lg },
  content: { padding: spacing.lg, gap: spacing.md },
});
