import { expect, onTestFinished, test } from 'vitest';
import { loopbackAddressPolicy } from '../../../dev/loopbackAddressPolicy';
import type { SimulatedSite } from '../../../dev/sites/createSite';
import type { DocumentDelivery } from '../../../dev/sites/documents/generateDocuments';
import { createRandom, type Random } from '../../../dev/sites/random';
import { startSites } from '../../../dev/sites/startSites';
import { documentSchema } from '../../../domain/document';
import { documentJob } from '../../../functions/src/documents/documentJob';
import { countChanges } from '../../../functions/src/documents/revisions/compareVersions';
import { createHttpClient } from '../../../functions/src/http/createHttpClient';
import { runFederationJob } from '../../../functions/src/jobs/runFederationJob';
import { createTestJobContext } from '../../support/jobContext';

const SEED = 1;
const OUTAGE_PROBABILITY = 0.25;
const OUTAGES = ['down', 'maintenance', 'challenge', 'blocked'] as const;
const DELIVERIES: DocumentDelivery[] = [
  { format: 'pdf', variant: 'plain', isWrapped: false },
  { format: 'pdf', variant: 'plain', isWrapped: true },
  { format: 'pdf', variant: 'regenerated', isWrapped: true },
  { format: 'docx', variant: 'plain', isWrapped: true },
  { format: 'html', variant: 'plain', isWrapped: false },
];

/** Whether the text changed, for each updated document. */
type ChangesByTitle = Record<string, { hasTextChange: boolean }>;

async function startSite(getCurrentTime: () => Date): Promise<SimulatedSite> {
  const profiles = { yuzme: { hasValidators: false } };
  const simulator = await startSites({ seed: SEED, federationIds: ['yuzme'], profiles, getCurrentTime });
  onTestFinished(simulator.close);
  const site = simulator.getSite('yuzme');
  for (const [index, { id }] of site.listDocuments().entries()) {
    const delivery = DELIVERIES[index];
    if (delivery) site.configureDocument(id, delivery);
    else site.unlistDocument(id);
  }
  return site;
}

/** Amends, uploads again or moves one document, and adds what a check must report to `expectedChanges`. */
function editRandomDocument(site: SimulatedSite, random: Random, expectedChanges: ChangesByTitle): void {
  const { id, title, format, variant, uploadCount } = random.pickElement(
    site.listDocuments().filter(({ isListed }) => isListed),
  );
  const action = random.pickElement(['amend', 'upload', 'move']);
  if (action === 'amend') {
    site.amendDocument(id);
    expectedChanges[title] = { hasTextChange: true };
    return;
  }
  // The simulator's uploads differ only in a timestamp, so repeated ones are a regenerated file.
  const changesBytes = action === 'upload' && uploadCount === 0;
  site.reuploadDocument(id, { changesBytes, changesUrl: !changesBytes });
  if (changesBytes && format !== 'html' && variant === 'plain')
    expectedChanges[title] ??= { hasTextChange: false };
}

test('30 daily checks report every real change and no false one', async () => {
  const createClient = () => createHttpClient({ addressPolicy: loopbackAddressPolicy });
  const context = createTestJobContext(createClient());
  const site = await startSite(context.getCurrentTime);
  const random = createRandom(SEED);

  async function runDailyCheck(): Promise<ChangesByTitle> {
    context.advanceHours(24);
    await runFederationJob(documentJob, site.entry, { ...context, httpClient: createClient() });
    const changes = context.store
      .listData('documents')
      .map((data) => documentSchema.parse(data))
      .filter(({ changedAt }) => changedAt === context.getCurrentTime().toISOString())
      .map(({ title, changeSummary }) => [
        title,
        { hasTextChange: changeSummary && countChanges(changeSummary) > 0 },
      ]);
    return Object.fromEntries(changes);
  }

  expect(await runDailyCheck()).toEqual({});
  let pendingChanges: ChangesByTitle = {};
  for (let day = 1; day <= 30; day += 1) {
    editRandomDocument(site, random, pendingChanges);
    const isUp = random.getFraction() >= OUTAGE_PROBABILITY;
    site.setAvailability(isUp ? 'up' : random.pickElement(OUTAGES));

    expect(await runDailyCheck(), `day ${day}`).toEqual(isUp ? pendingChanges : {});
    if (isUp) pendingChanges = {};
  }
  expect(context.store.listData('documents').map(({ removedAt }) => removedAt)).toEqual(
    DELIVERIES.map(() => undefined),
  );
});
