import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import type { ArticleChange, Revision } from '../../domain/document';
import { useFormatters } from '../../hooks/useFormatters';
import { describeChange } from '../../lib/library/changeSummary';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { LIST_CONTENT_STYLE, LIST_ITEM_STYLE } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { ChangeCard } from './ChangeCard';

const DATE_PATTERN = 'd MMM yyyy';

/** A row without `change` is the revision's heading. */
interface Row {
  revision: Revision;
  change?: ArticleChange;
}

function createRows(revision: Revision): Row[] {
  return [{ revision }, ...revision.changes.map((change) => ({ revision, change }))];
}

function RevisionHeading({ revision, startsHistory }: { revision: Revision; startsHistory: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { changeSummary, changes, omittedChangeCount } = revision;
  return (
    <View style={styles.heading}>
      {startsHistory && <SectionLabel label={t('viewer.changes.earlier')} icon="time-outline" />}
      <View>
        <AppText role="heading" variant="heading">
          {describeChange(t, changeSummary)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('viewer.changes.dates', {
            detectedDate: formatDate(revision.detectedAt, DATE_PATTERN),
            previousDate: formatDate(revision.previousVersionAt, DATE_PATTERN),
          })}
        </AppText>
      </View>
      {omittedChangeCount > 0 && (
        <Banner
          icon="information-circle"
          title={t('viewer.changes.omitted', { count: omittedChangeCount })}
        />
      )}
      {changes.length + omittedChangeCount === 0 && (
        <Card>
          <AppText color="textSecondary">
            {t(changeSummary ? 'viewer.changes.sameText' : 'viewer.changes.notComparable')}
          </AppText>
        </Card>
      )}
    </View>
  );
}

interface RevisionListProps {
  /** Newest first. */
  revisions: Revision[];
  /** The `contentHash` of the version that `onOpenPage` opens. Only its revision links to pages. */
  readableHash: string;
  onOpenPage: (pageNumber: number) => void;
}

export function RevisionList({ revisions, readableHash, onOpenPage }: RevisionListProps) {
  const rows = useMemo(() => revisions.flatMap(createRows), [revisions]);
  return (
    <FlashList
      data={rows}
      renderItem={({ item: { revision, change } }) => (
        <View style={LIST_ITEM_STYLE}>
          {change ? (
            <ChangeCard
              change={change}
              onOpenPage={revision.contentHash === readableHash ? onOpenPage : undefined}
            />
          ) : (
            <RevisionHeading revision={revision} startsHistory={revision === revisions[1]} />
          )}
        </View>
      )}
      getItemType={({ change }) => (change ? 'change' : 'heading')}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: GAP },
});
