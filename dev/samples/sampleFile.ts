import type { FileChunkReader } from '@/ports/fileAccess';

import { formatApkHeader, type ApkManifest } from '../phone/apkManifest';
import { DEFAULT_SIGNER } from '../phone/packages/packageRows';

export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

const PADDING_BYTE = 0x20;

/** A file whose content is `head` followed by spaces, so that its size costs no memory. */
export interface SampleFile {
  name: string;
  head: string;
  sizeBytes: number;
  /** What the file demonstrates, shown in the simulated picker. */
  description?: string;
  isUnreadable?: boolean;
  /** Absent for a file that is not a ZIP archive. */
  entries?: SampleFile[] | 'encrypted';
}

export type ApkFields = Pick<ApkManifest, 'package' | 'label' | 'icon'> & Partial<ApkManifest>;

export function createTextFile(name: string, text: string): SampleFile {
  return { name, head: text, sizeBytes: new TextEncoder().encode(text).length };
}

export function createBinaryFile(name: string, sizeBytes: number): SampleFile {
  return { name, head: '', sizeBytes };
}

export function createApkFile(name: string, fields: ApkFields): SampleFile {
  const manifest: ApkManifest = {
    versionName: '1.0.0',
    versionCode: 100,
    minSdk: 21,
    targetSdk: 35,
    signer: DEFAULT_SIGNER,
    isTestOnly: false,
    abis: [],
    split: null,
    requiresAbiSplit: false,
    sizeBytes: 640 * KIBIBYTE,
    ...fields,
  };
  const entries = ['AndroidManifest.xml', 'classes.dex', 'resources.arsc'].map((entryName) =>
    createBinaryFile(entryName, 8 * KIBIBYTE),
  );
  return { name, head: formatApkHeader(manifest), sizeBytes: manifest.sizeBytes, entries };
}

export function createArchiveFile(name: string, entries: SampleFile[]): SampleFile {
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  return { name, head: 'PK', sizeBytes, entries };
}

export function createChunkReader({ name, head, sizeBytes }: SampleFile): FileChunkReader {
  const headBytes = new TextEncoder().encode(head);
  let offset = 0;
  let isClosed = false;
  return {
    readBytes(maxByteCount) {
      if (isClosed) throw new Error(`the reader of file ${name} is closed`);
      const bytes = new Uint8Array(Math.min(maxByteCount, sizeBytes - offset)).fill(PADDING_BYTE);
      bytes.set(headBytes.subarray(offset, offset + bytes.length));
      offset += bytes.length;
      return bytes;
    },
    closeReader() {
      isClosed = true;
    },
  };
}
