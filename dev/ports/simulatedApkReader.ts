import type { ApkReader } from '@/ports/apkReader';
import type { FileAccess } from '@/ports/fileAccess';

import { parseApkHeader } from '../phone/apkManifest';
import type { SimulatedFiles } from '../simulatedFiles';

export function createSimulatedApkReader(files: SimulatedFiles, fileAccess: FileAccess): ApkReader {
  return {
    async inspectApk(uri) {
      const { head, sizeBytes } = files.openFile(uri);
      const manifest = parseApkHeader(head, sizeBytes);
      if (manifest === null || manifest.split !== null) return null;
      const { label, versionName, versionCode, targetSdk } = manifest;
      return { package: manifest.package, label, versionName, versionCode, targetSdk };
    },
    async listArchiveEntries(uri, maxEntryCount) {
      const { entries } = files.openFile(uri);
      if (entries === undefined) return { kind: 'notZip' };
      if (entries === 'encrypted') return { kind: 'encrypted' };
      if (entries.length > maxEntryCount) return { kind: 'tooManyEntries' };
      return {
        kind: 'entries',
        entries: entries.map(({ name, sizeBytes }) => ({ name, sizeBytes })),
      };
    },
    async extractArchiveEntry(uri, { name, sizeBytes }) {
      const { entries } = files.openFile(uri);
      const entry = Array.isArray(entries) ? entries.find((file) => file.name === name) : undefined;
      if (!entry || entry.isUnreadable || entry.sizeBytes !== sizeBytes) {
        throw new Error(`entry ${JSON.stringify(name)} of uri ${uri} is absent or corrupt`);
      }
      if (sizeBytes > fileAccess.getFreeSpaceBytes()) {
        throw new Error(`sizeBytes ${sizeBytes}: write failed: ENOSPC (No space left on device)`);
      }
      return files.addTemporaryFile(entry);
    },
  };
}
