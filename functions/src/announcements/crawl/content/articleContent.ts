import { redactPersonalData } from '../../../text/redaction';
import type { Article } from '../../article';
import { computeContentHash } from '../../extraction/contentHash';

/** These limits keep an item far below Firestore's 1 MiB, and a commit of 50 items below its 10 MiB. */
const MAX_TITLE_LENGTH = 300;
const MAX_TEXT_LENGTH = 30_000;
const MAX_ATTACHMENT_COUNT = 30;
export const MAX_URL_LENGTH = 2000;

const FINGERPRINT_LENGTH = 16;

/** Redaction comes first, because a number that the limit cuts in two would no longer be recognised. */
export function sanitizeText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  return redactPersonalData(text).slice(0, maxLength);
}

/** Returns `article` as it may be stored: without personal data, and within the size limits. */
export function sanitizeArticle({ title, body, attachments, publishedAt }: Article): Article {
  return {
    title: sanitizeText(title, MAX_TITLE_LENGTH),
    body: sanitizeText(body),
    attachments: attachments
      .filter(({ url }) => url.length <= MAX_URL_LENGTH)
      .slice(0, MAX_ATTACHMENT_COUNT)
      .map((attachment) => ({ ...attachment, title: sanitizeText(attachment.title, MAX_TITLE_LENGTH) })),
    publishedAt,
  };
}

/** Returns the hash that decides revisions. It ignores the order of rows and attachments. */
export function computeFingerprint({ title, body, attachments }: Article): string {
  return computeContentHash({
    title,
    body: body.split('\n').sort().join('\n'),
    attachments: attachments.toSorted((left, right) => left.url.localeCompare(right.url)),
  }).slice(0, FINGERPRINT_LENGTH);
}
