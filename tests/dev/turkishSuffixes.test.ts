import { expect, test } from 'vitest';
import { inflectName } from '../../dev/sites/content/turkishSuffixes';

test.each([
  ['Ankara', 'loc', 'Ankara’da'],
  ['İzmir', 'loc', 'İzmir’de'],
  ['Sinop', 'loc', 'Sinop’ta'],
  ['Gaziantep', 'abl', 'Gaziantep’ten'],
  ['Bolu', 'dat', 'Bolu’ya'],
  ['Ordu', 'gen', 'Ordu’nun'],
  ['Üsküp', 'gen', 'Üsküp’ün'],
  ['Isparta', 'gen', 'Isparta’nın'],
  ['21 Mart', 'loc', '21 Mart’ta'],
  ['4 Eylül', 'dat', '4 Eylül’e'],
  ['Türkiye Kupası', 'dat', 'Türkiye Kupası’na'],
  ['Olimpik Yüzme Havuzu', 'loc', 'Olimpik Yüzme Havuzu’nda'],
] as const)('inflects %s in the case %s as %s', (name, grammaticalCase, expected) => {
  expect(inflectName(name, grammaticalCase)).toBe(expected);
});
