import type { ArchiveEntry } from '@/domain/install/apkInfo';
import type { LocalFile } from '@/ports/fileAccess';
import type { Ports } from '@/ports/ports';

import { mapFileError } from './fileErrors';

/** Extracts one entry of `archive`, and deletes the extracted file when `readFile` settles. */
export async function withExtractedEntry<Result>(
  { apkReader, fileAccess }: Ports,
  archive: LocalFile,
  entry: ArchiveEntry,
  readFile: (file: LocalFile) => Promise<Result>,
): Promise<Result> {
  const file = await mapFileError(
    apkReader.extractArchiveEntry(archive.uri, entry),
    'archiveCorrupt',
  );
  try {
    return await readFile(file);
  } finally {
    fileAccess.deleteTemporaryFile(file.uri);
  }
}
