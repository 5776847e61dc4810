import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useInstallFlow } from '@/hooks/useInstallFlow';
import type { TargetDevice } from '@/services/targetDevice';
import { radius, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { InstallSheets } from './InstallSheets';

const BUTTON_SIZE = 56;
/** Below this width, relative to the font scale, the label would cover half of a row. */
const MIN_WIDTH_FOR_LABEL = 360;

/** The floating button, with every sheet of the install flow. */
export function InstallButton({ device }: { device: TargetDevice }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const flow = useInstallFlow(device);
  const foreground = flow.isLocked ? 'text' : 'onAccent';
  const surface = {
    backgroundColor: flow.isLocked ? palette.raised : palette.accent,
    boxShadow: `0 4px 12px -4px ${palette.scrim}`,
  };
  return (
    <>
      <Touchable
        aria-label={t(flow.isLocked ? 'install.buttonLocked' : 'install.button')}
        aria-busy={flow.isBusy}
        disabled={flow.isBusy}
        onPress={flow.startInstall}
        style={[styles.button, surface]}
      >
        {flow.isBusy ? (
          <Spinner color={foreground} />
        ) : (
          <Icon name={flow.isLocked ? 'lock-outline' : 'tray-arrow-down'} color={foreground} />
        )}
        {width / fontScale >= MIN_WIDTH_FOR_LABEL && (
          <Text variant="button" color={foreground}>
            {t('install.button')}
          </Text>
        )}
      </Touchable>
      <InstallSheets flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.hero,
  },
});
