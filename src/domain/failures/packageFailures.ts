export type PackageFailureReason = never;

export const PACKAGE_FAILURE_PATTERNS: readonly [RegExp, PackageFailureReason][] = [];

export const PACKAGE_FAILURES_FIXED_BY_ROOT: readonly PackageFailureReason[] = [];
