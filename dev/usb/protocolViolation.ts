export type ProtocolRule =
  | 'concurrentTransfers'
  | 'oversizedRead'
  | 'readOverflow'
  | 'transferBoundary'
  | 'missingZeroLengthPacket'
  | 'unexpectedZeroLengthPacket'
  | 'invalidHeader'
  | 'invalidChecksum'
  | 'payloadTooLong'
  | 'missingTrailingNul'
  | 'unexpectedTrailingNul'
  | 'invalidPublicKey'
  | 'invalidSignatureLength'
  | 'unauthenticatedPacket'
  | 'invalidOpen'
  | 'emptyShellCommand'
  | 'invalidShellPacket'
  | 'flowControl'
  | 'invalidSyncRequest'
  | 'invalidFastbootCommand'
  | 'commandBeforeReply';

/** A host action that a real device or kernel does not tolerate. */
export interface ProtocolViolation {
  rule: ProtocolRule;
  detail: string;
}

export type ViolationRecorder = (rule: ProtocolRule, detail: string) => void;
