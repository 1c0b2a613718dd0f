import { beforeEach, expect, test, vi } from 'vitest';
import { findFreePortRange } from '../../../dev/sites/server/ports';
import type { PushContent } from '../../../functions/src/notifications/PushSender';
import { startExpoPushMock, type ExpoPushMock } from '../../support/expoPushMock';
import { createPushToken } from '../../support/pushRecords';

// expo-server-sdk reads EXPO_BASE_URL when it is imported.
const port = await findFreePortRange(1);
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${port}`);
const { createExpoPushSender } = await import('../../../functions/src/notifications/expoPushSender');

const CONTENT: PushContent = {
  title: 'Judo',
  body: '4 yeni duyuru',
  data: { type: 'digest', federationId: 'judo' },
};
const TOKEN = createPushToken('first');
const OTHER_TOKEN = createPushToken('second');

const sender = createExpoPushSender('access-token');
let expo: ExpoPushMock;

beforeEach(async () => {
  expo = await startExpoPushMock({ port });
  return expo.stop;
});

test('sends the content on the announcements channel', async () => {
  await sender.sendPush(CONTENT, [TOKEN]);

  expect(expo.messages).toMatchObject([{ ...CONTENT, to: TOKEN, channelId: 'announcements' }]);
});

test('authenticates with the access token', async () => {
  await sender.sendPush(CONTENT, [TOKEN]);

  expect(expo.requests).toMatchObject([{ authorization: 'Bearer access-token' }]);
});

test('sends 100 tokens in one request', async () => {
  await sender.sendPush(
    CONTENT,
    Array.from({ length: 100 }, () => createPushToken()),
  );

  expect(expo.requests).toHaveLength(1);
  expect(expo.messages).toHaveLength(100);
});

test('reports a malformed token as unregistered without a request', async () => {
  const tickets = await sender.sendPush(CONTENT, ['not-a-token']);

  expect(tickets).toEqual([{ pushToken: 'not-a-token', errorCode: 'DeviceNotRegistered' }]);
  expect(expo.requests).toEqual([]);
});

test('pairs each ticket with its token', async () => {
  expo.faults.ticketErrorsByToken.set(OTHER_TOKEN, 'DeviceNotRegistered');

  expect(await sender.sendPush(CONTENT, [TOKEN, OTHER_TOKEN])).toEqual([
    { pushToken: TOKEN, receiptId: expect.any(String) },
    { pushToken: OTHER_TOKEN, errorCode: 'DeviceNotRegistered' },
  ]);
});

test('delivers to the other recipients when one token belongs to another Expo project', async () => {
  expo.faults.foreignTokens.add(OTHER_TOKEN);

  await sender.sendPush(CONTENT, [TOKEN, OTHER_TOKEN]);

  expect(expo.messages).toMatchObject([{ to: TOKEN }]);
});

test('rejects when the service is unavailable', async () => {
  expo.faults.isUnavailable = true;

  await expect(sender.sendPush(CONTENT, [TOKEN])).rejects.toMatchObject({ statusCode: 503 });
});

test('returns the error codes of failed receipts only', async () => {
  expo.faults.receiptErrorsByToken.set(OTHER_TOKEN, 'DeviceNotRegistered');
  const tickets = await sender.sendPush(CONTENT, [TOKEN, OTHER_TOKEN]);
  const receiptIds = tickets.flatMap(({ receiptId }) => receiptId ?? []);

  expect(await sender.readReceiptErrors(receiptIds)).toEqual(
    new Map([[receiptIds[1], 'DeviceNotRegistered']]),
  );
});
