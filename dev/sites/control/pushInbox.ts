import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { createTextResponse } from '../server/httpServer';
import { renderJson, type SiteResponse } from '../server/Route';

const messageSchema = z.object({ to: z.string(), title: z.string(), body: z.string(), data: z.unknown() });
type PushMessage = z.infer<typeof messageSchema>;

/** POST stores messages. `GET ?token=T` returns that token's messages and removes them. */
export function createPushInbox() {
  const messagesByToken = new Map<string, PushMessage[]>();

  return async function handleInboxRequest(url: URL, request: IncomingMessage): Promise<SiteResponse> {
    if (request.method === 'POST') {
      for (const message of z.array(messageSchema).parse(await json(request)))
        messagesByToken.set(message.to, [...(messagesByToken.get(message.to) ?? []), message]);
      return createTextResponse(204);
    }
    const token = url.searchParams.get('token');
    if (!token) return createTextResponse(400, 'The query parameter "token" is required');
    const messages = messagesByToken.get(token) ?? [];
    messagesByToken.delete(token);
    return renderJson(messages);
  };
}
