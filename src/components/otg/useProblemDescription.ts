import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ConnectionProblem, ConnectionProblemKind } from '@/domain/otg/connectionProblem';
import { canRetryConnection } from '@/domain/otg/otgDevice';
import type { FeedbackAction } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

import { buildOtgHref } from './otgRoutes';

const PROBLEM_APPEARANCE: Record<ConnectionProblemKind, { icon: IconName; tone: Tone }> = {
  offline: { icon: 'power-plug-off-outline', tone: 'neutral' },
  unlisted: { icon: 'power-plug-off-outline', tone: 'neutral' },
  requestingPermission: { icon: 'usb', tone: 'accent' },
  permissionDenied: { icon: 'lock-outline', tone: 'warning' },
  connecting: { icon: 'usb', tone: 'accent' },
  awaitingAuthorization: { icon: 'cellphone-key', tone: 'warning' },
  failed: { icon: 'alert-outline', tone: 'error' },
  unsupported: { icon: 'help-circle-outline', tone: 'neutral' },
  inFastboot: { icon: 'flash-outline', tone: 'accent' },
  inAdb: { icon: 'console', tone: 'accent' },
  outsideAndroid: { icon: 'wrench-outline', tone: 'warning' },
};

export interface ProblemDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: FeedbackAction;
}

/** Returns a function that gives the text and the next step for a connection problem. */
export function useProblemDescription(): (problem: ConnectionProblem) => ProblemDescription {
  const { t } = useTranslation();
  const { otgDeviceService } = useServices();

  function findAction({ kind, device }: ConnectionProblem): FeedbackAction | undefined {
    if (!device) return { label: t('otg.openDevices'), onPress: () => router.dismissTo('/otg') };
    const { serial } = device;
    if (canRetryConnection(device)) {
      return { label: t('common.retry'), onPress: () => otgDeviceService.retryConnection(serial) };
    }
    if (kind === 'inFastboot') {
      const href = buildOtgHref(serial, 'fastboot');
      return { label: t('otg.openFastbootPanel'), onPress: () => router.dismissTo(href) };
    }
    if (kind === 'inAdb') {
      const href = buildOtgHref(serial, 'console');
      return { label: t('otg.openConsole'), onPress: () => router.dismissTo(href) };
    }
    return undefined;
  }

  return (problem) => ({
    ...PROBLEM_APPEARANCE[problem.kind],
    title: t(`otg.problems.${problem.kind}.title`),
    message: t(`otg.problems.${problem.kind}.message`),
    action: findAction(problem),
  });
}
