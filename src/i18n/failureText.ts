/** What the user reads for one failure reason. */
export type FailureText = Record<'cause' | 'nextStep', string>;
