import { createFunctions } from '../../functions/src/createFunctions';
import { publicAddressPolicy } from '../../functions/src/http/addressPolicy';
import { loadRegistry } from '../../functions/src/sources/registry';
import { createDevDependencies } from './devDependencies';

/** Crawls the real federation sites into the emulators. Pushes and purchases stay fake. */
export const backend = createFunctions({
  ...createDevDependencies(),
  registry: loadRegistry(),
  addressPolicy: publicAddressPolicy,
});
