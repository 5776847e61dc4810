import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileAccess, FileChunkReader, LocalFile } from '@/ports/fileAccess';

import { getTemporaryDirectory } from './temporaryDirectory';

/** A document provider appends the extension of the MIME type when the file name has another. */
const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
  '.csv': 'text/csv',
  '.json': 'application/json',
};

/**
 * Sets no MIME filter, because providers have no type for split archives and mislabel lists. The
 * picker's own copy is off: it runs on the main thread and before the size is known.
 */
async function pickDocument(): Promise<DocumentPickerAsset | null> {
  const result = await getDocumentAsync({ copyToCacheDirectory: false });
  return result.assets?.[0] ?? null;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function pickAppFile(): Promise<LocalFile | null> {
  const document = await pickDocument();
  if (document === null) return null;

  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  const copy = new File(directory, `${randomUUID()}.apk`);
  try {
    await new File(document.uri).copy(copy);
    // `copy` also resolves when a provider delivers only a part of the document.
    if (copy.size < (document.size ?? 0)) {
      throw new Error(`Copy of ${document.uri} has ${copy.size} bytes, expected ${document.size}`);
    }
  } catch (error) {
    deleteIfPresent(copy);
    throw error;
  }
  return { uri: copy.uri, name: document.name, sizeBytes: copy.size };
}

async function pickTextFile(): Promise<LocalFile | null> {
  const document = await pickDocument();
  if (document === null) return null;
  // The caller's size limit is all that protects memory, so an unknown size cannot pass as 0.
  if (typeof document.size !== 'number') {
    throw new Error(`Provider of ${document.uri} reports no size`);
  }
  return { uri: document.uri, name: document.name, sizeBytes: document.size };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function saveTextFile(fileName: string, text: string): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;
  const mimeType = MIME_TYPE_BY_EXTENSION[Paths.extname(fileName)] ?? 'text/plain';
  directory.createFile(fileName, mimeType).write(text);
  return true;
}

function openChunkReader(uri: string): FileChunkReader {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    readBytes: (maxByteCount) => handle.readBytes(maxByteCount),
    closeReader: () => handle.close(),
  };
}

/** A `content://` URI names the user's own document, which `File.delete` would also delete. */
function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith('file:')) throw new RangeError(`uri ${uri} is not a temporary file`);
  deleteIfPresent(new File(uri));
}

export function createExpoFileAccess(): FileAccess {
  return {
    pickAppFile,
    pickTextFile,
    readTextFile: (uri) => new File(uri).text(),
    saveTextFile,
    openChunkReader,
    deleteTemporaryFile,
    deleteAllTemporaryFiles: () => deleteIfPresent(getTemporaryDirectory()),
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
  };
}
