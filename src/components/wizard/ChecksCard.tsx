import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { lockCheckNameSchema, type CheckResult } from '@/domain/wizard/lockChecks';
import { FASTBOOT_TIMEOUT_MS, type WizardSession } from '@/domain/wizard/wizardSession';

const MARKS = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
  unknown: { name: 'help-circle-outline', color: 'warning' },
  locked: { name: 'lock-outline', color: 'accent' },
  unlocked: { name: 'lock-open-variant-outline', color: 'accent' },
} as const;

const OEM_UNLOCK_RESULTS = { allowed: 'passed', notAllowed: 'failed', unknown: 'unknown' } as const;

interface Check {
  title: string;
  value: string;
  mark: keyof typeof MARKS | 'pending';
  isMonospace?: boolean;
}

function listOemUnlockChecks({ oemUnlock }: WizardSession, t: TFunction): Check[] {
  if (!oemUnlock) return [];
  const value = t(`wizard.checks.oemUnlockStates.${oemUnlock}`);
  return [{ title: t('wizard.checks.oemUnlock'), value, mark: OEM_UNLOCK_RESULTS[oemUnlock] }];
}

function describeDetection(session: WizardSession, t: TFunction): string {
  const { fastbootAttachedAt = Infinity, rebootRequestedAt = 0 } = session;
  const elapsedMs = fastbootAttachedAt - rebootRequestedAt;
  return elapsedMs <= FASTBOOT_TIMEOUT_MS
    ? t('wizard.checks.detectedAfter', { seconds: Math.round(elapsedMs / 1000) })
    : t('wizard.checks.detected');
}

function listFastbootChecks(session: WizardSession, t: TFunction): Check[] {
  const { initialLockState, hasRealSerial, deviceSerial } = session;
  if (!initialLockState) return [];
  return [
    { title: t('wizard.checks.fastboot'), value: describeDetection(session, t), mark: 'passed' },
    {
      title: t('wizard.checks.sameDevice'),
      value: hasRealSerial ? deviceSerial : t('wizard.checks.noSerial'),
      mark: hasRealSerial ? 'passed' : 'unknown',
      isMonospace: hasRealSerial,
    },
  ];
}

function listLockChecks(session: WizardSession, t: TFunction): Check[] {
  const { message, initialLockState, lockChecks } = session;
  if (message !== 'choosingAction' || initialLockState === 'locked' || !lockChecks) return [];
  return lockCheckNameSchema.options.map((name) => {
    const mark: CheckResult = lockChecks[name];
    const value = t(
      mark === 'unknown' ? 'wizard.checks.notReported' : `wizard.checks.${name}.${mark}`,
    );
    return { title: t(`wizard.checks.${name}.title`), value, mark };
  });
}

function listOutcomeChecks({ message, attempt, reading }: WizardSession, t: TFunction): Check[] {
  if (message === 'waitingForKeys' && attempt) {
    const title = t('wizard.checks.waiting');
    return [{ title, value: attempt.command, mark: 'pending', isMonospace: true }];
  }
  if (!reading) return [];
  const value = t(`wizard.checks.lockStates.${reading.lockState}`);
  return [{ title: t('wizard.checks.lockState'), value, mark: reading.lockState }];
}

/** What the wizard has established so far. Renders nothing before the first check. */
export function ChecksCard({ session }: { session: WizardSession }): ReactElement | null {
  const { t } = useTranslation();
  const checks = [
    listOemUnlockChecks,
    listFastbootChecks,
    listLockChecks,
    listOutcomeChecks,
  ].flatMap((listChecks) => listChecks(session, t));
  if (checks.length === 0) return null;
  return (
    <Section title={t('wizard.checks.title')}>
      <Card>
        {checks.map(({ title, value, mark, isMonospace }) => (
          <Row
            key={title}
            leading={mark === 'pending' ? <Spinner /> : <Icon {...MARKS[mark]} />}
            title={title}
            value={value}
            valueVariant={isMonospace ? 'mono' : 'caption'}
          />
        ))}
      </Card>
    </Section>
  );
}
