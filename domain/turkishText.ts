const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Returns `text` in lower case without diacritics: "IŞIK", "ışık" and "isik" all give "isik".
 * For NFC-normalised Turkish text, every character keeps its index.
 */
export function foldText(text: string): string {
  return text.toLocaleLowerCase('tr').normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('ı', 'i');
}

const turkishCollator = new Intl.Collator('tr');

export function compareTurkishText(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}
