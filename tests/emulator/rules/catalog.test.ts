import { assertFails } from '@firebase/rules-unit-testing';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpRulesEnvironment } from '../../support/emulatorRules';

const PUBLIC_COLLECTIONS = [
  'federations',
  'announcements',
  'events',
  'documents',
  'documents/judo-1/textChunks',
  'documents/judo-1/revisions',
  'status',
];
const SERVER_COLLECTIONS = [
  'crawlState',
  'crawlState/judo-documents/documentStates',
  'pushOutbox',
  'pushTickets',
  'purchases',
];

const { signedOutClient, createSignedInClient, writeAsServer } = await setUpRulesEnvironment();
const client = createSignedInClient('reader');

describe.each(PUBLIC_COLLECTIONS)('reading %s', (collection) => {
  beforeEach(() => writeAsServer(`${collection}/stored`, { title: 'Talimat' }));

  test('allows a get without sign-in', async () => {
    const snapshot = await signedOutClient.doc(`${collection}/stored`).get();

    expect(snapshot.data()).toEqual({ title: 'Talimat' });
  });

  test('allows a query without sign-in', async () => {
    const snapshot = await signedOutClient.collection(collection).get();

    expect(snapshot.size).toBe(1);
  });
});

describe.each(SERVER_COLLECTIONS)('reading %s', (collection) => {
  test('denies a get', () => assertFails(client.doc(`${collection}/stored`).get()));

  test('denies a query', () => assertFails(client.collection(collection).get()));
});

describe.each([...PUBLIC_COLLECTIONS, ...SERVER_COLLECTIONS])('writing %s', (collection) => {
  beforeEach(() => writeAsServer(`${collection}/stored`, { uid: 'reader' }));

  test('denies a create', () => assertFails(client.doc(`${collection}/new`).set({ uid: 'reader' })));

  test('denies an update', () => assertFails(client.doc(`${collection}/stored`).update({ title: 'Duyuru' })));

  test('denies a delete', () => assertFails(client.doc(`${collection}/stored`).delete()));
});
