import { expect, test, vi } from 'vitest';
import { RequestTimeoutError } from '../../../functions/src/http/errors';
import { createIndexHtml, startDocumentSite } from './support/documentSite';
import { createRegulationPdf } from './support/regulations';

const TITLES = { '/hakem.pdf': 'Hakem Talimatı', '/odul.pdf': 'Ödül Talimatı', '/statu.pdf': 'Ana Statü' };

type DocumentSite = Awaited<ReturnType<typeof startDocumentSite>>;

/** Starts a check that never returns from its request for `path`, like a task that the platform terminates. */
function runCheckUntilTerminated(site: DocumentSite, path: string): Promise<void> {
  const { httpClient } = site.context;
  return new Promise((resolve) => {
    site.context.httpClient = {
      ...httpClient,
      fetchResource(url, kind) {
        if (!url.endsWith(path)) return httpClient.fetchResource(url, kind);
        site.context.httpClient = httpClient;
        resolve();
        return new Promise(() => undefined);
      },
    };
    void site.runCheck();
  });
}

test('a text change plans one push that names the document and opens it', async () => {
  const site = await startDocumentSite();
  await site.runCheck();

  site.routes['/hakem.pdf'] = await createRegulationPdf({ dayCount: 7 });
  await site.runNextDailyCheck();

  expect(site.context.pushRequests).toEqual([
    {
      id: 'documents-yuzme-2027-03-02',
      federationId: 'yuzme',
      topics: ['documents'],
      title: 'Türkiye Yüzme Federasyonu',
      body: 'Hakem Talimatı güncellendi: 1 madde değişti.',
      target: { type: 'documents', federationId: 'yuzme', documentId: site.getDocument().id },
    },
  ]);
});

test('several changed documents share one push', async () => {
  const site = await startDocumentSite(TITLES);
  await site.runCheck();

  for (const path of Object.keys(TITLES)) site.routes[path] = await createRegulationPdf({ dayCount: 7 });
  await site.runNextDailyCheck();

  expect(site.context.pushRequests.map(({ body }) => body)).toEqual([
    '3 belge güncellendi: Hakem Talimatı, Ödül Talimatı ve 1 belge daha.',
  ]);
});

test('a second change on one day is pushed on the next day', async () => {
  const site = await startDocumentSite();
  for (const dayCount of [5, 6, 7]) {
    site.routes['/hakem.pdf'] = await createRegulationPdf({ dayCount });
    await site.runCheck();
  }

  await site.runNextDailyCheck();
  await site.runNextDailyCheck();

  expect(site.context.pushRequests.map(({ id }) => id)).toEqual([
    'documents-yuzme-2027-03-01',
    'documents-yuzme-2027-03-02',
  ]);
});

test('new documents and a change outside the text plan no push', async () => {
  const site = await startDocumentSite(TITLES);
  site.routes['/mevzuat'] = createIndexHtml({ '/hakem.pdf': 'Hakem Talimatı' });
  await site.runCheck();

  site.routes['/mevzuat'] = createIndexHtml(TITLES);
  site.routes['/hakem.pdf'] = await createRegulationPdf({ generation: 1 });
  await site.runNextDailyCheck();

  expect(site.context.pushRequests).toEqual([]);
});

test('one failing file is logged and does not stop the others', async () => {
  const site = await startDocumentSite(TITLES);
  site.routes['/hakem.pdf'] = 500;

  expect(await site.runCheck()).toEqual({ state: 'ok' });

  expect(site.listDocuments().map(({ title }) => title)).toEqual(['Ödül Talimatı', 'Ana Statü']);
  expect(site.context.logEntries).toContainEqual(
    expect.objectContaining({ url: `${site.server.url}/hakem.pdf` }),
  );
});

test('a retry continues with the document at which the task timed out', async () => {
  const site = await startDocumentSite(TITLES);
  await runCheckUntilTerminated(site, '/odul.pdf');

  await site.runCheck();

  expect(site.listDocuments()).toHaveLength(3);
  expect(site.countRequests('/hakem.pdf')).toBe(1);
});

test('a change that was stored before a timeout is pushed by the retry', async () => {
  const site = await startDocumentSite(TITLES);
  await site.runCheck();
  site.routes['/hakem.pdf'] = await createRegulationPdf({ dayCount: 7 });
  await runCheckUntilTerminated(site, '/odul.pdf');

  await site.runCheck();

  expect(site.context.pushRequests).toHaveLength(1);
});

test('a file that terminates the task twice is skipped', async () => {
  const site = await startDocumentSite(TITLES);
  await runCheckUntilTerminated(site, '/odul.pdf');
  await runCheckUntilTerminated(site, '/odul.pdf');

  await site.runCheck();

  expect(site.listDocuments().map(({ title }) => title)).toEqual(['Hakem Talimatı', 'Ana Statü']);
});

test('the next day does not resume an unfinished run', async () => {
  const site = await startDocumentSite(TITLES);
  await runCheckUntilTerminated(site, '/odul.pdf');

  await site.runNextDailyCheck();

  expect(site.countRequests('/hakem.pdf')).toBe(2);
});

test('a host is skipped after three timeouts', async () => {
  const site = await startDocumentSite({ ...TITLES, '/kamp.pdf': 'Kamp Talimatı' });
  const { fetchResource } = site.context.httpClient;
  const fetchSpy = vi
    .spyOn(site.context.httpClient, 'fetchResource')
    .mockImplementation((url, kind) =>
      kind === 'document' ? Promise.reject(new RequestTimeoutError(url)) : fetchResource(url, kind),
    );

  await site.runCheck();

  expect(fetchSpy.mock.calls.filter(([, kind]) => kind === 'document')).toHaveLength(3);
});

test('a federation without a document page is not configured', async () => {
  const site = await startDocumentSite();
  site.entry.documentUrls = [];

  expect(await site.runCheck()).toEqual({ state: 'notConfigured' });
});
