import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AnnouncementList } from '../components/announcements/AnnouncementList';
import { FederationFilterPill, FilterButton } from '../components/federations/FederationFilterControls';
import { FederationFilterSheet } from '../components/federations/FederationFilterSheet';
import { SourceProblemBanner } from '../components/federations/SourceProblemBanner';
import { StackHeader } from '../components/Header';
import { RefereeDocuments } from '../components/library/RefereeDocuments';
import { Pill, PillRow } from '../components/Pill';
import { LIST_ITEM_STYLE, Screen } from '../components/Screen';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { useAppModel } from '../contexts/AppModelContext';
import { useFollowedIds } from '../hooks/useFederations';
import { REFEREE_VIEWS, selectRefereeAnnouncements, type RefereeView } from '../lib/feed/refereeSelection';

export function RefereeScreen() {
  const { t } = useTranslation();
  const { records } = useStore(useAppModel().catalog.announcements);
  const followedIds = useFollowedIds();
  const [view, setView] = useState<RefereeView>('all');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFederationFilter = selectedIds.length > 0;
  const federationIds = hasFederationFilter ? selectedIds : followedIds;
  const announcements = useMemo(
    () => selectRefereeAnnouncements(records, view, federationIds),
    [records, view, federationIds],
  );

  function clearFilter(): void {
    setView('all');
    setSelectedIds([]);
  }

  return (
    <Screen>
      <StackHeader title={t('feed.referee.title')}>
        <FilterButton isActive={hasFederationFilter} onPress={() => setIsSheetOpen(true)} />
      </StackHeader>
      <DataAgeBanner />
      <PillRow>
        <FederationFilterPill selectedIds={selectedIds} onClear={() => setSelectedIds([])} />
        {REFEREE_VIEWS.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={t(option === 'all' ? 'common.all' : `announcement.refereeTopic.${option}`)}
            isSelected={option === view}
            onPress={() => setView(option)}
          />
        ))}
      </PillRow>
      <AnnouncementList
        sections={[
          {
            heading: { label: t('feed.referee.announcements'), icon: 'megaphone', color: 'referee' },
            announcements,
          },
        ]}
        filterKey={JSON.stringify([view, selectedIds])}
        onClearFilter={view !== 'all' || hasFederationFilter ? clearFilter : undefined}
        header={
          <>
            <SourceProblemBanner federationIds={federationIds} job="announcements" style={LIST_ITEM_STYLE} />
            {(view === 'all' || view === 'rules') && <RefereeDocuments federationIds={federationIds} />}
          </>
        }
        emptyState={{
          icon: { glyph: 'whistle' },
          color: 'referee',
          title: t('feed.referee.empty.title'),
          message: t(
            followedIds.length > 0 ? 'feed.referee.empty.followedMessage' : 'feed.referee.empty.message',
          ),
          action:
            followedIds.length > 0
              ? { label: t('feed.referee.empty.action'), onPress: () => setIsSheetOpen(true) }
              : undefined,
        }}
      />
      {isSheetOpen && (
        <FederationFilterSheet
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onClose={() => setIsSheetOpen(false)}
          submitLabel={t('feed.showCount', { count: announcements.length })}
        />
      )}
    </Screen>
  );
}
