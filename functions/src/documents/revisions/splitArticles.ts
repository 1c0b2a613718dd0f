import { startsInLowerCase, startsWithMarker } from '../text/paragraphRules';
import {
  parseKeywordStart,
  parseSectionStart,
  startsDivision,
  type ArticleStart,
  type StartParser,
} from './articleStarts';
import { joinParagraphs, removeLayout } from './articleText';
import type { Paragraph } from './bodyParagraphs';

const MAX_HEADING_LENGTH = 130;

export interface Article {
  label?: string;
  number?: string;
  heading?: string;
  /** The heading and the body, without the label. */
  paragraphs: Paragraph[];
  /** The printed text with its label, and without its layout. */
  sourceKey: string;
}

/** Consecutive paragraphs that form one article, or that lie outside every article. */
interface Block {
  start?: ArticleStart & { paragraph: Paragraph };
  paragraphs: Paragraph[];
}

function isHeading(text: string): boolean {
  const hasHeadingShape = text !== '' && text.length <= MAX_HEADING_LENGTH && !/^\(|[.,;!?]$/.test(text);
  return hasHeadingShape && /\p{L}{2}/u.test(text) && !startsInLowerCase(text) && !startsWithMarker(text);
}

/** Turkish legislation prints an article's heading above its number, where it ends the preceding block. */
function takeHeading(block: Block): Paragraph[] {
  const paragraph = block.paragraphs.at(-1);
  if (!paragraph || paragraph === block.start?.paragraph) return [];
  return isHeading(paragraph.text) && !startsDivision(paragraph.text) ? block.paragraphs.splice(-1) : [];
}

function splitBlocks(paragraphs: Paragraph[], parseStart: StartParser): Block[] {
  let block: Block = { paragraphs: [] };
  const blocks = [block];
  for (const paragraph of paragraphs) {
    const start = parseStart(paragraph.text);
    if (start) {
      const hasHeadingAbove = parseStart === parseKeywordStart && !isHeading(start.text);
      block = { start: { ...start, paragraph }, paragraphs: hasHeadingAbove ? takeHeading(block) : [] };
      blocks.push(block);
    } else if (block.start && isHeading(paragraph.text) && startsDivision(paragraph.text)) {
      block = { paragraphs: [] };
      blocks.push(block);
    }
    block.paragraphs.push(paragraph);
  }
  return blocks;
}

function createArticle({ start, paragraphs }: Required<Block>): Article {
  const content = paragraphs.map((paragraph) =>
    paragraph === start.paragraph ? { ...paragraph, text: start.text } : paragraph,
  );
  const [firstText = '', secondText] = content.map(({ text }) => text).filter(Boolean);
  return {
    label: start.label,
    number: start.number,
    heading: secondText && isHeading(firstText) ? firstText.replace(/:$/, '') : undefined,
    paragraphs: content,
    sourceKey: removeLayout(joinParagraphs(paragraphs)),
  };
}

function splitWithParsers(paragraphs: Paragraph[], [parseStart, ...otherParsers]: StartParser[]): Article[] {
  if (!parseStart)
    return paragraphs.map((paragraph) => ({
      paragraphs: [paragraph],
      sourceKey: removeLayout(paragraph.text),
    }));
  return splitBlocks(paragraphs, parseStart).flatMap(({ start, paragraphs: blockParagraphs }) =>
    start
      ? createArticle({ start, paragraphs: blockParagraphs })
      : splitWithParsers(blockParagraphs, otherParsers),
  );
}

/** Splits a text at "Madde" and "Kural", what lies outside those at section numbers, and the rest into paragraphs. */
export function splitArticles(paragraphs: Paragraph[]): Article[] {
  return splitWithParsers(paragraphs, [parseKeywordStart, parseSectionStart]);
}
