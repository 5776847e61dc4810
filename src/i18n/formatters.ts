import { isToday, isYesterday } from 'date-fns';
import type { i18n } from 'i18next';

import type { DisplayMetrics, DisplaySize } from '@/domain/display/displayState';

export interface Formatters {
  formatNumber(value: number): string;
  formatTime(timestamp: number): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  formatDuration(durationMs: number): string;
  formatFileSize(sizeBytes: number): string;
  formatAnimationScale(scale: number): string;
  formatDisplaySize(size: DisplaySize): string;
  formatDisplayMetrics(metrics: DisplayMetrics): string;
}

function formatDisplaySize({ width, height }: DisplaySize): string {
  return `${width} × ${height}`;
}

/** Create once per language: an `Intl` formatter is slow to construct on Hermes. */
export function createFormatters({ t, language }: i18n): Formatters {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const roundedFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  function formatDay(timestamp: number): string {
    if (isToday(timestamp)) return t('common.today');
    return isYesterday(timestamp) ? t('common.yesterday') : dateFormat.format(timestamp);
  }

  return {
    formatDay,
    formatNumber: (value) => numberFormat.format(value),
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatDateTime: (timestamp) => `${formatDay(timestamp)}, ${timeFormat.format(timestamp)}`,
    formatDuration: (durationMs) =>
      durationMs < 1000
        ? t('units.milliseconds', { value: roundedFormat.format(durationMs) })
        : t('units.seconds', { value: roundedFormat.format(durationMs / 1000) }),
    formatFileSize(sizeBytes) {
      if (sizeBytes >= 1e9)
        return t('units.gigabytes', { value: roundedFormat.format(sizeBytes / 1e9) });
      if (sizeBytes >= 1e6)
        return t('units.megabytes', { value: roundedFormat.format(sizeBytes / 1e6) });
      return t('units.kilobytes', { value: roundedFormat.format(sizeBytes / 1e3) });
    },
    formatDisplaySize,
    formatDisplayMetrics: ({ size, density }) =>
      `${formatDisplaySize(size)} · ${t('units.dpi', { value: density })}`,
    formatAnimationScale: (scale) =>
      scale === 0 ? t('common.off') : `${numberFormat.format(scale)}×`,
  };
}
