import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AnnouncementList } from '../../components/announcements/AnnouncementList';
import { FederationFilterPill, FilterButton } from '../../components/federations/FederationFilterControls';
import { FederationFilterSheet } from '../../components/federations/FederationFilterSheet';
import { SourceProblemBanner } from '../../components/federations/SourceProblemBanner';
import { TabHeader } from '../../components/Header';
import { Pill, PillRow } from '../../components/Pill';
import { LIST_ITEM_STYLE, Screen } from '../../components/Screen';
import { DataAgeBanner } from '../../components/sync/DataAgeBanner';
import { useAppModel } from '../../contexts/AppModelContext';
import { getIstanbulDate } from '../../domain/isoDates';
import { useFederation } from '../../hooks/useFederations';
import { useLicenceBranchId } from '../../hooks/useLicenceBranchId';
import { useNow } from '../../hooks/useNow';
import { COURSE_VIEWS, selectCourses, type CourseView } from '../../lib/feed/courseSelection';

const VIEW_LABEL_KEYS = {
  all: 'common.all',
  open: 'feed.courses.open',
  course: 'announcement.category.course',
  seminar: 'announcement.category.seminar',
  level: 'announcement.category.level',
} as const;

export function CoursesScreen() {
  const { t } = useTranslation();
  const { records } = useStore(useAppModel().catalog.announcements);
  const branchFederationId = useLicenceBranchId();
  const branch = useFederation(branchFederationId ?? '');
  const istanbulToday = getIstanbulDate(useNow());
  const [view, setView] = useState<CourseView>('all');
  const [federationIds, setFederationIds] = useState<string[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFederationFilter = federationIds.length > 0;

  const { ownBranch, otherBranches } = useMemo(
    () => selectCourses(records, { view, federationIds, branchFederationId, istanbulToday }),
    [records, view, federationIds, branchFederationId, istanbulToday],
  );

  function clearFilter(): void {
    setView('all');
    setFederationIds([]);
  }

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Courses')}>
        <FilterButton isActive={hasFederationFilter} onPress={() => setIsSheetOpen(true)} />
      </TabHeader>
      <DataAgeBanner />
      <PillRow>
        <FederationFilterPill selectedIds={federationIds} onClear={() => setFederationIds([])} />
        {COURSE_VIEWS.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={t(VIEW_LABEL_KEYS[option])}
            isSelected={option === view}
            onPress={() => setView(option)}
          />
        ))}
      </PillRow>
      <AnnouncementList
        sections={[
          {
            heading: {
              label: `${t('announcement.yourBranch')} · ${branch?.branchName}`,
              icon: 'ribbon',
              color: 'accentText',
            },
            announcements: ownBranch,
          },
          {
            heading: {
              label: t(ownBranch.length > 0 ? 'feed.courses.otherBranches' : 'feed.courses.coachEducation'),
            },
            announcements: otherBranches,
          },
        ]}
        filterKey={JSON.stringify([view, federationIds])}
        onClearFilter={view !== 'all' || hasFederationFilter ? clearFilter : undefined}
        header={
          <SourceProblemBanner
            federationIds={branch && !hasFederationFilter ? [branch.id] : federationIds}
            job="announcements"
            style={LIST_ITEM_STYLE}
          />
        }
        emptyState={{
          icon: 'school',
          title: t('feed.courses.empty.title'),
          message: t('feed.courses.empty.message'),
        }}
      />
      {isSheetOpen && (
        <FederationFilterSheet
          selectedIds={federationIds}
          onChange={setFederationIds}
          onClose={() => setIsSheetOpen(false)}
          submitLabel={t('feed.showCount', { count: ownBranch.length + otherBranches.length })}
        />
      )}
    </Screen>
  );
}
