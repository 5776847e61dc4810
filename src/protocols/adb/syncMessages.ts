import type { FileChunkReader } from '@/ports/fileAccess';

import { createDataView, decodeCString, encodeText } from '../bytes';
import { ProtocolError } from '../protocolError';

const SyncId = {
  SEND: 0x444e4553,
  DATA: 0x41544144,
  DONE: 0x454e4f44,
  OKAY: 0x59414b4f,
  FAIL: 0x4c494146,
} as const;

/** A four-character id and a little-endian 32-bit value. */
const SYNC_HEADER_LENGTH = 8;
const MAX_SYNC_DATA_LENGTH = 64 * 1024;
const MAX_SYNC_PATH_LENGTH = 1024;

/** A regular file with the permissions rw-r--r--. */
const FILE_MODE = 0o100644;

export type SyncStatus = { type: 'okay' } | { type: 'fail'; message: string };

export interface DataPayload {
  bytes: Uint8Array;
  /** 0 at the end of the file. */
  fileByteCount: number;
}

function writeSyncHeader(target: Uint8Array, offset: number, id: number, value: number): void {
  const view = createDataView(target);
  view.setUint32(offset, id, true);
  view.setUint32(offset + 4, value, true);
}

export function encodeSendRequest(destinationPath: string): Uint8Array {
  const argument = encodeText(`${destinationPath},${FILE_MODE}`);
  if (argument.length > MAX_SYNC_PATH_LENGTH) {
    throw new RangeError(
      `destinationPath with its mode is ${argument.length} bytes, above ${MAX_SYNC_PATH_LENGTH}`,
    );
  }
  const request = new Uint8Array(SYNC_HEADER_LENGTH + argument.length);
  writeSyncHeader(request, 0, SyncId.SEND, argument.length);
  request.set(argument, SYNC_HEADER_LENGTH);
  return request;
}

/** Fills `buffer` with DATA messages, because each payload costs a round trip. */
export function readDataPayload(reader: FileChunkReader, buffer: Uint8Array): DataPayload {
  let offset = 0;
  let fileByteCount = 0;
  while (offset + SYNC_HEADER_LENGTH < buffer.length) {
    const dataOffset = offset + SYNC_HEADER_LENGTH;
    const chunk = reader.readBytes(Math.min(MAX_SYNC_DATA_LENGTH, buffer.length - dataOffset));
    if (chunk.length === 0) break;
    writeSyncHeader(buffer, offset, SyncId.DATA, chunk.length);
    buffer.set(chunk, dataOffset);
    offset = dataOffset + chunk.length;
    fileByteCount += chunk.length;
  }
  return { bytes: buffer.subarray(0, offset), fileByteCount };
}

export function encodeDoneRequest(modifiedAtMs: number): Uint8Array {
  const request = new Uint8Array(SYNC_HEADER_LENGTH);
  writeSyncHeader(request, 0, SyncId.DONE, Math.floor(modifiedAtMs / 1000));
  return request;
}

/** Returns null while `bytes` holds only a part of the status. */
export function parseSyncStatus(bytes: Uint8Array): SyncStatus | null {
  if (bytes.length < SYNC_HEADER_LENGTH) return null;
  const view = createDataView(bytes);
  const id = view.getUint32(0, true);
  const messageLength = view.getUint32(4, true);
  if (id === SyncId.OKAY) return { type: 'okay' };
  if (id !== SyncId.FAIL || messageLength > MAX_SYNC_DATA_LENGTH) {
    throw new ProtocolError(
      'malformed',
      `sync reply with id 0x${id.toString(16)} and length ${messageLength} is not a status`,
    );
  }
  const message = bytes.subarray(SYNC_HEADER_LENGTH, SYNC_HEADER_LENGTH + messageLength);
  return message.length < messageLength ? null : { type: 'fail', message: decodeCString(message) };
}
