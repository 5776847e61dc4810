import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { buildOtgHref } from '@/components/otg/otgRoutes';
import { Notice } from '@/components/ui/Notice';
import { hasResult, isResumable, type WizardSession } from '@/domain/wizard/wizardSession';
import { useServices } from '@/providers/ServicesProvider';

function getNoticeKind(session: WizardSession): 'unconfirmed' | 'ended' | 'unfinished' {
  if (session.message === 'unconfirmed') return 'unconfirmed';
  return hasResult(session) ? 'ended' : 'unfinished';
}

/** One notice for each wizard that is unfinished, unconfirmed, or ended while its screen was closed. */
export function WizardResumeNotice(): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useStore(useServices().wizardStore);
  return (
    <>
      {sessions.filter(isResumable).map((session) => {
        const { id, deviceLabel: device, deviceSerial, step } = session;
        const kind = getNoticeKind(session);
        return (
          <Notice
            key={id}
            tone={kind === 'unconfirmed' ? 'warning' : 'accent'}
            icon="cellphone-key"
            message={t(`wizard.resume.${kind}`, { device, step })}
            action={{
              label: t(kind === 'unfinished' ? 'wizard.resume.continue' : 'wizard.resume.open'),
              onPress: () => router.navigate(buildOtgHref(deviceSerial, 'wizard')),
            }}
          />
        );
      })}
    </>
  );
}
