import { createServices } from '@/services/createServices';

import { SAMPLE_APKS } from '../../../dev/samples/sampleApks';
import { SAMPLE_ARCHIVES } from '../../../dev/samples/sampleArchives';
import { createArchiveFile, createBinaryFile } from '../../../dev/samples/sampleFile';
import { inspectSample, installSample, listLeftovers } from '../../support/installSupport';
import { createTestContext, listHistory } from '../../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['sai', 'com.example.racer'],
  ['bundletool', 'com.example.studio'],
  ['xapk', 'com.example.quest'],
  ['apkm', 'com.example.atlas'],
])(
  'installs the matching splits of the %s layout under any file name',
  async (layout, packageName) => {
    const context = createTestContext();

    await installSample(context, { ...SAMPLE_ARCHIVES[layout], name: 'download.bin' });

    expect(context.phone.state.packages[packageName]?.splits).toEqual([
      'config.arm64_v8a',
      'config.xxhdpi',
      'config.en',
    ]);
  },
);

test('follows the current density and language', async () => {
  const context = createTestContext();
  context.phone.state.display.densityOverride = 320;
  context.phone.state.properties['persist.sys.locale'] = 'de-AT';

  await installSample(context, SAMPLE_ARCHIVES.sai);

  expect(context.phone.state.packages['com.example.racer']?.splits).toEqual([
    'config.arm64_v8a',
    'config.xhdpi',
    'config.de',
  ]);
});

test('holds one extracted entry at a time', async () => {
  const context = createTestContext();
  const fileCounts: number[] = [];

  await installSample(context, SAMPLE_ARCHIVES.sai, {
    onProgress: () => fileCounts.push(context.files.temporaryFiles.size),
  });

  expect(Math.max(...fileCounts)).toBe(2);
});

test('keeps entry names out of commands', async () => {
  const context = createTestContext();

  await installSample(context, SAMPLE_ARCHIVES.hostileNames);

  expect(JSON.stringify(context.phone.commandLog)).not.toMatch(/escape|reboot|split_|base/);
});

test.each([
  ['archiveEncrypted', SAMPLE_ARCHIVES.encrypted],
  ['archiveEncrypted', createBinaryFile('old.apkm', 4096)],
  ['archiveTooManyEntries', SAMPLE_ARCHIVES.tooManyEntries],
  ['archiveTooLargeToExtract', SAMPLE_ARCHIVES.oversized],
  ['archiveHasSeveralApps', createArchiveFile('a.zip', [SAMPLE_APKS.ordinary, SAMPLE_APKS.update])],
  ['archiveHasNoBase', createArchiveFile('a.zip', [createBinaryFile('config.en.apk', 1)])],
  ['fileNotApk', createArchiveFile('photos.zip', [createBinaryFile('a.jpg', 1)])],
])('refuses an archive as %s before any command', async (reason, sample) => {
  const context = createTestContext();

  await expect(inspectSample(context, sample)).rejects.toMatchObject({ reason });

  expect(context.phone.commandLog).toEqual([]);
});

test('abandons the session when an entry is damaged', async () => {
  const context = createTestContext();

  await expect(installSample(context, SAMPLE_ARCHIVES.corruptEntry)).rejects.toMatchObject({
    reason: 'archiveCorrupt',
  });

  expect(listLeftovers(context)).toEqual([]);
});

test('abandons the session when the upload is cancelled', async () => {
  const context = createTestContext();
  const controller = new AbortController();

  const result = installSample(context, SAMPLE_ARCHIVES.sai, {
    signal: controller.signal,
    onProgress: (progress) =>
      'sentBytes' in progress && progress.sentBytes > 0 && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect(listLeftovers(context)).toEqual([]);
});

test('does not abandon a session that a refused commit has closed', async () => {
  const context = createTestContext();
  context.phone.state.behavior.canInstallFromShell = false;

  await expect(installSample(context, SAMPLE_ARCHIVES.sai)).rejects.toMatchObject({
    reason: 'installUserRestricted',
  });

  expect(listHistory(context.services)[1].command).toMatch(/^pm install-commit/);
});

test('abandons the session at the launch after a kill', async () => {
  const context = createTestContext();
  jest.spyOn(context.shell, 'uploadFile').mockReturnValue(new Promise(jest.fn()));
  void installSample(context, SAMPLE_ARCHIVES.sai);
  await jest.advanceTimersByTimeAsync(50);
  expect(Object.keys(context.phone.state.installSessions)).toHaveLength(1);

  createServices(context.ports);
  await jest.advanceTimersByTimeAsync(50);

  expect(listLeftovers(context)).toEqual([]);
});
