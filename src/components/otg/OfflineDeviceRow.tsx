import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { getDeviceLabel, type OtgDevice } from '@/domain/otg/otgDevice';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { spacing } from '@/theme/spacing';

import { AuthStateBadge } from './AuthStateBadge';
import { describeUsbIdentity, MODE_APPEARANCE } from './deviceAppearance';
import { buildDeviceHref } from './otgRoutes';

export function OfflineDeviceRow({ device }: { device: OtgDevice }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { otgDeviceService } = useServices();
  const { showSnackbar } = useFeedback();
  const name = getDeviceLabel(device);
  const lastSeen = t('otg.lastSeen', { time: formatDateTime(device.lastSeen) });

  function forgetDevice(): void {
    otgDeviceService.forgetDevice(device.serial);
    showSnackbar(t('otg.forgotten', { name }));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          leading={<IconTile icon={MODE_APPEARANCE[device.mode].icon} tone="neutral" />}
          title={name}
          badge={<AuthStateBadge device={device} />}
          subtitle={`${describeUsbIdentity(device, t)}\n${lastSeen}`}
          onPress={() => router.navigate(buildDeviceHref(device))}
        />
      </View>
      <IconButton icon="close" label={t('otg.forget', { name })} onPress={forgetDevice} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1 },
});
