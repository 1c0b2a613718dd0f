const MARKERS = [
  /^[•●▪■◦*–-]\s/u,
  /^\(\d{1,2}\)\s*[\p{Lu}(“"\d]/u,
  /^(?:\d{1,3}|\p{L}{1,2})\)\s*\S/u,
  /^(?:\p{L}[.-]|\(\p{L}\))\s+\p{Lu}/u,
  /^\d{1,3}(?:(?:[.-]\d{1,2}){1,5}[.)-]?|[.-])\s*\p{Lu}/u,
  /^(?:\p{Lu}\p{L}{1,5} )?(?:MADDE|Madde|KURAL|Kural)[\s–-]{0,3}\d[\d./]{0,8}(?:\s*[-–—:(]|\s*\p{Lu}|$)/u,
];
const FINAL_PUNCTUATION = /[.!?:…][)"”’]?$/;
const HYPHENATED_LINE_BREAK = /(?<=\p{L}{2})-\n(?=\p{Ll})/gu;
const COMPOUND_LINE_BREAK = /(?<=[\p{L}\d]-)\n(?=\d)/gu;

/** True when `text` opens a list item, a clause or an article: "a)", "(2)", "4.1", "MADDE 7 –". */
export function startsWithMarker(text: string): boolean {
  return MARKERS.some((marker) => marker.test(text));
}

export function startsInLowerCase(text: string): boolean {
  return /^[(“"‘]?\p{Ll}/u.test(text);
}

export function endsWithPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text.slice(-2));
}

/** Joins the lines of one paragraph, and the words that were hyphenated between them. */
export function joinWrappedText(lines: string[]): string {
  return lines
    .join('\n')
    .replace(HYPHENATED_LINE_BREAK, '')
    .replace(COMPOUND_LINE_BREAK, '')
    .replaceAll('\n', ' ');
}
