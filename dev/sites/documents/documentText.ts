import { TRANSITIONAL_CLAUSES } from '../content/regulations/commonArticles';
import { fillPlaceholders } from '../content/templateText';
import type { Paragraph } from '../files/paragraph';
import { getCyclicElement } from '../random';
import type { SiteDocument } from './generateDocuments';

const AMENDMENT_PATTERN = /<([^|<>]*)\|([^|<>]*)>/g;
const LETTERED_ITEM_PATTERN = /^\p{Ll}\) /u;
const CHAPTER_ORDINALS = ['BİRİNCİ', 'İKİNCİ', 'ÜÇÜNCÜ', 'DÖRDÜNCÜ'];

/** Lays an article out as Turkish legislation does: the heading, then "MADDE 9 – (1) …", then "(2) …". */
function formatArticle(label: string, heading: string, text: string): Paragraph[] {
  let clauseCount = 0;
  const [firstLine, ...otherLines] = text
    .split('\n')
    .map((line) => (LETTERED_ITEM_PATTERN.test(line) ? line : `(${++clauseCount}) ${line}`));
  return [{ text: heading, style: 'heading' }, `${label} – ${firstLine}`, ...otherLines];
}

/** Lays a rule out as rule books do: "KURAL 4 – Heading", then its sentences. */
function formatRule(label: string, heading: string, text: string): Paragraph[] {
  return [{ text: `${label} – ${heading}`, style: 'heading' }, ...text.split('\n')];
}

/** The first amendment rewords the marked phrases. Every amendment adds one transitional article. */
export function getDocumentParagraphs(document: SiteDocument, federationName: string): Paragraph[] {
  const { title, subject, articleLabel, chapters, amendmentCount } = document;
  const formatSection = articleLabel === 'KURAL' ? formatRule : formatArticle;
  const paragraphs = [federationName, title].map((text): Paragraph => ({
    text: text.toLocaleUpperCase('tr'),
    style: 'title',
  }));

  let articleCount = 0;
  for (const [chapterIndex, [chapterTitle, articles]] of Object.entries(chapters).entries()) {
    paragraphs.push(
      { text: `${getCyclicElement(CHAPTER_ORDINALS, chapterIndex)} BÖLÜM`, style: 'title' },
      { text: chapterTitle, style: 'title' },
    );
    for (const [heading, template] of Object.entries(articles)) {
      const wording = template.replace(AMENDMENT_PATTERN, amendmentCount === 0 ? '$1' : '$2');
      const text = fillPlaceholders(wording, { federation: federationName, subject });
      paragraphs.push(...formatSection(`${articleLabel} ${++articleCount}`, heading, text));
    }
  }
  for (let index = 0; index < amendmentCount; index++)
    paragraphs.push(
      ...formatArticle(
        `GEÇİCİ MADDE ${index + 1}`,
        'Geçiş hükmü',
        getCyclicElement(TRANSITIONAL_CLAUSES, index),
      ),
    );
  return paragraphs;
}
