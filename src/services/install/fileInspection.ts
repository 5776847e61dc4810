import { getUploadPath } from '@/domain/commands/installCommands';
import { OperationError } from '@/domain/failures/operationError';
import type { ApkInfo, ArchiveEntry } from '@/domain/install/apkInfo';
import {
  getLargestEntrySize,
  hasAndroidManifest,
  MAX_ARCHIVE_ENTRY_COUNT,
  parseArchiveLayout,
  sumEntrySizes,
  type ArchiveLayout,
} from '@/domain/install/archiveLayout';
import { selectSplits } from '@/domain/install/splitSelection';
import type { DeviceShell } from '@/ports/deviceShell';
import type { LocalFile } from '@/ports/fileAccess';
import type { Ports } from '@/ports/ports';
import type { TargetDevice } from '@/services/targetDevice';

import { readDeviceConfiguration, readFreeSpaceBytes, readInstalledApp } from './deviceReaders';
import { withExtractedEntry } from './extractedEntry';
import { mapFileError } from './fileErrors';
import type { InstallPlan } from './installPlan';

const UPLOAD_TOKEN_LENGTH = 8;

const LISTING_FAILURES = {
  encrypted: 'archiveEncrypted',
  tooManyEntries: 'archiveTooManyEntries',
  notZip: 'fileNotApk',
} as const;

async function readArchiveLayout({ apkReader }: Ports, file: LocalFile): Promise<ArchiveLayout> {
  const listing = await mapFileError(
    apkReader.listArchiveEntries(file.uri, MAX_ARCHIVE_ENTRY_COUNT),
    'fileUnreadable',
  );
  // An old APKM file is encrypted as a whole, so only its name tells it from any other data.
  if (listing.kind === 'notZip' && /\.apkm$/i.test(file.name)) {
    throw new OperationError('archiveEncrypted');
  }
  if (listing.kind !== 'entries') throw new OperationError(LISTING_FAILURES[listing.kind]);
  if (hasAndroidManifest(listing.entries)) throw new OperationError('apkNotStandalone');
  const layout = parseArchiveLayout(listing.entries);
  if (layout.apks.length === 0) throw new OperationError('fileNotApk');
  return layout;
}

/** Entries are extracted one at a time, so the largest decides. */
function requireSpaceToExtract({ fileAccess }: Ports, entries: ArchiveEntry[]): void {
  if (getLargestEntrySize(entries) > fileAccess.getFreeSpaceBytes()) {
    throw new OperationError('archiveTooLargeToExtract');
  }
}

/** The device holds the whole session and one upload at the same time. */
async function requireSpaceToInstall(shell: DeviceShell, entries: ArchiveEntry[]): Promise<void> {
  const freeBytes = await readFreeSpaceBytes(shell);
  if (freeBytes !== null && sumEntrySizes(entries) + getLargestEntrySize(entries) > freeBytes) {
    throw new OperationError('archiveTooLargeForTarget');
  }
}

async function inspectBaseApk(
  ports: Ports,
  file: LocalFile,
  candidates: ArchiveEntry[],
): Promise<ApkInfo> {
  requireSpaceToExtract(ports, candidates);
  let baseApp: ApkInfo | null = null;
  for (const entry of candidates) {
    const app = await withExtractedEntry(ports, file, entry, ({ uri }) =>
      mapFileError(ports.apkReader.inspectApk(uri), 'archiveCorrupt'),
    );
    if (app && baseApp) throw new OperationError('archiveHasSeveralApps');
    baseApp ??= app;
  }
  if (baseApp === null) throw new OperationError('archiveHasNoBase');
  return baseApp;
}

async function inspectArchive(
  ports: Ports,
  shell: DeviceShell,
  file: LocalFile,
): Promise<Pick<InstallPlan, 'app' | 'archive'>> {
  const { apks, baseCandidates, hasObbFiles } = await readArchiveLayout(ports, file);
  const app = await inspectBaseApk(ports, file, baseCandidates);
  const entries = selectSplits(apks, await readDeviceConfiguration(shell));
  requireSpaceToExtract(ports, entries);
  await requireSpaceToInstall(shell, entries);
  return { app, archive: { entries, hasObbFiles } };
}

/** Tells an APK from a split archive by content, and changes nothing on `device`. */
export async function inspectFile(
  ports: Ports,
  device: TargetDevice,
  file: LocalFile,
): Promise<InstallPlan> {
  if (file.sizeBytes === 0) throw new OperationError('fileEmpty');
  // An APK is tried first, because it often has more entries than an archive may.
  const apk = await mapFileError(ports.apkReader.inspectApk(file.uri), 'fileUnreadable');
  const { app, archive } = apk
    ? { app: apk, archive: null }
    : await inspectArchive(ports, device.shell, file);
  return {
    file,
    app,
    archive,
    installedApp: await readInstalledApp(device, app.package),
    uploadPath: getUploadPath(ports.randomSource.generateUuid().slice(0, UPLOAD_TOKEN_LENGTH)),
  };
}
