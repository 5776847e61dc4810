import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CommandBlock } from '@/components/ui/CommandBlock';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePalette } from '@/theme/theme';

/** Replaces the app after a render error. The services, and any pending revert, keep running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: usePalette().card }]}>
      <ScrollBody>
        <EmptyState
          icon="alert-outline"
          tone="error"
          title={t('failures.unexpectedError.cause')}
          message={t('failures.unexpectedError.nextStep')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
        <CommandBlock errorOutput={String(error)} />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
