import type { UsbConnection } from '@/ports/usbTransport';

import { decodeCString, encodeText } from '../bytes';
import { createReadThrottle } from '../eventLoop';
import { ProtocolError } from '../protocolError';
import type { UsbLink } from '../usbLink';
import { startWatchdog } from '../watchdog';
import { type AdbBanner, HOST_BANNER, parseBanner } from './banner';
import { AdbCommand, decodeHeader, type PacketHeader, VERSION_WITHOUT_CHECKSUM } from './packet';
import { readPayload } from './packetReader';
import type { PacketWriter } from './packetWriter';
import { encodeAdbPublicKey } from './rsa/adbPublicKey';
import { AUTH_TOKEN_LENGTH, signAuthToken } from './rsa/authSignature';
import type { RsaKey } from './rsa/rsaKey';

export const HANDSHAKE_TIMEOUT_MS = 10_000;

/** Devices offer up to 1 MiB. A payload is decoded in one step, so its size bounds a UI pause. */
const HOST_MAX_PAYLOAD_LENGTH = 256 * 1024;

/** Every device accepts this length, and CNXN and AUTH payloads never exceed it. */
const BASE_PAYLOAD_LENGTH = 4096;

const AuthType = { TOKEN: 1, SIGNATURE: 2, RSAPUBLICKEY: 3 } as const;

const PUBLIC_KEY_NAME = 'sysdeck@android';

export interface HandshakeOptions {
  key: RsaKey;
  /**
   * Called when the device shows "Allow USB debugging?". A denial sends nothing, so from then on
   * only an acceptance, a detach or `signal` ends the wait.
   */
  onAuthorizationPending?: () => void;
  signal?: AbortSignal;
}

export interface HandshakeResult {
  banner: AdbBanner;
  maxPayloadLength: number;
}

/** Discards what an earlier session left queued: other commands and their payload transfers. */
async function readHandshakeHeader(connection: UsbConnection): Promise<PacketHeader> {
  const throttle = createReadThrottle();
  for (;;) {
    const transfer = await connection.readBulk(connection.maxPacketSize);
    const header = decodeHeader(transfer);
    if (header?.command === AdbCommand.CNXN || header?.command === AdbCommand.AUTH) return header;
    if (header?.command === AdbCommand.STLS) {
      throw new ProtocolError('unsupported', 'the device requires TLS (STLS)');
    }
    if (throttle.recordTransfer(transfer.length)) await throttle.yieldTurn();
  }
}

function validateAuthToken(authType: number, token: Uint8Array): void {
  if (authType === AuthType.TOKEN && token.length === AUTH_TOKEN_LENGTH) return;
  throw new ProtocolError(
    'malformed',
    `AUTH with type ${authType} and payloadLength ${token.length} is not a token`,
  );
}

function negotiateMaxPayloadLength(deviceMaxPayloadLength: number): number {
  if (deviceMaxPayloadLength < BASE_PAYLOAD_LENGTH) {
    throw new ProtocolError(
      'malformed',
      `maxPayloadLength ${deviceMaxPayloadLength} is below ${BASE_PAYLOAD_LENGTH}`,
    );
  }
  return Math.min(deviceMaxPayloadLength, HOST_MAX_PAYLOAD_LENGTH);
}

/** Closes the link and rejects with a `ProtocolError` on any failure. */
export async function performHandshake(
  connection: UsbConnection,
  link: UsbLink,
  writer: PacketWriter,
  { key, onAuthorizationPending, signal }: HandshakeOptions,
): Promise<HandshakeResult> {
  const watchdog = startWatchdog({ timeoutMs: HANDSHAKE_TIMEOUT_MS, signal }, (interruption) => {
    link.closeWithError(new ProtocolError(interruption, `handshake ended as ${interruption}`));
  });
  let tokenCount = 0;

  /** A second token means that the device does not know the key. Later ones need no answer. */
  function answerToken(token: Uint8Array): void {
    tokenCount += 1;
    if (tokenCount === 1) {
      writer.sendPacket(AdbCommand.AUTH, AuthType.SIGNATURE, 0, signAuthToken(key, token));
    } else if (tokenCount === 2) {
      const publicKey = encodeText(`${encodeAdbPublicKey(key)} ${PUBLIC_KEY_NAME}\0`);
      writer.sendPacket(AdbCommand.AUTH, AuthType.RSAPUBLICKEY, 0, publicKey);
      watchdog.restartTimeout(null);
      onAuthorizationPending?.();
    }
  }

  try {
    if (signal?.aborted) throw new ProtocolError('aborted', 'handshake ended as aborted');
    const hostBanner = encodeText(HOST_BANNER);
    writer.sendPacket(
      AdbCommand.CNXN,
      VERSION_WITHOUT_CHECKSUM,
      HOST_MAX_PAYLOAD_LENGTH,
      hostBanner,
    );
    for (;;) {
      const { command, arg0, arg1, payloadLength } = await readHandshakeHeader(connection);
      const payload = await readPayload(connection, payloadLength, BASE_PAYLOAD_LENGTH);
      if (command === AdbCommand.CNXN) {
        if (arg0 >= VERSION_WITHOUT_CHECKSUM) writer.disableChecksum();
        const banner = parseBanner(decodeCString(payload));
        return { banner, maxPayloadLength: negotiateMaxPayloadLength(arg1) };
      }
      validateAuthToken(arg0, payload);
      answerToken(payload);
    }
  } catch (error) {
    link.closeWithError(error);
    throw await link.closed;
  } finally {
    watchdog.stopWatchdog();
  }
}
