import { subDays } from 'date-fns';
import { createStoredEntry, type PreviewSession } from '../../dev/preview/previewSession';
import { LOCAL_DOCUMENTS_STORE, type LocalDocument } from '../../lib/library/localDocuments';

const { key: STORAGE_KEY, schema } = LOCAL_DOCUMENTS_STORE;

/** Waits until `count` documents are downloaded. */
export async function waitForDownloads({ page }: PreviewSession, count = 1): Promise<void> {
  await page.waitForFunction(
    ({ key, minCount }) => (localStorage.getItem(key)?.match(/"localPath"/g)?.length ?? 0) >= minCount,
    { key: STORAGE_KEY, minCount: count },
  );
}

export async function setDownloadFault({ page }: PreviewSession, fault: string): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('preview.downloads', value), fault);
}

/** Relaunches the app at a deep link path. Stored data is kept. */
export async function relaunchAt({ page }: PreviewSession, path: string): Promise<void> {
  await page.goto(new URL(`/${path}`, page.url()).href);
}

/** Rewrites the entry of the one downloaded document, dates it back, and reopens it offline. */
export async function reopenEditedCopy(
  session: PreviewSession,
  editEntry: (entry: LocalDocument) => LocalDocument,
): Promise<void> {
  await waitForDownloads(session);
  const json = await session.page.evaluate((key) => localStorage.getItem(key) ?? '', STORAGE_KEY);
  const [storedEntry] = Object.values(schema.parse((JSON.parse(json) as { data: unknown }).data));
  if (!storedEntry) throw new Error(`No entry is stored under key=${STORAGE_KEY}`);

  const entry = { ...editEntry(storedEntry), downloadedAt: subDays(new Date(), 40).toISOString() };
  await session.page.evaluate(
    (values) => void Object.assign(localStorage, values),
    createStoredEntry(LOCAL_DOCUMENTS_STORE, { [entry.documentId]: entry }),
  );
  await session.setNetwork('offline');
  await relaunchAt(session, `documents/${entry.documentId}`);
}

/**
 * Edits the JSON of Firestore's responses for `collectionId`, for a state that the sample data lacks, and
 * relaunches online. The scenario must start with `network: 'offline'`.
 */
export async function relaunchWithEditedRecords(
  { page, setNetwork }: PreviewSession,
  collectionId: string,
  editJson: (json: string) => string,
): Promise<void> {
  await page.route(/:runQuery/, async (route) => {
    if (!route.request().postData()?.includes(`"collectionId":"${collectionId}"`)) return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, body: editJson(JSON.stringify(await response.json())) });
  });
  await setNetwork('online');
  await page.reload();
}
