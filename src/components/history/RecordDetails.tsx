import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardContent } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StatusCard } from '@/components/ui/StatusCard';
import { Text } from '@/components/ui/Text';
import type { FailureReason } from '@/domain/failures/failureReason';
import { getRecordOutcome, type CommandRecord } from '@/domain/history/commandRecord';
import { useDeviceName } from '@/hooks/useDeviceName';
import { useFormatters } from '@/providers/LanguageProvider';

import { STATUS_APPEARANCE } from './statusAppearance';

interface TextSectionProps {
  title: string;
  text: string;
  color?: 'error';
}

function TextSection({ title, text, color }: TextSectionProps): ReactElement | null {
  if (text.trim() === '') return null;
  return (
    <Section title={title}>
      <Card>
        <CardContent>
          <Text variant="mono" color={color} selectable>
            {text.trimEnd()}
          </Text>
        </CardContent>
      </Card>
    </Section>
  );
}

export function RecordDetails({ record }: { record: CommandRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const getDeviceName = useDeviceName();
  const outcome = getRecordOutcome(record);
  const cause =
    record.failureReason &&
    t(`failures.${record.failureReason as FailureReason}.cause`, { defaultValue: '' });
  return (
    <>
      <StatusCard
        {...STATUS_APPEARANCE[outcome]}
        title={t(`history.statuses.${outcome}`)}
        subtitle={cause}
      />
      <TextSection title={t('history.command')} text={record.command} />
      <TextSection title={t('history.output')} text={record.stdout} />
      <TextSection title={t('history.errorOutput')} text={record.stderr} color="error" />
      <Section title={t('common.details')}>
        <Card>
          <Row title={t('history.device')} value={getDeviceName(record.deviceSerial)} />
          {record.deviceSerial !== undefined && (
            <Row title={t('common.serial')} value={record.deviceSerial} valueVariant="mono" />
          )}
          <Row title={t('history.started')} value={formatDateTime(record.startedAt)} />
          <Row title={t('history.duration')} value={formatDuration(record.durationMs)} />
          <Row
            title={t('history.exitCode')}
            value={String(record.exitCode ?? t('history.noExitCode'))}
          />
        </Card>
      </Section>
    </>
  );
}
