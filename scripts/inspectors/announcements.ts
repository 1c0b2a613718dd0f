import { analyzeArticle } from '../../functions/src/announcements/analysis/analyzeArticle';
import { computeContentHash } from '../../functions/src/announcements/extraction/contentHash';
import { readAnnouncement } from '../../functions/src/announcements/extraction/readAnnouncement';
import type { Resource } from '../../functions/src/http/HttpClient';
import { redactPersonalData } from '../../functions/src/text/redaction';

export async function inspectAnnouncement(resource: Resource) {
  const now = new Date();
  const article = await readAnnouncement(resource, { now });
  const { title, body, publishedAt, attachments } = article;
  return {
    title: redactPersonalData(title),
    ...analyzeArticle({ title, body, publishedAt: publishedAt ?? now.toISOString() }),
    publishedAt,
    attachments,
    contentHash: computeContentHash(article),
  };
}
