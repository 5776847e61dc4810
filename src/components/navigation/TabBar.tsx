import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { MAX_CONTENT_WIDTH, radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

const TABS = [
  {
    routeName: 'index',
    labelKey: 'tabs.home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  { routeName: 'apps', labelKey: 'tabs.apps', icon: 'view-grid-outline', activeIcon: 'view-grid' },
  { routeName: 'otg', labelKey: 'tabs.otg', icon: 'usb', activeIcon: 'usb' },
  { routeName: 'history', labelKey: 'tabs.history', icon: 'history', activeIcon: 'history' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog-outline', activeIcon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const playHaptic = useHaptics();
  const activeRouteName = state.routes[state.index]?.name;
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      style={[
        styles.bar,
        safeArea,
        { backgroundColor: palette.background, borderColor: palette.divider },
      ]}
    >
      <View collapsable={false} role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon, activeIcon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'textTertiary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => {
                playHaptic('selection');
                navigation.navigate(routeName);
              }}
              style={styles.tab}
            >
              <Icon name={isActive ? activeIcon : icon} color={color} size={24} />
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
