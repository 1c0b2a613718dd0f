import { expect, test } from 'vitest';
import {
  isDocumentUpdated,
  listAvailableDocuments,
  selectRecentUpdates,
  selectRefereeDocuments,
  sortDocuments,
} from '../../../lib/library/documentSelection';
import { buildDocument } from '../../support/records';

const NOW = new Date('2027-03-01T09:00:00Z');
const getPastTime = (dayCount: number) => new Date(NOW.getTime() - dayCount * 86_400_000).toISOString();
const getTitles = (documents) => documents.map(({ title }) => title);

test.each([
  { changeAgeDays: 30, downloadAgeDays: undefined, expected: true },
  { changeAgeDays: 31, downloadAgeDays: undefined, expected: false },
  { changeAgeDays: 10, downloadAgeDays: 5, expected: true },
  { changeAgeDays: 60, downloadAgeDays: 90, expected: true },
  { changeAgeDays: 60, downloadAgeDays: 50, expected: false },
])(
  'isDocumentUpdated is $expected for changeAgeDays=$changeAgeDays and downloadAgeDays=$downloadAgeDays',
  ({ changeAgeDays, downloadAgeDays, expected }) => {
    const document = buildDocument({ changedAt: getPastTime(changeAgeDays) });
    const localDocument = downloadAgeDays && {
      downloadedHash: 'hash-1',
      downloadedAt: getPastTime(downloadAgeDays),
    };

    expect(isDocumentUpdated(document, localDocument, NOW)).toBe(expected);
  },
);

test('a document that never changed is not updated', () => {
  expect(isDocumentUpdated(buildDocument(), undefined, NOW)).toBe(false);
});

test('an outdated copy is updated when a wrong clock dated its download in the future', () => {
  const document = buildDocument({ contentHash: 'hash-2', changedAt: getPastTime(60) });

  expect(
    isDocumentUpdated(document, { downloadedHash: 'hash-1', downloadedAt: getPastTime(-300) }, NOW),
  ).toBe(true);
});

test('lists a removed document only when it is downloaded', () => {
  const [downloaded, other] = [1, 2].map((dayCount) => buildDocument({ removedAt: getPastTime(dayCount) }));

  expect(listAvailableDocuments([downloaded, other], { [downloaded.id]: { snapshot: downloaded } })).toEqual([
    downloaded,
  ]);
});

test('sorts recent changes first, then titles in Turkish order', () => {
  const documents = [
    buildDocument({ title: 'Disiplin', changedAt: getPastTime(90) }),
    buildDocument({ title: 'Çalışma' }),
    buildDocument({ title: 'Vize', changedAt: getPastTime(2) }),
  ];

  expect(getTitles(sortDocuments(documents, NOW))).toEqual(['Vize', 'Çalışma', 'Disiplin']);
});

test('puts the updates of followed federations before newer ones', () => {
  const newer = buildDocument({ changedAt: getPastTime(1) });
  const followed = buildDocument({ federationId: 'yuzme', changedAt: getPastTime(9) });
  const options = { localDocuments: {}, followedIds: ['yuzme'], now: NOW };

  expect(selectRecentUpdates([newer, buildDocument(), followed], options)).toEqual([followed, newer]);
});

test('selects game rules and referee directives', () => {
  const documents = [
    buildDocument({ title: 'Plaj Kuralları', kind: 'gameRule' }),
    ...['HAKEMLİK TALİMATI', 'MHK Yönergesi', 'Tahkim Kurulu Talimatı'].map((title) =>
      buildDocument({ title }),
    ),
  ];

  expect(getTitles(selectRefereeDocuments(documents, []))).toEqual([
    'Plaj Kuralları',
    'HAKEMLİK TALİMATI',
    'MHK Yönergesi',
  ]);
});

test('limits referee documents to the given federations', () => {
  const expected = buildDocument({ federationId: 'yuzme' });

  expect(selectRefereeDocuments([buildDocument(), expected], ['yuzme'])).toEqual([expected]);
});
