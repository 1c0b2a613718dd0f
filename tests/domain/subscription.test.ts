import { expect, test } from 'vitest';
import { canAddFollow, getNotifiedFederationIds, isPremiumActive } from '../../domain/subscription';

const SEVEN_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
const EXPIRES_AT = '2027-04-01T00:00:00.000Z';

test.each([
  { followCount: 4, isPremium: false, expected: true },
  { followCount: 5, isPremium: false, expected: false },
  { followCount: 7, isPremium: false, expected: false },
  { followCount: 64, isPremium: true, expected: true },
])(
  'canAddFollow is $expected with $followCount follows and isPremium=$isPremium',
  ({ followCount, isPremium, expected }) => {
    expect(canAddFollow(followCount, isPremium)).toBe(expected);
  },
);

test('notifies the five earliest follows without premium', () => {
  expect(getNotifiedFederationIds(SEVEN_IDS, false)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('notifies every follow with premium', () => {
  expect(getNotifiedFederationIds(SEVEN_IDS, true)).toEqual(SEVEN_IDS);
});

test('premium is active before expiresAt', () => {
  expect(isPremiumActive({ premium: true, expiresAt: EXPIRES_AT }, new Date('2027-03-31T23:59:59Z'))).toBe(
    true,
  );
});

test('premium ends at expiresAt', () => {
  expect(isPremiumActive({ premium: true, expiresAt: EXPIRES_AT }, new Date(EXPIRES_AT))).toBe(false);
});
