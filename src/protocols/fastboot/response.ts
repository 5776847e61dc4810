import { decodeCString } from '../bytes';
import { ProtocolError } from '../protocolError';

const RESPONSE_TYPES = ['OKAY', 'FAIL', 'INFO', 'TEXT', 'DATA'] as const;
const TYPE_LENGTH = 4;

/** One transfer from the device. INFO and TEXT precede the final response of a command. */
export interface FastbootResponse {
  type: (typeof RESPONSE_TYPES)[number];
  text: string;
}

export function parseResponse(transfer: Uint8Array): FastbootResponse {
  const response = decodeCString(transfer);
  const type = RESPONSE_TYPES.find((knownType) => response.startsWith(knownType));
  const text = response.slice(TYPE_LENGTH);
  if (!type || (type === 'DATA' && !/^[0-9a-f]{8}$/i.test(text))) {
    throw new ProtocolError('malformed', `invalid fastboot response ${JSON.stringify(response)}`);
  }
  return { type, text };
}
