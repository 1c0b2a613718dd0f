import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, type Firestore } from 'firebase-admin/firestore';
import { inject, vi } from 'vitest';
import { createMetadataEnvironment } from '../../dev/emulators/metadataEnvironment';
import { runSchedule } from '../../dev/emulators/runFunctions';
import { PROJECT_ID } from '../../dev/emulators/settings';
import { sourceStatusesSchema, type SourceJob, type SourceStatuses } from '../../domain/sourceStatus';
import type { TestEmulators } from './emulatorSetup';

export function getEmulators(): TestEmulators {
  return inject('emulators');
}

/** Any `demo-` project id other than the default has a database of its own, which triggers no function. */
export function getAdminFirestore(projectId = PROJECT_ID): Firestore {
  const existingApp = getApps().find(({ name }) => name === projectId);
  if (existingApp) return getFirestore(existingApp);

  const { host, ports, sites } = getEmulators();
  Object.assign(process.env, createMetadataEnvironment(sites.port), {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  });
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}

export async function readAsServer(documentPath: string) {
  return (await getAdminFirestore().doc(documentPath).get()).data();
}

export async function clearFirestore(projectId = PROJECT_ID): Promise<void> {
  const { host, ports } = getEmulators();
  const url = `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing projectId=${projectId} failed with status=${response.status}`);
}

/** Starts the simulated sites that the emulated functions crawl. The caller closes them. */
export async function startTestSites() {
  const { startSites } = await import('../../dev/sites/startSites');
  return startSites(getEmulators().sites);
}

/** Retries `assertion` until it passes. The timeout allows for the cold start of several functions. */
export function waitForBackend<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 200_000, interval: 250 });
}

/** Fires the schedule of `job` and waits until every federation's task has recorded its state. */
export async function runScheduleToCompletion(job: SourceJob): Promise<SourceStatuses> {
  const { federationIds } = getEmulators().sites;
  const statusDocument = getAdminFirestore().doc('status/sources');
  const stateDeletions = federationIds.map((id) => [id, { [job]: FieldValue.delete() }]);
  await statusDocument.set(Object.fromEntries(stateDeletions), { merge: true });

  await runSchedule(getEmulators(), job);
  return waitForBackend(async () => {
    const statuses = sourceStatusesSchema.parse((await statusDocument.get()).data());
    const pendingIds = federationIds.filter((id) => !statuses[id]?.[job]);
    if (pendingIds.length > 0) throw new Error(`job=${job} has not finished for ${pendingIds.join(', ')}`);
    return statuses;
  });
}
