import { MAX_SUMMARY_LENGTH } from '../../../../domain/announcement';
import { foldAligned } from '../../text/alignedFolding';
import { joinPatterns } from '../../text/patterns';
import { getLowercaseRatio, hasFormalPredicate, splitSentences } from '../../text/sentences';

const MIN_SENTENCE_WORD_COUNT = 3;
const MIN_PROSE_LOWERCASE_RATIO = 0.4;
const MAX_LIST_ROW_WORD_COUNT = 12;

const SENTENCE_END = /[.!?]["”’')]?$/;
const CUT_OFF_END = /(?:\.\.\.|…)\]?$/;
const LOWERCASE_LAST_WORD = / \p{Ll}\S*$/u;
const VERB_END = /(?:[dt][ıiuü]r?|[ae]c[ae]k|yor|yoruz|[ıiuü]r[ıiuü]z)$/;
const ROW_NUMBER = /^\d{1,4}(?: ?[-.)] ?| )(?!\d|kademe)/i;

/** Short sentences that say nothing without their link or their page. */
const BOILERPLATE = joinPatterns(
  /^.{0,100}\btikla(?:yin|yiniz)\W*$/,
  /^.{0,50}\b(?:duyurulur|rica olunur|rica ederiz|sunulur|sunariz|saygilarimizla)\W*$/,
  /\b(?:haklari saklidir|cerez(?:ler| politika)|(?:defa|kez) (?:okundu|incelendi|goruntulendi))/,
);

function getWords(text: string): string[] {
  return foldAligned(text).match(/[a-z\d]+/g) ?? [];
}

/** Rows of a list are short, and are numbered or end in the same word: "Başarılı", "hak kazanmıştır". */
function areListRows(paragraph: string, otherParagraph = ''): boolean {
  const [words, otherWords] = [paragraph.split(' '), otherParagraph.split(' ')];
  if (Math.max(words.length, otherWords.length) > MAX_LIST_ROW_WORD_COUNT) return false;
  if (ROW_NUMBER.test(paragraph) && ROW_NUMBER.test(otherParagraph)) return true;
  const startWithNames = [paragraph, otherParagraph].every((text) => /^\p{Lu}\p{L}+ \p{Lu}\D+$/u.test(text));
  return startWithNames && words.at(-1) === otherWords.at(-1);
}

function isProse(sentence: string): boolean {
  if (sentence.split(' ').length < MIN_SENTENCE_WORD_COUNT || CUT_OFF_END.test(sentence)) return false;
  if (hasFormalPredicate(sentence)) return true;
  if (!SENTENCE_END.test(sentence)) return LOWERCASE_LAST_WORD.test(sentence) && VERB_END.test(sentence);
  return LOWERCASE_LAST_WORD.test(sentence) || getLowercaseRatio(sentence) >= MIN_PROSE_LOWERCASE_RATIO;
}

function repeatsTitle(sentence: string, title: string): boolean {
  const titleWords = new Set(getWords(title));
  return getWords(sentence).every((word) => titleWords.has(word));
}

function* iterateProseSentences(paragraphs: string[], title: string): Generator<string, undefined> {
  for (const [index, paragraph] of paragraphs.entries()) {
    if (paragraph.includes('\t')) continue;
    if (areListRows(paragraph, paragraphs[index - 1]) || areListRows(paragraph, paragraphs[index + 1]))
      continue;
    for (const sentence of splitSentences(paragraph)) {
      if (isProse(sentence) && !BOILERPLATE.test(foldAligned(sentence)) && !repeatsTitle(sentence, title))
        yield sentence;
    }
  }
}

function joinSentences(sentences: string[]): string {
  return [...new Set(sentences)]
    .map((sentence) =>
      SENTENCE_END.test(sentence) || CUT_OFF_END.test(sentence)
        ? sentence
        : `${sentence.replace(/[:;,]$/, '')}.`,
    )
    .join(' ');
}

function truncateAtWord(text: string): string {
  if (text.length <= MAX_SUMMARY_LENGTH) return text;
  return `${text.slice(0, MAX_SUMMARY_LENGTH - 1).replace(/ \S*$/, '')}…`;
}

/**
 * Returns the first sentences of prose that fit in `MAX_SUMMARY_LENGTH` together with `deadlineStatement`.
 * A sentence is cut only when it alone exceeds the limit, and is the deadline's or the only prose.
 */
export function createSummary(title: string, paragraphs: string[], deadlineStatement?: string): string {
  const requiredSentences =
    deadlineStatement && !repeatsTitle(deadlineStatement, title) ? [deadlineStatement] : [];
  const leadSentences: string[] = [];
  let oversizedSentence = '';
  for (const sentence of iterateProseSentences(paragraphs, title)) {
    if (leadSentences.length === 0 && sentence.length >= MAX_SUMMARY_LENGTH) {
      oversizedSentence ||= sentence;
      continue;
    }
    if (joinSentences([...leadSentences, sentence, ...requiredSentences]).length > MAX_SUMMARY_LENGTH) break;
    if (!leadSentences.includes(sentence)) leadSentences.push(sentence);
  }
  return truncateAtWord(joinSentences([...leadSentences, ...requiredSentences]) || oversizedSentence);
}
