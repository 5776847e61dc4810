import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildOtgHref } from '@/components/otg/otgRoutes';
import { Notice } from '@/components/ui/Notice';
import { listLockBlockers } from '@/domain/wizard/availableActions';
import { hasResult, type WizardSession } from '@/domain/wizard/wizardSession';
import type { Wizard } from '@/hooks/useWizard';

type NoticeProps = ComponentProps<typeof Notice>;

/** Unlocking is what needs the vendor, so an unlocked phone gets no such notice. */
function listVendorNotices(session: WizardSession, t: TFunction): NoticeProps[] {
  const { vendor, deviceLabel: device } = session;
  const lockState = session.initialLockState ?? session.androidLockState;
  if (!vendor || vendor === 'samsung' || lockState === 'unlocked') return [];
  return [{ message: t(`wizard.vendors.${vendor}`, { device }) }];
}

function listLockNotices(session: WizardSession, t: TFunction): NoticeProps[] {
  const device = session.deviceLabel;
  if (session.initialLockState === 'locked') return [];
  const blockers = listLockBlockers(session);
  const messages = blockers.map((blocker) => t(`wizard.lockBlockers.${blocker}`, { device }));
  if (blockers.length > 0) return messages.map((message) => ({ message, tone: 'error' }));
  const brickNotice = { message: t('wizard.notices.brick', { device }), tone: 'error' } as const;
  if (session.oemUnlock === 'allowed') return [brickNotice];
  return [brickNotice, { message: t('wizard.notices.lockWithoutAbility', { device }) }];
}

function createPanelNotice(message: string, serial: string, t: TFunction): NoticeProps {
  const onPress = (): void => router.dismissTo(buildOtgHref(serial, 'fastboot'));
  return { message, tone: 'accent', action: { label: t('otg.openFastbootPanel'), onPress } };
}

function listStepNotices(session: WizardSession, t: TFunction): NoticeProps[] {
  const { deviceLabel: device, otherDeviceSerial, reading } = session;
  const eraseNotice = { message: t('wizard.notices.erase', { device }), tone: 'error' } as const;
  const promptNotice = { message: t('wizard.notices.promptMayBeOpen', { device }) };
  switch (session.message) {
    case 'readyToReboot':
    case 'readyToLeaveFastbootd': {
      const vendorNotices = listVendorNotices(session, t);
      if (session.oemUnlock !== 'unknown') return vendorNotices;
      const message = t('wizard.notices.oemUnlockUnknown', { device });
      return [...vendorNotices, { message, tone: 'accent' }];
    }
    case 'waitingForFastboot':
    case 'fastbootTimeout':
    case 'rebootFailed':
      if (!otherDeviceSerial) return [];
      return [createPanelNotice(t('wizard.notices.otherDevice', { device }), otherDeviceSerial, t)];
    case 'choosingAction':
      return [...listVendorNotices(session, t), ...listLockNotices(session, t)];
    case 'readyToSend':
      return [eraseNotice];
    case 'waitingForKeys':
      if (session.initialLockState !== 'unknown') return [eraseNotice];
      return [
        eraseNotice,
        { message: t('wizard.notices.noStateReport', { device }), tone: 'accent' },
      ];
    case 'oemCommandOffered':
      return [{ message: t('wizard.notices.eraseWithoutPrompt', { device }), tone: 'error' }];
    case 'unconfirmed':
      if (!session.hasRealSerial) return [promptNotice];
      return [
        promptNotice,
        { message: t('wizard.notices.readOnAttach', { device }), tone: 'accent' },
      ];
    case 'changed':
    case 'unchanged':
      if (reading?.source === 'android') {
        return [{ message: t('wizard.notices.androidSource', { device }), tone: 'accent' }];
      }
      return session.message === 'unchanged'
        ? [promptNotice]
        : [{ message: t('wizard.notices.slowStart', { device }), tone: 'accent' }];
    case 'commandFailed':
      return listVendorNotices(session, t);
    default:
      return [];
  }
}

export function StepNotices({ wizard: { session, device } }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const notices = listStepNotices(session, t);
  if (hasResult(session) && device?.mode === 'fastboot' && device.status === 'ready') {
    const message = t('wizard.notices.inBootloader', { device: session.deviceLabel });
    notices.push(createPanelNotice(message, device.serial, t));
  }
  return (
    <>
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
    </>
  );
}
