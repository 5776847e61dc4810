import type { Termination } from '@/domain/commands/shellResult';

import { ProtocolError } from '../protocolError';
import type { StreamEnd } from './stream';

/** Throws for a refused service, which would otherwise read as an exit without an exit code. */
export function toTermination(end: StreamEnd, serviceName: string): Termination {
  if (end === 'refused') {
    throw new ProtocolError('refused', `the device refused the service ${serviceName}`);
  }
  return end === 'closed' ? 'exited' : end;
}
