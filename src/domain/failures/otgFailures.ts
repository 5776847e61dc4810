export type OtgFailureReason = never;
