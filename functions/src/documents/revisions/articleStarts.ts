import { foldAligned } from '../../text/alignedFolding';

const PREFIX_SCAN_LENGTH = 40;
/** Matches folded text: "madde 9", "gecici madde 1", "madde 12/a", "madde 18/19", "kural 4.2". */
const KEYWORD_PREFIX =
  /^((?:ek |gecici ){0,2}madde|kural|article|rule)[\s:.-]{0,3}(\d{1,5}(?:\.\d{1,3}){0,4}(?:\/(?:[a-z]\b|\d{1,3}))?)(\s*[-:.)]+)?\s*/;
const SECTION_PREFIX =
  /^(\d{1,3}(?:\.\d{1,2}){1,5}(?=[.)\s])|\d{1,3}(?=\.|\s?[-–]))\s?[.)–-]?\s*(?=[\p{Lu}“"])/u;
const KEYWORD_SPELLINGS: Record<string, string> = {
  ek: 'Ek',
  gecici: 'Geçici',
  madde: 'Madde',
  kural: 'Kural',
  article: 'Article',
  rule: 'Rule',
};
const DIVISION_HEADING =
  /^(?:(?:on ?|yirmi ?)?\w+nc[iu] |[\divx]{1,4}\.? ?)(?:bolum|kisim)\b|^(?:ek )?(?:bolum|kisim)[ -]+(?:[\divx]{1,4}|[a-z])\b|^ek ?[-: ] ?\d{1,2}\b(?!')/;

export interface ArticleStart {
  label: string;
  number: string;
  /** The rest of the paragraph. */
  text: string;
}

export type StartParser = (paragraph: string) => ArticleStart | undefined;

export function parseKeywordStart(paragraph: string): ArticleStart | undefined {
  const match = KEYWORD_PREFIX.exec(foldAligned(paragraph.slice(0, PREFIX_SCAN_LENGTH)));
  if (!match) return undefined;
  const [prefix, keywords = '', foldedNumber = '', separator] = match;
  const text = paragraph.slice(prefix.length);
  const isReference = !separator && /^[\p{Ll}'’,]/u.test(text) && !/^\p{Ll}\)/u.test(text);
  if (isReference) return undefined;
  const number = foldedNumber.toUpperCase();
  const words = keywords.split(' ').map((keyword) => KEYWORD_SPELLINGS[keyword]);
  return { label: [...words, number].join(' '), number, text };
}

export function parseSectionStart(paragraph: string): ArticleStart | undefined {
  const [prefix, number] = SECTION_PREFIX.exec(paragraph) ?? [];
  return prefix && number ? { label: number, number, text: paragraph.slice(prefix.length) } : undefined;
}

/** True for "İKİNCİ BÖLÜM", "Kısım 3" and "EK-1", which end the article before them. */
export function startsDivision(paragraph: string): boolean {
  return DIVISION_HEADING.test(foldAligned(paragraph.slice(0, PREFIX_SCAN_LENGTH)));
}
