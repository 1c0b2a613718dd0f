const REPLACEMENTS: Record<string, string> = {
  // Word's PDF export maps these glyphs of some fonts to the wrong code points.
  Ġ: 'İ',
  ġ: 'Ş',
  Ģ: 'ş',
  // A soft hyphen, a zero-width space and a byte order mark split words for search.
  '\u00ad': '',
  '\u200b': '',
  '\ufeff': '',
};
const REPLACED_CHARACTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');
/** Symbol and Wingdings list bullets. Phone fonts have no glyph for them. */
const SYMBOL_FONT_BULLETS = /[\uf076\uf0a7\uf0a8\uf0b7\uf0d8\uf0fc]/g;
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;

/** Returns `text` in NFC, with wrongly mapped Turkish letters repaired and invisible characters removed. */
export function repairText(text: string): string {
  return text
    .normalize('NFC')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(SYMBOL_FONT_BULLETS, '•')
    .replace(CONTROL_CHARACTERS, '');
}
