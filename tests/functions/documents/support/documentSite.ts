import { loopbackAddressPolicy } from '../../../../dev/loopbackAddressPolicy';
import { documentSchema, revisionSchema, textChunkSchema } from '../../../../domain/document';
import { documentJob } from '../../../../functions/src/documents/documentJob';
import { createHttpClient } from '../../../../functions/src/http/createHttpClient';
import { runFederationJob } from '../../../../functions/src/jobs/runFederationJob';
import type { RegistryEntry } from '../../../../functions/src/sources/registry';
import { createTestJobContext } from '../../../support/jobContext';
import { startTestServer } from '../../../support/testServer';
import { createPageHtml, createRegulationPdf } from './regulations';

/** A body, or an HTTP status. */
type Response = Buffer | string | number;
export type Route = Response | (() => Response | Promise<Response>);

export function createIndexHtml(titlesByPath: Record<string, string>): string {
  const rows = Object.entries(titlesByPath).map(([path, title]) => `<li><a href="${path}">${title}</a></li>`);
  return createPageHtml('Mevzuat', `<ul>${rows.join('')}</ul>`);
}

/** Serves an index of `titlesByPath` at /mevzuat and a different PDF at each path. Tests edit `routes`. */
export async function startDocumentSite(
  titlesByPath: Record<string, string> = { '/hakem.pdf': 'Hakem Talimatı' },
) {
  const routes: Record<string, Route> = { '/mevzuat': createIndexHtml(titlesByPath) };
  for (const [generation, path] of Object.keys(titlesByPath).entries()) {
    routes[path] = await createRegulationPdf({ generation: -generation });
  }
  const server = await startTestServer(async (request, response) => {
    const route = routes[decodeURIComponent(request.url ?? '')] ?? 404;
    const result = typeof route === 'function' ? await route() : route;
    if (typeof result === 'number') response.writeHead(result).end();
    else response.end(result);
  });
  const context = createTestJobContext(createHttpClient({ addressPolicy: loopbackAddressPolicy }));
  const entry: RegistryEntry = {
    federation: {
      id: 'yuzme',
      name: 'Türkiye Yüzme Federasyonu',
      branchName: 'Yüzme',
      sourceUrl: server.url,
      active: true,
    },
    announcementSources: [],
    documentUrls: [`${server.url}/mevzuat`],
    calendarUrls: [],
  };

  const listDocuments = () => context.store.listData('documents').map((data) => documentSchema.parse(data));
  const getDocument = (title = 'Hakem Talimatı') =>
    documentSchema.parse(listDocuments().find((document) => document.title === title));
  const listChildren = (collection: string, title?: string) =>
    context.store.listData(`documents/${getDocument(title).id}/${collection}`);
  const runCheck = () => runFederationJob(documentJob, entry, context);

  return {
    routes,
    server,
    context,
    entry,
    listDocuments,
    getDocument,
    listRevisions: (title?: string) =>
      listChildren('revisions', title).map((data) => revisionSchema.parse(data)),
    listChunks: (title?: string) =>
      listChildren('textChunks', title).map((data) => textChunkSchema.parse(data)),
    countRequests: (path: string) => server.requests.filter(({ url }) => url === path).length,
    runCheck,
    runNextDailyCheck() {
      context.advanceHours(24);
      return runCheck();
    },
  };
}
