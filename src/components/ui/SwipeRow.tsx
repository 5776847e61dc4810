import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDisclosure } from '@/hooks/useDisclosure';
import { getTint } from '@/theme/palette';
import { spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  /** Names the row in its menu. */
  title: string;
  actions: SheetAction[];
  children: ReactElement;
}

/** A swipe reveals `actions`. The menu button offers them without the gesture. */
export function SwipeRow({ title, actions, children }: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const menu = useDisclosure();
  const swipe = useDisclosure();

  function renderActions(): ReactElement {
    return (
      <View style={styles.actions} aria-hidden={!swipe.isOpen}>
        {actions.map(({ label, icon, tone = 'accent', onPress }) => (
          <Touchable
            key={label}
            disabled={!swipe.isOpen}
            onPress={() => {
              swipeable.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: getTint(palette[tone]) }]}
          >
            <Icon name={icon} color={tone} />
            <Text variant="badge" color={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableWillOpen={swipe.open}
        onSwipeableClose={swipe.close}
      >
        <View style={[styles.row, { backgroundColor: palette.card }]}>
          <View style={styles.content}>{children}</View>
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActionsFor', { title })}
            onPress={menu.open}
          />
        </View>
      </Swipeable>
      {menu.isOpen && <ActionSheet title={title} actions={actions} onClose={menu.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, marginRight: -spacing.md },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
