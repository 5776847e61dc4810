export interface LocalFile {
  uri: string;
  /** For display only. Never command text. */
  name: string;
  sizeBytes: number;
}

export interface FileChunkReader {
  /** Returns an empty array at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  closeReader(): void;
}

export interface FileAccess {
  /** Resolves a temporary copy, which the caller deletes, or null when the user cancels. */
  pickAppFile(): Promise<LocalFile | null>;
  /** Resolves the user's own file, without a copy, or null when the user cancels. */
  pickTextFile(): Promise<LocalFile | null>;
  readTextFile(uri: string): Promise<string>;
  /** Asks where to save the file. Resolves false when the user cancels. */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
  openChunkReader(uri: string): FileChunkReader;
  /** Does nothing when the file is already deleted. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes every picked copy and extracted entry, such as those that a killed process left. */
  deleteAllTemporaryFiles(): void;
  getFreeSpaceBytes(): number;
}
