import { expect, test } from 'vitest';
import { getShareOptions } from '../../../lib/library/sharing';

test.each([
  ['Hakem ve Gözlemci Talimatı', 'Hakem ve Gözlemci Talimatı.pdf'],
  ['../2026/2027: "Vize" %10?', '2026 2027 Vize 10.pdf'],
  ['???', 'Belge.pdf'],
  ['Ş'.repeat(150), `${'Ş'.repeat(80)}.pdf`],
])('derives a safe file name from the title %s', (title, expectedFileName) => {
  expect(getShareOptions(title, 'pdf').fileName).toBe(expectedFileName);
});
