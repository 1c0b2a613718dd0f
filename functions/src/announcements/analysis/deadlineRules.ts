import * as wording from './deadlineWording';

/** A date with the folded text around it, within one sentence or one labelled table cell. */
export interface DateContext {
  precedingText: string;
  /** It ends at the next date, whose words are its own. */
  followingText: string;
  isRange: boolean;
}

/** In order of precedence: a fee or a document can be due on another day than the application. */
export const DEADLINE_KINDS = ['extension', 'applicationLabel', 'application', 'submission'] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

/** Most ranges are event dates, so the word that makes one an application period must be this near. */
const MAX_PERIOD_SUBJECT_DISTANCE = 120;

function findAction(text: string): DeadlineKind | undefined {
  if (wording.APPLICATION.test(text)) return 'application';
  return wording.SUBMISSION.test(text) ? 'submission' : undefined;
}

function getTextAfterLast(pattern: RegExp, text: string): string {
  return text.split(pattern).at(-1) ?? '';
}

/** Finds the action in "kurs başvuruları", and none in "başvurulan kurs". */
function findSubjectAction(precedingText: string): DeadlineKind | undefined {
  return findAction(getTextAfterLast(wording.EVENT, precedingText));
}

/** "Son başvuru tarihi: 5 Mart", "Ücret yatırma son günü 5 Mart". */
function matchLabel({ precedingText, followingText }: DateContext): DeadlineKind | undefined {
  const [label] =
    wording.LAST_DAY_LABEL.exec(precedingText) ?? wording.TRAILING_LABEL.exec(followingText) ?? [];
  if (label) return /basvuru|muracaat/.test(label) ? 'applicationLabel' : (findAction(label) ?? 'submission');
  return wording.END_LABEL.test(precedingText) ? findSubjectAction(precedingText) : undefined;
}

/** "Evrakların en geç 5 Mart'a kadar gönderilmesi gerekmektedir". */
function matchLimit({ precedingText, followingText }: DateContext): DeadlineKind | undefined {
  if (wording.LATE_REFUSAL.test(followingText)) return findAction(followingText);
  if (!wording.AT_THE_LATEST.test(precedingText) && !wording.UNTIL.test(followingText)) return undefined;
  if (wording.CONTINUES.test(followingText)) return findSubjectAction(precedingText);
  return wording.APPLICANTS.test(precedingText)
    ? 'application'
    : findAction(`${precedingText} ${followingText}`);
}

/** "Başvurular 5 Mart'ta sona erecek". */
function matchClosingDay({ precedingText, followingText, isRange }: DateContext): DeadlineKind | undefined {
  const hasClosingVerb = [wording.CLOSES, wording.MOVED, wording.EXTENDED].some((verb) =>
    verb.test(followingText),
  );
  const isClosingDay = hasClosingVerb || wording.AFTER_OPENING.test(precedingText);
  return !isRange && isClosingDay ? findSubjectAction(precedingText) : undefined;
}

/** "Başvurular 1-5 Mart tarihleri arasında", "1-5 Mart tarihleri arasında başvurabilir". */
function matchPeriod({ precedingText, followingText, isRange }: DateContext): DeadlineKind | undefined {
  if (!isRange || wording.NON_PERIOD_SUFFIX.test(followingText)) return undefined;
  const statement = getTextAfterLast(
    wording.NEW_STATEMENT,
    precedingText.slice(-MAX_PERIOD_SUBJECT_DISTANCE),
  );
  const subject = getTextAfterLast(wording.EVENT, statement);
  if (wording.PERIOD_SUBJECT.test(subject)) return findAction(subject);
  const [followingClause = ''] = followingText.split(/;|\bolup\b/);
  const isRequest = wording.BETWEEN.test(followingClause) && wording.REQUEST.test(followingClause);
  return isRequest ? findAction(followingClause) : undefined;
}

/** Returns what is due on the date, or `undefined` when the date is not a deadline. */
export function getDeadlineKind(dateContext: DateContext): DeadlineKind | undefined {
  const precedingText = dateContext.precedingText.split(wording.INCIDENTAL_MENTION).join('');
  const followingText = dateContext.followingText.split(wording.INCIDENTAL_MENTION).join('');
  if (wording.NON_DEADLINE_PREFIX.test(precedingText) || wording.NON_DEADLINE_SUFFIX.test(followingText))
    return undefined;

  const context = { ...dateContext, precedingText, followingText };
  const kind = matchLabel(context) ?? matchLimit(context) ?? matchClosingDay(context) ?? matchPeriod(context);
  const isNewDate =
    wording.EXTENDED.test(followingText) ||
    wording.MOVED.test(followingText) ||
    /\byeni son /.test(precedingText);
  return kind && isNewDate ? 'extension' : kind;
}
