import {
  FileSystemError,
  findFile,
  isDirectory,
  resolvePath,
  type FileWriter,
} from '../../phone/fileSystem';
import type { SimulatedPhone } from '../../phone/simulatedPhone';
import { concatenateBytes, decodeText, encodeText, encodeWords } from '../bytes';
import type { ViolationRecorder } from '../protocolViolation';
import type { AdbService, StreamOutput } from './adbStream';
import { createFrameReader, type FrameBody } from './frameReader';

const REQUEST_HEADER_LENGTH = 8;
const MAX_DATA_LENGTH = 64 * 1024;
const MAX_PATH_LENGTH = 1024;
const FILE_MODE = 0o100644;
const DIRECTORY_MODE = 0o040771;
const IGNORE_REMAINING_INPUT: FrameBody = { length: Infinity };

/** After an early FAIL, adbd discards DATA until DONE and then closes the stream. */
type Upload = { status: 'writing'; path: string; writer: FileWriter } | { status: 'failed' };

export function startSync(
  output: StreamOutput,
  phone: SimulatedPhone,
  recordViolation: ViolationRecorder,
): AdbService {
  let upload: Upload | null = null;

  function sendReply(id: string, words: number[], body: Uint8Array = new Uint8Array(0)): void {
    output.writeBytes(encodeText(id), encodeWords(words), body);
  }

  function sendFailure(message: string): void {
    const body = encodeText(message);
    sendReply('FAIL', [body.length], body);
  }

  function deletePartialFile(): void {
    if (upload?.status === 'writing') delete phone.state.files[resolvePath(upload.path)];
  }

  function failUpload(operation: string, error: unknown): void {
    if (!(error instanceof FileSystemError)) throw error;
    deletePartialFile();
    upload = { status: 'failed' };
    sendFailure(`${operation}: ${error.message}`);
  }

  function rejectRequest(detail: string): FrameBody {
    recordViolation('invalidSyncRequest', detail);
    sendFailure(detail);
    output.endStream();
    return IGNORE_REMAINING_INPUT;
  }

  function sendStat(path: string): void {
    const file = findFile(phone.state, path);
    const modifiedSeconds = Math.floor(Date.now() / 1000);
    if (file) sendReply('STAT', [FILE_MODE, file.sizeBytes, modifiedSeconds]);
    else if (isDirectory(path)) sendReply('STAT', [DIRECTORY_MODE, 4096, modifiedSeconds]);
    else sendReply('STAT', [0, 0, 0]);
  }

  function startUpload(pathAndMode: string): void {
    const path = /^([^]+),\d+$/.exec(pathAndMode)?.[1];
    if (path === undefined) {
      rejectRequest(`SEND argument ${pathAndMode} has no decimal mode`);
      return;
    }
    try {
      upload = { status: 'writing', path, writer: phone.openFileWriter(path) };
    } catch (error) {
      failUpload("couldn't create file", error);
    }
  }

  function writeUploadBytes(bytes: Uint8Array): void {
    try {
      if (upload?.status === 'writing') upload.writer.writeBytes(bytes);
    } catch (error) {
      failUpload('write failed', error);
    }
  }

  function finishUpload(): void {
    const hasFailed = upload?.status === 'failed';
    upload = null;
    phone.notifyStateChanged();
    if (hasFailed) output.endStream();
    else sendReply('OKAY', [0]);
  }

  function readPath(length: number, onPath: (path: string) => void): FrameBody {
    if (length > MAX_PATH_LENGTH) return rejectRequest(`path length ${length} exceeds 1024`);
    const parts: Uint8Array[] = [];
    return {
      length,
      onBytes: (bytes) => parts.push(bytes.slice()),
      onEnd: () => onPath(decodeText(concatenateBytes(parts))),
    };
  }

  function readUploadRequest(id: string, length: number): FrameBody {
    if (id === 'DONE') return { length: 0, onEnd: finishUpload };
    if (id !== 'DATA') return rejectRequest(`request ${id} interrupts a SEND`);
    if (length > MAX_DATA_LENGTH) return rejectRequest(`DATA length ${length} exceeds 65536`);
    return { length, onBytes: writeUploadBytes };
  }

  function readRequest(header: DataView): FrameBody {
    const id = String.fromCharCode(...[0, 1, 2, 3].map((index) => header.getUint8(index)));
    const length = header.getUint32(4, true);
    if (upload) return readUploadRequest(id, length);
    if (id === 'SEND') return readPath(length, startUpload);
    if (id === 'STAT') return readPath(length, sendStat);
    if (id === 'QUIT') return { length: 0, onEnd: output.endStream };
    return rejectRequest(`request ${id} is not SEND, STAT or QUIT`);
  }

  return {
    receiveBytes: createFrameReader(REQUEST_HEADER_LENGTH, readRequest),
    stopService: deletePartialFile,
  };
}
