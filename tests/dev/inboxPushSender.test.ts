import { expect, onTestFinished, test } from 'vitest';
import { createInboxPushSender } from '../../dev/functions/inboxPushSender';
import { startSites } from '../../dev/sites/startSites';
import { createPushContent } from '../../functions/src/notifications/pushContent';
import { buildPushRequest } from '../support/pushRecords';
import { startTestServer } from '../support/testServer';

const CONTENT = createPushContent(buildPushRequest());

test('puts the message in the inbox of its token', async () => {
  const simulator = await startSites({ port: 0, federationIds: [] });
  onTestFinished(() => simulator.close());
  const inboxUrl = `http://127.0.0.1:${simulator.port}/push-inbox`;

  await createInboxPushSender(inboxUrl).sendPush(CONTENT, ['token-1', 'token-2']);

  const response = await fetch(`${inboxUrl}?token=token-2`);
  expect(await response.json()).toEqual([{ to: 'token-2', ...CONTENT }]);
});

test('rejects when the inbox answers with an error', async () => {
  const server = await startTestServer((_request, response) => response.writeHead(500).end());

  await expect(createInboxPushSender(server.url).sendPush(CONTENT, ['token-1'])).rejects.toThrow(
    'status=500',
  );
});
