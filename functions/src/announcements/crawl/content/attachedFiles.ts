import type { Attachment } from '../../../../../domain/announcement';
import { detectFileFormat } from '../../../documents/text/fileFormat';
import { computeHash } from '../../../hash';
import { captureError, UnexpectedContentError } from '../../../sources/errors';
import { readAnnouncement } from '../../extraction/readAnnouncement';
import type { CrawlRun } from '../CrawlRun';
import { isMonitored } from '../rechecks/recheckSchedule';
import { getOwnTextLength, type StoredItem } from '../state/storedItem';
import { sanitizeText } from './articleContent';

const MONITORED_FORMATS: Attachment['format'][] = ['pdf', 'word', 'excel'];
const MAX_MONITORED_FILE_COUNT = 3;
const MAX_COVER_NOTE_LENGTH = 400;

/** Returns the attachment that holds the text of a page with little text of its own. */
function findTextAttachment(item: StoredItem): Attachment | undefined {
  if (getOwnTextLength(item) > MAX_COVER_NOTE_LENGTH) return undefined;
  const { attachments, sourceUrl } = item.announcement;
  return attachments.find(({ format, url }) => (format === 'pdf' || format === 'word') && url !== sourceUrl);
}

function listMonitoredUrls(item: StoredItem, now: Date): string[] {
  if (!isMonitored(item, now)) return [];
  const { attachments, sourceUrl } = item.announcement;
  // An item that is itself a file with text is compared by that text.
  return attachments
    .filter(({ format, url }) => MONITORED_FORMATS.includes(format) && (url !== sourceUrl || !item.body))
    .slice(0, MAX_MONITORED_FILE_COUNT)
    .map(({ url }) => url);
}

/** Updates the record of one file in `item`. Resolves to true when the file was replaced under its URL. */
async function checkFile(item: StoredItem, url: string, holdsText: boolean, { httpClient, now }: CrawlRun) {
  // A file that is only hashed gets a page's size limit, which bounds the daily traffic.
  const kind = holdsText ? 'document' : 'page';
  const previous = item.files.find((file) => file.url === url);
  const lacksText = holdsText && item.documentText === undefined;
  const response = await httpClient.fetchIfModified(
    url,
    kind,
    previous && !lacksText ? previous.validators : {},
  );
  if (!response) return false;
  if (detectFileFormat(response) === 'html') throw new UnexpectedContentError(`File ${url} is an HTML page`);

  const hash = computeHash(response.bytes);
  const hasNewBytes = previous !== undefined && previous.hash !== hash;
  // A file that is generated per request differs from itself.
  const isReplaced = hasNewBytes && computeHash((await httpClient.fetchResource(url, kind)).bytes) === hash;
  if (lacksText || (holdsText && hasNewBytes)) {
    const article = await captureError(readAnnouncement(response, { now }));
    // A corrupt upload must not erase text that was readable. A file that never had text is still hashed.
    if (article instanceof Error && item.documentText) throw article;
    item.documentText = article instanceof Error ? '' : sanitizeText(article.body);
  }
  const record = { url, hash, validators: response.validators };
  item.files = previous
    ? item.files.map((file) => (file === previous ? record : file))
    : [...item.files, record];
  return isReplaced;
}

/**
 * Updates `item.files` and `item.documentText`. Resolves to true when a file was replaced under its URL. A file
 * that cannot be read keeps its record until the next check.
 */
export async function checkAttachedFiles(item: StoredItem, run: CrawlRun): Promise<boolean> {
  const textUrl = findTextAttachment(item)?.url;
  const urls = new Set([textUrl ?? [], listMonitoredUrls(item, run.now)].flat());
  item.files = item.files.filter(({ url }) => urls.has(url));
  if (!item.files.some(({ url }) => url === textUrl)) item.documentText = undefined;

  let hasReplacedFile = false;
  for (const url of urls) {
    const result = await captureError(checkFile(item, url, url === textUrl, run));
    if (result instanceof Error) {
      run.logger.warn('Attachment failed', { federationId: run.federationId, url, error: String(result) });
    }
    hasReplacedFile ||= result === true;
    if (run.isOutOfTime()) break;
  }
  return hasReplacedFile;
}
