export type ProtocolErrorKind =
  /** The host called `closeConnection`. */
  | 'closed'
  /** A transfer failed, usually because the device detached. */
  | 'disconnected'
  | 'timeout'
  | 'aborted'
  /** The device sent bytes that violate the protocol. */
  | 'malformed'
  /** The device does not offer the requested service. */
  | 'refused'
  /** The device requires a part of the protocol that this client does not implement. */
  | 'unsupported';

export class ProtocolError extends Error {
  readonly kind: ProtocolErrorKind;

  constructor(kind: ProtocolErrorKind, message: string) {
    super(message);
    this.name = 'ProtocolError';
    this.kind = kind;
  }
}
