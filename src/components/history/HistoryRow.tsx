import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getRecordOutcome, type CommandRecord } from '@/domain/history/commandRecord';
import { getCommandSummary } from '@/domain/history/recordText';
import { useDeviceName } from '@/hooks/useDeviceName';
import { useFormatters } from '@/providers/LanguageProvider';

import { STATUS_APPEARANCE } from './statusAppearance';

export function HistoryRow({ record }: { record: CommandRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const getDeviceName = useDeviceName();
  const outcome = getRecordOutcome(record);
  const { icon, tone } = STATUS_APPEARANCE[outcome];
  const statusLabel = t(`history.statuses.${outcome}`);

  function describeResult(): string {
    if (record.status === 'ok') return formatDuration(record.durationMs);
    return record.exitCode ? t('common.exitCode', { code: record.exitCode }) : statusLabel;
  }

  const title = getCommandSummary(record);
  const subtitle = [
    getDeviceName(record.deviceSerial),
    formatTime(record.startedAt),
    describeResult(),
  ].join(' · ');
  return (
    <Row
      aria-label={`${title}, ${statusLabel}, ${subtitle}`}
      leading={<Icon name={icon} color={tone} size={20} />}
      title={title}
      titleVariant="monoRow"
      subtitle={subtitle}
      numberOfLines={2}
      onPress={() => router.navigate(`/history/${record.id}`)}
    />
  );
}
