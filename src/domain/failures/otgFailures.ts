export type OtgFailureReason =
  'adbServiceRefused' | 'resultUnconfirmed' | 'targetUnauthorized' | 'targetWrongMode';
