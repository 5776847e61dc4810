import { createServices } from '@/services/createServices';
import type { InstallProgress } from '@/services/install/installRun';

import { SAMPLE_APKS } from '../../../dev/samples/sampleApks';
import { createApkFile, createBinaryFile } from '../../../dev/samples/sampleFile';
import { inspectSample, installSample, listLeftovers } from '../../support/installSupport';
import { createTestContext, listHistory } from '../../support/testContext';

const TRAIL_MAPS = 'com.example.trailmaps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('inspection', () => {
  test.each([
    ['fileEmpty', SAMPLE_APKS.empty],
    ['fileNotApk', SAMPLE_APKS.notApk],
    ['fileUnreadable', SAMPLE_APKS.unreadable],
    [
      'apkNotStandalone',
      createApkFile('a.apk', { package: 'a.b', label: 'A', icon: 'map', split: 'x' }),
    ],
  ])('refuses a file as %s before any command', async (reason, sample) => {
    const context = createTestContext();

    await expect(inspectSample(context, sample)).rejects.toMatchObject({ reason });

    expect(context.phone.commandLog).toEqual([]);
  });

  test('accepts an APK with more entries than an archive may have', async () => {
    const entries = Array.from({ length: 3000 }, (_, index) => createBinaryFile(`res/${index}`, 1));

    const plan = await inspectSample(createTestContext(), { ...SAMPLE_APKS.ordinary, entries });

    expect(plan).toMatchObject({ app: { package: TRAIL_MAPS }, archive: null });
  });
});

describe('install', () => {
  test('records the upload, the install and the deletion', async () => {
    const context = createTestContext();

    await installSample(context, SAMPLE_APKS.ordinary);

    const lines = listHistory(context.services).map(
      ({ status, command }) => `${status}: ${command}`,
    );
    expect(lines.map((line) => line.replace(/sysdeck-\w{8}\.apk$/, 'x.apk')).reverse()).toEqual([
      'ok: upload /data/local/tmp/x.apk',
      'ok: pm install --user 0 /data/local/tmp/x.apk',
      'ok: rm -f /data/local/tmp/x.apk',
    ]);
  });

  test('reports the upload up to the file size, then the install', async () => {
    const reports: InstallProgress[] = [];
    const { sizeBytes } = SAMPLE_APKS.ordinary;

    await installSample(createTestContext(), SAMPLE_APKS.ordinary, {
      onProgress: (progress) => reports.push(progress),
    });

    expect(reports.slice(-2)).toEqual([
      { phase: 'uploading', sentBytes: sizeBytes, totalBytes: sizeBytes },
      { phase: 'installing' },
    ]);
  });

  test('counts "Completed with warning(s)" with exit code 1 as installed', async () => {
    const context = createTestContext();
    await installSample(context, SAMPLE_APKS.ordinary);
    const stdout = 'Warning: Could not validate the dex paths\nCompleted with warning(s)\n';
    context.phone.scriptReply('pm install', { exitCode: 1, stdout });

    await installSample(context, SAMPLE_APKS.ordinary);

    expect(listHistory(context.services)[1]).toMatchObject({ status: 'ok', exitCode: 1 });
  });

  test('reports a failed reinstall of the installed version', async () => {
    const context = createTestContext();
    await installSample(context, SAMPLE_APKS.ordinary);
    context.phone.state.behavior.canInstallFromShell = false;

    await expect(installSample(context, SAMPLE_APKS.ordinary)).rejects.toMatchObject({
      reason: 'installUserRestricted',
    });
  });

  test('reports "Success" that leaves the old version as no effect', async () => {
    const context = createTestContext();
    context.phone.scriptReply('pm install', { exitCode: 0, stdout: 'Success\n' });

    await expect(installSample(context, SAMPLE_APKS.update)).rejects.toMatchObject({
      reason: 'noEffect',
    });
  });

  test('counts an update that ends the channel as installed', async () => {
    const context = createTestContext();
    const { runCommand } = context.shell;
    jest.spyOn(context.shell, 'runCommand').mockImplementationOnce(async (...parameters) => {
      await runCommand(...parameters);
      return { termination: 'disconnected', exitCode: null, stdout: '', stderr: '' };
    });

    await expect(installSample(context, SAMPLE_APKS.update)).resolves.toBeUndefined();
  });

  test('times out after 30 s without upload progress', async () => {
    const context = createTestContext();
    context.phone.state.faultMode = 'hang';
    const result = installSample(context, SAMPLE_APKS.ordinary).catch((error) => error);

    await jest.advanceTimersByTimeAsync(29_000);
    context.phone.state.faultMode = 'succeed';
    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toMatchObject({ reason: 'timeout' });
  });
});

describe('temporary files', () => {
  test('are deleted after an upload that fills the storage', async () => {
    const context = createTestContext();
    context.phone.state.storageCapacityBytes = SAMPLE_APKS.ordinary.sizeBytes / 2;

    await expect(installSample(context, SAMPLE_APKS.ordinary)).rejects.toMatchObject({
      reason: 'insufficientStorage',
    });

    expect(listLeftovers(context)).toEqual([]);
  });

  test('are deleted when access returns after it was lost during the upload', async () => {
    const context = createTestContext();
    await installSample(context, SAMPLE_APKS.ordinary, {
      onProgress: (progress) => progress.phase === 'installing' && context.access.stopShizuku(),
    }).catch((error) => error);
    expect(listLeftovers(context)).toHaveLength(1);

    context.access.startShizuku();
    await jest.advanceTimersByTimeAsync(50);

    expect(listLeftovers(context)).toEqual([]);
  });

  test('are deleted at the launch after a kill', async () => {
    const context = createTestContext();
    jest.spyOn(context.shell, 'runCommand').mockReturnValue(new Promise(jest.fn()));
    void installSample(context, SAMPLE_APKS.ordinary);
    await jest.advanceTimersByTimeAsync(50);
    expect(listLeftovers(context)).toHaveLength(2);

    createServices(context.ports);
    await jest.advanceTimersByTimeAsync(50);

    expect(listLeftovers(context)).toEqual([]);
  });

  test('of a running install survive a clean-up', async () => {
    const context = createTestContext();

    await installSample(context, SAMPLE_APKS.ordinary, {
      onProgress: () => void context.services.installService.cleanUpDevice(context.shell),
    });

    expect(context.phone.state.packages[TRAIL_MAPS]).toBeDefined();
  });
});
