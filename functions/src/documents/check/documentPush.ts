import type { ChangeSummary } from '../../../../domain/document';
import type { Federation } from '../../../../domain/federation';
import type { IsoDate } from '../../../../domain/primitives';
import type { PushRequest } from '../../notifications/pushRequest';
import type { TrackedDocument } from './trackedDocuments';

const MAX_NAMED_DOCUMENT_COUNT = 2;
const CHANGE_VERBS: [keyof ChangeSummary, string][] = [
  ['changedCount', 'değişti'],
  ['addedCount', 'eklendi'],
  ['removedCount', 'kaldırıldı'],
];

type DocumentRecord = TrackedDocument['record'];

function describeDocument({ title, changeSummary }: DocumentRecord): string {
  const changes = CHANGE_VERBS.flatMap(([field, verb]) =>
    changeSummary?.[field] ? `${changeSummary[field]} madde ${verb}` : [],
  );
  return changes.length > 0 ? `${title} güncellendi: ${changes.join(', ')}.` : `${title} güncellendi.`;
}

function describeDocuments(records: DocumentRecord[]): string {
  const titles = records.slice(0, MAX_NAMED_DOCUMENT_COUNT).map(({ title }) => title);
  const otherCount = records.length - titles.length;
  return `${records.length} belge güncellendi: ${titles.join(', ')}${otherCount > 0 ? ` ve ${otherCount} belge daha` : ''}.`;
}

/** Returns the day's one notification about `records`, the documents whose text changed. */
export function createDocumentPush(
  federation: Federation,
  records: DocumentRecord[],
  date: IsoDate,
): PushRequest {
  const onlyRecord = records.length === 1 ? records[0] : undefined;
  return {
    id: `documents-${federation.id}-${date}`,
    federationId: federation.id,
    topics: ['documents'],
    title: federation.name,
    body: onlyRecord ? describeDocument(onlyRecord) : describeDocuments(records),
    target: { type: 'documents', federationId: federation.id, documentId: onlyRecord?.id },
  };
}
