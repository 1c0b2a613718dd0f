/** `cleartext`: the file is served only over HTTP. `invalidFile`: the response is an error page or is truncated. */
export type DownloadFailure = 'offline' | 'network' | 'cleartext' | 'invalidFile' | 'storage';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}
