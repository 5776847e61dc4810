export interface ApkInfo {
  package: string;
  label: string;
  versionName: string | null;
  versionCode: number;
  targetSdk: number;
}

export interface ArchiveEntry {
  /** Untrusted text from the archive. Never a path and never command text. */
  name: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export type ArchiveListing =
  | { kind: 'entries'; entries: ArchiveEntry[] }
  | { kind: 'tooManyEntries' }
  | { kind: 'encrypted' }
  | { kind: 'notZip' };
