import { joinPatterns } from '../../text/patterns';
import type { SourceSection } from '../article';
import {
  COACH,
  COURSE,
  EXAM,
  FITNESS_TEST,
  OTHER_AUDIENCE,
  PROMOTION,
  REFEREE,
  RENEWAL,
  SEMINAR,
} from './vocabulary';

export interface Audience {
  hasCoaches: boolean;
  hasReferees: boolean;
}

const ACTIVITIES = [
  SEMINAR,
  RENEWAL,
  PROMOTION,
  COURSE,
  EXAM,
  FITNESS_TEST,
  /\bklasman/,
  /\b(?:gorevlendir|atama|musaitlik|uygunluk bildir)/,
];

/** Wording that federations use only for coaches when they name no audience. */
const IMPLIED_COACH_ACTIVITY = joinPatterns(
  /\b(?:vize|gelisim|uyum|telafi|mazeret|yenileme|guncelleme)\b(?! lig).{0,25}seminer/,
  /\bkademe\b(?!.{0,40}\byaris).{0,40}\b(?:kurs|temel egitim)|\buygulama (?:egitim|kurs)/,
  /\btemel egitim (?:sinav|basvuru|programi)/,
  /\bkademe (?:yukselt|terfi)|\bdenklik/,
);

function findNamedAudience(text: string): Audience | undefined {
  const audience = { hasCoaches: COACH.test(text), hasReferees: REFEREE.test(text) };
  return audience.hasCoaches || audience.hasReferees ? audience : undefined;
}

/** Reads the audience from the first sentence that has both an audience and the title's activity, or else from the opening one. */
function findLeadAudience(title: string, leadSentences: string[]): Audience | undefined {
  const titleActivity = ACTIVITIES.find((activity) => activity.test(title));
  if (!titleActivity) return undefined;
  const activitySentences = leadSentences.filter((sentence) => titleActivity.test(sentence));
  return [
    ...activitySentences,
    ...leadSentences.slice(0, 1).filter((sentence) => !OTHER_AUDIENCE.test(sentence)),
  ]
    .map(findNamedAudience)
    .find(Boolean);
}

function getImpliedAudience(title: string, sourceSection: SourceSection | undefined): Audience {
  if (sourceSection === 'referee') return { hasCoaches: false, hasReferees: true };
  const isEducationItem = sourceSection === 'education' && /\b(?:kurs|seminer|vize)/.test(title);
  return { hasCoaches: isEducationItem || IMPLIED_COACH_ACTIVITY.test(title), hasReferees: false };
}

/** The title decides. Where it names nobody, the start of the body does, and then the source section. */
export function getAudience(title: string, leadSentences: string[], sourceSection?: SourceSection): Audience {
  const titleAudience = findNamedAudience(title);
  if (titleAudience) return titleAudience;
  if (OTHER_AUDIENCE.test(title)) return { hasCoaches: false, hasReferees: sourceSection === 'referee' };
  return findLeadAudience(title, leadSentences) ?? getImpliedAudience(title, sourceSection);
}
