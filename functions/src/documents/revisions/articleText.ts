import type { Paragraph } from './bodyParagraphs';
import type { Article } from './splitArticles';

/** Whitespace and hyphenation depend on where the lines wrap. */
const LAYOUT_CHARACTERS = /\s+|-(?<=\p{L}-)/gu;
const CLAUSE_SUFFIX = /^[.-]\d/;

export function removeLayout(text: string): string {
  return text.replace(LAYOUT_CHARACTERS, '');
}

export function joinParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs
    .map(({ text }) => text)
    .filter(Boolean)
    .join('\n');
}

/** Returns the paragraphs as they would read in the article `newNumber`: clause "7.1" becomes "8.1". */
export function renumberClauses({ number, paragraphs }: Article, newNumber = ''): Paragraph[] {
  if (!number) return paragraphs;
  return paragraphs.map(({ text, pageNumber }) => {
    const suffix = text.slice(number.length);
    return {
      text: text.startsWith(number) && CLAUSE_SUFFIX.test(suffix) ? newNumber + suffix : text,
      pageNumber,
    };
  });
}

/** Equal for two articles that differ only in layout and in their own number. */
export function getContentKey(article: Article): string {
  return removeLayout(joinParagraphs(renumberClauses(article)));
}
