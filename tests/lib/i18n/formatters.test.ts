import { expect, test } from 'vitest';
import { createI18n } from '../../../lib/i18n/createI18n';
import { createFormatters } from '../../../lib/i18n/formatters';

const NOW = new Date('2027-03-01T09:41:00+03:00');
const formatters = createFormatters((await createI18n('tr')).t, 'tr');

test.each([
  ['2027-03-01T09:06:00+03:00', '35 dk önce'],
  ['2027-03-01T07:40:00+03:00', '2 sa önce'],
  ['2027-02-28T23:50:00+03:00', 'Dün'],
  ['2027-02-24T10:00:00+03:00', '24 Şub'],
  ['2026-12-24T10:00:00+03:00', '24 Ara 2026'],
  ['2027-03-01T09:50:00+03:00', 'Bugün'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatters.formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test('upper-cases a Turkish label with a dotted capital I', () => {
  expect(formatters.toUpperCase('Takip ettikleriniz')).toBe('TAKİP ETTİKLERİNİZ');
});

test.each([
  [412_000, '412 KB'],
  [11_440_000, '11,4 MB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatters.formatFileSize(sizeBytes)).toBe(expected);
});
