import { expect, test } from 'vitest';
import { compareTurkishText, foldText } from '../../domain/turkishText';

test.each([
  ['İzmir', 'izmir'],
  ['IŞIK', 'isik'],
  ['ışık', 'isik'],
  ['ANTRENÖR', 'antrenor'],
  ['Millî Güreş Çağrısı', 'milli gures cagrisi'],
  ['İZMİR ŞUBE'.normalize('NFD'), 'izmir sube'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('sorts in the Turkish alphabet', () => {
  expect(['İzcilik', 'Dans', 'Çim', 'Irmak', 'Curling'].sort(compareTurkishText)).toEqual([
    'Curling',
    'Çim',
    'Dans',
    'Irmak',
    'İzcilik',
  ]);
});
