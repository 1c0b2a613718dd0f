import { expect, test } from 'vitest';
import type { PushSender } from '../../../functions/src/notifications/PushSender';
import { buildFollower, createMemoryPushBackend } from '../../support/memoryPushBackend';
import { buildPushRequest } from '../../support/pushRecords';

async function sendToOneFollower({
  ticketError,
  receiptError,
}: { ticketError?: string; receiptError?: string } = {}) {
  const ticket = ticketError ? { errorCode: ticketError } : { receiptId: 'receipt-1' };
  const pushSender: PushSender = {
    sendPush: async () => [{ pushToken: 'token-1', ...ticket }],
    readReceiptErrors: async () => new Map(receiptError ? [['receipt-1', receiptError]] : []),
  };
  const backend = createMemoryPushBackend([buildFollower({ pushToken: 'token-1' })], pushSender);
  await backend.sendPush(buildPushRequest());
  return backend;
}

test('schedules the receipt check 15 minutes after the send', async () => {
  const { taskQueue } = await sendToOneFollower();

  expect(taskQueue.tasks[1]).toMatchObject({ functionName: 'checkPushReceipts', delaySeconds: 900 });
});

test('keeps the token of a delivered push', async () => {
  const { removedTokens } = await sendToOneFollower();

  expect(removedTokens).toEqual([]);
});

test('removes a token that its ticket reports as unregistered', async () => {
  const { removedTokens } = await sendToOneFollower({ ticketError: 'DeviceNotRegistered' });

  expect(removedTokens).toEqual(['token-1']);
});

test('removes a token that its receipt reports as unregistered', async () => {
  const { removedTokens } = await sendToOneFollower({ receiptError: 'DeviceNotRegistered' });

  expect(removedTokens).toEqual(['token-1']);
});

test('logs any other failure and keeps the token', async () => {
  const { removedTokens, errorLogFields } = await sendToOneFollower({ receiptError: 'InvalidCredentials' });

  expect(errorLogFields).toMatchObject([{ errorCounts: { InvalidCredentials: 1 } }]);
  expect(removedTokens).toEqual([]);
});
