import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme/spacing';
import type { TextVariant } from '@/theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Beyond this scale a fixed header would leave no room for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  /** A tab has a large title. A stack screen has a back button. */
  variant?: 'tab' | 'stack';
  title?: string;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  /** Shown beside the title, or below it when both do not fit. */
  badge?: ReactNode;
  actions?: ReactNode;
}

/** A deep link opens a screen with nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { variant = 'stack', title, subtitle, subtitleVariant = 'caption', badge, actions } = props;
  const { t } = useTranslation();
  const isTab = variant === 'tab';
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.header, isTab && styles.tabHeader, isShort && styles.shortHeader]}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          color="text"
          label={t('common.back')}
          onPress={navigateBack}
        />
      )}
      <View style={styles.headingLine}>
        <View style={styles.heading}>
          {!!title && (
            <Text
              variant={isTab && !isShort ? 'largeTitle' : 'title'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text
              variant={subtitleVariant}
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tabHeader: {
    minHeight: 80,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.lg,
  },
  headingLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  shortHeader: { minHeight: 52, paddingTop: 2, paddingBottom: 2 },
  heading: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
