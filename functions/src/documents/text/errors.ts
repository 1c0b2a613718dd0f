/** The bytes are not a readable document: corrupt, truncated, over a limit or of another format. */
export class UnreadableDocumentError extends Error {
  override name = this.constructor.name;
}

export class EncryptedDocumentError extends UnreadableDocumentError {}

export class DocumentTooLargeError extends UnreadableDocumentError {}

/** Wraps a parser's error, so that callers can tell a bad file from a fault of the job. */
export function createParseError(format: string, cause: unknown): UnreadableDocumentError {
  if (cause instanceof UnreadableDocumentError) return cause;
  return new UnreadableDocumentError(`Cannot parse file with format=${format}: ${String(cause)}`, { cause });
}
