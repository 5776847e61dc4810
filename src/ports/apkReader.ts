import type { ApkInfo, ArchiveEntry, ArchiveListing } from '@/domain/install/apkInfo';

import type { LocalFile } from './fileAccess';

/** Reads APKs and split archives without loading them into JavaScript memory. */
export interface ApkReader {
  /** Resolves null when the file is not a base APK. Rejects when the file is unreadable. */
  inspectApk(uri: string): Promise<ApkInfo | null>;
  /** Lists the file entries of a ZIP archive. Rejects when the file is unreadable. */
  listArchiveEntries(uri: string, maxEntryCount: number): Promise<ArchiveListing>;
  /**
   * Streams one entry into a temporary file with a generated name. Rejects, and leaves no file,
   * when the entry is corrupt or its size differs from `entry.sizeBytes`.
   */
  extractArchiveEntry(uri: string, entry: ArchiveEntry): Promise<LocalFile>;
}
