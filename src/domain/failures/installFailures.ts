export type InstallFailureReason = never;

export const INSTALL_FAILURE_PATTERNS: readonly [RegExp, InstallFailureReason][] = [];
