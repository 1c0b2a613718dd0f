import type { ArticleChange, ChangeSummary } from '../../../../domain/document';
import { computeHash } from '../../hash';
import { joinParagraphs, removeLayout, renumberClauses } from './articleText';
import { getBodyParagraphs, type Paragraph } from './bodyParagraphs';
import { matchArticles, type ArticlePair } from './matchArticles';
import { findRunningLines } from './runningLines';
import { splitArticles, type Article } from './splitArticles';
import { diffTexts, shortenSegments, type Segment } from './wordDifference';

const MAX_CHANGE_COUNT = 300;
/** A revision is one Firestore document, which holds 1 MiB. */
const MAX_CHANGES_BYTES = 700_000;

export interface Comparison {
  changeSummary: ChangeSummary;
  changes: ArticleChange[];
  omittedChangeCount: number;
}

function getChangeType({ previous, current }: ArticlePair): ArticleChange['type'] {
  if (!previous) return 'added';
  return current ? 'changed' : 'removed';
}

function findPageNumber(paragraphs: Paragraph[], textOffset: number): number | undefined {
  let endOffset = 0;
  for (const { text, pageNumber } of paragraphs) {
    endOffset += text.length + 1;
    if (endOffset > textOffset) return pageNumber;
  }
  return paragraphs.at(-1)?.pageNumber;
}

function describeChange(pair: ArticlePair): ArticleChange {
  const { previous, current } = pair;
  const type = getChangeType(pair);
  const { label, heading, number } = current ?? previous ?? {};
  // The heading has its own field, so the segments hold it only when it changed.
  const hasStableHeading = heading !== undefined && (type !== 'changed' || previous?.heading === heading);
  const listParagraphs = (article?: Article) =>
    (article ? renumberClauses(article, number) : [])
      .filter(({ text }) => text)
      .slice(hasStableHeading ? 1 : 0);

  const currentParagraphs = listParagraphs(current);
  const previousText = joinParagraphs(listParagraphs(previous));
  const currentText = joinParagraphs(currentParagraphs);
  const segments: Segment[] =
    type === 'changed' ? diffTexts(previousText, currentText) : [{ type, text: currentText || previousText }];
  if (segments.every((segment) => segment.type === 'unchanged')) {
    segments.unshift(...diffTexts(previous?.label ?? '', label ?? ''));
  }
  const firstChangeOffset = segments[0]?.type === 'unchanged' ? segments[0].text.length : 0;
  const pageNumber = findPageNumber(currentParagraphs, firstChangeOffset);
  return { type, label, heading, pageNumber, segments: shortenSegments(segments) };
}

function describeChanges(pairs: ArticlePair[]): ArticleChange[] {
  let remainingBytes = MAX_CHANGES_BYTES;
  return pairs
    .slice(0, MAX_CHANGE_COUNT)
    .map(describeChange)
    .filter((change) => {
      const sizeBytes = Buffer.byteLength(JSON.stringify(change));
      if (sizeBytes > remainingBytes) return false;
      remainingBytes -= sizeBytes;
      return true;
    });
}

/** Compares two versions of a text by page, article by article. */
export function compareVersions(previousPages: string[], currentPages: string[]): Comparison {
  // A one-page version does not show which of its lines is a header; the other version can.
  const runningLines = new Set([...findRunningLines(previousPages), ...findRunningLines(currentPages)]);
  const readArticles = (pages: string[]) => splitArticles(getBodyParagraphs(pages, runningLines));
  const pairs = matchArticles(readArticles(previousPages), readArticles(currentPages));
  const countPairs = (type: ArticleChange['type']) =>
    pairs.filter((pair) => getChangeType(pair) === type).length;
  const changes = describeChanges(pairs);
  return {
    changeSummary: {
      addedCount: countPairs('added'),
      removedCount: countPairs('removed'),
      changedCount: countPairs('changed'),
    },
    changes,
    omittedChangeCount: pairs.length - changes.length,
  };
}

export function countChanges({ addedCount, removedCount, changedCount }: ChangeSummary): number {
  return addedCount + removedCount + changedCount;
}

/** Hashes the wording alone: layout, headers, footers and print stamps do not affect the result. */
export function computeTextHash(pages: string[]): string {
  return computeHash(
    removeLayout(joinParagraphs(getBodyParagraphs(pages, new Set(findRunningLines(pages))))),
  );
}
