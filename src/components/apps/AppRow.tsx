import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectableRow';
import { Touchable } from '@/components/ui/Touchable';
import type { ManagedApp } from '@/domain/packages/managedApp';
import type { TargetDevice } from '@/services/targetDevice';
import { getTint } from '@/theme/palette';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/spacing';
import { usePalette } from '@/theme/theme';

import { AppBadges } from './AppBadges';
import { AppIcon } from './AppIcon';
import { openAppDetail } from './appRoutes';

const SELECTED_TINT_OPACITY = 0.06;

interface AppRowProps {
  device: TargetDevice;
  app: ManagedApp;
  showsInstallType: boolean;
  isSelected: boolean;
  /** While any app is selected, the whole row toggles. */
  isSelecting: boolean;
  onToggle: (packageName: string) => void;
}

export const AppRow = memo(function AppRow(props: AppRowProps): ReactElement {
  const { device, app, showsInstallType, isSelected, isSelecting, onToggle } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLabel = app.label !== app.package;
  // On the page background, the tint would take the badges below a contrast of 4.5.
  const selectedStyle = { backgroundColor: palette.card };
  const tintStyle = { backgroundColor: getTint(palette.accent, SELECTED_TINT_OPACITY) };
  const toggleApp = (): void => onToggle(app.package);
  return (
    <View style={[styles.row, { borderColor: palette.divider }, isSelected && selectedStyle]}>
      {isSelected && <View style={[StyleSheet.absoluteFill, tintStyle]} />}
      <Row
        leading={<AppIcon device={device} app={app} />}
        title={app.label}
        titleVariant={hasLabel ? 'row' : 'monoRow'}
        subtitle={hasLabel ? app.package : undefined}
        subtitleVariant="mono"
        numberOfLines={hasLabel ? 1 : 2}
        badge={<AppBadges app={app} showsInstallType={showsInstallType && !app.protection} />}
        onPress={isSelecting ? toggleApp : () => openAppDetail(device, app.package)}
        onLongPress={toggleApp}
        style={styles.content}
      />
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('apps.selectApp', { name: app.label })}
        onPress={toggleApp}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  content: { flex: 1, paddingRight: 0, paddingVertical: 10 },
  checkbox: { width: MIN_TOUCH_SIZE + spacing.sm, alignItems: 'center', justifyContent: 'center' },
});
