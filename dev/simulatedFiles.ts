import type { LocalFile } from '@/ports/fileAccess';
import type { KeyValueStorage } from '@/ports/storage';

import { createPrompt, type Prompt } from './prompt';
import type { SampleFile } from './samples/sampleFile';
import { loadState, saveState } from './storedState';

const STORAGE_KEY = 'simulator/savedFiles';

export interface SavedFile {
  name: string;
  text: string;
}

/** The files that the app can reach, as opposed to those that the shell can. */
export interface SimulatedFiles {
  /** The answer is the picked file, or null to cancel. */
  picker: Prompt<'app' | 'text', SampleFile | null>;
  /** The request is the file name. The answer is preset to true. */
  savePrompt: Prompt<string, boolean>;
  /** Picked copies and extracted entries that the app has not deleted, by URI. */
  temporaryFiles: Map<string, SampleFile>;
  readonly savedFiles: readonly SavedFile[];
  addTemporaryFile(file: SampleFile): LocalFile;
  /** Gives the app a URI for a file that it does not own. */
  shareDocument(file: SampleFile): LocalFile;
  saveFile(file: SavedFile): void;
  /** Throws when the file is deleted or unreadable. */
  openFile(uri: string): SampleFile;
}

export function createSimulatedFiles(
  storage: KeyValueStorage | undefined,
  onChange: () => void,
): SimulatedFiles {
  const temporaryFiles = new Map<string, SampleFile>();
  const documents = new Map<string, SampleFile>();
  const savedFiles = loadState<SavedFile[]>(storage, STORAGE_KEY) ?? [];
  const savePrompt = createPrompt<string, boolean>(onChange);
  savePrompt.presetAnswer(true);
  let nextFileId = 1;

  function registerFile(
    table: Map<string, SampleFile>,
    baseUri: string,
    file: SampleFile,
  ): LocalFile {
    const uri = `${baseUri}/${nextFileId++}`;
    table.set(uri, file);
    return { uri, name: file.name, sizeBytes: file.sizeBytes };
  }

  return {
    picker: createPrompt(onChange),
    savePrompt,
    temporaryFiles,
    savedFiles,
    addTemporaryFile: (file) =>
      registerFile(temporaryFiles, 'file:///data/user/0/app.sysdeck/cache', file),
    shareDocument: (file) => registerFile(documents, 'content://simulator/document', file),
    saveFile(file) {
      savedFiles.push(file);
      saveState(storage, STORAGE_KEY, savedFiles);
      onChange();
    },
    openFile(uri) {
      const file = temporaryFiles.get(uri) ?? documents.get(uri);
      if (!file) throw new Error(`uri ${uri}: open failed: ENOENT (No such file or directory)`);
      if (file.isUnreadable) throw new Error(`uri ${uri}: read failed: EIO (I/O error)`);
      return file;
    },
  };
}
