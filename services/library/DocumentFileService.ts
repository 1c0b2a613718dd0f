export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface FileSample {
  head: Uint8Array;
  tail: Uint8Array;
  sizeBytes: number;
}

export interface ShareOptions {
  /** The name that the receiving app shows. */
  fileName: string;
  mimeType: string;
}

/** Binary file operations. Paths are the relative paths of `FileStorage`. */
export interface DocumentFileService {
  /** Rejects on a status outside 2xx and on abort. A rejected call can leave a partial file at `path`. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  /** Reads the first `headBytes` and the last `tailBytes` bytes, or fewer from a shorter file. */
  readFileSample(path: string, headBytes: number, tailBytes: number): Promise<FileSample>;
  getFreeSpaceBytes(): number;
  shareFile(path: string, options: ShareOptions): Promise<void>;
}
