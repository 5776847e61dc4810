import type { OtgFailureReason } from '@/domain/failures/otgFailures';
import type { FailureText } from '@/i18n/failureText';

export const otg = {};

export const otgFailures: Record<OtgFailureReason, FailureText> = {
  adbServiceRefused: {
    cause: 'The other phone does not accept this in its current mode.',
    nextStep: 'Recovery usually has no shell, so start Android on it and try again.',
  },
  targetUnauthorized: {
    cause: 'The other phone has not allowed this connection.',
    nextStep: 'Open the OTG tab, tap Retry and accept the prompts.',
  },
  targetWrongMode: {
    cause: 'The other phone is in a different mode now.',
    nextStep: 'Open it again from the OTG tab.',
  },
};
