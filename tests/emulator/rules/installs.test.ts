import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { beforeEach, describe, test } from 'vitest';
import { BUNDLED_FEDERATIONS } from '../../../domain/bundledFederations';
import { MAX_FOLLOW_COUNT, MAX_PUSH_TOKEN_LENGTH } from '../../../domain/install';
import { PUSH_TOPICS } from '../../../domain/notification';
import { setUpRulesEnvironment } from '../../support/emulatorRules';
import { buildRegistration } from '../../support/pushRecords';

const PATH = 'installs/owner';
const REGISTRATION = buildRegistration();
const PREMIUM_FIELDS = { isPremium: true, premiumExpiresAt: '2027-04-01T00:00:00.000Z' };
const LATER_EXPIRY = '2099-01-01T00:00:00.000Z';

const { signedOutClient, createSignedInClient, writeAsServer } = await setUpRulesEnvironment();
const owner = createSignedInClient('owner');
const install = owner.doc(PATH);

function createFederationIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `federation-${index}`);
}

const VALID_FIELDS: [string, object][] = [
  ['a null pushToken', { pushToken: null }],
  ['a pushToken of the maximum length', { pushToken: 'a'.repeat(MAX_PUSH_TOKEN_LENGTH) }],
  ['an upper-case installId', { installId: REGISTRATION.installId.toUpperCase() }],
  ['no follows', { followedFederationIds: [] }],
  ['every federation followed', { followedFederationIds: BUNDLED_FEDERATIONS.map(({ id }) => id) }],
  ['the maximum number of follows', { followedFederationIds: createFederationIds(MAX_FOLLOW_COUNT) }],
  ['every topic muted', { mutedTopics: PUSH_TOPICS }],
];

const INVALID_FIELDS: [string, object][] = [
  ['an unknown field', { licenceExpiryDate: '2027-04-15' }],
  ['isPremium=true', { isPremium: true }],
  ['isPremium=false', { isPremium: false }],
  ['a premiumExpiresAt', { premiumExpiresAt: LATER_EXPIRY }],
  ['a numeric installId', { installId: 7 }],
  ['an installId that is not a UUID', { installId: `${REGISTRATION.installId}-suffix` }],
  ['a numeric pushToken', { pushToken: 7 }],
  ['an empty pushToken', { pushToken: '' }],
  ['a pushToken over the maximum length', { pushToken: 'a'.repeat(MAX_PUSH_TOKEN_LENGTH + 1) }],
  ['follows that are not a list', { followedFederationIds: 'judo' }],
  ['too many follows', { followedFederationIds: createFederationIds(MAX_FOLLOW_COUNT + 1) }],
  ['a numeric federation id', { followedFederationIds: ['judo', 7] }],
  ['a map as a federation id', { followedFederationIds: [{ id: 'judo' }] }],
  ['a federation id with a comma', { followedFederationIds: ['judo,boks'] }],
  ['a federation id over 128 characters', { followedFederationIds: ['a'.repeat(129)] }],
  ['topics that are not a list', { mutedTopics: 'general' }],
  ['an unknown topic', { mutedTopics: ['weather'] }],
  ['too many topics', { mutedTopics: [...PUSH_TOPICS, 'general'] }],
];

describe('the owner of a new install', () => {
  test.each(VALID_FIELDS)('may create it with %s', (_name, fields) =>
    assertSucceeds(install.set({ ...REGISTRATION, ...fields })),
  );

  test.each(INVALID_FIELDS)('may not create it with %s', (_name, fields) =>
    assertFails(install.set({ ...REGISTRATION, ...fields })),
  );

  test.each(Object.keys(REGISTRATION))('may not create it without %s', (field) =>
    assertFails(install.set({ ...REGISTRATION, [field]: deleteField() }, { merge: true })),
  );
});

describe('the owner of a free install', () => {
  beforeEach(() => writeAsServer(PATH, REGISTRATION));

  test('may read it', () => assertSucceeds(install.get()));

  test('may not list installs', () => assertFails(owner.collection('installs').get()));

  test.each(VALID_FIELDS)('may update it with %s', (_name, fields) => assertSucceeds(install.update(fields)));

  test.each(INVALID_FIELDS)('may not update it with %s', (_name, fields) =>
    assertFails(install.update(fields)),
  );

  test('may not overwrite it with premium fields', () =>
    assertFails(install.set({ ...REGISTRATION, ...PREMIUM_FIELDS })));

  test('may not delete and re-create it with premium fields in one batch', () =>
    assertFails(
      owner
        .batch()
        .delete(install)
        .set(install, { ...REGISTRATION, ...PREMIUM_FIELDS })
        .commit(),
    ));
});

describe('the owner of a premium install', () => {
  beforeEach(() => writeAsServer(PATH, { ...REGISTRATION, ...PREMIUM_FIELDS }));

  test('may merge a new registration into it', () =>
    assertSucceeds(install.set(buildRegistration(), { merge: true })));

  test('may not extend premiumExpiresAt', () =>
    assertFails(install.update({ premiumExpiresAt: LATER_EXPIRY })));

  test.each(Object.keys(PREMIUM_FIELDS))('may not remove %s', (field) =>
    assertFails(install.update({ [field]: deleteField() })),
  );

  test('may not overwrite it without premiumExpiresAt', () =>
    assertFails(install.set({ ...REGISTRATION, isPremium: true })));

  test('may not overwrite it without both premium fields', () => assertFails(install.set(REGISTRATION)));

  test('may not delete it', () => assertFails(install.delete()));
});

test('the owner may register after a purchase created the install', async () => {
  await writeAsServer(PATH, PREMIUM_FIELDS);

  await assertSucceeds(install.set(REGISTRATION, { merge: true }));
});

describe.each([
  ['another user', createSignedInClient('other').doc(PATH)],
  ['a signed-out client', signedOutClient.doc(PATH)],
])('%s', (_name, foreignInstall) => {
  test('may not create the install', () => assertFails(foreignInstall.set(REGISTRATION)));

  describe('when the install exists', () => {
    beforeEach(() => writeAsServer(PATH, REGISTRATION));

    test('may not read it', () => assertFails(foreignInstall.get()));

    test('may not update it', () => assertFails(foreignInstall.update({ pushToken: null })));

    test('may not delete it', () => assertFails(foreignInstall.delete()));
  });
});
