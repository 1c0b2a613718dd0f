import { countDaysBetween } from '../../../../domain/isoDates';
import type { IsoDate } from '../../../../domain/primitives';
import { foldAligned } from '../../text/alignedFolding';
import { findDates } from '../../text/turkishDates';
import { getDatedStatements } from './datedStatements';
import { DEADLINE_KINDS, getDeadlineKind, type DeadlineKind } from './deadlineRules';

export interface Deadline {
  date: IsoDate;
  /** The sentence, or the labelled table cell, that gives the date. */
  statement: string;
}

interface Candidate extends Deadline {
  kind: DeadlineKind;
  precedingText: string;
}

const CONTEXT_LENGTH = 250;
/** A date outside these limits has a mistyped year, which would show an open application as closed. */
const MAX_DAYS_BEFORE_PUBLICATION = 300;
const MAX_DAYS_AFTER_PUBLICATION = 550;

function findCandidates(statement: string, publicationDate: IsoDate): Candidate[] {
  const foldedStatement = foldAligned(statement);
  const dates = findDates(statement, publicationDate);
  return dates.flatMap(({ startIndex, endIndex, endDate, isRange }, index) => {
    const dayCount = countDaysBetween(publicationDate, endDate);
    if (dayCount < -MAX_DAYS_BEFORE_PUBLICATION || dayCount > MAX_DAYS_AFTER_PUBLICATION) return [];
    const precedingText = foldedStatement.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
    const followingText = foldedStatement
      .slice(endIndex, dates[index + 1]?.startIndex)
      .slice(0, CONTEXT_LENGTH);
    const kind = getDeadlineKind({ precedingText, followingText, isRange });
    return kind ? [{ date: endDate, statement, kind, precedingText }] : [];
  });
}

/** Returns the last day to apply, register, pay or submit: the first date of the kind that takes precedence. */
export function findDeadline(
  title: string,
  paragraphs: string[],
  publicationDate: IsoDate,
): Deadline | undefined {
  const candidates = [...getDatedStatements(paragraphs), title]
    .flatMap((statement) => findCandidates(statement, publicationDate))
    .sort((left, right) => DEADLINE_KINDS.indexOf(left.kind) - DEADLINE_KINDS.indexOf(right.kind));
  const [first] = candidates;
  if (first?.kind === 'extension') {
    const extensions = candidates.filter(({ kind }) => kind === 'extension');
    return extensions.reduce((latest, extension) => (extension.date > latest.date ? extension : latest));
  }
  // One label with several dates is a list of courses, and no single date is right for every reader.
  const isAmbiguous = candidates.some(
    ({ precedingText, date }) =>
      precedingText !== '' && precedingText === first?.precedingText && date !== first.date,
  );
  return isAmbiguous ? undefined : first;
}
