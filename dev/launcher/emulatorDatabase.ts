import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getDoc, getFirestore, updateDoc } from 'firebase/firestore/lite';
import { sourceStatusesSchema, type SourceStatuses } from '../../domain/sourceStatus';
import { getCrawlStatePath, type CrawlState } from '../../functions/src/announcements/crawl/state/crawlState';
import { PROJECT_ID, type EmulatorAddress } from '../emulators/settings';

/** The emulator's documented token for administrative access, which the Admin SDK sends too. */
const ADMIN_TOKEN = 'owner';

export function connectEmulatorDatabase({ host, ports }: EmulatorAddress) {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: ADMIN_TOKEN });

  async function readStatuses(): Promise<SourceStatuses> {
    return sourceStatusesSchema.parse((await getDoc(doc(firestore, 'status/sources'))).data() ?? {});
  }

  /** The crawler rechecks an item's own page only every few hours, so "Run now" would miss a fresh edit. */
  async function markItemsDue(federationId: string): Promise<void> {
    const reference = doc(firestore, getCrawlStatePath(federationId));
    const state = (await getDoc(reference)).data() as CrawlState | undefined;
    if (!state) return;
    const nextCheckAt = new Date().toISOString();
    const schedule: CrawlState['schedule'] = state.schedule.map((entry) => ({ ...entry, nextCheckAt }));
    await updateDoc(reference, { schedule });
  }

  return { readStatuses, markItemsDue };
}
