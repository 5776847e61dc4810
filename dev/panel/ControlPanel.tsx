import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import type { Simulator } from '../createSimulator';
import type { StartState } from '../startState';
import { UsbPanelSection } from '../usb/UsbPanelSection';
import { useSimulatorUpdates } from '../useSimulatorUpdates';
import { AccessSection } from './AccessSection';
import { FaultSection } from './FaultSection';
import { PanelText } from './PanelText';
import { PhoneStateSection } from './PhoneStateSection';
import { StartStateSection } from './StartStateSection';

export interface ControlPanelProps {
  simulator: Simulator;
  startState: StartState;
  onReset(startState: StartState): void;
  onRestartApp(): void;
}

export function ControlPanel({ simulator, ...startProps }: ControlPanelProps): ReactElement {
  useSimulatorUpdates(simulator);
  const { model, androidVersion } = simulator.ports.deviceInfo.getDeviceInfo();

  return (
    <ScrollView role="complementary" aria-label="Simulator" contentContainerStyle={styles.content}>
      <View>
        <PanelText role="heading" variant="title">
          Simulator
        </PanelText>
        <PanelText color="textSecondary">{`Simulated ${model} with Android ${androidVersion}`}</PanelText>
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <AccessSection access={simulator.access} />
          <FaultSection phone={simulator.phone} />
          <StartStateSection {...startProps} />
        </View>
        <View style={styles.column}>
          <PhoneStateSection phone={simulator.phone} />
          <UsbPanelSection bus={simulator.usb} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: spacing.lg },
});
