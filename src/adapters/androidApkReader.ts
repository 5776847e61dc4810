import type { ApkReader } from '@/ports/apkReader';

import type { PackageCatalogModule } from '../../modules/package-catalog/PackageCatalogModule';
import { getTemporaryDirectory } from './temporaryDirectory';

export function createAndroidApkReader(nativeModule: PackageCatalogModule): ApkReader {
  return {
    inspectApk: (uri) => nativeModule.inspectApk(uri),
    listArchiveEntries: (uri, maxEntryCount) => nativeModule.listArchiveEntries(uri, maxEntryCount),
    extractArchiveEntry: async (uri, { name, sizeBytes }) => {
      const directoryUri = getTemporaryDirectory().uri;
      const fileUri = await nativeModule.extractArchiveEntry(uri, name, sizeBytes, directoryUri);
      return { uri: fileUri, name, sizeBytes };
    },
  };
}
