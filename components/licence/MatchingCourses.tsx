import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { Federation } from '../../domain/federation';
import { useFederation } from '../../hooks/useFederations';
import { useFollow } from '../../hooks/useFollow';
import { useMatchingCourses } from '../../hooks/useMatchingCourses';
import { getSourceProblem } from '../../lib/federations/sourceState';
import type { Licence } from '../../lib/licence/licence';
import { AnnouncementCard } from '../announcements/AnnouncementCard';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SourceProblemBanner } from '../federations/SourceProblemBanner';
import { SectionLabel } from '../SectionLabel';
import { CardListSkeleton } from '../Skeleton';
import { CatalogPlaceholder } from '../sync/CatalogPlaceholder';

/** The Courses tab lists the rest. */
const MAX_COURSE_COUNT = 5;

function FollowOffer({ branch }: { branch: Federation }) {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow } = useFollow(branch);
  // A federation that is not crawled sends no pushes, starred or not.
  if (isFollowing || !branch.active) return null;
  return (
    <Banner
      icon="star-outline"
      title={t('licence.followOffer.title', { branchName: branch.branchName })}
      message={t('licence.followOffer.message')}
      action={{ label: t('licence.followOffer.action'), onPress: toggleFollow }}
    />
  );
}

/** Renders nothing while the source cannot be read: there may be courses that the app does not know. */
function NoCoursesBanner({ branch }: { branch: Federation }) {
  const { t } = useTranslation();
  const syncStatus = useStore(useAppModel().syncStatus);
  if (getSourceProblem(branch, 'announcements', syncStatus)) return null;
  return (
    <Banner
      icon="school"
      tone="general"
      title={t('licence.noMatching.title')}
      message={t('licence.noMatching.message')}
    />
  );
}

export function MatchingCourses({ licence }: { licence: Licence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branch = useFederation(licence.branchFederationId);
  const { courses } = useMatchingCourses(licence);
  return (
    <>
      <SectionLabel label={t('licence.matching')} icon="ribbon" color="accentText" />
      {branch && <FollowOffer branch={branch} />}
      <SourceProblemBanner federationIds={[licence.branchFederationId]} job="announcements" />
      {courses.slice(0, MAX_COURSE_COUNT).map((course) => (
        <AnnouncementCard key={course.id} announcement={course} />
      ))}
      {courses.length === 0 && (
        <CatalogPlaceholder collection="announcements" skeleton={<CardListSkeleton />}>
          {branch && <NoCoursesBanner branch={branch} />}
        </CatalogPlaceholder>
      )}
      {courses.length > MAX_COURSE_COUNT && (
        <Button
          label={t('common.showAll')}
          variant="text"
          onPress={() => navigation.navigate('Tabs', { screen: 'Courses' }, { pop: true })}
        />
      )}
    </>
  );
}
