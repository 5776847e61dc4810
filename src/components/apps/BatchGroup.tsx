import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { AppEntry } from '@/domain/packages/appEntry';
import { useFormatters } from '@/providers/LanguageProvider';
import type { Tone } from '@/theme/palette';
import { spacing } from '@/theme/spacing';

const COLLAPSED_ITEM_COUNT = 10;

type NamedApp = Pick<AppEntry, 'package' | 'label'>;

interface BatchGroupProps<Item> {
  title: string;
  tone?: Tone;
  items: Item[];
  /** The app's name by default. */
  renderItem?: (item: Item) => ReactElement;
}

export function AppName({ app, detail }: { app: NamedApp; detail?: string }): ReactElement {
  const hasLabel = app.label !== app.package;
  return (
    <View style={styles.name}>
      <View style={styles.nameLine}>
        <Text variant={hasLabel ? 'body' : 'monoRow'} style={styles.text}>
          {app.label}
        </Text>
        {hasLabel && (
          <Text variant="mono" color="textTertiary" style={styles.text}>
            {app.package}
          </Text>
        )}
      </View>
      {!!detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A titled list of apps in a sheet. A long one starts collapsed, and an empty one is omitted. */
export function BatchGroup<Item extends NamedApp>({
  title,
  tone,
  items,
  renderItem = (item) => <AppName app={item} />,
}: BatchGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Text
          variant="sectionLabel"
          color={tone ?? 'textTertiary'}
          role="heading"
          style={styles.text}
        >
          {title}
        </Text>
        <Badge tone={tone} label={formatNumber(items.length)} />
      </View>
      <View>
        {shownItems.map((item) => (
          <View key={item.package}>{renderItem(item)}</View>
        ))}
      </View>
      {shownItems.length < items.length && (
        <Button
          variant="tonal"
          label={t('apps.batch.showMore', { count: items.length - shownItems.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { paddingVertical: spacing.xs },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
