import type { Announcement, Category, RefereeTopic } from '../../../../domain/announcement';
import { foldAligned } from '../../text/alignedFolding';
import { splitSentences } from '../../text/sentences';
import type { SourceSection } from '../article';
import { getAudience } from './audience';
import { findCoachLevels } from './coachLevels';
import { findRefereeTopic } from './refereeTopics';
import { hasSubject, normalizeTitle } from './titles';
import {
  COURSE,
  EXAM,
  GENERAL_SUBJECT,
  OTHER_RULES,
  PROMOTION,
  RENEWAL,
  RULES_OF_PLAY,
  SEMINAR,
} from './vocabulary';

export type Classification = Pick<Announcement, 'category' | 'refereeTopic' | 'coachLevels'>;

/** Later sentences list conditions and contacts, which name people that the announcement is not for. */
const LEAD_SENTENCE_COUNT = 3;
const MAX_MATCHED_LENGTH = 500;

/** The first rule that matches gives the category. The levels then tell `course` from `level`. */
const COACH_CATEGORY_RULES: [Category, RegExp][] = [
  ['general', /\b(?:egitim|antrenor|egitmen)\w* (?:talimat|yonetmeli|yonerge)/],
  ['level', PROMOTION],
  // A certificate on the strength of a degree is an equivalence.
  ['level', /\bmezun.{0,30}\bbelge/],
  ['seminar', SEMINAR],
  ['seminar', RENEWAL],
  ['seminar', /\b(?:antrenor|egitmen)\w* gelisim/],
  ['course', COURSE],
  ['course', EXAM],
  ['course', /kademe|\blevel ?\d|\b(?:antrenorluk|egitmenlik) (?:basvuru|on kayit)/],
];

/** The name of a course, as opposed to a condition such as "1. kademe belgesi olanlar". */
const COURSE_NAME = /.{0,30}kademe (?:(?!belge|sahip|kademe)\S+ ){0,6}(?:kurs|uygulama egitim)/;

function foldForMatching(text: string): string {
  return foldAligned(text.slice(0, MAX_MATCHED_LENGTH)).replace(/[\s_]+/g, ' ');
}

function classifyForCoaches(subject: string, leadSentences: string[]): Classification | undefined {
  const category = COACH_CATEGORY_RULES.find(([, pattern]) => pattern.test(subject))?.[0];
  if (!category || category === 'general') return undefined;
  const subjectLevels = findCoachLevels(subject);
  if (category !== 'course') return { category, coachLevels: subjectLevels };

  const leadCourseName = COURSE_NAME.exec(leadSentences.join('\n'))?.[0] ?? '';
  const coachLevels = subjectLevels.length > 0 ? subjectLevels : findCoachLevels(leadCourseName);
  const isAdvanced = coachLevels.length > 0 && !coachLevels.includes(1);
  return { category: isAdvanced ? 'level' : 'course', coachLevels };
}

function getRefereeTopic(subject: string, hasReferees: boolean): RefereeTopic | undefined {
  const concernsRulesOfPlay = RULES_OF_PLAY.test(subject) && !OTHER_RULES.test(subject);
  return hasReferees || concernsRulesOfPlay ? (findRefereeTopic(subject) ?? 'other') : undefined;
}

export function classifyArticle(
  title: string,
  paragraphs: string[],
  sourceSection?: SourceSection,
): Classification {
  const foldedTitle = normalizeTitle(foldForMatching(title));
  const leadSentences = paragraphs
    .slice(0, LEAD_SENTENCE_COUNT)
    .flatMap(splitSentences)
    .slice(0, LEAD_SENTENCE_COUNT)
    .map(foldForMatching);
  const subject = hasSubject(foldedTitle)
    ? foldedTitle
    : `${foldedTitle} ${leadSentences.find(hasSubject) ?? ''}`;
  if (GENERAL_SUBJECT.test(subject)) return { category: 'general', coachLevels: [], refereeTopic: undefined };

  const { hasCoaches, hasReferees } = getAudience(subject, leadSentences, sourceSection);
  const refereeTopic = getRefereeTopic(subject, hasReferees);
  const coachClassification = hasCoaches ? classifyForCoaches(subject, leadSentences) : undefined;
  return {
    category: refereeTopic ? 'referee' : 'general',
    coachLevels: [],
    ...coachClassification,
    refereeTopic,
  };
}
