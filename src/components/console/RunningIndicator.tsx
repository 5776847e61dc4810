import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/spacing';

export function RunningIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Spinner />
      <Text variant="caption" color="textSecondary">
        {t('shellConsole.running')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
