import type { Category, RefereeTopic } from '../../../../domain/announcement';
import type { Sport } from '../sports/Sport';

/**
 * - `deadlineTable`: the deadline is only in a table.
 * - `deadlinePdf`: the deadline is only in the attached PDF.
 * - `poster`: the body is one image.
 * - `participantList`: a table of names follows the text.
 */
export type ItemLayout = 'deadlineTable' | 'deadlinePdf' | 'poster' | 'participantList';

export type AttachmentKind = 'programme' | 'eventRules' | 'applicationForm' | 'nameList' | 'notice';

/** Texts use the syntax of `templateText.ts` and the variables of `itemVariables.ts`. */
export interface ItemTemplate {
  title: string;
  /** One paragraph per line. */
  body: string;
  /** `general` by default, or `referee` when `refereeTopic` is set. */
  category?: Category;
  refereeTopic?: RefereeTopic;
  coachLevels?: number[];
  /** All kinds by default. */
  sportKinds?: Sport['kind'][];
  layout?: ItemLayout;
  attachment?: AttachmentKind;
}
