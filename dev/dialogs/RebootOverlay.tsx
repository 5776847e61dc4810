import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { panelPalette } from '../panel/panelPalette';
import { PanelText } from '../panel/PanelText';
import type { RebootTarget } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';

const OVERLAY_DURATION_MS = 2500;

const TITLES: Readonly<Record<RebootTarget, string>> = {
  system: 'Rebooting…',
  recovery: 'Rebooting to recovery…',
  bootloader: 'Rebooting to the bootloader…',
  fastboot: 'Rebooting to fastbootd…',
  download: 'Rebooting to Download mode…',
  safeMode: 'Rebooting to safe mode…',
  powerOff: 'Powering off…',
};

interface RebootOverlayProps {
  phone: SimulatedPhone;
  onRestartApp(): void;
}

/** A reboot ends the app's process, so the app restarts when the overlay has been shown. */
export function RebootOverlay({ phone, onRestartApp }: RebootOverlayProps): ReactElement | null {
  const [target, setTarget] = useState<RebootTarget | null>(null);

  useEffect(() => phone.subscribeToReboots(setTarget), [phone]);
  useEffect(() => {
    if (target === null) return;
    const timer = setTimeout(onRestartApp, OVERLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, onRestartApp]);

  if (target === null) return null;
  return (
    <View role="alert" style={styles.overlay}>
      <ActivityIndicator aria-hidden size="large" color={panelPalette.accent} />
      <PanelText variant="heading">{TITLES[target]}</PanelText>
      <PanelText color="textSecondary" style={styles.caption}>
        The simulated phone returns to Android in a moment.
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: panelPalette.background,
  },
  caption: { textAlign: 'center' },
});
