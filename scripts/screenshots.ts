import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { createServiceGroup } from '../dev/launcher/serviceGroup';
import { launchBrowser } from '../dev/preview/previewSession';
import { startPreview } from '../dev/preview/startPreview';
import { captureScenario, VARIANTS } from './screenshots/captureScenario';
import { DEV_BACKEND_ADDRESS, readSampleCatalog, startSampleBackend } from './screenshots/sampleBackend';
import { createAccountScenarios } from './screenshots/scenarios/account';
import { createAnnouncementScenarios } from './screenshots/scenarios/announcements';
import { createLibraryScenarios } from './screenshots/scenarios/library';
import { createPlannerScenarios } from './screenshots/scenarios/planner';

const USAGE = `Usage: npm run screenshots -- [NAME_PREFIX...] [--variant NAME]... [--attach]

  --variant NAME  One of: ${Object.keys(VARIANTS).join(', ')}. The default is all of them.
  --attach        Use the data of a running "npm run dev" instead of crawling first.`;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    attach: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});
const variants = Object.entries(VARIANTS).filter(([name]) => options.variant.includes(name));
if (options.help || variants.length !== options.variant.length) {
  console.log(USAGE);
  process.exit(options.help ? 0 : 2);
}

const services = createServiceGroup();
const interruptController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => interruptController.abort());

try {
  const backendAddress = options.attach
    ? DEV_BACKEND_ADDRESS
    : await startSampleBackend(services, interruptController.signal);
  const server = await startPreview('production');
  services.addService('The browser preview', server);
  const browser = await launchBrowser();
  services.addService('Chromium', { stop: () => browser.close() });

  const catalog = await readSampleCatalog(backendAddress);
  const scenarios = [
    createAnnouncementScenarios,
    createLibraryScenarios,
    createPlannerScenarios,
    createAccountScenarios,
  ]
    .flatMap((createScenarios) => createScenarios(catalog))
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
  if (scenarios.length === 0) throw new Error(`No scenario name starts with: ${namePrefixes.join(', ')}`);

  const captures = variants
    .flatMap(([variantName, variant]) =>
      scenarios.map((scenario) => ({
        scenario,
        variant,
        outputPath: `screenshots/${variantName}/${scenario.name}.png`,
      })),
    )
    .values();

  // The workers share one iterator, so each capture runs once.
  async function runWorker(): Promise<void> {
    for (const { scenario, variant, outputPath } of captures) {
      interruptController.signal.throwIfAborted();
      try {
        await captureScenario({ browser, url: server.url, backendAddress }, scenario, variant, outputPath);
        console.log(outputPath);
      } catch (error) {
        console.error(`${outputPath} failed: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
} finally {
  await services.stopServices();
}
