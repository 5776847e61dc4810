import { createDataView } from '../bytes';
import { MAX_PACKET_SIZE } from '../profiles/usbIdentities';
import type { ProtocolRule, ViolationRecorder } from '../protocolViolation';
import { calculateMagic, COMMAND, HEADER_LENGTH, type ReceivedPacket } from './adbPacket';

const MAX_HANDSHAKE_PAYLOAD_LENGTH = 4096;

interface PacketReceiverOptions {
  getMaxPayloadLength(): number;
  /** `packet.payload` is a view of a reused buffer, valid only during the call. */
  onPacket(packet: ReceivedPacket): void;
  onFramingError: ViolationRecorder;
}

export interface PacketReceiver {
  receiveTransfer(bytes: Uint8Array): void;
  discardPartialInput(): void;
}

/** Assembles OUT transfers into packets: a header, its payload, and a zero-length packet if due. */
export function createPacketReceiver(options: PacketReceiverOptions): PacketReceiver {
  let payloadBuffer = new Uint8Array(0);
  let partialPacket: ReceivedPacket | null = null;
  let receivedLength = 0;

  function rejectPacket(rule: ProtocolRule, detail: string): void {
    partialPacket = null;
    options.onFramingError(rule, detail);
  }

  function completePacket(packet: ReceivedPacket): void {
    partialPacket = null;
    options.onPacket(packet);
  }

  function receiveHeader(bytes: Uint8Array): void {
    if (bytes.length !== HEADER_LENGTH) {
      rejectPacket('transferBoundary', `header transfer has ${bytes.length} bytes, expected 24`);
      return;
    }
    const view = createDataView(bytes);
    const command = view.getUint32(0, true);
    const payloadLength = view.getUint32(12, true);
    const magic = view.getUint32(20, true);
    const isHandshake = command === COMMAND.CNXN || command === COMMAND.AUTH;
    const maxLength = isHandshake ? MAX_HANDSHAKE_PAYLOAD_LENGTH : options.getMaxPayloadLength();
    if (magic !== calculateMagic(command)) {
      rejectPacket('invalidHeader', `magic ${magic} does not match command ${command}`);
      return;
    }
    if (payloadLength > maxLength) {
      rejectPacket('payloadTooLong', `payloadLength ${payloadLength} exceeds ${maxLength}`);
      return;
    }
    if (payloadLength > payloadBuffer.length) payloadBuffer = new Uint8Array(payloadLength);
    receivedLength = 0;
    partialPacket = {
      command,
      arg0: view.getUint32(4, true),
      arg1: view.getUint32(8, true),
      checksum: view.getUint32(16, true),
      payload: payloadBuffer.subarray(0, payloadLength),
    };
    if (payloadLength === 0) completePacket(partialPacket);
  }

  function receivePayload(packet: ReceivedPacket, bytes: Uint8Array): void {
    const remainingLength = packet.payload.length - receivedLength;
    const endsTransfer = bytes.length === 0 || bytes.length % MAX_PACKET_SIZE !== 0;
    if (remainingLength === 0 && bytes.length > 0) {
      const detail = `payloadLength ${receivedLength} is a multiple of ${MAX_PACKET_SIZE}`;
      rejectPacket('missingZeroLengthPacket', detail);
    } else if (bytes.length > remainingLength || (endsTransfer && bytes.length < remainingLength)) {
      const detail = `payload transfer has ${bytes.length} bytes, expected ${remainingLength}`;
      rejectPacket(bytes.length === 0 ? 'unexpectedZeroLengthPacket' : 'transferBoundary', detail);
    } else {
      packet.payload.set(bytes, receivedLength);
      receivedLength += bytes.length;
      if (endsTransfer) completePacket(packet);
    }
  }

  return {
    receiveTransfer(bytes) {
      // adbd ignores an empty read between packets.
      if (partialPacket) receivePayload(partialPacket, bytes);
      else if (bytes.length > 0) receiveHeader(bytes);
    },
    discardPartialInput() {
      partialPacket = null;
    },
  };
}
