import { expect, test } from 'vitest';
import type { CatalogChange } from '../../../functions/src/catalog/CatalogStore';
import { createCatalogWrites } from '../../../functions/src/catalog/catalogWrites';
import { buildEvent } from '../../support/records';

const NOW = new Date('2027-03-01T06:00:00Z');
const CHANGE: CatalogChange = { collection: 'events', record: buildEvent({ id: 'first' }) };

test('gives the changes of one commit distinct times and moves the cursor to the last', () => {
  const secondChange: CatalogChange = { collection: 'events', record: buildEvent({ id: 'second' }) };

  expect(createCatalogWrites([CHANGE, secondChange], undefined, NOW)).toMatchObject([
    { path: 'events/first', data: { updatedAt: '2027-03-01T06:00:00.000Z' } },
    { path: 'events/second', data: { updatedAt: '2027-03-01T06:00:00.001Z' } },
    { path: 'status/cursors', data: { events: '2027-03-01T06:00:00.001Z' } },
  ]);
});

test('stays after the cursor when the clock is behind it', () => {
  const [write] = createCatalogWrites([CHANGE], { events: '2027-03-01T07:00:00.000Z' }, NOW);

  expect(write?.data).toMatchObject({ updatedAt: '2027-03-01T07:00:00.001Z' });
});
