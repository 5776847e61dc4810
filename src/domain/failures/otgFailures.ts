export type OtgFailureReason = 'adbServiceRefused' | 'targetUnauthorized' | 'targetWrongMode';
