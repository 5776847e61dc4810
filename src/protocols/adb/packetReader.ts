import type { UsbConnection } from '@/ports/usbTransport';

import { ProtocolError } from '../protocolError';

/**
 * Reads by the exact remaining length. The device sends no zero-length packet, so a larger read
 * would hang or consume the next header.
 */
export async function readPayload(
  connection: UsbConnection,
  payloadLength: number,
  maxPayloadLength: number,
): Promise<Uint8Array> {
  if (payloadLength > maxPayloadLength) {
    throw new ProtocolError(
      'malformed',
      `payloadLength ${payloadLength} exceeds maxPayloadLength ${maxPayloadLength}`,
    );
  }
  if (payloadLength === 0) return new Uint8Array(0);

  const firstTransfer = await connection.readBulk(payloadLength);
  if (firstTransfer.length === payloadLength) return firstTransfer;

  const payload = new Uint8Array(payloadLength);
  payload.set(firstTransfer);
  let offset = firstTransfer.length;
  while (offset < payloadLength) {
    const transfer = await connection.readBulk(payloadLength - offset);
    payload.set(transfer, offset);
    offset += transfer.length;
  }
  return payload;
}
