import type { Announcement } from '../../../../domain/announcement';
import { getIstanbulDate } from '../../../../domain/isoDates';
import type { Timestamp } from '../../../../domain/primitives';
import { redactPersonalData } from '../../text/redaction';
import { splitParagraphs } from '../../text/sentences';
import type { SourceSection } from '../article';
import { classifyArticle, type Classification } from './classification';
import { findDeadline } from './deadline';
import { createSummary } from './summary';

/** Increase it with every change of a rule. The crawl then analyses the stored bodies again. */
export const ANALYSIS_VERSION = 1;

export interface AnalysisInput {
  title: string;
  body: string;
  sourceSection?: SourceSection;
  /** Gives the year of a deadline that is written without one. */
  publishedAt: Timestamp;
}

export type ArticleAnalysis = Classification & Pick<Announcement, 'summary' | 'deadline'>;

/** A CMS that lowercases "İ" without the Turkish locale leaves a combining dot, which splits the word. */
function removeCombiningDots(text: string): string {
  return text.normalize('NFC').replaceAll('\u0307', '');
}

export function analyzeArticle(input: AnalysisInput): ArticleAnalysis {
  const title = removeCombiningDots(input.title);
  const paragraphs = splitParagraphs(redactPersonalData(removeCombiningDots(input.body)));
  const deadline = findDeadline(title, paragraphs, getIstanbulDate(input.publishedAt));
  return {
    summary: createSummary(title, paragraphs, deadline?.statement),
    ...classifyArticle(title, paragraphs, input.sourceSection),
    deadline: deadline?.date,
  };
}
