import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSize } from '@/domain/display/wmOutput';
import { radius, spacing } from '@/theme/spacing';

import type { PhoneState } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { panelPalette } from './panelPalette';
import { PanelSection } from './PanelSection';
import { PanelText } from './PanelText';
import { PanelValueRow } from './PanelValueRow';

const SHOWN_COMMAND_COUNT = 3;

function describeState({
  settings,
  display,
  doze,
  packages,
  files,
}: PhoneState): Record<string, string> {
  const formatSettings = (...keys: string[]): string =>
    keys.map((key) => settings[key] ?? 'unset').join(' / ');
  const { physicalSize, physicalDensity, sizeOverride, densityOverride } = display;
  const apps = Object.values(packages);
  const disabledCount = apps.filter((app) => !app.enabled).length;
  const removedCount = apps.filter((app) => !app.installedForUser).length;
  return {
    Animation: formatSettings(
      'window_animation_scale',
      'transition_animation_scale',
      'animator_duration_scale',
    ),
    Size: sizeOverride ? `${formatSize(sizeOverride)} (override)` : formatSize(physicalSize),
    Density: densityOverride === null ? String(physicalDensity) : `${densityOverride} (override)`,
    'Private DNS': formatSettings('private_dns_mode', 'private_dns_specifier'),
    Doze: doze.enabled ? `${doze.deepState}${doze.forced ? ' (forced)' : ''}` : 'not enabled',
    'Adaptive Battery': formatSettings('adaptive_battery_management_enabled'),
    Packages: `${apps.length}, ${disabledCount} disabled, ${removedCount} removed`,
    'Shell files': String(Object.keys(files).length),
    'Boot count': formatSettings('boot_count'),
  };
}

export function PhoneStateSection({ phone }: { phone: SimulatedPhone }): ReactElement {
  const recentCommands = phone.commandLog.slice(-SHOWN_COMMAND_COUNT);
  return (
    <PanelSection title="This phone">
      <View style={styles.values}>
        {Object.entries(describeState(phone.state)).map(([label, value]) => (
          <PanelValueRow key={label} label={label} value={value} />
        ))}
      </View>
      <View style={styles.log}>
        {recentCommands.length === 0 && (
          <PanelText variant="mono" color="textTertiary">
            No command received yet
          </PanelText>
        )}
        {recentCommands.map((command, index) => (
          <PanelText key={index} variant="mono" numberOfLines={1}>
            <PanelText variant="mono" color="accent">
              {'$ '}
            </PanelText>
            {command}
          </PanelText>
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  values: { gap: spacing.sm },
  log: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.badge,
    backgroundColor: panelPalette.background,
  },
});
