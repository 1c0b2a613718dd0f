import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { getSiteById, type SimulatedSite } from '../createSite';
import { HTML_CONTENT_TYPE } from '../pages/html';
import { getCyclicElement } from '../random';
import { createTextResponse, type RequestHandler } from '../server/httpServer';
import { readAsset, type SiteResponse } from '../server/Route';
import { applyControlAction, controlFormSchema, type JobRunner } from './controlActions';
import { renderControlPage } from './controlPage';
import { createPushInbox } from './pushInbox';

export function createControlHandler(sites: SimulatedSite[], runJob?: JobRunner): RequestHandler {
  async function handlePageRequest(url: URL, request: IncomingMessage): Promise<SiteResponse> {
    const federationId = url.searchParams.get('site');
    const site = federationId ? getSiteById(sites, federationId) : getCyclicElement(sites, 0);
    if (request.method !== 'POST')
      return {
        contentType: HTML_CONTENT_TYPE,
        body: renderControlPage(sites, site, url.searchParams.get('message')),
      };

    const form = controlFormSchema.parse(Object.fromEntries(new URLSearchParams(await text(request))));
    const query = new URLSearchParams({
      site: site.federationId,
      message: await applyControlAction(site, form, runJob),
    });
    return { ...createTextResponse(303), headers: { Location: `/?${query.toString()}` } };
  }

  const handlersByPath: Record<string, RequestHandler> = {
    '/': handlePageRequest,
    '/control.css': () => readAsset(new URL('control.css', import.meta.url), 'text/css'),
    '/push-inbox': createPushInbox(),
  };

  return async (url, request) => {
    const handleRequest = handlersByPath[url.pathname];
    if (!handleRequest) return createTextResponse(404, `Unknown path=${url.pathname}`);
    try {
      return await handleRequest(url, request);
    } catch (error) {
      if (error instanceof z.ZodError) return createTextResponse(400, z.prettifyError(error));
      if (error instanceof RangeError || error instanceof SyntaxError)
        return createTextResponse(400, error.message);
      throw error;
    }
  };
}
