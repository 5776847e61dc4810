import type { FileAccess } from '@/ports/fileAccess';

import { getFreeSpaceBytes } from '../phone/fileSystem';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { createChunkReader } from '../samples/sampleFile';
import type { SimulatedFiles } from '../simulatedFiles';

export function createSimulatedFileAccess(
  files: SimulatedFiles,
  phone: SimulatedPhone,
): FileAccess {
  return {
    async pickAppFile() {
      const file = await files.picker.requestAnswer('app');
      return file && files.addTemporaryFile(file);
    },
    async pickTextFile() {
      const file = await files.picker.requestAnswer('text');
      return file && files.shareDocument(file);
    },
    async readTextFile(uri) {
      const file = files.openFile(uri);
      return new TextDecoder().decode(createChunkReader(file).readBytes(file.sizeBytes));
    },
    async saveTextFile(name, text) {
      const isAccepted = await files.savePrompt.requestAnswer(name);
      if (isAccepted) files.saveFile({ name, text });
      return isAccepted;
    },
    openChunkReader: (uri) => createChunkReader(files.openFile(uri)),
    deleteTemporaryFile: (uri) => void files.temporaryFiles.delete(uri),
    deleteAllTemporaryFiles: () => files.temporaryFiles.clear(),
    getFreeSpaceBytes() {
      const usedBytes = [...files.temporaryFiles.values()].reduce(
        (sum, file) => sum + file.sizeBytes,
        0,
      );
      return Math.max(0, getFreeSpaceBytes(phone.state) - usedBytes);
    },
  };
}
