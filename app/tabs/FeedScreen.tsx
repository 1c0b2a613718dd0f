import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AnnouncementList } from '../../components/announcements/AnnouncementList';
import { FeedFilterSheet } from '../../components/announcements/FeedFilterSheet';
import { FederationFilterPill, FilterButton } from '../../components/federations/FederationFilterControls';
import { SourceProblemBanner } from '../../components/federations/SourceProblemBanner';
import { SearchButton, TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LicenceCountdownCard } from '../../components/licence/LicenceCountdownCard';
import { Logo } from '../../components/Logo';
import { Pill, PillRow } from '../../components/Pill';
import { ScheduleChangeBanner } from '../../components/reminders/ScheduleChangeBanner';
import { LIST_ITEM_STYLE, Screen } from '../../components/Screen';
import { DataAgeBanner } from '../../components/sync/DataAgeBanner';
import { useAppModel } from '../../contexts/AppModelContext';
import type { Category } from '../../domain/announcement';
import { useFollowedIds } from '../../hooks/useFederations';
import { useNow } from '../../hooks/useNow';
import {
  EMPTY_FILTER,
  isFilterEmpty,
  selectFeed,
  type AnnouncementFilter,
} from '../../lib/feed/feedSelection';
import type { TabScreenProps } from '../routes';

const PAGE_SIZE = 100;
const PILL_CATEGORIES: Category[] = ['referee', 'course', 'seminar', 'level', 'general'];

export function FeedScreen({ navigation, route }: TabScreenProps<'Feed'>) {
  const { t } = useTranslation();
  const { records } = useStore(useAppModel().catalog.announcements);
  const followedIds = useFollowedIds();
  const now = useNow();
  const [maxOtherCount, setMaxOtherCount] = useState(PAGE_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The filter is a route parameter, because a digest notification sets it.
  const filter = route.params?.filter ?? EMPTY_FILTER;
  const { categories, federationIds } = filter;
  const { pinned, others } = selectFeed(records, { filter, followedIds, now, maxOtherCount });

  const setFilter = (nextFilter: AnnouncementFilter) => navigation.setParams({ filter: nextFilter });

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Feed')} leading={<Logo size={30} />}>
        <IconButton
          icon={{ glyph: 'whistle-outline' }}
          label={t('feed.referee.title')}
          onPress={() => navigation.navigate('Referee')}
        />
        <FilterButton isActive={!isFilterEmpty(filter)} onPress={() => setIsSheetOpen(true)} />
        <SearchButton />
      </TabHeader>
      <DataAgeBanner />
      <ScheduleChangeBanner />
      <PillRow>
        <FederationFilterPill
          selectedIds={federationIds}
          onClear={() => setFilter({ categories, federationIds: [] })}
        />
        <Pill
          role="radio"
          label={t('common.all')}
          isSelected={categories.length === 0}
          onPress={() => setFilter({ federationIds, categories: [] })}
        />
        {PILL_CATEGORIES.map((category) => (
          <Pill
            key={category}
            role="radio"
            label={t(`announcement.category.${category}`)}
            isSelected={categories.includes(category)}
            onPress={() => setFilter({ federationIds, categories: [category] })}
          />
        ))}
      </PillRow>
      <AnnouncementList
        sections={[
          {
            heading: { label: t('common.following'), icon: 'star', color: 'accentText' },
            announcements: pinned,
          },
          { heading: { label: t('feed.allAnnouncements') }, announcements: others },
        ]}
        filterKey={JSON.stringify(filter)}
        onClearFilter={isFilterEmpty(filter) ? undefined : () => setFilter(EMPTY_FILTER)}
        header={
          <>
            <LicenceCountdownCard placement="feed" style={LIST_ITEM_STYLE} />
            <SourceProblemBanner
              federationIds={federationIds.length > 0 ? federationIds : followedIds}
              job="announcements"
              style={LIST_ITEM_STYLE}
            />
          </>
        }
        emptyState={{ icon: 'newspaper', title: t('feed.empty.title'), message: t('feed.empty.message') }}
        onEndReached={() => setMaxOtherCount(others.length + PAGE_SIZE)}
      />
      {isSheetOpen && (
        <FeedFilterSheet filter={filter} onChange={setFilter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
