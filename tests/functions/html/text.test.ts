import { expect, test } from 'vitest';
import { loadHtmlFragment } from '../../../functions/src/html/loadHtml';
import { getBlockText, getInlineText } from '../../../functions/src/html/text';

function parseNodes(html: string) {
  return loadHtmlFragment(html).root().toArray();
}

test.each([
  ['paragraphs and line breaks', '<p>Bir\n iki</p><p>&nbsp;</p>üç<br>dört', 'Bir iki\nüç\ndört'],
  ['a word that markup splits', '<p><b>An</b><span>trenör</span></p>', 'Antrenör'],
  ['decomposed and invisible characters', 'S\u0327am\u00adpi\u200byo\u0007na', 'Şampiyona'],
  ['code and form values', '<script>a()</script><style>p{}</style><select><option>İl</select>Metin', 'Metin'],
  ['escaped markup', '&lt;b&gt;Kalın&lt;/b&gt;', '<b>Kalın</b>'],
  ['a data table', '<table><tr><td>Rize<br>Merkez</td><td>24</td></tr></table>', 'Rize Merkez\t24'],
  [
    'a layout table',
    '<table><tr><td>Menü</td><td><table><tr><td>a</td><td>b</td></tr></table></td></tr></table>',
    'Menü\na\tb',
  ],
])('getBlockText reads %s', (_, html, expectedText) => {
  expect(getBlockText(parseNodes(html))).toBe(expectedText);
});

test('getInlineText separates blocks and cells with a space', () => {
  expect(getInlineText(parseNodes('<h2>Kamp</h2><table><tr><td>Rize</td><td>24</td></tr></table>'))).toBe(
    'Kamp Rize 24',
  );
});
