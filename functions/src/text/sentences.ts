import { foldAligned } from './alignedFolding';
import { joinPatterns } from './patterns';

/** A PDF's full lines are longer than this. Headings, labels and list rows are mostly shorter. */
const MIN_WRAPPED_LINE_LENGTH = 55;
const MIN_PROSE_LOWERCASE_RATIO = 0.25;
const MAX_ABBREVIATION_LENGTH = 12;

const SENTENCE_BOUNDARY = /[.!?…]{1,3}["”’')\]]? |(?<=\p{Ll}{3})[.!?](?=\p{Lu}\p{Ll})| (?=[•●▪] )/gu;

/** Folded text before a full stop that does not end a sentence. */
const ORDINAL_OR_ABBREVIATION = joinPatterns(
  /(?<!\d|\d\d[.:])\d{1,3}$/,
  /(?<![a-z'])(?:[a-z]|[ivx]{2,4})$/,
  /\b(?:dr|prof|doc|yrd|ogr|gor|ars|uzm|av|sn|op|dt|fzt|dyt|psk|bsk|gn|md|mad)$/,
  /\b(?:mah|mh|cad|cd|sok|sk|blv|bulv|apt|no|tel|ltd|sti|tic|vb|vs|bkz|orn|max|min|univ|fak)$/,
);

const LINE_END = /[.!?:…]["”’')\]]?$/;
const LIST_MARKER = /^(?:[-–•●▪*]|\p{Ll}[.)] |\d{1,4} ?[-.)] (?!kademe|\d))/iu;
const LEADING_LABEL = /^\p{Lu}[\p{L} ]{1,30}:/u;
/** Verb endings of official Turkish, which no name or heading ends in. */
const FORMAL_PREDICATE =
  /(?:[ae]c[ae]ktir|m[iu]st[iu]r|m[ae]kt[ae]dir|m[ae]lidir|bilir(?:siniz|ler)?|olunur|(?:gunu|tarihi|zorunlu|sinirli|ekte|')[dt][iu]r)\W{0,3}$/;

export function hasFormalPredicate(text: string): boolean {
  return FORMAL_PREDICATE.test(foldAligned(text.slice(-20)));
}

/** Returns the share of words that start with a lowercase letter. It is near 0 for headings and names. */
export function getLowercaseRatio(text: string): number {
  const words = text.split(' ').filter((word) => /^\p{L}/u.test(word));
  return words.filter((word) => /^\p{Ll}/u.test(word)).length / Math.max(words.length, 1);
}

function isAbbreviationStop(text: string, stopIndex: number): boolean {
  const precedingText = text.slice(Math.max(0, stopIndex - MAX_ABBREVIATION_LENGTH), stopIndex);
  return text[stopIndex] === '.' && ORDINAL_OR_ABBREVIATION.test(foldAligned(precedingText));
}

function isWrappedLine(line: string, nextLine: string): boolean {
  if (line.includes('\t') || nextLine.includes('\t')) return false;
  if (LIST_MARKER.test(nextLine) || LEADING_LABEL.test(nextLine)) return false;
  if (LINE_END.test(line) ? !isAbbreviationStop(line, line.length - 1) : hasFormalPredicate(line))
    return false;
  if (/^\p{Ll}/u.test(nextLine)) return true;
  if (line.length < MIN_WRAPPED_LINE_LENGTH) return false;
  const isUppercaseProse =
    !/\p{Ll}/u.test(line + nextLine) && !/^\d+\W? \D+$/.test(line) && hasFormalPredicate(nextLine);
  return (
    isUppercaseProse || getLowercaseRatio(line) >= MIN_PROSE_LOWERCASE_RATIO || /(?: \p{Ll}+|,)$/u.test(line)
  );
}

/** Returns the non-empty lines of `text`, with the lines that a PDF wrapped in mid-sentence joined. */
export function splitParagraphs(text: string): string[] {
  const lines = text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => line.replace(/[^\S\t]+/g, ' ').replace(/^ | $/g, ''));
  const paragraphs: string[] = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const isContinuation = previousLine !== undefined && isWrappedLine(previousLine, line);
    paragraphs.push(isContinuation ? `${paragraphs.pop()} ${line}` : line);
  });
  return paragraphs;
}

/** Ordinals and abbreviations ("2. Kademe", "T.C.", "Dr.") do not end a sentence. */
export function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const boundary of paragraph.matchAll(SENTENCE_BOUNDARY)) {
    const endIndex = boundary.index + boundary[0].length;
    // "e-Devlet" and "e-posta" start a sentence in lower case.
    const continuesInLowercase = /^\p{Ll}(?!-)/u.test(paragraph.slice(endIndex, endIndex + 2));
    if (continuesInLowercase || isAbbreviationStop(paragraph, boundary.index)) continue;
    sentences.push(paragraph.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  sentences.push(paragraph.slice(startIndex));
  return sentences.map((sentence) => sentence.replace(/^[-–•●▪* ]+/, '').trim()).filter(Boolean);
}
