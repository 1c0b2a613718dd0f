import { findChromium } from '../dev/findChromium';
import { publicAddressPolicy } from '../functions/src/http/addressPolicy';
import { createHttpClient } from '../functions/src/http/createHttpClient';
import { createPageRenderer } from '../functions/src/http/createPageRenderer';
import { loadRegistry } from '../functions/src/sources/registry';
import { runSourceChecks } from './sourceChecks/runSourceChecks';

const httpClient = createHttpClient({ addressPolicy: publicAddressPolicy });

process.exitCode = await runSourceChecks(process.argv.slice(2), {
  registry: loadRegistry(),
  httpClient,
  pageRenderer: createPageRenderer({ httpClient, executablePath: findChromium }),
  output: console,
});
