import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFileAccess } from '@/adapters/expoFileAccess';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const fileAccess = createExpoFileAccess();
const CONTENT = 'content';

function stubPickedDocument(size: number | undefined): File {
  const document = new File(Paths.document, 'picked');
  document.write(CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: document.uri, name: 'My app.xapk', size, lastModified: 0 }],
  });
  return document;
}

afterEach(() => jest.restoreAllMocks());

test('resolves null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileAccess.pickAppFile()).toBeNull();
});

test('picks a text file without copying it', async () => {
  const document = stubPickedDocument(CONTENT.length);

  const file = await fileAccess.pickTextFile();

  expect(file).toMatchObject({ uri: document.uri, sizeBytes: CONTENT.length });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

test('rejects a text file of unknown size', async () => {
  stubPickedDocument(undefined);

  await expect(fileAccess.pickTextFile()).rejects.toThrow('reports no size');
});

test('rejects an app file whose copy is incomplete', async () => {
  stubPickedDocument(CONTENT.length + 1);

  await expect(fileAccess.pickAppFile()).rejects.toThrow('has 7 bytes, expected 8');
});

test('deleting all temporary files deletes the copy and keeps the document', async () => {
  const document = stubPickedDocument(CONTENT.length);
  const copy = new File((await fileAccess.pickAppFile())?.uri ?? '');
  expect(copy.exists).toBe(true);

  fileAccess.deleteAllTemporaryFiles();

  expect(copy.exists).toBe(false);
  expect(document.exists).toBe(true);
});

test("refuses to delete the user's own document", () => {
  expect(() => fileAccess.deleteTemporaryFile('content://documents/1')).toThrow(RangeError);
});

test('saves text in the picked directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

  expect(await fileAccess.saveTextFile('list.json', '[]')).toBe(true);
  expect(await new File(Paths.document, 'list.json').text()).toBe('[]');
});

test('resolves false when the directory picker is cancelled', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

  expect(await fileAccess.saveTextFile('list.json', '[]')).toBe(false);
});
