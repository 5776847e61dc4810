import { buildWriteStdinCommand } from '@/domain/commands/fileCommands';

import { createSimulator, type Simulator } from '../../dev/createSimulator';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { SAMPLE_APKS } from '../../dev/samples/sampleApks';
import { SAMPLE_ARCHIVES } from '../../dev/samples/sampleArchives';
import { MEBIBYTE, type SampleFile } from '../../dev/samples/sampleFile';
import { runCommand } from './runCommand';

const APK_PATH = '/data/local/tmp/upload.apk';

let simulator: Simulator;

beforeEach(() => {
  simulator = createSimulator({ scenario: 'shizuku' });
});

async function uploadFile(uri: string) {
  const command = buildWriteStdinCommand(APK_PATH);
  await simulator.ports.shellChannel.uploadFile('shizuku', command, uri, { idleTimeoutMs: 30_000 });
}

async function installSample(sample: SampleFile, options = '') {
  await uploadFile(simulator.files.addTemporaryFile(sample).uri);
  return (await runCommand(simulator.phone, `pm install ${options} ${APK_PATH} 2>&1`)).stdout;
}

async function installEntries(archive: SampleFile, namePattern: RegExp) {
  const { phone, files, ports } = simulator;
  const { uri } = files.addTemporaryFile(archive);
  const listing = await ports.apkReader.listArchiveEntries(uri, 1000);
  const entries = listing.kind === 'entries' ? listing.entries : [];
  const sessionId = /\d+/.exec((await runCommand(phone, 'pm install-create')).stdout)?.[0];
  for (const [index, entry] of entries.filter(({ name }) => namePattern.test(name)).entries()) {
    await uploadFile((await ports.apkReader.extractArchiveEntry(uri, entry)).uri);
    await runCommand(phone, `pm install-write ${sessionId} ${index}.apk ${APK_PATH}`);
  }
  return (await runCommand(phone, `pm install-commit ${sessionId}`)).stdout;
}

test('an uploaded APK installs as the app that its header describes', async () => {
  await installSample(SAMPLE_APKS.ordinary);

  expect(await simulator.ports.packageCatalog.getPackage('com.example.trailmaps')).toMatchObject({
    label: 'Trail Maps',
    versionName: '2.4.1',
    isSystem: false,
  });
});

test.each([
  ['update', '', 'Success'],
  ['oldTarget', '', 'INSTALL_FAILED_DEPRECATED_SDK_VERSION'],
  ['oldTarget', '--bypass-low-target-sdk-block', 'Success'],
  ['testOnly', '', 'INSTALL_FAILED_TEST_ONLY'],
  ['testOnly', '-t', 'Success'],
  ['downgrade', '', 'INSTALL_FAILED_VERSION_DOWNGRADE'],
  ['signatureMismatch', '', 'INSTALL_FAILED_UPDATE_INCOMPATIBLE'],
  ['wrongAbi', '', 'INSTALL_FAILED_NO_MATCHING_ABIS'],
  ['missingSplit', '', 'INSTALL_FAILED_MISSING_SPLIT'],
  ['notApk', '', 'INSTALL_PARSE_FAILED_NOT_APK'],
] as const)('installing sample %s with %j prints %s', async (name, options, text) => {
  expect(await installSample(SAMPLE_APKS[name], options)).toContain(text);
});

test('Android 13 rejects the bypass flag', async () => {
  simulator = createSimulator({ scenario: 'shizuku', profile: 'xiaomi' });

  const output = await installSample(SAMPLE_APKS.oldTarget, '--bypass-low-target-sdk-block');

  expect(output).toContain('Unknown option --bypass-low-target-sdk-block');
});

test('an install needs free space beside the upload', async () => {
  simulator.phone.state.storageCapacityBytes = 4 * MEBIBYTE;

  expect(await installSample(SAMPLE_APKS.ordinary)).toContain(
    'INSTALL_FAILED_INSUFFICIENT_STORAGE',
  );
});

test('an APK written in chunks installs on a second phone', async () => {
  const target = createSimulatedPhone({ profile: 'android6' });
  const { uri } = simulator.files.addTemporaryFile(SAMPLE_APKS.ordinary);
  const reader = simulator.ports.fileAccess.openChunkReader(uri);
  const writer = target.openFileWriter(APK_PATH);

  for (let chunk = reader.readBytes(100); chunk.length > 0; chunk = reader.readBytes(65_536)) {
    writer.writeBytes(chunk);
  }

  expect((await runCommand(target, `pm install ${APK_PATH}`)).stdout).toBe('Success\n');
});

test('a truncated upload does not install', async () => {
  const truncatedApk = { ...SAMPLE_APKS.ordinary, sizeBytes: MEBIBYTE };

  expect(await installSample(truncatedApk)).toContain('INSTALL_PARSE_FAILED_NOT_APK');
});

test.each([
  ['sai', /^base|arm64/, 'Success'],
  ['xapk', /quest\.apk|arm64/, 'Success'],
  ['apkm', /^base|arm64/, 'Success'],
  ['bundletool', /master\.apk|arm64/, 'Success'],
  ['bundletool', /master|arm64/, 'defined multiple times'],
  ['sai', /arm64/, 'must include a base package'],
  ['sai', /^base|xxhdpi/, 'INSTALL_FAILED_MISSING_SPLIT'],
  ['sai', /^base|x86_64/, 'INSTALL_FAILED_NO_MATCHING_ABIS'],
] as const)('a session of archive %s with entries %s prints %s', async (name, pattern, text) => {
  expect(await installEntries(SAMPLE_ARCHIVES[name], pattern)).toContain(text);
});

test.each([
  [SAMPLE_ARCHIVES.encrypted.name, 'encrypted', SAMPLE_ARCHIVES.encrypted],
  [SAMPLE_ARCHIVES.tooManyEntries.name, 'tooManyEntries', SAMPLE_ARCHIVES.tooManyEntries],
  [SAMPLE_APKS.notApk.name, 'notZip', SAMPLE_APKS.notApk],
])('%s is listed as %s', async (_, kind, sample) => {
  const { uri } = simulator.files.addTemporaryFile(sample);

  expect(await simulator.ports.apkReader.listArchiveEntries(uri, 1000)).toEqual({ kind });
});

test('a picked app file is a temporary copy', async () => {
  simulator.files.picker.presetAnswer(SAMPLE_APKS.shellCharacters);

  const file = await simulator.ports.fileAccess.pickAppFile();

  expect([...simulator.files.temporaryFiles.keys()]).toEqual([file?.uri]);
});
