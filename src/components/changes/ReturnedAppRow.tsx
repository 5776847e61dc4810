import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/apps/AppIcon';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import type { ReturnedApp } from '@/domain/changes/change';
import { useReturnedAppDismissal } from '@/hooks/useChanges';
import { usePackageChange } from '@/hooks/usePackageChange';
import type { TargetDevice } from '@/services/targetDevice';
import { spacing } from '@/theme/spacing';

interface ReturnedAppRowProps extends ReturnedApp {
  device: TargetDevice;
}

export function ReturnedAppRow({ device, app, action }: ReturnedAppRowProps): ReactElement {
  const { t } = useTranslation();
  const { requestChange, isPending } = usePackageChange(device);
  const dismissApp = useReturnedAppDismissal(device);
  return (
    <ActionRow
      leading={<AppIcon device={device} app={app} size={40} />}
      title={app.label}
      subtitle={t(`changes.returnedHints.${action}`)}
      action={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('changes.keepApp')}
            disabled={isPending}
            onPress={() => dismissApp(app)}
          />
          <Button
            variant="tonal"
            label={t('changes.removeAgain')}
            isBusy={isPending}
            onPress={() => requestChange(action, app)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
