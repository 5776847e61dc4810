import type { ShellResult, Termination } from '@/domain/commands/shellResult';
import type { UploadOptions } from '@/ports/deviceShell';
import type { FileChunkReader } from '@/ports/fileAccess';

import { concatBytes } from '../bytes';
import type { Multiplexer } from './multiplexer';
import type { AdbStream } from './stream';
import { toTermination } from './streamTermination';
import {
  encodeDoneRequest,
  encodeSendRequest,
  parseSyncStatus,
  readDataPayload,
} from './syncMessages';

/** Fills one buffer while the other is in transit. A buffer is reused only after its OKAY. */
async function sendFileData(
  stream: AdbStream,
  reader: FileChunkReader,
  maxPayloadLength: number,
  onProgress: UploadOptions['onProgress'],
): Promise<void> {
  let freeBuffer = new Uint8Array(maxPayloadLength);
  let sentBuffer = new Uint8Array(maxPayloadLength);
  let sentBytes = 0;
  for (;;) {
    const { bytes, fileByteCount } = readDataPayload(reader, freeBuffer);
    if (!(await stream.waitUntilWritable())) return;
    stream.restartTimeout();
    if (sentBytes > 0) onProgress?.(sentBytes);
    if (fileByteCount === 0) return stream.sendPayload(encodeDoneRequest(Date.now()));
    stream.sendPayload(bytes);
    sentBytes += fileByteCount;
    [freeBuffer, sentBuffer] = [sentBuffer, freeBuffer];
  }
}

function toPushResult(termination: Termination, replyBytes: Uint8Array): ShellResult {
  if (termination !== 'exited') return { termination, exitCode: null, stdout: '', stderr: '' };
  const status = parseSyncStatus(replyBytes);
  if (status?.type === 'okay') return { termination, exitCode: 0, stdout: '', stderr: '' };
  const stderr = status?.message ?? 'the device closed the sync stream without a status';
  return { termination, exitCode: 1, stdout: '', stderr };
}

/** A FAIL, which can arrive before the upload ends, gives exit code 1 and its text as stderr. */
export async function pushFile(
  multiplexer: Multiplexer,
  reader: FileChunkReader,
  destinationPath: string,
  { idleTimeoutMs, signal, onProgress }: UploadOptions,
): Promise<ShellResult> {
  const sendRequest = encodeSendRequest(destinationPath);
  let replyBytes: Uint8Array = new Uint8Array(0);

  const stream = multiplexer.openStream('sync:', {
    timeoutMs: idleTimeoutMs,
    signal,
    onData(payload) {
      replyBytes = concatBytes(replyBytes, payload);
      if (parseSyncStatus(replyBytes)) stream.closeStream();
    },
  });

  try {
    if (await stream.waitUntilWritable()) {
      stream.sendPayload(sendRequest);
      await sendFileData(stream, reader, multiplexer.maxPayloadLength, onProgress);
    }
    const termination = toTermination(await stream.ended, 'sync');
    return toPushResult(termination, replyBytes);
  } finally {
    stream.closeStream();
  }
}
