import { diffArrays } from 'diff';
import type { ArticleChange } from '../../../../domain/document';
import { removeLayout } from './articleText';

export type Segment = ArticleChange['segments'][number];

/** The difference algorithm is quadratic in the number of edits. Above it, a coarser unit is compared. */
const MAX_EDIT_COUNT = 400;
/** Words, then sentences. A token keeps the whitespace that follows it. */
const TOKEN_BOUNDARIES = [/(?<=\s)(?=\S)/, /(?<=[.;:]\s)(?=\S)/];
/** Unchanged characters that stay on each side of a change. */
const CONTEXT_LENGTH = 100;
const MAX_SEGMENT_LENGTH = 4000;
const MAX_SEGMENT_COUNT = 200;
const ELLIPSIS = '…';

function diffTokens(previousTokens: string[], currentTokens: string[]): Segment[] | undefined {
  const parts = diffArrays(previousTokens.map(removeLayout), currentTokens.map(removeLayout), {
    maxEditLength: MAX_EDIT_COUNT,
  });
  let previousIndex = 0;
  let currentIndex = 0;
  return parts?.map(({ added, removed, count }): Segment => {
    if (!added) previousIndex += count;
    if (removed)
      return { type: 'removed', text: previousTokens.slice(previousIndex - count, previousIndex).join('') };
    currentIndex += count;
    return {
      type: added ? 'added' : 'unchanged',
      text: currentTokens.slice(currentIndex - count, currentIndex).join(''),
    };
  });
}

/** Returns the word-level difference in full. Every segment ends with whitespace. */
export function diffTexts(previousText: string, currentText: string): Segment[] {
  const [previous, current] = [`${previousText} `, `${currentText} `];
  for (const boundary of TOKEN_BOUNDARIES) {
    const segments = diffTokens(previous.split(boundary), current.split(boundary));
    if (segments) return segments;
  }
  return [
    { type: 'removed', text: previous },
    { type: 'added', text: current },
  ];
}

function takeLeadingWords(text: string, maxLength: number): string {
  return text.slice(0, text.lastIndexOf(' ', maxLength) + 1);
}

function takeTrailingWords(text: string, maxLength: number): string {
  return text.slice(-maxLength).replace(/^\S*/, '');
}

function shortenText({ type, text }: Segment, isFirst: boolean, isLast: boolean): string {
  if (type !== 'unchanged') {
    return text.length > MAX_SEGMENT_LENGTH
      ? `${takeLeadingWords(text, MAX_SEGMENT_LENGTH)}${ELLIPSIS} `
      : text;
  }
  if (text.length <= 3 * CONTEXT_LENGTH) return text;
  const leadingText = isFirst ? '' : takeLeadingWords(text, CONTEXT_LENGTH);
  const trailingText = isLast ? '' : takeTrailingWords(text, CONTEXT_LENGTH);
  return leadingText + ELLIPSIS + trailingText;
}

/** Shortens long unchanged stretches to the words around each change, and limits the size of the rest. */
export function shortenSegments(segments: Segment[]): Segment[] {
  const keptSegments = segments.slice(0, MAX_SEGMENT_COUNT);
  if (keptSegments.length < segments.length) keptSegments.push({ type: 'unchanged', text: ELLIPSIS });
  return keptSegments.map((segment, index) => {
    const isLast = index === keptSegments.length - 1;
    const text = shortenText(segment, index === 0, isLast);
    return { type: segment.type, text: isLast ? text.trimEnd() : text };
  });
}
