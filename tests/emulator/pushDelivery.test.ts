import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { runFederationTask, runSchedule } from '../../dev/emulators/runFunctions';
import { createSandboxReceipt } from '../../dev/sandboxReceipt';
import { notificationTargetSchema } from '../../domain/notification';
import { createOutboxWrite, type PushRequest } from '../../functions/src/notifications/pushRequest';
import {
  clearFirestore,
  getAdminFirestore,
  getEmulators,
  readAsServer,
  runScheduleToCompletion,
  startTestSites,
  waitForBackend,
} from '../support/emulatorBackend';
import { callVerifyPurchase, createRegisteredClient } from '../support/emulatorClient';
import { startExpoPushMock, type ExpoPushMock } from '../support/expoPushMock';
import { buildPushRequest, createPushToken } from '../support/pushRecords';

const SIX_FOLLOWS = ['boks', 'judo', 'kano', 'golf', 'voleybol', 'yuzme'];

const firestore = getAdminFirestore();
let sites: Awaited<ReturnType<typeof startTestSites>>;
let expo: ExpoPushMock;

beforeAll(async () => {
  await clearFirestore();
  sites = await startTestSites();
  expo = await startExpoPushMock({ port: getEmulators().expoPort });
  await runScheduleToCompletion('announcements');
  return () => Promise.all([sites.close(), expo.stop()]);
});

beforeEach(async () => {
  await firestore.recursiveDelete(firestore.collection('installs'));
  expo.messages.length = 0;
});

/** Leaves `request` in the outbox, lets its federation's task enqueue it, and waits until it is sent. */
async function sendPush(request: PushRequest): Promise<void> {
  const { path, data } = createOutboxWrite(request);
  await firestore.doc(path).set(data);
  await runFederationTask(getEmulators(), 'announcements', sites.getSite(request.federationId).entry);
  await waitForBackend(async () => expect(await readAsServer(`pushTickets/${request.id}.0`)).toBeDefined());
}

async function sendToFifthAndSixthFollow(): Promise<void> {
  await sendPush(buildPushRequest({ federationId: 'voleybol', title: 'Voleybol' }));
  await sendPush(buildPushRequest({ federationId: 'yuzme', title: 'Yüzme' }));
}

async function registerPremiumInstall(transactionId: string): Promise<string> {
  const client = await createRegisteredClient({ followedFederationIds: SIX_FOLLOWS });
  const receipt = createSandboxReceipt({ transactionId, expiresAt: '2099-01-01T00:00:00.000Z' });
  await callVerifyPurchase(client, { receipt });
  return client.uid;
}

/** The sandbox store reads the expiry from the receipt, so this replaces the stored receipt. */
async function expirePurchase(uid: string, transactionId: string): Promise<void> {
  const expiresAt = new Date().toISOString();
  const receipt = createSandboxReceipt({ transactionId, expiresAt });
  const { docs } = await firestore.collection('purchases').where('uid', '==', uid).get();
  for (const { ref } of docs) await ref.update({ receipt, nextCheckAt: expiresAt });
  await runSchedule(getEmulators(), 'purchases');
}

test('acceptance check 10: the next crawl pushes a new announcement of a starred federation', async () => {
  const { pushToken } = await createRegisteredClient({ followedFederationIds: ['yuzme'] });
  await createRegisteredClient({ followedFederationIds: ['voleybol'] });
  const { title } = sites.getSite('yuzme').publishItem({ category: 'seminar' });

  await runScheduleToCompletion('announcements');

  await waitForBackend(() => expect(expo.messages).toMatchObject([{ to: pushToken }]));
  const stored = await firestore
    .collection('announcements')
    .where('federationId', '==', 'yuzme')
    .where('title', '==', title)
    .get();
  expect(notificationTargetSchema.parse(expo.messages[0]?.data)).toEqual({
    type: 'announcement',
    announcementId: stored.docs[0]?.id,
  });
});

test('sends a push once when its request is enqueued twice', async () => {
  await createRegisteredClient();
  const request = buildPushRequest({ title: 'Repeated' });

  await sendPush(request);
  await sendPush(request);
  await sendPush(buildPushRequest({ title: 'Next' }));

  expect(expo.messages).toMatchObject([{ title: 'Repeated' }, { title: 'Next' }]);
});

test('a current premium gets pushes for more than five federations', async () => {
  await registerPremiumInstall(randomUUID());

  await sendToFifthAndSixthFollow();

  expect(expo.messages).toMatchObject([{ title: 'Voleybol' }, { title: 'Yüzme' }]);
});

test('a lapsed premium gets pushes for its five earliest follows only', async () => {
  const transactionId = randomUUID();
  await expirePurchase(await registerPremiumInstall(transactionId), transactionId);

  await sendToFifthAndSixthFollow();

  expect(expo.messages).toMatchObject([{ title: 'Voleybol' }]);
});

test('removes a token that its receipt reports as unregistered', async () => {
  const pushToken = createPushToken();
  const { uid } = await createRegisteredClient({ pushToken });
  expo.faults.receiptErrorsByToken.set(pushToken, 'DeviceNotRegistered');

  await sendPush(buildPushRequest());

  await waitForBackend(async () =>
    expect(await readAsServer(`installs/${uid}`)).toMatchObject({ pushToken: null }),
  );
});

test('a reinstall takes the token from the previous install', async () => {
  const { uid: previousUid, pushToken } = await createRegisteredClient();

  const { uid } = await createRegisteredClient({ pushToken });

  await waitForBackend(async () =>
    expect(await readAsServer(`installs/${previousUid}`)).toMatchObject({ pushToken: null }),
  );
  expect(await readAsServer(`installs/${uid}`)).toMatchObject({ pushToken });
});
