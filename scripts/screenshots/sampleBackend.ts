import { initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getDocs, getFirestore } from 'firebase/firestore/lite';
import { PROJECT_ID, type BackendAddress } from '../../dev/backendAddress';
import { runFederationTask, runSchedule } from '../../dev/emulators/runFunctions';
import { LOOPBACK_HOST, SIMULATED_ENTRY_FILE, type EmulatorAddress } from '../../dev/emulators/settings';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { connectEmulatorDatabase } from '../../dev/launcher/emulatorDatabase';
import { waitForFirstRun } from '../../dev/launcher/jobProgress';
import { applySampleOutages, applySampleRevisions } from '../../dev/launcher/sampleScenario';
import type { ServiceGroup } from '../../dev/launcher/serviceGroup';
import { EMULATOR_PORTS, SITES_PORT } from '../../dev/launcher/settings';
import { printStatus } from '../../dev/launcher/terminalOutput';
import { startSites } from '../../dev/sites/startSites';
import { CATALOG_SCHEMAS } from '../../domain/catalog';
import { SOURCE_JOBS } from '../../domain/sourceStatus';
import type { SampleCatalog } from './scenario';

export function toBackendAddress({ host, ports }: EmulatorAddress, sitesPort: number): BackendAddress {
  return {
    host,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    sitesPort,
  };
}

export const DEV_BACKEND_ADDRESS = toBackendAddress(
  { host: LOOPBACK_HOST, ports: EMULATOR_PORTS },
  SITES_PORT,
);

/** Starts the simulated sites and the emulators on free ports, and fills them as `npm run dev` does. */
export async function startSampleBackend(
  services: ServiceGroup,
  signal: AbortSignal,
): Promise<BackendAddress> {
  const simulator = await startSites({ port: 0 });
  services.addService('The site simulator', { stop: simulator.close });
  applySampleOutages(simulator);
  const emulators = await startEmulators({
    entryFile: SIMULATED_ENTRY_FILE,
    sites: { port: simulator.port },
    signal,
  });
  services.addService('The Firebase CLI', emulators);

  const { readStatuses, markItemsDue } = connectEmulatorDatabase(emulators);
  const progressOptions = {
    federationCount: simulator.registry.length,
    readStatuses,
    reportProgress: printStatus,
    signal,
  };
  for (const job of SOURCE_JOBS) {
    await runSchedule(emulators, job);
    await waitForFirstRun(job, progressOptions);
  }
  for (const { job, federationId } of applySampleRevisions(simulator, new Date())) {
    if (job === 'announcements') await markItemsDue(federationId);
    await runFederationTask(emulators, job, simulator.getSite(federationId).entry);
  }
  return toBackendAddress(emulators, simulator.port);
}

export async function readSampleCatalog({ host, firestorePort }: BackendAddress): Promise<SampleCatalog> {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'screenshots'));
  connectFirestoreEmulator(firestore, host, firestorePort);

  async function readRecords<Name extends keyof SampleCatalog>(name: Name) {
    const { docs } = await getDocs(collection(firestore, name));
    return docs.map((document) => CATALOG_SCHEMAS[name].parse(document.data()));
  }

  return {
    announcements: await readRecords('announcements'),
    events: await readRecords('events'),
    documents: await readRecords('documents'),
  };
}
