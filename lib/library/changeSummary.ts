import type { TFunction } from 'i18next';
import type { ChangeSummary } from '../../domain/document';

/** Returns a headline such as "3 articles changed". A mix of change types is reported as its total. */
export function describeChange(t: TFunction, summary: ChangeSummary | undefined): string {
  if (!summary) return t('library.change.fileOnly');
  const { addedCount, removedCount, changedCount } = summary;
  const count = addedCount + removedCount + changedCount;
  if (count === 0) return t('library.change.sameText');
  if (count === addedCount) return t('library.change.added', { count });
  if (count === removedCount) return t('library.change.removed', { count });
  return t('library.change.changed', { count });
}
