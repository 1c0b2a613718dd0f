import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';
import { createFirestorePushStore } from '../../functions/src/notifications/firestorePushStore';
import { reassignPushToken } from '../../functions/src/notifications/reassignPushToken';
import { clearFirestore, getAdminFirestore } from '../support/emulatorBackend';
import { buildRegistration } from '../support/pushRecords';

const PROJECT_ID = 'demo-push-store';
const firestore = getAdminFirestore(PROJECT_ID);
const pushStore = createFirestorePushStore(firestore);

beforeEach(() => clearFirestore(PROJECT_ID));

async function writeInstall(uid: string, fields: object): Promise<void> {
  await firestore.doc(`installs/${uid}`).set({ ...buildRegistration(), ...fields });
}

async function readTokensByUid() {
  const { docs } = await firestore.collection('installs').get();
  return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.get('pushToken')]));
}

test('lists only the installs that follow the federation and have a token', async () => {
  await writeInstall('follower', { followedFederationIds: ['judo', 'yuzme'] });
  await writeInstall('without-token', { pushToken: null });
  await writeInstall('other-federation', { followedFederationIds: ['judo'] });

  expect((await pushStore.listFollowers('yuzme', 10)).followers).toMatchObject([{ uid: 'follower' }]);
});

test('continues a listing after its cursor', async () => {
  for (const uid of ['c', 'a', 'b']) await writeInstall(uid, { pushToken: `token-${uid}` });
  const { nextCursor } = await pushStore.listFollowers('yuzme', 2);

  expect(await pushStore.listFollowers('yuzme', 2, nextCursor)).toMatchObject({
    followers: [{ uid: 'c' }],
    nextCursor: undefined,
  });
});

test('skips an invalid install without ending the listing', async () => {
  await writeInstall('valid', { pushToken: 'token-a' });
  await writeInstall('invalid', { pushToken: 'token-b', mutedTopics: 7 });

  expect(await pushStore.listFollowers('yuzme', 2)).toMatchObject({
    followers: [{ uid: 'valid' }],
    nextCursor: 'token-b',
  });
});

test('gives a sent page the timestamp that the TTL policy reads', async () => {
  await pushStore.saveSentPage('page-1', { tickets: [] });

  expect((await firestore.doc('pushTickets/page-1').get()).get('expiresAt')).toBeInstanceOf(Timestamp);
});

test('keeps a token that replaced the unregistered one', async () => {
  await writeInstall('follower', { pushToken: 'new-token' });

  await pushStore.removePushToken('follower', 'old-token');

  expect(await readTokensByUid()).toEqual({ follower: 'new-token' });
});

test('assigns a token to an older install that registered it last', async () => {
  await writeInstall('older', { pushToken: null });
  await writeInstall('newer', { pushToken: 'token' });
  await writeInstall('older', { pushToken: 'token' });

  await reassignPushToken(firestore, 'token');

  expect(await readTokensByUid()).toEqual({ older: 'token', newer: null });
});

test('assigns a token to the newer install when one commit updated both', async () => {
  await writeInstall('first', { pushToken: 'token', isPremium: true });
  await writeInstall('second', { pushToken: 'token' });
  await firestore
    .batch()
    .update(firestore.doc('installs/first'), { isPremium: false })
    .update(firestore.doc('installs/second'), { isPremium: true })
    .commit();

  await reassignPushToken(firestore, 'token');

  expect(await readTokensByUid()).toEqual({ first: null, second: 'token' });
});
