import type { Federation } from './federation';
import federations from './federations.json';

/** Shipped in the app, so that a first launch works offline, and published to `federations` by the server. */
export const BUNDLED_FEDERATIONS: readonly Federation[] = federations;
