import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { OtgDevice } from '@/domain/otg/otgDevice';
import { findFastbootCandidate } from '@/domain/wizard/fastbootAttach';
import type { UserEvent } from '@/domain/wizard/wizardEvent';
import { isDismissible, type WizardSession } from '@/domain/wizard/wizardSession';
import { useServices } from '@/providers/ServicesProvider';

import { useFeedback } from './useFeedback';
import { useOtgDevices } from './useOtgDevices';

export interface Wizard {
  session: WizardSession;
  /** The session's device or, while step 3 waits for permission, the one that may be it. */
  device: OtgDevice | undefined;
  dispatchEvent: (event: UserEvent) => void;
  restartWizard: () => void;
  retryConnection: () => void;
}

/** Leaving keeps a wizard that is under way or unconfirmed, and closes any other. */
function useLeaveHandler(serial: string): void {
  const { t } = useTranslation();
  const { wizardService } = useServices();
  const { showSnackbar } = useFeedback();
  const navigation = useNavigation();

  useEffect(() => {
    return navigation.addListener('beforeRemove', () => {
      const session = wizardService.findSession(serial);
      if (!session || session.message === 'unconfirmed') return;
      if (isDismissible(session)) wizardService.dispatchEvent(serial, { type: 'dismissed' });
      else showSnackbar(t('wizard.left'));
    });
  }, [navigation, serial, showSnackbar, t, wizardService]);
}

/** Opens or resumes the wizard of a device. Returns null for a device that is not known. */
export function useWizard(serial: string): Wizard | null {
  const { otgDeviceService, wizardService, wizardStore } = useServices();
  const session = useStore(wizardStore, () => wizardService.findSession(serial));
  const { devices } = useOtgDevices();

  // Before the first paint, so that the result of an earlier session is never shown.
  useLayoutEffect(() => wizardService.openWizard(serial), [serial, wizardService]);
  useLeaveHandler(serial);

  if (!session) return null;
  const device =
    session.message === 'waitingForPermission'
      ? findFastbootCandidate(session, devices)
      : devices.find((listedDevice) => listedDevice.serial === serial);
  return {
    session,
    device,
    dispatchEvent: (event) => wizardService.dispatchEvent(serial, event),
    restartWizard: () => wizardService.restartWizard(serial),
    retryConnection: () => device && otgDeviceService.retryConnection(device.serial),
  };
}
