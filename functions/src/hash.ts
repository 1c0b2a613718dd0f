import { createHash } from 'node:crypto';

const ID_HASH_LENGTH = 16;

/** Returns the SHA-256 of `content` in hexadecimal. */
export function computeHash(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Returns a deterministic id, so that a repeated task writes the same record. */
export function createRecordId(federationId: string, key: string): string {
  return `${federationId}-${computeHash(key).slice(0, ID_HASH_LENGTH)}`;
}
