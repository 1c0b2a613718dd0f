import { expect, test } from 'vitest';
import { getInvalidFields, getLicenceStatus } from '../../../lib/licence/licence';

test.each([
  ['2027-04-15', 'valid', 45],
  ['2027-03-09', 'valid', 8],
  ['2027-03-08', 'urgent', 7],
  ['2027-03-01', 'today', 0],
  ['2027-02-28', 'expired', -1],
])('on 1 March, a licence that expires on %s is %s', (expiryDate, state, remainingDayCount) => {
  expect(getLicenceStatus(expiryDate, '2027-03-01')).toEqual({ state, remainingDayCount });
});

test('rejects a level above 5 and a day that does not exist', () => {
  expect(getInvalidFields({ branchFederationId: 'yuzme', level: '6', expiryDate: '2027-02-30' })).toEqual([
    'level',
    'expiryDate',
  ]);
});
