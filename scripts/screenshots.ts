import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '../dev/emulators/settings';
import { createServiceGroup } from '../dev/launcher/serviceGroup';
import { METRO_PORTS } from '../dev/launcher/settings';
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
  --attach        Use the backend and the browser preview of a running "npm run dev".`;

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

async function startOwnEnvironment() {
  const backendAddress = await startSampleBackend(services, interruptController.signal);
  const preview = await startPreview('production');
  services.addService('The browser preview', preview);
  return { backendAddress, url: preview.url };
}

try {
  const environment = options.attach
    ? { backendAddress: DEV_BACKEND_ADDRESS, url: `http://${LOOPBACK_HOST}:${METRO_PORTS.browser}` }
    : await startOwnEnvironment();
  const browser = await launchBrowser();
  services.addService('Chromium', { stop: () => browser.close() });

  const catalog = await readSampleCatalog(environment.backendAddress);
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

  for (const [variantName, variant] of variants) {
    for (const scenario of scenarios) {
      interruptController.signal.throwIfAborted();
      const outputPath = `screenshots/${variantName}/${scenario.name}.png`;
      console.log(outputPath);
      await captureScenario({ ...environment, browser }, scenario, variant, outputPath).catch(
        (error: unknown) => {
          console.error(`  Failed: ${String(error)}`);
          process.exitCode = 1;
        },
      );
    }
  }
} finally {
  await services.stopServices();
}
