import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface CommandBlockProps {
  command?: string;
  errorOutput?: string;
  /** Adds a button that copies the command. */
  isCopyable?: boolean;
}

export function CommandBlock({
  command,
  errorOutput,
  isCopyable,
}: CommandBlockProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useFeedback();
  return (
    <View style={[styles.block, { backgroundColor: usePalette().background }]}>
      <View style={styles.text}>
        {!!command && (
          <Text variant="mono" selectable>
            <Text variant="mono" color="accent">
              {'$\u00a0'}
            </Text>
            <Text variant="mono">{command}</Text>
          </Text>
        )}
        {!!errorOutput && (
          <Text variant="mono" color="error" selectable>
            {errorOutput}
          </Text>
        )}
      </View>
      {isCopyable && !!command && (
        <IconButton
          icon="content-copy"
          color="accent"
          label={t('common.copyCommand')}
          onPress={() => copyText(command)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  text: { flex: 1, padding: spacing.md },
});
