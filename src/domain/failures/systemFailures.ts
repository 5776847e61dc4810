export type SystemFailureReason =
  | 'cancelled'
  | 'channelLost'
  | 'commandFailed'
  | 'displayChangePending'
  | 'displayNotKept'
  | 'dozeBlocked'
  | 'dozeDisabled'
  | 'interrupted'
  | 'keepTooLate'
  | 'launchFailed'
  | 'noEffect'
  | 'noElevatedAccess'
  | 'permissionDenied'
  | 'rootUnavailable'
  | 'safeModeNeedsRoot'
  | 'secureSettingsUnavailable'
  | 'targetDisconnected'
  | 'timeout'
  | 'unexpectedError'
  | 'unexpectedOutput'
  | 'unsupportedCommand'
  | 'vendorRestriction';

export const SYSTEM_FAILURE_PATTERNS: readonly [RegExp, SystemFailureReason][] = [
  [/GRANT_RUNTIME_PERMISSIONS|WRITE_SECURE_SETTINGS/, 'vendorRestriction'],
  [/Unable to go deep idle; not enabled/, 'dozeDisabled'],
  [/Unable to go deep idle/, 'dozeBlocked'],
  [/set property.*persist\.sys\.safemode/i, 'safeModeNeedsRoot'],
  [/Security ?exception|Permission deni|Operation not permitted/i, 'permissionDenied'],
  [
    /Unknown (command|option)|Can't find service|(inaccessible or|:) not found/i,
    'unsupportedCommand',
  ],
];

export const SYSTEM_FAILURES_FIXED_BY_ROOT: readonly SystemFailureReason[] = [
  'permissionDenied',
  'safeModeNeedsRoot',
  'vendorRestriction',
];
