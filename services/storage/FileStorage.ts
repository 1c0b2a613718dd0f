/** Paths are relative to the app's data directory, whose location changes between iOS app updates. */
export interface FileStorage {
  /** Rejects when the file does not exist. */
  readText(path: string): Promise<string>;
  /** Creates missing directories. Not atomic: an interrupted call can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** Has no effect when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Lists the files directly inside `directoryPath`, or none when it does not exist. */
  listFiles(directoryPath: string): Promise<{ path: string; sizeBytes: number }[]>;
}
