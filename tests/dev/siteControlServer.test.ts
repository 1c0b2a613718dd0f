import { expect, test, vi } from 'vitest';
import { startSimulator } from './siteFixture';

const PUSH_MESSAGE = { to: 'token-a', title: 'Yüzme', body: 'Yeni duyuru', data: { type: 'licence' } };

async function startControlServer() {
  const runJob = vi.fn(async () => {});
  const { controlUrl, getSite } = await startSimulator({ federationIds: ['judo'], runJob });
  return {
    runJob,
    site: getSite('judo'),
    submitForm: (fields: Record<string, string>) =>
      fetch(`${controlUrl}/?site=judo`, { method: 'POST', body: new URLSearchParams(fields) }),
    postToInbox: (body: string) => fetch(`${controlUrl}/push-inbox`, { method: 'POST', body }),
    readInbox: async (token: string) => (await fetch(`${controlUrl}/push-inbox?token=${token}`)).json(),
  };
}

test('the control page publishes an item', async () => {
  const { site, submitForm } = await startControlServer();

  await submitForm({ action: 'publishItem', category: 'seminar', title: 'Ek vize semineri' });

  expect(site.listItems()[0]).toMatchObject({ title: 'Ek vize semineri', category: 'seminar' });
});

test('the control page shows markup in a title as text', async () => {
  const { submitForm } = await startControlServer();

  const page = await (
    await submitForm({ action: 'publishItem', category: 'general', title: '<b>Kamp</b>' })
  ).text();

  expect(page).toContain('&lt;b&gt;Kamp');
  expect(page).not.toContain('<b>Kamp');
});

test('the control page runs a job for the selected site', async () => {
  const { runJob, submitForm } = await startControlServer();

  await submitForm({ action: 'runJob', job: 'documents' });

  expect(runJob).toHaveBeenCalledExactlyOnceWith('documents', 'judo');
});

test('the control page rejects an unknown record id by name', async () => {
  const { submitForm } = await startControlServer();

  const response = await submitForm({ action: 'reviseItem', id: '7' });

  expect([response.status, await response.text()]).toEqual([400, 'Unknown id=7']);
});

test('the push inbox delivers a message once', async () => {
  const { postToInbox, readInbox } = await startControlServer();

  await postToInbox(JSON.stringify([PUSH_MESSAGE]));

  expect(await readInbox('token-a')).toEqual([PUSH_MESSAGE]);
  expect(await readInbox('token-a')).toEqual([]);
});

test('the push inbox does not deliver a message to another token', async () => {
  const { postToInbox, readInbox } = await startControlServer();

  await postToInbox(JSON.stringify([PUSH_MESSAGE]));

  expect(await readInbox('token-b')).toEqual([]);
});

test.each(['not JSON', '[{"to":1}]'])('the push inbox rejects the body %s', async (body) => {
  const { postToInbox } = await startControlServer();

  expect((await postToInbox(body)).status).toBe(400);
});
