import { LOOPBACK_HOST } from './settings';

/** Keeps Google's auth library from requesting the cloud metadata server. `ownPort` is a port of the caller. */
export function createMetadataEnvironment(ownPort: number): Record<string, string> {
  return { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ownPort}` };
}
