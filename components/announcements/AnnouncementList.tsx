import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Announcement } from '../../domain/announcement';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { LIST_CONTENT_STYLE, LIST_ITEM_STYLE } from '../Screen';
import { SectionLabel, type SectionLabelProps } from '../SectionLabel';
import { CardListSkeleton } from '../Skeleton';
import { CatalogPlaceholder } from '../sync/CatalogPlaceholder';
import { AnnouncementCard } from './AnnouncementCard';

interface AnnouncementSection {
  heading: SectionLabelProps;
  announcements: readonly Announcement[];
}

type Row = Announcement | SectionLabelProps;

function renderRow({ item }: { item: Row }) {
  return (
    <View style={LIST_ITEM_STYLE}>
      {'id' in item ? <AnnouncementCard announcement={item} /> : <SectionLabel {...item} />}
    </View>
  );
}

function RefreshableEmptyState(emptyState: EmptyStateProps) {
  const { t } = useTranslation();
  const { refreshCatalog } = useCatalogSync();
  return (
    <EmptyState
      {...emptyState}
      action={emptyState.action ?? { label: t('common.refresh'), onPress: () => void refreshCatalog() }}
    />
  );
}

interface AnnouncementListProps {
  /** A section without announcements is left out. */
  sections: AnnouncementSection[];
  /** The list scrolls to the top when this value changes. */
  filterKey: string;
  /** Set while a filter is active. An empty list then offers to clear it. */
  onClearFilter?: () => void;
  header?: ReactElement;
  /** Its `action` defaults to a refresh. */
  emptyState: EmptyStateProps;
  onEndReached?: () => void;
}

export function AnnouncementList({
  sections,
  filterKey,
  onClearFilter,
  header,
  emptyState,
  onEndReached,
}: AnnouncementListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(({ heading, announcements }): Row[] =>
        announcements.length > 0 ? [heading, ...announcements] : [],
      )}
      renderItem={renderRow}
      keyExtractor={(row) => ('id' in row ? row.id : row.label)}
      getItemType={(row) => ('id' in row ? 'card' : 'label')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <CatalogPlaceholder collection="announcements" skeleton={<CardListSkeleton />}>
          {onClearFilter ? (
            <EmptyState
              icon="options"
              title={t('feed.noMatch.title')}
              message={t('feed.noMatch.message')}
              action={{ label: t('common.clearFilters'), onPress: onClearFilter }}
            />
          ) : (
            <RefreshableEmptyState {...emptyState} />
          )}
        </CatalogPlaceholder>
      }
      // FlashList's default keeps the visible rows in place, which would hide new announcements above them.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useSyncRefreshControl()}
      onEndReached={onEndReached}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
