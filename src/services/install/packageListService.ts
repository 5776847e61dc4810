import { format } from 'date-fns';

import { OperationError } from '@/domain/failures/operationError';
import { formatExportedList, type ExportedList } from '@/domain/packageLists/exportedList';
import { MAX_LIST_SIZE_BYTES, parseImportedPackageNames } from '@/domain/packageLists/importedList';
import type { FileAccess } from '@/ports/fileAccess';
import type { PackageCatalog } from '@/ports/packageCatalog';

import { mapFileError } from './fileErrors';

/** A method that opens a picker rejects as `cancelled` when the user dismisses it. */
export interface PackageListService {
  importListFile(): Promise<string[]>;
  /** Rejects when no app is disabled or removed. */
  exportList(catalog: PackageCatalog): Promise<ExportedList>;
  saveListFile(catalog: PackageCatalog): Promise<ExportedList>;
}

async function exportList(catalog: PackageCatalog): Promise<ExportedList> {
  const list = formatExportedList(await catalog.listPackages());
  if (list.packageCount === 0) throw new OperationError('listHasNoApps');
  return list;
}

export function createPackageListService(fileAccess: FileAccess): PackageListService {
  return {
    exportList,
    async importListFile() {
      const file = await mapFileError(fileAccess.pickTextFile(), 'fileUnreadable');
      if (file === null) throw new OperationError('cancelled');
      if (file.sizeBytes > MAX_LIST_SIZE_BYTES) throw new OperationError('listTooLarge');
      const text = await mapFileError(fileAccess.readTextFile(file.uri), 'fileUnreadable');
      return parseImportedPackageNames(text);
    },
    async saveListFile(catalog) {
      const list = await exportList(catalog);
      const fileName = `sysdeck-packages-${format(Date.now(), 'yyyy-MM-dd')}.txt`;
      const isSaved = await mapFileError(
        fileAccess.saveTextFile(fileName, list.text),
        'listNotSaved',
      );
      if (!isSaved) throw new OperationError('cancelled');
      return list;
    },
  };
}
