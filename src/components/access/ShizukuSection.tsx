import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, CardContent } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StepMark } from '@/components/ui/StepMark';
import { ROOT_UID, type ShizukuStatus } from '@/domain/access/privilegeState';
import { useShizukuPermissionRequest } from '@/hooks/useAccess';
import { usePrivileges } from '@/hooks/usePrivileges';
import { useSystemLauncher } from '@/hooks/useSystemLauncher';

/** The first step that is not done, or 4. Sui runs without being installed as an app. */
function getCurrentStep(status: ShizukuStatus): number {
  if (status.shizukuRunning) return status.shizukuGranted ? 4 : 3;
  return status.shizukuInstalled ? 2 : 1;
}

export function ShizukuSection(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'access.shizuku' });
  const status = usePrivileges();
  const permissionRequest = useShizukuPermissionRequest();
  const { openShizuku } = useSystemLauncher();
  const currentStep = getCurrentStep(status);
  const isDenied = currentStep === 3 && status.shizukuPermanentlyDenied;
  const isOpeningNext = currentStep === 2 || isDenied;

  function renderMark(stepNumber: 1 | 2 | 3): ReactElement {
    const pendingStatus = stepNumber === currentStep ? 'current' : 'upcoming';
    return (
      <StepMark
        stepNumber={stepNumber}
        status={stepNumber < currentStep ? 'done' : pendingStatus}
      />
    );
  }

  function describeInstallation(): string {
    if (currentStep === 1) return t('installHint');
    return status.shizukuVersion
      ? t('version', { version: status.shizukuVersion })
      : t('withoutApp');
  }

  function describeServer(): string {
    if (currentStep <= 2) return t('startHint');
    return t(status.shizukuUid === ROOT_UID ? 'startedAsRoot' : 'startedOverAdb');
  }

  function describePermission(): string {
    if (currentStep === 4) return t('grantedHint');
    return t(isDenied ? 'deniedHint' : 'permissionHint');
  }

  return (
    <Section
      title={t('title')}
      action={
        status.shizukuInstalled && !isOpeningNext
          ? { label: t('open'), onPress: openShizuku }
          : undefined
      }
    >
      <Card>
        <Row
          leading={renderMark(1)}
          title={t(currentStep > 1 ? 'installed' : 'notInstalled')}
          subtitle={describeInstallation()}
        />
        <Row
          leading={renderMark(2)}
          title={t(currentStep > 2 ? 'running' : 'notRunning')}
          subtitle={describeServer()}
        />
        <Row
          leading={renderMark(3)}
          title={t(currentStep > 3 ? 'granted' : 'notGranted')}
          subtitle={describePermission()}
        />
        {currentStep < 4 && (
          <CardContent>
            {isOpeningNext && <Button icon="open-in-new" label={t('open')} onPress={openShizuku} />}
            <Button
              label={t('request')}
              variant={currentStep === 3 && !isDenied ? 'primary' : 'secondary'}
              disabled={currentStep < 3 || isDenied}
              isBusy={permissionRequest.isPending}
              onPress={() => permissionRequest.startOperation()}
            />
          </CardContent>
        )}
      </Card>
    </Section>
  );
}
