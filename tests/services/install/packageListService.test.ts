import { createTextFile } from '../../../dev/samples/sampleFile';
import { LISTED_PACKAGES, SAMPLE_PACKAGE_LISTS } from '../../../dev/samples/samplePackageLists';
import { createTestContext } from '../../support/testContext';

function importSample({ files, services }, sample) {
  files.picker.presetAnswer(sample);
  return services.packageListService.importListFile();
}

test.each(['canta', 'uadSelection', 'uadCsv', 'uadBackup'])('imports the %s file', async (name) => {
  const packageNames = await importSample(createTestContext(), SAMPLE_PACKAGE_LISTS[name]);

  expect(packageNames).toEqual(LISTED_PACKAGES);
});

test('runs nothing from an imported script', async () => {
  const context = createTestContext();

  await importSample(context, SAMPLE_PACKAGE_LISTS.script);

  expect(context.phone.commandLog).toEqual([]);
});

test('refuses a file over 5 MB without reading it', async () => {
  const context = createTestContext();
  const readTextFile = jest.spyOn(context.ports.fileAccess, 'readTextFile');

  await expect(importSample(context, SAMPLE_PACKAGE_LISTS.tooLarge)).rejects.toMatchObject({
    reason: 'listTooLarge',
  });

  expect(readTextFile).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const sample = { ...SAMPLE_PACKAGE_LISTS.canta, isUnreadable: true };

  await expect(importSample(createTestContext(), sample)).rejects.toMatchObject({
    reason: 'fileUnreadable',
  });
});

test('imports a saved list as the disabled and removed apps', async () => {
  const context = createTestContext();
  const { services, files, phone } = context;
  Object.values(phone.state.packages).forEach((app) => {
    app.enabled = app.package !== 'com.example.news';
    app.installedForUser = app.package !== 'com.example.feed';
  });

  await services.packageListService.saveListFile(services.thisPhone.catalog);

  const [savedFile] = files.savedFiles.map(({ name, text }) => createTextFile(name, text));
  expect(await importSample(context, savedFile)).toEqual(['com.example.news', 'com.example.feed']);
});

test('saves no file when no app is disabled or removed', async () => {
  const { services, files, phone } = createTestContext();
  phone.state.packages = {};

  await expect(
    services.packageListService.saveListFile(services.thisPhone.catalog),
  ).rejects.toMatchObject({ reason: 'listHasNoApps' });

  expect(files.savedFiles).toEqual([]);
});
