import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import type { StartState } from '../startState';
import { PanelButton } from './PanelButton';
import { PanelChoiceRow } from './PanelChoiceRow';
import { PanelSection } from './PanelSection';
import { PanelText } from './PanelText';

const PROFILE_OPTIONS = [
  { value: 'pixel8', label: 'Pixel 8' },
  { value: 'samsung', label: 'Samsung' },
  { value: 'xiaomi', label: 'Xiaomi' },
] as const;

const SCENARIO_OPTIONS = [
  { value: 'default', label: 'Shizuku and USB' },
  { value: 'fresh', label: 'Fresh install' },
  { value: 'secure-settings', label: 'Secure settings' },
  { value: 'shizuku', label: 'Shizuku' },
  { value: 'root', label: 'Root' },
] as const;

interface StartStateSectionProps {
  startState: StartState;
  onReset(startState: StartState): void;
  onRestartApp(): void;
}

export function StartStateSection({
  startState,
  onReset,
  onRestartApp,
}: StartStateSectionProps): ReactElement {
  const [profile, setProfile] = useState(startState.profile);
  const [scenario, setScenario] = useState(startState.scenario);
  const hasChanged = profile !== startState.profile || scenario !== startState.scenario;

  return (
    <PanelSection title="Start over">
      <PanelChoiceRow
        label="Phone"
        options={PROFILE_OPTIONS}
        value={profile}
        onChange={setProfile}
      />
      <PanelChoiceRow
        label="Scenario"
        options={SCENARIO_OPTIONS}
        value={scenario}
        onChange={setScenario}
      />
      <PanelText color="textTertiary">
        Reset applies these choices and erases all data. Restarting the app keeps it.
      </PanelText>
      <View style={styles.buttons}>
        <PanelButton label="Restart app" onPress={onRestartApp} />
        <PanelButton
          label="Reset"
          isPrimary={hasChanged}
          onPress={() => onReset({ profile, scenario })}
        />
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
