import type { RecordOutcome } from '@/domain/history/commandRecord';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

export const STATUS_APPEARANCE: Record<RecordOutcome, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'timer-sand', tone: 'neutral' },
  running: { icon: 'progress-clock', tone: 'accent' },
  ok: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'error' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'warning' },
  timeout: { icon: 'clock-alert-outline', tone: 'warning' },
};
