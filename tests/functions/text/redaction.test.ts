import { expect, test } from 'vitest';
import { redactPersonalData } from '../../../functions/src/text/redaction';

test.each([
  '10000000146',
  '100 000 001 46',
  'TR00 0000 1000 2000 3000 4000 50',
  'tr000000100020003000400050',
  'TR 00 0000 1000 2000\n3000 4000 50',
  '00 0000 1000 2000 3000 4000 50',
  'DE00 1000 2000 3000 4000 50',
  '0555 000 11 22',
  '05550001122',
  '5550001122',
  '0 (555) 000 11 22',
  '(0555) 000-11-22',
  '+90 555 000 1122',
  '+905550001122',
])('redacts %j', (value) => {
  expect(redactPersonalData(`Bilgi: ${value}, Ankara`)).toBe('Bilgi: [gizlendi], Ankara');
});

test.each([
  '0312 000 11 22',
  '03120001122',
  '05.03.2027 10.30',
  '5.500.000 TL',
  '2026-2027',
  '1785783607526',
])('keeps %j', (value) => {
  expect(redactPersonalData(value)).toBe(value);
});

test('keeps the other cells of a table row', () => {
  expect(redactPersonalData('1\t10000000146\tAnkara')).toBe('1\t[gizlendi]\tAnkara');
});
