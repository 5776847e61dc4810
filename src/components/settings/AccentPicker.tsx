import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ACCENT_NAMES } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { ACCENT_COLORS } from '@/theme/palette';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';

export function AccentPicker(): ReactElement {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const scheme = useTheme().dark ? 'dark' : 'light';
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={t('settings.accent')}
      style={styles.row}
    >
      {ACCENT_NAMES.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-label={t(`settings.accents.${accent}`)}
          aria-checked={accent === settings.accent}
          onPress={() => updateSettings({ accent })}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: ACCENT_COLORS[accent][scheme] }]}>
            {accent === settings.accent && <Icon name="check" color="onAccent" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Six targets of 48 dp need the card's full width on a 320 dp screen.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.lg,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radius.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
