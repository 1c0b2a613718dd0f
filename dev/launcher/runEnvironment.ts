import { setTimeout as delay } from 'node:timers/promises';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import type { SourceJob } from '../../domain/sourceStatus';
import { runFederationTask, runSchedule } from '../emulators/runFunctions';
import { LIVE_ENTRY_FILE, SIMULATED_ENTRY_FILE, type EmulatorAddress } from '../emulators/settings';
import { startEmulators } from '../emulators/startEmulators';
import { startSites } from '../sites/startSites';
import { connectEmulatorDatabase } from './emulatorDatabase';
import { waitForFirstRun } from './jobProgress';
import type { LaunchOptions } from './launchOptions';
import { applySampleOutages, applySampleRevisions } from './sampleScenario';
import type { ServiceGroup } from './serviceGroup';
import { EMULATOR_PORTS, SITES_PORT } from './settings';
import { startMetro } from './startMetro';
import { printAddresses, printStatus } from './terminalOutput';

const CRAWL_INTERVAL_MS = 60 * 60_000;
const CRAWLS_PER_DAY = 24;
const DAILY_JOBS: SourceJob[] = ['calendar', 'documents'];

/** The emulator fires no schedule by itself. */
async function repeatSchedules(emulators: EmulatorAddress, signal: AbortSignal): Promise<never> {
  for (let crawlCount = 1; ; crawlCount++) {
    await delay(CRAWL_INTERVAL_MS, undefined, { signal });
    const jobs: SourceJob[] = ['announcements', ...(crawlCount % CRAWLS_PER_DAY === 0 ? DAILY_JOBS : [])];
    printStatus(`Running the scheduled jobs: ${jobs.join(', ')}`);
    for (const job of jobs) await runSchedule(emulators, job);
  }
}

/** Adds each service to `services`, fills the database, and runs until `signal` aborts. */
export async function runEnvironment(
  options: LaunchOptions,
  services: ServiceGroup,
  signal: AbortSignal,
): Promise<never> {
  const { host, isLive } = options;
  const emulatorAddress = { host, ports: EMULATOR_PORTS };
  const { readStatuses, markItemsDue } = connectEmulatorDatabase(emulatorAddress);

  async function runJob(job: SourceJob, federationId: string): Promise<void> {
    if (job === 'announcements') await markItemsDue(federationId);
    await runFederationTask(emulatorAddress, job, simulator.getSite(federationId).entry);
  }

  // A live crawl needs no simulated site, but still needs the push inbox.
  const simulator = await startSites({
    host,
    port: SITES_PORT,
    runJob,
    federationIds: isLive ? [] : undefined,
  });
  services.addService('The site simulator', { stop: simulator.close });
  if (!isLive) applySampleOutages(simulator);

  printStatus('Starting Metro and the Firebase emulators, which can take a minute');
  services.addService('Metro for dev/browser', startMetro('browser', options));
  services.addService('Metro for dev/phone', startMetro('phone', options));
  const entryFile = isLive ? LIVE_ENTRY_FILE : SIMULATED_ENTRY_FILE;
  const emulators = await startEmulators({
    ...emulatorAddress,
    entryFile,
    sites: { port: SITES_PORT },
    signal,
  });
  services.addService(`The Firebase CLI (see ${emulators.logFile})`, emulators);

  const progressOptions = {
    federationCount: BUNDLED_FEDERATIONS.length,
    readStatuses,
    reportProgress: printStatus,
    signal,
  };
  async function runFirstJob(job: SourceJob): Promise<void> {
    await runSchedule(emulators, job);
    await waitForFirstRun(job, progressOptions);
  }

  printStatus(`Crawling the ${isLive ? 'real' : 'simulated'} federation sites`);
  await runFirstJob('announcements');
  printStatus('The feed is ready. Calendars and documents follow in the background.');
  printAddresses(options, emulators.logFile);

  for (const job of DAILY_JOBS) await runFirstJob(job);
  if (!isLive) {
    for (const { job, federationId } of applySampleRevisions(simulator, new Date())) {
      signal.throwIfAborted();
      await runJob(job, federationId);
    }
    printStatus('Sample revisions are ready for Yüzme, Voleybol and Güreş');
  }
  printStatus('All data is loaded. The crawl repeats every hour.');
  return repeatSchedules(emulators, signal);
}
