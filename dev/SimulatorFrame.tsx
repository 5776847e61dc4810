import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { spacing } from '@/theme/spacing';
import { FONT_ASSETS } from '@/theme/typography';

import { SystemDialogs } from './dialogs/SystemDialogs';
import { ControlPanel, type ControlPanelProps } from './panel/ControlPanel';
import { PanelDrawer } from './panel/PanelDrawer';
import { panelPalette } from './panel/panelPalette';

const WIDE_WINDOW_DP = 1000;
const APP_COLUMN_DP = 412;
const MAX_PANEL_DP = 840;

export function SimulatorFrame({
  children,
  ...panelProps
}: PropsWithChildren<ControlPanelProps>): ReactElement {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_DP;
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const panel = areFontsLoaded && <ControlPanel {...panelProps} />;

  return (
    <SafeAreaProvider style={styles.window}>
      <View style={[styles.app, isWide ? styles.appColumn : styles.appFullWindow]}>
        {children}
        <SystemDialogs simulator={panelProps.simulator} onRestartApp={panelProps.onRestartApp} />
      </View>
      {isWide ? <View style={styles.sidePanel}>{panel}</View> : <PanelDrawer>{panel}</PanelDrawer>}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: panelPalette.inset,
  },
  app: { overflow: 'hidden', backgroundColor: panelPalette.background },
  appColumn: {
    width: APP_COLUMN_DP,
    marginLeft: spacing.xxl,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: panelPalette.raised,
  },
  appFullWindow: { flex: 1 },
  sidePanel: { flex: 1, maxWidth: MAX_PANEL_DP },
});
